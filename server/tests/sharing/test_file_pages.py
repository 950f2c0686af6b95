import re

import pytest

from dev.samples.images import build_text_image
from dev.samples.pdfs import build_text_pdf

ROUTE_TEMPLATES = [
    "",
    "/{id}",
    "/{id}/download",
    "/{id}/preview",
    "/{id}/thumbnail",
    "/{id}/pages/1",
    "/invalid-id",
    "/{id}/unknown",
]


@pytest.fixture
def assert_link_not_found(anonymous_client):
    async def assert_link_not_found(link):
        expected = await anonymous_client.get("/s/unknown")
        assert "not found" in expected.text
        for template in ROUTE_TEMPLATES:
            url = link["url"] + template.format(id=link["targetId"])
            response = await anonymous_client.get(url, headers={"Range": "bytes=0-3"})
            assert (response.status_code, response.headers, response.text) == (
                404,
                expected.headers,
                expected.text,
            )

    return assert_link_not_found


async def test_page_links_to_the_download(anonymous_client, file_link):
    page = await anonymous_client.get(file_link["url"])
    [download_url] = re.findall(r'href="(/s/[^"]+)"', page.text)
    assert (await anonymous_client.get(download_url)).content == b"Notice period"


async def test_download_supports_a_range(anonymous_client, file, file_link):
    url = f"{file_link['url']}/{file['id']}/download"
    response = await anonymous_client.get(url, headers={"Range": "bytes=7-"})
    assert (response.status_code, response.content) == (206, b"period")


@pytest.mark.parametrize(
    ("name", "content", "image_count"),
    [
        ("Lease.pdf", build_text_pdf(["First page", "Second page"]), 2),
        ("Photo.jpg", build_text_image("Receipt"), 1),
    ],
    ids=["pdf", "image"],
)
async def test_preview_consists_of_images(
    client, anonymous_client, create_link, run_tasks, name, content, image_count
):
    link = await create_link("file", (await client.upload_file(name, content))["id"])
    await run_tasks()
    page = await anonymous_client.get(link["url"])
    images = [await anonymous_client.get(url) for url in re.findall(r'src="(/s/[^"]+)"', page.text)]
    assert [image.headers["Content-Type"] for image in images] == ["image/jpeg"] * image_count


async def test_page_is_private(anonymous_client, file_link):
    headers = (await anonymous_client.get(file_link["url"])).headers
    assert headers["Cache-Control"] == "no-store"
    assert headers["Referrer-Policy"] == "no-referrer"
    assert "noindex" in headers["X-Robots-Tag"]


async def test_chosen_language_is_kept_without_a_cookie(anonymous_client, file_link):
    response = await anonymous_client.get(file_link["url"], params={"lang": "de"})
    assert "Herunterladen" in response.text
    assert "/download?lang=de" in response.text
    assert "Set-Cookie" not in response.headers


async def test_revoked_link_is_not_found(client, file_link, assert_link_not_found):
    await client.delete(f"/share-links/{file_link['id']}")
    await assert_link_not_found(file_link)


async def test_expired_link_is_not_found(file_link, expire_link, assert_link_not_found):
    await expire_link(file_link)
    await assert_link_not_found(file_link)


async def test_link_does_not_pass_to_a_new_file_of_the_same_name(
    client, file, file_link, assert_link_not_found
):
    await client.delete(f"/files/{file['id']}")
    await client.upload_file(file["name"], b"Confidential")
    await assert_link_not_found(file_link)


async def test_link_to_a_file_in_a_trashed_folder_is_not_found(
    client, file, file_link, assert_link_not_found
):
    folder = await client.create_folder("Archive")
    await client.patch_json(f"/files/{file['id']}", folderId=folder["id"])
    await client.delete(f"/folders/{folder['id']}")
    await assert_link_not_found(file_link)


@pytest.mark.parametrize("name", ["page.html", "drawing.svg"])
async def test_active_content_is_a_sandboxed_attachment(
    client, anonymous_client, create_link, name
):
    file = await client.upload_file(name, b"<svg><script>alert(1)</script></svg>")
    link = await create_link("file", file["id"])
    headers = (await anonymous_client.get(f"{link['url']}/{file['id']}/download")).headers
    assert headers["Content-Disposition"].startswith("attachment")
    assert "sandbox" in headers["Content-Security-Policy"]


async def test_missing_blob_gives_an_error_page(context, user, anonymous_client, file, file_link):
    context.blob_store.delete_user(user.id)
    response = await anonymous_client.get(f"{file_link['url']}/{file['id']}/download")
    assert "Something went wrong" in response.text
