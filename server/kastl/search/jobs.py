"""The choice of the next change to a user's shards: add files, rebuild a shard or merge."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import accumulate
from typing import NamedTuple
from uuid import UUID

from sqlmodel import and_, bindparam, col, exists, or_, select

from kastl.context import AppContext
from kastl.database import DatabaseSession
from kastl.documents.models import Document, ProcessingStage
from kastl.drive.models import DriveItem, IndexState
from kastl.drive.queries import match_any_id
from kastl.search.merge_policy import select_shards_to_merge
from kastl.search.models import IndexEntry, IndexShard
from kastl.search.shard import FORMAT_VERSION

BATCH_FILE_COUNT = 250
BATCH_PAGE_COUNT = 2_500
# New files join a shard up to this size, because rebuilding it costs less than a separate merge.
MAX_EXTENDED_SIZE_BYTES = 128 * 2**10
MAX_EXTENDED_FILE_COUNT = 16
IS_PENDING = col(DriveItem.index_state) == IndexState.PENDING
IS_READY_TO_INDEX = and_(
    IS_PENDING,
    exists().where(
        col(Document.file_id) == DriveItem.id, col(Document.stage) == ProcessingStage.DONE
    ),
)
NEEDS_REBUILD = or_(
    col(IndexShard.format_version).is_distinct_from(FORMAT_VERSION),
    col(IndexShard.id).in_(select(IndexEntry.shard_id).where(col(IndexEntry.file_id).is_(None))),
)
IS_EXTENDABLE = and_(
    IndexShard.size_bytes <= MAX_EXTENDED_SIZE_BYTES,
    ~exists().where(
        col(IndexEntry.shard_id) == IndexShard.id,
        col(IndexEntry.file_index) == MAX_EXTENDED_FILE_COUNT,
    ),
)
IS_OWN_FILE = col(DriveItem.user_id) == bindparam("user_id")
HAS_BACKLOG = exists().where(IS_OWN_FILE, IS_PENDING)
SHARDS_QUERY = select(IndexShard, NEEDS_REBUILD, IS_EXTENDABLE, HAS_BACKLOG).where(
    IndexShard.user_id == bindparam("user_id")
)
NEW_FILES_QUERY = (
    select(DriveItem)
    .where(IS_OWN_FILE, IS_READY_TO_INDEX)
    .order_by(col(DriveItem.page_count))
    .limit(BATCH_FILE_COUNT)
)


class ShardStatus(NamedTuple):
    shard: IndexShard
    needs_rebuild: bool
    is_extendable: bool
    has_backlog: bool


@dataclass(frozen=True)
class IndexJob:
    """Write one shard of `new_files` and of the `indexed_files` of `replaced_shard_ids`."""

    new_files: Sequence[DriveItem]
    indexed_files: Sequence[DriveItem]
    replaced_shard_ids: Sequence[UUID]


async def list_new_files(session: DatabaseSession, user_id: UUID) -> Sequence[DriveItem]:
    """Return the next batch, shortest first, so that an attachment does not wait for a backlog."""
    files = (await session.exec(NEW_FILES_QUERY, params={"user_id": user_id})).all()
    page_totals = accumulate(file.page_count or 0 for file in files)
    return files[: max(1, sum(total <= BATCH_PAGE_COUNT for total in page_totals))]


async def create_job(
    session: DatabaseSession, new_files: Sequence[DriveItem], replaced_shards: Sequence[IndexShard]
) -> IndexJob:
    shard_ids = [shard.id for shard in replaced_shards]
    statement = (
        select(DriveItem).join(IndexEntry).where(match_any_id(col(IndexEntry.shard_id), shard_ids))
    )
    indexed_files = (await session.exec(statement)).all() if shard_ids else []
    return IndexJob(new_files, indexed_files, shard_ids)


async def find_next_job(context: AppContext, user_id: UUID) -> IndexJob | None:
    async with context.create_read_session() as session:
        rows = await session.exec(SHARDS_QUERY, params={"user_id": user_id})
        statuses = list(map(ShardStatus._make, rows))
        if outdated_shards := [status.shard for status in statuses if status.needs_rebuild]:
            return await create_job(session, [], outdated_shards[:1])
        if merged_shards := select_shards_to_merge(
            [status.shard for status in statuses],
            has_backlog=any(status.has_backlog for status in statuses),
        ):
            return await create_job(session, [], merged_shards)
        if new_files := await list_new_files(session, user_id):
            extended_shards = [status.shard for status in statuses if status.is_extendable]
            return await create_job(session, new_files, extended_shards)
    return None


async def list_users_with_jobs(session: DatabaseSession) -> set[UUID]:
    return {
        *await session.exec(select(DriveItem.user_id).where(IS_READY_TO_INDEX).distinct()),
        *await session.exec(select(IndexShard.user_id).where(NEEDS_REBUILD).distinct()),
    }
