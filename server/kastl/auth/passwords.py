"""Password checks with lockout, and password changes."""

from datetime import timedelta
from uuid import UUID

from sqlmodel import col, delete

from kastl.accounts.mails import MailType, enqueue_mail, enqueue_security_mail
from kastl.accounts.models import User
from kastl.accounts.passwords import verify_password
from kastl.accounts.service import find_user_by_email, lock_user, normalize_email
from kastl.auth.models import OneTimeToken, TokenPurpose
from kastl.auth.one_time_tokens import consume_token, create_token, get_token_user
from kastl.auth.rate_limits import CLIENT_PASSWORD_LIMIT, PASSWORD_LIMIT
from kastl.auth.sessions import revoke_other_sessions
from kastl.context import AppContext
from kastl.database import DatabaseSession
from kastl.errors import ApiError, ErrorCode
from kastl.settings import Settings

LINK_LIFETIMES = {
    MailType.PASSWORD_RESET: timedelta(hours=1),
    MailType.INVITATION: timedelta(days=7),
}


async def authenticate_password(
    settings: Settings, session: DatabaseSession, email: str, password: str, client_address: str
) -> User:
    """Return the locked user. An unknown email fails and locks like a wrong password."""
    email = normalize_email(email)
    user = await find_user_by_email(session, email)
    password_hash = user.password_hash if user else None
    await CLIENT_PASSWORD_LIMIT.count_attempt(settings, session, client_address)
    await PASSWORD_LIMIT.count_attempt(settings, session, email)
    is_match = await verify_password(password_hash, password)
    # The password can change while it is being verified.
    if not (
        user and is_match and (await lock_user(session, user.id)).password_hash == password_hash
    ):
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, "email or password is incorrect")
    await PASSWORD_LIMIT.reset_attempts(settings, session, email)
    await CLIENT_PASSWORD_LIMIT.discount_attempt(settings, session, client_address)
    return user


async def replace_password(
    context: AppContext,
    session: DatabaseSession,
    user_id: UUID,
    password_hash: str,
    language: str,
    current_session_id: UUID | None = None,
) -> None:
    """Also end the user's other sessions, open challenges and reset links."""
    user = await lock_user(session, user_id)
    user.password_hash = password_hash
    await session.exec(delete(OneTimeToken).where(col(OneTimeToken.user_id) == user.id))
    await revoke_other_sessions(session, user.id, current_session_id)
    await PASSWORD_LIMIT.reset_attempts(context.settings, session, user.email)
    enqueue_security_mail(context, session, MailType.PASSWORD_CHANGED, user, language)


def enqueue_password_link(
    context: AppContext, session: DatabaseSession, user: User, mail_type: MailType, language: str
) -> None:
    token = create_token(
        session, TokenPurpose.PASSWORD_RESET, LINK_LIFETIMES[mail_type], user_id=user.id
    )
    link_path = f"/account/reset-password?token={token}"
    enqueue_mail(context, session, mail_type, user.email, language, link_path)


async def start_password_reset(context: AppContext, email: str, language: str) -> None:
    async with context.create_session() as session:
        if user := await find_user_by_email(session, email):
            enqueue_password_link(context, session, user, MailType.PASSWORD_RESET, language)
            await session.commit()


async def complete_password_reset(
    context: AppContext, session: DatabaseSession, token: str, password_hash: str, language: str
) -> None:
    """Start no session, so that the next sign-in still needs the second factor."""
    user = await get_token_user(session, TokenPurpose.PASSWORD_RESET, token)
    await lock_user(session, user.id)
    await consume_token(session, TokenPurpose.PASSWORD_RESET, token)
    await replace_password(context, session, user.id, password_hash, language)
