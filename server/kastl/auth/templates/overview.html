{% extends "auth/layout.html" %}
{% from "web/macros.html" import icon %}
{% import "auth/macros.html" as ui with context %}
{% set page = "overview" %}
{% block content %}
{% macro link_row(path, icon_name, label, value="") %}
<a class="row" href="{{ path }}">
  {{ icon(icon_name) }}<span class="row-text">{{ label }}</span><span class="muted">{{ value }}</span>{{ icon("forward") }}
</a>
{% endmacro %}
{{ ui.heading(t("auth.overview.title")) }}
<div class="list">
  <div class="row profile">
    <span class="tile" aria-hidden="true">{{ user.display_name[:1] | upper }}</span>
    <span class="row-text"><strong>{{ user.display_name }}</strong><span class="caption">{{ user.email }}</span></span>
  </div>
  <label class="storage">
    <strong>{{ t("auth.overview.storage") }}</strong>
    <span class="caption">{{ t("auth.overview.storage_use", used=format_size(user.storage_used_bytes), quota=format_size(user.storage_quota_bytes)) }}</span>
    <progress value="{{ user.storage_used_bytes }}" max="{{ user.storage_quota_bytes }}"></progress>
  </label>
</div>
<nav class="list">
  {{ link_row("/account/passkeys", "passkey", t("auth.passkeys.title"), passkey_count or t("auth.overview.none")) }}
  {{ link_row("/account/two-factor", "shield", t("auth.two_factor.title"), t("auth.two_factor.on" if user.encrypted_totp_secret else "auth.two_factor.off")) }}
  {{ link_row("/account/password", "key", t("auth.change_password.title")) }}
  {{ link_row("/account/devices", "phone", t("auth.devices.title"), device_count) }}
</nav>
<div class="list">
  {{ link_row("/account/export", "download", t("auth.overview.export")) }}
  {% call ui.form(class="", action="/account/sign-out") %}
  <button class="row">{{ icon("sign-out") }}<span class="row-text">{{ t("auth.actions.sign_out") }}</span></button>
  {% endcall %}
</div>
<p class="caption footnote">{{ t("auth.overview.deletion_hint") }}</p>
{% endblock %}
