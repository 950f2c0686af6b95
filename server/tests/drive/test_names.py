import unicodedata

import pytest

from tests.assertions import assert_error


async def upload_copy(client, name):
    upload = (await client.create_upload(name, 0, conflictStrategy="rename")).json()
    return await client.post_json(f"/uploads/{upload['id']}/complete")


@pytest.mark.parametrize(
    "name", [unicodedata.normalize("NFD", "Müller.pdf"), "MÜLLER.pdf", " Müller.pdf "]
)
async def test_names_conflict_regardless_of_case_and_unicode_form(client, name):
    await client.upload_file("Müller.pdf", b"")

    assert_error(await client.create_upload(name, 0), 409, "name_conflict")


async def test_file_and_folder_share_namespace(client):
    await client.create_folder("Belege")

    assert_error(await client.create_upload("Belege", 0), 409, "name_conflict")


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Müller.pdf", "Müller (1).pdf"),
        ("backup.tar.gz", "backup (1).tar.gz"),
        (".profile", ".profile (1)"),
        pytest.param("ü" * 251 + ".pdf", "ü" * 247 + " (1).pdf", id="255_characters"),
    ],
)
async def test_rename_strategy_numbers_the_copy(client, name, expected):
    await client.upload_file(name, b"")

    assert (await upload_copy(client, name))["name"] == expected


async def test_rename_strategy_uses_first_free_number(client):
    for name in ("a.pdf", "a (1).pdf", "a (3).pdf"):
        await client.upload_file(name, b"")

    assert (await upload_copy(client, "a.pdf"))["name"] == "a (2).pdf"


@pytest.mark.parametrize("name", ["", "  ", "..", "a/b", "a\x00b", "a\nb", "a" * 256])
async def test_invalid_name_is_rejected(client, name):
    response = await client.post("/folders", json={"parentId": client.root_folder_id, "name": name})

    assert_error(response, 422, "invalid_name")


async def test_rename_can_change_only_the_case(client):
    folder = await client.create_folder("belege")

    await client.patch_json(f"/folders/{folder['id']}", name="Belege")

    assert await client.list_names() == ["Belege"]
