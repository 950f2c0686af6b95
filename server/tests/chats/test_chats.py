from uuid import uuid4

import pytest
from sqlmodel import select

from dev.chat_client import ask_question, wait_for_answer
from kastl.chats.models import Chat, Citation, Message
from tests.assertions import assert_error


async def test_chats_are_listed_by_last_activity(client, chat_id):
    newer_chat = await client.post_json("/chats")
    await ask_question(client, chat_id, "Hello")

    first_page = await client.get_json("/chats", limit=1)
    second_page = await client.get_json("/chats", limit=1, cursor=first_page["nextCursor"])

    chats = first_page["items"] + second_page["items"]
    assert [chat["id"] for chat in chats] == [chat_id, newer_chat["id"]]
    assert second_page["nextCursor"] is None


async def test_chats_can_be_filtered_by_hub(client, chat_id, hub_chat):
    page = await client.get_json("/chats", hubId=hub_chat["hubId"])

    assert [(chat["id"], chat["hubName"]) for chat in page["items"]] == [
        (hub_chat["id"], "Contracts")
    ]


async def test_repeated_creation_returns_the_existing_chat(client):
    chat_id = str(uuid4())
    await client.post_json("/chats", id=chat_id)
    renamed_chat = await client.patch_json(f"/chats/{chat_id}", title="Office")

    assert await client.post_json("/chats", id=chat_id) == renamed_chat


async def test_creation_with_the_chat_id_of_another_user_is_not_found(other_client, chat_id):
    response = await other_client.post("/chats", json={"id": chat_id})

    assert_error(response, 404, "not_found")


async def test_first_question_becomes_the_title(client, chat_id):
    await ask_question(client, chat_id, "When is\nthe rent due?")
    await ask_question(client, chat_id, "And the deposit?")

    assert (await client.get_json(f"/chats/{chat_id}"))["title"] == "When is the rent due?"


async def test_renamed_title_survives_the_first_question(client, chat_id):
    await client.patch_json(f"/chats/{chat_id}", title=" Office ")
    await ask_question(client, chat_id, "Hello")

    assert (await client.get_json(f"/chats/{chat_id}"))["title"] == "Office"


async def test_preview_is_the_last_answer_as_plain_text(client, chat_id, model, ask_about_pages):
    model.add_text("## Rent\n\nThe rent is\n**900 euros** [1].")
    await ask_about_pages("Rent?", "The rent is 900 euros.")

    chat = await client.get_json(f"/chats/{chat_id}")

    assert chat["preview"] == "Rent The rent is 900 euros."


async def test_messages_are_paginated_newest_first(client, chat_id, model):
    for number in (1, 2):
        model.add_text(f"Answer {number}")
        await ask_question(client, chat_id, f"Question {number}")
    path = f"/chats/{chat_id}/messages"

    first_page = await client.get_json(path, limit=3)
    second_page = await client.get_json(path, limit=3, cursor=first_page["nextCursor"])

    texts = [message["text"] for message in first_page["items"] + second_page["items"]]
    assert texts == ["Answer 2", "Question 2", "Answer 1", "Question 1"]
    assert second_page["nextCursor"] is None


async def test_repeated_send_generates_one_answer(client, chat_id, model):
    body = {"id": str(uuid4()), "text": "Hello"}

    first_pair = await client.post_json(f"/chats/{chat_id}/messages", **body)
    second_pair = await client.post_json(f"/chats/{chat_id}/messages", **body)
    answer = await wait_for_answer(client, first_pair["assistantMessage"]["id"])

    assert second_pair["assistantMessage"]["id"] == answer["id"]
    assert len(model.answer_requests) == 1


async def test_message_id_of_another_chat_is_rejected(client, other_client, chat_id):
    body = {"id": str(uuid4()), "text": "Hello"}
    await client.post_json(f"/chats/{chat_id}/messages", **body)
    other_chat = await other_client.post_json("/chats")

    response = await other_client.post(f"/chats/{other_chat['id']}/messages", json=body)

    assert_error(response, 422, "invalid_request")


async def test_earlier_turns_reach_the_model(client, chat_id, model):
    model.add_text("Vienna.")
    await ask_question(client, chat_id, "Capital of Austria?")

    await ask_question(client, chat_id, "And its population?")

    contents = [message["content"] for message in model.answer_requests[-1]["messages"][1:]]
    assert contents == ["Capital of Austria?", "Vienna.", "And its population?"]


async def test_deleting_a_chat_deletes_its_messages(client, chat_id):
    answer = await ask_question(client, chat_id, "Hello")

    await client.delete(f"/chats/{chat_id}")

    assert_error(await client.get(f"/messages/{answer['id']}"), 404, "not_found")


async def test_rows_contain_no_plaintext(session, ask_about_pages):
    answer = await ask_about_pages("Where is the zeppelin?", "The zeppelin is in hangar nine.")

    rows = [row for table in (Chat, Message, Citation) for row in await session.exec(select(table))]

    assert "zeppelin" in answer["citations"][0]["snippet"]
    assert "zeppelin" not in str([row.model_dump() for row in rows])


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/chats/{chatId}"),
        ("PATCH", "/chats/{chatId}"),
        ("DELETE", "/chats/{chatId}"),
        ("GET", "/chats/{chatId}/messages"),
        ("POST", "/chats/{chatId}/messages"),
        ("GET", "/messages/{id}"),
        ("GET", "/messages/{id}/stream"),
        ("POST", "/messages/{id}/stop"),
        ("POST", "/messages/{id}/regenerate"),
        ("GET", "/citations/{citations[0][id]}/preview"),
    ],
)
async def test_resources_of_another_user_are_not_found(other_client, ask_about_pages, method, path):
    answer = await ask_about_pages("Rent?", "The rent is 900 euros.")
    body = {"id": str(uuid4()), "text": "Hello", "title": "Title"}

    response = await other_client.request(method, path.format(**answer), json=body)

    assert_error(response, 404, "not_found")
