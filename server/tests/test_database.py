import asyncio
from uuid import uuid4

import psycopg
import pytest
from sqlalchemy.exc import InternalError

from kastl.accounts.service import lock_user
from kastl.notifications import publish_notification


async def test_request_succeeds_after_database_closed_idle_connections(context, client):
    await client.create_folder("Before")
    with psycopg.connect(context.settings.database_url, autocommit=True) as connection:
        connection.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
            "WHERE datname = current_database() AND state = 'idle' AND query NOT LIKE 'LISTEN%'"
        )

    assert (await client.create_folder("After"))["name"] == "After"


async def test_read_session_rejects_a_lock(context, user):
    async with context.create_read_session() as session:
        with pytest.raises(InternalError, match="read-only"):
            await lock_user(session, user.id)


async def test_rollback_discards_notifications(context, session):
    topic_id = uuid4()
    with context.notification_listener.subscribe(topic_id) as queue:
        publish_notification(session, topic_id, "rolled back")
        await session.rollback()
        publish_notification(session, topic_id, "committed")
        await session.commit()

        assert await asyncio.wait_for(queue.get(), 30) == "committed"
