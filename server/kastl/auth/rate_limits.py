"""Lockouts and rate limits. The counters are in PostgreSQL, so they hold across processes."""

import hmac
import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import case, col, delete, update

from kastl.auth.models import AttemptCounter
from kastl.columns import get_current_time
from kastl.database import DatabaseSession
from kastl.errors import ApiError, ErrorCode
from kastl.settings import Settings, decode_secret


@dataclass(frozen=True)
class RateLimit:
    """`max_attempt_count` attempts within `window` block a subject for the length of `window`."""

    name: str
    max_attempt_count: int
    window: timedelta
    error_code: ErrorCode = ErrorCode.RATE_LIMITED

    async def count_attempt(
        self, settings: Settings, session: DatabaseSession, subject: str
    ) -> None:
        """Count and commit. Call it before the attempt, so that parallel ones are counted."""
        now = get_current_time()
        key_hash = self._hash_key(settings, subject)
        expires_at = col(AttemptCounter.expires_at)
        next_count = col(AttemptCounter.attempt_count) + 1
        is_expired = expires_at <= now
        starts_window = is_expired | (next_count == self.max_attempt_count)
        statement = (
            insert(AttemptCounter)
            .values(key_hash=key_hash, attempt_count=1, expires_at=now + self.window)
            .on_conflict_do_update(
                index_elements=["key_hash"],
                set_={
                    "attempt_count": case((is_expired, 1), else_=next_count),
                    "expires_at": case((starts_window, now + self.window), else_=expires_at),
                },
            )
            .returning(col(AttemptCounter.attempt_count), expires_at)
        )
        attempt_count, window_end = (await session.exec(statement)).one()
        await session.commit()
        if attempt_count > self.max_attempt_count:
            raise ApiError(
                self.error_code,
                f"limit={self.name} allows max_attempt_count={self.max_attempt_count}",
                retry_after_seconds=math.ceil((window_end - now).total_seconds()),
            )

    async def discount_attempt(
        self, settings: Settings, session: DatabaseSession, subject: str
    ) -> None:
        await session.exec(
            update(AttemptCounter)
            .where(col(AttemptCounter.key_hash) == self._hash_key(settings, subject))
            .values(attempt_count=AttemptCounter.attempt_count - 1)
        )

    async def reset_attempts(
        self, settings: Settings, session: DatabaseSession, subject: str
    ) -> None:
        key_hash = self._hash_key(settings, subject)
        await session.exec(delete(AttemptCounter).where(col(AttemptCounter.key_hash) == key_hash))

    def _hash_key(self, settings: Settings, subject: str) -> bytes:
        """The hash is keyed, because emails and IP addresses are easy to enumerate."""
        key = f"rate-limit:{self.name}:{subject}"
        return hmac.digest(decode_secret(settings.token_secret), key.encode(), "sha256")


# The subject is a normalized email, with or without an account.
PASSWORD_LIMIT = RateLimit("password", 5, timedelta(minutes=15), ErrorCode.ACCOUNT_LOCKED)
CODE_LIMIT = RateLimit("code", 5, timedelta(minutes=15), ErrorCode.ACCOUNT_LOCKED)
RECIPIENT_MAIL_LIMIT = RateLimit("recipient_mail", 5, timedelta(hours=1))

# The subject is the client's IP address.
CLIENT_PASSWORD_LIMIT = RateLimit("client_password", 200, timedelta(minutes=15))
CLIENT_PASSKEY_LIMIT = RateLimit("client_passkey", 120, timedelta(minutes=1))
CLIENT_MAIL_LIMIT = RateLimit("client_mail", 30, timedelta(hours=1))


async def count_mail_request(
    settings: Settings, session: DatabaseSession, email: str, client_address: str
) -> None:
    await CLIENT_MAIL_LIMIT.count_attempt(settings, session, client_address)
    await RECIPIENT_MAIL_LIMIT.count_attempt(settings, session, email)


async def reset_email_limits(settings: Settings, session: DatabaseSession, email: str) -> None:
    for limit in (PASSWORD_LIMIT, CODE_LIMIT, RECIPIENT_MAIL_LIMIT):
        await limit.reset_attempts(settings, session, email)
