"""The in-memory form of a table."""

from dataclasses import dataclass
from typing import NamedTuple

from openpyxl.utils import get_column_letter

from kastl.assistant.tables.cells import CellType, CellValue, format_cell


class Row(NamedTuple):
    """The non-empty cells by column number. Row and column numbers start at 1, as in the sheet."""

    number: int
    cells: dict[int, CellValue]
    # The currency that the number format of a numeric cell displays.
    currencies: dict[int, str]

    def format_with_currency(self, column_number: int) -> str:
        text = format_cell(self.cells.get(column_number, ""))
        return f"{text} {self.currencies.get(column_number, '')}".rstrip()


@dataclass(frozen=True)
class Column:
    number: int
    name: str
    cell_type: CellType

    def format_address(self, row_number: int) -> str:
        return f"{get_column_letter(self.number)}{row_number}"


@dataclass
class Table:
    name: str
    sheet_name: str
    columns: list[Column]
    rows: list[Row]
    total_rows: list[Row]
    repeated_header_rows: list[Row]
    # Members of `rows` that resemble a total, without enough evidence to exclude them.
    suspected_total_rows: list[Row]
    # The first of `rows`, if the table has no header and the row's numbers can be years.
    suspected_header_rows: list[Row]
    # The preview omits a hidden sheet.
    is_hidden: bool = False

    @property
    def cell_range(self) -> str:
        return self.format_range(self.columns[0], self.columns[-1])

    def format_range(self, first_column: Column, last_column: Column) -> str:
        start = first_column.format_address(self.rows[0].number)
        return f"{start}:{last_column.format_address(self.rows[-1].number)}"


class RowSample(NamedTuple):
    """Some of the rows that went into an aggregation of `column`."""

    table: Table
    column: Column | None
    rows: list[Row]
