"""Measures of how closely the words of a query occur together in the sentences of some pages."""

from collections.abc import Sequence
from typing import NamedTuple

import numpy as np

from kastl.search.arrays import FloatArray, IntegerArray, expand_ranges, expand_rows
from kastl.search.matching import TermMatches, match_stems
from kastl.search.shard import Shard

# How much a term counts for a sentence when it occurs in a neighbor.
PREVIOUS_SENTENCE_FACTOR = 0.7
NEXT_SENTENCE_FACTOR = 0.55
TYPICAL_SENTENCE_LENGTH = 25
SENTENCE_LENGTH_EXPONENT = 0.12
# One bit for each word of the query.
MAX_PHRASE_WORD_COUNT = 32


class Sentences(NamedTuple):
    """The sentences of some pages of a shard, none of which is empty."""

    word_ids: IntegerArray
    # For each sentence: the index of its first word, its word count and the index of its page.
    word_starts: IntegerArray
    lengths: IntegerArray
    page_rows: IntegerArray
    # For each page, the index of its first sentence.
    page_starts: IntegerArray


class WordingOverlap(NamedTuple):
    # For each sentence, the share of the query's words in it, stopwords included.
    word_shares: FloatArray
    # For each page, the share of the query's pairs of adjacent words on it.
    pair_shares: FloatArray


def read_sentences(shard: Shard, page_indexes: IntegerArray) -> Sentences:
    sentence_indexes, sentence_counts = expand_ranges(
        shard.sentence_offsets.searchsorted(shard.page_offsets[page_indexes]),
        shard.sentence_offsets.searchsorted(shard.page_offsets[page_indexes + 1]),
    )
    positions, lengths = expand_rows(shard.sentence_offsets, sentence_indexes)
    return Sentences(
        word_ids=shard.word_ids[positions].astype(np.intp),
        word_starts=lengths.cumsum() - lengths,
        lengths=lengths,
        page_rows=np.arange(len(page_indexes)).repeat(sentence_counts),
        page_starts=sentence_counts.cumsum() - sentence_counts,
    )


def measure_term_strengths(shard: Shard, sentences: Sentences, matches: TermMatches) -> FloatArray:
    """Return, for each sentence and term, the best match in the sentence or its neighbors."""
    is_matching_word = np.zeros(len(shard.vocabulary.word_lengths), bool)
    is_matching_word[matches.word_ids] = True
    hits = is_matching_word[sentences.word_ids].nonzero()[0]
    hit_strengths = matches.strengths[matches.word_ids.searchsorted(sentences.word_ids[hits])]
    hit_sentences = sentences.word_starts.searchsorted(hits, "right") - 1
    strengths = np.zeros((len(sentences.lengths), hit_strengths.shape[1]), np.float32)
    np.maximum.at(strengths, hit_sentences, hit_strengths)

    is_same_page = (sentences.page_rows[1:] == sentences.page_rows[:-1])[:, np.newaxis]
    from_previous = PREVIOUS_SENTENCE_FACTOR * strengths[:-1] * is_same_page
    from_next = NEXT_SENTENCE_FACTOR * strengths[1:] * is_same_page
    strengths[1:] = np.maximum(strengths[1:], from_previous)
    strengths[:-1] = np.maximum(strengths[:-1], from_next)
    return strengths


def measure_wording_overlap(
    shard: Shard, sentences: Sentences, query_words: Sequence[str]
) -> WordingOverlap:
    query_words = query_words[:MAX_PHRASE_WORD_COUNT]
    matches = match_stems(shard.vocabulary, query_words)
    masks_by_word_id = np.zeros(len(shard.vocabulary.word_lengths), np.uint32)
    bits = (1 << matches.term_indexes).astype(np.uint32)
    np.bitwise_or.at(masks_by_word_id, matches.word_ids, bits)
    masks = masks_by_word_id[sentences.word_ids]
    word_counts = np.bitwise_count(np.bitwise_or.reduceat(masks, sentences.word_starts))
    # Bit `i` remains where query word `i` follows query word `i - 1` in the same sentence.
    masks[1:] &= masks[:-1] << 1
    masks[sentences.word_starts] = 0
    page_word_starts = sentences.word_starts[sentences.page_starts]
    pair_counts = np.bitwise_count(np.bitwise_or.reduceat(masks, page_word_starts))
    return WordingOverlap(word_counts / len(query_words), pair_counts / len(query_words))


def select_best_sentences(sentences: Sentences, scores: FloatArray) -> FloatArray:
    """Return each page's best score. A long sentence matches by chance, so it is discounted."""
    relative_lengths = (1 + sentences.lengths / TYPICAL_SENTENCE_LENGTH) / 2
    discounted_scores = scores / relative_lengths**SENTENCE_LENGTH_EXPONENT
    return np.maximum.reduceat(discounted_scores, sentences.page_starts)
