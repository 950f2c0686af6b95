{% extends "auth/layout.html" %}
{% import "auth/macros.html" as ui with context %}
{% set page = "change_password" %}
{% set back_path = "/account" %}
{% block content %}
{{ ui.heading(t("auth.change_password.title"), t("auth.change_password.text")) }}
{% call ui.form() %}
  {{ ui.current_password_field(user.email, t("auth.fields.current_password")) }}
  {{ ui.new_password_field(t("auth.fields.new_password")) }}
  <button class="button">{{ t("auth.actions.save_password") }}</button>
{% endcall %}
<nav class="link-list"><a href="/account/forgot-password">{{ t("auth.forgot_password.title") }}</a></nav>
{% endblock %}
