"""Cancelling an upload, on request or after it was idle."""

from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from sqlmodel import col, exists, select

from kastl.accounts.service import lock_user
from kastl.columns import get_current_time
from kastl.context import AppContext
from kastl.database import DatabaseSession
from kastl.errors import ApiError
from kastl.storage.service import schedule_blob_deletion
from kastl.uploads.models import Upload, UploadPart
from kastl.uploads.queries import get_uploads

UPLOAD_IDLE_TIMEOUT = timedelta(days=7)


async def cancel_upload(
    context: AppContext, session: DatabaseSession, user_id: UUID, upload_id: UUID
) -> None:
    await lock_user(session, user_id)
    [upload] = await get_uploads(session, user_id, [upload_id])
    await session.delete(upload)
    await schedule_blob_deletion(context.task_queue, session, user_id, [upload.file_id])


async def expire_uploads(context: AppContext, session: DatabaseSession) -> None:
    idle_since = get_current_time() - UPLOAD_IDLE_TIMEOUT
    has_recent_part = exists().where(
        col(UploadPart.file_id) == Upload.file_id, col(UploadPart.received_at) > idle_since
    )
    statement = select(Upload.user_id, Upload.client_id).where(
        Upload.created_at < idle_since, ~has_recent_part
    )
    for user_id, upload_id in (await session.exec(statement)).all():
        # The owner can complete or cancel the upload after the query.
        with suppress(ApiError):
            await cancel_upload(context, session, user_id, upload_id)
        await session.commit()
