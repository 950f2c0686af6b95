from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, UniqueConstraint
from sqlmodel import Field, SQLModel

from kastl.columns import get_current_time


class Upload(SQLModel, table=True):
    """An unfinished upload, which reserves `size_bytes` of the quota."""

    __tablename__ = "uploads"
    __table_args__ = (UniqueConstraint("user_id", "client_id"),)

    file_id: UUID = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    # The id in the API. The client chooses it, so it is unique per user only.
    client_id: UUID
    folder_id: UUID
    name: str
    size_bytes: int = Field(sa_type=BigInteger)
    wrapped_key: bytes
    created_at: datetime = Field(default_factory=get_current_time)


class UploadPart(SQLModel, table=True):
    """A part whose ciphertext is durable."""

    __tablename__ = "upload_parts"

    file_id: UUID = Field(foreign_key="uploads.file_id", ondelete="CASCADE", primary_key=True)
    part_index: int = Field(primary_key=True)
    # HMAC of the SHA-256 digest under the file key. A plain digest would identify the content.
    keyed_digest: bytes
    received_at: datetime
