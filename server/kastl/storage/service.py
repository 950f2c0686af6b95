"""Blob deletion that survives a crash between the commit and the file system operation."""

import asyncio
from collections.abc import Collection
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select

from kastl.database import DatabaseSession
from kastl.storage.blob_store import BlobStore
from kastl.storage.models import BlobDeletion
from kastl.task_queue import TaskQueue

DELETION_BATCH_SIZE = 500


async def schedule_blob_deletion(
    task_queue: TaskQueue, session: DatabaseSession, user_id: UUID, resource_ids: Collection[UUID]
) -> None:
    if not resource_ids:
        return
    rows = [{"user_id": user_id, "resource_id": resource_id} for resource_id in resource_ids]
    await session.exec(insert(BlobDeletion).on_conflict_do_nothing(), params=rows)
    task_queue.enqueue_task(session, "drive.delete_blobs")


async def delete_scheduled_blobs(session: DatabaseSession, blob_store: BlobStore) -> None:
    statement = select(BlobDeletion).limit(DELETION_BATCH_SIZE).with_for_update(skip_locked=True)
    while deletions := (await session.exec(statement)).all():
        for deletion in deletions:
            await asyncio.to_thread(
                blob_store.delete_resource, deletion.user_id, deletion.resource_id
            )
            await session.delete(deletion)
        await session.commit()
