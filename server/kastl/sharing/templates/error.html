{% extends "sharing/layout.html" %}
{% from "web/macros.html" import empty_state %}
{% block title %}{{ t("sharing.error.title") }}{% endblock %}
{% block body_class %}narrow{% endblock %}
{% block header_actions %}{% endblock %}
{% block content %}
<div class="card stack">
  {{ empty_state("warning", t("sharing.error.title"), t("sharing.error.text")) }}
  <a class="button" href="">{{ t("sharing.error.retry") }}</a>
</div>
{% endblock %}
