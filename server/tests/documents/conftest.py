from uuid import UUID

import pytest

from kastl.accounts.service import unwrap_user_key
from kastl.documents.derived_blobs import read_page_texts
from kastl.drive.models import DriveItem


@pytest.fixture
def process_file(client, run_tasks):
    """`await process_file(name, content)` uploads a file and returns it once it is processed."""

    async def process_file(name, content):
        file = await client.upload_file(name, content)
        await run_tasks()
        return await client.get_json(f"/files/{file['id']}")

    return process_file


@pytest.fixture
def load_item(context):
    async def load_item(file):
        async with context.create_session() as session:
            return await session.get_one(DriveItem, UUID(file["id"]))

    return load_item


@pytest.fixture
def load_page_texts(context, user, load_item):
    async def load_page_texts(file):
        item = await load_item(file)
        assert item.skip_reason is None
        return read_page_texts(context.blob_store, unwrap_user_key(context, user), item)

    return load_page_texts


@pytest.fixture
def extract_page_texts(process_file, load_page_texts):
    async def extract_page_texts(name, content):
        return await load_page_texts(await process_file(name, content))

    return extract_page_texts
