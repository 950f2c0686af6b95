"""The master keys, which wrap one key per user."""

import hmac
from collections.abc import Sequence
from uuid import UUID

from kastl.storage.encryption import DecryptionError, decrypt_bytes, encrypt_bytes


def compute_master_key_id(master_key: bytes) -> str:
    return hmac.digest(master_key, b"master-key-id", "sha256").hex()[:16]


class Keyring:
    """Wraps with `master_key`, and unwraps with `previous_master_keys` too during a rotation."""

    def __init__(self, master_key: bytes, previous_master_keys: Sequence[bytes] = ()) -> None:
        self.master_key_id = compute_master_key_id(master_key)
        self._keys_by_id = {
            compute_master_key_id(key): key for key in (master_key, *previous_master_keys)
        }

    def wrap_user_key(self, user_id: UUID, user_key: bytes) -> bytes:
        return encrypt_bytes(self._keys_by_id[self.master_key_id], user_key, f"user-key:{user_id}")

    def unwrap_user_key(self, user_id: UUID, wrapped_key: bytes, master_key_id: str) -> bytes:
        if master_key_id not in self._keys_by_id:
            raise DecryptionError(f"no configured master key has master_key_id={master_key_id}")
        return decrypt_bytes(self._keys_by_id[master_key_id], wrapped_key, f"user-key:{user_id}")
