import json

import pytest

from kastl.assistant.tables.description import describe_tables
from kastl.assistant.tables.reader import load_tables
from kastl.assistant.tables.schemas import TableError

ROWS = [["Name", "Ort", "Betrag"], ["Huber", "Wien", 1], ["Maier", "Graz", 5]]


def list_column_names(table):
    return [column.name for column in table.columns]


@pytest.mark.parametrize(
    "preamble", [[["Bericht"]], [["Bericht"], ["Entwurf"], []], [[], ["Stand:", "1.1.2026"]]]
)
def test_rows_above_the_header_are_skipped(build_workbook, preamble):
    [table] = load_tables(build_workbook(Daten=preamble + ROWS))
    assert (list_column_names(table), len(table.rows)) == (ROWS[0], 2)


def test_header_can_contain_years(build_workbook):
    [table] = load_tables(build_workbook(Daten=[["Posten", 2025, 2026], ["Miete", 2000, 2010]]))
    assert list_column_names(table) == ["Posten", "2025", "2026"]


def test_sheet_without_a_header_keeps_its_first_row(build_workbook):
    [table] = load_tables(build_workbook(Daten=ROWS[1:]))
    assert table.cell_range == "A1:C2"


def test_duplicate_column_names_get_their_letter(build_workbook):
    [table] = load_tables(build_workbook(Daten=[["Betrag", "Betrag"], [1, 2]]))
    assert list_column_names(table) == ["Betrag (A)", "Betrag (B)"]


def test_different_header_starts_a_second_table(build_workbook):
    rows = [*ROWS, [], ["Fahrten"], ["Ziel", "km"], ["Linz", 180]]
    tables = load_tables(build_workbook(Daten=rows))
    assert [table.name for table in tables] == ["Daten!A2:C3", "Daten!A7:B7"]


def test_repeated_header_continues_the_table(build_workbook):
    [table] = load_tables(build_workbook(Daten=[*ROWS, [], *ROWS]))
    assert len(table.rows) == 4


def test_description_lists_columns_with_types_and_samples(build_workbook):
    description = describe_tables(load_tables(build_workbook(Daten=ROWS, Leer=[])))
    assert json.loads(description) == {
        "table": "Daten",
        "range": "A2:C3",
        "row_count": 2,
        "columns": [
            {"name": "Name", "type": "text", "samples": ["Huber", "Maier"]},
            {"name": "Ort", "type": "text", "samples": ["Wien", "Graz"]},
            {"name": "Betrag", "type": "number", "samples": ["1", "5"]},
        ],
    }


def test_truncated_workbook_is_rejected(build_workbook):
    with pytest.raises(TableError, match="corrupted"):
        load_tables(build_workbook(Daten=ROWS)[:500])


@pytest.mark.parametrize("header", [["Posten", 2026], ["Filiale", 2026, 2025]])
def test_column_name_or_consecutive_years_mark_a_header(build_workbook, header):
    [table] = load_tables(build_workbook(Daten=[header, ["Miete", 800]]))
    assert list_column_names(table) == list(map(str, header))


def test_column_named_like_a_placeholder_starts_a_second_table(build_workbook):
    rows = [*ROWS, [], ["Kunde", "Offen"], ["Bauer", 180]]
    assert len(load_tables(build_workbook(Daten=rows))) == 2
