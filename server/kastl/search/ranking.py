"""The ranker: BM25 over all pages in scope, a rerank of the best, and the relevance decision."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

import numpy as np

from kastl.search.arrays import FloatArray, IntegerArray, find_run_starts
from kastl.search.bm25 import compute_bm25_scores, compute_term_weights, count_terms
from kastl.search.compounds import add_compound_parts
from kastl.search.matching import match_terms
from kastl.search.passages import (
    measure_term_strengths,
    measure_wording_overlap,
    read_sentences,
    select_best_sentences,
)
from kastl.search.shard import Shard
from kastl.search.terms import ParsedQuery
from kastl.search.words import fold_text

RERANK_PAGE_COUNT = 30
# The components of a page's score, each of which is between 0 and about 1.
BM25_WEIGHT = 0.26
SENTENCE_TERMS_WEIGHT = 0.5
SENTENCE_WORDING_WEIGHT = 0.1
PHRASE_WEIGHT = 0.12
FILE_WEIGHT = 0.12
# How much a term counts for a sentence when it occurs elsewhere on the page.
SAME_PAGE_FACTOR = 0.3
MIN_NAME_TERM_LENGTH = 3

# Whether the file is about the query's subject matters more for relevance than for the order.
FILE_RELEVANCE_WEIGHT = 0.5
MIN_THRESHOLD = 0.2
MAX_THRESHOLD = 0.55
CHANCE_SCORE_FACTOR = 1.4


@dataclass(frozen=True)
class ScopedShard:
    """A shard, and the sorted indexes and current names of its files that are in scope."""

    shard: Shard
    file_indexes: IntegerArray
    file_names: Sequence[str]


class Candidate(NamedTuple):
    score: float
    relevance: float
    file_name: str
    file_id_bytes: bytes
    page: int


class PageScore(NamedTuple):
    file_id: UUID
    page: int
    score: float
    is_relevant: bool


def match_file_names(file_names: Sequence[str], terms: Sequence[str]) -> list[list[bool]]:
    return [
        [term in name and len(term) >= MIN_NAME_TERM_LENGTH for term in terms]
        for name in map(fold_text, file_names)
    ]


class ShardSearch:
    """The matches of one query in one shard. A `column` identifies a page in `counts`."""

    def __init__(self, scoped_shard: ScopedShard, query: ParsedQuery) -> None:
        self._scoped_shard = scoped_shard
        self._shard = shard = scoped_shard.shard
        self._query = query
        self._matches = match_terms(shard.vocabulary, query)
        self.counts = count_terms(shard, self._matches, scoped_shard.file_indexes)
        self._file_page_counts = np.diff(shard.file_offsets)
        page_file_indexes = np.arange(len(shard.file_ids)).repeat(self._file_page_counts)
        self._column_file_indexes = page_file_indexes[self.counts.page_indexes]

    def rerank_pages(
        self, columns: IntegerArray, bm25_scores: FloatArray, weights: FloatArray
    ) -> list[Candidate]:
        file_indexes = self._column_file_indexes[columns]
        scope_rows = self._scoped_shard.file_indexes.searchsorted(file_indexes)
        file_names = [self._scoped_shard.file_names[row] for row in scope_rows.tolist()]
        file_strengths = np.maximum(
            self._measure_file_shares(columns), match_file_names(file_names, self._query.terms)
        )
        file_scores = file_strengths @ weights
        scores = (
            BM25_WEIGHT * bm25_scores[columns]
            + FILE_WEIGHT * file_scores
            + self._score_passages(columns, file_strengths, weights)
        )
        relevances = scores + FILE_RELEVANCE_WEIGHT * file_scores
        file_ids = self._shard.file_ids[file_indexes].tolist()
        pages = self.counts.page_indexes[columns] - self._shard.file_offsets[file_indexes] + 1
        return list(
            map(
                Candidate,
                scores.tolist(),
                relevances.tolist(),
                file_names,
                file_ids,
                pages.tolist(),
            )
        )

    def _measure_file_shares(self, columns: IntegerArray) -> FloatArray:
        """Return, for each page and term, the share of the file's pages that contain the term."""
        file_starts = find_run_starts(self._column_file_indexes)
        file_sums = np.add.reduceat(self.counts.strengths, file_starts, axis=1)
        column_sums = file_sums[:, file_starts.searchsorted(columns, "right") - 1]
        # The added page keeps one mention from making a term the subject of a one-page file.
        page_counts = self._file_page_counts[self._column_file_indexes[columns]] + 1
        shares: FloatArray = (column_sums / page_counts).T
        return shares

    def _score_passages(
        self, columns: IntegerArray, file_strengths: FloatArray, weights: FloatArray
    ) -> FloatArray:
        sentences = read_sentences(self._shard, self.counts.page_indexes[columns])
        # A sentence need not repeat the subject of its page or file.
        implied_strengths = np.maximum(
            SAME_PAGE_FACTOR * self.counts.strengths.T[columns], file_strengths
        )
        strengths = np.maximum(
            measure_term_strengths(self._shard, sentences, self._matches),
            implied_strengths[sentences.page_rows],
        )
        overlap = measure_wording_overlap(self._shard, sentences, self._query.words)
        sentence_scores = (
            SENTENCE_TERMS_WEIGHT * (strengths @ weights)
            + SENTENCE_WORDING_WEIGHT * overlap.word_shares
        )
        return (
            select_best_sentences(sentences, sentence_scores) + PHRASE_WEIGHT * overlap.pair_shares
        )


