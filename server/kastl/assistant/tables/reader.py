"""Reading the tables of an XLSX workbook within fixed limits.

The document pipeline converts other spreadsheet formats to XLSX, stores a result for every
formula, and limits the size and the cell count.
"""

from kastl.assistant.tables.layout import detect_tables
from kastl.assistant.tables.schemas import TableError
from kastl.assistant.tables.table import Row, Table
from kastl.assistant.tables.xlsx import WorkbookReader
from kastl.documents.errors import ProcessingError
from kastl.documents.limits import MAX_CHARACTER_COUNT
from kastl.documents.parser_process import run_parser
from kastl.drive.models import SkipReason


def count_characters(rows: list[Row]) -> int:
    return sum(len(cell) for row in rows for cell in row.cells.values() if isinstance(cell, str))


def parse_tables(workbook: bytes) -> list[Table]:
    reader = WorkbookReader(workbook)
    tables = []
    character_count = 0
    for sheet_name, rows in reader.read_sheets():
        character_count += count_characters(rows)
        if character_count > MAX_CHARACTER_COUNT:
            raise ProcessingError(
                SkipReason.TOO_LARGE, f"{character_count=} exceeds {MAX_CHARACTER_COUNT}"
            )
        for table in detect_tables(sheet_name, rows):
            table.is_hidden = sheet_name in reader.hidden_sheet_names
            tables.append(table)
    return tables


def load_tables(workbook: bytes) -> list[Table]:
    """Parse `workbook` in a child process, under its timeout and memory limit. Blocks."""
    try:
        return run_parser(parse_tables, workbook)
    except ProcessingError as error:
        raise TableError(f"workbook is unreadable ({error.reason}): {error.message}") from error
