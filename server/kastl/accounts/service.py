from uuid import UUID, uuid4

from email_validator import EmailNotValidError, ValidatedEmail, validate_email
from sqlalchemy import bindparam
from sqlmodel import select

from kastl.accounts.models import User
from kastl.context import AppContext
from kastl.database import DatabaseSession
from kastl.errors import NotFoundError
from kastl.storage.encryption import generate_key

MAX_EMAIL_LENGTH = 254
LOCK_USER_QUERY = (
    select(User)
    .where(User.id == bindparam("user_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


def parse_email(email: str) -> ValidatedEmail:
    email = email.strip().lower()
    if len(email) > MAX_EMAIL_LENGTH:
        raise EmailNotValidError(f"email length={len(email)} exceeds {MAX_EMAIL_LENGTH}")
    # A mail header would decode it to another address.
    if "=?" in email:
        raise EmailNotValidError("email contains an RFC 2047 encoded word")
    return validate_email(email, allow_smtputf8=False, check_deliverability=False)


def normalize_email(email: str) -> str:
    """Ignore case, surrounding spaces and Punycode, in which browsers submit a domain."""
    try:
        return parse_email(email).normalized
    except EmailNotValidError:
        return email.strip().lower()


def is_valid_email(email: str) -> bool:
    try:
        parse_email(email)
    except EmailNotValidError:
        return False
    return True


async def create_user(
    context: AppContext,
    session: DatabaseSession,
    *,
    email: str,
    display_name: str,
    password_hash: str,
) -> User:
    """Insert the user. The `create_root_folder` trigger inserts their root folder."""
    user_id = uuid4()
    user = User(
        id=user_id,
        email=normalize_email(email),
        display_name=display_name,
        password_hash=password_hash,
        wrapped_key=context.keyring.wrap_user_key(user_id, generate_key()),
        master_key_id=context.keyring.master_key_id,
        storage_quota_bytes=context.settings.default_quota_bytes,
    )
    session.add(user)
    await session.flush()
    return user


async def find_user_by_email(session: DatabaseSession, email: str) -> User | None:
    return (await session.exec(select(User).where(User.email == normalize_email(email)))).first()


async def lock_user(session: DatabaseSession, user_id: UUID) -> User:
    """Serialize changes to one user's tree and quota. Take this lock before any other."""
    user = (await session.exec(LOCK_USER_QUERY, params={"user_id": user_id})).first()
    if user is None:
        raise NotFoundError("user", user_id)
    return user


def unwrap_user_key(context: AppContext, user: User) -> bytes:
    return context.keyring.unwrap_user_key(user.id, user.wrapped_key, user.master_key_id)
