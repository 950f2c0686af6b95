{% extends "auth/layout.html" %}
{% from "web/macros.html" import empty_state %}
{% set page = "error_pages." ~ code_name %}
{% block content %}
<div class="card stack">
  {{ empty_state("clock" if code_name == "challenge_expired" else "warning", self.title(), t("auth." ~ page ~ ".text")) }}
  {% if code_name == "challenge_expired" %}
  {% set is_registration = request.url.path.startswith("/account/register") %}
  <a class="button" href="/account/{{ 'register' if is_registration else 'forgot-password' }}">{{ t("auth.actions.request_link") }}</a>
  {% endif %}
  <a class="button button-secondary" href="/account">{{ t("auth.actions.open_account") }}</a>
</div>
{% endblock %}
