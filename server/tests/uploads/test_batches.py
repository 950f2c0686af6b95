import asyncio
import errno
import os
from unittest.mock import AsyncMock
from uuid import uuid4

import pytest
from sqlmodel import update

from dev.api_client import build_content_digest, build_upload_request
from dev.samples.pdfs import build_text_pdf
from kastl.accounts.models import User
from kastl.uploads.schemas import MAX_BATCH_FILE_COUNT, PART_SIZE_BYTES
from tests.assertions import assert_error

CONTENTS = [b"first", b"", os.urandom(300_000), b"last"]


def build_requests(client, contents, **fields):
    return [
        build_upload_request(client.root_folder_id, f"{index}.bin", len(content)) | fields
        for index, content in enumerate(contents)
    ]


async def create_batch(client, contents=CONTENTS, **fields):
    body = await client.post_json(
        "/upload-batches", uploads=build_requests(client, contents, **fields)
    )
    return [state["id"] for state in body["items"]]


async def send_batch(client, contents=CONTENTS, **fields):
    upload_ids = await create_batch(client, contents, **fields)
    await client.upload_batch_parts(upload_ids, b"".join(contents))
    return upload_ids


async def complete_batch(client, upload_ids):
    body = await client.post_json("/upload-batches/complete", ids=upload_ids)
    return [body["filesByUploadId"][upload_id] for upload_id in upload_ids]


async def download_batch(client, upload_ids):
    files = await complete_batch(client, upload_ids)
    return [(await client.get(f"/files/{file['id']}/content")).content for file in files]


def get_error_codes(body):
    return {failure["id"]: failure["code"] for failure in body["failures"]}


async def test_each_file_gets_its_own_bytes(client):
    assert await download_batch(client, await send_batch(client)) == CONTENTS


