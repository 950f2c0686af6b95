{% from "web/macros.html" import icon, notice %}

{# The page's title and introduction, then the result of the last action. #}
{% macro heading(title, text=none) %}
<div class="stack compact">
  <h1>{{ title }}</h1>
  {% if text %}<p class="muted">{{ text }}</p>{% endif %}
</div>
{% if notice_name | default(none) %}{{ notice(t("auth.notices." ~ notice_name), "success") }}{% endif %}
{% if "form" in errors %}{{ notice(errors.form) }}{% endif %}
{% endmacro %}

{% macro form(class="card stack") %}
<form method="post" class="{{ class }}"{{ kwargs | xmlattr }}>
  <input type="hidden" name="csrf_token" value="{{ request.state.csrf_token }}">
  {{ caller() }}
</form>
{% endmacro %}

{% macro field(name, label, icon_name, type="text", hint=none, error_text=none) %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  <div class="field-control">
    {{ icon(icon_name) }}
    <input id="{{ name }}" name="{{ name }}" type="{{ type }}" required spellcheck="false"
      aria-invalid="{{ (name in errors) | lower }}"
      {% if hint or name in errors %}aria-describedby="{{ name }}-description"{% endif %}{{ kwargs | xmlattr }}>
    {% if type == "password" %}
    <button type="button" aria-label="{{ t('auth.actions.reveal') }}" aria-pressed="false" data-reveal="{{ name }}">{{ icon("eye") }}</button>
    {% endif %}
  </div>
  {% if name in errors %}
  <p id="{{ name }}-description" class="field-error" role="alert">{{ icon("warning") }}{{ error_text or errors[name] }}</p>
  {% elif hint %}
  <p id="{{ name }}-description" class="caption">{{ hint }}</p>
  {% endif %}
</div>
{% endmacro %}

{% macro email_field(email) %}
{{ field("email", t("auth.fields.email"), "mail", "email", value=email, autocomplete="username") }}
{% endmacro %}

{# Tells a password manager which account the password belongs to. #}
{% macro hidden_username(email) %}
<input type="email" value="{{ email }}" autocomplete="username" readonly hidden>
{% endmacro %}

{% macro current_password_field(email, label) %}
{{ hidden_username(email) }}
{{ field("password", label, "lock", "password", error_text=t("auth.errors.invalid_password"), autocomplete="current-password") }}
{% endmacro %}

{% macro new_password_field(label) %}
{{ field("new_password", label, "key", "password", t("auth.fields.password_hint", count=min_password_length), autocomplete="new-password", minlength=min_password_length) }}
{% endmacro %}

{% macro code_field() %}
{{ field("code", t("auth.fields.code"), "shield", class="code-input", inputmode="numeric", autocomplete="one-time-code", **kwargs) }}
{% endmacro %}

{# passkeys.js reveals one of these. #}
{% macro passkey_errors() %}
{% for name in ("passkey_unsupported", "passkey_exists", "invalid_passkey", "request_failed") %}
<div data-passkey-error="{{ name }}" hidden>{{ notice(t("auth.errors." ~ name)) }}</div>
{% endfor %}
{% endmacro %}

{% macro passkey_button(label) %}
<input type="hidden" name="credential">
<p class="divider caption">{{ t("auth.fields.alternative") }}</p>
{{ passkey_errors() }}
<button type="button" class="button button-secondary" data-use-passkey>{{ icon("passkey") }}{{ label }}</button>
{% endmacro %}
