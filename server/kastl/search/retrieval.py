"""Ranking of the pages that are in a scope now."""

import asyncio
import math
from collections import defaultdict
from collections.abc import Sequence
from contextlib import suppress
from dataclasses import dataclass
from uuid import UUID

from kastl.accounts.models import User
from kastl.accounts.service import unwrap_user_key
from kastl.context import AppContext
from kastl.documents.derived_blobs import read_page_texts
from kastl.drive.models import DriveItem
from kastl.search.ranking import PageScore, ScopedShard, score_pages
from kastl.search.scope import SearchScope, list_scope_files
from kastl.search.scoped_shards import load_scoped_shards
from kastl.search.terms import parse_query
from kastl.storage.encryption import DecryptionError


@dataclass(frozen=True)
class RankedPage:
    file: DriveItem
    page: int
    text: str
    score: float
    # Whether the page covers enough of a query to be a source for an answer.
    is_relevant: bool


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
    async with context.create_read_session() as session:
        files = await list_scope_files(session, user.id, result_scope)
    return await asyncio.to_thread(read_ranked_pages, context, user, files, scores)
