import pytest

from dev.chat_client import ask_question, send_question, wait_for_answer
from dev.samples.pdfs import build_text_pdf
from kastl.assistant.draft import AnswerDraft
from kastl.web.translations import Translator
from tests.assertions import assert_error
from tests.chats.scripted_model import PAUSE

QUESTION = "How much is the deposit?"


def assert_no_source(answer, language="en"):
    assert answer["text"] == Translator(language).translate("assistant.no_source")
    assert (answer["state"], answer["noSource"], answer["citations"]) == ("complete", True, [])


def list_titles(answer):
    return [citation["title"] for citation in answer["citations"]]


async def test_hub_answer_cites_the_matching_file(client, hub_chat):
    answer = await ask_question(client, hub_chat["id"], QUESTION)

    assert answer["text"] == "The deposit is **8,400 euros** [1]."
    assert list_titles(answer) == ["Lease.pdf"]


async def test_unrelated_question_is_refused_without_generation(client, model, hub_chat):
    answer = await ask_question(client, hub_chat["id"], "What is the capital of Peru?")

    assert_no_source(answer)
    assert model.answer_requests == []


async def test_no_source_message_falls_back_to_the_language_of_the_app(client, hub_chat):
    client.headers["Accept-Language"] = "de-AT"

    assert_no_source(await ask_question(client, hub_chat["id"], "Peru?"), "de")


@pytest.mark.parametrize("text", ["The deposit is high.", "The deposit is high [9]."])
async def test_answer_without_a_valid_citation_is_replaced(client, model, hub_chat, text):
    model.add_text(text)

    assert_no_source(await ask_question(client, hub_chat["id"], QUESTION))


async def test_answer_with_only_a_web_citation_is_replaced(client, model, hub_chat):
    model.add_text("Deposits are usually three rents [3].")

    answer = await ask_question(client, hub_chat["id"], QUESTION, webSearch=True)

    assert "url" in model.last_prompt.sources[2]
    assert_no_source(answer)


async def test_text_is_withheld_until_the_first_file_citation(client, model, hub_chat, monkeypatch):
    render_answer, model_texts = AnswerDraft.render_answer, []

    def record_model_text(draft):
        model_texts.append(draft.model_text)
        return render_answer(draft)

    monkeypatch.setattr(AnswerDraft, "render_answer", record_model_text)
    model.add_text("The deposit is 8,400 euros ", PAUSE, "[1].")
    answer = await send_question(client, hub_chat["id"], QUESTION)
    # The writer renders again only after it has saved the previous rendering.
    await client.wait_until(f"/messages/{answer['id']}", lambda _: any(model_texts[:-1]))

    paused_text = (await client.get_json(f"/messages/{answer['id']}"))["text"]
    model.resume_stream()
    final_text = (await wait_for_answer(client, answer["id"]))["text"]

    assert (paused_text, final_text) == ("", "The deposit is 8,400 euros [1].")


async def test_trashed_source_is_not_used_while_the_hub_is_stale(client, hub_chat):
    [citation] = (await ask_question(client, hub_chat["id"], QUESTION))["citations"]

    await client.delete(f"/files/{citation['fileId']}")

    assert_no_source(await ask_question(client, hub_chat["id"], QUESTION))


async def test_source_moved_out_is_not_used_while_the_hub_is_stale(client, hub_chat):
    [citation] = (await ask_question(client, hub_chat["id"], QUESTION))["citations"]

    await client.patch_json(f"/files/{citation['fileId']}", folderId=client.root_folder_id)

    assert_no_source(await ask_question(client, hub_chat["id"], QUESTION))


@pytest.fixture
async def revenue_chat_id(client, create_hub_chat):
    chat = await create_hub_chat(
        {
            "Bericht A.pdf": "Der Umsatz 2023 betrug 410.000 Euro.",
            "Bericht B.pdf": "Der Umsatz 2024 betrug 520.000 Euro.",
            "Feier.pdf": "Das Sommerfest 2024 fand im Prater statt.",
        }
    )
    await ask_question(client, chat["id"], "Umsatz 2023?")
    return chat["id"]


async def test_follow_up_inherits_the_subject(client, revenue_chat_id):
    answer = await ask_question(client, revenue_chat_id, "Und 2024?")

    assert "Umsatz 2024" in answer["searchQueries"]
    assert list_titles(answer) == ["Bericht B.pdf"]


