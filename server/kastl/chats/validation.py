"""The limits that a question must satisfy before an answer starts."""

from uuid import UUID

from sqlmodel import col, select

from kastl.chats.lifecycle import IS_STREAMING, fail_expired_answers
from kastl.chats.messages import is_item_deleted
from kastl.chats.models import Chat, Message
from kastl.chats.queries import IS_OWN_CHAT
from kastl.chats.schemas import AttachmentResponse
from kastl.database import DatabaseSession
from kastl.documents.file_types import MimeType
from kastl.drive.queries import load_items
from kastl.errors import ApiError, ErrorCode, NotFoundError
from kastl.hubs.models import HubState
from kastl.hubs.service import find_hub

MAX_QUESTION_LENGTH = 8_000
MAX_CONCURRENT_ANSWER_COUNT = 3
MAX_ATTACHMENT_COUNT = 5
MAX_ATTACHMENT_SIZE_BYTES = 100 * 10**6
ATTACHMENT_MIME_TYPES = {
    MimeType.PDF,
    MimeType.DOCX,
    MimeType.XLSX,
    MimeType.JPEG,
    MimeType.PNG,
    MimeType.HEIC,
}
STREAMING_CHATS_QUERY = select(Message.chat_id).join(Chat).where(IS_OWN_CHAT, IS_STREAMING)


async def validate_hub(session: DatabaseSession, chat: Chat) -> None:
    if chat.hub_id is None:
        return
    hub = await find_hub(session, chat.user_id, chat.hub_id)
    if hub is None:
        raise ApiError(ErrorCode.HUB_REMOVED, f"hub id={chat.hub_id} was removed")
    if hub.state not in (HubState.READY, HubState.STALE):
        raise ApiError(ErrorCode.HUB_NOT_READY, f"hub id={hub.id} has state={hub.state}")


def validate_question_length(text: str) -> None:
    if len(text) > MAX_QUESTION_LENGTH:
        raise ApiError(
            ErrorCode.QUESTION_TOO_LONG,
            f"text length={len(text)} exceeds max_length={MAX_QUESTION_LENGTH}",
        )


async def validate_attachments(
    session: DatabaseSession, user_id: UUID, file_ids: list[UUID]
) -> list[AttachmentResponse]:
    unique_file_ids = list(dict.fromkeys(file_ids))
    if len(unique_file_ids) > MAX_ATTACHMENT_COUNT:
        raise ApiError(
            ErrorCode.TOO_MANY_ATTACHMENTS,
            f"attachment_count={len(unique_file_ids)} exceeds max_count={MAX_ATTACHMENT_COUNT}",
        )
    files_by_id = await load_items(session, user_id, unique_file_ids)
    attachments = []
    for file_id in unique_file_ids:
        if is_item_deleted(files_by_id.get(file_id)):
            raise NotFoundError("file", file_id)
        file = files_by_id[file_id]
        if file.mime_type not in ATTACHMENT_MIME_TYPES:
            raise ApiError(
                ErrorCode.ATTACHMENT_UNSUPPORTED,
                f"file id={file_id} has unsupported mime_type={file.mime_type}",
            )
        if file.size_bytes > MAX_ATTACHMENT_SIZE_BYTES:
            raise ApiError(
                ErrorCode.ATTACHMENT_TOO_LARGE,
                f"file id={file_id} exceeds max_size_bytes={MAX_ATTACHMENT_SIZE_BYTES}",
            )
        attachments.append(
            AttachmentResponse(file_id=file_id, name=file.name, mime_type=file.mime_type)
        )
    return attachments


async def list_streaming_chat_ids(session: DatabaseSession, user_id: UUID) -> list[UUID]:
    return list(await session.exec(STREAMING_CHATS_QUERY, params={"user_id": user_id}))


async def validate_concurrency(session: DatabaseSession, chat: Chat) -> None:
    """Allow one streaming answer per chat and a few per user. Requires `lock_user`."""
    if not await list_streaming_chat_ids(session, chat.user_id):
        return
    await fail_expired_answers(session, col(Chat.user_id) == chat.user_id)
    streaming_chat_ids = await list_streaming_chat_ids(session, chat.user_id)
    if chat.id in streaming_chat_ids:
        raise ApiError(ErrorCode.ANSWER_IN_PROGRESS, f"chat id={chat.id} has a streaming answer")
    if len(streaming_chat_ids) >= MAX_CONCURRENT_ANSWER_COUNT:
        raise ApiError(
            ErrorCode.TOO_MANY_ANSWERS,
            f"streaming answers reached max_count={MAX_CONCURRENT_ANSWER_COUNT}",
        )
