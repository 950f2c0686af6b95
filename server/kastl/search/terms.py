"""Conversion of a query to search terms."""

from dataclasses import dataclass

from kastl.search.stopwords import remove_stopwords
from kastl.search.words import extract_words

MAX_KEYWORD_COUNT = 48


@dataclass(frozen=True)
class ParsedQuery:
    # Every folded word in order, for matching phrases.
    words: tuple[str, ...]
    # The distinct words that are not stopwords.
    keywords: tuple[str, ...]
    # The keyword that also matches longer words, if any.
    prefix: str | None
    compound_parts: tuple[str, ...] = ()

    @property
    def terms(self) -> tuple[str, ...]:
        return self.keywords + self.compound_parts


def parse_query(text: str, *, is_incomplete: bool = False) -> ParsedQuery:
    """With `is_incomplete`, a word at the very end of `text` is a prefix."""
    words = extract_words(text)
    keywords = tuple(dict.fromkeys(remove_stopwords(words)))[:MAX_KEYWORD_COUNT]
    has_prefix = is_incomplete and keywords and text[-1].isalnum() and words[-1] in keywords
    return ParsedQuery(tuple(words), keywords, words[-1] if has_prefix else None)
