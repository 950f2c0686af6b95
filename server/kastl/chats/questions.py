"""Storing a question and starting its answer."""

from uuid import UUID

from sqlmodel import col, delete, func, select

from kastl.accounts.models import User
from kastl.accounts.service import lock_user, unwrap_user_key
from kastl.assistant.markdown import truncate_text
from kastl.assistant.schemas import AnswerPhase
from kastl.chats import queries, validation
from kastl.chats.encryption import decrypt_title, encrypt_content, encrypt_title
from kastl.chats.messages import build_message_responses
from kastl.chats.models import Chat, Citation, Message, MessageRole, MessageState
from kastl.chats.schemas import MessageContent, MessagePair, SendMessageRequest
from kastl.columns import get_current_time
from kastl.context import AppContext
from kastl.database import DatabaseSession
from kastl.errors import ApiError, ErrorCode
from kastl.events.schemas import EventType
from kastl.events.service import publish_event

DEFAULT_TITLE_LENGTH = 60


async def start_answer(
    context: AppContext, session: DatabaseSession, user: User, chat: Chat, answer: Message
) -> None:
    """Reset `answer`, and generate it in this process once `session` commits."""
    answer.encrypted_content = encrypt_content(
        unwrap_user_key(context, user), answer, MessageContent()
    )
    answer.state = MessageState.STREAMING
    answer.phase = AnswerPhase.SEARCHING if chat.hub_id else AnswerPhase.THINKING
    answer.error_code = None
    answer.attempt_number += 1
    answer.heartbeat_at = chat.last_message_at = get_current_time()
    session.add(answer)
    await publish_event(session, user.id, EventType.CHAT_CHANGED, chat.id)


async def insert_question(
    context: AppContext, session: DatabaseSession, user: User, chat: Chat, body: SendMessageRequest
) -> Message:
    attachments = await validation.validate_attachments(session, user.id, body.attachment_file_ids)
    await validation.validate_concurrency(session, chat)
    user_key = unwrap_user_key(context, user)
    message_count = (
        await session.exec(select(func.count()).where(Message.chat_id == chat.id))
    ).one()
    question = Message(
        id=body.id,
        chat_id=chat.id,
        position=message_count,
        role=MessageRole.USER,
        state=MessageState.COMPLETE,
        attachment_file_ids=[attachment.file_id for attachment in attachments],
        deep_think=body.deep_think,
        web_search=body.web_search,
    )
    question.encrypted_content = encrypt_content(
        user_key, question, MessageContent(text=body.text, attachments=attachments)
    )
    session.add(question)
    if not decrypt_title(user_key, chat):
        title = truncate_text(" ".join(body.text.split()), DEFAULT_TITLE_LENGTH)
        chat.encrypted_title = encrypt_title(user_key, chat, title)
    return question


async def send_question(
    context: AppContext,
    session: DatabaseSession,
    user: User,
    chat_id: UUID,
    body: SendMessageRequest,
) -> MessagePair:
    validation.validate_question_length(body.text)
    await lock_user(session, user.id)
    chat = await queries.get_chat(session, user.id, chat_id)
    question = await session.get(Message, body.id)
    if question is None:
        question = await insert_question(context, session, user, chat, body)
        answer = Message(
            chat_id=chat.id,
            position=question.position + 1,
            role=MessageRole.ASSISTANT,
            deep_think=body.deep_think,
            web_search=body.web_search,
        )
        await start_answer(context, session, user, chat, answer)
    elif question.chat_id == chat.id and question.role is MessageRole.USER:
        answer = await queries.get_message_at(session, chat.id, question.position + 1)
    else:
        raise ApiError(ErrorCode.INVALID_REQUEST, f"id={body.id} belongs to another message")
    user_message, assistant_message = await build_message_responses(
        context, session, user, [question, answer]
    )
    return MessagePair(user_message=user_message, assistant_message=assistant_message)


async def regenerate_answer(
    context: AppContext, session: DatabaseSession, user: User, message_id: UUID
) -> None:
    await lock_user(session, user.id)
    answer = await queries.get_answer(session, user.id, message_id)
    chat = await queries.get_chat(session, user.id, answer.chat_id)
    await validation.validate_concurrency(session, chat)
    await session.refresh(answer)
    await session.exec(delete(Citation).where(col(Citation.message_id) == answer.id))
    await start_answer(context, session, user, chat, answer)
