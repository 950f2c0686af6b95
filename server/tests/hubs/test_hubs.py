import pytest

from tests.assertions import assert_error


async def list_hub_names(client, **params):
    return [hub["name"] for hub in (await client.get_json("/hubs", **params))["items"]]


async def test_new_hub_is_indexing(client, folder, upload_pdf):
    await upload_pdf("a.pdf")

    hub = await client.post_json("/hubs", folderId=folder["id"])

    assert (hub["state"], hub["indexedFiles"], hub["totalFiles"]) == ("indexing", 0, 1)


async def test_hub_counts_files_and_pages_of_subfolders(client, folder, upload_pdf, index_hub):
    subfolder = await client.create_folder("2024", folder["id"])
    await upload_pdf("a.pdf", page_count=2)
    await upload_pdf("b.pdf", page_count=3, folder_id=subfolder["id"])

    hub = await index_hub()

    assert (hub["state"], hub["indexedFiles"], hub["pageCount"]) == ("ready", 2, 5)


async def test_hub_of_empty_folder_is_ready(index_hub):
    assert (await index_hub())["state"] == "ready"


async def test_folder_is_marked_as_hub(client, folder, index_hub):
    await index_hub()

    assert (await client.get_json(f"/folders/{folder['id']}"))["isHub"]


async def test_repeated_creation_returns_the_existing_hub(client, folder, index_hub):
    hub = await index_hub()

    assert await client.post_json("/hubs", folderId=folder["id"]) == hub


async def test_file_cannot_become_a_hub(client, upload_pdf):
    file = await upload_pdf("a.pdf")

    assert_error(await client.post("/hubs", json={"folderId": file["id"]}), 404, "not_found")


async def test_hub_has_the_current_name_of_its_folder(client, folder, index_hub):
    await index_hub()

    await client.patch_json(f"/folders/{folder['id']}", name="Leases")

    assert await list_hub_names(client) == ["Leases"]


async def test_hubs_are_paginated_by_name(client):
    for name in ("C", "A", "B"):
        await client.post_json("/hubs", folderId=(await client.create_folder(name))["id"])

    first_page = await client.get_json("/hubs", limit=2)

    assert [hub["name"] for hub in first_page["items"]] == ["A", "B"]
    assert await list_hub_names(client, cursor=first_page["nextCursor"]) == ["C"]


async def test_removed_hub_leaves_a_plain_folder(client, folder, upload_pdf, index_hub):
    await upload_pdf("a.pdf")
    hub = await index_hub()

    await client.delete(f"/hubs/{hub['id']}")

    assert await list_hub_names(client) == []
    assert not (await client.get_json(f"/folders/{folder['id']}"))["isHub"]
    assert await client.list_names(folder["id"]) == ["a.pdf"]


async def test_hub_of_trashed_folder_is_hidden(client, folder, index_hub):
    hub = await index_hub()

    await client.delete(f"/folders/{folder['id']}")

    assert await list_hub_names(client) == []
    assert_error(await client.get(f"/hubs/{hub['id']}"), 404, "not_found")


async def test_hub_returns_with_its_restored_folder(client, folder, index_hub):
    await index_hub()
    await client.delete(f"/folders/{folder['id']}")

    await client.post_json(f"/trash/{folder['id']}/restore")

    assert await list_hub_names(client) == ["Contracts"]


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("DELETE", ""), ("POST", "/retry")])
async def test_hub_of_another_user_is_not_found(other_client, index_hub, method, suffix):
    hub = await index_hub()

    response = await other_client.request(method, f"/hubs/{hub['id']}{suffix}")

    assert_error(response, 404, "not_found")


async def test_folder_of_another_user_cannot_become_a_hub(other_client, folder):
    response = await other_client.post("/hubs", json={"folderId": folder["id"]})

    assert_error(response, 404, "not_found")
