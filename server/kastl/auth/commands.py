"""The operator's `kastl users` commands."""

import secrets
from collections.abc import Awaitable, Callable
from typing import Annotated

import typer

from kastl.accounts.mails import MailType
from kastl.accounts.models import User
from kastl.accounts.passwords import MIN_PASSWORD_LENGTH, hash_password
from kastl.accounts.service import create_user, find_user_by_email, is_valid_email
from kastl.auth.passwords import enqueue_password_link
from kastl.auth.rate_limits import reset_email_limits
from kastl.auth.two_factor import disable_two_factor
from kastl.context import AppContext, run_with_context
from kastl.database import DatabaseSession
from kastl.web.translations import Language

BYTES_PER_GB = 10**9
MAX_QUOTA_GB = 10**6

users_cli = typer.Typer(help="Manage user accounts.", no_args_is_help=True)


def run_transaction(operation: Callable[[AppContext, DatabaseSession], Awaitable[None]]) -> None:
    async def run_and_commit(context: AppContext) -> None:
        async with context.create_session() as session:
            await operation(context, session)
            await session.commit()

    run_with_context(run_and_commit)


async def get_user_by_email(session: DatabaseSession, email: str) -> User:
    user = await find_user_by_email(session, email)
    if user is None:
        raise typer.BadParameter(f"no user has email={email}")
    return user


def prompt_password() -> str:
    password: str = typer.prompt("Password", hide_input=True, confirmation_prompt=True)
    if len(password) < MIN_PASSWORD_LENGTH:
        raise typer.BadParameter(f"password is shorter than {MIN_PASSWORD_LENGTH} characters")
    return password


@users_cli.command("create")
def create_account(
    email: str,
    name: Annotated[str | None, typer.Option(help="Default: the email's local part.")] = None,
    quota_gb: Annotated[int | None, typer.Option(min=0, max=MAX_QUOTA_GB)] = None,
    invite: Annotated[
        bool, typer.Option(help="Mail a link to choose a password, or prompt for one.")
    ] = True,
    language: Annotated[Language, typer.Option(help="Language of the invitation.")] = "en",
) -> None:
    """Create an account."""
    if not is_valid_email(email):
        raise typer.BadParameter(f"email={email} is not a valid address")
    password = secrets.token_urlsafe() if invite else prompt_password()

    async def insert_user(context: AppContext, session: DatabaseSession) -> None:
        if await find_user_by_email(session, email):
            raise typer.BadParameter(f"a user with email={email} already exists")
        user = await create_user(
            context,
            session,
            email=email,
            display_name=name or email.partition("@")[0],
            password_hash=await hash_password(password),
        )
        if quota_gb is not None:
            user.storage_quota_bytes = quota_gb * BYTES_PER_GB
        if invite:
            enqueue_password_link(context, session, user, MailType.INVITATION, language)

    run_transaction(insert_user)
    typer.echo(f"Created {email}" + (" and queued the invitation" if invite else ""))


@users_cli.command("set-quota")
def set_quota(
    email: str, quota_gb: Annotated[int, typer.Argument(min=0, max=MAX_QUOTA_GB)]
) -> None:
    """Set the quota. One below the current use blocks uploads and deletes nothing."""

    async def update_quota(_context: AppContext, session: DatabaseSession) -> None:
        user = await get_user_by_email(session, email)
        user.storage_quota_bytes = quota_gb * BYTES_PER_GB

    run_transaction(update_quota)
    typer.echo(f"Set the quota of {email} to {quota_gb} GB")


@users_cli.command("unlock")
def unlock_account(
    email: str,
    reset_two_factor: Annotated[
        bool, typer.Option(help="Also turn off 2FA, for a user who has lost every code.")
    ] = False,
) -> None:
    """End the lockout after wrong passwords or codes."""

    async def reset_lockout(context: AppContext, session: DatabaseSession) -> None:
        user = await get_user_by_email(session, email)
        if reset_two_factor:
            await disable_two_factor(session, user)
        await reset_email_limits(context.settings, session, user.email)

    run_transaction(reset_lockout)
    typer.echo(f"Unlocked {email}")
