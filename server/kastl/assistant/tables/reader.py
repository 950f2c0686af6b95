"""Reading an XLSX workbook within fixed limits.

Formulas are read from their cached values. The document pipeline stores a workbook that has
them, and converts other spreadsheet formats to XLSX.
"""

import time
from collections.abc import Iterator
from contextlib import closing
from datetime import date, datetime
from decimal import Decimal
from io import BytesIO
from zipfile import ZipFile

from openpyxl import load_workbook

from kastl.assistant.tables.cells import CellValue
from kastl.assistant.tables.layout import detect_tables
from kastl.assistant.tables.schemas import TableError
from kastl.assistant.tables.table import Row, Table

MAX_UNPACKED_SIZE_BYTES = 128 * 1024 * 1024
# Worksheets are streamed and media is skipped, but openpyxl holds any other part in memory.
MAX_BUFFERED_PART_SIZE_BYTES = 16 * 1024 * 1024
UNBUFFERED_PART_PREFIXES = ("xl/worksheets/", "xl/media/", "xl/pivotCache/", "xl/calcChain")
MAX_CELL_COUNT = 1_000_000
READ_TIMEOUT_SECONDS = 60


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


def check_unpacked_size(workbook: bytes) -> None:
    with ZipFile(BytesIO(workbook)) as archive:
        parts = archive.infolist()
    if sum(part.file_size for part in parts) > MAX_UNPACKED_SIZE_BYTES or any(
        part.file_size > MAX_BUFFERED_PART_SIZE_BYTES
        for part in parts
        if not part.filename.startswith(UNBUFFERED_PART_PREFIXES)
    ):
        raise TableError("workbook exceeds the limit for its unpacked size")


def read_sheets(content: bytes) -> Iterator[tuple[str, list[Row]]]:
    """Yield the name and the non-empty rows of each worksheet."""
    deadline = time.monotonic() + READ_TIMEOUT_SECONDS
    cell_count = 0
    check_unpacked_size(content)
    workbook = load_workbook(BytesIO(content), read_only=True, data_only=True, keep_links=False)
    with closing(workbook):
        for sheet in workbook.worksheets:
            # Some writers declare too small a range, at which openpyxl would stop reading.
            sheet.reset_dimensions()
            rows = []
            for row_number, values in enumerate(sheet.iter_rows(values_only=True), start=1):
                if time.monotonic() > deadline:
                    raise TableError(f"reading the workbook exceeded {READ_TIMEOUT_SECONDS} s")
                cells = {
                    column_number: cell
                    for column_number, value in enumerate(values, start=1)
                    if value is not None and (cell := convert_cell(value)) != ""
                }
                cell_count += len(cells)
                if cell_count > MAX_CELL_COUNT:
                    raise TableError(f"workbook has more than {MAX_CELL_COUNT} cells")
                if cells:
                    rows.append(Row(row_number, cells))
            yield sheet.title, rows


def load_tables(workbook: bytes) -> list[Table]:
    try:
        sheets = list(read_sheets(workbook))
    except TableError:
        raise
    except Exception as error:
        # openpyxl has no base exception: malformed XML raises a dozen built-in types.
        raise TableError("file is not a readable XLSX workbook") from error
    return [table for sheet_name, rows in sheets for table in detect_tables(sheet_name, rows)]
