"""The choice of shards to merge. Queries favor few shards, and writes favor small ones."""

from collections.abc import Sequence

from kastl.search.models import IndexShard

# About 15,000 pages of prose.
MAX_SHARD_SIZE_BYTES = 40 * 2**20
# A shard is rewritten only when the smaller shards add at least a quarter to it.
MAX_SIZE_RATIO = 4
# A merge delays pending files, so it waits for this many shards and takes only the smaller half.
BACKLOG_SHARD_COUNT = 32


def select_shards_to_merge(shards: Sequence[IndexShard], *, has_backlog: bool) -> list[IndexShard]:
    """Return the largest group of the smallest shards that is worth merging, or none."""
    ordered_shards = sorted(shards, key=lambda shard: shard.size_bytes)
    if has_backlog:
        if len(shards) < BACKLOG_SHARD_COUNT:
            return []
        ordered_shards = ordered_shards[: BACKLOG_SHARD_COUNT // 2]
    total_size_bytes = merge_count = 0
    for shard_count, shard in enumerate(ordered_shards, start=1):
        if total_size_bytes + shard.size_bytes > MAX_SHARD_SIZE_BYTES:
            break
        if shard.size_bytes <= MAX_SIZE_RATIO * total_size_bytes:
            merge_count = shard_count
        total_size_bytes += shard.size_bytes
    return ordered_shards[:merge_count]
