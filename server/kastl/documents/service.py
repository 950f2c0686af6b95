"""The operations that other packages request of the pipeline."""

import asyncio
from collections.abc import Collection
from contextlib import closing
from uuid import UUID

from sqlmodel import col, or_, select

from kastl.accounts.models import User
from kastl.context import AppContext
from kastl.database import DatabaseSession
from kastl.documents import limits
from kastl.documents.file_types import (
    SUPPORTED_TYPES,
    TEXT_TYPES,
    detect_mime_type,
    is_ocr_likely,
)
from kastl.documents.jobs import enqueue_job
from kastl.documents.models import Document, ProcessingStage
from kastl.drive.blobs import create_blob_reader
from kastl.drive.changes import publish_item_change
from kastl.drive.models import (
    TRANSIENT_SKIP_REASONS,
    DriveItem,
    IndexState,
    OcrState,
    PreviewState,
    SkipReason,
)
from kastl.drive.queries import match_any_id

HEADER_SIZE_BYTES = 64 * 1024


def find_skip_reason(file: DriveItem) -> SkipReason | None:
    if file.mime_type not in SUPPORTED_TYPES:
        return SkipReason.UNSUPPORTED_TYPE
    if file.size_bytes == 0:
        return SkipReason.EMPTY
    is_text = file.mime_type in TEXT_TYPES
    max_size_bytes = limits.MAX_TEXT_SIZE_BYTES if is_text else limits.MAX_DOCUMENT_SIZE_BYTES
    return SkipReason.TOO_LARGE if file.size_bytes > max_size_bytes else None


def classify_file(context: AppContext, user: User, file: DriveItem) -> None:
    with closing(create_blob_reader(context, user, file)) as reader:
        header = bytes(reader.read_range(0, min(HEADER_SIZE_BYTES, reader.size_bytes)))
    file.mime_type = detect_mime_type(file.name, header)
    file.skip_reason = find_skip_reason(file)
    if file.skip_reason is None:
        file.index_state = IndexState.PENDING
        file.preview_state = PreviewState.PENDING
        if is_ocr_likely(file.mime_type, header):
            file.ocr_state = OcrState.PENDING


async def classify_files(context: AppContext, user: User, files: Collection[DriveItem]) -> None:
    """Set the type and the initial states of new files, which are in no session yet."""

    def classify_all_files() -> None:
        for file in files:
            classify_file(context, user, file)

    await asyncio.to_thread(classify_all_files)


async def schedule_processing(
    context: AppContext, session: DatabaseSession, file: DriveItem
) -> None:
    """Create the job of a classified file, in the transaction that inserts the file."""
    if file.index_state is IndexState.PENDING:
        await enqueue_job(context, session, Document(file_id=file.id), file)


async def prioritize_processing(
    context: AppContext, session: DatabaseSession, file_ids: Collection[UUID]
) -> None:
    """Move the unfinished jobs of `file_ids` ahead of the bulk queue's backlog."""
    statement = (
        select(Document, DriveItem)
        .join(DriveItem)
        .where(match_any_id(col(Document.file_id), file_ids))
        .where(col(Document.stalls_at).is_not(None), ~col(Document.is_prioritized))
        .order_by(col(Document.file_id))
        .with_for_update(of=Document)
    )
    for document, file in (await session.exec(statement)).all():
        document.is_prioritized = True
        if document.claim_id is None:
            await enqueue_job(context, session, document, file)


async def retry_processing(
    context: AppContext, session: DatabaseSession, file_ids: Collection[UUID]
) -> None:
    """Restart the jobs of `file_ids` that ended in a transient failure. Requires `lock_user`."""
    statement = (
        select(Document, DriveItem)
        .join(DriveItem)
        .where(
            match_any_id(col(Document.file_id), file_ids),
            or_(
                col(DriveItem.skip_reason).in_(TRANSIENT_SKIP_REASONS),
                DriveItem.ocr_state == OcrState.FAILED,
            ),
        )
    )
    rows = (await session.exec(statement)).all()
    for document, file in rows:
        document.stage = ProcessingStage.EXTRACTION
        document.attempt_count = 0
        file.index_state = IndexState.PENDING
        file.skip_reason = None
        if file.ocr_state is OcrState.FAILED:
            file.ocr_state = OcrState.PENDING
        if file.preview_state is PreviewState.UNAVAILABLE:
            file.preview_state = PreviewState.PENDING
        await enqueue_job(context, session, document, file)
        publish_item_change(session, file)
    for user_id in {file.user_id for _, file in rows}:
        context.task_queue.enqueue_task(session, "hubs.refresh_hubs", user_id)
