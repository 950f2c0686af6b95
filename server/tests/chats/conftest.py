import httpx2
import pytest

from dev.chat_client import ask_question, send_question
from dev.samples.pdfs import build_text_pdf
from tests.chats.scripted_model import PAUSE, scripted_model

__all__ = ["scripted_model"]


@pytest.fixture(autouse=True)
def model(scripted_model):
    return scripted_model


@pytest.fixture
async def chat_id(client):
    return (await client.post_json("/chats"))["id"]


@pytest.fixture
def index_file(client, run_tasks):
    async def index_file(name, content):
        file = await client.upload_file(name, content)
        await run_tasks()
        return file["id"]

    return index_file


@pytest.fixture
def ask_about_file(client, chat_id, index_file):
    async def ask_about_file(text, name, content, **fields):
        file_id = await index_file(name, content)
        return await ask_question(client, chat_id, text, attachmentFileIds=[file_id], **fields)

    return ask_about_file


@pytest.fixture
def ask_about_pages(ask_about_file):
    async def ask_about_pages(text, *page_texts, **fields):
        return await ask_about_file(text, "Lease.pdf", build_text_pdf(page_texts), **fields)

    return ask_about_pages


@pytest.fixture
def create_hub_chat(client, run_tasks):
    """`await create_hub_chat({file_name: page_text})` returns a chat in a ready hub."""

    async def create_hub_chat(texts_by_name):
        folder = await client.create_folder("Contracts")
        for name, text in texts_by_name.items():
            await client.upload_file(name, build_text_pdf([text]), folder["id"])
        await client.post_json("/hubs", folderId=folder["id"])
        await run_tasks()
        return await client.post_json("/chats", hubId=folder["id"])

    return create_hub_chat


@pytest.fixture
async def hub_chat(create_hub_chat):
    return await create_hub_chat(
        {
            "Lease.pdf": "The rent is 2,800 euros a month. The deposit is 8,400 euros.",
            "Cleaning.pdf": "The offices are cleaned every Friday.",
        }
    )


@pytest.fixture
async def paused_answer(client, chat_id, model):
    """An answer whose first sentence is saved, and whose second waits for `resume_stream`."""
    # Without the space after a sentence, a save in mid-stream would withhold its last word.
    model.add_text("First sentence. ", PAUSE, "Second sentence. ")
    answer = await send_question(client, chat_id, "Hello")
    return await client.wait_until(f"/messages/{answer['id']}", lambda message: message["text"])


@pytest.fixture
def read_events(client):
    """`await read_events(message_id)` returns `(event name, payload)` up to the stream's end."""

    async def read_events(message_id):
        response = await client.get(f"/messages/{message_id}/stream")
        return [(event.event, event.json()) for event in httpx2.EventSource(response)]

    return read_events
