"""Drive search: names and contents in one list."""

import asyncio
from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlmodel import col

from kastl.accounts.models import User
from kastl.context import AppContext
from kastl.drive.models import DriveItem
from kastl.drive.queries import get_folder, select_live_items
from kastl.search.names import find_name_spans, search_names
from kastl.search.retrieval import RankedPage, rank_pages
from kastl.search.schemas import SearchHit, TextRange
from kastl.search.scope import SearchScope
from kastl.search.snippets import (
    Span,
    TokenMatches,
    extend_short_span,
    find_snippet_span,
    match_tokens,
)
from kastl.search.terms import parse_query

MIN_SNIPPET_LENGTH = 60
MAX_SNIPPET_LENGTH = 160

Result = tuple[DriveItem, RankedPage | None]


def count_utf16_units(text: str) -> int:
    return len(text.encode("utf-16-le", errors="surrogatepass")) // 2


def build_highlights(text: str, spans: Iterable[Span]) -> list[TextRange]:
    """Return `spans` of `text` in order, without overlaps and in UTF-16 offsets."""
    ranges: list[TextRange] = []
    for span in sorted(spans):
        start, end = (count_utf16_units(text[:offset]) for offset in span)
        if ranges and start <= ranges[-1].end:
            ranges[-1].end = max(ranges[-1].end, end)
        else:
            ranges.append(TextRange(start=start, end=end))
    return ranges


def build_hit(query: str, item: DriveItem, parent: DriveItem) -> SearchHit:
    return SearchHit(
        file_id=item.id,
        kind=item.kind,
        name=item.name,
        name_highlights=build_highlights(item.name, find_name_spans(item.name, query)),
        mime_type=item.mime_type,
        size_bytes=item.size_bytes,
        has_thumbnail=item.has_thumbnail,
        modified_at=item.modified_at,
        folder_id=parent.id,
        folder_name=parent.name,
    )


def add_snippet(hit: SearchHit, page: RankedPage, matches: TokenMatches) -> None:
    span = find_snippet_span(page.text, matches, MAX_SNIPPET_LENGTH)
    start, end = extend_short_span(page.text, span, MIN_SNIPPET_LENGTH, MAX_SNIPPET_LENGTH)
    relative_spans = [
        (match_start - start, match_end - start)
        for match_start, match_end in matches.spans
        if start <= match_start < end
    ]
    hit.page = page.page
    hit.snippet = page.text[start:end].replace("\n", " ")
    hit.snippet_highlights = build_highlights(hit.snippet, relative_spans)


def build_hits(
    query: str, results: Sequence[Result], parents_by_id: dict[UUID, DriveItem]
) -> list[SearchHit]:
    """Omit a result whose folder was trashed after the search."""
    page_texts = [page.text if page else "" for _, page in results]
    page_matches = match_tokens(page_texts, parse_query(query, is_incomplete=True))
    hits = []
    for (item, page), matches in zip(results, page_matches, strict=True):
        if item.parent_id in parents_by_id:
            hit = build_hit(query, item, parents_by_id[item.parent_id])
            if page is not None:
                add_snippet(hit, page, matches)
            hits.append(hit)
    return hits


def merge_results(named_items: Sequence[DriveItem], pages: Sequence[RankedPage]) -> list[Result]:
    """Put the name matches first, each with its best page if it has one, then the other pages."""
    best_pages = {page.file.id: page for page in reversed(pages)}
    results = [(item, best_pages.get(item.id)) for item in named_items]
    listed_pages = {(item.id, page.page) for item, page in results if page}
    return results + [
        (page.file, page) for page in pages if (page.file.id, page.page) not in listed_pages
    ]


async def search_drive(
    context: AppContext, user: User, query: str, folder_id: UUID, limit: int
) -> list[SearchHit]:
    scope = SearchScope(folder_id=folder_id)
    async with context.create_read_session() as session:
        await get_folder(session, user.id, folder_id)
        named_items = await search_names(session, user.id, scope, query, limit)
    pages = await rank_pages(context, user, scope, [query], limit, is_incomplete=True)
    results = merge_results(named_items, pages)[:limit]
    parent_ids = {item.parent_id for item, _ in results}
    async with context.create_read_session() as session:
        statement = select_live_items(user.id).where(col(DriveItem.id).in_(parent_ids))
        parents_by_id = {parent.id: parent for parent in await session.exec(statement)}
    return await asyncio.to_thread(build_hits, query, results, parents_by_id)
