from datetime import timedelta

import pytest
from sqlmodel import col, update

from kastl.drive.models import DriveItem
from tests.assertions import assert_error


async def list_trash_names(client):
    return [item["name"] for item in (await client.get_json("/trash"))["items"]]


@pytest.fixture
async def nested_trash(client):
    """Trashes A/2024, which holds one file, and then A."""
    parent = await client.create_folder("A")
    child = await client.create_folder("2024", parent["id"])
    await client.upload_file("a.bin", b"data", child["id"])
    await client.delete(f"/folders/{child['id']}")
    await client.delete(f"/folders/{parent['id']}")
    return parent, child


async def test_restore_keeps_folder_and_star(client):
    folder = await client.create_folder("A")
    file = await client.upload_file("a.bin", b"", folder["id"])
    await client.patch_json(f"/files/{file['id']}", starred=True)
    await client.delete(f"/files/{file['id']}")

    restored = await client.post_json(f"/trash/{file['id']}/restore")

    assert (restored["folderId"], restored["starred"]) == (folder["id"], True)


async def test_restore_after_folder_rename_and_name_reuse_keeps_both_files(client):
    folder = await client.create_folder("A")
    file = await client.upload_file("a.bin", b"old", folder["id"])
    await client.delete(f"/files/{file['id']}")
    await client.patch_json(f"/folders/{folder['id']}", name="B")
    await client.upload_file("a.bin", b"new", folder["id"])

    await client.post_json(f"/trash/{file['id']}/restore")

    assert await client.list_names(folder["id"]) == ["a.bin", "a (1).bin"]


async def test_restore_child_before_parent_uses_root(client, nested_trash):
    for folder in reversed(nested_trash):
        await client.post_json(f"/trash/{folder['id']}/restore")

    assert await client.list_names() == ["2024", "A"]


async def test_restore_parent_before_child_rebuilds_tree(client, nested_trash):
    for folder in nested_trash:
        await client.post_json(f"/trash/{folder['id']}/restore")

    assert await client.list_names(nested_trash[0]["id"]) == ["2024"]


async def test_purge_parent_keeps_separately_trashed_child(client, nested_trash):
    parent, child = nested_trash

    await client.delete(f"/trash/{parent['id']}")
    await client.post_json(f"/trash/{child['id']}/restore")

    assert await client.list_names(child["id"]) == ["a.bin"]


async def test_purge_child_keeps_parent(client, nested_trash):
    await client.delete(f"/trash/{nested_trash[1]['id']}")

    assert await list_trash_names(client) == ["A"]


async def test_trash_pages_continue_from_newest_to_oldest(client, nested_trash):
    first_page = await client.get_json("/trash", limit=1)
    second_page = await client.get_json("/trash", limit=1, cursor=first_page["nextCursor"])

    assert [item["name"] for item in first_page["items"] + second_page["items"]] == ["A", "2024"]


async def test_empty_trash_frees_quota_and_blobs(client, context, nested_trash, run_tasks):
    await client.delete("/trash")
    await run_tasks()

    assert (await client.get_json("/me"))["storageUsedBytes"] == 0
    assert list(context.settings.storage_directory.rglob("content")) == []


@pytest.mark.parametrize(("age_days", "expected"), [(29, ["A", "2024"]), (31, [])])
async def test_periodic_purge_applies_after_30_days(
    client, session, nested_trash, run_tasks, age_days, expected
):
    await session.exec(
        update(DriveItem).values(trashed_at=col(DriveItem.trashed_at) - timedelta(days=age_days))
    )
    await session.commit()

    await run_tasks("drive.purge_expired_trash")

    assert await list_trash_names(client) == expected


async def test_file_in_trashed_folder_is_not_found(client):
    folder = await client.create_folder("A")
    file = await client.upload_file("a.bin", b"", folder["id"])

    await client.delete(f"/folders/{folder['id']}")

    assert_error(await client.get(f"/files/{file['id']}/content"), 404, "not_found")


async def test_purge_rejects_item_outside_trash(client):
    file = await client.upload_file("a.bin", b"")

    assert_error(await client.delete(f"/trash/{file['id']}"), 404, "not_found")


async def test_root_folder_cannot_be_trashed(client):
    assert_error(await client.delete(f"/folders/{client.root_folder_id}"), 422, "invalid_request")
