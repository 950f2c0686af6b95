"""Receiving, verifying and storing parts. Their plaintext exists in memory only."""

import asyncio
import base64
import hashlib
import hmac
import re
from collections.abc import AsyncIterator, Sequence
from dataclasses import dataclass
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
from kastl.errors import ApiError, ErrorCode
from kastl.storage.blob_store import BlobId, BlobPart
from kastl.uploads.models import Upload, UploadPart
from kastl.uploads.queries import get_uploads
from kastl.uploads.schemas import PART_SIZE_BYTES, count_parts

DIGEST_PATTERN = re.compile(r"sha-256=:([A-Za-z0-9+/]{43}=):")

# fsync waits for every pending write of a file, so concurrent parts would all finish together and
# leave the network and the disk idle in turns. In sequence, one is written while the next arrives.
write_locks_by_file_id: WeakValueDictionary[UUID, asyncio.Lock] = WeakValueDictionary()

CLAIM_STATEMENT = insert(UploadPart).on_conflict_do_nothing().returning(col(UploadPart.file_id))


@dataclass(frozen=True)
class ReceivedPart:
    upload: Upload
    part_index: int
    data: memoryview
    digest: bytes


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


async def read_body(
    chunks: AsyncIterator[bytes], size_bytes: int, expected_digest: bytes
) -> memoryview:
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

    def join_chunks() -> memoryview:
        body = b"".join(received_chunks)
        if hashlib.sha256(body).digest() != expected_digest:
            raise ApiError(ErrorCode.DIGEST_MISMATCH, "body does not match Content-Digest")
        return memoryview(body)

    return await asyncio.to_thread(join_chunks)


async def claim_parts(session: DatabaseSession, rows: Sequence[UploadPart]) -> set[UUID]:
    """Insert `rows`, at most one for each file. Return the file ids whose part is not yet stored.

    Until the transaction ends, a row blocks a second writer and the deletion of the upload.
    """
    # One order for all writers prevents a deadlock.
    params = [row.model_dump() for row in sorted(rows, key=lambda row: row.file_id)]
    try:
        claimed_ids = set((await session.exec(CLAIM_STATEMENT, params=params)).scalars())
    except IntegrityError as error:
        raise ApiError(ErrorCode.NOT_FOUND, "upload was deleted during the request") from error
    for row in rows:
        if row.file_id in claimed_ids:
            continue
        stored_part = await session.get(UploadPart, (row.file_id, row.part_index))
        if stored_part is not None and stored_part.keyed_digest != row.keyed_digest:
            message = f"part_index={row.part_index} is stored with other content"
            raise ApiError(ErrorCode.PART_CONFLICT, message)
    return claimed_ids


async def store_parts(context: AppContext, user: User, parts: Sequence[ReceivedPart]) -> None:
    """Store all of `parts` or none."""
    user_key = unwrap_user_key(context, user)
    rows, blob_parts = [], {}
    for part in parts:
        file_id = part.upload.file_id
        file_key = unwrap_file_key(user_key, file_id, part.upload.wrapped_key)
        rows.append(
            UploadPart(
                file_id=file_id,
                part_index=part.part_index,
                keyed_digest=hmac.digest(file_key, part.digest, "sha256"),
                received_at=get_current_time(),
            )
        )
        blob_parts[file_id] = BlobPart(
            BlobId(user.id, file_id, CONTENT_BLOB_NAME),
            file_key,
            part.data,
            offset=part.part_index * PART_SIZE_BYTES,
            size_bytes=part.upload.size_bytes,
        )
    async with open_blob_write_session(context, user.id, *blob_parts) as session:
        new_parts = [blob_parts[file_id] for file_id in await claim_parts(session, rows)]
        await asyncio.to_thread(context.blob_store.write_parts, new_parts)
        await session.commit()


async def receive_part(
    context: AppContext,
    user: User,
    upload_id: UUID,
    part_index: int,
    expected_digest: bytes,
    chunks: AsyncIterator[bytes],
) -> None:
    async with context.create_read_session() as session:
        [upload] = await get_uploads(session, user.id, [upload_id])
    data = await read_body(chunks, compute_part_size(upload, part_index), expected_digest)
    async with write_locks_by_file_id.setdefault(upload.file_id, asyncio.Lock()):
        await store_parts(context, user, [ReceivedPart(upload, part_index, data, expected_digest)])


def split_body(body: memoryview, uploads: Sequence[Upload]) -> list[ReceivedPart]:
    parts = []
    for upload in uploads:
        data, body = body[: upload.size_bytes], body[upload.size_bytes :]
        parts.append(ReceivedPart(upload, 0, data, hashlib.sha256(data).digest()))
    return parts


async def receive_batch(
    context: AppContext,
    user: User,
    upload_ids: Sequence[UUID],
    expected_digest: bytes,
    chunks: AsyncIterator[bytes],
) -> None:
    """`chunks` hold the whole content of each upload, in the order of `upload_ids`."""
    async with context.create_read_session() as session:
        uploads = await get_uploads(session, user.id, upload_ids)
    size_bytes = sum(upload.size_bytes for upload in uploads)
    if size_bytes > PART_SIZE_BYTES:
        message = f"total size_bytes={size_bytes} exceeds {PART_SIZE_BYTES}"
        raise ApiError(ErrorCode.REQUEST_TOO_LARGE, message)
    body = await read_body(chunks, size_bytes, expected_digest)
    await store_parts(context, user, await asyncio.to_thread(split_body, body, uploads))
