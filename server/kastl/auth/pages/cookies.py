"""The account page's cookies. They end with the browser session."""

from enum import StrEnum

from fastapi import Request, Response

from kastl.settings import Settings


class Cookie(StrEnum):
    SESSION = "kastl_session"
    CSRF_TOKEN = "kastl_csrf_token"
    CHALLENGE_TOKEN = "kastl_challenge_token"


def get_cookie_name(request: Request, cookie: Cookie) -> str:
    """The `__Host-` prefix, which needs HTTPS, keeps sibling domains from setting the cookie."""
    settings: Settings = request.app.state.context.settings
    return f"__Host-{cookie}" if settings.public_url.startswith("https:") else cookie


def read_cookie(request: Request, cookie: Cookie) -> str:
    return request.cookies.get(get_cookie_name(request, cookie), "")


def write_cookie(request: Request, response: Response, cookie: Cookie, value: str) -> None:
    name = get_cookie_name(request, cookie)
    response.set_cookie(
        name, value, secure=name.startswith("__Host-"), httponly=True, samesite="lax"
    )
