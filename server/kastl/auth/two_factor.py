"""Time-based one-time codes and recovery codes. Functions that change a user need it locked."""

import hmac
import re
import secrets
from datetime import timedelta
from uuid import UUID

from pyotp import TOTP
from pyotp.exceptions import OTPVerificationError
from sqlmodel import col, delete, func, select

from kastl.accounts.models import User
from kastl.accounts.service import lock_user, unwrap_user_key
from kastl.auth.models import RecoveryCode, TokenPurpose
from kastl.auth.one_time_tokens import consume_token, create_token, get_token_user
from kastl.auth.rate_limits import CODE_LIMIT
from kastl.context import AppContext
from kastl.database import DatabaseSession
from kastl.errors import ApiError, ErrorCode
from kastl.storage.encryption import decrypt_text, encrypt_text

CHALLENGE_LIFETIME = timedelta(minutes=10)
RECOVERY_CODE_COUNT = 10
# Without the characters that are easily confused on paper.
RECOVERY_CODE_ALPHABET = "abcdefghjkmnpqrstuvwxyz23456789"


def encrypt_totp_secret(context: AppContext, user: User, secret: str) -> bytes:
    return encrypt_text(unwrap_user_key(context, user), secret, f"totp-secret:{user.id}")


def decrypt_totp_secret(context: AppContext, user: User, encrypted_secret: bytes) -> str:
    return decrypt_text(unwrap_user_key(context, user), encrypted_secret, f"totp-secret:{user.id}")


def normalize_code(code: str) -> str:
    return re.sub(r"[\s-]", "", code).lower()


def find_timecode(secret: str, code: str) -> int | None:
    """Return the time step of `code`, allowing one step of clock drift in each direction."""
    try:
        return TOTP(secret).verify_and_get_timecode(normalize_code(code), valid_window=1)
    except OTPVerificationError:
        return None


def generate_recovery_code() -> str:
    characters = "".join(secrets.choice(RECOVERY_CODE_ALPHABET) for _ in range(10))
    return f"{characters[:5]}-{characters[5:]}"


def hash_recovery_code(context: AppContext, user: User, code: str) -> bytes:
    message = f"recovery-code:{normalize_code(code)}"
    return hmac.digest(unwrap_user_key(context, user), message.encode(), "sha256")


async def count_recovery_codes(session: DatabaseSession, user_id: UUID) -> int:
    return (await session.exec(select(func.count()).where(RecoveryCode.user_id == user_id))).one()


async def delete_recovery_codes(session: DatabaseSession, user_id: UUID) -> None:
    await session.exec(delete(RecoveryCode).where(col(RecoveryCode.user_id) == user_id))


async def replace_recovery_codes(
    context: AppContext, session: DatabaseSession, user: User
) -> list[str]:
    await delete_recovery_codes(session, user.id)
    codes = [generate_recovery_code() for _ in range(RECOVERY_CODE_COUNT)]
    session.add_all(
        RecoveryCode(user_id=user.id, code_hash=hash_recovery_code(context, user, code))
        for code in codes
    )
    return codes


async def enable_two_factor(
    context: AppContext, session: DatabaseSession, user: User, secret: str, code: str
) -> list[str]:
    """Return the recovery codes. `code` proves that the authenticator has stored `secret`."""
    timecode = find_timecode(secret, code)
    if timecode is None:
        raise ApiError(ErrorCode.INVALID_CODE, "code does not match the new TOTP secret")
    user.encrypted_totp_secret = encrypt_totp_secret(context, user, secret)
    user.last_totp_timecode = timecode
    return await replace_recovery_codes(context, session, user)


async def disable_two_factor(session: DatabaseSession, user: User) -> None:
    user.encrypted_totp_secret = None
    await delete_recovery_codes(session, user.id)


def consume_totp_code(context: AppContext, user: User, code: str) -> bool:
    if user.encrypted_totp_secret is None:
        return False
    timecode = find_timecode(decrypt_totp_secret(context, user, user.encrypted_totp_secret), code)
    if timecode is None or timecode <= user.last_totp_timecode:
        return False
    user.last_totp_timecode = timecode
    return True


async def consume_recovery_code(
    context: AppContext, session: DatabaseSession, user: User, code: str
) -> bool:
    statement = delete(RecoveryCode).where(
        col(RecoveryCode.user_id) == user.id,
        col(RecoveryCode.code_hash) == hash_recovery_code(context, user, code),
    )
    return (await session.exec(statement)).rowcount == 1


def create_challenge_token(session: DatabaseSession, user: User) -> str:
    return create_token(
        session, TokenPurpose.TWO_FACTOR_CHALLENGE, CHALLENGE_LIFETIME, user_id=user.id
    )


async def authenticate_code(
    context: AppContext, session: DatabaseSession, challenge_token: str, code: str
) -> User:
    """A wrong code leaves the challenge open for another attempt."""
    user = await get_token_user(session, TokenPurpose.TWO_FACTOR_CHALLENGE, challenge_token)
    await CODE_LIMIT.count_attempt(context.settings, session, user.email)
    user = await lock_user(session, user.id)
    if not (
        consume_totp_code(context, user, code)
        or await consume_recovery_code(context, session, user, code)
    ):
        raise ApiError(ErrorCode.INVALID_CODE, "code is incorrect or already used")
    await consume_token(session, TokenPurpose.TWO_FACTOR_CHALLENGE, challenge_token)
    await CODE_LIMIT.reset_attempts(context.settings, session, user.email)
    return user
