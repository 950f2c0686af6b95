{% extends "auth/layout.html" %}
{% from "web/macros.html" import icon %}
{% import "auth/macros.html" as ui with context %}
{% set page = "devices" %}
{% set back_path = "/account" %}
{% block content %}
{{ ui.heading(t("auth.devices.title"), t("auth.devices.text")) }}
{% call ui.form(class="stack") %}
<ul class="list">
  {% for device in device_sessions %}
  <li class="row">
    <span class="tile">{{ icon("phone" if device.client_type == "app" else "browser") }}</span>
    <span class="row-text" id="device-{{ device.id }}">
      {{ t("auth.devices." ~ device.client_type) }}
      {% if device.device_name %}<span class="caption">{{ device.device_name }}</span>{% endif %}
      <span class="caption">{{ t("auth.devices.last_active", date=format_date(device.token_issued_at)) }}</span>
    </span>
    {% if device.id == current_session_id %}
    <span class="badge badge-success">{{ t("auth.devices.current") }}</span>
    {% else %}
    <button class="button button-text button-small" name="device_session_id" value="{{ device.id }}" aria-describedby="device-{{ device.id }}">{{ t("auth.actions.sign_out") }}</button>
    {% endif %}
  </li>
  {% endfor %}
</ul>
{% if device_sessions | length > 1 %}
<button class="button button-secondary">{{ t("auth.devices.revoke_others") }}</button>
{% endif %}
{% endcall %}
{% endblock %}
