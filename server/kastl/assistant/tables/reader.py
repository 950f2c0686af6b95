"""Reading an XLSX workbook within fixed limits.

Formulas are read from their cached values. The document pipeline stores a workbook that has
them, converts other spreadsheet formats to XLSX, and limits the size and the cell count.
"""

from collections.abc import Iterable, Iterator
from contextlib import closing
from datetime import date, datetime
from decimal import Decimal
from io import BytesIO

from openpyxl import load_workbook
from openpyxl.cell import Cell, MergedCell

from kastl.assistant.tables.cells import CellValue
from kastl.assistant.tables.layout import detect_tables
from kastl.assistant.tables.numbers import parse_format_currency
from kastl.assistant.tables.schemas import TableError
from kastl.assistant.tables.table import Row, Table
from kastl.documents.errors import ProcessingError
from kastl.documents.limits import MAX_CHARACTER_COUNT
from kastl.documents.parser_process import run_parser
from kastl.drive.models import SkipReason


def convert_cell(value: object) -> CellValue:
    """Return the empty string for a blank cell."""
    match value:
        case bool():
            return str(value).upper()
        case int():
            return Decimal(value)
        case float():
            # Spreadsheets display 15 significant digits; the rest is binary rounding error.
            return Decimal(f"{value:.15g}")
        case datetime():
            return value.date()
        case date():
            return value
        case _:
            return " ".join(str(value).split())


def read_row(row_number: int, sheet_cells: Iterable[Cell | MergedCell]) -> Row:
    row = Row(row_number, cells={}, currencies={})
    for column_number, sheet_cell in enumerate(sheet_cells, start=1):
        if sheet_cell.value is None or (value := convert_cell(sheet_cell.value)) == "":
            continue
        row.cells[column_number] = value
        if isinstance(value, Decimal) and (unit := parse_format_currency(sheet_cell.number_format)):
            row.currencies[column_number] = unit
    return row


def read_sheets(content: bytes) -> Iterator[tuple[str, list[Row]]]:
    """Yield the name and the non-empty rows of each worksheet."""
    character_count = 0
    workbook = load_workbook(BytesIO(content), read_only=True, data_only=True, keep_links=False)
    with closing(workbook):
        for sheet in workbook.worksheets:
            # Some writers declare too small a range, at which openpyxl would stop reading.
            sheet.reset_dimensions()
            rows = []
            for row_number, sheet_cells in enumerate(sheet.iter_rows(), start=1):
                row = read_row(row_number, sheet_cells)
                character_count += sum(
                    len(cell) for cell in row.cells.values() if isinstance(cell, str)
                )
                if character_count > MAX_CHARACTER_COUNT:
                    raise ProcessingError(
                        SkipReason.TOO_LARGE, f"{character_count=} exceeds {MAX_CHARACTER_COUNT}"
                    )
                if row.cells:
                    rows.append(row)
            yield sheet.title, rows


def parse_tables(workbook: bytes) -> list[Table]:
    sheets = read_sheets(workbook)
    return [table for sheet_name, rows in sheets for table in detect_tables(sheet_name, rows)]


def load_tables(workbook: bytes) -> list[Table]:
    """Parse `workbook` in a child process, under its timeout and memory limit. Blocks."""
    try:
        return run_parser(parse_tables, workbook)
    except ProcessingError as error:
        raise TableError(f"workbook is unreadable ({error.reason}): {error.message}") from error
