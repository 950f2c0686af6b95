"""Creation, refresh and lookup of device sessions."""

import hashlib
import secrets
from datetime import timedelta
from uuid import UUID

import jwt
from sqlmodel import select

from kastl.accounts.models import User
from kastl.auth.models import DeviceSession
from kastl.auth.schemas import SessionResponse
from kastl.columns import get_current_time
from kastl.database import DatabaseSession
from kastl.errors import ApiError, ErrorCode
from kastl.settings import Settings, decode_secret


def hash_token(token: str) -> bytes:
    return hashlib.sha256(token.encode()).digest()


def issue_tokens(settings: Settings, device_session: DeviceSession) -> SessionResponse:
    now = get_current_time()
    refresh_token = secrets.token_urlsafe(32)
    device_session.refresh_token_hash = hash_token(refresh_token)
    device_session.expires_at = now + timedelta(days=settings.refresh_token_lifetime_days)
    expires_at = now + timedelta(seconds=settings.access_token_lifetime_seconds)
    claims = {"sid": str(device_session.id), "aud": "access", "exp": expires_at}
    return SessionResponse(
        access_token=jwt.encode(
            claims, jwt.Key.load(decode_secret(settings.token_secret), "HS256"), "HS256"
        ),
        refresh_token=refresh_token,
        expires_at=expires_at,
    )


async def create_device_session(
    settings: Settings, session: DatabaseSession, user: User
) -> SessionResponse:
    device_session = DeviceSession(
        user_id=user.id, refresh_token_hash=b"", expires_at=get_current_time()
    )
    tokens = issue_tokens(settings, device_session)
    session.add(device_session)
    return tokens


async def refresh_device_session(
    settings: Settings, session: DatabaseSession, refresh_token: str
) -> SessionResponse:
    statement = select(DeviceSession).where(
        DeviceSession.refresh_token_hash == hash_token(refresh_token),
        DeviceSession.expires_at > get_current_time(),
    )
    device_session = (await session.exec(statement.with_for_update())).first()
    if device_session is None:
        raise ApiError(ErrorCode.INVALID_TOKEN, "refreshToken is unknown or expired")
    return issue_tokens(settings, device_session)


def decode_access_token(settings: Settings, access_token: str) -> UUID:
    """Return the id of the token's device session."""
    try:
        claims = jwt.decode(
            access_token,
            jwt.Key.load(decode_secret(settings.token_secret), "HS256"),
            ["HS256"],
            audience="access",
        )
    except jwt.InvalidTokenError as error:
        raise ApiError(ErrorCode.INVALID_TOKEN, "access token is invalid or expired") from error
    return UUID(claims["sid"])


async def find_session_user(session: DatabaseSession, device_session_id: UUID) -> User | None:
    statement = select(User).join(DeviceSession).where(DeviceSession.id == device_session_id)
    return (await session.exec(statement)).first()
