"""Publish and subscribe across processes through PostgreSQL LISTEN/NOTIFY."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

import psycopg

from kastl.database import NOTIFICATION_CHANNEL, DatabaseSession

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
MAX_QUEUE_SIZE = 1_000

# `None` tells a subscriber that payloads were lost and that it must reload its state.
PayloadQueue = asyncio.Queue[str | None]


def publish_notification(session: DatabaseSession, topic_id: UUID, payload: str = "") -> None:
    """Deliver `payload` to the subscribers of `topic_id` when `session` commits."""
    session.add_notification(f"{topic_id} {payload}")


def deliver_payload(queue: PayloadQueue, payload: str | None) -> None:
    if queue.full():
        while not queue.empty():
            queue.get_nowait()
        payload = None
    queue.put_nowait(payload)


class NotificationListener:
    """Distributes the notifications of one connection to the subscribers in this process."""

    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._queues_by_topic: defaultdict[str, set[PayloadQueue]] = defaultdict(set)

    @contextmanager
    def subscribe(self, topic_id: UUID) -> Iterator[PayloadQueue]:
        topic = str(topic_id)
        queue = PayloadQueue(MAX_QUEUE_SIZE)
        self._queues_by_topic[topic].add(queue)
        try:
            yield queue
        finally:
            self._queues_by_topic[topic].discard(queue)
            if not self._queues_by_topic[topic]:
                del self._queues_by_topic[topic]

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._maintain_connection())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    async def _maintain_connection(self) -> None:
        while True:
            try:
                await self._receive_notifications()
            except Exception:
                logger.warning(
                    "LISTEN connection lost: channel=%s", NOTIFICATION_CHANNEL, exc_info=True
                )
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _receive_notifications(self) -> None:
        connection = await psycopg.AsyncConnection.connect(self._database_url, autocommit=True)
        async with connection:
            await connection.execute(f"LISTEN {NOTIFICATION_CHANNEL}")
            for queues in self._queues_by_topic.values():
                for queue in queues:
                    deliver_payload(queue, None)
            async for notification in connection.notifies():
                topic, _, payload = notification.payload.partition(" ")
                for queue in self._queues_by_topic.get(topic, ()):
                    deliver_payload(queue, payload)
