from uuid import uuid4

import pytest

from kastl.drive.schemas import MAX_BATCH_SIZE
from tests.assertions import assert_error


@pytest.fixture
async def folder(client):
    return await client.create_folder("Archive")


@pytest.fixture
async def file_ids(client):
    return [(await client.upload_file(name, b"data"))["id"] for name in ("a.bin", "b.bin")]


async def move_items(client, item_ids, folder, **fields):
    changes = [{"id": item_id, "parentId": folder["id"], **fields} for item_id in item_ids]
    return await client.patch_json("/items", changes=changes)


def list_failures(result):
    return [(failure["id"], failure["code"]) for failure in result["failures"]]


async def test_move_updates_item_counts_of_both_folders(client, folder, file_ids):
    await move_items(client, file_ids, folder)

    paths = [f"/folders/{client.root_folder_id}", f"/folders/{folder['id']}"]
    assert [(await client.get_json(path))["itemCount"] for path in paths] == [1, 2]


async def test_batch_refreshes_a_hub_once(client, context, folder, file_ids, run_tasks):
    await client.post_json("/hubs", folderId=folder["id"])
    await run_tasks()

    await move_items(client, file_ids, folder)

    assert [task.task_name for task in context.task_queue.pending_tasks] == ["hubs.refresh_hubs"]


async def test_name_conflict_refuses_only_its_item(client, folder, file_ids):
    await client.upload_file("a.bin", b"else", folder["id"])

    result = await move_items(client, file_ids, folder)

    assert list_failures(result) == [(file_ids[0], "name_conflict")]
    assert await client.list_names() == ["Archive", "a.bin"]


async def test_refused_change_is_not_applied_in_part(client, folder):
    await move_items(client, [folder["id"]], folder, name="Renamed", starred=True)

    stored_folder = await client.get_json(f"/folders/{folder['id']}")
    assert (stored_folder["name"], stored_folder["starred"]) == ("Archive", False)


async def test_equal_names_within_a_batch_are_numbered(client, folder, file_ids):
    await move_items(client, file_ids, folder, name="c.bin", conflictStrategy="rename")

    assert await client.list_names(folder["id"]) == ["c.bin", "c (1).bin"]


async def test_restore_reverses_trash(client, folder, file_ids):
    item_ids = [folder["id"], *file_ids]
    await client.post_json("/items/trash", ids=item_ids)
    assert await client.list_names() == []

    await client.post_json("/items/restore", ids=item_ids)

    assert await client.list_names() == ["Archive", "a.bin", "b.bin"]


async def test_file_that_went_to_the_trash_with_its_folder_is_not_found(client, folder):
    file = await client.upload_file("a.bin", b"data", folder["id"])

    result = await client.post_json("/items/trash", ids=[folder["id"], file["id"]])

    assert list_failures(result) == [(file["id"], "not_found")]


async def test_file_is_restored_into_a_folder_of_the_same_batch(client, folder):
    file = await client.upload_file("a.bin", b"data", folder["id"])
    await client.post_json("/items/trash", ids=[file["id"], folder["id"]])

    await client.post_json("/items/restore", ids=[folder["id"], file["id"]])

    assert await client.list_names(folder["id"]) == ["a.bin"]


async def test_item_of_another_user_cannot_be_changed(other_client, folder):
    result = await other_client.patch_json("/items", changes=[{"id": folder["id"], "name": "X"}])

    assert list_failures(result) == [(folder["id"], "not_found")]


async def test_folder_of_another_user_is_no_destination(other_client, folder):
    file = await other_client.upload_file("a.bin", b"data")

    result = await move_items(other_client, [file["id"]], folder)

    assert list_failures(result) == [(file["id"], "not_found")]


async def test_item_of_another_user_cannot_be_trashed(other_client, folder):
    result = await other_client.post_json("/items/trash", ids=[folder["id"]])

    assert list_failures(result) == [(folder["id"], "not_found")]


async def test_item_of_another_user_cannot_be_restored(client, other_client, folder):
    await client.delete(f"/folders/{folder['id']}")

    result = await other_client.post_json("/items/restore", ids=[folder["id"]])

    assert list_failures(result) == [(folder["id"], "not_found")]


async def test_batch_past_size_limit_is_refused(client):
    item_ids = [str(uuid4()) for _ in range(MAX_BATCH_SIZE + 1)]

    assert_error(await client.post("/items/trash", json={"ids": item_ids}), 422, "invalid_request")
