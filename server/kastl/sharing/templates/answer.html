{% extends "sharing/layout.html" %}
{% from "web/macros.html" import icon, notice %}
{% from "sharing/markdown_macros.html" import render_blocks with context %}
{% block title %}{{ title }}{% endblock %}
{% block head %}
{{ super() }}
<link rel="stylesheet" href="{{ build_asset_url('sharing/answer.css') }}">
{% endblock %}
{% block content %}
<header class="stack compact">
  <h1 class="question {{ 'question-long' if has_long_question }}">{{ answer.question }}</h1>
  <p class="origin caption">
    {{ icon("sparkles") }}{{ t("sharing.answer.origin") }} · {{ format_date(answer.created_at) }}
  </p>
</header>
<article class="card stack markdown">
  {{ render_blocks(blocks) }}
  {% for text in notices %}
  {{ notice(text, "info") }}
  {% endfor %}
</article>
{% if answer.citations %}
<h2 class="sources-heading">{{ t("sharing.answer.sources") }}</h2>
<ol class="list">
  {% for citation in answer.citations %}
  {% set url = sanitize_url(citation.url) %}
  <li class="source" id="source-{{ citation.number }}">
    <span class="marker">{{ citation.number }}</span>
    <div class="row-text">
      {% if url %}
      <a href="{{ url }}" rel="nofollow noreferrer">{{ citation.title }} {{ icon("external") }}</a>
      {% else %}
      <strong>{{ citation.title }}</strong>
      {% endif %}
      <span class="caption">{{ format_location(citation) }}</span>
      {% if citation.snippet %}
      <q>{{ citation.snippet }}</q>
      {% endif %}
    </div>
  </li>
  {% endfor %}
</ol>
{% endif %}
<p class="caption centered">
  {{ t("sharing.answer.disclaimer") }}
  {{ t("sharing.answer.files_not_shared") if answer.citations|selectattr("file_id")|list }}
</p>
{% endblock %}
