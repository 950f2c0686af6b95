import asyncio
import json

import pytest

from dev.samples.images import build_text_image
from dev.samples.pdfs import build_scanned_pdf
from kastl.notifications import publish_notification


@pytest.fixture
def list_ocr_done_ids(context, session, user):
    async def list_ocr_done_ids():
        # Notifications arrive in order, so the empty payload follows every earlier event.
        publish_notification(session, user.id)
        await session.commit()
        events = []
        while (payload := await asyncio.wait_for(queue.get(), timeout=30)) != "":
            events += [json.loads(payload)] if payload else []
        return [event["id"] for event in events if event["type"] == "ocr_done"]

    with context.notification_listener.subscribe(user.id) as queue:
        yield list_ocr_done_ids


async def test_scanned_pdf_publishes_ocr_done(process_file, list_ocr_done_ids):
    file = await process_file("a.pdf", build_scanned_pdf(["The deposit is due."]))

    assert await list_ocr_done_ids() == [file["id"]]


async def test_photo_does_not_publish_ocr_done(process_file, list_ocr_done_ids):
    await process_file("a.jpg", build_text_image("The deposit is due."))

    assert await list_ocr_done_ids() == []
