import asyncio

import pytest

from dev.samples.pdfs import build_text_pdf
from kastl.documents.parser_process import MAX_PROCESS_COUNT
from kastl.sharing.admission import MAX_LINK_REQUEST_COUNT, render_semaphore


class CountingSemaphore(asyncio.Semaphore):
    """Reports when every request that the limit of one link admits has asked for a render."""

    def __init__(self, semaphore):
        self.all_requests_arrived = asyncio.Event()
        self._semaphore = semaphore
        self._request_count = 0

    async def acquire(self):
        self._request_count += 1
        if self._request_count == MAX_LINK_REQUEST_COUNT:
            self.all_requests_arrived.set()
        return await self._semaphore.acquire()

    def release(self):
        self._semaphore.release()


@pytest.fixture
async def file(client, run_tasks):
    file = await client.upload_file("Lease.pdf", build_text_pdf(["Notice period"] * 20))
    await run_tasks()
    return file


@pytest.fixture
async def blocked_renders(monkeypatch, anonymous_client, file, file_link):
    """Request 20 page images of one link, and yield the renders that start and do not finish."""
    started_renders = []
    may_finish = asyncio.Event()
    semaphore = CountingSemaphore(render_semaphore)

    async def run_in_parser_executor(*arguments):
        started_renders.append(arguments)
        await may_finish.wait()
        return {}

    monkeypatch.setattr(
        "kastl.documents.page_images.run_in_parser_executor", run_in_parser_executor
    )
    monkeypatch.setattr("kastl.sharing.public_router.render_semaphore", semaphore)
    page_urls = [f"{file_link['url']}/{file['id']}/pages/{number}" for number in range(1, 21)]
    requests = asyncio.gather(*map(anonymous_client.get, page_urls))
    await asyncio.wait_for(semaphore.all_requests_arrived.wait(), 60)
    yield started_renders
    may_finish.set()
    await requests


async def test_page_images_leave_one_parser_process_free(blocked_renders):
    assert len(blocked_renders) == MAX_PROCESS_COUNT - 1


async def test_backlog_of_one_link_does_not_block_another(
    anonymous_client, create_link, file, blocked_renders
):
    other_link = await create_link("file", file["id"])

    assert (await anonymous_client.get(other_link["url"])).status_code == 200


async def test_queued_request_is_refused_after_timeout(
    monkeypatch, anonymous_client, file_link, blocked_renders
):
    monkeypatch.setattr("kastl.sharing.admission.QUEUE_TIMEOUT_SECONDS", 0.01)

    assert (await anonymous_client.get(file_link["url"])).status_code == 429
