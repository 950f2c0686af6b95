{% extends "web/layout.html" %}
{% from "web/macros.html" import empty_state %}
{% block title %}{{ t("sharing.not_found.title") }}{% endblock %}
{% block body_class %}narrow{% endblock %}
{% block content %}
<div class="card">
  {{ empty_state("link", t("sharing.not_found.title"), t("sharing.not_found.text")) }}
</div>
{% endblock %}
