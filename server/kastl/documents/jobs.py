"""The life cycle of a processing job: enqueue, claim, heartbeat and recovery."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy.exc import SQLAlchemyError
from sqlmodel import col, func, select, update

from kastl.accounts.models import User
from kastl.accounts.service import unwrap_user_key
from kastl.columns import get_current_time
from kastl.context import AppContext
from kastl.database import DatabaseSession
from kastl.documents.derived_blobs import FileBlobs
from kastl.documents.file_types import CONVERTED_TYPES
from kastl.documents.models import Document, ProcessingStage
from kastl.drive.models import DriveItem, IndexState, PreviewState
from kastl.task_queue import QueueName

logger = logging.getLogger(__name__)

PROCESS_TASK_NAME = "documents.process_file"
HEARTBEAT_INTERVAL = timedelta(seconds=10)
HEARTBEAT_TIMEOUT = timedelta(seconds=45)
# A task that no worker has claimed by then may have been lost by the broker.
QUEUE_TIMEOUTS = {QueueName.DEFAULT: timedelta(minutes=1), QueueName.BULK: timedelta(minutes=5)}
# A user's further conversions are a backlog, which must not delay text PDFs.
MAX_DEFAULT_QUEUE_CONVERSION_COUNT = 4
RECOVERY_BATCH_SIZE = 200


@dataclass(frozen=True)
class ClaimedJob:
    document: Document
    file: DriveItem
    blobs: FileBlobs


async def select_queue(session: DatabaseSession, document: Document, file: DriveItem) -> QueueName:
    if document.is_prioritized:
        return QueueName.DEFAULT
    if document.stage is ProcessingStage.OCR:
        return QueueName.BULK
    if file.mime_type in CONVERTED_TYPES:
        statement = select(func.count()).where(
            # Of a batch, only the files that already have their job count.
            Document.file_id == DriveItem.id,
            DriveItem.user_id == file.user_id,
            DriveItem.index_state == IndexState.PENDING,
            DriveItem.preview_state == PreviewState.PENDING,
            col(DriveItem.mime_type).in_(CONVERTED_TYPES),
        )
        if (await session.exec(statement)).one() > MAX_DEFAULT_QUEUE_CONVERSION_COUNT:
            return QueueName.BULK
    return QueueName.DEFAULT


async def enqueue_job(
    context: AppContext, session: DatabaseSession, document: Document, file: DriveItem
) -> None:
    session.add(document)
    queue_name = await select_queue(session, document, file)
    document.claim_id = None
    document.stalls_at = get_current_time() + QUEUE_TIMEOUTS[queue_name]
    context.task_queue.enqueue_task(session, PROCESS_TASK_NAME, file.id, queue_name=queue_name)


async def claim_job(context: AppContext, file_id: UUID) -> ClaimedJob | None:
    """Return None if the job has ended, runs elsewhere, or was deleted with its file."""
    statement = (
        select(Document, DriveItem, User)
        .where(Document.file_id == DriveItem.id, DriveItem.user_id == User.id)
        .where(Document.file_id == file_id)
        .where(col(Document.stalls_at).is_not(None), col(Document.claim_id).is_(None))
        .with_for_update(of=Document)
    )
    async with context.create_session() as session:
        row = (await session.exec(statement)).first()
        if row is None:
            return None
        document, file, user = row
        document.claim_id = uuid4()
        document.attempt_count += 1
        document.stalls_at = get_current_time() + HEARTBEAT_TIMEOUT
        await session.commit()
    blobs = FileBlobs(context.blob_store, unwrap_user_key(context, user), file)
    return ClaimedJob(document, file, blobs)


async def send_heartbeats(context: AppContext, document: Document) -> None:
    statement = update(Document).filter_by(file_id=document.file_id, claim_id=document.claim_id)
    while True:
        await asyncio.sleep(HEARTBEAT_INTERVAL.total_seconds())
        try:
            async with context.engine.begin() as connection:
                stalls_at = get_current_time() + HEARTBEAT_TIMEOUT
                await connection.execute(statement.values(stalls_at=stalls_at))
        except SQLAlchemyError:
            logger.exception("heartbeat failed: file_id=%s", document.file_id)


@asynccontextmanager
async def hold_claim(context: AppContext, document: Document) -> AsyncIterator[None]:
    task = asyncio.create_task(send_heartbeats(context, document))
    try:
        yield
    finally:
        task.cancel()
        await asyncio.wait([task])


async def enqueue_stalled_jobs(context: AppContext, session: DatabaseSession) -> None:
    statement = (
        select(Document, DriveItem)
        .join(DriveItem)
        .where(col(Document.stalls_at) < get_current_time())
        # Interrupted jobs come first: the others may only be waiting in a long queue.
        .order_by(col(Document.claim_id).is_(None), col(Document.stalls_at))
        .limit(RECOVERY_BATCH_SIZE)
        .with_for_update(of=Document, skip_locked=True)
    )
    for document, file in (await session.exec(statement)).all():
        await enqueue_job(context, session, document, file)
