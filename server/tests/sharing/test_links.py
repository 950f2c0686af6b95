import asyncio
import json
import logging
from datetime import datetime, timedelta

import pytest
from sqlmodel import select

from kastl.chats.models import MessageState
from kastl.sharing import service
from kastl.sharing.models import ShareLink
from tests.assertions import assert_error
from tests.sharing.answers import QUESTION, create_answer


async def list_link_ids(client, **params):
    return [link["id"] for link in (await client.get_json("/share-links", **params))["items"]]


async def post_link(client, target_type, target_id, **fields):
    return await client.post(
        "/share-links", json={"targetType": target_type, "targetId": str(target_id), **fields}
    )


@pytest.mark.parametrize(("fields", "day_count"), [({}, 7), ({"expiresInDays": 30}, 30)])
async def test_link_expires_after_the_requested_days(create_link, file, fields, day_count):
    link = await create_link("file", file["id"], **fields)
    lifetime = datetime.fromisoformat(link["expiresAt"]) - datetime.fromisoformat(link["createdAt"])
    assert lifetime == timedelta(days=day_count)


async def test_null_expiry_creates_a_permanent_link(create_link, file):
    assert (await create_link("file", file["id"], expiresInDays=None))["expiresAt"] is None


async def test_unsupported_expiry_is_rejected(client, file):
    assert_error(
        await post_link(client, "file", file["id"], expiresInDays=2), 422, "invalid_request"
    )


async def test_list_names_each_target_newest_first(context, user, client, create_link, file_link):
    await create_link("answer", (await create_answer(context, user, "In June.")).id)
    links = (await client.get_json("/share-links"))["items"]
    assert [(link["targetName"], link["targetMimeType"]) for link in links] == [
        (QUESTION, None),
        ("Lease.txt", "text/plain"),
    ]


async def test_list_filters_by_target(client, create_link, file, file_link):
    await create_link("folder", (await client.create_folder("Receipts"))["id"])
    assert (await client.get_json("/share-links", targetId=file["id"]))["items"] == [file_link]


async def test_list_continues_at_the_cursor(client, create_link, file, file_link):
    await create_link("file", file["id"])
    first_page = await client.get_json("/share-links", limit=1)
    assert await list_link_ids(client, cursor=first_page["nextCursor"]) == [file_link["id"]]


async def test_list_omits_an_expired_link(client, file_link, expire_link):
    await expire_link(file_link)
    assert await list_link_ids(client) == []


async def test_list_omits_the_link_of_a_trashed_file(client, file, file_link):
    await client.delete(f"/files/{file['id']}")
    assert await list_link_ids(client) == []


async def test_list_omits_the_links_of_other_users(other_client, file_link):
    assert await list_link_ids(other_client) == []


async def test_other_user_cannot_share_a_file(other_client, file):
    assert_error(await post_link(other_client, "file", file["id"]), 404, "not_found")


async def test_other_user_cannot_revoke_a_link(other_client, file_link):
    assert_error(await other_client.delete(f"/share-links/{file_link['id']}"), 404, "not_found")


async def test_streaming_answer_cannot_be_shared(context, user, client):
    answer = await create_answer(context, user, "In", state=MessageState.STREAMING)
    assert_error(await post_link(client, "answer", answer.id), 409, "answer_not_finished")


async def test_text_of_failed_answer_can_be_shared(context, user, client):
    answer = await create_answer(context, user, "Previous text", state=MessageState.ERROR)
    assert (await post_link(client, "answer", answer.id)).is_success


async def test_link_count_is_limited(client, file, file_link, monkeypatch):
    monkeypatch.setattr(service, "MAX_LINK_COUNT", 1)
    assert_error(await post_link(client, "file", file["id"]), 422, "too_many_links")


async def test_creating_and_revoking_each_publish_an_event(context, user, client, create_link):
    answer = await create_answer(context, user, "In June.")
    link_ids = []
    with context.notification_listener.subscribe(user.id) as queue:
        link = await create_link("answer", answer.id)
        await client.delete(f"/share-links/{link['id']}")
        while len(link_ids) < 2:
            event = json.loads(await asyncio.wait_for(queue.get(), 30))
            if event["type"] == "share_link_changed":
                link_ids.append(event["id"])
    assert link_ids == [link["id"]] * 2


async def test_cleanup_deletes_only_expired_links(
    session, create_link, file, file_link, expire_link, run_tasks
):
    await expire_link(await create_link("file", file["id"]))
    await run_tasks("sharing.delete_expired_links")
    assert list(map(str, await session.exec(select(ShareLink.id)))) == [file_link["id"]]


async def test_token_is_not_stored_in_plaintext(session, file_link):
    row = (await session.exec(select(ShareLink))).one()
    assert file_link["url"].rpartition("/")[2] not in repr(row.model_dump())


async def test_token_is_not_logged(anonymous_client, file_link, caplog):
    with caplog.at_level(logging.DEBUG, logger="kastl"):
        await anonymous_client.get(file_link["url"])
    assert "route=show_shared_target" in caplog.text
    assert file_link["url"].rpartition("/")[2] not in caplog.text
