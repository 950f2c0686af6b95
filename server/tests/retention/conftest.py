import asyncio
from uuid import uuid4

import pytest

from dev.samples.pdfs import build_text_pdf


@pytest.fixture
def create_content(context, run_tasks):
    """`await create_content(client)` stores a hub, a cited answer, links and a partial upload."""

    async def create_content(client):
        folder = await client.create_folder("Verträge")
        pdf = build_text_pdf(["The deposit is 900 euros."])
        file = await client.upload_file("Lease.pdf", pdf, folder["id"])
        hub = await client.post_json("/hubs", folderId=folder["id"])
        await run_tasks()
        chat = await client.post_json("/chats", hubId=hub["id"])
        messages = await client.post_json(
            f"/chats/{chat['id']}/messages", id=str(uuid4()), text="What is the deposit?"
        )
        await asyncio.gather(*context.background_tasks)
        for target_type, target in (("file", file), ("answer", messages["assistantMessage"])):
            await client.post_json(
                "/share-links", targetType=target_type, targetId=target["id"], expiresInDays=7
            )
        upload = (await client.create_upload("Partial.txt", 4)).json()
        await client.upload_part(upload["id"], 0, b"data")
        await run_tasks()

    return create_content
