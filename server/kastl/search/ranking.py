"""The ranker: BM25 over all pages in scope, then a rerank of the best by term proximity."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

import numpy as np

from kastl.search.arrays import FloatArray, IntegerArray, compute_offsets, expand_rows
from kastl.search.passages import measure_passages
from kastl.search.shard import Shard
from kastl.search.terms import Term
from kastl.search.vocabulary import TermMatches, match_terms

BM25_K1 = 0.9
BM25_B = 0.6
RERANK_PAGE_COUNT = 40
MIN_RELEVANCE = 0.3


@dataclass(frozen=True)
class ScopedShard:
    """A shard, and those of its files that are in scope."""

    shard: Shard
    file_indexes: IntegerArray
    file_names: Sequence[str]


class PageScore(NamedTuple):
    file_id: UUID
    page: int
    score: float
    is_relevant: bool


def count_terms(shard: Shard, matches: TermMatches) -> FloatArray:
    rows, term_indexes = matches.strengths.nonzero()
    indexes, lengths = expand_rows(shard.posting_offsets, matches.word_ids[rows])
    cells = (term_indexes * shard.page_count).repeat(lengths) + shard.posting_page_indexes[indexes]
    strengths = matches.strengths[rows, term_indexes].repeat(lengths)
    term_count = matches.strengths.shape[1]
    counts = np.zeros((2, term_count * shard.page_count), np.float32)
    np.add.at(counts[0], cells, strengths * shard.posting_counts[indexes])
    np.maximum.at(counts[1], cells, strengths)
    return counts.reshape(2, term_count, shard.page_count)


def score_pages(
    shards: Sequence[ScopedShard], terms: Sequence[Term], limit: int
) -> list[PageScore]:
    if not shards or not terms:
        return []
    matches = [match_terms(scoped.shard.vocabulary, terms) for scoped in shards]
    page_indexes = [
        expand_rows(scoped.shard.file_offsets, scoped.file_indexes)[0] for scoped in shards
    ]
    parts = list(zip(shards, matches, page_indexes, strict=True))
    frequencies, strengths = np.concatenate(
        [
            count_terms(scoped.shard, match).take(indexes, axis=2)
            for scoped, match, indexes in parts
        ],
        axis=2,
    )
    if not strengths.any():
        return []
    lengths = np.concatenate(
        [np.diff(scoped.shard.page_offsets)[indexes] for scoped, _, indexes in parts]
    )
    weights = np.log((len(lengths) + 50) / ((strengths**2).sum(axis=1) + 0.5))
    weights /= weights.sum()
    saturation = BM25_K1 * (1 - BM25_B + BM25_B * lengths / lengths.mean())
    scores = weights @ (strengths * frequencies / (frequencies + saturation * strengths + 1e-9))
    candidates = np.sort((-scores).argsort()[: max(limit, RERANK_PAGE_COUNT)])
    candidates = candidates[scores[candidates] > 0]
    offsets = compute_offsets([len(indexes) for indexes in page_indexes])
    results = []
    for shard_index, (scoped, match, indexes) in enumerate(parts):
        columns = candidates[
            (candidates >= offsets[shard_index]) & (candidates < offsets[shard_index + 1])
        ]
        if not len(columns):
            continue
        pages = indexes[columns - offsets[shard_index]]
        measures = measure_passages(scoped.shard, match, weights, pages)
        for page_index, score, measure in zip(pages, scores[columns], measures, strict=True):
            file_index = int(scoped.shard.file_offsets.searchsorted(page_index, "right")) - 1
            page = int(page_index - scoped.shard.file_offsets[file_index]) + 1
            results.append(
                PageScore(
                    scoped.shard.get_file_id(file_index),
                    page,
                    float(score + measure[0] + 0.3 * measure[3]),
                    bool(measure[0] >= MIN_RELEVANCE),
                )
            )
    return sorted(results, key=lambda result: -result.score)[:limit]
