"""Ranking of the pages that are in a scope now."""

import asyncio
import math
from collections import defaultdict
from collections.abc import Sequence
from contextlib import suppress
from dataclasses import dataclass
from uuid import UUID

import numpy as np
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlmodel import col, func, select, update

from kastl.accounts.models import User
from kastl.accounts.service import unwrap_user_key
from kastl.context import AppContext
from kastl.documents.derived_blobs import read_page_texts
from kastl.drive.models import DriveItem
from kastl.errors import ApiError, ErrorCode
from kastl.search.models import IndexEntry, IndexShard
from kastl.search.ranking import PageScore, ScopedShard, score_pages
from kastl.search.scope import SearchScope, list_scope_files, match_searchable_files
from kastl.search.shard import ShardFormatError
from kastl.search.shard_store import get_shard_blob_id, load_shard
from kastl.search.terms import parse_query
from kastl.storage.encryption import DecryptionError

LOAD_ATTEMPT_COUNT = 3
REBUILD_RETRY_AFTER_SECONDS = 10


@dataclass(frozen=True)
class RankedPage:
    file: DriveItem
    page: int
    text: str
    score: float
    # Whether the page covers enough of a query to be a source for an answer.
    is_relevant: bool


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
    user_key = unwrap_user_key(context, user)
    # A merge can delete a blob after the statement has run. The next attempt sees its successor.
    for _ in range(LOAD_ATTEMPT_COUNT):
        async with context.create_session() as session:
            rows = (await session.exec(statement)).all()
        shards = []
        try:
            for shard_id, file_indexes, file_names in rows:
                blob_id = get_shard_blob_id(user.id, shard_id)
                shard = await load_shard(context.blob_store, user_key, blob_id)
                shards.append(ScopedShard(shard, np.array(file_indexes), file_names))
        except (FileNotFoundError, DecryptionError, ShardFormatError):
            await request_rebuild(context, user.id, shard_id)
        else:
            return shards
    raise ApiError(
        ErrorCode.SERVICE_UNAVAILABLE,
        f"index shard id={shard_id} is being rebuilt",
        retry_after_seconds=REBUILD_RETRY_AFTER_SECONDS,
    )


def score_queries(
    shards: Sequence[ScopedShard],
    queries: Sequence[str],
    limit: int,
    *,
    is_incomplete: bool = False,
) -> list[PageScore]:
    """Sum each page's scores, discounted by rank, so that no query displaces the others."""
    totals: defaultdict[tuple[UUID, int], float] = defaultdict(float)
    relevant_keys = set()
    for query in dict.fromkeys(parse_query(text, is_incomplete=is_incomplete) for text in queries):
        for rank, result in enumerate(score_pages(shards, query, limit), start=1):
            key = (result.file_id, result.page)
            totals[key] += result.score / math.sqrt(rank)
            if result.is_relevant:
                relevant_keys.add(key)
    best_keys = sorted(totals, key=lambda key: -totals[key])[:limit]
    return [PageScore(*key, totals[key], key in relevant_keys) for key in best_keys]


def read_ranked_pages(
    context: AppContext, user: User, files: Sequence[DriveItem], scores: Sequence[PageScore]
) -> list[RankedPage]:
    user_key = unwrap_user_key(context, user)
    pages = []
    for file in files:
        # A file that was purged after ranking, or is corrupted, must not fail the whole query.
        with suppress(FileNotFoundError, DecryptionError):
            texts = read_page_texts(context.blob_store, user_key, file)
            pages += [
                RankedPage(file, score.page, texts[score.page - 1], score.score, score.is_relevant)
                for score in scores
                if score.file_id == file.id
            ]
    return sorted(pages, key=lambda page: -page.score)


async def rank_pages(
    context: AppContext,
    user: User,
    scope: SearchScope,
    queries: Sequence[str],
    limit: int,
    *,
    is_incomplete: bool = False,
) -> list[RankedPage]:
    """Return up to `limit` pages that match one of `queries`, best first.

    With `is_incomplete`, the last word of a query also matches as a prefix.
    """
    shards = await load_scoped_shards(context, user, scope)
    scores = await asyncio.to_thread(
        score_queries, shards, queries, limit, is_incomplete=is_incomplete
    )
    result_scope = SearchScope(file_ids={score.file_id for score in scores})
    async with context.create_session() as session:
        files = await list_scope_files(session, user.id, result_scope)
    return await asyncio.to_thread(read_ranked_pages, context, user, files, scores)