async def test_largest_batch_is_accepted(client):
    contents = [
        os.urandom(PART_SIZE_BYTES // MAX_BATCH_FILE_COUNT) for _ in range(MAX_BATCH_FILE_COUNT)
    ]

    assert await download_batch(client, await send_batch(client, contents)) == contents


async def test_repeated_requests_charge_quota_once(client):
    requests = build_requests(client, CONTENTS)
    upload_ids = [request["id"] for request in requests]

    for _ in range(2):
        await client.post_json("/upload-batches", uploads=requests)
        await client.upload_batch_parts(upload_ids, b"".join(CONTENTS))
        await complete_batch(client, upload_ids)

    assert (await client.get_json("/me"))["storageUsedBytes"] == sum(map(len, CONTENTS))


async def test_folder_counts_every_file(client):
    folder = await client.create_folder("Inbox")

    await complete_batch(client, await send_batch(client, folderId=folder["id"]))

    assert (await client.get_json(f"/folders/{folder['id']}"))["itemCount"] == len(CONTENTS)


async def test_documents_become_searchable(client, run_tasks):
    contents = [build_text_pdf(["The deposit is high."]), build_text_pdf(["The rent is low."])]
    files = await complete_batch(client, await send_batch(client, contents))

    await run_tasks()

    results = await client.get_json("/search", query="rent")
    assert [item["fileId"] for item in results["items"]] == [files[1]["id"]]


async def test_completion_stops_sending_tasks_to_a_failed_broker(client, context, monkeypatch):
    upload_ids = await send_batch(client, [build_text_pdf(["Text"])] * 3)
    send_task = AsyncMock(return_value=False)
    monkeypatch.setattr(context.task_queue, "send_task", send_task)

    await complete_batch(client, upload_ids)

    assert send_task.await_count == 1


async def test_equal_names_are_numbered(client):
    await complete_batch(client, await send_batch(client, [b"a", b"b", b"c"], name="a.bin"))

    assert set(await client.list_names()) == {"a.bin", "a (1).bin", "a (2).bin"}


async def test_numbered_name_does_not_collide_with_later_file(client):
    requests = build_requests(client, [b"a", b"b", b"c"], name="a.bin")
    requests[2]["name"] = "a (1).bin"
    upload_ids = [request["id"] for request in requests]
    await client.post_json("/upload-batches", uploads=requests)
    await client.upload_batch_parts(upload_ids, b"abc")

    assert await download_batch(client, upload_ids) == [b"a", b"b", b"c"]


@pytest.mark.parametrize(
    ("fields", "code"),
    [
        ({"name": "taken.bin"}, "name_conflict"),
        ({"name": "a/b"}, "invalid_name"),
        ({"name": "\x00"}, "invalid_name"),
        ({"folderId": "00000000-0000-4000-8000-000000000000"}, "not_found"),
        ({"sizeBytes": 2**70}, "file_too_large"),
    ],
)
async def test_refused_upload_does_not_affect_the_others(client, fields, code):
    await client.upload_file("taken.bin", b"data")
    refused, accepted = build_requests(client, [b"a", b"b"])

    body = await client.post_json("/upload-batches", uploads=[refused | fields, accepted])

    assert get_error_codes(body) == {refused["id"]: code}
    assert [state["id"] for state in body["items"]] == [accepted["id"]]


async def test_earlier_uploads_of_the_batch_reserve_quota(client, session):
    await session.exec(update(User).values(storage_quota_bytes=10))
    await session.commit()
    requests = build_requests(client, [bytes(6), bytes(6), bytes(4)])

    body = await client.post_json("/upload-batches", uploads=requests)

    assert get_error_codes(body) == {requests[1]["id"]: "quota_exceeded"}


async def test_folder_of_another_user_is_not_found(client, other_client):
    requests = build_requests(other_client, [b"a"])

    body = await client.post_json("/upload-batches", uploads=requests)

    assert get_error_codes(body) == {requests[0]["id"]: "not_found"}


async def test_upload_of_another_user_is_not_completed(client, other_client):
    upload_ids = await send_batch(other_client, [b"a"])

    body = await client.post_json("/upload-batches/complete", ids=upload_ids)

    assert get_error_codes(body) == {upload_ids[0]: "not_found"}


async def test_upload_without_its_part_is_not_completed(client):
    stored_id, missing_id = await create_batch(client, [b"a", b"b"])
    await client.upload_part(stored_id, 0, b"a")

    body = await client.post_json("/upload-batches/complete", ids=[missing_id, stored_id])

    assert get_error_codes(body) == {missing_id: "upload_incomplete"}
    assert await client.list_names() == ["0.bin"]


async def test_batch_rejects_repeated_id(client):
    response = await client.post(
        "/upload-batches", json={"uploads": build_requests(client, [b"a"]) * 2}
    )

    assert_error(response, 422, "invalid_request")


@pytest.mark.parametrize(
    "upload_ids",
    [[], ["00000000-0000-4000-8000-000000000000"] * 2, [str(uuid4()) for _ in range(101)]],
    ids=["empty", "repeated", "too many"],
)
async def test_parts_reject_invalid_id_list(client, upload_ids):
    assert_error(await client.upload_batch_parts(upload_ids, b""), 422, "invalid_request")


async def test_parts_reject_total_size_past_one_part(client):
    upload_ids = await create_batch(client, [bytes(PART_SIZE_BYTES), b"a"])

    assert_error(await client.upload_batch_parts(upload_ids, b""), 413, "request_too_large")


async def test_parts_reject_short_body(client):
    upload_ids = await create_batch(client, [b"a", b"b"])

    assert_error(await client.upload_batch_parts(upload_ids, b"a"), 422, "invalid_part")


async def test_parts_reject_digest_mismatch(client):
    response = await client.put(
        "/upload-batches/parts",
        params={"uploadIds": await create_batch(client, [b"a", b"b"])},
        content=b"ab",
        headers={"Content-Digest": build_content_digest(b"ba")},
    )

    assert_error(response, 400, "digest_mismatch")


async def test_part_of_a_batch_can_be_repeated_alone(client):
    upload_ids = await send_batch(client)

    assert (await client.upload_part(upload_ids[0], 0, CONTENTS[0])).status_code == 204


async def test_conflicting_part_stores_nothing(client):
    stored_id, new_id = await create_batch(client, [b"a", b"b"])
    await client.upload_part(stored_id, 0, b"a")

    assert_error(await client.upload_batch_parts([stored_id, new_id], b"xb"), 409, "part_conflict")
    assert (await client.get_json(f"/uploads/{new_id}"))["receivedPartIndexes"] == []


async def test_concurrent_batches_in_opposite_order_both_succeed(client):
    contents = [os.urandom(1000) for _ in range(20)]
    upload_ids = await create_batch(client, contents)

    responses = await asyncio.gather(
        client.upload_batch_parts(upload_ids, b"".join(contents)),
        client.upload_batch_parts(upload_ids[::-1], b"".join(contents[::-1])),
    )

    assert [response.status_code for response in responses] == [204, 204]
    assert await download_batch(client, upload_ids) == contents


async def test_batch_resumes_after_full_disk(client, monkeypatch):
    def raise_disk_full(_descriptor):
        raise OSError(errno.ENOSPC, "No space left on device")

    upload_ids = await create_batch(client)
    with monkeypatch.context() as patch:
        patch.setattr(os, "fsync", raise_disk_full)
        response = await client.upload_batch_parts(upload_ids, b"".join(CONTENTS))
        assert_error(response, 507, "server_storage_full")

    await client.upload_batch_parts(upload_ids, b"".join(CONTENTS))

    assert await download_batch(client, upload_ids) == CONTENTS
