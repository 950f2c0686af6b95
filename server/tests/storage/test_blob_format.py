from contextlib import closing
from pathlib import Path
from uuid import UUID

from kastl.storage.blob_store import BlobId, BlobReader


def test_sample_of_format_1_opens():
    path = Path(__file__).with_name("blob_format_1.bin")
    blob_id = BlobId(UUID(int=1), UUID(int=2), "content")

    with closing(BlobReader(path, blob_id, key=bytes(range(32)))) as reader:
        assert reader.read_range(0, reader.size_bytes) == b"Kastl blob format 1"
