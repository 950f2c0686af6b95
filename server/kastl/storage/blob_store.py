"""Encrypted blobs on a local or shared volume. Every method blocks: call it in a thread."""

import os
import shutil
import time
from collections.abc import Collection, Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing, suppress
from dataclasses import dataclass, field
from datetime import timedelta
from pathlib import Path
from uuid import UUID, uuid4

from kastl.storage.encryption import ByteBuffer, DecryptionError
from kastl.storage.segments import (
    SEGMENT_SIZE_BYTES,
    STORED_SEGMENT_SIZE_BYTES,
    SegmentCipher,
    compute_plaintext_size,
    count_segments,
)

TEMPORARY_SUFFIX = ".tmp"
CHUNK_SIZE_BYTES = 1024 * 1024
WRITE_THREAD_COUNT = 8


@dataclass(frozen=True)
class BlobId:
    """`resource_id` groups blobs that are deleted together, such as a file and its preview."""

    user_id: UUID
    resource_id: UUID
    name: str

    def __str__(self) -> str:
        return f"{self.user_id}/{self.resource_id}/{self.name}"


@dataclass(frozen=True)
class BlobPart:
    """`data` belongs at `offset` of a blob whose final size is `size_bytes`."""

    blob_id: BlobId
    key: bytes = field(repr=False)
    data: ByteBuffer = field(repr=False)
    offset: int
    size_bytes: int


class BlobReader:
    """Random access to one version of a blob, which stays readable after replace or delete."""

    def __init__(self, path: Path, blob_id: BlobId, key: bytes) -> None:
        self._file = path.open("rb", buffering=0)
        try:
            self.size_bytes = compute_plaintext_size(os.fstat(self._file.fileno()).st_size)
        except DecryptionError:
            self.close()
            raise
        self._cipher = SegmentCipher(key, str(blob_id), self.size_bytes)

    def read_range(self, start_offset: int, end_offset: int) -> memoryview:
        """Decrypt the bytes from `start_offset` up to, but excluding, `end_offset`."""
        first_segment_index, offset_in_segment = divmod(start_offset, SEGMENT_SIZE_BYTES)
        length = end_offset - start_offset
        ciphertext = os.pread(
            self._file.fileno(),
            count_segments(offset_in_segment + length) * STORED_SEGMENT_SIZE_BYTES,
            first_segment_index * STORED_SEGMENT_SIZE_BYTES,
        )
        plaintext = self._cipher.decrypt_segments(ciphertext, first_segment_index)
        return memoryview(plaintext)[offset_in_segment : offset_in_segment + length]

    def read_chunks(self, offsets: range) -> Iterator[memoryview]:
        """Yield at least one chunk, so that an empty blob is authenticated too."""
        for start_offset in offsets[::CHUNK_SIZE_BYTES] or [0]:
            yield self.read_range(start_offset, min(start_offset + CHUNK_SIZE_BYTES, offsets.stop))

    def close(self) -> None:
        self._file.close()


def sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def create_directory(directory: Path) -> None:
    """Create `directory` and its missing parents durably."""
    if directory.is_dir():
        return
    create_directory(directory.parent)
    directory.mkdir(mode=0o700, exist_ok=True)
    sync_directory(directory.parent)


def write_at_offset(path: Path, data: ByteBuffer, offset: int) -> None:
    """Write durably, creating the file if it is missing and keeping its other bytes."""
    create_directory(path.parent)
    with os.fdopen(os.open(path, os.O_WRONLY | os.O_CREAT, 0o600), "wb") as file:
        file.seek(offset)
        file.write(data)
        file.flush()
        os.fsync(file.fileno())


class BlobStore:
    def __init__(self, root_directory: Path) -> None:
        self.root_directory = root_directory

    def get_path(self, blob_id: BlobId) -> Path:
        return self._get_resource_directory(blob_id.user_id, blob_id.resource_id) / blob_id.name

    def write_part(self, part: BlobPart) -> None:
        """Write `part` durably."""
        first_segment_index, remainder = divmod(part.offset, SEGMENT_SIZE_BYTES)
        if remainder:
            raise ValueError(f"offset={part.offset} is not a multiple of {SEGMENT_SIZE_BYTES}")
        cipher = SegmentCipher(part.key, str(part.blob_id), part.size_bytes)
        path = self.get_path(part.blob_id)
        write_at_offset(
            path,
            cipher.encrypt_segments(part.data, first_segment_index),
            first_segment_index * STORED_SEGMENT_SIZE_BYTES,
        )
        sync_directory(path.parent)

    def write_parts(self, parts: Collection[BlobPart]) -> None:
        """Overlap the waits for fsync. No write is running when this method returns or raises."""
        with ThreadPoolExecutor(WRITE_THREAD_COUNT) as executor:
            list(executor.map(self.write_part, parts))

    def write_blob(self, blob_id: BlobId, key: bytes, data: ByteBuffer) -> None:
        """Create or replace a whole blob atomically and durably."""
        path = self.get_path(blob_id)
        ciphertext = SegmentCipher(key, str(blob_id), len(data)).encrypt_segments(data, 0)
        temporary_path = path.with_name(f"{uuid4()}{TEMPORARY_SUFFIX}")
        try:
            write_at_offset(temporary_path, ciphertext, 0)
            temporary_path.replace(path)
        finally:
            temporary_path.unlink(missing_ok=True)
        sync_directory(path.parent)

    def open_blob(self, blob_id: BlobId, key: bytes) -> BlobReader:
        return BlobReader(self.get_path(blob_id), blob_id, key)

    def read_blob(self, blob_id: BlobId, key: bytes) -> bytes:
        with closing(self.open_blob(blob_id, key)) as reader:
            return bytes(reader.read_range(0, reader.size_bytes))

    def list_blob_names(self, user_id: UUID, resource_id: UUID) -> list[str]:
        paths = self._get_resource_directory(user_id, resource_id).iterdir()
        return [path.name for path in paths if path.suffix != TEMPORARY_SUFFIX]

    def list_resource_ids(self) -> set[UUID]:
        return {UUID(directory.name) for directory in self._iterate_resource_directories()}

    def delete_resources(self, resource_ids: Collection[UUID]) -> None:
        """Delete resources whose user is unknown."""
        for directory in self._iterate_resource_directories():
            if UUID(directory.name) in resource_ids:
                shutil.rmtree(directory)

    def delete_temporary_files(self, min_age: timedelta) -> None:
        """Delete the ciphertext that a process leaves when it is killed inside `write_blob`."""
        for directory in self._iterate_resource_directories():
            with suppress(FileNotFoundError):
                for path in directory.glob(f"*{TEMPORARY_SUFFIX}"):
                    if time.time() - path.stat().st_mtime >= min_age.total_seconds():
                        path.unlink()

    def delete_resource(self, user_id: UUID, resource_id: UUID) -> None:
        with suppress(FileNotFoundError):
            shutil.rmtree(self._get_resource_directory(user_id, resource_id))

    def delete_user(self, user_id: UUID) -> None:
        with suppress(FileNotFoundError):
            shutil.rmtree(self.root_directory / str(user_id))

    def _iterate_resource_directories(self) -> Iterator[Path]:
        return self.root_directory.glob("*-*/??/*-*")

    def _get_resource_directory(self, user_id: UUID, resource_id: UUID) -> Path:
        return self.root_directory / str(user_id) / resource_id.hex[:2] / str(resource_id)
