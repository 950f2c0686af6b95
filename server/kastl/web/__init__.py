"""Layout, translations and headers of the server-rendered pages.

Any package may have the directories `templates`, `static` and `locales`. Their content is addressed
with the package's name as a prefix: "web/layout.html", "web/layout.css", "web.footer.imprint".
"""
