"""Receiving, verifying and storing one part. Its plaintext exists in memory only."""

import asyncio
import base64
import hashlib
import hmac
import re
from collections.abc import AsyncIterator
from uuid import UUID
from weakref import WeakValueDictionary

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlmodel import col

from kastl.accounts.models import User
from kastl.accounts.service import unwrap_user_key
from kastl.columns import get_current_time
from kastl.context import AppContext
from kastl.database import DatabaseSession
from kastl.drive.blobs import CONTENT_BLOB_NAME, open_blob_write_session, unwrap_file_key
from kastl.errors import ApiError, ErrorCode, NotFoundError
from kastl.storage.blob_store import BlobId
from kastl.uploads.models import Upload, UploadPart
from kastl.uploads.schemas import PART_SIZE_BYTES
from kastl.uploads.service import count_parts, get_upload

DIGEST_PATTERN = re.compile(r"sha-256=:([A-Za-z0-9+/]{43}=):")

# fsync waits for every pending write of a file, so concurrent parts would all finish together and
# leave the network and the disk idle in turns. In sequence, one is written while the next arrives.
write_locks_by_file_id: WeakValueDictionary[UUID, asyncio.Lock] = WeakValueDictionary()


def parse_content_digest(header: str) -> bytes:
    match = DIGEST_PATTERN.search(header)
    if match is None:
        raise ApiError(ErrorCode.INVALID_REQUEST, "Content-Digest must be sha-256=:BASE64:")
    return base64.b64decode(match[1])


def compute_part_size(upload: Upload, part_index: int) -> int:
    # An empty file needs no part, but may be sent as one empty part.
    part_count = max(count_parts(upload.size_bytes), 1)
    if not 0 <= part_index < part_count:
        raise ApiError(
            ErrorCode.INVALID_PART, f"part_index={part_index} is outside part_count={part_count}"
        )
    return min(PART_SIZE_BYTES, upload.size_bytes - part_index * PART_SIZE_BYTES)


async def read_part(chunks: AsyncIterator[bytes], size_bytes: int) -> bytes:
    received_chunks = []
    received_bytes = 0
    async for chunk in chunks:
        received_bytes += len(chunk)
        if received_bytes > size_bytes:
            raise ApiError(ErrorCode.REQUEST_TOO_LARGE, f"body exceeds size_bytes={size_bytes}")
        received_chunks.append(chunk)
    if received_bytes < size_bytes:
        raise ApiError(
            ErrorCode.INVALID_PART,
            f"received_bytes={received_bytes} is below size_bytes={size_bytes}",
        )
    return await asyncio.to_thread(b"".join, received_chunks)


async def claim_part(
    session: DatabaseSession, upload: Upload, part_index: int, keyed_digest: bytes
) -> bool:
    """Insert the part's row, or return False if the same part is already stored.

    Until the transaction ends, the row blocks a second writer and the deletion of the upload.
    """
    statement = (
        insert(UploadPart)
        .values(
            file_id=upload.file_id,
            part_index=part_index,
            keyed_digest=keyed_digest,
            received_at=get_current_time(),
        )
        .on_conflict_do_nothing()
        .returning(col(UploadPart.part_index))
    )
    try:
        if (await session.exec(statement)).first() is not None:
            return True
    except IntegrityError as error:
        raise NotFoundError("upload", upload.client_id) from error
    stored_part = await session.get(UploadPart, (upload.file_id, part_index))
    if stored_part is not None and stored_part.keyed_digest != keyed_digest:
        raise ApiError(
            ErrorCode.PART_CONFLICT, f"part_index={part_index} is stored with other content"
        )
    return False


async def store_part(
    context: AppContext,
    user: User,
    upload_id: UUID,
    part_index: int,
    expected_digest: bytes,
    chunks: AsyncIterator[bytes],
) -> None:
    async with context.create_read_session() as session:
        upload = await get_upload(session, user.id, upload_id)
    data = await read_part(chunks, compute_part_size(upload, part_index))
    if (await asyncio.to_thread(hashlib.sha256, data)).digest() != expected_digest:
        raise ApiError(
            ErrorCode.DIGEST_MISMATCH, f"part_index={part_index} does not match Content-Digest"
        )

    file_key = unwrap_file_key(unwrap_user_key(context, user), upload.file_id, upload.wrapped_key)
    keyed_digest = hmac.digest(file_key, expected_digest, "sha256")
    write_lock = write_locks_by_file_id.setdefault(upload.file_id, asyncio.Lock())
    async with write_lock, open_blob_write_session(context, user.id, upload.file_id) as session:
        if await claim_part(session, upload, part_index, keyed_digest):
            await asyncio.to_thread(
                context.blob_store.write_part,
                BlobId(user.id, upload.file_id, CONTENT_BLOB_NAME),
                file_key,
                data,
                offset=part_index * PART_SIZE_BYTES,
                size_bytes=upload.size_bytes,
            )
            await session.commit()
