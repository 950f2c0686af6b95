{% extends "auth/layout.html" %}
{% from "web/macros.html" import icon %}
{% import "auth/macros.html" as ui with context %}
{% set page = "passkeys" %}
{% set back_path = "/account" %}
{% block content %}
{{ ui.heading(t("auth.passkeys.title"), t("auth.passkeys.text")) }}
<ul class="list">
  {% for passkey in passkeys %}
  <li class="row">
    <span class="tile">{{ icon("passkey") }}</span>
    <span class="row-text" id="passkey-{{ passkey.id }}">
      {{ passkey.name }}
      <span class="caption">{{ t("auth.passkeys.added", date=format_date(passkey.created_at)) }}</span>
      {% if passkey.last_used_at %}
      <span class="caption">{{ t("auth.passkeys.last_used", date=format_date(passkey.last_used_at)) }}</span>
      {% endif %}
    </span>
    <a class="button button-text button-small" href="/account/passkeys/{{ passkey.id }}/remove" aria-describedby="passkey-{{ passkey.id }}">{{ t("auth.passkeys.remove") }}</a>
  </li>
  {% else %}
  <li class="card empty-state">
    <span class="tile tile-large">{{ icon("passkey") }}</span>
    <h2>{{ t("auth.passkeys.empty_title") }}</h2>
    <p class="muted">{{ t("auth.passkeys.empty_text") }}</p>
  </li>
  {% endfor %}
</ul>
<a class="button" href="/account/passkeys/add">{{ icon("add") }}{{ t("auth.add_passkey.title") }}</a>
{% endblock %}
