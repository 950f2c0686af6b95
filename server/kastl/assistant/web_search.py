"""Requests to the operator's SearXNG instance."""

import logging
import re

import httpx2
from pydantic import BaseModel, JsonValue, ValidationError

from kastl.assistant.model_client import create_http_client
from kastl.assistant.sources import Source

logger = logging.getLogger(__name__)

SEARCH_TIMEOUT_SECONDS = 15
MAX_QUERY_LENGTH = 200
MAX_TITLE_LENGTH = 200
MAX_CONTENT_LENGTH = 1_000
OPERATOR_PREFIX_PATTERN = re.compile(r"(?<!\S)[!:<]+")
WEB_URL_PATTERN = re.compile(r"https?://\S{1,2000}")


class SearchResult(BaseModel):
    url: str | None = None
    title: str | None = None
    content: str | None = None


class SearchResponse(BaseModel):
    results: list[SearchResult]
    unresponsive_engines: list[JsonValue] = []


def sanitize_query(query: str) -> str:
    """Remove the prefixes that select an engine, a language, a timeout or a redirect."""
    return " ".join(OPERATOR_PREFIX_PATTERN.sub("", query).split())[:MAX_QUERY_LENGTH]


async def search_web(base_url: str, query: str) -> list[Source] | None:
    """Return the results, best first, or None for an outage."""
    try:
        async with create_http_client(SEARCH_TIMEOUT_SECONDS) as client:
            response = await client.get(f"{base_url}/search", params={"q": query, "format": "json"})
        body = SearchResponse.model_validate_json(response.raise_for_status().content)
    except (httpx2.HTTPError, ValidationError) as error:
        logger.warning("web search failed: error_type=%s", type(error).__name__)
        return None
    if not body.results and body.unresponsive_engines:
        logger.warning("web search failed: unresponsive_count=%d", len(body.unresponsive_engines))
        return None
    return [
        Source(
            title=result.title[:MAX_TITLE_LENGTH],
            text=(result.content or result.title)[:MAX_CONTENT_LENGTH],
            url=result.url,
        )
        for result in body.results
        if result.title and WEB_URL_PATTERN.fullmatch(result.url or "")
    ]
