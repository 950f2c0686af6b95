{% extends "auth/layout.html" %}
{% import "auth/macros.html" as ui with context %}
{% set page = "code" %}
{% set back_path = "/account/sign-in" %}
{% block content %}
{% set uses_recovery_code = "recovery" in request.query_params %}
{{ ui.heading(t("auth.code.title"), t("auth.code.recovery_text" if uses_recovery_code else "auth.code.text")) }}
{% call ui.form() %}
  {% if uses_recovery_code %}
  {{ ui.field("code", t("auth.fields.recovery_code"), "key", class="code-input", autocomplete="off", autocapitalize="none", autofocus="") }}
  {% else %}
  {{ ui.code_field(autofocus="") }}
  {% endif %}
  <button class="button">{{ t("auth.actions.continue") }}</button>
{% endcall %}
<nav class="link-list">
  {% if uses_recovery_code %}
  <a href="?{{ request.url.remove_query_params('recovery').query }}">{{ t("auth.code.use_app") }}</a>
  {% else %}
  <a href="?{{ request.url.include_query_params(recovery=1).query }}">{{ t("auth.code.use_recovery_code") }}</a>
  {% endif %}
</nav>
{% endblock %}
