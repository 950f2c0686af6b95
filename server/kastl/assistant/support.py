"""Finding the sentence of a source that supports a claim."""

from collections.abc import Sequence
from dataclasses import dataclass

from kastl.assistant.sources import Source
from kastl.search.snippets import select_snippet
from kastl.search.stopwords import STOPWORDS
from kastl.search.words import compute_stems, extract_words

# The share of a claim's words from which a sentence counts as its origin.
MIN_SUPPORT = 0.5
# Long enough for a whole contract sentence.
MAX_SNIPPET_LENGTH = 600


@dataclass(frozen=True)
class Quotation:
    source: Source
    snippet: str


def compute_support(text: str, claim: str) -> float:
    """Return the share of the content words of `claim` that occur in `text`."""
    stems = {stem for word in set(extract_words(text)) for stem in compute_stems(word)}
    words = set(extract_words(claim)) - STOPWORDS
    return sum(not stems.isdisjoint(compute_stems(word)) for word in words) / max(len(words), 1)


def is_adjacent_page(source: Source, other: Source) -> bool:
    if source.page is None or other.page is None or other.sheet_range:
        return False
    return source.file_id == other.file_id and abs(source.page - other.page) == 1


def quote_source(source: Source, target_text: str) -> Quotation:
    return Quotation(source, select_snippet(source.text, target_text, MAX_SNIPPET_LENGTH))


def find_quotation(
    cited_source: Source, claim: str, sources: Sequence[Source], queries: Sequence[str]
) -> Quotation:
    """Search adjacent pages too: a model often cites the page on which a table or clause starts."""
    if cited_source.sheet_range:
        return Quotation(cited_source, cited_source.text)
    quotation = quote_source(cited_source, claim)
    if compute_support(quotation.snippet, claim) == 1:
        return quotation
    adjacent_pages = [source for source in sources if is_adjacent_page(cited_source, source)]
    quotation = max(
        [quotation, *(quote_source(source, claim) for source in adjacent_pages)],
        key=lambda candidate: compute_support(candidate.snippet, claim),
    )
    if compute_support(quotation.snippet, claim) >= MIN_SUPPORT:
        return quotation
    # The claim is a paraphrase or a translation. The queries supply words of both languages.
    return quote_source(cited_source, " ".join([claim, *queries]))
