import re
from functools import partial
from io import BytesIO
from zipfile import ZipFile

import pytest

from kastl.drive.listing import ListOptions
from kastl.sharing import public_router


@pytest.fixture
async def folder(client):
    return await client.create_folder("Receipts", (await client.create_folder("Private"))["id"])


@pytest.fixture
async def folder_url(create_link, folder):
    return (await create_link("folder", folder["id"]))["url"]


@pytest.fixture
async def nested_file(client, folder):
    subfolder = await client.create_folder("März", folder["id"])
    return await client.upload_file("Taxi.txt", b"24 EUR", subfolder["id"])


async def test_subfolder_page_lists_its_files(anonymous_client, folder_url, nested_file):
    assert (
        "Taxi.txt" in (await anonymous_client.get(f"{folder_url}/{nested_file['folderId']}")).text
    )


async def test_breadcrumb_starts_at_the_shared_folder(anonymous_client, folder_url, nested_file):
    page = await anonymous_client.get(f"{folder_url}/{nested_file['id']}")
    assert re.findall(r'<a href="/s/[^"]+">(.+?)</a>', page.text) == ["Receipts", "März"]


async def test_long_list_links_to_its_next_page(
    client, anonymous_client, folder, folder_url, nested_file, monkeypatch
):
    monkeypatch.setattr(public_router, "ListOptions", partial(ListOptions, limit=1))
    await client.upload_file("Hotel.txt", b"90 EUR", folder["id"])
    first_page = await anonymous_client.get(folder_url)
    [next_url] = re.findall(r'rel="next" href="([^"]+)"', first_page.text)
    assert "Hotel.txt" in (await anonymous_client.get(next_url)).text


async def test_file_outside_the_folder_is_not_found(anonymous_client, folder_url, file):
    assert (await anonymous_client.get(f"{folder_url}/{file['id']}/download")).status_code == 404


async def test_parent_folder_is_not_found(anonymous_client, folder, folder_url):
    assert (await anonymous_client.get(f"{folder_url}/{folder['parentId']}")).status_code == 404


async def test_file_in_a_trashed_subfolder_is_not_found(
    client, anonymous_client, folder_url, nested_file
):
    await client.delete(f"/folders/{nested_file['folderId']}")
    response = await anonymous_client.get(f"{folder_url}/{nested_file['id']}/download")
    assert response.status_code == 404


async def test_markup_in_a_name_is_escaped(client, anonymous_client, folder, folder_url):
    await client.upload_file('"><script>alert(1)', b"x", folder["id"])
    page = await anonymous_client.get(folder_url)
    assert "&lt;script&gt;" in page.text
    assert "<script" not in page.text


async def test_folder_downloads_as_an_archive(
    client, anonymous_client, folder, folder_url, nested_file
):
    await client.upload_file("..\\empty.txt", b"", folder["id"])
    response = await anonymous_client.get(f"{folder_url}/{folder['id']}/download")
    with ZipFile(BytesIO(response.content)) as archive:
        contents = {name: archive.read(name) for name in archive.namelist()}
    assert contents == {
        "Receipts/": b"",
        "Receipts/..＼empty.txt": b"",
        "Receipts/März/": b"",
        "Receipts/März/Taxi.txt": b"24 EUR",
    }
