"""ASGI middleware: privacy headers, the request log and the body limit."""

import logging
import time
from http import HTTPStatus

from starlette.datastructures import Headers, MutableHeaders
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from kastl.error_handlers import handle_exception
from kastl.errors import ApiError, ErrorCode

logger = logging.getLogger("kastl.requests")

PRIVACY_HEADERS = {
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex, nofollow",
}


class PrivacyHeadersMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                for name, value in PRIVACY_HEADERS.items():
                    headers.setdefault(name, value)
            await send(message)

        await self.app(scope, receive, send_with_headers)


class RequestLogMiddleware:
    """Logs the route's name, because URLs contain link tokens and search queries."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        start_time = time.perf_counter()

        async def send_and_log(message: Message) -> None:
            if message["type"] == "http.response.start":
                logger.info(
                    "route=%s status=%d duration_ms=%.0f",
                    getattr(scope.get("route"), "name", None),
                    message["status"],
                    (time.perf_counter() - start_time) * 1000,
                )
            await send(message)

        await self.app(scope, receive, send_and_log)


class BodyLimitMiddleware:
    """Starlette's body limit, with its plain-text refusal replaced by the API's error format."""

    def __init__(self, app: ASGIApp, max_body_size: int) -> None:
        self.app = RequestBodyLimitMiddleware(app, max_body_size)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_refused = False

        async def send_unless_refused(message: Message) -> None:
            nonlocal is_refused
            if message.get("status") == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
                is_refused = Headers(scope=message)["Content-Type"].startswith("text/plain")
            if not is_refused:
                await send(message)

        await self.app(scope, receive, send_unless_refused)
        if is_refused:
            error = ApiError(ErrorCode.REQUEST_TOO_LARGE, "request body exceeds max_body_size")
            response = await handle_exception(Request(scope), error)
            await response(scope, receive, send)
