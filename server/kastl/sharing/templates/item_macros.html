{% from "web/macros.html" import icon %}

{% macro type_tile(item, size_class="") -%}
{% set category = categorize_item(item) %}
<span class="tile type-{{ category }} {{ size_class }}">
  {{ icon(category if category in ("folder", "table", "image") else "file") }}
</span>
{%- endmacro %}

{% macro item_details(item) -%}
{% if item.kind == "folder" %}
{{ t("sharing.folder.items", count=item.item_count) }}
{% else %}
{{ format_size(item.size_bytes) }}
{% if item.page_count and item.preview_state == "pdf" %}
· {{ t("sharing.file.pages", count=item.page_count) }}
{% endif %}
{% endif %}
{%- endmacro %}

{% macro item_header(item, ancestors) -%}
{% if ancestors %}
<nav class="breadcrumb" aria-label="{{ t('sharing.folder.breadcrumb') }}">
  {% for ancestor in ancestors %}
  <a href="{{ build_link_url(ancestor.id) }}">{{ ancestor.name }}</a>{{ icon("forward") }}
  {% endfor %}
</nav>
{% endif %}
<header class="item-header">
  <div class="item-heading">
    {{ type_tile(item) }}
    <div>
      <h1 class="item-name">{{ item.name }}</h1>
      <p class="caption">{{ item_details(item) }} · {{ format_date(item.modified_at) }}</p>
    </div>
  </div>
  {% if item.kind == "file" or item.item_count %}
  <a class="button" href="{{ build_link_url(item.id, 'download') }}">
    {{ icon("download") }}{{ t("sharing.file.download" if item.kind == "file" else "sharing.folder.download") }}
  </a>
  {% endif %}
</header>
{%- endmacro %}

{% macro item_placeholder(item, title, text) -%}
<div class="card empty-state item-placeholder">
  {{ type_tile(item, "tile-large") }}
  <h2>{{ title }}</h2>
  <p class="muted">{{ text }}</p>
</div>
{%- endmacro %}
