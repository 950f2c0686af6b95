from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlmodel import Field, SQLModel

from kastl.columns import get_current_time


class User(SQLModel, table=True):
    __tablename__ = "users"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    display_name: str
    password_hash: str
    wrapped_key: bytes
    master_key_id: str
    root_folder_id: UUID = Field(default_factory=uuid4)
    storage_used_bytes: int = Field(default=0, sa_type=BigInteger)
    storage_quota_bytes: int = Field(sa_type=BigInteger)
    encrypted_totp_secret: bytes | None = None
    # The time step of the last accepted code. Codes up to this step are rejected as replays.
    last_totp_timecode: int = 0
    push_enabled: bool = False
    created_at: datetime = Field(default_factory=get_current_time)


class OutgoingMail(SQLModel, table=True):
    """A mail that the SMTP server has not accepted yet. It can outlive its recipient's account."""

    __tablename__ = "outgoing_mails"

    id: UUID = Field(primary_key=True)
    encrypted_message: bytes
    next_attempt_at: datetime = Field(default_factory=get_current_time)
    expires_at: datetime
