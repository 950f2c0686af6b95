{% extends "auth/layout.html" %}
{% from "web/macros.html" import empty_state %}
{% import "auth/macros.html" as ui with context %}
{% set page = "app_passkey" %}
{% block content %}
<div class="card stack" id="passkey-prompt">
  {{ empty_state("passkey", t("auth.app_passkey.title"), t("auth.app_passkey.text")) }}
  {{ ui.passkey_errors() }}
  <button class="button" data-verify-fields='{{ verify_fields | tojson }}'>{{ t("auth.actions.use_passkey") }}</button>
  <a class="button button-secondary" href="{{ cancel_url }}">{{ t("auth.actions.cancel") }}</a>
</div>
<div class="card stack" id="passkey-result" hidden>
  {{ empty_state("success", t("auth.app_passkey.success_title"), t("auth.app_passkey.success_text")) }}
  <a class="button">{{ t("auth.app_passkey.open_app") }}</a>
</div>
{% endblock %}
