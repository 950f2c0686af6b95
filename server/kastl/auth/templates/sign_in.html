{% extends "auth/layout.html" %}
{% import "auth/macros.html" as ui with context %}
{% set page = "sign_in" %}
{% block content %}
{{ ui.heading(t("auth.sign_in.title"), t("auth.sign_in.text")) }}
{% call ui.form() %}
  {{ ui.email_field(email) }}
  {{ ui.field("password", t("auth.fields.password"), "lock", "password", autocomplete="current-password") }}
  <button class="button">{{ t("auth.sign_in.title") }}</button>
  {{ ui.passkey_button(t("auth.sign_in.passkey")) }}
{% endcall %}
<nav class="link-list">
  <a href="/account/forgot-password">{{ t("auth.forgot_password.title") }}</a>
  <a href="/account/register">{{ t("auth.register.title") }}</a>
</nav>
{% endblock %}
