{# Mail clients need inline styles and block SVG, so the logo is drawn with boxes. #}
<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{{ t(message_key ~ ".subject") }}</title>
  <style>
    @media (prefers-color-scheme: dark) {
      body { background: #000 !important; color: #fff !important; }
      .card { background: #1c1c1e !important; }
      .muted { color: #a4a4ac !important; }
      .button { background: #ff6584 !important; color: #2b000b !important; }
    }
  </style>
</head>
<body style="margin: 0; padding: 32px 16px; background: #f2f2f7; color: #111114; font: 16px/24px -apple-system, Inter, Roboto, 'Segoe UI', sans-serif">
  <div style="max-width: 480px; margin: 0 auto">
    <div class="card" style="padding: 28px; border-radius: 26px; background: #fff">
      <div role="img" aria-label="Kastl" style="width: 56px; padding: 13px 0; border-radius: 14px; background: #d0123f">
        <div style="width: 30px; height: 8px; margin: 0 auto; border-radius: 2px; background: #e47690"></div>
        <div style="width: 36px; padding: 4px 0; margin: 2px auto; border-radius: 3px; background: #fff">
          <div style="width: 8px; height: 2px; margin: 0 auto; background: #d0123f"></div>
        </div>
        <div style="width: 30px; height: 8px; margin: 0 auto; border-radius: 2px; background: #e47690"></div>
      </div>
      <h1 style="margin: 24px 0 8px; font-size: 24px; line-height: 30px; letter-spacing: -0.02em">{{ t(message_key ~ ".subject") }}</h1>
      <p style="margin: 0 0 24px">{{ t(message_key ~ ".text") }}</p>
      {% if link_url %}
      <a class="button" href="{{ link_url }}" style="display: block; margin-bottom: 24px; padding: 14px 24px; border-radius: 26px; background: #d0123f; color: #fff; font-weight: 600; text-align: center; text-decoration: none">{{ t(message_key ~ ".action") }}</a>
      {% endif %}
      <p class="muted" style="margin: 0; color: #66666e; font-size: 14px; line-height: 20px">{{ t(message_key ~ ".note", count=settings.backup_retention_days) }}</p>
    </div>
    <p class="muted" style="margin: 20px 0 0; color: #66666e; font-size: 13px; line-height: 20px; text-align: center">
      Kastl · {{ t("web.footer.operator", name=settings.operator_name) }}<br>
      <a href="mailto:{{ settings.operator_contact_email }}" style="color: inherit">{{ settings.operator_contact_email }}</a> ·
      <a href="{{ settings.imprint_url }}" style="color: inherit">{{ t("web.footer.imprint") }}</a>
    </p>
  </div>
</body>
</html>
