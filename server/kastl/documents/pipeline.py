"""One attempt of a processing job: run its current stage and store the outcome."""

import asyncio
import logging
from functools import partial
from uuid import UUID

from sqlmodel import select

from kastl.context import AppContext
from kastl.database import DatabaseSession
from kastl.documents import limits
from kastl.documents.content import DocumentText
from kastl.documents.derived_blobs import TEXT_ADAPTER, TEXT_BLOB_NAME
from kastl.documents.errors import ProcessingError
from kastl.documents.file_types import IMAGE_TYPES
from kastl.documents.jobs import ClaimedJob, claim_job, enqueue_job, hold_claim
from kastl.documents.models import Document, ProcessingStage
from kastl.documents.stages import StageResult, run_extraction, run_ocr_batch
from kastl.drive.blobs import open_blob_write_session
from kastl.drive.changes import publish_item_change
from kastl.drive.models import DriveItem, IndexState, OcrState, PreviewState, SkipReason
from kastl.events.schemas import EventType
from kastl.events.service import publish_event
from kastl.settings import Settings
from kastl.tasks import run_task

logger = logging.getLogger(__name__)

MAX_ATTEMPT_COUNT = 4


def run_stage(settings: Settings, job: ClaimedJob) -> StageResult | SkipReason:
    if job.document.attempt_count > MAX_ATTEMPT_COUNT:
        return SkipReason.PROCESSING_FAILED
    try:
        if job.document.stage is ProcessingStage.OCR:
            return run_ocr_batch(settings, job)
        return run_extraction(settings, job)
    except ProcessingError as error:
        logger.warning("skipped file_id=%s: %s", job.file.id, error.message)
        return error.reason


def mark_skipped(document: Document, file: DriveItem, reason: SkipReason) -> None:
    document.stage = ProcessingStage.SKIPPED
    file.index_state = IndexState.SKIPPED
    file.skip_reason = reason
    if file.preview_state is PreviewState.PENDING:
        file.preview_state = PreviewState.UNAVAILABLE
        file.ocr_state = OcrState.NONE
    elif file.ocr_state is OcrState.PENDING:
        file.ocr_state = OcrState.FAILED


def advance_stage(document: Document, file: DriveItem, text: DocumentText) -> None:
    document.attempt_count = 0
    file.page_count = len(text.page_texts)
    file.has_thumbnail = True
    file.preview_state = PreviewState.IMAGE if file.mime_type in IMAGE_TYPES else PreviewState.PDF
    if (
        file.page_count > limits.MAX_PAGE_COUNT
        or len(text.ocr_page_indexes) > limits.MAX_OCR_PAGE_COUNT
    ):
        file.ocr_state = OcrState.NONE
        mark_skipped(document, file, SkipReason.TOO_MANY_PAGES)
    elif text.ocr_page_indexes:
        document.stage, file.ocr_state = ProcessingStage.OCR, OcrState.PENDING
    elif document.stage is ProcessingStage.EXTRACTION:
        document.stage, file.ocr_state = ProcessingStage.DONE, OcrState.NONE
    elif not text.has_ocr_failure:
        is_photo_without_text = file.mime_type in IMAGE_TYPES and not any(text.page_texts)
        document.stage = ProcessingStage.DONE
        file.ocr_state = OcrState.NONE if is_photo_without_text else OcrState.DONE
    elif any(text.page_texts):
        document.stage, file.ocr_state = ProcessingStage.DONE, OcrState.FAILED
    else:
        mark_skipped(document, file, SkipReason.OCR_FAILED)


async def has_extraction_backlog(session: DatabaseSession, user_id: UUID) -> bool:
    statement = select(DriveItem.id).where(
        DriveItem.user_id == user_id,
        DriveItem.index_state == IndexState.PENDING,
        DriveItem.preview_state == PreviewState.PENDING,
    )
    return bool(await session.scalar(select(statement.exists())))


async def schedule_next_task(
    context: AppContext, session: DatabaseSession, document: Document, file: DriveItem
) -> None:
    if document.stage is ProcessingStage.OCR:
        await enqueue_job(context, session, document, file)
        return
    document.claim_id = document.stalls_at = None
    is_done = document.stage is ProcessingStage.DONE
    task_name = "search.update_index" if is_done else "hubs.refresh_hubs"
    if not document.is_prioritized and await has_extraction_backlog(session, file.user_id):
        # Behind the backlog, one run of the task covers many files.
        context.task_queue.enqueue_task(session, task_name, file.user_id)
    else:
        session.add_commit_callback(partial(run_task, context, task_name, file.user_id))


async def store_outcome(
    context: AppContext, job: ClaimedJob, outcome: StageResult | SkipReason
) -> None:
    async with open_blob_write_session(context, job.file.user_id, job.file.id) as session:
        # A purge waits for this lock, so it deletes the blobs only after they are written.
        file = await session.get(DriveItem, job.file.id, with_for_update={"key_share": True})
        document = await session.get(Document, job.file.id, with_for_update=True)
        if file is None or document is None or document.claim_id != job.document.claim_id:
            return
        if isinstance(outcome, SkipReason):
            mark_skipped(document, file, outcome)
        else:
            # The text comes last because it records which pages have their word boxes.
            text_blob = {TEXT_BLOB_NAME: TEXT_ADAPTER.dump_json(outcome.text)}
            await asyncio.to_thread(job.blobs.write_blobs, outcome.blobs_by_name | text_blob)
            advance_stage(document, file, outcome.text)
            if outcome.text.is_scan and file.ocr_state is OcrState.DONE:
                publish_event(session, file.user_id, EventType.OCR_DONE, file.id)
        await schedule_next_task(context, session, document, file)
        publish_item_change(session, file)
        await session.commit()


async def run_job(context: AppContext, file_id: UUID) -> None:
    """An unexpected error leaves the claim to expire, after which the stage is attempted again."""
    job = await claim_job(context, file_id)
    if job is None:
        return
    async with hold_claim(context, job.document):
        outcome = await asyncio.to_thread(run_stage, context.settings, job)
    await store_outcome(context, job, outcome)
