"""BM25 with graded term matches, over the pages of several shards that are in scope."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from kastl.search.arrays import FloatArray, IntegerArray, expand_rows
from kastl.search.matching import TermMatches
from kastl.search.shard import Shard
from kastl.search.terms import ParsedQuery

K1 = 0.35
B = 0.6
EPSILON = 1e-9
# Added to the page count, so that the statistics of a small scope do not dominate the weights.
PRIOR_PAGE_COUNT = 50
PRIOR_OCCURRENCES_PER_PAGE = 1.5
MAX_OCCURRENCES_PER_PAGE = 4
COMPOUND_PART_FACTOR = 0.25


@dataclass(frozen=True)
class TermCounts:
    """The statistics of those pages of one shard that are in scope."""

    page_count: int
    word_count: int
    # One column for each page that contains a match.
    page_indexes: IntegerArray
    page_lengths: IntegerArray
    # One row for each term: the sum and the maximum of the strengths of its matches.
    frequencies: FloatArray
    strengths: FloatArray


def count_terms(shard: Shard, matches: TermMatches, file_indexes: IntegerArray) -> TermCounts:
    rows, term_indexes = matches.strengths.nonzero()
    postings, posting_counts = expand_rows(shard.posting_offsets, matches.word_ids[rows])
    posting_pages = shard.posting_page_indexes[postings].astype(np.intp)
    cells = (term_indexes * shard.page_count).repeat(posting_counts) + posting_pages
    posting_strengths = matches.strengths[rows, term_indexes].repeat(posting_counts)
    shape = (matches.strengths.shape[1], shard.page_count)
    frequencies, strengths = np.zeros(shape, np.float32), np.zeros(shape, np.float32)
    np.add.at(frequencies.ravel(), cells, posting_strengths * shard.posting_counts[postings])
    np.maximum.at(strengths.ravel(), cells, posting_strengths)

    is_file_in_scope = np.zeros(len(shard.file_ids), bool)
    is_file_in_scope[file_indexes] = True
    has_match = np.zeros(shard.page_count, bool)
    has_match[posting_pages] = True
    is_in_scope = is_file_in_scope.repeat(np.diff(shard.file_offsets))
    page_indexes = (has_match & is_in_scope).nonzero()[0]
    page_lengths = np.diff(shard.page_offsets)
    return TermCounts(
        page_count=int(np.count_nonzero(is_in_scope)),
        word_count=int(page_lengths[is_in_scope].sum()),
        page_indexes=page_indexes,
        page_lengths=page_lengths[page_indexes],
        frequencies=frequencies.take(page_indexes, axis=1),
        strengths=strengths.take(page_indexes, axis=1),
    )


def compute_term_weights(query: ParsedQuery, shard_counts: Sequence[TermCounts]) -> FloatArray:
    """Return weights that sum to 1, so that the scores of different queries are comparable."""
    page_count = sum(counts.page_count for counts in shard_counts)
    frequencies = np.hstack([counts.frequencies for counts in shard_counts])
    strengths = np.hstack([counts.strengths for counts in shard_counts])
    # The fourth power keeps weak matches from making a rare term look common.
    page_frequencies = np.square(np.square(strengths)).sum(axis=1)
    rarities = np.log((page_count + PRIOR_PAGE_COUNT) / (page_frequencies + 0.5))
    # A subject recurs on the pages that mention it, whereas an incidental word does not.
    occurrences_per_page = (frequencies.sum(axis=1) + PRIOR_OCCURRENCES_PER_PAGE) / (
        strengths.sum(axis=1) + 1
    )
    weights: FloatArray = rarities * np.sqrt(
        occurrences_per_page.clip(max=MAX_OCCURRENCES_PER_PAGE)
    )
    weights[len(query.keywords) :] *= COMPOUND_PART_FACTOR
    return weights / float(weights.sum())


def compute_bm25_scores(
    shard_counts: Sequence[TermCounts], weights: FloatArray
) -> list[FloatArray]:
    """A term's contribution saturates at the strength of its best match on the page."""
    word_count = sum(counts.word_count for counts in shard_counts)
    mean_page_length = word_count / sum(counts.page_count for counts in shard_counts)
    shard_scores: list[FloatArray] = []
    for counts in shard_counts:
        relative_lengths = counts.page_lengths.astype(np.float32) / mean_page_length
        saturations = K1 * (1 - B + B * relative_lengths) * counts.strengths
        shares = counts.frequencies / (counts.frequencies + saturations + EPSILON)
        # Unlike `@`, `einsum` does not start BLAS threads, which would compete with other requests.
        shard_scores.append(np.einsum("t,tp->p", weights, counts.strengths * shares))
    return shard_scores
