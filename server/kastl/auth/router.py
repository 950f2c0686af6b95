from fastapi import APIRouter
from sqlmodel import col, delete

from kastl.accounts.passwords import verify_password
from kastl.accounts.schemas import UserResponse, build_user_response
from kastl.accounts.service import find_user_by_email
from kastl.auth.dependencies import CurrentUser, DeviceSessionId
from kastl.auth.models import DeviceSession
from kastl.auth.schemas import LoginRequest, RefreshRequest, SessionResponse
from kastl.auth.sessions import create_device_session, refresh_device_session
from kastl.context import ContextDependency, SessionDependency
from kastl.errors import ApiError, ErrorCode

router = APIRouter(tags=["auth"])


@router.post("/auth/login")
async def log_in(
    body: LoginRequest, context: ContextDependency, session: SessionDependency
) -> SessionResponse:
    user = await find_user_by_email(session, body.email)
    if user is None or not await verify_password(user.password_hash, body.password):
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, "email or password is incorrect")
    tokens = await create_device_session(context.settings, session, user)
    await session.commit()
    return tokens


@router.post("/auth/refresh")
async def refresh_session(
    body: RefreshRequest, context: ContextDependency, session: SessionDependency
) -> SessionResponse:
    tokens = await refresh_device_session(context.settings, session, body.refresh_token)
    await session.commit()
    return tokens


@router.post("/auth/logout", status_code=204)
async def log_out(device_session_id: DeviceSessionId, session: SessionDependency) -> None:
    await session.exec(delete(DeviceSession).where(col(DeviceSession.id) == device_session_id))
    await session.commit()


@router.get("/me")
async def get_profile(user: CurrentUser, context: ContextDependency) -> UserResponse:
    return build_user_response(context.settings, user)
