from io import BytesIO
from urllib.parse import unquote

import pytest
from openpyxl import load_workbook

from kastl.documents.file_types import MimeType
from tests.assertions import assert_error
from tests.sharing.answers import create_answer


@pytest.fixture
async def export_url(context, user):
    answer = await create_answer(context, user, "2.800 €", question="Miete 2026/27 fürs Büro?")
    return f"/messages/{answer.id}/export"


@pytest.mark.parametrize("export_format", ["pdf", "docx", "xlsx"])
async def test_export_has_its_type_and_the_chat_title_as_name(client, export_url, export_format):
    headers = (await client.get(export_url, params={"format": export_format})).headers
    assert headers["Content-Type"] == MimeType[export_format.upper()]
    assert unquote(headers["Content-Disposition"]).endswith(
        f"'Miete 2026 27 fürs Büro.{export_format}"
    )


async def test_export_follows_accept_language(client, export_url):
    response = await client.get(f"{export_url}?format=xlsx", headers={"Accept-Language": "de-AT"})
    assert load_workbook(BytesIO(response.content)).sheetnames == ["Antwort"]


async def test_unknown_format_is_rejected(client, export_url):
    assert_error(await client.get(f"{export_url}?format=odt"), 422, "invalid_request")


async def test_other_user_cannot_export_an_answer(other_client, export_url):
    assert_error(await other_client.get(f"{export_url}?format=pdf"), 404, "not_found")
