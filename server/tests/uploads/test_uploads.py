import asyncio
import os
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlmodel import update

from kastl.accounts.models import User
from kastl.columns import get_current_time
from kastl.uploads.creation import MAX_FILE_SIZE_BYTES
from kastl.uploads.models import Upload, UploadPart
from kastl.uploads.schemas import PART_SIZE_BYTES
from tests.assertions import assert_error

MEGABYTE = 10**6


@pytest.fixture
async def small_quota(session, client):
    await session.exec(update(User).values(storage_quota_bytes=45 * MEGABYTE))
    await session.commit()


async def send_all_parts(client, name="a.bin", **fields):
    upload_id = (await client.create_upload(name, 4, **fields)).json()["id"]
    await client.upload_part(upload_id, 0, b"data")
    return upload_id


async def backdate_column(session, column, days):
    await session.exec(
        update(column.class_).values({column: get_current_time() - timedelta(days=days)})
    )
    await session.commit()


@pytest.mark.parametrize("size_bytes", [0, 1, PART_SIZE_BYTES, PART_SIZE_BYTES + 1])
async def test_download_returns_uploaded_bytes(client, size_bytes):
    content = os.urandom(size_bytes)

    file = await client.upload_file("a.bin", content)

    assert (await client.get(f"/files/{file['id']}/content")).content == content


async def test_repeating_every_request_creates_and_charges_one_file(client):
    upload_id = str(uuid4())
    for _ in range(2):
        await send_all_parts(client, id=upload_id)
    files = [await client.post_json(f"/uploads/{upload_id}/complete") for _ in range(2)]

    assert files[0] == files[1]
    assert await client.list_names() == ["a.bin"]
    assert (await client.get_json("/me"))["storageUsedBytes"] == 4


async def test_create_after_completion_reports_every_part_as_received(client):
    upload_id = await send_all_parts(client)
    await client.post_json(f"/uploads/{upload_id}/complete")

    response = await client.create_upload("a.bin", 4, id=upload_id)

    assert response.json()["receivedPartIndexes"] == [0]


async def test_create_rejects_reused_id_with_other_size(client):
    upload_id = await send_all_parts(client)

    assert_error(await client.create_upload("a.bin", 5, id=upload_id), 409, "upload_conflict")


async def test_create_rejects_size_above_limit(client):
    assert_error(
        await client.create_upload("a.bin", MAX_FILE_SIZE_BYTES + 1), 413, "file_too_large"
    )


async def test_create_rejects_folder_of_other_user(client, other_client):
    response = await client.create_upload("a.bin", 1, folderId=other_client.root_folder_id)

    assert_error(response, 404, "not_found")


async def test_concurrent_uploads_cannot_reserve_more_than_quota(client, small_quota):
    responses = await asyncio.gather(
        *(client.create_upload(f"{index}.bin", 42 * MEGABYTE) for index in range(3))
    )

    assert [response.json().get("code") for response in responses].count("quota_exceeded") == 2


async def test_cancel_frees_reservation(client, small_quota):
    upload = (await client.create_upload("a.bin", 42 * MEGABYTE)).json()

    await client.delete(f"/uploads/{upload['id']}")

    assert (await client.create_upload("b.bin", 42 * MEGABYTE)).status_code == 201


async def test_cancel_deletes_stored_parts(client, context, run_tasks):
    await client.delete(f"/uploads/{await send_all_parts(client)}")
    await run_tasks()

    assert list(context.settings.storage_directory.rglob("content")) == []


async def test_expiry_frees_reservation(client, session, small_quota, run_tasks):
    await client.create_upload("a.bin", 42 * MEGABYTE)
    await backdate_column(session, Upload.created_at, days=8)

    await run_tasks("uploads.expire_uploads")

    assert (await client.create_upload("b.bin", 42 * MEGABYTE)).status_code == 201


async def test_expiry_keeps_upload_with_recent_part(client, session, run_tasks):
    upload_id = await send_all_parts(client)
    await backdate_column(session, Upload.created_at, days=8)
    await backdate_column(session, UploadPart.received_at, days=6)

    await run_tasks("uploads.expire_uploads")

    assert (await client.get_json(f"/uploads/{upload_id}"))["receivedPartIndexes"] == [0]


async def test_complete_rejects_missing_part(client):
    upload = (await client.create_upload("a.bin", 4)).json()

    assert_error(await client.post(f"/uploads/{upload['id']}/complete"), 409, "upload_incomplete")


@pytest.mark.parametrize("is_purged", [False, True])
async def test_complete_uses_root_after_target_folder_is_deleted(client, is_purged):
    folder = await client.create_folder("Target")
    upload_id = await send_all_parts(client, folderId=folder["id"])
    await client.delete(f"/folders/{folder['id']}")
    if is_purged:
        await client.delete("/trash")

    file = await client.post_json(f"/uploads/{upload_id}/complete")

    assert file["folderId"] == client.root_folder_id


async def test_complete_keeps_both_when_name_is_taken_during_transfer(client):
    upload_id = await send_all_parts(client)
    await client.upload_file("a.bin", b"other")

    await client.post_json(f"/uploads/{upload_id}/complete")

    assert await client.list_names() == ["a.bin", "a (1).bin"]


async def test_name_in_trashed_folder_is_no_conflict(client):
    folder = await client.create_folder("A")
    await client.upload_file("a.bin", b"first", folder["id"])
    await client.delete(f"/folders/{folder['id']}")

    await client.upload_file("a.bin", b"second", folder["id"])

    assert await client.list_names() == ["a.bin"]
