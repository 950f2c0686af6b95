"""The distinct words of some pages, indexed by stem, prefix and character 4-gram."""

import hashlib
from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from kastl.search.arrays import IntegerArray, compute_offsets, count_pairs
from kastl.search.words import compute_stems, reduce_digraphs

GRAM_LENGTH = 4
PREFIX_LENGTH = 16
STEMS_PER_WORD = 2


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


def hash_stems(words: Sequence[str]) -> IntegerArray:
    """Return STEMS_PER_WORD hashes of 64 bits for each word."""
    digests = (
        hashlib.blake2b(f"{language_index}{stem}".encode(), digest_size=8).digest()
        for word in words
        for language_index, stem in enumerate(compute_stems(word))
    )
    return np.frombuffer(b"".join(digests), "<i8")


def encode_spellings(words: Sequence[str]) -> list[bytes]:
    return [reduce_digraphs(word).encode() for word in words]


def measure_lengths(spellings: Sequence[bytes]) -> IntegerArray:
    return np.array([len(spelling) for spelling in spellings], np.int16)


def extract_grams(spellings: Sequence[bytes]) -> tuple[IntegerArray, IntegerArray]:
    """Return each window of GRAM_LENGTH bytes as one integer, and the index of its spelling."""
    data = b"".join(spellings)
    window_count = max(len(data) - GRAM_LENGTH + 1, 0)
    windows: IntegerArray = np.ndarray(window_count, "<u4", data, strides=1)
    owner_indexes = np.arange(len(spellings), dtype=np.int32).repeat(measure_lengths(spellings))
    is_within_word = owner_indexes[:window_count] == owner_indexes[GRAM_LENGTH - 1 :]
    return windows[is_within_word], owner_indexes[:window_count][is_within_word]


def build_vocabulary(words: Sequence[str]) -> Vocabulary:
    spellings = encode_spellings(words)
    prefixes = np.array(spellings, f"S{PREFIX_LENGTH}")
    prefix_order = prefixes.argsort(stable=True).astype(np.int32)
    stem_hashes = hash_stems(words)
    stem_order = stem_hashes.argsort(stable=True).astype(np.int32)
    pair_grams, pair_word_ids, _ = count_pairs(*extract_grams(spellings))
    grams, word_counts = np.unique(pair_grams, return_counts=True)
    return Vocabulary(
        word_lengths=measure_lengths(spellings),
        prefixes=prefixes[prefix_order],
        prefix_word_ids=prefix_order,
        stem_hashes=stem_hashes[stem_order],
        stem_word_ids=stem_order // STEMS_PER_WORD,
        grams=grams,
        gram_offsets=compute_offsets(word_counts),
        gram_word_ids=pair_word_ids,
    )
