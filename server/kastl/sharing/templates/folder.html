{% extends "sharing/layout.html" %}
{% from "web/macros.html" import icon %}
{% from "sharing/item_macros.html" import item_details, item_header, item_placeholder, type_tile with context %}
{% block title %}{{ item.name }}{% endblock %}
{% block content %}
{{ item_header(item, ancestors) }}
{% if children.items %}
<ul class="list">
  {% for child in children.items %}
  <li class="item-row">
    <a class="row" href="{{ build_link_url(child.id) }}">
      {% if child.kind == "file" and child.has_thumbnail and child.preview_state == "image" %}
      <img class="tile" src="{{ build_link_url(child.id, 'thumbnail') }}" alt="" loading="lazy">
      {% else %}
      {{ type_tile(child) }}
      {% endif %}
      <span class="row-text">
        <span class="item-name">{{ child.name }}</span>
        <span class="caption">{{ item_details(child) }}</span>
      </span>
      <span class="item-date caption">{{ format_date(child.modified_at) }}</span>
    </a>
    <a class="button button-text button-small" href="{{ build_link_url(child.id, 'download') }}"
      aria-label="{{ t('sharing.file.download_item', name=child.name) }}">{{ icon("download") }}</a>
  </li>
  {% endfor %}
</ul>
{% else %}
{{ item_placeholder(item, t("sharing.folder.empty_title"), t("sharing.folder.empty_text")) }}
{% endif %}
{% if children.next_cursor %}
<a class="button button-secondary" rel="next" href="{{ build_link_url(item.id, cursor=children.next_cursor) }}">
  {{ t("sharing.folder.next_page") }}
</a>
{% endif %}
{% endblock %}
