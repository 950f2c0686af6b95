import pytest

from dev.samples.office import create_workbook, serialize_office_file
from kastl.assistant.tables.aggregation import aggregate_table
from kastl.assistant.tables.excerpt import quote_rows
from kastl.assistant.tables.reader import parse_tables
from kastl.assistant.tables.schemas import AggregateArguments

ROWS = [["Posten", "Name", "Betrag"], ["Miete", "Huber", 900]]
PAGE_TEXT = "Posten Name Betrag\nMiete Huber 900"


def quote_maximum(workbook, page_texts, table_name=None):
    tables = parse_tables(workbook)
    arguments = AggregateArguments(table=table_name, operation="maximum", column="Betrag")
    return quote_rows(page_texts, tables, aggregate_table(tables, arguments).sample)


@pytest.mark.parametrize("month", [1, 2, 12])
def test_each_of_several_equal_sheets_is_quoted_from_its_own_page(build_workbook, month):
    workbook = build_workbook(**{f"M{number}": [["Kosten"], *ROWS] for number in range(1, 13)})

    assert quote_maximum(workbook, [f"Kosten\n{PAGE_TEXT}"] * 12, f"M{month}") == (month, PAGE_TEXT)


def test_hidden_row_is_not_replaced_by_a_similar_one(build_workbook):
    workbook = build_workbook(Belege=[*ROWS, ["Miete", "Huber", 9100]])

    assert quote_maximum(workbook, [PAGE_TEXT]) == (1, "Posten Name Betrag")


def test_row_of_the_next_page_is_not_replaced_by_a_similar_one(build_workbook):
    tables = parse_tables(build_workbook(Belege=[*ROWS, ["Miete", "Gruber", 900], ROWS[1]]))
    row_filter = {"column": "Name", "operator": "eq", "value": "Huber"}
    arguments = AggregateArguments(operation="sum", column="Betrag", filters=[row_filter])
    page_texts = [f"{PAGE_TEXT}\nMiete Gruber 900", "Miete Huber 900"]

    result = quote_rows(page_texts, tables, aggregate_table(tables, arguments).sample)

    assert result == (1, PAGE_TEXT)


@pytest.mark.parametrize(("table_name", "expected"), [("Sheet", (1, "")), ("M1", (1, PAGE_TEXT))])
def test_hidden_sheet_has_no_page(table_name, expected):
    workbook = create_workbook(ROWS)
    for title in ("M1", "M2"):
        workbook.copy_worksheet(workbook["Sheet"]).title = title
    workbook["Sheet"].sheet_state = "hidden"

    assert quote_maximum(serialize_office_file(workbook), [PAGE_TEXT] * 2, table_name) == expected
