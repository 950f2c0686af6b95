import pytest

from dev.samples.pdfs import build_text_pdf


@pytest.fixture
async def folder(client):
    return await client.create_folder("Contracts")


@pytest.fixture
def upload_pdf(client, folder):
    """`await upload_pdf(name)` uploads a PDF to `folder` without running any task."""

    async def upload_pdf(name, page_count=1, folder_id=folder["id"]):
        content = build_text_pdf(["The deposit is 900 euros."] * page_count)
        return await client.upload_file(name, content, folder_id)

    return upload_pdf


@pytest.fixture
def get_hub(client, folder):
    async def get_hub():
        return await client.get_json(f"/hubs/{folder['id']}")

    return get_hub


@pytest.fixture
def index_hub(client, folder, run_tasks, get_hub):
    """`await index_hub()` makes `folder` a hub if it is none, runs all tasks and returns it."""

    async def index_hub():
        await client.post_json("/hubs", folderId=folder["id"])
        await run_tasks()
        return await get_hub()

    return index_hub