async def test_new_subject_does_not_inherit_earlier_sources(client, revenue_chat_id):
    await ask_question(client, revenue_chat_id, "Und 2024?")

    assert_no_source(await ask_question(client, revenue_chat_id, "Hauptstadt von Peru?"), "de")


@pytest.mark.parametrize(
    ("question", "page_text"),
    [
        ("Voranmeldung?", "Die Umsatzsteuervoranmeldung ist monatlich abzugeben."),
        ("Wer ist der Paechter?", "Der Pächter ist die Gartenbau GmbH."),
        ("Betriebskosten?", "Der Mieter zahlt jeden Monat die Betriebs-\nkosten des Hauses."),
        ("RE-2024/0815", "Die Rechnung RE-2024/0815 ist bezahlt."),
    ],
)
async def test_spelling_variant_is_found(client, create_hub_chat, question, page_text):
    chat = await create_hub_chat({"A.pdf": page_text, "B.pdf": "Das Lager ist geschlossen."})

    assert list_titles(await ask_question(client, chat["id"], question)) == ["A.pdf"]


async def test_invalid_plan_falls_back_to_the_question(client, model, hub_chat):
    model.plan_texts.append("Here are your queries!")

    answer = await ask_question(client, hub_chat["id"], QUESTION)

    assert (answer["searchQueries"], list_titles(answer)) == ([QUESTION], ["Lease.pdf"])


def build_invoices(count):
    return {
        f"Invoice {number}.pdf": f"Invoice {number} of 2026. The amount is {100 + number} euros."
        for number in range(count)
    }


async def test_total_over_more_files_than_fit_states_its_coverage(
    client, context, model, create_hub_chat
):
    context.settings.model_context_tokens = 2_048
    chat = await create_hub_chat(build_invoices(30))

    answer = await ask_question(client, chat["id"], "Sum all 2026 invoices")

    used_count = len(model.last_prompt.sources)
    assert answer["coverage"]["usedFileCount"] == used_count < answer["coverage"]["totalFileCount"]
    assert f"partial: {used_count} of 30 files" in model.last_prompt.system_text


async def test_total_over_files_that_fit_sends_every_file(client, model, create_hub_chat):
    chat = await create_hub_chat(build_invoices(12) | {"Beleg.pdf": "Betrag 90 Euro."})

    await ask_question(client, chat["id"], "Sum all 2026 invoices")

    assert len(model.last_prompt.sources) == 13
    assert "partial" not in model.last_prompt.system_text


async def test_coverage_counts_a_file_that_is_not_indexed_yet(client, hub_chat):
    await client.upload_file("New.pdf", build_text_pdf(["Text"]), hub_chat["hubId"])

    coverage = (await ask_question(client, hub_chat["id"], "Summarise all"))["coverage"]

    assert (coverage["usedFileCount"], coverage["totalFileCount"]) == (2, 3)


async def test_deep_think_widens_retrieval(client, create_hub_chat):
    chat = await create_hub_chat(build_invoices(12))

    default_answer = await ask_question(client, chat["id"], "Invoice amount?")
    deep_answer = await ask_question(client, chat["id"], "Invoice amount?", deepThink=True)

    assert deep_answer["coverage"]["usedPageCount"] > default_answer["coverage"]["usedPageCount"]


async def test_question_is_rejected_before_the_first_indexing_ends(client):
    folder = await client.create_folder("Contracts")
    await client.upload_file("Lease.pdf", build_text_pdf(["Text"]), folder["id"])
    hub = await client.post_json("/hubs", folderId=folder["id"])
    chat = await client.post_json("/chats", hubId=hub["id"])

    with pytest.raises(RuntimeError, match="hub_not_ready"):
        await send_question(client, chat["id"], QUESTION)


async def test_chat_of_a_removed_hub_is_read_only(client, hub_chat):
    await client.delete(f"/hubs/{hub_chat['hubId']}")

    assert (await client.get_json(f"/chats/{hub_chat['id']}"))["hubRemoved"]
    with pytest.raises(RuntimeError, match="hub_removed"):
        await send_question(client, hub_chat["id"], QUESTION)


async def test_hub_of_another_user_is_not_found(other_client, hub_chat):
    response = await other_client.post("/chats", json={"hubId": hub_chat["hubId"]})

    assert_error(response, 404, "not_found")
