"""Maintenance of a user's shards. Every shard is built from the stored page texts of its files."""

import asyncio
import logging
from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlmodel import col, delete, func, insert, select, update

from kastl.accounts.models import User
from kastl.accounts.service import lock_user, unwrap_user_key
from kastl.context import AppContext
from kastl.database import DatabaseSession
from kastl.documents.derived_blobs import read_page_texts
from kastl.drive.changes import publish_item_change
from kastl.drive.models import DriveItem, IndexState, SkipReason
from kastl.drive.queries import match_any_id
from kastl.search.jobs import IS_READY_TO_INDEX, IndexJob, find_next_job
from kastl.search.models import IndexEntry, IndexShard
from kastl.search.shard import FORMAT_VERSION, build_shard, serialize_shard
from kastl.search.shard_store import get_shard_blob_id
from kastl.storage.encryption import DecryptionError
from kastl.storage.models import BlobDeletion
from kastl.storage.service import schedule_blob_deletion
from kastl.tasks import run_task

logger = logging.getLogger(__name__)

# Without this delay, a series of uploads writes one shard for nearly every file.
BATCH_DELAY_SECONDS = 0.5


def read_available_texts(
    context: AppContext, user: User, files: Sequence[DriveItem]
) -> dict[UUID, list[str]]:
    """Omit a file whose text is gone or corrupted, so that it does not block the others."""
    user_key = unwrap_user_key(context, user)
    texts_by_file_id = {}
    for file in files:
        try:
            texts_by_file_id[file.id] = read_page_texts(context.blob_store, user_key, file)
        except (FileNotFoundError, DecryptionError):
            logger.warning("page texts are unreadable: file_id=%s", file.id)
    return texts_by_file_id


async def insert_shard(
    context: AppContext,
    session: DatabaseSession,
    locked_user: User,
    shard_id: UUID,
    data: memoryview,
) -> None:
    await asyncio.to_thread(
        context.blob_store.write_blob,
        get_shard_blob_id(locked_user.id, shard_id),
        unwrap_user_key(context, locked_user),
        data,
    )
    session.add(
        IndexShard(
            id=shard_id, user_id=locked_user.id, format_version=FORMAT_VERSION, size_bytes=len(data)
        )
    )


async def insert_entries(session: DatabaseSession, shard_id: UUID, file_ids: list[UUID]) -> None:
    """Replace earlier entries of `file_ids`. A file purged during the job gets a null entry."""
    select_existing_ids = select(DriveItem.id).where(match_any_id(col(DriveItem.id), file_ids))
    await session.exec(
        update(IndexEntry)
        .where(col(IndexEntry.file_id).in_(select_existing_ids))
        .values(file_id=None)
    )
    existing_ids = set(await session.exec(select_existing_ids))
    rows = [
        {
            "shard_id": shard_id,
            "file_index": file_index,
            "file_id": file_id if file_id in existing_ids else None,
        }
        for file_index, file_id in enumerate(file_ids)
    ]
    await session.exec(insert(IndexEntry), params=rows)


async def update_index_states(
    session: DatabaseSession, job: IndexJob, readable_ids: set[UUID]
) -> None:
    new_ids = {file.id for file in job.new_files}
    unreadable_ids = {file.id for file in job.indexed_files} - readable_ids
    statement = select(DriveItem).where(
        match_any_id(col(DriveItem.id), new_ids | unreadable_ids),
        match_any_id(col(DriveItem.id), unreadable_ids) | IS_READY_TO_INDEX,
    )
    for file in (await session.exec(statement)).all():
        if file.id in readable_ids:
            file.index_state = IndexState.DONE
        else:
            file.index_state, file.skip_reason = IndexState.SKIPPED, SkipReason.PROCESSING_FAILED
        publish_item_change(session, file)


async def run_job(context: AppContext, user: User, job: IndexJob) -> None:
    files = [*job.indexed_files, *job.new_files]
    texts = await asyncio.to_thread(read_available_texts, context, user, files)
    data = serialize_shard(await asyncio.to_thread(build_shard, texts))
    shard_id = uuid4()
    async with context.create_session() as session:
        # Removes the blob if the process dies before the second commit.
        session.add(BlobDeletion(user_id=user.id, resource_id=shard_id))
        await session.commit()

        locked_user = await lock_user(session, user.id)
        cancellation = delete(BlobDeletion).where(col(BlobDeletion.resource_id) == shard_id)
        if (await session.exec(cancellation)).rowcount == 0:
            # The deletion already ran, so it no longer guards the blob. The caller repeats the job.
            return
        replaced_ids = job.replaced_shard_ids
        await session.exec(delete(IndexShard).where(match_any_id(col(IndexShard.id), replaced_ids)))
        await schedule_blob_deletion(context.task_queue, session, user.id, replaced_ids)
        if texts:
            await insert_shard(context, session, locked_user, shard_id, data)
            await insert_entries(session, shard_id, list(texts))
        await update_index_states(session, job, set(texts))
        await session.commit()
    await run_task(context, "hubs.refresh_hubs", user.id)


async def update_index(context: AppContext, user_id: UUID) -> None:
    """Run jobs until none is left, or return at once if another worker is running them.

    The lock holder looks for a job again after releasing the lock, so none is missed.
    """
    lock_key = func.hashtextextended(f"search-index:{user_id}", 0)
    are_files_arriving = False
    while True:
        async with context.create_session() as lock_session:
            if not await lock_session.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
                return
            if are_files_arriving:
                await asyncio.sleep(BATCH_DELAY_SECONDS)
            user = await lock_session.get(User, user_id)
            if user and (job := await find_next_job(context, user_id)):
                await run_job(context, user, job)
        if (next_job := await find_next_job(context, user_id)) is None:
            return
        are_files_arriving = bool(next_job.new_files)
