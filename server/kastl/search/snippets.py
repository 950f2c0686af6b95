"""Verbatim excerpts of a page, and the ranges in them that match a query."""

import re
from collections.abc import Iterator, Sequence
from typing import NamedTuple

import numpy as np

from kastl.search.arrays import FloatArray
from kastl.search.compounds import add_compound_parts
from kastl.search.matching import match_terms
from kastl.search.sentences import split_sentences
from kastl.search.terms import ParsedQuery, parse_query
from kastl.search.vocabulary import build_vocabulary
from kastl.search.words import TOKEN_PATTERN, split_token

Span = tuple[int, int]

DEFAULT_SNIPPET_LENGTH = 300
# The share of the matched terms' weight that a further sentence must add to be included.
MIN_SENTENCE_GAIN = 0.15
MAX_SENTENCE_COUNT = 3


class TokenMatches(NamedTuple):
    """`strengths[i, j]` is how well the token at `spans[i]` matches term `j`."""

    spans: list[Span]
    strengths: FloatArray


def match_tokens(texts: Sequence[str], query: ParsedQuery) -> list[TokenMatches]:
    """Return the matches in each of `texts`. A token that they share is analyzed once."""
    tokens_by_text = [list(TOKEN_PATTERN.finditer(text)) for text in texts]
    tokens_by_word: dict[str, list[str]] = {}
    for token in {token[0] for tokens in tokens_by_text for token in tokens}:
        for word in split_token(token):
            tokens_by_word.setdefault(word, []).append(token)
    words = list(tokens_by_word)
    vocabulary = build_vocabulary(words)
    matches = match_terms(vocabulary, add_compound_parts(query, [vocabulary]))
    strengths_by_token: dict[str, FloatArray] = {}
    for word_id, strengths in zip(matches.word_ids, matches.strengths, strict=True):
        for token in tokens_by_word[words[word_id]]:
            strengths_by_token[token] = np.maximum(strengths_by_token.get(token, 0), strengths)
    hits_by_text = (
        [token for token in tokens if token[0] in strengths_by_token] for tokens in tokens_by_text
    )
    return [
        TokenMatches(
            [hit.span() for hit in hits], np.array([strengths_by_token[hit[0]] for hit in hits])
        )
        for hits in hits_by_text
    ]


def split_long_span(text: str, span: Span, max_length: int) -> Iterator[Span]:
    """Yield windows of whole words that overlap by half, or `span` if it is short enough."""
    start, end = span
    window_pattern = re.compile(
        rf"\S.{{0,{max_length - 1}}}(?<=\S)(?!\S)|\S{{{max_length}}}", re.DOTALL
    )
    while window := window_pattern.search(text, start, end):
        yield window.span()
        if window.end() == end:
            return
        space_offset = text.find(" ", window.start() + max_length // 2, window.end())
        start = window.end() if space_offset == -1 else space_offset


def list_excerpts(text: str, max_length: int) -> Iterator[tuple[Span, int]]:
    """Yield each candidate span with the number of sentences that it touches."""
    sentences = split_sentences(text)
    for index, (start, end) in enumerate(sentences):
        for window in split_long_span(text, (start, end), max_length):
            yield window, 1
        following_sentences = sentences[index + 1 : index + MAX_SENTENCE_COUNT]
        for sentence_count, (_, following_end) in enumerate(following_sentences, start=2):
            if following_end - start <= max_length:
                yield (start, following_end), sentence_count


def find_snippet_span(text: str, matches: TokenMatches, max_length: int) -> Span:
    excerpts = list(list_excerpts(text, max_length))
    if not matches.spans:
        return excerpts[0][0] if excerpts else (0, 0)
    # A term that is rare on the page identifies a sentence better than a frequent one.
    weights = 1 / np.sqrt(1 + matches.strengths.sum(axis=0))
    weights /= weights @ matches.strengths.max(axis=0)
    match_starts = np.array([start for start, _ in matches.spans])

    def score_excerpt(excerpt: tuple[Span, int]) -> float:
        span, sentence_count = excerpt
        first_index, end_index = match_starts.searchsorted(span)
        coverage = matches.strengths[first_index:end_index].max(axis=0, initial=0) @ weights
        return float(coverage) - MIN_SENTENCE_GAIN * sentence_count

    return max(excerpts, key=score_excerpt)[0]


def extend_short_span(text: str, span: Span, min_length: int, max_length: int) -> Span:
    """Continue `span`, such as a bare heading, with the following sentences up to `min_length`."""
    start, end = span
    if end - start >= min_length:
        return span
    sentence_ends = (sentence_end for _, sentence_end in split_sentences(text))
    end = next((end for end in sentence_ends if end - start >= min_length), len(text))
    return next(split_long_span(text, (start, end), max_length), span)


def select_snippet(
    page_text: str, target_text: str, max_length: int = DEFAULT_SNIPPET_LENGTH
) -> str:
    """Return the sentences of `page_text` that best match `target_text`, as an exact substring."""
    [matches] = match_tokens([page_text], parse_query(target_text))
    start, end = find_snippet_span(page_text, matches, max_length)
    return page_text[start:end]
