from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Column, Index, String, text
from sqlmodel import Field, SQLModel

from kastl.columns import create_enum_column, get_current_time


class ItemKind(StrEnum):
    FOLDER = "folder"
    FILE = "file"


class OcrState(StrEnum):
    NONE = "none"
    PENDING = "pending"
    DONE = "done"
    FAILED = "failed"


class IndexState(StrEnum):
    PENDING = "pending"
    DONE = "done"
    SKIPPED = "skipped"


class PreviewState(StrEnum):
    """What `GET /files/{id}/preview` returns."""

    PENDING = "pending"
    PDF = "pdf"
    IMAGE = "image"
    UNAVAILABLE = "unavailable"


class SkipReason(StrEnum):
    UNSUPPORTED_TYPE = "unsupported_type"
    EMPTY = "empty"
    PASSWORD_PROTECTED = "password_protected"
    CORRUPTED = "corrupted"
    TOO_LARGE = "too_large"
    TOO_MANY_PAGES = "too_many_pages"
    TOO_MANY_PIXELS = "too_many_pixels"
    TIMEOUT = "timeout"
    CONVERSION_FAILED = "conversion_failed"
    OCR_FAILED = "ocr_failed"
    PROCESSING_FAILED = "processing_failed"


# Another attempt can succeed after these.
TRANSIENT_SKIP_REASONS = (
    SkipReason.TIMEOUT,
    SkipReason.CONVERSION_FAILED,
    SkipReason.OCR_FAILED,
    SkipReason.PROCESSING_FAILED,
)


class DriveItem(SQLModel, table=True):
    """A file or a folder. They share a table because they share a namespace.

    Trashing detaches an item (`parent_id` moves to `restore_parent_id`) and sets `trashed_at` on
    its whole subtree. A traversal from a live folder therefore never reaches a trashed item.
    """

    __tablename__ = "drive_items"
    __table_args__ = (
        Index("ix_drive_items_unique_name", "parent_id", "name_key", unique=True),
        Index("ix_drive_items_upload", "user_id", "upload_id", unique=True),
        Index("ix_drive_items_by_name", "parent_id", "kind", "sort_key", "id"),
        Index("ix_drive_items_by_date", "parent_id", "kind", "modified_at", "id"),
        Index("ix_drive_items_by_size", "parent_id", "kind", "size_bytes", "sort_key", "id"),
        Index("ix_drive_items_starred", "user_id", postgresql_where=text("starred")),
        Index(
            "ix_drive_items_trash",
            "user_id",
            "trashed_at",
            "id",
            postgresql_where=text("parent_id IS NULL"),
        ),
        Index(
            "ix_drive_items_pending", "user_id", postgresql_where=text("index_state = 'pending'")
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    parent_id: UUID | None = Field(foreign_key="drive_items.id")
    restore_parent_id: UUID | None = None
    kind: ItemKind = Field(sa_column=create_enum_column(ItemKind))
    name: str = ""
    name_key: str = ""
    sort_key: str = Field(default="", sa_column=Column(String(collation="C"), nullable=False))
    starred: bool = False
    created_at: datetime = Field(default_factory=get_current_time)
    modified_at: datetime = Field(default_factory=get_current_time)
    trashed_at: datetime | None = None

    # Folders only. `content_version` increases with every change in the subtree.
    is_hub: bool = False
    child_count: int = 0
    content_version: int = Field(default=0, sa_type=BigInteger)

    # Files only.
    upload_id: UUID | None = None
    wrapped_key: bytes = b""
    mime_type: str = ""
    size_bytes: int = Field(default=0, sa_type=BigInteger)
    page_count: int | None = None
    has_thumbnail: bool = False
    ocr_state: OcrState = Field(default=OcrState.NONE, sa_column=create_enum_column(OcrState))
    index_state: IndexState = Field(
        default=IndexState.SKIPPED, sa_column=create_enum_column(IndexState)
    )
    preview_state: PreviewState = Field(
        default=PreviewState.UNAVAILABLE, sa_column=create_enum_column(PreviewState)
    )
    skip_reason: SkipReason | None = Field(
        default=None, sa_column=create_enum_column(SkipReason, nullable=True)
    )
