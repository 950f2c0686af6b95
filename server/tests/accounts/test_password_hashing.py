import asyncio
import threading
import time
import unicodedata
from types import SimpleNamespace

from kastl.accounts import passwords


async def test_password_matches_in_either_unicode_form():
    password_hash = await passwords.hash_password(unicodedata.normalize("NFC", "Grüße aus Wien"))

    assert await passwords.verify_password(
        password_hash, unicodedata.normalize("NFD", "Grüße aus Wien")
    )


async def test_hash_concurrency_is_bounded(monkeypatch):
    def get_thread_id(_password):
        time.sleep(0.01)
        return threading.get_ident()

    monkeypatch.setattr(passwords, "password_hasher", SimpleNamespace(hash=get_thread_id))

    thread_ids = await asyncio.gather(*(passwords.hash_password("password") for _ in range(20)))

    assert len(set(thread_ids)) <= passwords.MAX_CONCURRENT_HASH_COUNT
