"""The distinct words of some pages, and the lookup of those that match a term."""

import hashlib
from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from kastl.search.arrays import FloatArray, IntegerArray, compute_offsets, expand_ranges
from kastl.search.terms import Term
from kastl.search.words import compute_stems, reduce_digraphs

GRAM_LENGTH = 4
PREFIX_LENGTH = 16
STEM_STRENGTH = 0.9
PREFIX_STRENGTH = 0.7
PARTIAL_STRENGTH = 0.7
MIN_TERM_OVERLAP = 0.6
MIN_WORD_OVERLAP = 0.75
MIN_PART_SHARE = 0.4
TERM_OVERLAP_EXPONENT = 1.0
WORD_OVERLAP_EXPONENT = 0.3


@dataclass(frozen=True)
class Vocabulary:
    """A word's id is its index in the list that was passed to `build_vocabulary`."""

    word_lengths: IntegerArray
    # Sorted, with the word of each entry in the parallel array.
    prefixes: NDArray[np.bytes_]
    prefix_word_ids: IntegerArray
    stem_hashes: IntegerArray
    stem_word_ids: IntegerArray
    # Sorted. Row `i` of `gram_word_ids` holds the words that contain `grams[i]`.
    grams: IntegerArray
    gram_offsets: IntegerArray
    gram_word_ids: IntegerArray


class WordMatches(NamedTuple):
    word_ids: IntegerArray
    strengths: FloatArray


class TermMatches(NamedTuple):
    """`strengths[i, j]` is how well the word `word_ids[i]` matches term `j`, from 0 to 1."""

    word_ids: IntegerArray
    strengths: FloatArray


def hash_stems(word: str) -> bytes:
    """Return one 64-bit hash for each language's stem."""
    german_stem, english_stem = compute_stems(word)
    return (
        hashlib.blake2b(f"de:{german_stem}".encode(), digest_size=8).digest()
        + hashlib.blake2b(f"en:{english_stem}".encode(), digest_size=8).digest()
    )


def encode_grams(data: bytes) -> IntegerArray:
    """Return each window of GRAM_LENGTH bytes as one integer."""
    window_count = max(len(data) - GRAM_LENGTH + 1, 0)
    return np.ndarray(window_count, np.uint32, data, strides=1).copy()


def build_vocabulary(words: Sequence[str]) -> Vocabulary:
    spellings = [reduce_digraphs(word).encode() for word in words]
    word_lengths = np.array([len(spelling) for spelling in spellings], np.int16)
    prefixes = np.array(spellings, f"S{PREFIX_LENGTH}")
    prefix_order = prefixes.argsort().astype(np.int32)
    stem_hashes = np.frombuffer(b"".join(map(hash_stems, words)), np.int64)
    stem_order = stem_hashes.argsort().astype(np.int32)

    windows = encode_grams(b"".join(spellings)).astype(np.uint64)
    byte_word_ids = np.arange(len(words), dtype=np.uint64).repeat(word_lengths)
    window_word_ids = byte_word_ids[: len(windows)]
    is_within_word = window_word_ids == byte_word_ids[GRAM_LENGTH - 1 :]
    pairs, _ = np.unique((windows << 32 | window_word_ids)[is_within_word], return_counts=True)
    grams, word_counts = np.unique((pairs >> 32).astype(np.uint32), return_counts=True)
    return Vocabulary(
        word_lengths=word_lengths,
        prefixes=prefixes[prefix_order],
        prefix_word_ids=prefix_order,
        stem_hashes=stem_hashes[stem_order],
        stem_word_ids=stem_order // 2,
        grams=grams,
        gram_offsets=compute_offsets(word_counts),
        gram_word_ids=pairs.astype(np.int32),
    )


def match_stems(vocabulary: Vocabulary, word: str) -> WordMatches:
    hashes = np.frombuffer(hash_stems(word), np.int64)
    indexes, _ = expand_ranges(
        vocabulary.stem_hashes.searchsorted(hashes),
        vocabulary.stem_hashes.searchsorted(hashes, "right"),
    )
    word_ids = vocabulary.stem_word_ids[indexes]
    has_same_length = vocabulary.word_lengths[word_ids] == len(reduce_digraphs(word).encode())
    return WordMatches(word_ids, np.where(has_same_length, 1, STEM_STRENGTH))


def match_prefix(vocabulary: Vocabulary, word: str) -> WordMatches:
    prefix = reduce_digraphs(word).encode()[: PREFIX_LENGTH - 1]
    # No UTF-8 sequence contains the byte 0xFF.
    bounds = np.array([prefix, prefix + b"\xff"], vocabulary.prefixes.dtype)
    start, end = vocabulary.prefixes.searchsorted(bounds)
    return WordMatches(vocabulary.prefix_word_ids[start:end], np.full(end - start, PREFIX_STRENGTH))


def match_grams(vocabulary: Vocabulary, word: str) -> WordMatches:
    """Find compounds that contain `word`, parts of `word`, and similar spellings."""
    spelling = reduce_digraphs(word).encode()
    grams = encode_grams(spelling)
    indexes, _ = expand_ranges(
        vocabulary.gram_offsets[vocabulary.grams.searchsorted(grams)],
        vocabulary.gram_offsets[vocabulary.grams.searchsorted(grams, "right")],
    )
    word_ids, gram_counts = np.unique(vocabulary.gram_word_ids[indexes], return_counts=True)
    shared_lengths = gram_counts + (GRAM_LENGTH - 1)
    term_overlaps = shared_lengths / len(spelling)
    word_overlaps = shared_lengths / vocabulary.word_lengths[word_ids]
    is_match = (term_overlaps >= MIN_TERM_OVERLAP) | (
        (word_overlaps >= MIN_WORD_OVERLAP) & (term_overlaps >= MIN_PART_SHARE)
    )
    strengths = (
        term_overlaps[is_match] ** TERM_OVERLAP_EXPONENT
        * np.minimum(word_overlaps[is_match], 1) ** WORD_OVERLAP_EXPONENT
    )
    return WordMatches(word_ids[is_match], PARTIAL_STRENGTH * strengths)


def match_terms(vocabulary: Vocabulary, terms: Sequence[Term]) -> TermMatches:
    if not terms:
        return TermMatches(np.empty(0, np.int32), np.empty((0, 0), np.float32))
    matches = []
    for term_index, term in enumerate(terms):
        matches.append((term_index, match_stems(vocabulary, term.word)))
        if term.is_prefix:
            matches.append((term_index, match_prefix(vocabulary, term.word)))
        # A number that resembles another is a different number.
        if term.word.isalpha():
            matches.append((term_index, match_grams(vocabulary, term.word)))
    word_ids = np.unique(np.concatenate([match.word_ids for _, match in matches]))
    strengths = np.zeros((len(word_ids), len(terms)), np.float32)
    for term_index, match in matches:
        rows = word_ids.searchsorted(match.word_ids)
        strengths[rows, term_index] = np.maximum(strengths[rows, term_index], match.strengths)
    return TermMatches(word_ids, strengths)
