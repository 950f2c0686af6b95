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
from kastl.search.snippets import Span, find_snippet_span, match_tokens
from kastl.search.terms import parse_query

SNIPPET_LENGTH = 160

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


def build_hit(query: str, item: DriveItem, parent: DriveItem, page: RankedPage | None) -> SearchHit:
    hit = SearchHit(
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
    if page is not None:
        matches = match_tokens(page.text, parse_query(query, is_incomplete=True))
        start, end = find_snippet_span(page.text, matches, SNIPPET_LENGTH)
        hit.page = page.page
        hit.snippet = page.text[start:end]
        hit.snippet_highlights = build_highlights(
            hit.snippet,
            (
                (match_start - start, match_end - start)
                for match_start, match_end in matches.spans
                if start <= match_start < end
            ),
        )
    return hit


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
    async with context.create_session() as session:
        await get_folder(session, user.id, folder_id)
        named_items = await search_names(session, user.id, scope, query, limit)
    pages = await rank_pages(context, user, scope, [query], limit, is_incomplete=True)
    results = merge_results(named_items, pages)[:limit]
    parent_ids = {item.parent_id for item, _ in results}
    async with context.create_session() as session:
        statement = select_live_items(user.id).where(col(DriveItem.id).in_(parent_ids))
        parents = {parent.id: parent for parent in await session.exec(statement)}
    return await asyncio.to_thread(
        lambda: [
            build_hit(query, item, parents[item.parent_id], page)
            for item, page in results
            if item.parent_id in parents
        ]
    )
