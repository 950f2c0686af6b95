import pytest

from tests.assertions import assert_error


async def test_names_sort_naturally_with_umlauts_at_their_base_letter(client):
    expected = ["Apfel", "Ärzte", "beleg 2", "Beleg 10", "Österreich", "Zins"]
    for name in reversed(expected):
        await client.create_folder(name)

    assert await client.list_names() == expected


@pytest.mark.parametrize(
    ("sort", "order", "expected"),
    [
        ("name", "desc", ["Folder", "c", "b", "a"]),
        ("size", "asc", ["Folder", "c", "b", "a"]),
        ("date", "desc", ["Folder", "c", "a", "b"]),
    ],
)
async def test_sorting_keeps_folders_first(client, sort, order, expected):
    await client.create_folder("Folder")
    for name, size_bytes in [("b", 2), ("a", 3), ("c", 1)]:
        await client.upload_file(name, bytes(size_bytes))

    assert await client.list_names(sort=sort, order=order) == expected


@pytest.mark.parametrize("sort", ["name", "date", "size"])
@pytest.mark.parametrize("order", ["asc", "desc"])
async def test_pages_contain_each_item_once(client, sort, order):
    for index in range(3):
        await client.create_folder(f"Folder {index}")
        await client.upload_file(f"{index}.bin", b"")
    path = f"/folders/{client.root_folder_id}/items"

    pages = [await client.get_json(path, sort=sort, order=order, limit=2)]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(await client.get_json(path, sort=sort, order=order, limit=2, cursor=cursor))

    names = [item["name"] for page in pages for item in page["items"]]
    assert names == await client.list_names(sort=sort, order=order)


async def test_invalid_cursor_is_rejected(client):
    response = await client.get(f"/folders/{client.root_folder_id}/items?cursor=abc")

    assert_error(response, 422, "invalid_request")


async def test_starred_list_covers_subfolders(client):
    folder = await client.create_folder("Contracts")
    file = await client.upload_file("lease.bin", b"", folder["id"])

    await client.patch_json(f"/files/{file['id']}", starred=True)

    assert [item["id"] for item in (await client.get_json("/starred"))["items"]] == [file["id"]]


async def test_folder_lists_ancestors_from_root(client):
    parent = await client.create_folder("Receipts")
    child = await client.create_folder("Travel", parent["id"])

    ancestors = (await client.get_json(f"/folders/{child['id']}"))["ancestors"]

    assert [ancestor["name"] for ancestor in ancestors] == ["Drive", "Receipts"]


async def test_storage_usage_separates_trash_from_documents(client):
    await client.upload_file("notes.txt", b"notes")
    await client.delete(f"/files/{(await client.upload_file('old.txt', b'old'))['id']}")

    assert await client.get_json("/storage") == {
        "documentBytes": 5,
        "photoBytes": 0,
        "otherBytes": 0,
        "trashBytes": 3,
    }
