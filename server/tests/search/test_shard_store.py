from uuid import uuid4

import numpy as np

from kastl.search.shard import build_shard, list_arrays, serialize_shard
from kastl.search.shard_store import get_shard_blob_id, read_shard
from kastl.storage.blob_store import CHUNK_SIZE_BYTES, BlobStore
from kastl.storage.encryption import generate_key


def test_shard_of_several_chunks_is_read_unchanged(tmp_path):
    shard = build_shard({uuid4(): [" ".join(map(str, range(CHUNK_SIZE_BYTES // 30)))]})
    blob_store, user_key = BlobStore(tmp_path), generate_key()
    blob_id = get_shard_blob_id(uuid4(), uuid4())
    blob_store.write_blob(blob_id, user_key, serialize_shard(shard))

    stored_shard = read_shard(blob_store, user_key, blob_id)

    np.testing.assert_equal(list_arrays(stored_shard), list_arrays(shard))
