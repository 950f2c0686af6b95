"""Layout, translations and headers of the server-rendered pages."""
