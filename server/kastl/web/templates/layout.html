{% from "web/macros.html" import icon %}
<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{% block title required %}{% endblock %} · Kastl</title>
  <link rel="icon" href="{{ build_asset_url('web/logo.svg') }}">
  <link rel="stylesheet" href="{{ build_asset_url('web/layout.css') }}">
  <link rel="stylesheet" href="{{ build_asset_url('web/components.css') }}">
  {% block head %}{% endblock %}
</head>
<body class="{% block body_class %}{% endblock %}">
  {% include "web/icons.html" %}
  <header class="page-header">
    {% block header %}
    <span class="wordmark"><img src="{{ build_asset_url('web/logo.svg') }}" alt="">Kastl</span>
    {% block header_actions %}{% endblock %}
    {% endblock %}
  </header>
  <main class="stack">
    {% block content required %}{% endblock %}
  </main>
  <footer class="page-footer">
    <p>{{ icon("shield") }} {{ t("web.footer.tagline") }}</p>
    <p>{{ t("web.footer.operator", name=settings.operator_name) }}</p>
    <nav>
      <a href="{{ settings.privacy_policy_url }}">{{ t("web.footer.privacy_policy") }}</a>
      <a href="{{ settings.imprint_url }}">{{ t("web.footer.imprint") }}</a>
      {% block language_links %}
      {% for code, name in language_names.items() if code != language %}
      <a href="?{{ request.url.include_query_params(lang=code).query }}" lang="{{ code }}">{{ name }}</a>
      {% endfor %}
      {% endblock %}
    </nav>
  </footer>
</body>
</html>
