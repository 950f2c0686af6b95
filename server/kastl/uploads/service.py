"""The life cycle of an upload: create, complete, cancel and expire."""

import asyncio
from contextlib import suppress
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import bindparam
from sqlmodel import col, exists, func, select

from kastl.accounts.models import User
from kastl.accounts.service import lock_user, unwrap_user_key
from kastl.columns import get_current_time
from kastl.context import AppContext
from kastl.database import DatabaseSession
from kastl.documents.service import classify_file, schedule_processing
from kastl.drive.blobs import CONTENT_BLOB_NAME, generate_wrapped_file_key, unwrap_file_key
from kastl.drive.models import DriveItem, ItemKind
from kastl.drive.names import normalize_name
from kastl.drive.schemas import ConflictStrategy
from kastl.drive.service import attach_item, resolve_destination, resolve_name
from kastl.errors import ApiError, ErrorCode, NotFoundError
from kastl.events.schemas import EventType
from kastl.events.service import publish_event
from kastl.storage.blob_store import BlobId
from kastl.storage.service import schedule_blob_deletion
from kastl.uploads.models import Upload, UploadPart
from kastl.uploads.schemas import PART_SIZE_BYTES, CreateUploadRequest, UploadResponse

# 5 GiB, which admits every file that any operating system displays as 5 GB.
MAX_FILE_SIZE_BYTES = 5 * 1024**3
MAX_OPEN_UPLOAD_COUNT = 2_000
UPLOAD_IDLE_TIMEOUT = timedelta(days=7)

UPLOAD_QUERY = select(Upload).filter_by(user_id=bindparam("user_id"), client_id=bindparam("id"))
UPLOADED_FILE_QUERY = select(DriveItem).filter_by(
    user_id=bindparam("user_id"), upload_id=bindparam("id")
)


def count_parts(size_bytes: int) -> int:
    return (size_bytes + PART_SIZE_BYTES - 1) // PART_SIZE_BYTES


async def find_upload(session: DatabaseSession, user_id: UUID, upload_id: UUID) -> Upload | None:
    return (await session.exec(UPLOAD_QUERY, params={"user_id": user_id, "id": upload_id})).first()


async def find_uploaded_file(
    session: DatabaseSession, user_id: UUID, upload_id: UUID
) -> DriveItem | None:
    params = {"user_id": user_id, "id": upload_id}
    return (await session.exec(UPLOADED_FILE_QUERY, params=params)).first()


async def get_upload(session: DatabaseSession, user_id: UUID, upload_id: UUID) -> Upload:
    upload = await find_upload(session, user_id, upload_id)
    if upload is not None:
        return upload
    if await find_uploaded_file(session, user_id, upload_id):
        raise ApiError(ErrorCode.UPLOAD_CONFLICT, f"upload id={upload_id} is already complete")
    raise NotFoundError("upload", upload_id)


async def list_part_indexes(session: DatabaseSession, upload: Upload) -> list[int]:
    statement = select(UploadPart.part_index).where(UploadPart.file_id == upload.file_id)
    return sorted(await session.exec(statement))


async def find_upload_state(
    session: DatabaseSession, user_id: UUID, upload_id: UUID
) -> UploadResponse | None:
    if upload := await find_upload(session, user_id, upload_id):
        size_bytes, part_indexes = upload.size_bytes, await list_part_indexes(session, upload)
    elif file := await find_uploaded_file(session, user_id, upload_id):
        size_bytes, part_indexes = file.size_bytes, list(range(count_parts(file.size_bytes)))
    else:
        return None
    return UploadResponse(id=upload_id, size_bytes=size_bytes, received_part_indexes=part_indexes)


async def validate_quota(session: DatabaseSession, locked_user: User, size_bytes: int) -> None:
    statement = select(func.count(), func.coalesce(func.sum(Upload.size_bytes), 0)).where(
        Upload.user_id == locked_user.id
    )
    upload_count, reserved_bytes = (await session.exec(statement)).one()
    if upload_count >= MAX_OPEN_UPLOAD_COUNT:
        raise ApiError(ErrorCode.TOO_MANY_UPLOADS, f"upload_count={upload_count} is at the limit")
    free_bytes = locked_user.storage_quota_bytes - locked_user.storage_used_bytes - reserved_bytes
    if size_bytes > free_bytes:
        raise ApiError(
            ErrorCode.QUOTA_EXCEEDED, f"size_bytes={size_bytes} exceeds free_bytes={free_bytes}"
        )


