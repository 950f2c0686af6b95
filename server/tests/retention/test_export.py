import json
import os
from io import BytesIO
from zipfile import ZipFile

import pytest

from dev.account_pages import submit_form
from tests.auth.browser import sign_in_and_confirm
from tests.auth.flows import EMAIL


@pytest.fixture
def download_archive(client, password):
    async def download_archive():
        await sign_in_and_confirm(client, password)
        return ZipFile(BytesIO((await submit_form(client, "/account/export")).content))

    return download_archive


async def test_files_keep_path_and_content(client, download_archive):
    content = os.urandom(3_000_000)
    folder = await client.create_folder("Büro")
    await client.upload_file("Müller 📎.bin", content, folder["id"])

    assert (await download_archive()).read("Drive/Büro/Müller 📎.bin") == content


async def test_trashed_files_with_same_name_are_both_included(client, download_archive):
    for content in (b"first", b"second"):
        file = await client.upload_file("Notes.bin", content)
        await client.delete(f"/files/{file['id']}")

    archive = await download_archive()

    assert {archive.read(f"Trash/{number}/Notes.bin") for number in (1, 2)} == {b"first", b"second"}


async def test_transcript_has_answer_and_source(client, create_content, download_archive):
    await create_content(client)

    transcript = (await download_archive()).read("Chats/0001 What is the deposit.txt").decode()

    assert "900 euros" in transcript
    assert "[1] Lease.pdf, page 1" in transcript


async def test_chat_title_cannot_change_directory(client, download_archive):
    chat = await client.post_json("/chats")
    await client.patch_json(f"/chats/{chat['id']}", title="../Umsatz 2026/27")

    assert "Chats/0001 Umsatz 2026 27.json" in (await download_archive()).namelist()


async def test_account_details_include_profile(download_archive):
    account = json.loads((await download_archive()).read("account.json"))

    assert account["profile"]["email"] == EMAIL


async def test_data_of_other_users_is_excluded(other_client, create_content, download_archive):
    await create_content(other_client)

    assert (await download_archive()).namelist() == ["account.json", "Drive/"]
