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


def create_blob_reader(
    context: AppContext, user: User, file: DriveItem, blob_name: str = CONTENT_BLOB_NAME
) -> BlobReader:
    """Blocks: call it in a thread."""
    file_key = unwrap_file_key(unwrap_user_key(context, user), file.id, file.wrapped_key)
    return context.blob_store.open_blob(BlobId(user.id, file.id, blob_name), file_key)


async def open_file_blob(
    context: AppContext, user: User, file: DriveItem, blob_name: str = CONTENT_BLOB_NAME
) -> BlobReader:
    return await asyncio.to_thread(create_blob_reader, context, user, file, blob_name)


@asynccontextmanager
async def open_blob_write_session(
    context: AppContext, user_id: UUID, *file_ids: UUID
) -> AsyncIterator[DatabaseSession]:
    """Yield the session whose row locks delay the deletion of `file_ids` during a blob write."""
    try:
        async with context.create_session() as session:
            yield session
    except OperationalError:
        # A lost connection releases the lock, so the write may have followed the deletion.
        for file_id in file_ids:
            await context.task_queue.send_task("maintenance.delete_if_orphan", user_id, file_id)
        raise
