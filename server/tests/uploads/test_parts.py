import asyncio
import errno
import os

import pytest

from dev.api_client import build_content_digest
from kastl.uploads.schemas import PART_SIZE_BYTES
from tests.assertions import assert_error

MEGABYTE = 10**6


async def create_upload_id(client, size_bytes=4):
    return (await client.create_upload("a.bin", size_bytes)).json()["id"]


async def download_completed_upload(client, upload_id):
    file = await client.post_json(f"/uploads/{upload_id}/complete")
    return (await client.get(f"/files/{file['id']}/content")).content


async def test_parts_are_accepted_in_any_order(client):
    content = os.urandom(PART_SIZE_BYTES + 10)
    upload_id = await create_upload_id(client, len(content))

    await client.upload_part(upload_id, 1, content[PART_SIZE_BYTES:])
    await client.upload_part(upload_id, 0, content[:PART_SIZE_BYTES])

    assert await download_completed_upload(client, upload_id) == content


async def test_empty_file_can_be_sent_as_one_empty_part(client):
    upload_id = await create_upload_id(client, 0)

    await client.upload_part(upload_id, 0, b"")

    assert await download_completed_upload(client, upload_id) == b""


async def test_upload_state_lists_received_parts(client):
    upload_id = await create_upload_id(client, PART_SIZE_BYTES + 4)

    await client.upload_part(upload_id, 1, b"data")

    assert (await client.get_json(f"/uploads/{upload_id}"))["receivedPartIndexes"] == [1]


async def test_upload_part_rejects_digest_mismatch(client):
    path = f"/uploads/{await create_upload_id(client)}/parts/0"

    response = await client.put(
        path, content=b"data", headers={"Content-Digest": build_content_digest(b"else")}
    )

    assert_error(response, 400, "digest_mismatch")


@pytest.mark.parametrize("headers", [{}, {"Content-Digest": "md5=:AAAA:"}])
async def test_upload_part_requires_sha256_digest(client, headers):
    path = f"/uploads/{await create_upload_id(client)}/parts/0"

    assert_error(await client.put(path, content=b"data", headers=headers), 422, "invalid_request")


@pytest.mark.parametrize("part_index", [-1, 1, 2**70])
async def test_upload_part_rejects_index_out_of_range(client, part_index):
    response = await client.upload_part(await create_upload_id(client), part_index, b"data")

    assert_error(response, 422, "invalid_part")


async def test_upload_part_rejects_short_body(client):
    assert_error(
        await client.upload_part(await create_upload_id(client), 0, b"da"), 422, "invalid_part"
    )


async def test_upload_part_stops_reading_at_declared_size(client):
    chunks = iter([bytes(MEGABYTE)] * 20)

    async def stream_chunks():
        for chunk in chunks:
            yield chunk

    response = await client.put(
        f"/uploads/{await create_upload_id(client, MEGABYTE)}/parts/0",
        content=stream_chunks(),
        headers={"Content-Digest": build_content_digest(b"")},
    )

    assert_error(response, 413, "request_too_large")
    assert len(list(chunks)) == 18


async def test_stored_part_is_not_replaced_by_other_bytes(client):
    upload_id = await create_upload_id(client)
    await client.upload_part(upload_id, 0, b"data")

    assert_error(await client.upload_part(upload_id, 0, b"else"), 409, "part_conflict")
    assert await download_completed_upload(client, upload_id) == b"data"


async def test_concurrent_writers_store_the_acknowledged_part(client):
    parts = [os.urandom(MEGABYTE) for _ in range(4)]
    upload_id = await create_upload_id(client, MEGABYTE)

    responses = await asyncio.gather(*(client.upload_part(upload_id, 0, part) for part in parts))

    acknowledged_parts = [
        part for part, response in zip(parts, responses, strict=True) if response.is_success
    ]
    assert acknowledged_parts == [await download_completed_upload(client, upload_id)]


async def test_upload_resumes_after_full_disk(client, monkeypatch):
    def raise_disk_full(_descriptor):
        raise OSError(errno.ENOSPC, "No space left on device")

    upload_id = await create_upload_id(client)
    with monkeypatch.context() as patch:
        patch.setattr(os, "fsync", raise_disk_full)
        assert_error(await client.upload_part(upload_id, 0, b"data"), 507, "server_storage_full")

    await client.upload_part(upload_id, 0, b"data")

    assert await download_completed_upload(client, upload_id) == b"data"
