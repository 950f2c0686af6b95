from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlmodel import Field, SQLModel

from kastl.columns import create_enum_column, get_current_time


class ClientType(StrEnum):
    APP = auto()
    BROWSER = auto()


class DeviceSession(SQLModel, table=True):
    """One sign-in to the app or the account page. Deleting the row ends its access at once."""

    __tablename__ = "device_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    client_type: ClientType = Field(sa_column=create_enum_column(ClientType))
    device_name: str
    # Of the app's refresh token or the browser's cookie.
    token_hash: bytes = Field(default=b"", unique=True)
    created_at: datetime = Field(default_factory=get_current_time)
    token_issued_at: datetime = Field(default_factory=get_current_time)
    expires_at: datetime = Field(default_factory=get_current_time)

    # Apps only.
    previous_token_hash: bytes | None = None

    # Browsers only.
    reauthenticated_at: datetime | None = None
    encrypted_pending_totp_secret: bytes | None = None


class DeletedAccountToken(SQLModel, table=True):
    """A refresh token of a deleted account, kept so that its app learns of the deletion."""

    __tablename__ = "deleted_account_tokens"

    token_hash: bytes = Field(primary_key=True)
    expires_at: datetime


class Passkey(SQLModel, table=True):
    __tablename__ = "passkeys"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    name: str
    credential_id: bytes = Field(unique=True)
    public_key: bytes
    sign_count: int = Field(sa_type=BigInteger)
    created_at: datetime = Field(default_factory=get_current_time)
    last_used_at: datetime | None = None


class RecoveryCode(SQLModel, table=True):
    __tablename__ = "recovery_codes"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    code_hash: bytes = Field(primary_key=True)


class TokenPurpose(StrEnum):
    TWO_FACTOR_CHALLENGE = auto()
    PASSKEY_AUTHENTICATION = auto()
    PASSKEY_REGISTRATION = auto()
    AUTHORIZATION_CODE = auto()
    PASSWORD_RESET = auto()
    REGISTRATION = auto()


class OneTimeToken(SQLModel, table=True):
    __tablename__ = "one_time_tokens"

    token_hash: bytes = Field(primary_key=True)
    purpose: TokenPurpose = Field(sa_column=create_enum_column(TokenPurpose))
    user_id: UUID | None = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    # The PKCE challenge of an authorization code, or the email of a registration.
    payload: str
    expires_at: datetime


class AttemptCounter(SQLModel, table=True):
    __tablename__ = "attempt_counters"

    key_hash: bytes = Field(primary_key=True)
    attempt_count: int
    expires_at: datetime
