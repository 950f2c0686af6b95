"""The key and the blobs of a file."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from sqlalchemy.exc import OperationalError

from kastl.accounts.models import User
from kastl.accounts.service import unwrap_user_key
from kastl.context import AppContext
from kastl.database import DatabaseSession
from kastl.drive.models import DriveItem
from kastl.storage.blob_store import BlobId, BlobReader
from kastl.storage.encryption import decrypt_bytes, encrypt_bytes, generate_key

CONTENT_BLOB_NAME = "content"


def generate_wrapped_file_key(user_key: bytes, file_id: UUID) -> bytes:
    return encrypt_bytes(user_key, generate_key(), f"file-key:{file_id}")


def unwrap_file_key(user_key: bytes, file_id: UUID, wrapped_key: bytes) -> bytes:
    return decrypt_bytes(user_key, wrapped_key, f"file-key:{file_id}")


async def open_file_blob(
    context: AppContext, user: User, file: DriveItem, blob_name: str = CONTENT_BLOB_NAME
) -> BlobReader:
    file_key = unwrap_file_key(unwrap_user_key(context, user), file.id, file.wrapped_key)
    blob_id = BlobId(user.id, file.id, blob_name)
    return await asyncio.to_thread(context.blob_store.open_blob, blob_id, file_key)


@asynccontextmanager
async def open_blob_write_session(
    context: AppContext, user_id: UUID, file_id: UUID
) -> AsyncIterator[DatabaseSession]:
    """Yield the session whose row lock delays the deletion of `file_id` during a blob write."""
    try:
        async with context.create_session() as session:
            yield session
    except OperationalError:
        # A lost connection releases the lock, so the write may have followed the deletion.
        await context.task_queue.send_task("maintenance.delete_if_orphan", user_id, file_id)
        raise
