"""Storing a question and starting its answer."""

from uuid import UUID

from sqlmodel import func, select

from kastl.accounts.models import User
from kastl.accounts.service import lock_user, unwrap_user_key
from kastl.assistant.draft import AnswerDraft
from kastl.assistant.markdown import truncate_text
from kastl.assistant.question import Question
from kastl.assistant.schemas import AnswerPhase
from kastl.chats import queries, validation
from kastl.chats.answer_writer import AnswerWriter
from kastl.chats.encryption import decrypt_title, encrypt_content, encrypt_title
from kastl.chats.history import load_question
from kastl.chats.messages import build_message_responses
from kastl.chats.models import Chat, Message, MessageRole, MessageState
from kastl.chats.schemas import MessageContent, MessagePair, SendMessageRequest
from kastl.columns import get_current_time
from kastl.context import AppContext
from kastl.database import DatabaseSession
from kastl.documents.service import prioritize_processing, retry_processing
from kastl.drive.models import IndexState
from kastl.drive.queries import load_items
from kastl.errors import ApiError, ErrorCode
from kastl.events.schemas import EventType
from kastl.events.service import publish_event

DEFAULT_TITLE_LENGTH = 60


async def prepare_attachments(
    context: AppContext, session: DatabaseSession, user_id: UUID, question: Question
) -> AnswerPhase:
    """Move the attachments ahead of other documents, and return the answer's first phase."""
    file_ids = [*question.attachment_file_ids, *question.earlier_file_ids]
    files = (await load_items(session, user_id, file_ids)).values()
    skipped_ids = {file.id for file in files if file.index_state is IndexState.SKIPPED}
    if retried_ids := skipped_ids.intersection(question.attachment_file_ids):
        await retry_processing(context, session, retried_ids)
    if any(file.index_state is IndexState.PENDING for file in files):
        await prioritize_processing(context, session, file_ids)
        return AnswerPhase.WAITING_FOR_ATTACHMENT
    is_searching = question.has_file_scope or question.web_search
    return AnswerPhase.SEARCHING if is_searching else AnswerPhase.THINKING


async def start_answer(
    context: AppContext,
    session: DatabaseSession,
    user: User,
    chat: Chat,
    answer: Message,
    language: str,
) -> None:
    """Reset `answer`, and generate it in this process once `session` commits."""
    user_key = unwrap_user_key(context, user)
    question = await load_question(session, user_key, chat, answer, language)
    answer.phase = await prepare_attachments(context, session, user.id, question)
    answer.encrypted_content = encrypt_content(user_key, answer, MessageContent())
    answer.state = MessageState.STREAMING
    answer.error_code = None
    answer.attempt_number += 1
    answer.heartbeat_at = chat.last_message_at = get_current_time()
    session.add(answer)
    publish_event(session, user.id, EventType.CHAT_CHANGED, chat.id)
    draft = AnswerDraft(question, answer.phase)
    writer = AnswerWriter(context, user, answer, draft)

    async def start_writer() -> None:
        context.start_background_task(writer.write_answer())

    session.add_commit_callback(start_writer)


async def insert_question(
    context: AppContext, session: DatabaseSession, user: User, chat: Chat, body: SendMessageRequest
) -> Message:
    attachments = await validation.validate_attachments(session, user.id, body.attachment_file_ids)
    await validation.validate_hub(session, chat)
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
    language: str,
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
            state=MessageState.STREAMING,
            deep_think=body.deep_think,
            web_search=body.web_search,
        )
        await start_answer(context, session, user, chat, answer, language)
    elif question.chat_id == chat.id and question.role is MessageRole.USER:
        answer = await queries.get_message_at(session, chat.id, question.position + 1)
    else:
        raise ApiError(ErrorCode.INVALID_REQUEST, f"id={body.id} belongs to another message")
    user_message, assistant_message = await build_message_responses(
        context, session, user, [question, answer]
    )
    return MessagePair(user_message=user_message, assistant_message=assistant_message)


async def regenerate_answer(
    context: AppContext, session: DatabaseSession, user: User, message_id: UUID, language: str
) -> None:
    await lock_user(session, user.id)
    answer = await queries.get_answer(session, user.id, message_id)
    chat = await queries.get_chat(session, user.id, answer.chat_id)
    await validation.validate_hub(session, chat)
    await validation.validate_concurrency(session, chat)
    await session.refresh(answer)
    answer.previous_encrypted_content = answer.encrypted_content
    await start_answer(context, session, user, chat, answer, language)
