"""Single-use challenges, codes and mailed links. Only their hashes are stored."""

import hashlib
import secrets
from datetime import timedelta
from uuid import UUID

from sqlmodel import col, delete, select

from kastl.accounts.models import User
from kastl.auth.models import OneTimeToken, TokenPurpose
from kastl.columns import get_current_time
from kastl.database import DatabaseSession
from kastl.errors import ApiError, ErrorCode


class TokenExpiredError(ApiError):
    def __init__(self, purpose: TokenPurpose) -> None:
        message = f"token with purpose={purpose} is unknown, used or expired"
        super().__init__(ErrorCode.CHALLENGE_EXPIRED, message)


def hash_token(token: str) -> bytes:
    return hashlib.sha256(token.encode()).digest()


def create_token(
    session: DatabaseSession,
    purpose: TokenPurpose,
    lifetime: timedelta,
    *,
    user_id: UUID | None = None,
    payload: str = "",
) -> str:
    """Return 32 random bytes in Base64url."""
    token = secrets.token_urlsafe(32)
    session.add(
        OneTimeToken(
            token_hash=hash_token(token),
            purpose=purpose,
            user_id=user_id,
            payload=payload,
            expires_at=get_current_time() + lifetime,
        )
    )
    return token


async def get_token(session: DatabaseSession, purpose: TokenPurpose, token: str) -> OneTimeToken:
    statement = select(OneTimeToken).where(
        OneTimeToken.token_hash == hash_token(token),
        OneTimeToken.purpose == purpose,
        OneTimeToken.expires_at > get_current_time(),
    )
    stored_token = (await session.exec(statement)).first()
    if stored_token is None:
        raise TokenExpiredError(purpose)
    return stored_token


async def get_token_user(session: DatabaseSession, purpose: TokenPurpose, token: str) -> User:
    user = await session.get(User, (await get_token(session, purpose, token)).user_id)
    if user is None:
        raise TokenExpiredError(purpose)
    return user


async def consume_token(
    session: DatabaseSession, purpose: TokenPurpose, token: str
) -> OneTimeToken:
    """Delete and return the token. Of two concurrent calls, one raises."""
    stored_token = await get_token(session, purpose, token)
    result = await session.exec(
        delete(OneTimeToken).where(col(OneTimeToken.token_hash) == stored_token.token_hash)
    )
    if result.rowcount == 0:
        raise TokenExpiredError(purpose)
    return stored_token
