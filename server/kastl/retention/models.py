from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from kastl.columns import create_enum_column, get_current_time


class DeletionState(StrEnum):
    RECEIVED = auto()
    PROCESSING = auto()
    # Never stored, because nothing of the user is kept. The app derives it from `account_deleted`.
    COMPLETED = auto()


class DeletionRequest(SQLModel, table=True):
    """Has no foreign key: it outlives the user's rows until their blobs are deleted too."""

    __tablename__ = "deletion_requests"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(unique=True)
    email: str
    language: str
    state: DeletionState = Field(
        default=DeletionState.RECEIVED, sa_column=create_enum_column(DeletionState)
    )
    requested_at: datetime = Field(default_factory=get_current_time)
