"""Lookups by the client's upload ids. Each costs one query for any number of ids."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select

from kastl.database import DatabaseSession
from kastl.drive.models import DriveItem
from kastl.drive.queries import ANY_ID
from kastl.errors import ApiError, ErrorCode, NotFoundError
from kastl.uploads.models import Upload, UploadPart
from kastl.uploads.schemas import UploadResponse, count_parts

UPLOADS_QUERY = select(Upload).where(
    Upload.user_id == bindparam("user_id"), Upload.client_id == ANY_ID
)
UPLOADED_FILES_QUERY = select(DriveItem).where(
    DriveItem.user_id == bindparam("user_id"), DriveItem.upload_id == ANY_ID
)
PART_INDEXES_QUERY = (
    select(UploadPart.file_id, UploadPart.part_index)
    .where(UploadPart.file_id == ANY_ID)
    .order_by(col(UploadPart.part_index))
)


async def find_uploads(
    session: DatabaseSession, user_id: UUID, upload_ids: Collection[UUID]
) -> dict[UUID, Upload]:
    rows = await session.exec(UPLOADS_QUERY, params={"user_id": user_id, "ids": list(upload_ids)})
    return {upload.client_id: upload for upload in rows}


async def find_uploaded_files(
    session: DatabaseSession, user_id: UUID, upload_ids: Collection[UUID]
) -> dict[UUID, DriveItem]:
    if not upload_ids:
        return {}
    params = {"user_id": user_id, "ids": list(upload_ids)}
    rows = await session.exec(UPLOADED_FILES_QUERY, params=params)
    return {file.upload_id: file for file in rows if file.upload_id}


async def get_uploads(
    session: DatabaseSession, user_id: UUID, upload_ids: Collection[UUID]
) -> list[Upload]:
    """Return the unfinished uploads in the order of `upload_ids`."""
    uploads = await find_uploads(session, user_id, upload_ids)
    for upload_id in upload_ids:
        if upload_id in uploads:
            continue
        if await find_uploaded_files(session, user_id, [upload_id]):
            raise ApiError(ErrorCode.UPLOAD_CONFLICT, f"upload id={upload_id} is already complete")
        raise NotFoundError("upload", upload_id)
    return [uploads[upload_id] for upload_id in upload_ids]


async def list_part_indexes(
    session: DatabaseSession, uploads: Collection[Upload]
) -> dict[UUID, list[int]]:
    """Return the indexes of the stored parts by file id."""
    part_indexes: dict[UUID, list[int]] = {upload.file_id: [] for upload in uploads}
    if uploads:
        rows = await session.exec(PART_INDEXES_QUERY, params={"ids": list(part_indexes)})
        for file_id, part_index in rows:
            part_indexes[file_id].append(part_index)
    return part_indexes


async def find_upload_states(
    session: DatabaseSession, user_id: UUID, upload_ids: Collection[UUID]
) -> dict[UUID, UploadResponse]:
    """Return the states of unfinished and of completed uploads."""
    uploads = await find_uploads(session, user_id, upload_ids)
    files = await find_uploaded_files(session, user_id, set(upload_ids) - uploads.keys())
    part_indexes = await list_part_indexes(session, uploads.values())
    states = {}
    for upload_id, upload in uploads.items():
        states[upload_id] = UploadResponse(
            id=upload_id,
            size_bytes=upload.size_bytes,
            received_part_indexes=part_indexes[upload.file_id],
        )
    for upload_id, file in files.items():
        states[upload_id] = UploadResponse(
            id=upload_id,
            size_bytes=file.size_bytes,
            received_part_indexes=list(range(count_parts(file.size_bytes))),
        )
    return states
