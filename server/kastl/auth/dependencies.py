from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from kastl.accounts.models import User
from kastl.auth.sessions import decode_session_token, find_session_user
from kastl.context import ContextDependency
from kastl.errors import ApiError, ErrorCode

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_device_session_id(context: ContextDependency, credentials: BearerCredentials) -> UUID:
    if credentials is None:
        raise ApiError(ErrorCode.INVALID_TOKEN, "Authorization header has no bearer token")
    return decode_session_token(context.settings, "access", credentials.credentials)


DeviceSessionId = Annotated[UUID, Depends(get_device_session_id)]


async def get_current_user(context: ContextDependency, device_session_id: DeviceSessionId) -> User:
    """Return a detached row, so that no connection is held while a request body arrives."""
    async with context.create_read_session() as session:
        user = await find_session_user(session, device_session_id)
    if user is None:
        raise ApiError(ErrorCode.INVALID_TOKEN, f"device session id={device_session_id} has ended")
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]
