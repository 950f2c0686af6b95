"""Argon2id password hashing, off the event loop."""

import asyncio
import unicodedata
from concurrent.futures import ThreadPoolExecutor

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

MIN_PASSWORD_LENGTH = 12
# Each hash takes 64 MiB. A separate pool bounds that memory and leaves the default pool to blobs.
MAX_CONCURRENT_HASH_COUNT = 2

password_hasher = PasswordHasher()
hash_executor = ThreadPoolExecutor(MAX_CONCURRENT_HASH_COUNT, thread_name_prefix="argon2")


def normalize_password(password: str) -> str:
    """Keyboards differ in whether they send an umlaut composed or decomposed."""
    return unicodedata.normalize("NFKC", password)


async def hash_password(password: str) -> str:
    future = hash_executor.submit(password_hasher.hash, normalize_password(password))
    return await asyncio.wrap_future(future)


async def verify_password(password_hash: str | None, password: str) -> bool:
    """`password_hash=None` fails after the same work, so timing does not reveal an account."""
    if password_hash is None:
        await hash_password(password)
        return False
    future = hash_executor.submit(
        password_hasher.verify, password_hash, normalize_password(password)
    )
    try:
        return await asyncio.wrap_future(future)
    except VerifyMismatchError:
        return False
