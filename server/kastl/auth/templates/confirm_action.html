{% extends "auth/layout.html" %}
{% from "web/macros.html" import empty_state %}
{% import "auth/macros.html" as ui with context %}
{% set page = action %}
{% block content %}
{% call ui.form() %}
  {{ empty_state("warning", self.title(), t("auth." ~ action ~ ".text", name=name | default(""))) }}
  <button class="button">{{ t("auth." ~ action ~ ".submit") }}</button>
  <a class="button button-secondary" href="{{ back_path }}">{{ t("auth.actions.cancel") }}</a>
{% endcall %}
{% endblock %}
