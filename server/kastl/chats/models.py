from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Column, Index, Uuid, text
from sqlmodel import Field, SQLModel

from kastl.assistant.schemas import AnswerPhase, CitationKind
from kastl.columns import create_enum_column, get_current_time
from kastl.errors import ErrorCode


class MessageRole(StrEnum):
    USER = "user"
    ASSISTANT = "assistant"


class MessageState(StrEnum):
    STREAMING = "streaming"
    COMPLETE = "complete"
    ERROR = "error"
    STOPPED = "stopped"


class Chat(SQLModel, table=True):
    __tablename__ = "chats"
    __table_args__ = (Index("ix_chats_by_activity", "user_id", "last_message_at", "id"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    # No foreign key: a chat outlives its hub, and must not become an unscoped chat then.
    hub_id: UUID | None = None
    encrypted_title: bytes = b""
    created_at: datetime = Field(default_factory=get_current_time)
    last_message_at: datetime = Field(default_factory=get_current_time)


class Message(SQLModel, table=True):
    __tablename__ = "messages"
    __table_args__ = (
        Index("ix_messages_by_position", "chat_id", "position", unique=True),
        Index("ix_messages_streaming", "chat_id", postgresql_where=text("state = 'streaming'")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    chat_id: UUID = Field(foreign_key="chats.id", ondelete="CASCADE")
    # A question has an even position, and its answer the next one.
    position: int
    role: MessageRole = Field(sa_column=create_enum_column(MessageRole))
    encrypted_content: bytes = b""
    attachment_file_ids: list[UUID] = Field(
        default_factory=list, sa_column=Column(ARRAY(Uuid), nullable=False)
    )
    deep_think: bool
    web_search: bool
    state: MessageState = Field(sa_column=create_enum_column(MessageState))
    created_at: datetime = Field(default_factory=get_current_time)

    # Answers only. Regenerating advances `attempt_number`, which excludes the previous writer.
    attempt_number: int = 0
    # Set during a regeneration until it has text. The citations belong to this content until then.
    previous_encrypted_content: bytes | None = None
    heartbeat_at: datetime = Field(default_factory=get_current_time)
    phase: AnswerPhase | None = Field(
        default=None, sa_column=create_enum_column(AnswerPhase, nullable=True)
    )
    error_code: ErrorCode | None = Field(
        default=None, sa_column=create_enum_column(ErrorCode, nullable=True)
    )


class Citation(SQLModel, table=True):
    __tablename__ = "citations"
    __table_args__ = (Index("ix_citations_by_number", "message_id", "number", unique=True),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    message_id: UUID = Field(foreign_key="messages.id", ondelete="CASCADE")
    number: int
    kind: CitationKind = Field(sa_column=create_enum_column(CitationKind))
    # No foreign key: the citation outlives its file.
    file_id: UUID | None = None
    page: int | None = None
    encrypted_reference: bytes = b""
    # Encrypted under the key of the cited file, so purging the file erases the excerpt.
    encrypted_excerpt: bytes = b""
