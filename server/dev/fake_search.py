"""A fake SearXNG instance. It reaches no search engine, and serves its own result pages."""

from html import escape

from fastapi import FastAPI, HTTPException, Request
from fastapi.responses import HTMLResponse

from dev.api_client import JsonObject

RESULT_TEMPLATES = {
    "Sample result for “{query}”": "This is a sample result for the query “{query}”.",
    "About the development search": (
        "Development uses a fake search server, so no query leaves this computer."
    ),
    "Searching the real web": "For real results, set KASTL_SEARXNG_BASE_URL to a SearXNG instance.",
}
PAGE_TEMPLATE = """<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>{title}</title>
<body style="font: 16px/1.5 system-ui; margin: 24px"><h2>{title}</h2><p>{content}</p></body>"""


def create_fake_search_app() -> FastAPI:
    app = FastAPI()

    @app.get("/search")
    async def search_web(request: Request, q: str, format: str = "html") -> JsonObject:
        if format != "json":
            raise HTTPException(403)
        results = []
        for title, content in RESULT_TEMPLATES.items():
            result = {"title": title.format(query=q), "content": content.format(query=q)}
            url = request.url_for("get_result_page").include_query_params(**result)
            results.append(result | {"url": str(url), "engine": "fake"})
        return {"query": q, "results": results, "unresponsive_engines": []}

    @app.get("/result")
    async def get_result_page(title: str, content: str) -> HTMLResponse:
        return HTMLResponse(PAGE_TEMPLATE.format(title=escape(title), content=escape(content)))

    return app
