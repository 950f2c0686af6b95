"""The choice of the next change to a user's shards: add files, rebuild a shard or merge."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import accumulate
from uuid import UUID

from sqlmodel import and_, col, exists, or_, select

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


@dataclass(frozen=True)
class IndexJob:
    """Write one shard of `files`, which replaces the shards `replaced_shard_ids`."""

    files: Sequence[DriveItem]
    replaced_shard_ids: Sequence[UUID] = ()


async def list_new_files(session: DatabaseSession, user_id: UUID) -> Sequence[DriveItem]:
    """Return the next batch, shortest first, so that an attachment does not wait for a backlog."""
    statement = (
        select(DriveItem)
        .where(DriveItem.user_id == user_id, IS_READY_TO_INDEX)
        .order_by(col(DriveItem.page_count))
        .limit(BATCH_FILE_COUNT)
    )
    files = (await session.exec(statement)).all()
    page_totals = accumulate(file.page_count or 0 for file in files)
    return files[: max(1, sum(total <= BATCH_PAGE_COUNT for total in page_totals))]


async def list_shards_to_replace(session: DatabaseSession, user_id: UUID) -> list[IndexShard]:
    statement = select(IndexShard).where(IndexShard.user_id == user_id)
    if outdated_shard := (await session.exec(statement.where(NEEDS_REBUILD))).first():
        return [outdated_shard]
    has_backlog = await session.scalar(
        select(exists().where(col(DriveItem.user_id) == user_id, IS_PENDING))
    )
    shards = (await session.exec(statement)).all()
    return select_shards_to_merge(shards, has_backlog=bool(has_backlog))


async def find_next_job(context: AppContext, user_id: UUID) -> IndexJob | None:
    async with context.create_session() as session:
        shard_ids = [shard.id for shard in await list_shards_to_replace(session, user_id)]
        if not shard_ids:
            new_files = await list_new_files(session, user_id)
            return IndexJob(new_files) if new_files else None
        statement = (
            select(DriveItem)
            .join(IndexEntry)
            .where(match_any_id(col(IndexEntry.shard_id), shard_ids))
        )
        return IndexJob((await session.exec(statement)).all(), shard_ids)


async def list_users_with_jobs(session: DatabaseSession) -> set[UUID]:
    return {
        *await session.exec(select(DriveItem.user_id).where(IS_READY_TO_INDEX).distinct()),
        *await session.exec(select(IndexShard.user_id).where(NEEDS_REBUILD).distinct()),
    }
