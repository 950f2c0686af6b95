import pytest

from dev.chat_client import ask_question

LEASE = (
    "The lease runs for an indefinite period. Either party may terminate the lease with six "
    "months of notice. The rooms are returned swept. The deposit is repaid within 30 days."
)
INVOICES = {
    "Druck.pdf": "Rechnung RE-2026/0815\nDer Gesamtbetrag von 1.132,80 € ist fällig.",
    "Wartung.pdf": "Rechnung RE-2026/0816\nDer Gesamtbetrag von 544,80 € ist fällig.",
}


@pytest.mark.parametrize(
    ("question", "expected"),
    [("What is the time?", "development fake"), ("Wie spät ist es?", "Entwicklungs-Attrappe")],
)
async def test_fake_identifies_itself_without_sources(client, chat_id, question, expected):
    assert expected in (await ask_question(client, chat_id, question))["text"]


async def test_each_clause_of_a_question_gets_a_quote(ask_about_pages):
    answer = await ask_about_pages("When can we end the lease, and what about the deposit?", LEASE)

    assert answer["text"] == (
        "Either party may terminate the lease with **six months** of notice [1].\n\n"
        "The deposit is repaid within **30 days** [2]."
    )


@pytest.mark.parametrize(
    "question", ["What is the capital of Peru?", "Which party won Peru's vote?"]
)
async def test_fake_cites_nothing_when_no_sentence_matches(ask_about_pages, question):
    answer = await ask_about_pages(question, LEASE)

    assert (answer["state"], answer["citations"]) == ("complete", [])


async def test_sum_of_all_invoices_is_in_the_language_of_the_question(client, create_hub_chat):
    chat = await create_hub_chat(INVOICES)

    answer = await ask_question(client, chat["id"], "Summiere alle Rechnungen 2026")

    assert answer["text"].endswith("Diese Beträge ergeben zusammen **1.677,60 €**.")


async def test_invoice_with_a_similar_number_is_not_quoted(client, create_hub_chat):
    chat = await create_hub_chat(INVOICES)

    answer = await ask_question(
        client, chat["id"], "Wie hoch ist der Gesamtbetrag von RE-2026/0815?"
    )

    assert [citation["title"] for citation in answer["citations"]] == ["Druck.pdf"]
