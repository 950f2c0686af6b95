"""Self-service registration. No account exists until the mailed link is used."""

from datetime import timedelta

from sqlalchemy.exc import IntegrityError
from sqlmodel import col, delete

from kastl.accounts.mails import MailType, enqueue_mail
from kastl.accounts.models import User
from kastl.accounts.service import create_user, find_user_by_email
from kastl.auth.models import OneTimeToken, TokenPurpose
from kastl.auth.one_time_tokens import TokenExpiredError, consume_token, create_token
from kastl.context import AppContext
from kastl.database import DatabaseSession

LINK_LIFETIME = timedelta(hours=24)


async def start_registration(context: AppContext, email: str, language: str) -> None:
    async with context.create_session() as session:
        if await find_user_by_email(session, email):
            enqueue_mail(context, session, MailType.ALREADY_REGISTERED, email, language, "/account")
        else:
            token = create_token(session, TokenPurpose.REGISTRATION, LINK_LIFETIME, payload=email)
            link_path = f"/account/register/complete?token={token}"
            enqueue_mail(context, session, MailType.REGISTRATION, email, language, link_path)
        await session.commit()


async def complete_registration(
    context: AppContext, session: DatabaseSession, token: str, display_name: str, password_hash: str
) -> User:
    email = (await consume_token(session, TokenPurpose.REGISTRATION, token)).payload
    try:
        return await create_user(
            context, session, email=email, display_name=display_name, password_hash=password_hash
        )
    except IntegrityError as error:
        # Another link or the operator has created the account meanwhile.
        await session.rollback()
        raise TokenExpiredError(TokenPurpose.REGISTRATION) from error


async def delete_registration_tokens(session: DatabaseSession, email: str) -> None:
    await session.exec(delete(OneTimeToken).where(col(OneTimeToken.payload) == email))
