"""Substring search in file and folder names, which PostgreSQL stores in the clear."""

import re
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression
from sqlmodel import col, func, select

from kastl.database import DatabaseSession
from kastl.drive.models import DriveItem
from kastl.drive.names import compute_name_key
from kastl.search.scope import SearchScope, match_scope
from kastl.search.words import UMLAUT_DIGRAPHS, fold_text, reduce_digraphs

FRAGMENT_PATTERN = re.compile(r"\d+|[^\W\d_]+")


def extract_fragments(query: str) -> list[str]:
    """Return the runs of letters and of digits, or the symbols of a query that has neither."""
    fragments = FRAGMENT_PATTERN.findall(reduce_digraphs(fold_text(query)))
    return list(dict.fromkeys(fragments or query.split()))


def match_fragment(fragment: str) -> ColumnElement[bool]:
    if not fragment.isalpha():
        return col(DriveItem.name_key).contains(fragment, autoescape=True)
    # The sort key has no diacritics. It pads numbers, so it serves only letters.
    reduced_name: SQLColumnExpression[str] = col(DriveItem.sort_key)
    for digraph, vowel in UMLAUT_DIGRAPHS.items():
        reduced_name = func.replace(reduced_name, digraph, vowel)
    return reduced_name.contains(fragment)


async def search_names(
    session: DatabaseSession, user_id: UUID, scope: SearchScope, query: str, limit: int
) -> Sequence[DriveItem]:
    """Return the items whose name contains every fragment of `query`, closest name first."""
    fragments = extract_fragments(query)
    if not fragments:
        return []
    is_prefix = col(DriveItem.name_key).startswith(compute_name_key(query.strip()), autoescape=True)
    statement = (
        select(DriveItem)
        .where(match_scope(user_id, scope), *map(match_fragment, fragments))
        .order_by(
            is_prefix.desc(), func.length(DriveItem.name), DriveItem.sort_key, col(DriveItem.id)
        )
        .limit(limit)
    )
    return (await session.exec(statement)).all()


def find_name_spans(name: str, query: str) -> list[tuple[int, int]]:
    """Return the first occurrence in `name` of each fragment of `query`."""
    folded_characters = [fold_text(character) for character in name]
    offsets = [offset for offset, folded in enumerate(folded_characters) for _ in folded]
    folded_name = "".join(folded_characters)
    patterns = (
        re.sub("[aou]", r"\g<0>e?", re.escape(fragment)) for fragment in extract_fragments(query)
    )
    matches = (re.search(pattern, folded_name) for pattern in patterns)
    return [(offsets[match.start()], offsets[match.end() - 1] + 1) for match in matches if match]
