"""The rows that an aggregation covers, with a record of each row that it leaves out."""

import operator
import re
from collections.abc import Callable, Mapping
from datetime import date
from decimal import Decimal
from statistics import median_high
from typing import Any

from kastl.assistant.tables.cells import (
    CellType,
    CellValue,
    NotationT,
    ValueT,
    compute_text_key,
    infer_notation,
    interpret_amount,
    interpret_date,
    is_ambiguous,
    select_interpretation,
)
from kastl.assistant.tables.description import MAX_COLUMN_COUNT, describe_row
from kastl.assistant.tables.layout import is_text_row
from kastl.assistant.tables.numbers import Amount
from kastl.assistant.tables.schemas import AggregateArguments, ExcludedRows, RowFilter, TableError
from kastl.assistant.tables.table import Column, Row, Table

MAX_EXAMPLE_COUNT = 12
COMPARISONS: dict[str, Callable[[Any, Any], bool]] = {
    "eq": operator.eq,
    "ne": operator.ne,
    "gt": operator.gt,
    "gte": operator.ge,
    "lt": operator.lt,
    "lte": operator.le,
    "contains": operator.contains,
}
FILTER_NUMBER_PATTERN = re.compile(r"-?[0-9]+(\.[0-9]+)?")
FILTER_DATE_PATTERN = re.compile(r"[0-9]{4}(-[0-9]{2}){0,2}")


def find_column(table: Table, name: str) -> Column | None:
    key = compute_text_key(name)
    return next((column for column in table.columns if compute_text_key(column.name) == key), None)


def get_column(table: Table, name: str) -> Column:
    column = find_column(table, name)
    if column is None:
        names = [column.name for column in table.columns[:MAX_COLUMN_COUNT]]
        raise TableError(f"column={name!r} is not one of {names}")
    return column


class RowSelection:
    """Each `read_…` method returns values by row number and drops the rows that have none."""

    def __init__(self, table: Table, arguments: AggregateArguments) -> None:
        self._table = table
        self._arguments = arguments
        self.rows = table.rows
        self.excluded_rows: list[ExcludedRows] = []
        self.notes: list[str] = []
        self._record_exclusion("total or subtotal row", table.total_rows)
        self._record_exclusion("repeated header", table.repeated_header_rows)

    def _record_exclusion(self, reason: str, rows: list[Row]) -> None:
        if rows:
            examples = [describe_row(row) for row in rows[:MAX_EXAMPLE_COUNT]]
            self.excluded_rows.append(
                ExcludedRows(reason=reason, row_count=len(rows), examples=examples)
            )

    def _exclude_rows(self, reason: str, predicate: Callable[[Row], bool]) -> None:
        if excluded_rows := list(filter(predicate, self.rows)):
            self._record_exclusion(reason, excluded_rows)
            self.rows = [row for row in self.rows if not predicate(row)]

    def exclude_caption_rows(self) -> None:
        """Drop section titles, units and footnotes, which a row count would otherwise include."""
        typical_width = median_high(len(row.cells) for row in self._table.rows)
        self._exclude_rows(
            "caption or note without data",
            lambda row: (
                typical_width > 2 and len(row.cells) * 2 <= typical_width and is_text_row(row)
            ),
        )

    def read_cells(self, column: Column) -> dict[int, CellValue]:
        self._exclude_rows(f"{column.name} is empty", lambda row: column.number not in row.cells)
        return {row.number: row.cells[column.number] for row in self.rows}

    def _read_values(
        self,
        column: Column,
        cell_type: CellType,
        interpret: Callable[[CellValue], Mapping[NotationT, ValueT]],
        argument_name: str,
    ) -> dict[int, ValueT]:
        cells = (row.cells.get(column.number) for row in self._table.rows)
        # Only text depends on the notation.
        texts: set[CellValue] = {cell for cell in cells if isinstance(cell, str)}
        interpretations_by_text = {text: interpret(text) for text in texts}
        inferred_notation = infer_notation(interpretations_by_text.values())
        notation = inferred_notation or getattr(self._arguments, argument_name)
        values = {}
        ambiguous_cells = []
        for row_number, cell in self.read_cells(column).items():
            is_text = isinstance(cell, str)
            interpretations = interpretations_by_text[cell] if is_text else interpret(cell)
            if is_text and inferred_notation is None and is_ambiguous(interpretations):
                ambiguous_cells.append(f"{column.format_address(row_number)}={cell!r}")
            if (value := select_interpretation(interpretations, notation)) is not None:
                values[row_number] = value
        if ambiguous_cells:
            problem = f"ambiguous {cell_type} in {', '.join(ambiguous_cells[:MAX_EXAMPLE_COUNT])}"
            if notation is None:
                raise TableError(
                    f"{problem}: ask the user, or set {argument_name} and state that assumption"
                )
            self.notes.append(f"{problem}: assumed {argument_name}={notation!r}")
        self._exclude_rows(
            f"{column.name} is not a {cell_type}", lambda row: row.number not in values
        )
        return values

    def read_amounts(self, column: Column) -> dict[int, Amount]:
        amounts = self._read_values(column, CellType.NUMBER, interpret_amount, "decimal_separator")
        for row in self.rows:
            if currency := row.currencies.get(column.number):
                amounts[row.number] = Amount(amounts[row.number].value, currency)
        return amounts

    def read_dates(self, column: Column) -> dict[int, date]:
        return self._read_values(column, CellType.DATE, interpret_date, "date_order")

    def _read_operands(
        self, column: Column, row_filter: RowFilter
    ) -> tuple[Mapping[int, object], object]:
        """Return the left operand of each row and the right operand."""
        operand = row_filter.value.strip()
        if column.cell_type is CellType.DATE:
            if not FILTER_DATE_PATTERN.fullmatch(operand):
                raise TableError(f"filter value={operand!r} is not YYYY, YYYY-MM or YYYY-MM-DD")
            dates = self.read_dates(column)
            return {key: day.isoformat()[: len(operand)] for key, day in dates.items()}, operand
        is_ordering = row_filter.operator in ("gt", "gte", "lt", "lte")
        is_numeric = column.cell_type is CellType.NUMBER and row_filter.operator != "contains"
        if (is_ordering or is_numeric) and FILTER_NUMBER_PATTERN.fullmatch(operand):
            amounts = self.read_amounts(column)
            return {key: amount.value for key, amount in amounts.items()}, Decimal(operand)
        if is_ordering or (is_numeric and interpret_amount(operand)):
            raise TableError(f"filter value={operand!r} is not a plain number such as 1234.5")
        if row_filter.operator != "ne":
            self.read_cells(column)
        keys = {
            row.number: compute_text_key(row.format_with_currency(column.number))
            for row in self.rows
        }
        return keys, compute_text_key(operand)

    def apply_filter(self, row_filter: RowFilter) -> None:
        column = get_column(self._table, row_filter.column)
        if row_filter.operator in ("empty", "not_empty"):
            is_required = row_filter.operator == "not_empty"
            self.rows = [row for row in self.rows if (column.number in row.cells) == is_required]
            return
        values, operand = self._read_operands(column, row_filter)
        compare = COMPARISONS[row_filter.operator]
        self.rows = [row for row in self.rows if compare(values[row.number], operand)]
