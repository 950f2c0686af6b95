import re
from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Request

from kastl.accounts.models import User
from kastl.auth.models import DeviceSession
from kastl.auth.pages.cookies import Cookie, read_cookie
from kastl.auth.pages.routing import RedirectError
from kastl.auth.sessions import find_browser_session
from kastl.columns import get_current_time
from kastl.context import SessionDependency

REAUTHENTICATION_LIFETIME = timedelta(minutes=10)
NEXT_PATH_PATTERN = re.compile(r"/account(/[a-z0-9-]+)*")


@dataclass(frozen=True)
class Principal:
    """Both rows belong to the request's database session."""

    user: User
    device_session: DeviceSession


async def get_principal(request: Request, session: SessionDependency) -> Principal:
    rows = await find_browser_session(session, read_cookie(request, Cookie.SESSION))
    if rows is None:
        raise RedirectError("/account/sign-in")
    return Principal(*rows)


CurrentPrincipal = Annotated[Principal, Depends(get_principal)]


async def get_reauthenticated_principal(principal: CurrentPrincipal) -> Principal:
    time = principal.device_session.reauthenticated_at
    if time is None or get_current_time() - time > REAUTHENTICATION_LIFETIME:
        raise RedirectError("/account/confirm")
    return principal


ReauthenticatedPrincipal = Annotated[Principal, Depends(get_reauthenticated_principal)]


async def get_next_path(request: Request) -> str:
    path = request.query_params.get("next", "")
    return path if NEXT_PATH_PATTERN.fullmatch(path) else "/account"


NextPath = Annotated[str, Depends(get_next_path)]
