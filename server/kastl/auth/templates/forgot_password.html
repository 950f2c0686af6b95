{% extends "auth/layout.html" %}
{% import "auth/macros.html" as ui with context %}
{% set page = "forgot_password" %}
{% set back_path = "/account" %}
{% block content %}
{{ ui.heading(t("auth.forgot_password.title"), t("auth.forgot_password.text")) }}
{% call ui.form() %}
  {{ ui.email_field(email) }}
  <button class="button">{{ t("auth.actions.send_link") }}</button>
{% endcall %}
{% endblock %}