def select_top_columns(shard_scores: Sequence[FloatArray], count: int) -> list[IntegerArray]:
    """Return, for each shard, the indexes of those of its scores that are in the top `count`."""
    all_scores = np.concatenate(shard_scores)
    is_selected = np.ones(len(all_scores), bool)
    if len(all_scores) > count:
        is_selected[(-all_scores).argpartition(count)[count:]] = False
    boundaries = np.cumsum([len(scores) for scores in shard_scores])[:-1]
    return [mask.nonzero()[0] for mask in np.split(is_selected, boundaries)]


def compute_relevance_threshold(ordered_candidates: Sequence[Candidate]) -> float:
    """A low-ranked page shows what a query scores by chance, which grows with the scope."""
    if len(ordered_candidates) < RERANK_PAGE_COUNT:
        return MIN_THRESHOLD
    chance_score = ordered_candidates[RERANK_PAGE_COUNT - 1].score
    return min(MIN_THRESHOLD + CHANCE_SCORE_FACTOR * chance_score, MAX_THRESHOLD)


def score_pages(shards: Sequence[ScopedShard], query: ParsedQuery, limit: int) -> list[PageScore]:
    """Return up to `limit` pages that match a term of `query`, best first."""
    query = add_compound_parts(query, [scoped.shard.vocabulary for scoped in shards])
    searches = [ShardSearch(shard, query) for shard in shards]
    shard_counts = [search.counts for search in searches]
    if not any(len(counts.page_indexes) for counts in shard_counts):
        return []
    weights = compute_term_weights(query, shard_counts)
    shard_scores = compute_bm25_scores(shard_counts, weights)
    shard_columns = select_top_columns(shard_scores, max(limit, RERANK_PAGE_COUNT))
    candidates = [
        candidate
        for search, columns, scores in zip(searches, shard_columns, shard_scores, strict=True)
        if len(columns)
        for candidate in search.rerank_pages(columns, scores, weights)
    ]
    candidates.sort(key=lambda candidate: (-candidate.score, candidate.file_name))
    threshold = compute_relevance_threshold(candidates)
    return [
        PageScore(UUID(bytes=file_id_bytes), page, score, relevance >= threshold)
        for score, relevance, _, file_id_bytes, page in candidates[:limit]
    ]
