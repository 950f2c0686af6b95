import asyncio
import json
from contextlib import aclosing

import pytest
from sqlmodel import text

from kastl.events.service import stream_events


async def receive_event(events):
    return json.loads(await asyncio.wait_for(anext(events), timeout=30))


@pytest.fixture
async def events(context, user, device_session_id):
    async with aclosing(stream_events(context, user.id, device_session_id)) as events:
        await receive_event(events)
        yield events


async def test_event_carries_only_type_and_id(client, events):
    await client.create_folder("Contracts")

    assert await receive_event(events) == {"type": "folder_changed", "id": client.root_folder_id}


async def test_events_of_other_user_are_not_delivered(client, other_client, events):
    await other_client.create_folder("Contracts")
    await client.create_folder("Contracts")

    assert (await receive_event(events))["id"] == client.root_folder_id


async def test_stream_ends_after_logout(client, user, password, events):
    await client.post("/auth/logout")
    await client.log_in(user.email, password)
    await client.create_folder("Contracts")

    with pytest.raises(StopAsyncIteration):
        await receive_event(events)


async def test_lost_database_connection_makes_clients_reload(session, events):
    await session.exec(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE datname = current_database() AND query LIKE 'LISTEN%'"
        )
    )

    assert (await receive_event(events))["type"] == "connected"
