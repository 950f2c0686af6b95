import pypdfium2
import pytest

from dev.chat_client import ask_question, wait_for_answer
from tests.assertions import assert_error
from tests.chats.scripted_model import PAUSE

NOTICE = "Either party may terminate at the end of a quarter by giving six months of notice."
DEPOSIT = "The deposit of 8,400 euros is repaid within 30 days of the return of all keys."
PAGE = f"The lease runs for an indefinite period. {NOTICE} The rooms are swept. {DEPOSIT}"


def list_snippets(answer):
    return [citation["snippet"] for citation in answer["citations"]]


def render_page(content, page_index):
    return pypdfium2.PdfDocument(content)[page_index].render().to_pil().tobytes()


@pytest.fixture
async def cited_answer(ask_about_pages):
    return await ask_about_pages("When is the deposit repaid?", "Cover page.", PAGE)


async def test_citation_names_file_page_and_sentence(cited_answer):
    [citation] = cited_answer["citations"]

    assert (citation["title"], citation["page"], citation["snippet"]) == ("Lease.pdf", 2, DEPOSIT)


async def test_two_sentences_of_one_page_are_two_citations(model, ask_about_pages):
    model.add_text("You get the **deposit** back in 30 days [1]. Notice is six months [1].")

    answer = await ask_about_pages("How do we move out?", PAGE)

    assert (
        answer["text"] == "You get the **deposit** back in 30 days [1]. Notice is six months [2]."
    )
    assert list_snippets(answer) == [DEPOSIT, NOTICE]


async def test_one_sentence_cited_twice_is_one_citation(model, ask_about_pages):
    model.add_text("The deposit is 8,400 euros [2]. It is repaid within 30 days [2].")

    answer = await ask_about_pages("Deposit?", "Cover page.", PAGE)

    assert answer["text"] == "The deposit is 8,400 euros [1]. It is repaid within 30 days [1]."


async def test_translated_claim_cites_the_matching_sentence(model, ask_about_pages):
    model.add_text("Die Kaution wird nach der Schlüsselübergabe zurückgezahlt [1].")

    answer = await ask_about_pages("Was geschieht mit der Kaution?", PAGE)

    assert list_snippets(answer) == [DEPOSIT]


async def test_total_of_a_table_over_two_pages_cites_its_own_page(model, ask_about_pages):
    model.add_text("The grand total is 4,310.00 euros [2].")

    answer = await ask_about_pages(
        "What is the total of the offer?",
        "Offer for office furniture.",
        "Item Price in euros\nDesk 1,900.00\nChair 410.00",
        "Shelf 2,000.00\nGrand total 4,310.00",
    )

    assert [citation["page"] for citation in answer["citations"]] == [3]


async def test_marker_without_a_source_is_dropped(model, ask_about_pages):
    model.add_text("The rooms are swept [9]. The deposit is 8,400 euros [3].")

    answer = await ask_about_pages("Deposit?", "Cover page.", "Contents.", PAGE)

    assert answer["text"] == "The rooms are swept. The deposit is 8,400 euros [1]."


async def test_footnote_in_a_quoted_sentence_is_no_marker(ask_about_pages):
    answer = await ask_about_pages("Rent?", "The rent [2] is due monthly.", "Signatures follow.")

    assert [citation["page"] for citation in answer["citations"]] == [1]


async def test_history_reaches_the_model_without_markers(client, chat_id, model, cited_answer):
    await ask_question(client, chat_id, "And the notice?")

    earlier_answer = model.answer_requests[-1]["messages"][2]["content"]

    assert earlier_answer == cited_answer["text"].replace(" [1]", "")


async def test_regenerate_replaces_the_citations(client, model, cited_answer):
    model.add_text("Notice is six months [2].")

    await client.post_json(f"/messages/{cited_answer['id']}/regenerate")

    assert list_snippets(await wait_for_answer(client, cited_answer["id"])) == [NOTICE]


async def test_failed_regeneration_keeps_the_previous_answer(client, model, cited_answer):
    model.add_error(503)

    await client.post_json(f"/messages/{cited_answer['id']}/regenerate")

    answer = await wait_for_answer(client, cited_answer["id"])
    assert answer == cited_answer | {"state": "error", "errorCode": "model_unavailable"}


async def test_regeneration_stopped_before_any_text_keeps_the_previous_answer(
    client, model, cited_answer
):
    path = f"/messages/{cited_answer['id']}"
    model.add_text(PAUSE, "New answer.")
    await client.post_json(f"{path}/regenerate")

    await client.post_json(f"{path}/stop")

    assert await client.get_json(path) == cited_answer | {"state": "stopped"}


async def test_regeneration_never_shows_the_previous_citations(client, model, cited_answer):
    path = f"/messages/{cited_answer['id']}"
    model.add_text(PAUSE, "New answer.")

    await client.post_json(f"{path}/regenerate")
    streaming_answer = await client.get_json(path)
    model.resume_stream()
    final_answer = await wait_for_answer(client, cited_answer["id"])

    assert streaming_answer["citations"] == final_answer["citations"] == []


async def test_citation_preview_marks_only_the_cited_page(client, cited_answer):
    [citation] = cited_answer["citations"]
    original = (await client.get(f"/files/{citation['fileId']}/content")).content

    preview = (await client.get(f"/citations/{citation['id']}/preview")).content

    assert render_page(preview, 0) == render_page(original, 0)
    assert render_page(preview, 1) != render_page(original, 1)


async def test_citation_of_a_trashed_file_is_gone(client, cited_answer):
    [citation] = cited_answer["citations"]

    await client.delete(f"/files/{citation['fileId']}")

    answer = await client.get_json(f"/messages/{cited_answer['id']}")
    assert answer["citations"] == [citation | {"fileGone": True}]
    assert_error(await client.get(f"/citations/{citation['id']}/preview"), 404, "not_found")


async def test_purging_a_file_clears_its_snippets(client, cited_answer):
    [citation] = cited_answer["citations"]

    await client.delete(f"/files/{citation['fileId']}")
    await client.delete(f"/trash/{citation['fileId']}")

    answer = await client.get_json(f"/messages/{cited_answer['id']}")
    assert answer["citations"] == [citation | {"fileGone": True, "snippet": ""}]
