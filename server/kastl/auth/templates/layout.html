{# A page sets `page`, its table in the locales, and `back_path` if it has a parent page. #}
{% extends "web/layout.html" %}
{% from "web/macros.html" import icon %}
{% block title %}{{ t("auth." ~ page ~ ".title") }}{% endblock %}
{% block body_class %}narrow{% endblock %}
{% block head %}
<link rel="stylesheet" href="{{ build_asset_url('auth/account.css') }}">
<script type="module" src="{{ build_asset_url('auth/forms.js') }}"></script>
<script type="module" src="{{ build_asset_url('auth/passkeys.js') }}"></script>
{% endblock %}
{% block header %}
{% if back_path is defined %}
<a class="back-button" href="{{ back_path }}" aria-label="{{ t('auth.actions.back') }}">{{ icon("back") }}</a>
{% endif %}
{{ super() }}
{% endblock %}
