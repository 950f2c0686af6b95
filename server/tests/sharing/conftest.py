from datetime import timedelta
from uuid import UUID

import pytest

from kastl.columns import get_current_time
from kastl.sharing.models import ShareLink


@pytest.fixture
def create_link(client):
    async def create_link(target_type, target_id, **fields):
        return await client.post_json(
            "/share-links", targetType=target_type, targetId=str(target_id), **fields
        )

    return create_link


@pytest.fixture
def expire_link(session):
    async def expire_link(link):
        row = await session.get_one(ShareLink, UUID(link["id"]))
        row.expires_at = get_current_time() - timedelta(seconds=1)
        await session.commit()

    return expire_link


@pytest.fixture
async def file(client):
    return await client.upload_file("Lease.txt", b"Notice period")


@pytest.fixture
async def file_link(create_link, file):
    return await create_link("file", file["id"])
