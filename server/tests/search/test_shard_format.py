from io import BytesIO
from pathlib import Path
from uuid import UUID

import numpy as np
import pytest

from kastl.search.shard import (
    FORMAT_VERSION,
    ShardFormatError,
    build_shard,
    deserialize_shard,
    list_arrays,
)

SAMPLE_PATH = Path(__file__).with_name(f"shard_format_{FORMAT_VERSION}.bin")
SAMPLE_TEXTS = {
    UUID(int=1): ["Die Pächterinnen kündigten am 1. März. Siehe Rechnung RE-2024/0815.", ""],
    UUID(int=2): ["Policies\nThe organizations paid generously."],
}


def test_stored_sample_equals_a_fresh_build():
    stored_shard = deserialize_shard(BytesIO(SAMPLE_PATH.read_bytes()))

    np.testing.assert_equal(list_arrays(stored_shard), list_arrays(build_shard(SAMPLE_TEXTS)))


def test_other_format_version_is_rejected(monkeypatch):
    monkeypatch.setattr("kastl.search.shard.FORMAT_VERSION", FORMAT_VERSION + 1)

    with pytest.raises(ShardFormatError):
        deserialize_shard(BytesIO(SAMPLE_PATH.read_bytes()))
