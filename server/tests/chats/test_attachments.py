import base64
from io import BytesIO

import pytest
from PIL import Image

from dev.chat_client import ask_question, send_question, wait_for_answer
from dev.samples.images import build_text_image
from dev.samples.office import build_docx
from dev.samples.pdfs import build_text_pdf, encrypt_pdf

RENT = "The rent is 900 euros a month."
FILLER = "The tenant keeps the rooms in good repair and reports damage without delay. " * 8
TERMINATION = "Either party may terminate with six months of notice."
LEASE_PAGES = [*[FILLER] * 57, TERMINATION, FILLER, FILLER]


def list_prompt_pages(model):
    return [source["page"] for source in model.last_prompt.sources]


@pytest.fixture
async def waiting_answer(client, chat_id):
    file = await client.upload_file("Lease.pdf", build_text_pdf([RENT]))
    answer = await send_question(client, chat_id, "Rent?", attachmentFileIds=[file["id"]])
    return answer, file


async def test_question_waits_for_an_unprocessed_attachment(client, run_tasks, waiting_answer):
    answer, _ = waiting_answer

    await run_tasks()

    assert answer["phase"] == "waiting_for_attachment"
    assert (await wait_for_answer(client, answer["id"]))["citations"][0]["snippet"] == RENT


async def test_trashing_an_awaited_attachment_fails_the_answer(client, waiting_answer):
    answer, file = waiting_answer

    await client.delete(f"/files/{file['id']}")

    assert (await wait_for_answer(client, answer["id"]))["errorCode"] == "attachment_missing"


async def test_unreadable_attachment_fails_with_its_reason(client, chat_id, ask_about_file):
    content = encrypt_pdf(build_text_pdf([RENT]), user_password="secret")

    answer = await ask_about_file("Rent?", "Locked.pdf", content)

    _, question = (await client.get_json(f"/chats/{chat_id}/messages"))["items"]
    [attachment] = question["attachments"]
    assert answer["errorCode"] == "attachment_unreadable"
    assert (attachment["name"], attachment["skipReason"]) == ("Locked.pdf", "password_protected")


async def test_earlier_unreadable_attachment_does_not_block_the_chat(
    ask_about_file, ask_about_pages
):
    await ask_about_file("Rent?", "Broken.pdf", b"%PDF-1.7 truncated")

    answer = await ask_about_pages("Rent?", RENT)

    assert answer["citations"][0]["snippet"] == RENT


async def test_attachment_stays_in_scope_for_follow_ups(client, chat_id, ask_about_pages):
    await ask_about_pages("Rent?", RENT, TERMINATION)

    answer = await ask_question(client, chat_id, "How much notice must we give?")

    assert answer["citations"][0]["snippet"] == TERMINATION


async def test_word_attachment_is_cited(ask_about_file):
    answer = await ask_about_file("Rent?", "Lease.docx", build_docx(["Lease", RENT]))

    assert answer["citations"][0]["snippet"] == RENT


async def test_summary_sends_every_page_that_fits(model, ask_about_pages):
    await ask_about_pages("Summarise this", *LEASE_PAGES)

    assert list_prompt_pages(model) == list(range(1, 61))


async def test_summary_beyond_the_context_states_its_coverage(context, model, ask_about_pages):
    context.settings.model_context_tokens = 4_096

    coverage = (await ask_about_pages("Summarise this", *LEASE_PAGES))["coverage"]

    used_count = len(list_prompt_pages(model))
    assert (coverage["usedPageCount"], coverage["totalPageCount"]) == (used_count, 60)
    assert f"{used_count} of 60 pages" in model.last_prompt.system_text


async def test_partial_summary_samples_the_whole_document(context, model, ask_about_pages):
    context.settings.model_context_tokens = 4_096

    await ask_about_pages("Summarise this", *LEASE_PAGES)

    assert {(page - 1) // 15 for page in list_prompt_pages(model)} == {0, 1, 2, 3}


async def test_long_attachment_is_searched(context, ask_about_pages):
    context.settings.model_context_tokens = 4_096

    answer = await ask_about_pages("When can we terminate?", *LEASE_PAGES)

    assert [citation["page"] for citation in answer["citations"]] == [58]


async def test_photo_reaches_a_text_model_as_ocr_text(model, ask_about_file):
    await ask_about_file("Rent?", "Photo.jpg", build_text_image(RENT))

    assert RENT in model.answer_requests[-1]["messages"][-1]["content"]


async def test_photo_reaches_a_vision_model_as_a_small_jpeg(context, model, ask_about_file):
    context.settings.model_supports_images = True

    await ask_about_file("Rent?", "Photo.png", build_text_image(RENT, "PNG"))

    _, image_part, _ = model.answer_requests[-1]["messages"][-1]["content"]
    encoded = image_part["image_url"]["url"].removeprefix("data:image/jpeg;base64,")
    image = Image.open(BytesIO(base64.b64decode(encoded)))
    assert (image.format, max(image.size)) == ("JPEG", 1280)
