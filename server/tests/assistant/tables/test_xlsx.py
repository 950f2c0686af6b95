import weakref
from datetime import date, datetime, time, timedelta
from decimal import Decimal
from io import BytesIO

import pytest
from openpyxl.cell.rich_text import CellRichText, TextBlock
from openpyxl.cell.text import InlineFont
from openpyxl.utils.datetime import MAC_EPOCH
from xlsxwriter import Workbook

from dev.samples.office import build_xlsx, create_workbook, serialize_office_file
from kastl.assistant.tables.xlsx import WorkbookReader


def read_cells(content):
    [(_, rows)] = WorkbookReader(content).read_sheets()
    return {row.number: row.cells for row in rows}


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        (-12, Decimal(-12)),
        (1.1 * 3, Decimal("3.3")),
        (True, "TRUE"),
        (" Miete\n März ", "Miete März"),
        ("#DIV/0!", "#DIV/0!"),
        (CellRichText("Miete ", TextBlock(InlineFont(b=True), "März")), "Miete März"),
        (datetime.combine(date(2026, 3, 1), time(23, 59)), date(2026, 3, 1)),
        (time(8, 30), "08:30:00"),
        (timedelta(hours=2), "2:00:00"),
    ],
)
def test_cell_value_is_converted(value, expected):
    assert read_cells(build_xlsx([[value]])) == {1: {1: expected}}


@pytest.mark.parametrize(("attribute", "value"), [("epoch", MAC_EPOCH), ("iso_dates", True)])
def test_date_is_read_in_another_date_system(attribute, value):
    workbook = create_workbook([[date(2026, 3, 1)]])
    setattr(workbook, attribute, value)

    assert read_cells(serialize_office_file(workbook)) == {1: {1: date(2026, 3, 1)}}


def test_blank_cells_and_rows_are_omitted():
    assert read_cells(build_xlsx([[" "], [None, 0]])) == {2: {2: 0}}


def test_shared_strings_are_resolved():
    output = BytesIO()
    with Workbook(output, {"in_memory": True}) as workbook:
        workbook.add_worksheet().write_row("A1", ["Miete", "Strom", "Miete"])

    assert read_cells(output.getvalue()) == {1: {1: "Miete", 2: "Strom", 3: "Miete"}}


def test_reader_is_released_without_a_garbage_collection():
    reader = WorkbookReader(build_xlsx([["Miete"]]))
    list(reader.read_sheets())
    reference = weakref.ref(reader)

    del reader

    assert reference() is None
