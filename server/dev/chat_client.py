"""Chat shortcuts for the seed, the tests and the benchmarks."""

import json
from collections.abc import AsyncGenerator
from uuid import uuid4

from dev.api_client import ApiClient, JsonObject


async def send_question(client: ApiClient, chat_id: str, text: str, **fields: object) -> JsonObject:
    """Return the answer while it is still streaming."""
    pair = await client.post_json(
        f"/chats/{chat_id}/messages", id=str(uuid4()), text=text, **fields
    )
    answer: JsonObject = pair["assistantMessage"]
    return answer


async def wait_for_answer(client: ApiClient, message_id: str) -> JsonObject:
    return await client.wait_until(
        f"/messages/{message_id}", lambda message: message["state"] != "streaming"
    )


async def ask_question(client: ApiClient, chat_id: str, text: str, **fields: object) -> JsonObject:
    """Return the answer in its final state."""
    answer = await send_question(client, chat_id, text, **fields)
    return await wait_for_answer(client, answer["id"])


async def stream_events(client: ApiClient, path: str) -> AsyncGenerator[JsonObject]:
    """Yield the payload of each server-sent event."""
    async with client.stream("GET", path) as response:
        async for line in response.raise_for_status().aiter_lines():
            if line.startswith("data:"):
                yield json.loads(line.removeprefix("data:"))


async def stream_complete_answer(client: ApiClient, chat_id: str, question: str) -> None:
    """Send `question` and read its stream. Raises unless the answer ends as `complete`."""
    answer = await send_question(client, chat_id, question)
    async for event in stream_events(client, f"/messages/{answer['id']}/stream"):
        if event["type"] == "state" and event["state"] != "complete":
            raise RuntimeError(f"answer has errorCode={event['message']['errorCode']}")


async def create_hub_chat(client: ApiClient, folder_id: str) -> JsonObject:
    """Make the folder a hub, wait until it is ready, and return a new chat in it."""
    hub = await client.post_json("/hubs", folderId=folder_id)
    await client.wait_until(f"/hubs/{hub['id']}", lambda body: body["state"] == "ready")
    return await client.post_json("/chats", hubId=hub["id"])
