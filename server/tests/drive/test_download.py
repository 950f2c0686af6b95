import os
from urllib.parse import unquote
from uuid import UUID

import pytest

from kastl.storage.blob_store import BlobId
from tests.assertions import assert_error

CONTENT = os.urandom(2_500_000)


@pytest.fixture
async def file(client):
    return await client.upload_file("a.bin", CONTENT)


@pytest.mark.parametrize(
    ("range_value", "start_offset", "end_offset"),
    [
        ("0-0", 0, 1),
        ("262000-1400000", 262_000, 1_400_001),
        ("2000000-", 2_000_000, 2_500_000),
        ("-10", 2_499_990, 2_500_000),
        ("5-9999999", 5, 2_500_000),
    ],
)
async def test_range_returns_requested_bytes(client, file, range_value, start_offset, end_offset):
    response = await client.get(
        f"/files/{file['id']}/content", headers={"Range": f"bytes={range_value}"}
    )

    assert response.status_code == 206
    assert response.headers["Content-Range"] == f"bytes {start_offset}-{end_offset - 1}/2500000"
    assert response.content == CONTENT[start_offset:end_offset]


async def test_range_past_end_is_rejected(client, file):
    response = await client.get(f"/files/{file['id']}/content", headers={"Range": "bytes=2500000-"})

    assert_error(response, 416, "range_not_satisfiable")


async def test_download_preserves_file_name(client):
    name = 'Müller "Büro" 20% € 📎.pdf'
    file = await client.upload_file(name, b"data")

    disposition = (await client.get(f"/files/{file['id']}/content")).headers["Content-Disposition"]

    assert unquote(disposition) == f"attachment; filename*=UTF-8''{name}"


async def test_truncated_blob_is_reported_as_corrupted(client, context, user, file):
    os.truncate(context.blob_store.get_path(BlobId(user.id, UUID(file["id"]), "content")), 1000)

    assert_error(await client.get(f"/files/{file['id']}/content"), 500, "file_corrupted")


async def test_download_holds_no_connection_while_it_reads(client, context, monkeypatch):
    file = await client.upload_file("a.bin", b"data")
    open_blob = context.blob_store.open_blob
    connection_counts = []

    def count_connections(*arguments):
        pools = (context.engine.pool, context.read_engine.pool)
        connection_counts.append(sum(pool.checkedout() for pool in pools))
        return open_blob(*arguments)

    monkeypatch.setattr(context.blob_store, "open_blob", count_connections)

    await client.get(f"/files/{file['id']}/content")

    assert connection_counts == [0]
