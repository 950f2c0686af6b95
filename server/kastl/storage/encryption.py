"""AES-256-GCM for keys, database fields and blob segments: nonce, ciphertext, tag."""

import os

from cryptography.exceptions import InvalidTag
from cryptography.hazmat.primitives.ciphers.aead import AESGCM

NONCE_SIZE_BYTES = 12
TAG_SIZE_BYTES = 16
OVERHEAD_BYTES = NONCE_SIZE_BYTES + TAG_SIZE_BYTES

ByteBuffer = bytes | bytearray | memoryview


class DecryptionError(Exception):
    """The ciphertext was altered, or the key or associated data does not match."""


def generate_key() -> bytes:
    return AESGCM.generate_key(bit_length=256)


def encrypt_into(output: memoryview, key: bytes, plaintext: ByteBuffer, label: str) -> None:
    """Fill `output`, which is OVERHEAD_BYTES longer than `plaintext`."""
    nonce = os.urandom(NONCE_SIZE_BYTES)
    output[:NONCE_SIZE_BYTES] = nonce
    AESGCM(key).encrypt_into(nonce, plaintext, label.encode(), output[NONCE_SIZE_BYTES:])


def decrypt_into(output: memoryview, key: bytes, ciphertext: ByteBuffer, label: str) -> None:
    """Fill `output`, which is OVERHEAD_BYTES shorter than `ciphertext`."""
    view = memoryview(ciphertext)
    try:
        AESGCM(key).decrypt_into(
            view[:NONCE_SIZE_BYTES], view[NONCE_SIZE_BYTES:], label.encode(), output
        )
    except (InvalidTag, ValueError) as error:
        raise DecryptionError(f"authentication failed for label={label}") from error


def encrypt_bytes(key: bytes, plaintext: ByteBuffer, label: str) -> bytes:
    """`label` is the associated data. It names the value, as in `f"chat-title:{chat.id}"`."""
    output = memoryview(bytearray(len(plaintext) + OVERHEAD_BYTES))
    encrypt_into(output, key, plaintext, label)
    return bytes(output)


def decrypt_bytes(key: bytes, ciphertext: ByteBuffer, label: str) -> bytes:
    output = memoryview(bytearray(max(len(ciphertext) - OVERHEAD_BYTES, 0)))
    decrypt_into(output, key, ciphertext, label)
    return bytes(output)


def encrypt_text(key: bytes, text: str, label: str) -> bytes:
    return encrypt_bytes(key, text.encode(errors="replace"), label)


def decrypt_text(key: bytes, ciphertext: bytes, label: str) -> str:
    return decrypt_bytes(key, ciphertext, label).decode()
