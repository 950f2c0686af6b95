{% extends "auth/layout.html" %}
{% import "auth/macros.html" as ui with context %}
{% set page = "two_factor_setup" %}
{% set back_path = "/account/two-factor" %}
{% block content %}
{{ ui.heading(t("auth.two_factor_setup.title"), t("auth.two_factor_setup.text")) }}
<div class="card stack compact centered">
  <div class="qr-code" role="img" aria-label="{{ t('auth.two_factor_setup.qr_code') }}">{{ qr_code_svg | safe }}</div>
  <p class="caption">{{ t("auth.two_factor_setup.manual_entry") }}</p>
  <code class="secret">{{ secret | batch(4) | map("join") | join(" ") }}</code>
  <div class="link-list">
    <button class="button button-text button-small" data-copy="{{ secret }}" data-copied-label="{{ t('auth.actions.copied') }}" aria-live="polite">{{ t("auth.two_factor_setup.copy") }}</button>
    <a href="{{ uri }}">{{ t("auth.two_factor_setup.open_app") }}</a>
  </div>
</div>
{% call ui.form() %}
  {{ ui.code_field(autofocus="" if errors else none) }}
  <button class="button">{{ t("auth.two_factor_setup.submit") }}</button>
{% endcall %}
{% endblock %}
