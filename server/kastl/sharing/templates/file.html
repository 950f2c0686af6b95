{% extends "sharing/layout.html" %}
{% from "sharing/item_macros.html" import item_header, item_placeholder with context %}
{% block title %}{{ item.name }}{% endblock %}
{% block head %}
{{ super() }}
{% if item.preview_state == "pending" %}
<meta http-equiv="refresh" content="15">
{% endif %}
{% endblock %}
{% block content %}
{{ item_header(item, ancestors) }}
{% if item.preview_state == "pdf" %}
{% for number in range(1, item.page_count + 1)[:max_page_count] %}
<img class="preview preview-page" src="{{ build_link_url(item.id, 'pages', number) }}"
  width="210" height="297" loading="{{ 'eager' if loop.first else 'lazy' }}"
  alt="{{ t('sharing.file.page', number=number, count=item.page_count) }}">
{% endfor %}
{% if item.page_count > max_page_count %}
<p class="muted centered">{{ t("sharing.file.more_pages", count=max_page_count) }}</p>
{% endif %}
{% elif item.preview_state == "image" %}
<img class="preview" src="{{ build_link_url(item.id, 'preview') }}" alt="{{ item.name }}">
{% elif item.preview_state == "pending" %}
{{ item_placeholder(item, t("sharing.file.pending_title"), t("sharing.file.pending_text")) }}
{% elif item.mime_type in ("video/mp4", "video/quicktime", "video/webm") %}
<video class="preview" src="{{ build_link_url(item.id, 'download') }}" controls playsinline preload="metadata"></video>
{% elif item.mime_type in ("audio/mpeg", "audio/mp4", "audio/x-wav") %}
<audio src="{{ build_link_url(item.id, 'download') }}" controls preload="metadata"></audio>
{% else %}
{{ item_placeholder(item, t("sharing.file.unavailable_title"), t("sharing.file.unavailable_text")) }}
{% endif %}
{% endblock %}
