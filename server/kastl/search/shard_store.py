"""Encrypted shard blobs, and the cache of decrypted shards."""

import asyncio
import threading
from uuid import UUID

from cachetools import TTLCache, cached

from kastl.search.shard import Shard, deserialize_shard, list_arrays
from kastl.storage.blob_store import BlobId, BlobStore

SHARD_BLOB_NAME = "index"
CACHE_SIZE_BYTES = 384 * 2**20
CACHE_LIFETIME_SECONDS = 15 * 60


def compute_shard_size(shard: Shard) -> int:
    return sum(values.nbytes for values in list_arrays(shard))


# Evicts the least recently used shard. Shards are immutable, so an entry is never out of date.
SHARD_CACHE: TTLCache[object, Shard] = TTLCache(
    CACHE_SIZE_BYTES, CACHE_LIFETIME_SECONDS, getsizeof=compute_shard_size
)
CACHE_CONDITION = threading.Condition()


def get_shard_blob_id(user_id: UUID, shard_id: UUID) -> BlobId:
    return BlobId(user_id, shard_id, SHARD_BLOB_NAME)


@cached(
    SHARD_CACHE,
    key=lambda _blob_store, _user_key, blob_id: blob_id,
    condition=CACHE_CONDITION,
)
def read_shard(blob_store: BlobStore, user_key: bytes, blob_id: BlobId) -> Shard:
    """Blocks. Concurrent calls for one shard decrypt it once."""
    return deserialize_shard(blob_store.read_blob(blob_id, user_key))


def evict_expired_shards() -> None:
    with CACHE_CONDITION:
        SHARD_CACHE.expire()


async def load_shard(blob_store: BlobStore, user_key: bytes, blob_id: BlobId) -> Shard:
    shard = await asyncio.to_thread(read_shard, blob_store, user_key, blob_id)
    # The cache evicts only when it is written to, so an idle process would keep purged text.
    asyncio.get_running_loop().call_later(CACHE_LIFETIME_SECONDS + 1, evict_expired_shards)
    return shard
