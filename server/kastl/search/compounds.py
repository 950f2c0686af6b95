"""Splitting of compound terms, so that "Kündigungsfrist" finds "Frist für die Kündigung"."""

from collections.abc import Sequence
from dataclasses import replace

from kastl.search.matching import match_stems
from kastl.search.stopwords import STOPWORDS
from kastl.search.terms import ParsedQuery
from kastl.search.vocabulary import Vocabulary

MIN_PART_LENGTH = 4


def list_splits(term: str) -> list[tuple[str, str]]:
    """Return the possible pairs of parts, the most even one first."""
    offsets = range(MIN_PART_LENGTH, len(term) - MIN_PART_LENGTH + 1) if term.isalpha() else ()
    return [
        (term[:offset], term[offset:])
        for offset in sorted(offsets, key=lambda offset: abs(len(term) - 2 * offset))
    ]


def add_compound_parts(query: ParsedQuery, vocabularies: Sequence[Vocabulary]) -> ParsedQuery:
    """Add the parts of each term that consists of two words of `vocabularies`."""
    splits_by_term = [list_splits(term) for term in query.keywords]
    candidates = [part for splits in splits_by_term for split in splits for part in split]
    if not candidates:
        return query
    known_parts = {
        candidates[index]
        for vocabulary in vocabularies
        for index in match_stems(vocabulary, candidates).term_indexes.tolist()
    }
    parts = dict.fromkeys(
        part
        for splits in splits_by_term
        for part in next(filter(known_parts.issuperset, splits), ())
        if part not in query.keywords and part not in STOPWORDS
    )
    return replace(query, compound_parts=tuple(parts))