async def create_upload(
    context: AppContext, session: DatabaseSession, user_id: UUID, request: CreateUploadRequest
) -> UploadResponse:
    name = normalize_name(request.name)
    if request.size_bytes > MAX_FILE_SIZE_BYTES:
        raise ApiError(
            ErrorCode.FILE_TOO_LARGE,
            f"size_bytes={request.size_bytes} exceeds {MAX_FILE_SIZE_BYTES}",
        )
    user = await lock_user(session, user_id)
    if state := await find_upload_state(session, user_id, request.id):
        if state.size_bytes != request.size_bytes:
            raise ApiError(
                ErrorCode.UPLOAD_CONFLICT,
                f"upload id={request.id} exists with size_bytes={state.size_bytes}",
            )
        return state

    folder = await session.get(DriveItem, request.folder_id)
    if folder is None or folder.user_id != user_id or folder.kind is not ItemKind.FOLDER:
        raise NotFoundError("folder", request.folder_id)
    await validate_quota(session, user, request.size_bytes)
    file_id = uuid4()
    destination_id = user.root_folder_id if folder.trashed_at else folder.id
    # Reports a conflict before any byte is sent. The final name is chosen on completion.
    await resolve_name(
        session,
        destination_id,
        name,
        request.conflict_strategy,
        item_id=file_id,
        kind=ItemKind.FILE,
    )
    session.add(
        Upload(
            file_id=file_id,
            user_id=user_id,
            client_id=request.id,
            folder_id=folder.id,
            name=name,
            size_bytes=request.size_bytes,
            wrapped_key=generate_wrapped_file_key(unwrap_user_key(context, user), file_id),
        )
    )
    return UploadResponse(id=request.id, size_bytes=request.size_bytes, received_part_indexes=[])


async def complete_upload(
    context: AppContext, session: DatabaseSession, user_id: UUID, upload_id: UUID
) -> DriveItem:
    user = await lock_user(session, user_id)
    upload = await find_upload(session, user_id, upload_id)
    if upload is None:
        if file := await find_uploaded_file(session, user_id, upload_id):
            return file
        raise NotFoundError("upload", upload_id)
    missing_count = count_parts(upload.size_bytes) - len(await list_part_indexes(session, upload))
    if missing_count:
        raise ApiError(
            ErrorCode.UPLOAD_INCOMPLETE, f"upload id={upload_id} lacks {missing_count} parts"
        )
    if upload.size_bytes == 0:
        file_key = unwrap_file_key(
            unwrap_user_key(context, user), upload.file_id, upload.wrapped_key
        )
        blob_id = BlobId(user_id, upload.file_id, CONTENT_BLOB_NAME)
        await asyncio.to_thread(context.blob_store.write_blob, blob_id, file_key, b"")

    file = DriveItem(
        id=upload.file_id,
        user_id=user_id,
        parent_id=None,
        kind=ItemKind.FILE,
        name=upload.name,
        upload_id=upload_id,
        wrapped_key=upload.wrapped_key,
        size_bytes=upload.size_bytes,
    )
    await classify_file(context, user, file)
    folder_id = await resolve_destination(session, user, upload.folder_id)
    # A name that was taken during the transfer must not discard the received bytes.
    await attach_item(context, session, file, folder_id, upload.name, ConflictStrategy.RENAME)
    await schedule_processing(context, session, file)
    await session.delete(upload)
    user.storage_used_bytes += file.size_bytes
    publish_event(session, user_id, EventType.ACCOUNT_CHANGED, user_id)
    return file


async def cancel_upload(
    context: AppContext, session: DatabaseSession, user_id: UUID, upload_id: UUID
) -> None:
    await lock_user(session, user_id)
    upload = await get_upload(session, user_id, upload_id)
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
