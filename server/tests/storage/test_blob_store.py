import os
import random
from contextlib import closing
from uuid import uuid4

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from kastl.storage.blob_store import BlobId, BlobStore
from kastl.storage.encryption import DecryptionError, generate_key
from kastl.storage.segments import SEGMENT_SIZE_BYTES, STORED_SEGMENT_SIZE_BYTES

KEY = generate_key()
BLOB_ID = BlobId(uuid4(), uuid4(), "content")
CONTENT = random.Random(1).randbytes(3 * SEGMENT_SIZE_BYTES + 100)

offsets = st.integers(0, len(CONTENT)) | st.builds(
    lambda segment_index, delta: max(segment_index * SEGMENT_SIZE_BYTES + delta, 0),
    st.integers(0, 3),
    st.integers(-1, 1),
)


@pytest.fixture
def store(tmp_path):
    store = BlobStore(tmp_path)
    store.write_blob(BLOB_ID, KEY, CONTENT)
    return store


@settings(derandomize=True, deadline=None, database=None)
@given(st.lists(offsets, min_size=3, max_size=3).map(sorted))
def test_read_range_equals_slice_of_plaintext(tmp_path_factory, sorted_offsets):
    start_offset, last_offset, last_content_offset = sorted_offsets
    content = (CONTENT + b"x")[: last_content_offset + 1]
    store = BlobStore(tmp_path_factory.getbasetemp() / "ranges")
    store.write_blob(BLOB_ID, KEY, content)

    with closing(store.open_blob(BLOB_ID, KEY)) as reader:
        actual = bytes(reader.read_range(start_offset, last_offset + 1))

    assert actual == content[start_offset : last_offset + 1]


def test_stored_blob_contains_no_plaintext(store):
    assert CONTENT[:32] not in store.get_path(BLOB_ID).read_bytes()


def swap_first_segments(stored):
    size = STORED_SEGMENT_SIZE_BYTES
    return stored[size : 2 * size] + stored[:size] + stored[2 * size :]


@pytest.mark.parametrize(
    "corrupt_blob",
    [
        pytest.param(
            lambda stored: stored[:99] + bytes([stored[99] ^ 1]) + stored[100:], id="tampered"
        ),
        pytest.param(swap_first_segments, id="reordered"),
        pytest.param(lambda stored: stored[:-1], id="truncated_in_segment"),
        pytest.param(lambda stored: stored[:STORED_SEGMENT_SIZE_BYTES], id="truncated_at_boundary"),
        pytest.param(
            lambda stored: stored[: STORED_SEGMENT_SIZE_BYTES + 5], id="truncated_in_nonce"
        ),
        pytest.param(lambda stored: b"", id="truncated_to_zero"),
        pytest.param(lambda stored: stored + os.urandom(50), id="extended"),
    ],
)
def test_read_blob_rejects_corruption(store, corrupt_blob):
    path = store.get_path(BLOB_ID)
    path.write_bytes(corrupt_blob(path.read_bytes()))

    with pytest.raises(DecryptionError):
        store.read_blob(BLOB_ID, KEY)


def test_read_blob_rejects_ciphertext_of_other_blob(store):
    other_id = BlobId(BLOB_ID.user_id, BLOB_ID.resource_id, "preview")
    store.get_path(BLOB_ID).rename(store.get_path(other_id))

    with pytest.raises(DecryptionError):
        store.read_blob(other_id, KEY)


def test_read_blob_rejects_wrong_key(store):
    with pytest.raises(DecryptionError):
        store.read_blob(BLOB_ID, generate_key())


def test_open_reader_keeps_version_after_replace(store):
    with closing(store.open_blob(BLOB_ID, KEY)) as reader:
        store.write_blob(BLOB_ID, KEY, b"replacement")

        assert reader.read_range(0, 10) == CONTENT[:10]
