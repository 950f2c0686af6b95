"""Creation, refresh, lookup and revocation of device sessions."""

import secrets
from collections.abc import Sequence
from datetime import timedelta
from typing import Literal
from uuid import UUID

import jwt
from sqlalchemy import ColumnElement, bindparam
from sqlmodel import col, delete, select

from kastl.accounts.models import User
from kastl.auth.models import ClientType, DeletedAccountToken, DeviceSession
from kastl.auth.one_time_tokens import hash_token
from kastl.auth.schemas import SessionResponse
from kastl.columns import get_current_time
from kastl.database import DatabaseSession
from kastl.errors import ApiError, ErrorCode
from kastl.notifications import publish_notification
from kastl.settings import Settings, decode_secret

JWT_ALGORITHM = "HS256"
# Repeats of a refresh within this time get the same token, whichever response arrives last.
REFRESH_RETRY_WINDOW = timedelta(minutes=1)
BROWSER_SESSION_LIFETIME = timedelta(hours=2)
DELETED_ACCOUNT_TOKEN_LIFETIME = timedelta(days=14)
SESSION_USER_QUERY = (
    select(User).join(DeviceSession).where(DeviceSession.id == bindparam("device_session_id"))
)

Audience = Literal["access", "refresh"]


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(decode_secret(settings.token_secret), JWT_ALGORITHM)


def encode_session_token(
    settings: Settings, audience: Audience, device_session_id: UUID, **claims: object
) -> str:
    payload = {"aud": audience, "sid": str(device_session_id), **claims}
    return jwt.encode(payload, load_signing_key(settings), JWT_ALGORITHM)


def decode_session_token(settings: Settings, audience: Audience, token: str) -> UUID:
    """Return the id of the token's device session."""
    try:
        claims = jwt.decode(token, load_signing_key(settings), [JWT_ALGORITHM], audience=audience)
    except jwt.InvalidTokenError as error:
        message = f"{audience} token is invalid or expired"
        raise ApiError(ErrorCode.INVALID_TOKEN, message) from error
    return UUID(claims["sid"])


def issue_tokens(settings: Settings, device_session: DeviceSession) -> SessionResponse:
    """The refresh token changes only when `device_session.token_issued_at` does."""
    issued_at = device_session.token_issued_at
    refresh_token = encode_session_token(
        settings, "refresh", device_session.id, jti=str(issued_at.timestamp())
    )
    device_session.token_hash = hash_token(refresh_token)
    device_session.expires_at = issued_at + timedelta(days=settings.refresh_token_lifetime_days)
    expires_at = get_current_time() + timedelta(seconds=settings.access_token_lifetime_seconds)
    return SessionResponse(
        access_token=encode_session_token(settings, "access", device_session.id, exp=expires_at),
        refresh_token=refresh_token,
        expires_at=expires_at,
    )


def create_app_session(
    settings: Settings, session: DatabaseSession, user: User, device_name: str
) -> SessionResponse:
    device_session = DeviceSession(
        user_id=user.id, client_type=ClientType.APP, device_name=device_name
    )
    session.add(device_session)
    return issue_tokens(settings, device_session)


def create_browser_session(session: DatabaseSession, user: User, device_name: str) -> str:
    """Return the value of the session cookie."""
    token = secrets.token_urlsafe(32)
    session.add(
        DeviceSession(
            user_id=user.id,
            client_type=ClientType.BROWSER,
            device_name=device_name,
            token_hash=hash_token(token),
            expires_at=get_current_time() + BROWSER_SESSION_LIFETIME,
        )
    )
    return token


async def refresh_app_session(
    settings: Settings, session: DatabaseSession, refresh_token: str
) -> SessionResponse:
    """Rotate the refresh token.

    The previous token stays valid until its successor is used, because the response with the
    successor can be lost. Any other token of the session has two holders, and revokes it.
    """
    now = get_current_time()
    token_hash = hash_token(refresh_token)
    device_session_id = decode_session_token(settings, "refresh", refresh_token)
    device_session = await session.get(DeviceSession, device_session_id, with_for_update=True)
    if await session.get(DeletedAccountToken, token_hash):
        raise ApiError(ErrorCode.ACCOUNT_DELETED, "the account of refreshToken was deleted")
    if device_session is None or device_session.expires_at <= now:
        raise ApiError(ErrorCode.INVALID_TOKEN, f"device session id={device_session_id} has ended")

    if token_hash not in (device_session.token_hash, device_session.previous_token_hash):
        await revoke_session(session, device_session.user_id, device_session_id)
        await session.commit()
        raise ApiError(ErrorCode.INVALID_TOKEN, "refreshToken was reused after its rotation")
    is_recent_retry = (
        token_hash == device_session.previous_token_hash
        and now - device_session.token_issued_at < REFRESH_RETRY_WINDOW
    )
    if not is_recent_retry:
        device_session.previous_token_hash = token_hash
        device_session.token_issued_at = now
    return issue_tokens(settings, device_session)


async def find_session_user(session: DatabaseSession, device_session_id: UUID) -> User | None:
    params = {"device_session_id": device_session_id}
    return (await session.exec(SESSION_USER_QUERY, params=params)).first()


async def find_browser_session(
    session: DatabaseSession, token: str
) -> tuple[User, DeviceSession] | None:
    statement = (
        select(User, DeviceSession)
        .join(DeviceSession)
        .where(
            DeviceSession.token_hash == hash_token(token),
            DeviceSession.client_type == ClientType.BROWSER,
            DeviceSession.expires_at > get_current_time(),
        )
    )
    return (await session.exec(statement)).first()


async def list_sessions(session: DatabaseSession, user_id: UUID) -> Sequence[DeviceSession]:
    statement = (
        select(DeviceSession)
        .where(DeviceSession.user_id == user_id, DeviceSession.expires_at > get_current_time())
        .order_by(col(DeviceSession.token_issued_at).desc())
    )
    return (await session.exec(statement)).all()


async def revoke_sessions(
    session: DatabaseSession, user_id: UUID, *conditions: ColumnElement[bool]
) -> Sequence[DeviceSession]:
    """Delete and return the user's sessions that match `conditions`."""
    statement = delete(DeviceSession).where(col(DeviceSession.user_id) == user_id, *conditions)
    result = await session.exec(statement.returning(DeviceSession))
    # An event stream checks its session with each notification, and closes if it is gone.
    publish_notification(session, user_id)
    return result.scalars().all()


async def revoke_session(session: DatabaseSession, user_id: UUID, device_session_id: UUID) -> None:
    await revoke_sessions(session, user_id, col(DeviceSession.id) == device_session_id)


async def revoke_other_sessions(
    session: DatabaseSession, user_id: UUID, current_session_id: UUID | None
) -> None:
    await revoke_sessions(
        session, user_id, col(DeviceSession.id).is_distinct_from(current_session_id)
    )


async def revoke_deleted_account_sessions(session: DatabaseSession, user_id: UUID) -> None:
    """Make the refresh tokens of the user's apps answer `account_deleted`."""
    expires_at = get_current_time() + DELETED_ACCOUNT_TOKEN_LIFETIME
    app_sessions = await revoke_sessions(
        session, user_id, col(DeviceSession.client_type) == ClientType.APP
    )
    session.add_all(
        DeletedAccountToken(token_hash=token_hash, expires_at=expires_at)
        for app_session in app_sessions
        for token_hash in (app_session.token_hash, app_session.previous_token_hash)
        if token_hash is not None
    )
