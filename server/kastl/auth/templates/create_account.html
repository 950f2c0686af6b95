{% extends "auth/layout.html" %}
{% import "auth/macros.html" as ui with context %}
{% set page = "create_account" %}
{% block content %}
{{ ui.heading(t("auth.create_account.title"), t("auth.create_account.text", email=email)) }}
{% call ui.form() %}
  {{ ui.field("name", t("auth.fields.name"), "person", value=name, autocomplete="name", maxlength=max_name_length) }}
  {{ ui.hidden_username(email) }}
  {{ ui.new_password_field(t("auth.fields.password")) }}
  <button class="button">{{ t("auth.create_account.submit") }}</button>
{% endcall %}
{% endblock %}
