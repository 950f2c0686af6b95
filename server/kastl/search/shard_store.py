"""Encrypted shard blobs, and the cache of decrypted shards."""

import asyncio
from uuid import UUID

from kastl.expiring_cache import ExpiringCache
from kastl.search.shard import Shard, deserialize_shard, list_arrays
from kastl.storage.blob_store import BlobId, BlobStore

SHARD_BLOB_NAME = "index"
CACHE_SIZE_BYTES = 384 * 2**20


def compute_shard_size(shard: Shard) -> int:
    return sum(values.nbytes for values in list_arrays(shard))


# Shards are immutable, so an entry is never out of date.
SHARD_CACHE = ExpiringCache(CACHE_SIZE_BYTES, compute_shard_size)


def get_shard_blob_id(user_id: UUID, shard_id: UUID) -> BlobId:
    return BlobId(user_id, shard_id, SHARD_BLOB_NAME)


def read_shard(blob_store: BlobStore, user_key: bytes, blob_id: BlobId) -> Shard:
    return deserialize_shard(blob_store.read_blob(blob_id, user_key))


async def load_shard(blob_store: BlobStore, user_key: bytes, blob_id: BlobId) -> Shard:
    return await SHARD_CACHE.get_value(
        blob_id, lambda: asyncio.to_thread(read_shard, blob_store, user_key, blob_id)
    )
