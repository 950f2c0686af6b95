"""Conversion of a query to search terms."""

from dataclasses import dataclass

from kastl.search.stopwords import remove_stopwords
from kastl.search.words import extract_words

MAX_TERM_COUNT = 48


@dataclass(frozen=True)
class Term:
    word: str
    is_prefix: bool = False


def parse_query(query: str, *, is_incomplete: bool = False) -> list[Term]:
    """Return the distinct terms in order. With `is_incomplete` the last word is a prefix."""
    words = extract_words(query)
    prefix = words[-1] if is_incomplete and words and query[-1].isalnum() else None
    distinct_words = list(dict.fromkeys(remove_stopwords(words)))
    return [Term(word, word == prefix) for word in distinct_words[:MAX_TERM_COUNT]]
