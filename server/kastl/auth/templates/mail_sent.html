{% extends "auth/layout.html" %}
{% from "web/macros.html" import empty_state %}
{% set page = "mail_sent" %}
{% set back_path = "/account" %}
{% block content %}
<div class="card stack">
  {{ empty_state("mail", t("auth.mail_sent.title"), t("auth." ~ form_name ~ ".sent", email=email)) }}
  <p class="caption centered">{{ t("auth.mail_sent.hint") }}</p>
  <a class="button button-secondary" href="{{ request.url.path }}">{{ t("auth.actions.request_link") }}</a>
</div>
{% endblock %}
