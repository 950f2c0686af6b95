import asyncio
from contextlib import aclosing
from datetime import timedelta

import pytest
from sqlmodel import select

from kastl.auth.models import DeviceSession
from kastl.auth.sessions import decode_session_token
from kastl.events.service import stream_events
from tests.assertions import assert_error
from tests.auth.browser import is_signed_in
from tests.auth.flows import backdate_rows, get_profile, send_login, send_refresh


async def test_expired_access_token_is_rejected(context, anonymous_client, user, password):
    context.settings.access_token_lifetime_seconds = -1
    tokens = (await send_login(anonymous_client, password)).json()

    assert_error(await get_profile(anonymous_client, tokens), 401, "invalid_token")


async def test_refresh_rotates_tokens(anonymous_client, tokens):
    refreshed = (await send_refresh(anonymous_client, tokens)).json()

    assert refreshed["refreshToken"] != tokens["refreshToken"]
    assert (await get_profile(anonymous_client, refreshed)).status_code == 200


async def test_refresh_keeps_access_token_of_running_requests_valid(anonymous_client, tokens):
    await send_refresh(anonymous_client, tokens)

    assert (await get_profile(anonymous_client, tokens)).status_code == 200


async def test_concurrent_refreshes_return_same_token(anonymous_client, tokens):
    responses = await asyncio.gather(*(send_refresh(anonymous_client, tokens) for _ in range(4)))

    assert len({response.json()["refreshToken"] for response in responses}) == 1


async def test_session_survives_days_after_lost_refresh_response(context, anonymous_client, tokens):
    await send_refresh(anonymous_client, tokens)
    await backdate_rows(context, DeviceSession, "token_issued_at", timedelta(days=3))

    retried = (await send_refresh(anonymous_client, tokens)).json()

    assert (await send_refresh(anonymous_client, retried)).status_code == 200


async def test_upload_continues_after_lost_refresh_response(client, tokens):
    client.headers["Authorization"] = f"Bearer {tokens['accessToken']}"
    upload = (await client.create_upload("Notes.bin", 4)).json()
    await client.upload_part(upload["id"], 0, b"data")
    await send_refresh(client, tokens)

    retried = (await send_refresh(client, tokens)).json()

    client.headers["Authorization"] = f"Bearer {retried['accessToken']}"
    assert (await client.post_json(f"/uploads/{upload['id']}/complete"))["sizeBytes"] == 4


async def test_event_stream_survives_refresh(context, client, user, tokens):
    session_id = decode_session_token(context.settings, "access", tokens["accessToken"])
    async with aclosing(stream_events(context, user.id, session_id)) as events:
        await anext(events)

        await send_refresh(client, tokens)
        await client.create_folder("Receipts")

        assert "folder_changed" in await asyncio.wait_for(anext(events), 10)


async def test_reuse_of_rotated_token_revokes_session(anonymous_client, tokens):
    second = (await send_refresh(anonymous_client, tokens)).json()
    third = (await send_refresh(anonymous_client, second)).json()

    assert_error(await send_refresh(anonymous_client, tokens), 401, "invalid_token")
    assert_error(await get_profile(anonymous_client, third), 401, "invalid_token")


async def test_use_of_replaced_successor_revokes_session(context, anonymous_client, tokens):
    replaced = (await send_refresh(anonymous_client, tokens)).json()
    await backdate_rows(context, DeviceSession, "token_issued_at", timedelta(hours=1))
    current = (await send_refresh(anonymous_client, tokens)).json()

    assert_error(await send_refresh(anonymous_client, replaced), 401, "invalid_token")
    assert_error(await get_profile(anonymous_client, current), 401, "invalid_token")


@pytest.mark.parametrize("token", ["", "a.b.c", "ä.📎.ö", "W10.W10.W10"])
async def test_malformed_refresh_token_is_rejected(anonymous_client, token):
    response = await send_refresh(anonymous_client, {"refreshToken": token})

    assert_error(response, 401, "invalid_token")


async def test_expired_session_cannot_refresh(context, anonymous_client, tokens):
    await backdate_rows(context, DeviceSession)

    assert_error(await send_refresh(anonymous_client, tokens), 401, "invalid_token")


async def test_refresh_token_is_not_an_access_token(anonymous_client, tokens):
    response = await get_profile(anonymous_client, {"accessToken": tokens["refreshToken"]})

    assert_error(response, 401, "invalid_token")


async def test_refresh_token_is_not_a_session_cookie(anonymous_client, tokens):
    anonymous_client.cookies["__Host-kastl_session"] = tokens["refreshToken"]

    assert not await is_signed_in(anonymous_client)


async def test_logout_invalidates_both_tokens(anonymous_client, tokens):
    headers = {"Authorization": f"Bearer {tokens['accessToken']}"}
    await anonymous_client.post("/auth/logout", headers=headers)

    assert_error(await get_profile(anonymous_client, tokens), 401, "invalid_token")
    assert_error(await send_refresh(anonymous_client, tokens), 401, "invalid_token")


async def test_logout_keeps_other_sessions(client, anonymous_client, tokens):
    await client.post_json("/auth/logout")

    assert (await get_profile(anonymous_client, tokens)).status_code == 200


async def test_logout_closes_event_stream(context, client, user):
    access_token = client.headers["Authorization"].removeprefix("Bearer ")
    session_id = decode_session_token(context.settings, "access", access_token)
    events = stream_events(context, user.id, session_id)
    await anext(events)

    await client.post_json("/auth/logout")

    assert await asyncio.wait_for(anext(events, None), 10) is None


async def test_periodic_task_deletes_only_expired_sessions(
    context, session, anonymous_client, user, password, run_tasks
):
    await backdate_rows(context, DeviceSession)
    tokens = (await send_login(anonymous_client, password)).json()

    await run_tasks("auth.delete_expired_rows")

    expected_id = decode_session_token(context.settings, "access", tokens["accessToken"])
    assert (await session.exec(select(DeviceSession.id))).all() == [expected_id]
