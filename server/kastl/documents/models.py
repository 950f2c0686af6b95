from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field, SQLModel

from kastl.columns import create_enum_column


class ProcessingStage(StrEnum):
    EXTRACTION = "extraction"
    OCR = "ocr"
    # The page texts are stored and can be indexed.
    DONE = "done"
    SKIPPED = "skipped"


class Document(SQLModel, table=True):
    """The processing job of a file whose type is supported."""

    __tablename__ = "documents"
    __table_args__ = (
        Index("ix_documents_active", "stalls_at", postgresql_where=text("stalls_at IS NOT NULL")),
    )

    file_id: UUID = Field(primary_key=True, foreign_key="drive_items.id", ondelete="CASCADE")
    stage: ProcessingStage = Field(
        default=ProcessingStage.EXTRACTION, sa_column=create_enum_column(ProcessingStage)
    )
    is_prioritized: bool = False
    # Claims since the job last made progress.
    attempt_count: int = 0
    # Identifies the running attempt, which alone may store a result.
    claim_id: UUID | None = None
    # When the job is enqueued again unless a worker renews it. Null once the job has ended.
    stalls_at: datetime | None = None
