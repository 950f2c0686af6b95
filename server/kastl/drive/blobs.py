"""The key and the blobs of a file."""

import asyncio
from uuid import UUID

from kastl.accounts.models import User
from kastl.accounts.service import unwrap_user_key
from kastl.context import AppContext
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
