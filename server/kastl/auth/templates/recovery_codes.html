{% extends "auth/layout.html" %}
{% from "web/macros.html" import notice %}
{% import "auth/macros.html" as ui with context %}
{% set page = "recovery_codes" %}
{# Loading the page in another language would discard the codes. #}
{% block language_links %}{% endblock %}
{% block content %}
{{ ui.heading(t("auth.recovery_codes.title"), t("auth.recovery_codes.text")) }}
{{ notice(t("auth.recovery_codes.enabled"), "success") }}
<div class="card stack">
  <ul class="recovery-codes">
    {% for code in codes %}
    <li><code>{{ code }}</code></li>
    {% endfor %}
  </ul>
  <button class="button button-secondary" data-copy="{{ codes | join('\n') }}" data-copied-label="{{ t('auth.actions.copied') }}" aria-live="polite">{{ t("auth.recovery_codes.copy") }}</button>
  <a class="button" href="/account/two-factor">{{ t("auth.recovery_codes.done") }}</a>
</div>
{% endblock %}
