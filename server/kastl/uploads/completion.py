"""Turning uploads whose parts are stored into files."""

import asyncio
from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, delete

from kastl.accounts.models import User
from kastl.accounts.service import lock_user, unwrap_user_key
from kastl.context import AppContext
from kastl.database import DatabaseSession
from kastl.documents.service import classify_files, schedule_processing
from kastl.drive.blobs import CONTENT_BLOB_NAME, unwrap_file_key
from kastl.drive.models import DriveItem, ItemKind
from kastl.drive.names import compute_name_key
from kastl.drive.queries import ANY_ID, load_items
from kastl.drive.schemas import ConflictStrategy
from kastl.drive.service import find_free_slots, get_destination_id, set_item_location
from kastl.errors import ApiError, ErrorCode, NotFoundError
from kastl.events.schemas import EventType
from kastl.events.service import publish_event
from kastl.storage.blob_store import BlobId
from kastl.uploads.models import Upload
from kastl.uploads.queries import find_uploaded_files, find_uploads, list_part_indexes
from kastl.uploads.results import UploadResults
from kastl.uploads.schemas import count_parts

DELETE_STATEMENT = (
    delete(Upload).where(col(Upload.file_id) == ANY_ID).execution_options(synchronize_session=False)
)


def validate_part_count(upload: Upload, stored_count: int) -> None:
    missing_count = count_parts(upload.size_bytes) - stored_count
    if missing_count > 0:
        message = f"upload id={upload.client_id} lacks {missing_count} parts"
        raise ApiError(ErrorCode.UPLOAD_INCOMPLETE, message)


async def write_empty_blob(context: AppContext, user: User, upload: Upload) -> None:
    file_key = unwrap_file_key(unwrap_user_key(context, user), upload.file_id, upload.wrapped_key)
    blob_id = BlobId(user.id, upload.file_id, CONTENT_BLOB_NAME)
    await asyncio.to_thread(context.blob_store.write_blob, blob_id, file_key, b"")


def build_file(upload: Upload) -> DriveItem:
    return DriveItem(
        id=upload.file_id,
        user_id=upload.user_id,
        parent_id=None,
        kind=ItemKind.FILE,
        name=upload.name,
        upload_id=upload.client_id,
        wrapped_key=upload.wrapped_key,
        size_bytes=upload.size_bytes,
    )


async def insert_files(
    context: AppContext, session: DatabaseSession, locked_user: User, uploads: Sequence[Upload]
) -> dict[UUID, DriveItem]:
    """Replace `uploads` by files, and return those by upload id."""
    files = {upload.client_id: build_file(upload) for upload in uploads}
    await classify_files(context, locked_user, files.values())
    folders = await load_items(session, locked_user.id, [upload.folder_id for upload in uploads])
    slots = [
        (
            get_destination_id(locked_user, folders.get(upload.folder_id)),
            compute_name_key(upload.name),
        )
        for upload in uploads
    ]
    free_slots = await find_free_slots(session, slots)
    for file, (parent_id, _) in zip(files.values(), slots, strict=True):
        # A name that was taken during the transfer must not discard the received bytes.
        strategy = ConflictStrategy.RENAME
        await set_item_location(context, session, file, parent_id, file.name, strategy, free_slots)
        session.add(file)
        locked_user.storage_used_bytes += file.size_bytes
    await session.flush()
    await session.exec(DELETE_STATEMENT, params={"ids": [upload.file_id for upload in uploads]})
    for file in files.values():
        await schedule_processing(context, session, file)
    publish_event(session, locked_user.id, EventType.ACCOUNT_CHANGED, locked_user.id)
    return files


async def complete_uploads(
    context: AppContext, session: DatabaseSession, user_id: UUID, upload_ids: Sequence[UUID]
) -> UploadResults[DriveItem]:
    """Return the file of each upload, also of one that is already complete."""
    user = await lock_user(session, user_id)
    uploads = await find_uploads(session, user_id, upload_ids)
    part_indexes = await list_part_indexes(session, uploads.values())
    existing_files = await find_uploaded_files(session, user_id, set(upload_ids) - uploads.keys())
    results = UploadResults(existing_files)

    received_uploads = []
    for upload_id in upload_ids:
        with results.record_error(upload_id):
            if upload := uploads.get(upload_id):
                validate_part_count(upload, len(part_indexes[upload.file_id]))
                received_uploads.append(upload)
            elif upload_id not in existing_files:
                raise NotFoundError("upload", upload_id)
    for upload in received_uploads:
        if not part_indexes[upload.file_id]:
            await write_empty_blob(context, user, upload)
    if received_uploads:
        results.values |= await insert_files(context, session, user, received_uploads)
    return results
