"""Mapping the model's source markers to numbered citations."""

import re
from collections.abc import Callable, Sequence

from kastl.assistant.markdown import CODE_REGEX
from kastl.assistant.sources import Source
from kastl.assistant.support import Quotation
from kastl.search.sentences import split_sentences

# Models write `[1]`, `[1][2]`, `[1, 2]`, `[1-3]`, `[^1]`, `[Source 1]`, `[1](URL)` or `【1】`.
# A location can follow each number, as in `[1, p. 2]` and `【1†L1-L2】`.
PAGE_LABEL_REGEX = r"[,:]? ?(?:pp?\.?|pages?|s\.|seiten?) ?"
LOCATION_REGEX = (
    rf"{PAGE_LABEL_REGEX}\d++(?: ?[,–-] ?\d++(?!{PAGE_LABEL_REGEX}))*+|†[^\[\]【】\n]*+"
)
NUMBER_REGEX = rf"(?:source:? |quelle:? |\^)?[1-9]\d{{0,2}}(?:{LOCATION_REGEX})?"
TARGET_REGEX = r"\(http[^\s)]*\)"
MARKER_REGEX = rf"[\[【]{NUMBER_REGEX}(?: ?[,;–-] ?{NUMBER_REGEX})*[\]】](?:{TARGET_REGEX})?"
MARKER_GROUP_PATTERN = re.compile(rf"{CODE_REGEX}|(?: ?{MARKER_REGEX})+", re.IGNORECASE)
MARKER_DETAIL_PATTERN = re.compile(rf"{TARGET_REGEX}|{LOCATION_REGEX}", re.IGNORECASE)
NUMBER_RANGE_PATTERN = re.compile(r"(\d+)(?: ?[–-] ?(\d+))?")
SENTENCE_END_PATTERN = re.compile(r"[.!?][\s*_\"'”“»«)]*\Z")

QuotationFinder = Callable[[Source, str], Quotation]


def parse_source_numbers(marker_group: str) -> list[int]:
    return [
        number
        for first, last in NUMBER_RANGE_PATTERN.findall(MARKER_DETAIL_PATTERN.sub("", marker_group))
        for number in range(int(first), int(last or first) + 1)
    ]


def list_sentences(text: str) -> list[str]:
    return [text[start:end] for start, end in split_sentences(text)] or [""]


def extract_claim(text_before: str, text_after: str) -> str:
    """Return the words that a marker group refers to. Both texts end at the adjacent group.

    The rest of the sentence belongs to the claim unless another group follows in it.
    """
    claim = list_sentences(text_before.rstrip().rpartition("\n")[2])[-1]
    sentence_rest = list_sentences(text_after.partition("\n")[0])[0]
    if SENTENCE_END_PATTERN.search(claim) or not SENTENCE_END_PATTERN.search(sentence_rest):
        return claim
    return claim if text_after.startswith((".", "!", "?")) else f"{claim} {sentence_rest}"


def resolve_citations(
    text: str, sources: Sequence[Source], find_quotation: QuotationFinder
) -> tuple[str, list[Quotation]]:
    """Renumber the markers from 1 in order of appearance, and drop those without a source."""
    # Without sources the model was not asked for markers, and `[1, 2]` is ordinary text.
    if not sources:
        return text, []
    groups = [match for match in MARKER_GROUP_PATTERN.finditer(text) if not match["code"]]
    start_offsets = [0, *(group.end() for group in groups)]
    end_offsets = [*(group.start() for group in groups), len(text)]
    segments = [text[start:end] for start, end in zip(start_offsets, end_offsets, strict=True)]

    numbers_by_quotation: dict[Quotation, int] = {}
    parts = [segments[0]]
    claim = ""
    for group, text_before, text_after in zip(groups, segments, segments[1:], strict=False):
        # In `[1], [2]` both groups refer to the same claim.
        if not claim or any(map(str.isalnum, text_before)):
            claim = extract_claim(text_before, text_after)
        quotations = dict.fromkeys(
            find_quotation(sources[number - 1], claim)
            for number in parse_source_numbers(group[0])
            if number <= len(sources)
        )
        for quotation in quotations:
            numbers_by_quotation.setdefault(quotation, len(numbers_by_quotation) + 1)
        markers = "".join(f"[{numbers_by_quotation[quotation]}]" for quotation in quotations)
        # A parenthesis directly after a marker would turn it into a link.
        separator = " " if text_after.startswith("(") else ""
        parts += [f" {markers}".rstrip(), separator, text_after]
    return "".join(parts), list(numbers_by_quotation)
