{% extends "auth/layout.html" %}
{% from "web/macros.html" import icon %}
{% import "auth/macros.html" as ui with context %}
{% set page = "two_factor" %}
{% set back_path = "/account" %}
{% block content %}
{{ ui.heading(t("auth.two_factor.title"), t("auth.two_factor.text")) }}
<ul class="list">
  <li class="row">
    <span class="tile">{{ icon("shield") }}</span>
    <span class="row-text">{{ t("auth.two_factor.app") }}</span>
    {% if user.encrypted_totp_secret %}
    <span class="badge badge-success">{{ t("auth.two_factor.on") }}</span>
    {% else %}
    <span class="badge">{{ t("auth.two_factor.off") }}</span>
    {% endif %}
  </li>
  {% if user.encrypted_totp_secret %}
  <li>
    <a class="row" href="/account/two-factor/recovery-codes">
      <span class="tile">{{ icon("key") }}</span>
      <span class="row-text">
        {{ t("auth.two_factor.recovery_codes") }}
        <span class="caption">{{ t("auth.two_factor.remaining_codes", count=recovery_code_count) }}</span>
      </span>
      {{ icon("forward") }}
    </a>
  </li>
  {% endif %}
</ul>
{% if user.encrypted_totp_secret %}
<a class="button button-secondary" href="/account/two-factor/disable">{{ t("auth.disable_two_factor.submit") }}</a>
{% else %}
<a class="button" href="/account/two-factor/setup">{{ t("auth.two_factor.set_up") }}</a>
{% endif %}
{% endblock %}
