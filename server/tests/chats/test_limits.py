import json
from uuid import uuid4

import pytest
from sqlmodel import update

from dev.chat_client import ask_question, send_question
from dev.samples.pdfs import build_text_pdf
from kastl.chats import validation
from kastl.drive.models import DriveItem
from tests.assertions import assert_error
from tests.chats.scripted_model import PAUSE

LONG_PAGE = "The tenant keeps the rooms in good repair and reports damage without delay. " * 25


@pytest.fixture
def post_message(client, chat_id):
    async def post_message(**fields):
        body = {"id": str(uuid4()), "text": "Hello"} | fields
        return await client.post(f"/chats/{chat_id}/messages", json=body)

    return post_message


async def test_blank_question_is_rejected(post_message):
    assert_error(await post_message(text=" \n"), 422, "invalid_request")


async def test_question_with_an_unpaired_surrogate_is_rejected(client, chat_id):
    response = await client.post(
        f"/chats/{chat_id}/messages",
        content=json.dumps({"id": str(uuid4()), "text": "\ud800"}),
        headers={"Content-Type": "application/json"},
    )

    assert_error(response, 422, "invalid_request")


async def test_long_question_is_rejected(post_message):
    response = await post_message(text="a" * (validation.MAX_QUESTION_LENGTH + 1))

    assert_error(response, 422, "question_too_long")


async def test_six_attachments_are_rejected(post_message):
    response = await post_message(attachmentFileIds=[str(uuid4()) for _ in range(6)])

    assert_error(response, 422, "too_many_attachments")


async def test_unsupported_attachment_type_is_rejected(client, post_message):
    file = await client.upload_file("Song.mp3", b"ID3\x00\x01")

    assert_error(await post_message(attachmentFileIds=[file["id"]]), 422, "attachment_unsupported")


async def test_large_attachment_is_rejected(client, session, post_message):
    file = await client.upload_file("Lease.pdf", build_text_pdf(["Text"]))
    await session.exec(update(DriveItem).values(size_bytes=100_000_001))
    await session.commit()

    assert_error(await post_message(attachmentFileIds=[file["id"]]), 422, "attachment_too_large")


async def test_attachment_of_another_user_is_not_found(other_client, post_message):
    file = await other_client.upload_file("Lease.pdf", build_text_pdf(["Text"]))

    assert_error(await post_message(attachmentFileIds=[file["id"]]), 404, "not_found")


async def test_second_answer_in_one_chat_is_rejected(paused_answer, post_message):
    assert_error(await post_message(), 409, "answer_in_progress")


async def test_concurrent_answers_are_limited_per_user(client, model, post_message):
    for _ in range(validation.MAX_CONCURRENT_ANSWER_COUNT):
        model.add_text(PAUSE)
        await send_question(client, (await client.post_json("/chats"))["id"], "Hello")

    assert_error(await post_message(), 429, "too_many_answers")


async def test_question_beyond_the_context_is_not_sent(client, context, chat_id, model):
    context.settings.model_context_tokens = 2_048

    answer = await ask_question(client, chat_id, "1234567890" * 300)

    assert answer["errorCode"] == "context_overflow"
    assert model.answer_requests == []


async def test_context_overflow_is_retried_with_fewer_pages(context, model, ask_about_pages):
    context.settings.model_context_tokens = 8_192
    model.add_error(400, type="exceed_context_size_error")

    answer = await ask_about_pages("Summarise this", *[LONG_PAGE] * 12)

    first_length, second_length = (len(str(request)) for request in model.answer_requests)
    assert answer["state"] == "complete"
    assert second_length < 0.7 * first_length
