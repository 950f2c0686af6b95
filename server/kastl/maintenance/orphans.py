"""Stored files that no database row refers to."""

import asyncio
import time
from collections.abc import Collection
from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from sqlalchemy import union_all
from sqlmodel import select

from kastl.context import AppContext
from kastl.database import DatabaseSession
from kastl.drive.models import DriveItem
from kastl.search.models import IndexShard
from kastl.storage.blob_store import TEMPORARY_SUFFIX, BlobStore
from kastl.storage.models import BlobDeletion
from kastl.uploads.models import Upload

# <user id>/<first two digits of the resource id>/<resource id>
RESOURCE_PATTERN = "*-*/??/*-*"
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


def delete_orphans(blob_store: BlobStore, orphan_ids: Collection[UUID]) -> None:
    for directory in blob_store.root_directory.glob(RESOURCE_PATTERN):
        user_id, resource_id = UUID(directory.parts[-3]), UUID(directory.name)
        if resource_id in orphan_ids:
            blob_store.delete_resource(user_id, resource_id)


def delete_temporary_files(blob_store: BlobStore, min_age: timedelta) -> None:
    """Delete the ciphertext that a process leaves when it is killed inside `write_blob`."""
    for path in blob_store.root_directory.glob(f"{RESOURCE_PATTERN}/*{TEMPORARY_SUFFIX}"):
        with suppress(FileNotFoundError):
            if time.time() - path.stat().st_mtime >= min_age.total_seconds():
                path.unlink()
