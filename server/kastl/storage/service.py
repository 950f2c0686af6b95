"""Blob deletion that survives a crash between the commit and the file system operation."""

import asyncio
import logging
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, func, literal
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select

from kastl.database import DatabaseSession
from kastl.storage.blob_store import BlobStore
from kastl.storage.models import BlobDeletion
from kastl.task_queue import TaskQueue

logger = logging.getLogger(__name__)

DELETION_BATCH_SIZE = 500


async def schedule_blob_deletion(
    task_queue: TaskQueue, session: DatabaseSession, user_id: UUID, resource_ids: Collection[UUID]
) -> None:
    if not resource_ids:
        return
    rows = select(literal(user_id), func.unnest(literal(list(resource_ids), ARRAY(Uuid))))
    statement = insert(BlobDeletion).from_select(["user_id", "resource_id"], rows)
    await session.exec(statement.on_conflict_do_nothing())
    task_queue.enqueue_task(session, "drive.delete_blobs")


async def delete_scheduled_blobs(session: DatabaseSession, blob_store: BlobStore) -> None:
    """A resource that cannot be deleted stays scheduled, and does not block the others."""
    statement = (
        select(BlobDeletion)
        .order_by(col(BlobDeletion.resource_id))
        .limit(DELETION_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    next_batch = statement
    while deletions := (await session.exec(next_batch)).all():
        for deletion in deletions:
            try:
                await asyncio.to_thread(
                    blob_store.delete_resource, deletion.user_id, deletion.resource_id
                )
            except OSError:
                logger.exception("deletion failed: resource_id=%s", deletion.resource_id)
            else:
                await session.delete(deletion)
        await session.commit()
        next_batch = statement.where(BlobDeletion.resource_id > deletions[-1].resource_id)
