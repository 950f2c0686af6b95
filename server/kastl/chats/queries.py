"""Lookups that are scoped to the owner."""

from uuid import UUID

from sqlmodel import bindparam, col, select

from kastl.chats.models import Chat, Citation, Message, MessageRole
from kastl.database import DatabaseSession
from kastl.errors import NotFoundError

IS_OWN_CHAT = col(Chat.user_id) == bindparam("user_id")
CHAT_QUERY = select(Chat).where(IS_OWN_CHAT, Chat.id == bindparam("id"))
MESSAGE_QUERY = select(Message).join(Chat).where(IS_OWN_CHAT, Message.id == bindparam("id"))


async def get_chat(session: DatabaseSession, user_id: UUID, chat_id: UUID) -> Chat:
    chat = (await session.exec(CHAT_QUERY, params={"user_id": user_id, "id": chat_id})).first()
    if chat is None:
        raise NotFoundError("chat", chat_id)
    return chat


async def get_message(session: DatabaseSession, user_id: UUID, message_id: UUID) -> Message:
    params = {"user_id": user_id, "id": message_id}
    message = (await session.exec(MESSAGE_QUERY, params=params)).first()
    if message is None:
        raise NotFoundError("message", message_id)
    return message


async def get_answer(session: DatabaseSession, user_id: UUID, message_id: UUID) -> Message:
    message = await get_message(session, user_id, message_id)
    if message.role is not MessageRole.ASSISTANT:
        raise NotFoundError("answer", message_id)
    return message


async def get_message_at(session: DatabaseSession, chat_id: UUID, position: int) -> Message:
    statement = select(Message).where(Message.chat_id == chat_id, Message.position == position)
    message = (await session.exec(statement)).first()
    if message is None:
        raise NotFoundError("chat", chat_id)
    return message


async def get_citation(session: DatabaseSession, user_id: UUID, citation_id: UUID) -> Citation:
    statement = (
        select(Citation)
        .join(Message)
        .join(Chat)
        .where(Chat.user_id == user_id, Citation.id == citation_id)
    )
    citation = (await session.exec(statement)).first()
    if citation is None:
        raise NotFoundError("citation", citation_id)
    return citation
