"""Measures of how closely the terms of a query occur together on a page."""

import numpy as np

from kastl.search.arrays import FloatArray, IntegerArray, expand_rows
from kastl.search.shard import Shard
from kastl.search.vocabulary import TermMatches

ADJACENT_SENTENCE_STRENGTH = 0.6
SAME_PAGE_STRENGTH = 0.3
MAX_PAIR_DISTANCE = 3


def find_group_starts(sorted_values: IntegerArray) -> IntegerArray:
    return np.flatnonzero(np.concatenate([[True], sorted_values[1:] != sorted_values[:-1]]))


def measure_passages(
    shard: Shard, matches: TermMatches, term_weights: FloatArray, page_indexes: IntegerArray
) -> FloatArray:
    positions, _ = expand_rows(shard.page_offsets, page_indexes)
    is_matching_word = np.zeros(len(shard.vocabulary.word_lengths), bool)
    is_matching_word[matches.word_ids] = True
    positions = positions[is_matching_word.take(shard.word_ids.take(positions))]
    strengths = matches.strengths[matches.word_ids.searchsorted(shard.word_ids[positions])]
    positions = positions.astype(np.int32)
    sentence_indexes = shard.sentence_offsets.searchsorted(positions, "right")
    page_rows = shard.page_offsets[page_indexes].searchsorted(positions, "right") - 1

    starts = find_group_starts(sentence_indexes)
    sentence_strengths = np.maximum.reduceat(strengths, starts)
    sentence_page_rows = page_rows[starts]
    page_starts = find_group_starts(sentence_page_rows)
    page_strengths = np.maximum.reduceat(sentence_strengths, page_starts)
    is_adjacent = (np.diff(sentence_indexes[starts]) == 1) & (np.diff(sentence_page_rows) == 0)
    factors = ADJACENT_SENTENCE_STRENGTH * is_adjacent[:, None]
    passage = np.maximum(
        sentence_strengths, SAME_PAGE_STRENGTH * page_strengths[sentence_page_rows]
    )
    passage[1:] = np.maximum(passage[1:], factors * sentence_strengths[:-1])
    passage[:-1] = np.maximum(passage[:-1], factors * sentence_strengths[1:])

    is_close = (np.diff(positions) <= MAX_PAIR_DISTANCE) & (np.diff(sentence_indexes) == 0)
    pairs = np.zeros((len(positions), len(term_weights) - 1))
    pairs[1:] = strengths[:-1, :-1] * strengths[1:, 1:] * is_close[:, None]
    phrase = np.maximum.reduceat(pairs, starts[page_starts]) @ (
        (term_weights[1:] + term_weights[:-1]) / 2
    )
    return np.column_stack(
        [
            np.maximum.reduceat(passage @ term_weights, page_starts),
            np.maximum.reduceat(sentence_strengths @ term_weights, page_starts),
            page_strengths @ term_weights,
            phrase,
        ]
    )
