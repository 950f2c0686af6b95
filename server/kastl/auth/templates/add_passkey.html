{% extends "auth/layout.html" %}
{% import "auth/macros.html" as ui with context %}
{% set page = "add_passkey" %}
{% set back_path = "/account/passkeys" %}
{% block content %}
{{ ui.heading(t("auth.add_passkey.title"), t("auth.add_passkey.text")) }}
{% call ui.form() %}
  <input type="hidden" name="credential" data-creation-options='{{ options | tojson }}'>
  {{ ui.field("name", t("auth.fields.passkey_name"), "passkey", value=name, autocomplete="off", maxlength=max_name_length) }}
  {{ ui.passkey_errors() }}
  <button class="button">{{ t("auth.add_passkey.submit") }}</button>
{% endcall %}
{% endblock %}
