"""Concurrency limits for link recipients, which leave capacity for signed-in users.

They apply to one API process, until a response starts. A waiting request holds no database
connection, thread or parser process.
"""

import asyncio
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from weakref import WeakValueDictionary

from starlette.requests import ClientDisconnect, Request

from kastl.documents.parser_process import MAX_PROCESS_COUNT
from kastl.errors import ApiError, ErrorCode

MAX_REQUEST_COUNT = 6
MAX_LINK_REQUEST_COUNT = 2
QUEUE_TIMEOUT_SECONDS = 30

request_semaphore = asyncio.Semaphore(MAX_REQUEST_COUNT)
semaphores_by_token: WeakValueDictionary[str, asyncio.Semaphore] = WeakValueDictionary()
# One parser process stays free for citation highlights, scans and spreadsheets.
render_semaphore = asyncio.Semaphore(MAX_PROCESS_COUNT - 1)


@asynccontextmanager
async def admit_public_request(request: Request) -> AsyncIterator[None]:
    """Queue by link first, so that one link's backlog does not delay the other links."""
    link_semaphore = semaphores_by_token.setdefault(
        request.path_params.get("token", ""), asyncio.Semaphore(MAX_LINK_REQUEST_COUNT)
    )
    async with AsyncExitStack() as exit_stack:
        try:
            async with asyncio.timeout(QUEUE_TIMEOUT_SECONDS):
                await exit_stack.enter_async_context(link_semaphore)
                await exit_stack.enter_async_context(request_semaphore)
        except TimeoutError:
            raise ApiError(
                ErrorCode.RATE_LIMITED, f"queued for timeout_seconds={QUEUE_TIMEOUT_SECONDS}"
            ) from None
        if await request.is_disconnected():
            raise ClientDisconnect
        yield
