"""Reading messages in decrypted form."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Annotated
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlmodel import ARRAY, Uuid, any_, bindparam, col, select

from kastl.accounts.models import User
from kastl.accounts.service import unwrap_user_key
from kastl.assistant.tables.excerpt import shorten_quoted_rows
from kastl.chats import queries
from kastl.chats.encryption import (
    decrypt_content,
    decrypt_excerpt,
    decrypt_reference,
    decrypt_title,
)
from kastl.chats.models import Citation, Message, MessageState
from kastl.chats.schemas import CitationResponse, MessagePage, MessagePair, MessageResponse
from kastl.context import AppContext
from kastl.database import DatabaseSession
from kastl.drive.models import DriveItem
from kastl.drive.queries import get_file, load_items
from kastl.errors import ApiError, ErrorCode, NotFoundError
from kastl.pagination import decode_cursor, encode_cursor

CURSOR_ADAPTER: TypeAdapter[int] = TypeAdapter(Annotated[int, Field(ge=0, lt=2**31)])
CITATIONS_QUERY = (
    select(Citation)
    .where(Citation.message_id == any_(bindparam("ids", type_=ARRAY(Uuid))))
    .order_by(col(Citation.number))
)


class FinishedAnswer(MessagePair):
    chat_title: str


def is_item_deleted(item: DriveItem | None) -> bool:
    return item is None or item.trashed_at is not None


def build_citation_response(
    user_key: bytes, citation: Citation, file: DriveItem | None
) -> CitationResponse:
    reference = decrypt_reference(user_key, citation)
    excerpt = decrypt_excerpt(user_key, citation, file)
    if excerpt.sheet_range:
        excerpt.snippet = shorten_quoted_rows(excerpt.snippet)
    return CitationResponse(
        **citation.model_dump(),
        **excerpt.model_dump(),
        title=file.name if file else reference.title,
        url=reference.url,
        file_gone=citation.file_id is not None and is_item_deleted(file),
    )


async def build_message_responses(
    context: AppContext, session: DatabaseSession, user: User, messages: Sequence[Message]
) -> list[MessageResponse]:
    user_key = unwrap_user_key(context, user)
    message_ids = [message.id for message in messages if message.previous_encrypted_content is None]
    citations = (await session.exec(CITATIONS_QUERY, params={"ids": message_ids})).all()
    file_ids = {citation.file_id for citation in citations if citation.file_id}
    file_ids.update(*(message.attachment_file_ids for message in messages))
    files_by_id = await load_items(session, user.id, file_ids)

    citations_by_message_id = defaultdict(list)
    for citation in citations:
        file = files_by_id.get(citation.file_id) if citation.file_id else None
        citations_by_message_id[citation.message_id].append(
            build_citation_response(user_key, citation, file)
        )
    responses = []
    for message in messages:
        content = decrypt_content(user_key, message)
        for attachment in content.attachments:
            file = files_by_id.get(attachment.file_id)
            attachment.file_gone = is_item_deleted(file)
            if file:
                attachment.name, attachment.skip_reason = file.name, file.skip_reason
        responses.append(
            MessageResponse(
                **message.model_dump(),
                **content.model_dump(),
                citations=citations_by_message_id[message.id],
            )
        )
    return responses


async def load_message(
    context: AppContext, session: DatabaseSession, user: User, message_id: UUID
) -> MessageResponse:
    message = await queries.get_message(session, user.id, message_id)
    [response] = await build_message_responses(context, session, user, [message])
    return response


async def list_messages(
    context: AppContext,
    session: DatabaseSession,
    user: User,
    chat_id: UUID,
    cursor: str | None,
    limit: int,
) -> MessagePage:
    """Return the messages of the chat, newest first."""
    await queries.get_chat(session, user.id, chat_id)
    statement = select(Message).where(Message.chat_id == chat_id)
    if cursor:
        statement = statement.where(Message.position < decode_cursor(cursor, CURSOR_ADAPTER))
    statement = statement.order_by(col(Message.position).desc()).limit(limit)
    messages = (await session.exec(statement)).all()
    page = MessagePage(items=await build_message_responses(context, session, user, messages))
    if messages and messages[-1].position > 0:
        page.next_cursor = encode_cursor(messages[-1].position)
    return page


async def load_finished_answer(
    context: AppContext, session: DatabaseSession, user: User, message_id: UUID
) -> FinishedAnswer:
    """Return an answer that can be exported or shared, with its question."""
    answer = await queries.get_answer(session, user.id, message_id)
    question = await queries.get_message_at(session, answer.chat_id, answer.position - 1)
    chat = await queries.get_chat(session, user.id, answer.chat_id)
    user_message, assistant_message = await build_message_responses(
        context, session, user, [question, answer]
    )
    if answer.state is MessageState.STREAMING or not assistant_message.text:
        raise ApiError(
            ErrorCode.ANSWER_NOT_FINISHED,
            f"answer id={message_id} with state={answer.state} has no final text",
        )
    return FinishedAnswer(
        user_message=user_message,
        assistant_message=assistant_message,
        chat_title=decrypt_title(unwrap_user_key(context, user), chat),
    )


async def load_cited_passage(
    context: AppContext, session: DatabaseSession, user: User, citation_id: UUID
) -> tuple[DriveItem, int, str]:
    """Return the live file, the page and the unshortened snippet of a file citation."""
    citation = await queries.get_citation(session, user.id, citation_id)
    if citation.file_id is None or citation.page is None:
        raise NotFoundError("file citation", citation_id)
    file = await get_file(session, user.id, citation.file_id)
    excerpt = decrypt_excerpt(unwrap_user_key(context, user), citation, file)
    return file, citation.page, excerpt.snippet
