"""What all routes of the account page share: CSRF protection, redirects and error pages."""

import hmac
import logging
import secrets
from collections.abc import Callable, Coroutine
from enum import StrEnum, auto
from typing import Any

from fastapi import APIRouter, Depends, Request, Response
from fastapi.responses import RedirectResponse
from fastapi.routing import APIRoute
from starlette.datastructures import URL

from kastl.auth.pages.cookies import Cookie, read_cookie, write_cookie
from kastl.auth.pages.forms import FormText
from kastl.error_handlers import convert_exception
from kastl.errors import ApiError, ErrorCode
from kastl.web.pages import render_page
from kastl.web.translations import LANGUAGE_PARAMETER, negotiate_language

logger = logging.getLogger(__name__)


class Notice(StrEnum):
    """The `notice` query parameter, which confirms an action on the page that follows it."""

    ACCOUNT_CREATED = auto()
    PASSWORD_RESET = auto()
    PASSWORD_CHANGED = auto()
    PASSKEY_ADDED = auto()
    PASSKEY_REMOVED = auto()
    TWO_FACTOR_DISABLED = auto()
    DEVICE_REVOKED = auto()
    OTHER_DEVICES_REVOKED = auto()
    SIGNED_OUT = auto()


class RedirectError(Exception):
    """A dependency sends the browser to `path`, from where it returns to the requested page."""

    def __init__(self, path: str) -> None:
        self.path = path


def create_redirect(path: str, **parameters: str) -> RedirectResponse:
    return RedirectResponse(URL(path).include_query_params(**parameters), 303)


async def check_csrf_token(request: Request, csrf_token: FormText) -> None:
    if request.method == "GET":
        return
    expected = read_cookie(request, Cookie.CSRF_TOKEN)
    if not (expected and hmac.compare_digest(expected.encode(), csrf_token.encode())):
        raise ApiError(ErrorCode.REAUTHENTICATION_FAILED, "csrf_token does not match its cookie")


def render_error_page(request: Request, error: Exception) -> Response:
    code = convert_exception(error).code
    if code.status_code >= 500:
        logger.error("page failed: code=%s", code, exc_info=error)
        code_name = "server_error"
    elif code in (ErrorCode.NOT_FOUND, ErrorCode.CHALLENGE_EXPIRED):
        code_name = code
    else:
        code_name = ErrorCode.INVALID_REQUEST
    return render_page(request, "auth/error.html", code.status_code, code_name=code_name)


class PageRoute(APIRoute):
    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_page_request(request: Request) -> Response:
            csrf_token = read_cookie(request, Cookie.CSRF_TOKEN)
            request.state.csrf_token = csrf_token or secrets.token_urlsafe()
            try:
                response = await handle_request(request)
            except RedirectError as redirect:
                response = create_redirect(redirect.path, next=request.url.path)
            except Exception as error:
                response = render_error_page(request, error)
            if not csrf_token:
                write_cookie(request, response, Cookie.CSRF_TOKEN, request.state.csrf_token)
            if LANGUAGE_PARAMETER in request.query_params:
                response.set_cookie(LANGUAGE_PARAMETER, negotiate_language(request), httponly=True)
            return response

        return handle_page_request


def create_page_router(prefix: str) -> APIRouter:
    return APIRouter(
        prefix=prefix,
        route_class=PageRoute,
        dependencies=[Depends(check_csrf_token)],
        include_in_schema=False,
    )
