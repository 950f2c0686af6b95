from kastl.search.merge_policy import (
    BACKLOG_SHARD_COUNT,
    MAX_SHARD_SIZE_BYTES,
    select_shards_to_merge,
)
from kastl.search.models import IndexShard


def select_sizes(sizes, *, has_backlog=False):
    shards = [IndexShard(size_bytes=size_bytes) for size_bytes in sizes]
    return [shard.size_bytes for shard in select_shards_to_merge(shards, has_backlog=has_backlog)]


def test_single_shard_is_not_merged():
    assert select_sizes([100]) == []


def test_large_shard_is_not_rewritten_for_small_ones():
    assert select_sizes([100_000, 200, 100]) == [100, 200]


def test_merge_stays_within_the_maximum_size():
    assert select_sizes([MAX_SHARD_SIZE_BYTES // 2 + 1] * 2) == []


def test_backlog_defers_the_merge_of_few_shards():
    assert select_sizes([100] * (BACKLOG_SHARD_COUNT - 1), has_backlog=True) == []


def test_backlog_merges_only_the_smaller_half_of_many_shards():
    small_sizes, large_sizes = ([size] * (BACKLOG_SHARD_COUNT // 2) for size in (100, 200))

    assert select_sizes(large_sizes + small_sizes, has_backlog=True) == small_sizes
