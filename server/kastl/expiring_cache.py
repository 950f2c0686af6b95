"""A cache of decrypted data, which a process must not keep for long."""

import asyncio
from collections.abc import Awaitable, Callable, Hashable
from typing import Generic, TypeVar

from cachetools import TTLCache

ValueT = TypeVar("ValueT")

LIFETIME_SECONDS = 15 * 60
# The event loop's timer can fire slightly before the cache's clock reaches the same time.
EVICTION_DELAY_SECONDS = 0.1


class ExpiringCache(Generic[ValueT]):
    """Evicts the least recently used values beyond `max_size`. Not thread-safe."""

    def __init__(
        self,
        max_size: int,
        compute_size: Callable[[ValueT], int],
        lifetime_seconds: float = LIFETIME_SECONDS,
    ) -> None:
        self._values: TTLCache[Hashable, ValueT] = TTLCache(
            max_size, lifetime_seconds, getsizeof=compute_size
        )
        self._load_tasks: dict[Hashable, asyncio.Task[ValueT]] = {}

    async def get_value(self, key: Hashable, load_value: Callable[[], Awaitable[ValueT]]) -> ValueT:
        """Concurrent calls for one `key` share one call of `load_value`."""
        if (value := self._values.get(key)) is not None:
            return value
        if key not in self._load_tasks:
            self._load_tasks[key] = asyncio.create_task(self._store_value(key, load_value))
        return await asyncio.shield(self._load_tasks[key])

    def clear(self) -> None:
        self._values.clear()

    async def _store_value(
        self, key: Hashable, load_value: Callable[[], Awaitable[ValueT]]
    ) -> ValueT:
        try:
            value = await load_value()
        finally:
            del self._load_tasks[key]
        if self._values.getsizeof(value) <= self._values.maxsize:
            self._values[key] = value
            # TTLCache evicts only when it is written to, so an idle process would keep purged text.
            delay_seconds = self._values.ttl + EVICTION_DELAY_SECONDS
            asyncio.get_running_loop().call_later(delay_seconds, self._values.expire)
        return value
