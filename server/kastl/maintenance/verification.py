"""Read-only comparison of the database with the storage directory."""

import asyncio
from contextlib import closing
from dataclasses import dataclass, field

from sqlmodel import select

from kastl.accounts.models import User
from kastl.accounts.service import unwrap_user_key
from kastl.context import AppContext
from kastl.database import DatabaseSession
from kastl.drive.blobs import CONTENT_BLOB_NAME, unwrap_file_key
from kastl.drive.models import DriveItem, ItemKind
from kastl.maintenance.orphans import list_orphan_ids
from kastl.search.models import IndexShard
from kastl.search.shard_store import get_shard_blob_id
from kastl.storage.blob_store import BlobId, BlobStore
from kastl.storage.encryption import DecryptionError


@dataclass
class StorageReport:
    file_count: int = 0
    problems: list[str] = field(default_factory=list)


def verify_blob(blob_store: BlobStore, blob_id: BlobId, key: bytes) -> None:
    """Decrypt every segment, which also authenticates the blob's size."""
    with closing(blob_store.open_blob(blob_id, key)) as reader:
        for _ in reader.read_chunks(range(reader.size_bytes)):
            pass


def verify_resource(context: AppContext, user: User, resource: DriveItem | IndexShard) -> None:
    user_key = unwrap_user_key(context, user)
    if isinstance(resource, IndexShard):
        verify_blob(context.blob_store, get_shard_blob_id(user.id, resource.id), user_key)
        return
    file_key = unwrap_file_key(user_key, resource.id, resource.wrapped_key)
    for name in {CONTENT_BLOB_NAME, *context.blob_store.list_blob_names(user.id, resource.id)}:
        verify_blob(context.blob_store, BlobId(user.id, resource.id, name), file_key)


async def verify_user(
    context: AppContext, session: DatabaseSession, user: User, report: StorageReport
) -> None:
    select_files = select(DriveItem).where(
        DriveItem.user_id == user.id, DriveItem.kind == ItemKind.FILE
    )
    files = (await session.exec(select_files)).all()
    shards = await session.exec(select(IndexShard).where(IndexShard.user_id == user.id))
    resources: list[DriveItem | IndexShard] = [*files, *shards]
    for resource in resources:
        try:
            await asyncio.to_thread(verify_resource, context, user, resource)
        except (OSError, DecryptionError) as error:
            report.problems.append(f"unreadable resource_id={resource.id}: {error}")
    report.file_count += len(files)
    file_bytes = sum(file.size_bytes for file in files)
    if file_bytes != user.storage_used_bytes:
        report.problems.append(
            f"user_id={user.id} has storage_used_bytes={user.storage_used_bytes} "
            f"but file_bytes={file_bytes}"
        )


async def verify_storage(context: AppContext) -> StorageReport:
    """A file that a running server purges during the verification is reported as a problem."""
    report = StorageReport()
    for resource_id in await list_orphan_ids(context):
        report.problems.append(f"orphan resource_id={resource_id}")
    async with context.create_session() as session:
        await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        for user in (await session.exec(select(User))).all():
            await verify_user(context, session, user, report)
    return report
