from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import Field, RootModel, StringConstraints

from kastl.assistant.schemas import AnswerDetails, AnswerPhase, CitationKind
from kastl.chats.models import MessageRole, MessageState
from kastl.drive.models import SkipReason
from kastl.errors import ErrorCode
from kastl.schemas import ApiModel, CursorPage

MAX_TITLE_LENGTH = 120


class CreateChatRequest(ApiModel):
    id: UUID = Field(
        default_factory=uuid4,
        description="Becomes the id of the chat, and makes a retry idempotent",
    )
    hub_id: UUID | None = None


class RenameChatRequest(ApiModel):
    title: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_TITLE_LENGTH)
    ]


class ChatResponse(ApiModel):
    id: UUID
    title: str = Field(description="Empty until the first question")
    preview: str = Field(description="The start of the last message as plain text")
    hub_id: UUID | None
    hub_name: str | None
    hub_removed: bool = Field(description="The chat can be read, but takes no more questions")
    created_at: datetime
    last_message_at: datetime


class ChatPage(CursorPage[ChatResponse]):
    pass


class SendMessageRequest(ApiModel):
    id: UUID = Field(description="Becomes the id of the user message, and makes a retry idempotent")
    text: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1)]
    attachment_file_ids: list[UUID] = Field(default_factory=list)
    deep_think: bool = False
    web_search: bool = False


class AttachmentResponse(ApiModel):
    file_id: UUID
    name: str
    mime_type: str
    file_gone: bool = Field(default=False, description="The file is in the trash or purged")
    skip_reason: SkipReason | None = Field(default=None, description="Why the file is unreadable")


class CitationReference(ApiModel):
    title: str
    url: str | None = None


class CitationExcerpt(ApiModel):
    snippet: str = Field(default="", description="Verbatim. Empty once the file is purged")
    sheet_range: str | None = Field(default=None, examples=["Budget!C4:C2003"])


class CitationResponse(CitationExcerpt, CitationReference):
    id: UUID
    message_id: UUID
    number: int = Field(description="The `n` of the `[n]` markers in the answer's text")
    kind: CitationKind
    file_id: UUID | None
    page: int | None
    file_gone: bool = Field(description="The file is in the trash or purged")


class MessageContent(AnswerDetails):
    """The fields of a message that are stored encrypted."""

    text: str = ""
    attachments: list[AttachmentResponse] = Field(default_factory=list)


class MessageResponse(MessageContent):
    id: UUID
    chat_id: UUID
    role: MessageRole
    attachment_file_ids: list[UUID]
    deep_think: bool
    web_search: bool
    state: MessageState
    phase: AnswerPhase | None = Field(description="Set while `state` is `streaming`")
    error_code: ErrorCode | None
    citations: list[CitationResponse]
    created_at: datetime


class MessagePage(CursorPage[MessageResponse]):
    pass


class MessagePair(ApiModel):
    user_message: MessageResponse
    assistant_message: MessageResponse


class StatusEvent(AnswerDetails):
    type: Literal["status"] = "status"
    phase: AnswerPhase


class TokenEvent(ApiModel):
    type: Literal["token"] = "token"
    text: str
    replace: bool = Field(
        description="`text` is the whole answer so far, as in the first token event of a "
        "connection. Otherwise it is appended"
    )


class CitationEvent(CitationResponse):
    type: Literal["citation"] = "citation"


class StateEvent(ApiModel):
    type: Literal["state"] = "state"
    state: MessageState
    message: MessageResponse


AnyAnswerEvent = StatusEvent | TokenEvent | CitationEvent | StateEvent


class AnswerEvent(RootModel[Annotated[AnyAnswerEvent, Field(discriminator="type")]]):
    """The payload of a server-sent event. `type` equals the event's name."""
