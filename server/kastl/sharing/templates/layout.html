{% extends "web/layout.html" %}
{% block head %}
<link rel="stylesheet" href="{{ build_asset_url('sharing/links.css') }}">
{% endblock %}
{% block body_class %}wide{% endblock %}
{% block header_actions %}
<span class="link-status caption">
  {{ t("sharing.link.available_until", date=format_date(expires_at)) if expires_at else t("sharing.link.read_only") }}
</span>
{% endblock %}
