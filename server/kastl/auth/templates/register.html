{% extends "auth/layout.html" %}
{% from "web/macros.html" import empty_state %}
{% import "auth/macros.html" as ui with context %}
{% set page = "register" %}
{% set back_path = "/account/sign-in" %}
{% block content %}
{% if settings.registration_enabled %}
{{ ui.heading(t("auth.register.title"), t("auth.register.text")) }}
{% call ui.form() %}
  {{ ui.email_field(email) }}
  <button class="button">{{ t("auth.actions.send_link") }}</button>
{% endcall %}
{% else %}
<div class="card stack">
  {{ empty_state("mail", t("auth.register.closed_title"), t("auth.register.closed_text", name=settings.operator_name)) }}
  <a class="button" href="mailto:{{ settings.operator_contact_email }}">{{ settings.operator_contact_email }}</a>
</div>
{% endif %}
{% endblock %}
