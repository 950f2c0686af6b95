"""Server-sent events that follow a stored message, from any API process."""

import asyncio
from collections.abc import AsyncIterator
from uuid import UUID

from sqlmodel import bindparam, col, exists
from sse_starlette import ServerSentEvent

from kastl.accounts.models import User
from kastl.accounts.service import unwrap_user_key
from kastl.auth.models import DeviceSession
from kastl.chats.encryption import decrypt_content
from kastl.chats.lifecycle import fail_expired_answers
from kastl.chats.messages import build_message_responses
from kastl.chats.models import Message, MessageState
from kastl.chats.queries import MESSAGE_QUERY
from kastl.chats.schemas import (
    AnyAnswerEvent,
    CitationEvent,
    MessageResponse,
    StateEvent,
    StatusEvent,
    TokenEvent,
)
from kastl.context import AppContext

IDLE_TIMEOUT_SECONDS = 2
PROGRESS_QUERY = MESSAGE_QUERY.where(
    exists().where(col(DeviceSession.id) == bindparam("device_session_id"))
)


async def load_progress(
    context: AppContext, user: User, device_session_id: UUID, message_id: UUID
) -> MessageResponse | None:
    """Leave out the citations until the final state, which saves two queries per token event."""
    params = {"user_id": user.id, "id": message_id, "device_session_id": device_session_id}
    async with context.create_read_session() as session:
        message = (await session.exec(PROGRESS_QUERY, params=params)).first()
        if message is None:
            return None
        if message.state is not MessageState.STREAMING:
            [response] = await build_message_responses(context, session, user, [message])
            return response
    content = decrypt_content(unwrap_user_key(context, user), message)
    return MessageResponse(**message.model_dump(), **content.model_dump(), citations=[])


async def watch_message(
    context: AppContext, user: User, device_session_id: UUID, message_id: UUID
) -> AsyncIterator[MessageResponse]:
    """Yield the message after each change, until it ends or is deleted, or the session ends."""
    with context.notification_listener.subscribe(message_id) as queue:
        while message := await load_progress(context, user, device_session_id, message_id):
            yield message
            if message.state is not MessageState.STREAMING:
                return
            try:
                await asyncio.wait_for(queue.get(), IDLE_TIMEOUT_SECONDS)
            except TimeoutError:
                async with context.create_session() as session:
                    await fail_expired_answers(session, col(Message.id) == message_id)
                    await session.commit()
            while not queue.empty():
                queue.get_nowait()


def encode_event(event: AnyAnswerEvent) -> ServerSentEvent:
    return ServerSentEvent(event.model_dump_json(by_alias=True), event=event.type)


async def stream_answer_events(
    context: AppContext, user: User, device_session_id: UUID, message_id: UUID
) -> AsyncIterator[ServerSentEvent]:
    sent_status = None
    sent_text = ""
    async for message in watch_message(context, user, device_session_id, message_id):
        if message.phase and (status := StatusEvent.model_validate(message)) != sent_status:
            yield encode_event(status)
            sent_status = status
        if message.text != sent_text:
            new_text = message.text.removeprefix(sent_text)
            yield encode_event(TokenEvent(text=new_text, replace=new_text == message.text))
            sent_text = message.text
        if message.state is not MessageState.STREAMING:
            for citation in message.citations:
                yield encode_event(CitationEvent.model_validate(citation))
            yield encode_event(StateEvent(state=message.state, message=message))
