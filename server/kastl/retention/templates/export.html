{% extends "auth/layout.html" %}
{% from "web/macros.html" import icon %}
{% import "auth/macros.html" as ui with context %}
{% set back_path = "/account" %}
{% block title %}{{ t("retention.export.title") }}{% endblock %}
{% block content %}
{{ ui.heading(self.title(), t("retention.export.text")) }}
<ul class="list">
  {% for name, icon_name in (("files", "file"), ("chats", "sparkles"), ("account", "person")) %}
  <li class="row">
    <span class="tile">{{ icon(icon_name) }}</span>
    <span class="row-text">
      {{ t("retention.export." ~ name) }}
      <span class="caption">{{ t("retention.export." ~ name ~ "_text", size=format_size(user.storage_used_bytes)) }}</span>
    </span>
  </li>
  {% endfor %}
</ul>
{% call ui.form(class="stack") %}
  <button class="button">{{ icon("download") }}{{ t("retention.export.submit") }}</button>
{% endcall %}
<p class="caption centered">{{ t("retention.export.hint") }}</p>
{% endblock %}
