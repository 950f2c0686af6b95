"""The shards that hold the files of a scope, with the positions of those files."""

from collections.abc import Sequence
from functools import partial
from typing import NamedTuple
from uuid import UUID

import numpy as np
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlmodel import bindparam, col, func, select, update

from kastl.accounts.models import User
from kastl.accounts.service import unwrap_user_key
from kastl.context import AppContext
from kastl.drive.models import DriveItem
from kastl.errors import ApiError, ErrorCode
from kastl.expiring_cache import ExpiringCache
from kastl.search.arrays import IntegerArray
from kastl.search.models import IndexEntry, IndexShard
from kastl.search.ranking import ScopedShard
from kastl.search.scope import SearchScope, match_searchable_files
from kastl.search.shard import ShardFormatError
from kastl.search.shard_store import get_shard_blob_id, load_shard
from kastl.storage.encryption import DecryptionError

LOAD_ATTEMPT_COUNT = 3
REBUILD_RETRY_AFTER_SECONDS = 10
MAX_CACHED_FILE_COUNT = 500_000

# Every change of a drive advances its root's `content_version` or changes its set of shards.
DRIVE_VERSION_QUERY = (
    select(DriveItem.content_version, IndexShard.id)
    .where(DriveItem.id == bindparam("root_folder_id"), IndexShard.user_id == DriveItem.user_id)
    .order_by(col(IndexShard.id))
)


class ShardEntries(NamedTuple):
    shard_id: UUID
    file_indexes: IntegerArray
    file_names: Sequence[str]


def count_files(scope_entries: list[ShardEntries]) -> int:
    """Count an empty scope too, so that the cache's size bounds its number of keys."""
    return 1 + sum(len(entries.file_names) for entries in scope_entries)


SCOPE_CACHE = ExpiringCache(MAX_CACHED_FILE_COUNT, count_files)


async def query_entries(context: AppContext, user: User, scope: SearchScope) -> list[ShardEntries]:
    file_index = col(IndexEntry.file_index)
    statement = (
        select(
            IndexEntry.shard_id,
            func.array_agg(aggregate_order_by(file_index, file_index)),
            func.array_agg(aggregate_order_by(col(DriveItem.name), file_index)),
        )
        .join(DriveItem)
        .where(match_searchable_files(user.id, scope))
        .group_by(col(IndexEntry.shard_id))
        .order_by(col(IndexEntry.shard_id))
    )
    async with context.create_read_session() as session:
        rows = (await session.exec(statement)).all()
    return [ShardEntries(shard_id, np.array(indexes), names) for shard_id, indexes, names in rows]


async def load_entries(context: AppContext, user: User, scope: SearchScope) -> list[ShardEntries]:
    async with context.create_read_session() as session:
        params = {"root_folder_id": user.root_folder_id}
        drive_version = tuple(await session.exec(DRIVE_VERSION_QUERY, params=params))
    if not drive_version:
        return []
    key = (user.id, drive_version, scope.folder_id, frozenset(scope.file_ids))
    return await SCOPE_CACHE.get_value(key, partial(query_entries, context, user, scope))


async def request_rebuild(context: AppContext, user_id: UUID, shard_id: UUID) -> None:
    async with context.create_session() as session:
        await session.exec(
            update(IndexShard).where(col(IndexShard.id) == shard_id).values(format_version=None)
        )
        context.task_queue.enqueue_task(session, "search.update_index", user_id)
        await session.commit()


async def load_scoped_shards(
    context: AppContext, user: User, scope: SearchScope
) -> list[ScopedShard]:
    user_key = unwrap_user_key(context, user)
    # A merge can delete a blob after its entries were loaded. The next attempt sees its successor.
    for _ in range(LOAD_ATTEMPT_COUNT):
        scope_entries = await load_entries(context, user, scope)
        shards = []
        try:
            for shard_id, file_indexes, file_names in scope_entries:
                blob_id = get_shard_blob_id(user.id, shard_id)
                shard = await load_shard(context.blob_store, user_key, blob_id)
                shards.append(ScopedShard(shard, file_indexes, file_names))
        except (FileNotFoundError, DecryptionError, ShardFormatError):
            await request_rebuild(context, user.id, shard_id)
        else:
            return shards
    raise ApiError(
        ErrorCode.SERVICE_UNAVAILABLE,
        f"index shard id={shard_id} is being rebuilt",
        retry_after_seconds=REBUILD_RETRY_AFTER_SECONDS,
    )
