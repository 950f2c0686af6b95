"""The transitions of an answer from `streaming` to a final state."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, func, update

from kastl.chats.models import Chat, Message, MessageState
from kastl.chats.queries import get_answer
from kastl.columns import get_current_time
from kastl.database import DatabaseSession
from kastl.errors import ErrorCode
from kastl.events.schemas import EventType
from kastl.events.service import publish_event
from kastl.notifications import publish_notification

HEARTBEAT_TIMEOUT = timedelta(seconds=20)
IS_STREAMING = col(Message.state) == MessageState.STREAMING


async def end_answers(
    session: DatabaseSession,
    *conditions: ColumnElement[bool],
    state: MessageState,
    error_code: ErrorCode | None = None,
) -> None:
    """Move the streaming answers that match `conditions` to `state`.

    They keep their text. A regeneration that has none yet returns to the previous text.
    """
    statement = (
        update(Message)
        .where(IS_STREAMING, col(Message.chat_id) == Chat.id, *conditions)
        .values(
            state=state,
            error_code=error_code,
            phase=None,
            encrypted_content=func.coalesce(
                Message.previous_encrypted_content, Message.encrypted_content
            ),
            previous_encrypted_content=None,
        )
        .returning(col(Message.id), col(Message.chat_id), col(Chat.user_id))
    )
    for message_id, chat_id, user_id in (await session.exec(statement)).all():
        publish_notification(session, message_id)
        publish_event(session, user_id, EventType.CHAT_CHANGED, chat_id)
        if state is MessageState.COMPLETE:
            publish_event(session, user_id, EventType.ANSWER_READY, chat_id)


async def stop_answer(session: DatabaseSession, user_id: UUID, message_id: UUID) -> None:
    """The generating process cancels its model request when its next save is rejected."""
    await get_answer(session, user_id, message_id)
    await end_answers(session, col(Message.id) == message_id, state=MessageState.STOPPED)


async def fail_expired_answers(session: DatabaseSession, *conditions: ColumnElement[bool]) -> None:
    """Fail the answers whose generating process has stopped sending heartbeats."""
    await end_answers(
        session,
        col(Message.heartbeat_at) < get_current_time() - HEARTBEAT_TIMEOUT,
        *conditions,
        state=MessageState.ERROR,
        error_code=ErrorCode.ANSWER_INTERRUPTED,
    )
