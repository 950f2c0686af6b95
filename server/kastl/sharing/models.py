from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index
from sqlmodel import Field, SQLModel

from kastl.columns import create_enum_column, get_current_time


class ShareTargetType(StrEnum):
    FILE = "file"
    FOLDER = "folder"
    ANSWER = "answer"


class ShareLink(SQLModel, table=True):
    """Revoking deletes the row, and so does purging the target."""

    __tablename__ = "share_links"
    __table_args__ = (Index("ix_share_links_by_date", "user_id", "created_at", "id"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    target_type: ShareTargetType = Field(sa_column=create_enum_column(ShareTargetType))
    token_hash: bytes = Field(unique=True)
    encrypted_token: bytes = b""
    expires_at: datetime | None = None
    created_at: datetime = Field(default_factory=get_current_time)

    # Files and folders only.
    item_id: UUID | None = Field(
        default=None, foreign_key="drive_items.id", ondelete="CASCADE", index=True
    )

    # Answers only.
    message_id: UUID | None = Field(
        default=None, foreign_key="messages.id", ondelete="CASCADE", index=True
    )
    encrypted_snapshot: bytes = b""
