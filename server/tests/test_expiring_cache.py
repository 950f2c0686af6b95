import asyncio
import weakref

import pytest

from kastl.expiring_cache import ExpiringCache


class Value:
    pass


async def load_value():
    return Value()


@pytest.fixture
def cache():
    return ExpiringCache(max_size=2, compute_size=lambda _: 1)


async def test_full_cache_evicts_the_least_recently_used_value(cache):
    first_value = await cache.get_value("first", load_value)
    second_value = await cache.get_value("second", load_value)
    await cache.get_value("first", load_value)

    await cache.get_value("third", load_value)

    assert await cache.get_value("first", load_value) is first_value
    assert await cache.get_value("second", load_value) is not second_value


async def test_concurrent_calls_share_one_load(cache):
    first_value, second_value = await asyncio.gather(
        cache.get_value("key", load_value), cache.get_value("key", load_value)
    )

    assert first_value is second_value


async def test_cancelled_call_does_not_cancel_a_concurrent_one(cache):
    first_call, second_call = (
        asyncio.create_task(cache.get_value("key", load_value)) for _ in range(2)
    )
    await asyncio.sleep(0)

    first_call.cancel()

    assert isinstance(await second_call, Value)


async def test_failed_load_is_repeated(cache):
    async def raise_os_error():
        raise OSError("unreadable")

    with pytest.raises(OSError, match="unreadable"):
        await cache.get_value("key", raise_os_error)

    assert isinstance(await cache.get_value("key", load_value), Value)


async def test_value_larger_than_the_cache_is_returned():
    cache = ExpiringCache(max_size=2, compute_size=lambda _: 3)

    assert isinstance(await cache.get_value("key", load_value), Value)


async def test_idle_cache_releases_an_expired_value():
    cache = ExpiringCache(max_size=2, compute_size=lambda _: 1, lifetime_seconds=0.01)
    release_event = asyncio.Event()

    weakref.finalize(await cache.get_value("key", load_value), release_event.set)

    assert await asyncio.wait_for(release_event.wait(), timeout=10)
