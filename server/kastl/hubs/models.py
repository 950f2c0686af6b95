from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger
from sqlmodel import Field, SQLModel

from kastl.columns import create_enum_column, get_current_time

MAX_HUB_PAGE_COUNT = 10_000


class HubState(StrEnum):
    INDEXING = "indexing"
    READY = "ready"
    FAILED = "failed"
    STALE = "stale"


class HubFailureReason(StrEnum):
    TOO_LARGE = "too_large"
    # The folder has files, and every one of them was skipped.
    NO_READABLE_FILES = "no_readable_files"


class Hub(SQLModel, table=True):
    """The indexing status of a folder's subtree. Its pages are in the user's search index."""

    __tablename__ = "hubs"

    # The id of the folder.
    id: UUID = Field(foreign_key="drive_items.id", ondelete="CASCADE", primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    state: HubState = Field(default=HubState.INDEXING, sa_column=create_enum_column(HubState))
    # The folder's `content_version` when the state and the counts were computed.
    indexed_version: int = Field(default=0, sa_type=BigInteger)
    total_file_count: int = 0
    indexed_file_count: int = 0
    skipped_file_count: int = 0
    page_count: int = 0
    updated_at: datetime = Field(default_factory=get_current_time)

    @property
    def excess_page_count(self) -> int:
        return max(self.page_count - MAX_HUB_PAGE_COUNT, 0)

    @property
    def failure_reason(self) -> HubFailureReason | None:
        if self.excess_page_count:
            return HubFailureReason.TOO_LARGE
        if 0 < self.total_file_count == self.skipped_file_count:
            return HubFailureReason.NO_READABLE_FILES
        return None
