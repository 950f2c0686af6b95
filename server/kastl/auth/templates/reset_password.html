{% extends "auth/layout.html" %}
{% import "auth/macros.html" as ui with context %}
{% set page = "reset_password" %}
{% block content %}
{{ ui.heading(t("auth.reset_password.title"), t("auth.reset_password.text", email=user.email)) }}
{% call ui.form() %}
  {{ ui.hidden_username(user.email) }}
  {{ ui.new_password_field(t("auth.fields.new_password")) }}
  <button class="button">{{ t("auth.actions.save_password") }}</button>
{% endcall %}
{% endblock %}
