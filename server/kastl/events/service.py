from collections.abc import AsyncIterator
from uuid import UUID

from kastl.auth.sessions import find_session_user
from kastl.context import AppContext
from kastl.database import DatabaseSession
from kastl.events.schemas import EventType, LiveEvent
from kastl.notifications import publish_notification


def publish_event(
    session: DatabaseSession, user_id: UUID, event_type: EventType, resource_id: UUID
) -> None:
    """Send the event to the user's open streams when `session` commits."""
    event = LiveEvent(type=event_type, id=resource_id)
    publish_notification(session, user_id, event.model_dump_json())


async def stream_events(
    context: AppContext, user_id: UUID, device_session_id: UUID
) -> AsyncIterator[str]:
    """Yield the user's events as JSON until the device session ends."""
    connected_payload = LiveEvent(type=EventType.CONNECTED, id=user_id).model_dump_json()
    with context.notification_listener.subscribe(user_id) as queue:
        yield connected_payload
        while True:
            payloads = [await queue.get(), *(queue.get_nowait() for _ in range(queue.qsize()))]
            async with context.create_read_session() as session:
                if await find_session_user(session, device_session_id) is None:
                    return
            for payload in dict.fromkeys(payloads):
                yield payload or connected_payload
