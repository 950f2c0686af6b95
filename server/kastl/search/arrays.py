"""Array types, and helpers for rows of varying length that share one flat array."""

import numpy as np
from numpy.typing import ArrayLike, NDArray

IntegerArray = NDArray[np.integer]
FloatArray = NDArray[np.floating]


def compute_offsets(row_lengths: ArrayLike) -> IntegerArray:
    """Return `offsets` such that row `i` occupies `offsets[i]:offsets[i + 1]`."""
    return np.concatenate([[0], np.cumsum(row_lengths)]).astype(np.int32)


def expand_ranges(starts: IntegerArray, ends: IntegerArray) -> tuple[IntegerArray, IntegerArray]:
    """Return the concatenation of every `range(start, end)`, and the length of each range."""
    lengths = ends - starts
    shifts = (ends - lengths.cumsum()).repeat(lengths)
    return np.arange(len(shifts)) + shifts, lengths


def expand_rows(
    offsets: IntegerArray, row_indexes: IntegerArray
) -> tuple[IntegerArray, IntegerArray]:
    """Return the flat indexes of the rows `row_indexes`, and the length of each row."""
    return expand_ranges(offsets[row_indexes], offsets[row_indexes + 1])


def find_run_starts(values: IntegerArray) -> IntegerArray:
    """Return the index at which each run of equal values starts."""
    is_start = np.ones(len(values), bool)
    is_start[1:] = values[1:] != values[:-1]
    return is_start.nonzero()[0]


def count_pairs(
    first_values: IntegerArray, second_values: IntegerArray
) -> tuple[IntegerArray, IntegerArray, IntegerArray]:
    """Return the distinct pairs of non-negative 32-bit values in order, and their counts."""
    keys = first_values.astype(np.uint64) << 32 | second_values.astype(np.uint32)
    pairs, counts = np.unique(keys, return_counts=True)
    return (pairs >> 32).astype(first_values.dtype), pairs.astype(second_values.dtype), counts
