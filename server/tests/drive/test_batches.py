from uuid import uuid4

import pytest
from sqlalchemy import event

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


async def count_queries(context, request):
    statements = []

    def record_statement(statement, **_):
        statements.append(statement)

    engine = context.engine.sync_engine
    event.listen(engine, "before_cursor_execute", record_statement, named=True)
    try:
        assert (await request)["failures"] == []
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)
    return len(statements)


async def test_query_count_does_not_depend_on_file_count(client, context, folder):
    query_counts = []
    for names in ("a", "bcdef"):
        ids = [(await client.upload_file(name, b""))["id"] for name in names]
        query_counts.append(
            [
                await count_queries(context, move_items(client, ids, folder)),
                await count_queries(context, client.post_json("/items/trash", ids=ids)),
                await count_queries(context, client.post_json("/items/restore", ids=ids)),
            ]
        )

    assert query_counts[0] == query_counts[1]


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


async def test_second_file_with_the_same_name_is_refused(client, folder, file_ids):
    source = await client.create_folder("Source")
    conflicting_file = await client.upload_file("A.BIN", b"else", source["id"])

    result = await move_items(client, [file_ids[0], conflicting_file["id"]], folder)

    assert list_failures(result) == [(conflicting_file["id"], "name_conflict")]


async def test_numbered_copy_occupies_its_name(client, folder, file_ids):
    await client.upload_file("a.bin", b"else", folder["id"])
    copy = await client.upload_file("a (1).bin", b"copy")

    await move_items(client, [file_ids[0], copy["id"]], folder, conflictStrategy="rename")

    assert await client.list_names(folder["id"]) == ["a.bin", "a (1).bin", "a (1) (1).bin"]


@pytest.mark.parametrize("is_id_order_reversed", [False, True])
async def test_name_that_an_earlier_change_vacated_is_free(client, is_id_order_reversed):
    folders = [await client.create_folder(name) for name in "ABC"]
    files = [await client.upload_file("a.bin", b"", folder["id"]) for folder in folders[:2]]
    first, second = sorted(files, key=lambda file: file["id"], reverse=is_id_order_reversed)
    changes = [
        {"id": first["id"], "parentId": folders[2]["id"]},
        {"id": second["id"], "parentId": first["folderId"]},
    ]

    assert list_failures(await client.patch_json("/items", changes=changes)) == []


async def test_opposite_moves_create_no_cycle(client, folder):
    other = await client.create_folder("Other")
    changes = [
        {"id": folder["id"], "parentId": other["id"]},
        {"id": other["id"], "parentId": folder["id"]},
    ]

    result = await client.patch_json("/items", changes=changes)

    assert list_failures(result) == [(other["id"], "invalid_move")]


async def test_repeated_id_is_trashed_once(client, file_ids):
    await client.post_json("/items/trash", ids=[file_ids[0]] * 2)

    assert (await client.get_json(f"/folders/{client.root_folder_id}"))["itemCount"] == 1


async def test_repeated_id_is_restored_once(client, file_ids):
    await client.post_json("/items/trash", ids=file_ids)

    await client.post_json("/items/restore", ids=[file_ids[0]] * 2)

    assert (await client.get_json(f"/folders/{client.root_folder_id}"))["itemCount"] == 1


async def test_restored_files_with_the_same_name_are_numbered(client):
    item_ids = []
    for _ in range(2):
        item_ids.append((await client.upload_file("a.bin", b""))["id"])
        await client.delete(f"/files/{item_ids[-1]}")

    await client.post_json("/items/restore", ids=item_ids)

    assert await client.list_names() == ["a.bin", "a (1).bin"]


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


async def test_file_is_restored_into_a_subfolder_of_the_same_batch(client, folder):
    subfolder = await client.create_folder("2026", folder["id"])
    file = await client.upload_file("a.bin", b"data", subfolder["id"])
    await client.post_json("/items/trash", ids=[file["id"], folder["id"]])

    await client.post_json("/items/restore", ids=[folder["id"], file["id"]])

    assert await client.list_names(subfolder["id"]) == ["a.bin"]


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
