"""The words of a vocabulary that match the terms of a query, each with a strength up to 1."""

from collections.abc import Sequence
from typing import NamedTuple

import numpy as np

from kastl.search.arrays import FloatArray, IntegerArray, expand_ranges
from kastl.search.terms import ParsedQuery
from kastl.search.vocabulary import (
    GRAM_LENGTH,
    PREFIX_LENGTH,
    STEMS_PER_WORD,
    Vocabulary,
    encode_spellings,
    extract_grams,
    hash_stems,
    measure_lengths,
)

INFLECTION_STRENGTH = 0.87
PARTIAL_STRENGTH = 0.85
PREFIX_STRENGTH = 0.7
# Shorter overlaps are coincidental, unless they are the whole term.
MIN_SHARED_LENGTH = 5
# A lookup of a few words expects nearly those words.
MAX_LOOKUP_WORD_COUNT = 3
MIN_LOOKUP_OVERLAP = 0.85
# For a longer question, a word matches if it contains most of a term or is mostly a part of one.
MIN_TERM_OVERLAP = 0.6
MIN_WORD_OVERLAP = 0.75
MIN_PART_OVERLAP = 0.4
# Missing a part of the term costs much more than having an additional part.
TERM_OVERLAP_EXPONENT = 1.5
WORD_OVERLAP_EXPONENT = 0.6


class MatchList(NamedTuple):
    """Parallel arrays, in which a pair of a term and a word can repeat."""

    term_indexes: IntegerArray
    word_ids: IntegerArray
    strengths: FloatArray


class TermMatches(NamedTuple):
    """`strengths[i, j]` is how well the word `word_ids[i]` matches term `j`. Ids are sorted."""

    word_ids: IntegerArray
    strengths: FloatArray


def match_stems(vocabulary: Vocabulary, terms: Sequence[str]) -> MatchList:
    hashes = hash_stems(terms)
    indexes, match_counts = expand_ranges(
        vocabulary.stem_hashes.searchsorted(hashes),
        vocabulary.stem_hashes.searchsorted(hashes, "right"),
    )
    term_indexes = np.arange(len(hashes)).repeat(match_counts) // STEMS_PER_WORD
    word_ids = vocabulary.stem_word_ids[indexes]
    term_lengths = measure_lengths(encode_spellings(terms))
    has_same_length = vocabulary.word_lengths[word_ids] == term_lengths[term_indexes]
    return MatchList(term_indexes, word_ids, np.where(has_same_length, 1, INFLECTION_STRENGTH))


def match_prefix(vocabulary: Vocabulary, term: str, term_index: int) -> MatchList:
    prefix = encode_spellings([term])[0][: PREFIX_LENGTH - 1]
    # No UTF-8 sequence contains the byte 0xFF.
    bounds = np.array([prefix, prefix + b"\xff"], vocabulary.prefixes.dtype)
    start, end = vocabulary.prefixes.searchsorted(bounds)
    return MatchList(
        np.full(end - start, term_index),
        vocabulary.prefix_word_ids[start:end],
        np.full(end - start, PREFIX_STRENGTH),
    )


def match_grams(vocabulary: Vocabulary, query: ParsedQuery) -> MatchList:
    """Find compounds that contain a term, parts of a compound term, and similar spellings."""
    terms = query.terms
    # A number that resembles another is a different number.
    spellings = encode_spellings([term if term.isalpha() else "" for term in terms])
    grams, gram_term_indexes = extract_grams(spellings)
    indexes, word_counts = expand_ranges(
        vocabulary.gram_offsets[vocabulary.grams.searchsorted(grams)],
        vocabulary.gram_offsets[vocabulary.grams.searchsorted(grams, "right")],
    )
    pairs, gram_counts = np.unique(
        vocabulary.gram_word_ids[indexes] * len(terms) + gram_term_indexes.repeat(word_counts),
        return_counts=True,
    )
    term_lengths = measure_lengths(spellings).take(pairs % len(terms))
    shared_lengths = gram_counts + (GRAM_LENGTH - 1)
    rows = (shared_lengths >= np.minimum(term_lengths, MIN_SHARED_LENGTH)).nonzero()[0]
    word_ids, term_indexes = np.divmod(pairs[rows], len(terms))
    term_overlaps = shared_lengths[rows] / term_lengths[rows]
    word_overlaps = np.minimum(shared_lengths[rows] / vocabulary.word_lengths[word_ids], 1)
    if len(query.words) <= MAX_LOOKUP_WORD_COUNT:
        is_match = term_overlaps >= MIN_LOOKUP_OVERLAP
    else:
        is_part = (word_overlaps >= MIN_WORD_OVERLAP) & (term_overlaps >= MIN_PART_OVERLAP)
        is_match = (term_overlaps >= MIN_TERM_OVERLAP) | is_part
    strengths = (
        PARTIAL_STRENGTH
        * term_overlaps[is_match] ** TERM_OVERLAP_EXPONENT
        * word_overlaps[is_match] ** WORD_OVERLAP_EXPONENT
    )
    return MatchList(term_indexes[is_match], word_ids[is_match], strengths)


def match_terms(vocabulary: Vocabulary, query: ParsedQuery) -> TermMatches:
    match_lists = [match_stems(vocabulary, query.terms), match_grams(vocabulary, query)]
    if query.prefix is not None:
        match_lists.append(match_prefix(vocabulary, query.prefix, query.terms.index(query.prefix)))
    matches = MatchList(*map(np.concatenate, zip(*match_lists, strict=True)))
    word_ids, rows = np.unique(matches.word_ids, return_inverse=True)
    strengths = np.zeros((len(word_ids), len(query.terms)), np.float32)
    np.maximum.at(strengths, (rows, matches.term_indexes), matches.strengths.astype(np.float32))
    return TermMatches(word_ids, strengths)
