"""Encrypted shard blobs, and the cache of decrypted shards."""

import asyncio
import io
from collections.abc import Iterator
from contextlib import closing
from typing import Any
from uuid import UUID

from kastl.expiring_cache import ExpiringCache
from kastl.search.shard import Shard, deserialize_shard, list_arrays
from kastl.storage.blob_store import BlobId, BlobStore

SHARD_BLOB_NAME = "index"
CACHE_SIZE_BYTES = 384 * 2**20


class ChunkStream(io.RawIOBase):
    def __init__(self, chunks: Iterator[memoryview]) -> None:
        self._chunks = chunks
        self._unread_data = memoryview(b"")

    def readable(self) -> bool:
        return True

    def readinto(self, buffer: Any) -> int:  # noqa: ANN401
        data = self._unread_data or next(self._chunks, memoryview(b""))
        size_bytes = min(len(data), len(buffer))
        buffer[:size_bytes], self._unread_data = data[:size_bytes], data[size_bytes:]
        return size_bytes


def compute_shard_size(shard: Shard) -> int:
    return sum(values.nbytes for values in list_arrays(shard))


# Shards are immutable, so an entry is never out of date.
SHARD_CACHE = ExpiringCache(CACHE_SIZE_BYTES, compute_shard_size)


def get_shard_blob_id(user_id: UUID, shard_id: UUID) -> BlobId:
    return BlobId(user_id, shard_id, SHARD_BLOB_NAME)


def read_shard(blob_store: BlobStore, user_key: bytes, blob_id: BlobId) -> Shard:
    """Decrypt chunk by chunk, because each copy of a whole shard costs as much as decrypting it."""
    with closing(blob_store.open_blob(blob_id, user_key)) as reader:
        chunks = reader.read_chunks(range(reader.size_bytes))
        return deserialize_shard(io.BufferedReader(ChunkStream(chunks)))


async def load_shard(blob_store: BlobStore, user_key: bytes, blob_id: BlobId) -> Shard:
    return await SHARD_CACHE.get_value(
        blob_id, lambda: asyncio.to_thread(read_shard, blob_store, user_key, blob_id)
    )
