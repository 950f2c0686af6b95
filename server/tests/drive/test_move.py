import asyncio

from kastl.drive.service import MAX_FOLDER_DEPTH
from tests.assertions import assert_error


async def move_folder(client, folder, parent):
    return await client.patch(f"/folders/{folder['id']}", json={"parentId": parent["id"]})


async def create_nested_folders(client, name, depth):
    folders = [await client.create_folder(name)]
    while len(folders) < depth:
        folders.append(await client.create_folder(name, folders[-1]["id"]))
    return folders


async def test_opposite_concurrent_moves_create_no_cycle(client):
    first, second = await client.create_folder("A"), await client.create_folder("B")

    responses = await asyncio.gather(
        move_folder(client, first, second), move_folder(client, second, first)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert len(await client.list_names()) == 1


async def test_move_into_descendant_is_rejected(client):
    folders = await create_nested_folders(client, "A", 3)

    assert_error(await move_folder(client, folders[0], folders[-1]), 409, "invalid_move")


async def test_move_counts_depth_of_moved_subtree(client):
    deepest = (await create_nested_folders(client, "A", MAX_FOLDER_DEPTH - 1))[-1]
    subtree = await create_nested_folders(client, "B", 2)

    assert_error(await move_folder(client, subtree[0], deepest), 422, "folder_too_deep")


async def test_move_into_folder_of_other_user_is_rejected(client, other_client):
    folder = await client.create_folder("A")

    assert_error(
        await move_folder(client, folder, await other_client.create_folder("B")), 404, "not_found"
    )


async def test_move_onto_used_name_is_rejected(client):
    folder = await client.create_folder("A")
    await client.upload_file("a.bin", b"", folder["id"])
    file = await client.upload_file("a.bin", b"")

    response = await client.patch(f"/files/{file['id']}", json={"folderId": folder["id"]})

    assert_error(response, 409, "name_conflict")
