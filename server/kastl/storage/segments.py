"""Blob format 1: a sequence of independently authenticated segments of 256 KiB."""

from dataclasses import dataclass

from kastl.storage.encryption import (
    OVERHEAD_BYTES,
    ByteBuffer,
    DecryptionError,
    decrypt_into,
    encrypt_into,
)

FORMAT_VERSION = 1
SEGMENT_SIZE_BYTES = 256 * 1024
STORED_SEGMENT_SIZE_BYTES = SEGMENT_SIZE_BYTES + OVERHEAD_BYTES


def count_segments(size_bytes: int, segment_size_bytes: int = SEGMENT_SIZE_BYTES) -> int:
    """An empty blob has one empty segment, so that its size is authenticated too."""
    return max(1, (size_bytes + segment_size_bytes - 1) // segment_size_bytes)


def compute_stored_size(size_bytes: int) -> int:
    return size_bytes + count_segments(size_bytes) * OVERHEAD_BYTES


def compute_plaintext_size(stored_size_bytes: int) -> int:
    segment_count = count_segments(stored_size_bytes, STORED_SEGMENT_SIZE_BYTES)
    size_bytes = stored_size_bytes - segment_count * OVERHEAD_BYTES
    if size_bytes < 0 or compute_stored_size(size_bytes) != stored_size_bytes:
        raise DecryptionError(f"stored_size_bytes={stored_size_bytes} ends in a truncated segment")
    return size_bytes


def slice_segment(buffer: ByteBuffer, index: int, segment_size_bytes: int) -> memoryview:
    return memoryview(buffer)[index * segment_size_bytes : (index + 1) * segment_size_bytes]


@dataclass(frozen=True)
class SegmentCipher:
    """Binds each segment to the format version, the blob, its index and the blob's size."""

    key: bytes
    blob_label: str
    size_bytes: int

    def encrypt_segments(self, plaintext: ByteBuffer, first_segment_index: int) -> bytearray:
        output = bytearray(compute_stored_size(len(plaintext)))
        for index in range(count_segments(len(plaintext))):
            encrypt_into(
                slice_segment(output, index, STORED_SEGMENT_SIZE_BYTES),
                self.key,
                slice_segment(plaintext, index, SEGMENT_SIZE_BYTES),
                self._build_label(first_segment_index + index),
            )
        return output

    def decrypt_segments(self, ciphertext: ByteBuffer, first_segment_index: int) -> bytearray:
        output = bytearray(compute_plaintext_size(len(ciphertext)))
        for index in range(count_segments(len(output))):
            decrypt_into(
                slice_segment(output, index, SEGMENT_SIZE_BYTES),
                self.key,
                slice_segment(ciphertext, index, STORED_SEGMENT_SIZE_BYTES),
                self._build_label(first_segment_index + index),
            )
        return output

    def _build_label(self, segment_index: int) -> str:
        return f"blob:{FORMAT_VERSION}:{self.blob_label}:{segment_index}:{self.size_bytes}"
