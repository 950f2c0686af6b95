from dataclasses import replace
from uuid import uuid4

import numpy as np
import pytest

from kastl.search import shard_store
from kastl.search.shard import build_shard
from kastl.storage.blob_store import BlobStore
from kastl.storage.encryption import generate_key


@pytest.fixture
def create_shard_reader(tmp_path, monkeypatch):
    """Each call returns the reader of a new shard. Two of these shards fit in the cache."""
    word_ids = np.broadcast_to(np.int8(0), shard_store.CACHE_SIZE_BYTES * 2 // 5)
    monkeypatch.setattr(
        shard_store, "deserialize_shard", lambda _: replace(build_shard({}), word_ids=word_ids)
    )
    blob_store, user_key = BlobStore(tmp_path), generate_key()

    def create_shard_reader():
        blob_id = shard_store.get_shard_blob_id(uuid4(), uuid4())
        blob_store.write_blob(blob_id, user_key, b"shard")
        return lambda: shard_store.read_shard(blob_store, user_key, blob_id)

    return create_shard_reader


def test_full_cache_evicts_the_least_recently_used_shard(create_shard_reader):
    read_first, read_second, read_third = (create_shard_reader() for _ in range(3))
    first_shard, second_shard = read_first(), read_second()
    read_first()

    read_third()

    assert read_first() is first_shard
    assert read_second() is not second_shard
