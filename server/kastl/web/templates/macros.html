{% macro icon(name) -%}
<svg class="icon" aria-hidden="true"><use href="#icon-{{ name }}"/></svg>
{%- endmacro %}

{# `variant` is "success", "warning" or "info". #}
{% macro notice(text, variant="warning") -%}
<p class="notice notice-{{ variant }}" role="{{ 'alert' if variant == 'warning' else 'status' }}">
  {{ icon(variant) }}<span>{{ text }}</span>
</p>
{%- endmacro %}

{% macro empty_state(icon_name, title, text) -%}
<div class="empty-state">
  <span class="tile tile-large{{ ' tile-warning' if icon_name == 'warning' }}">{{ icon(icon_name) }}</span>
  <h1>{{ title }}</h1>
  <p class="muted">{{ text }}</p>
</div>
{%- endmacro %}
