"""Stored files that no database row refers to."""

import asyncio
from uuid import UUID

from sqlalchemy import union_all
from sqlmodel import select

from kastl.context import AppContext
from kastl.database import DatabaseSession
from kastl.drive.models import DriveItem
from kastl.search.models import IndexShard
from kastl.storage.models import BlobDeletion
from kastl.uploads.models import Upload

REFERENCED_IDS = union_all(
    select(DriveItem.id),
    select(Upload.file_id),
    select(IndexShard.id),
    select(BlobDeletion.resource_id),
).subquery()


async def list_orphan_ids(context: AppContext) -> set[UUID]:
    """A row is committed before its blob is written, so the storage must be listed first."""
    stored_ids = await asyncio.to_thread(context.blob_store.list_resource_ids)
    async with context.create_session() as session:
        return stored_ids - set(await session.exec(select(REFERENCED_IDS.c.id)))


async def is_referenced(session: DatabaseSession, resource_id: UUID) -> bool:
    statement = select(REFERENCED_IDS.c.id).where(REFERENCED_IDS.c.id == resource_id)
    return await session.scalar(statement) is not None
