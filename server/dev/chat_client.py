"""Chat shortcuts for the seed, the tests and the benchmarks."""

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
