import threading

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c
import pytest

from dev.chat_client import ask_question
from dev.samples.office import build_xlsx

EXPENSES = [["Category", "Amount"], ["Rent", 900], ["Travel", 120.5], ["Travel", 80]]


@pytest.fixture
def ask_about_rows(ask_about_file):
    async def ask_about_rows(text, rows, **fields):
        return await ask_about_file(text, "Expenses.xlsx", build_xlsx(rows), **fields)

    return ask_about_rows


async def test_total_of_an_irregular_sheet_is_exact_and_states_its_range(ask_about_rows):
    rows = [
        ["Expenses of the office"],
        [],
        ["Item", "Amount"],
        *([f"Paper {number}", 10.01] for number in range(1_000)),
        ["Subtotal", 10_010],
        [],
        *([f"Toner {number}", 0.1] for number in range(998)),
        ["Printer", "1.234,56"],
        ["Credit", -44.35],
    ]

    answer = await ask_about_rows("What is the total?", rows, deepThink=True)

    assert "**11,300.01**" in answer["text"]
    assert "Rows left out: 1" in answer["text"]
    assert [citation["sheetRange"] for citation in answer["citations"]] == ["Sheet!B4:B2005"]


async def test_formulas_without_cached_values_are_computed(ask_about_rows):
    rows = [["Item", "Net", "Gross"], ["Desk", 100, "=B2*1.2"], ["Chair", 50, "=B3*1.2"]]

    answer = await ask_about_rows("What is the gross total?", rows)

    assert "**180**" in answer["text"]


async def test_filtered_total_counts_matching_rows(ask_about_rows):
    answer = await ask_about_rows("What is the total for travel?", EXPENSES)

    assert "**200.50**" in answer["text"]


async def test_grouped_total_is_a_table(ask_about_rows):
    answer = await ask_about_rows("What is the total by category?", EXPENSES)

    assert "| Travel | 200.50 |" in answer["text"]


@pytest.mark.parametrize(
    ("question", "expected_snippet"),
    [
        ("What is the total?", "Category Amount\nRent 900\nTravel 120.5\nTravel 80"),
        ("What is the total for travel?", "Travel 120.5\nTravel 80"),
        ("What is the minimum?", "Travel 80"),
    ],
)
async def test_calculation_quotes_rows_of_its_result(ask_about_rows, question, expected_snippet):
    [citation] = (await ask_about_rows(question, EXPENSES))["citations"]

    assert citation["snippet"] == expected_snippet


async def list_highlighted_words(client, citation):
    preview = (await client.get(f"/citations/{citation['id']}/preview")).content
    with pdfium.PdfDocument(preview) as pdf:
        page = pdf[citation["page"] - 1]
        text_page = page.get_textpage()
        words = []
        for path in page.get_objects([pdfium_c.FPDF_PAGEOBJ_PATH]):
            if pdfium_c.FPDFPageObj_HasTransparency(path):
                left, bottom, right, top = path.get_bounds()
                words += text_page.get_text_bounded(
                    left + 1, bottom + 3, right - 1, top - 3
                ).split()
        return words


async def test_total_highlights_every_row_of_the_cited_page(client, ask_about_rows):
    rows = [EXPENSES[0], *(["Rent", amount] for amount in range(100, 200))]

    [citation] = (await ask_about_rows("What is the total?", rows))["citations"]

    preview = (await client.get(f"/files/{citation['fileId']}/preview")).content
    page_text = pdfium.PdfDocument(preview)[0].get_textpage().get_text_range()
    assert await list_highlighted_words(client, citation) == page_text.split()


async def test_filtered_total_highlights_only_included_rows(client, ask_about_rows):
    rows = [*EXPENSES, ["Rent", 80], ["Travel", 80], ["Rent", 910]]

    [citation] = (await ask_about_rows("What is the total for travel?", rows))["citations"]

    expected_words = ["Travel", "120.5", "Travel", "80", "Travel", "80"]
    assert await list_highlighted_words(client, citation) == expected_words


@pytest.mark.parametrize(
    ("question", "expected_snippet"),
    [
        ("What is the total?", "Category Amount\nRent 900\nTravel 120.5\nTravel 80"),
        ("What is the total for travel?", "Travel 120.5\nTravel 80"),
    ],
)
async def test_snippet_is_limited_to_leading_adjacent_rows(
    ask_about_rows, question, expected_snippet
):
    rows = [*EXPENSES, ["Rent", 910], ["Travel", 60]]

    [citation] = (await ask_about_rows(question, rows))["citations"]

    assert citation["snippet"] == expected_snippet


async def test_maximum_cites_the_page_of_its_row(ask_about_rows):
    rows = [*EXPENSES, *[["Rent", 900]] * 60, ["Rent", 9_000]]

    [citation] = (await ask_about_rows("What is the maximum?", rows))["citations"]

    assert (citation["page"], citation["snippet"]) == (2, "Rent 9000")


async def test_calculation_covers_pages_that_did_not_fit(context, ask_about_rows):
    context.settings.model_context_tokens = 8_192

    answer = await ask_about_rows("What is the total?", EXPENSES + [["Rent", 1234.56]] * 1_000)

    assert answer["coverage"]["usedPageCount"] == answer["coverage"]["totalPageCount"] > 1


async def test_spreadsheet_in_a_hub_is_calculated(client, run_tasks, hub_chat):
    await client.upload_file("Expenses.xlsx", build_xlsx(EXPENSES), hub_chat["hubId"])
    await run_tasks()

    answer = await ask_question(client, hub_chat["id"], "Total amount of the travel expenses?")

    assert "**200.50**" in answer["text"]


@pytest.mark.parametrize(
    "arguments",
    [
        {"spreadsheet": 1, "operation": "sum", "column": "Unknown"},
        {"spreadsheet": 7, "operation": "sum", "column": "Amount"},
        {"spreadsheet": 1, "operation": "median", "column": "Amount"},
    ],
)
async def test_invalid_tool_call_is_reported_to_the_model(model, ask_about_rows, arguments):
    model.add_tool_call(**arguments)

    answer = await ask_about_rows("What is the total?", EXPENSES)

    [(_, result)] = model.last_prompt.calculations
    assert (list(result), answer["state"]) == (["error"], "complete")


async def test_endless_tool_calls_fail_the_answer(model, ask_about_rows):
    for _ in range(20):
        model.add_tool_call(spreadsheet=1, operation="count")

    answer = await ask_about_rows("How many rows?", EXPENSES)

    assert answer["errorCode"] == "model_failed"
    assert "tools" not in model.answer_requests[-1]


async def test_tables_are_loaded_outside_the_default_executor(ask_about_rows, monkeypatch):
    thread_names = []

    def record_thread_name(workbook):
        thread_names.append(threading.current_thread().name)
        return []

    monkeypatch.setattr("kastl.assistant.tables.cache.load_tables", record_thread_name)

    await ask_about_rows("What is the total?", EXPENSES)

    [thread_name] = thread_names
    assert thread_name.startswith("parser")
