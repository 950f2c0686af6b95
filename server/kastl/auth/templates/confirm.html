{% extends "auth/layout.html" %}
{% import "auth/macros.html" as ui with context %}
{% set page = "confirm" %}
{% set back_path = "/account" %}
{% block content %}
{{ ui.heading(t("auth.confirm.title"), t("auth.confirm.text", email=user.email)) }}
{% call ui.form() %}
  {{ ui.current_password_field(user.email, t("auth.fields.password")) }}
  <button class="button">{{ t("auth.actions.continue") }}</button>
  {% if passkeys %}{{ ui.passkey_button(t("auth.actions.use_passkey")) }}{% endif %}
{% endcall %}
<nav class="link-list"><a href="/account/forgot-password">{{ t("auth.forgot_password.title") }}</a></nav>
{% endblock %}
