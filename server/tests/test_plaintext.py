"""Content that has passed through the real processes is stored nowhere in plaintext."""

import base64
from uuid import uuid4

import psycopg
import pytest
from psycopg.sql import SQL, Identifier

from dev.chat_client import ask_question, create_hub_chat
from dev.installation import run_installation
from dev.samples.office import build_docx, build_xlsx
from dev.samples.pdfs import build_scanned_pdf

# In lower case and without a suffix, so that the search index would hold it unchanged.
MARKER = "zeppelinquark"
SENTENCE = f"The code word of the archive is {MARKER} until further notice."
FOLDER_NAME = uuid4().hex
# Compression hides the marker inside these formats, so their headers count as plaintext too.
FORMAT_HEADERS = (b"%PDF-1.", b"\x00\x10JFIF\x00", b"\x89PNG\r\n", b"[Content_Types].xml")


def list_encodings(value):
    """Base64 has one form for each offset of `value` within a group of three bytes."""
    base64_forms = [base64.b64encode(value[offset:])[:-4] for offset in range(3)]
    return [value, value.hex().encode(), *(form for form in base64_forms if len(form) >= 8)]


def find_plaintext(data):
    values = [
        *(MARKER.encode(name) for name in ("utf-8", "utf-16-le", "utf-32-le")),
        *FORMAT_HEADERS,
    ]
    return [form for value in values for form in list_encodings(value) if form in data]


def list_files(directory):
    return [path for path in directory.rglob("*") if path.is_file()]


def dump_tables(installation, name_pattern):
    with psycopg.connect(installation.database_url) as connection:
        query = "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename LIKE %s"
        return "\n".join(
            row
            for (name,) in connection.execute(query, [name_pattern])
            for (row,) in connection.execute(
                SQL("SELECT t::text FROM {} t").format(Identifier(name))
            )
        ).encode()


async def use_marked_content(client):
    """Upload, search, ask, export and share. Return the URL of the link."""
    folder = await client.create_folder(FOLDER_NAME)
    contents_by_name = {
        "Notes.txt": SENTENCE.encode(),
        "Letter.docx": build_docx([SENTENCE]),
        "Table.xlsx": build_xlsx([["Item", "Amount"], [MARKER, 1]]),
        "Scan.pdf": build_scanned_pdf([SENTENCE]),
    }
    for name, content in contents_by_name.items():
        await client.upload_file(name, content, folder["id"])
    chat = await create_hub_chat(client, folder["id"])
    hits = (await client.get_json("/search", query=MARKER))["items"]
    assert {hit["name"] for hit in hits if MARKER in hit["snippet"]} == set(contents_by_name)

    answer = await ask_question(client, chat["id"], f"Is {MARKER} the code word?", webSearch=True)
    assert MARKER in answer["text"]
    link = await client.post_json("/share-links", targetType="answer", targetId=answer["id"])
    for url in (
        link["url"],
        f"/citations/{answer['citations'][0]['id']}/preview",
        *(f"/messages/{answer['id']}/export?format={name}" for name in ("pdf", "docx", "xlsx")),
    ):
        (await client.get(url)).raise_for_status()
    return link["url"]


@pytest.fixture(scope="module")
def installation():
    with run_installation() as installation:
        yield installation


@pytest.fixture(scope="module", autouse=True)
async def private_values(installation):
    """The names and tokens that the requests contained."""
    async with installation.create_client() as client:
        user = await installation.log_in_to_new_account(client)
        link_token = (await use_marked_content(client)).rpartition("/")[2]
        access_token = client.headers["Authorization"].removeprefix("Bearer ")
    installation.stop_processes()
    return [MARKER, FOLDER_NAME, "Letter.docx", user.email, link_token, access_token]


def test_database_has_no_plaintext(installation):
    dump = dump_tables(installation, "%")

    assert FOLDER_NAME.encode() in dump
    assert find_plaintext(dump) == []


def test_broker_messages_have_no_plaintext(installation):
    # The PostgreSQL transport keeps delivered messages.
    messages = dump_tables(installation, "kombu_message")

    assert b"documents.process_file" in messages
    assert find_plaintext(messages) == []


def test_storage_has_no_plaintext(installation):
    paths = list_files(installation.storage_directory)

    assert {"content", "preview", "text", "index"} <= {path.name for path in paths}
    assert find_plaintext(b"".join(path.read_bytes() for path in paths)) == []


def test_temporary_directory_has_no_file(installation):
    assert list_files(installation.temporary_directory) == []


def test_logs_have_no_content_name_or_token(installation, private_values):
    logs = installation.read_all_logs()

    assert "route=show_shared_target" in logs
    assert [value for value in private_values if value in logs] == []
