"""Listing, creating, renaming and deleting chats."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased
from sqlmodel import col, select, true

from kastl.accounts.models import User
from kastl.accounts.service import lock_user, unwrap_user_key
from kastl.assistant.markdown import convert_to_plain_text, truncate_text
from kastl.chats.encryption import decrypt_content, decrypt_title, encrypt_title
from kastl.chats.models import Chat, Message
from kastl.chats.queries import get_chat
from kastl.chats.schemas import ChatPage, ChatResponse
from kastl.context import AppContext
from kastl.database import DatabaseSession
from kastl.drive.queries import get_folder, load_items, match_any_id
from kastl.errors import NotFoundError
from kastl.events.schemas import EventType
from kastl.events.service import publish_event
from kastl.pagination import encode_cursor, select_newest_first

PREVIEW_LENGTH = 140


async def load_previews(
    session: DatabaseSession, user_key: bytes, chats: Sequence[Chat]
) -> dict[UUID, str]:
    """Return by chat id the start of the last answer, or of its question if it has no text."""
    last_pair = (
        select(Message)
        .where(Message.chat_id == Chat.id)
        .order_by(col(Message.position).desc())
        .limit(2)
        .lateral()
    )
    statement = (
        select(aliased(Message, last_pair))
        .select_from(Chat)
        .join(last_pair, true())
        .where(match_any_id(col(Chat.id), [chat.id for chat in chats]))
        .order_by(last_pair.c.position)
    )
    texts_by_chat_id = {
        message.chat_id: text[: 4 * PREVIEW_LENGTH]
        for message in await session.exec(statement)
        if (text := decrypt_content(user_key, message).text)
    }
    return {
        chat_id: truncate_text(convert_to_plain_text(text), PREVIEW_LENGTH)
        for chat_id, text in texts_by_chat_id.items()
    }


async def build_chat_responses(
    context: AppContext, session: DatabaseSession, user: User, chats: Sequence[Chat]
) -> list[ChatResponse]:
    user_key = unwrap_user_key(context, user)
    previews_by_chat_id = await load_previews(session, user_key, chats)
    # A hub has the id of its folder.
    hub_ids = {chat.hub_id for chat in chats if chat.hub_id}
    folders_by_id = await load_items(session, user.id, hub_ids)
    responses = []
    for chat in chats:
        folder = folders_by_id.get(chat.hub_id) if chat.hub_id else None
        has_hub = folder is not None and folder.is_hub and folder.trashed_at is None
        responses.append(
            ChatResponse(
                **chat.model_dump(),
                title=decrypt_title(user_key, chat),
                preview=previews_by_chat_id.get(chat.id, ""),
                hub_name=folder.name if folder else None,
                hub_removed=chat.hub_id is not None and not has_hub,
            )
        )
    return responses


async def load_chat(
    context: AppContext, session: DatabaseSession, user: User, chat_id: UUID
) -> ChatResponse:
    chat = await get_chat(session, user.id, chat_id)
    [response] = await build_chat_responses(context, session, user, [chat])
    return response


async def list_chats(
    context: AppContext,
    session: DatabaseSession,
    user: User,
    hub_id: UUID | None,
    cursor: str | None,
    limit: int,
) -> ChatPage:
    key_columns = col(Chat.last_message_at), col(Chat.id)
    statement = select(Chat).where(Chat.user_id == user.id)
    if hub_id:
        statement = statement.where(Chat.hub_id == hub_id)
    statement = select_newest_first(statement, key_columns, cursor, limit)
    chats = (await session.exec(statement)).all()
    page = ChatPage(items=await build_chat_responses(context, session, user, chats[:limit]))
    if len(chats) > limit:
        page.next_cursor = encode_cursor((page.items[-1].last_message_at, page.items[-1].id))
    return page


async def create_chat(
    context: AppContext, session: DatabaseSession, user: User, chat_id: UUID, hub_id: UUID | None
) -> None:
    """Do nothing if `chat_id` exists, whoever owns that chat."""
    await lock_user(session, user.id)
    if hub_id and not (await get_folder(session, user.id, hub_id)).is_hub:
        raise NotFoundError("hub", hub_id)
    chat = Chat(id=chat_id, user_id=user.id, hub_id=hub_id)
    chat.encrypted_title = encrypt_title(unwrap_user_key(context, user), chat, "")
    await session.exec(insert(Chat).values(chat.model_dump()).on_conflict_do_nothing())
    publish_event(session, user.id, EventType.CHAT_CHANGED, chat.id)


async def rename_chat(
    context: AppContext, session: DatabaseSession, user: User, chat_id: UUID, title: str
) -> None:
    await lock_user(session, user.id)
    chat = await get_chat(session, user.id, chat_id)
    chat.encrypted_title = encrypt_title(unwrap_user_key(context, user), chat, title)
    publish_event(session, user.id, EventType.CHAT_CHANGED, chat.id)


async def delete_chat(session: DatabaseSession, user_id: UUID, chat_id: UUID) -> None:
    """Messages, citations and share links cascade. A running answer ends at its next save."""
    await lock_user(session, user_id)
    await session.delete(await get_chat(session, user_id, chat_id))
    publish_event(session, user_id, EventType.CHAT_CHANGED, chat_id)
    publish_event(session, user_id, EventType.SHARE_LINK_CHANGED, chat_id)
