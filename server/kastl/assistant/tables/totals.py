"""Detection of total and subtotal rows.

No single signal is reliable: a supplier can be named "Total", and 30 can follow 10 and 20. A row
is excluded when two signals agree, and reported as suspected when there is only one.
"""

import re
from decimal import Decimal
from enum import Enum, auto
from statistics import median_high

from kastl.assistant.tables.cells import (
    CellType,
    format_cell,
    infer_notation,
    interpret_amount,
    select_interpretation,
)
from kastl.assistant.tables.table import Column, Row

TOTAL_KEYWORD_PATTERN = re.compile(
    r"\b((zwischen|gesamt|end|teil|monats|quartals|jahres)?summe|(ins)?gesamt(betrag)?"
    r"|(gesamt|teil)?ergebnis|übertrag|durchschnitt|mittelwert"
    r"|(grand |sub-?)?totals?|sum|average)\b:?",
    re.IGNORECASE,
)


class RunningSum:
    """The sum of one column over the data rows that were added so far."""

    def __init__(self, rows: list[Row], column: Column) -> None:
        self._column_number = column.number
        self._decimal_separator = infer_notation(
            interpret_amount(value)
            for row in rows
            if isinstance(value := row.cells.get(column.number), str)
        )
        self._sum = Decimal(0)
        self._value_count = 0
        # The value count at each section start, by the running sum at that point.
        self._section_starts = {self._sum: 0}

    def read_value(self, row: Row) -> Decimal | None:
        value = row.cells.get(self._column_number)
        if value is None or isinstance(value, Decimal):
            return value
        amount = select_interpretation(interpret_amount(value), self._decimal_separator)
        return amount.value if amount else None

    def count_summands(self, total: Decimal) -> int:
        """Return how many values since a section start add up to `total`, or 0."""
        return self._value_count - self._section_starts.get(self._sum - total, self._value_count)

    def add_value(self, value: Decimal) -> None:
        self._sum += value
        self._value_count += 1

    def start_section(self) -> None:
        self._section_starts.setdefault(self._sum, self._value_count)


class RowRole(Enum):
    DATA = auto()
    SUSPECTED_TOTAL = auto()
    TOTAL = auto()


def classify_row(labels: list[str], summand_counts: list[int], typical_label_count: int) -> RowRole:
    """`labels` are the row's non-numeric cells; `summand_counts` has one entry a number."""
    lacks_labels = len(labels) < min(typical_label_count, 2)
    if any(map(TOTAL_KEYWORD_PATTERN.search, labels)):
        is_keyword_only = len(labels) == 1 and TOTAL_KEYWORD_PATTERN.fullmatch(labels[0])
        is_total = is_keyword_only or lacks_labels or (summand_counts and all(summand_counts))
        return RowRole.TOTAL if is_total else RowRole.SUSPECTED_TOTAL
    sum_matches = [count > 1 for count in summand_counts]
    if any(sum_matches) and all(sum_matches):
        return RowRole.TOTAL if lacks_labels else RowRole.SUSPECTED_TOTAL
    if lacks_labels and (any(sum_matches) or not labels):
        return RowRole.SUSPECTED_TOTAL
    return RowRole.DATA


def separate_total_rows(
    rows: list[Row], columns: list[Column]
) -> tuple[list[Row], list[Row], list[Row]]:
    """Return the data rows, the total rows, and the data rows that are suspected totals."""
    running_sums = {
        column.number: RunningSum(rows, column)
        for column in columns
        if column.cell_type is CellType.NUMBER
    }
    label_counts = [len(row.cells.keys() - running_sums.keys()) for row in rows]
    typical_label_count = median_high(label_counts or [0])
    data_rows: list[Row] = []
    total_rows: list[Row] = []
    suspected_rows: list[Row] = []
    for row in rows:
        values = {
            number: value
            for number in row.cells.keys() & running_sums.keys()
            if (value := running_sums[number].read_value(row)) is not None
        }
        labels = [format_cell(cell) for number, cell in row.cells.items() if number not in values]
        summand_counts = [
            running_sums[number].count_summands(value) for number, value in values.items() if value
        ]
        role = classify_row(labels, summand_counts, typical_label_count)
        if role is RowRole.TOTAL:
            total_rows.append(row)
            for running_sum in running_sums.values():
                running_sum.start_section()
            continue
        if role is RowRole.SUSPECTED_TOTAL:
            suspected_rows.append(row)
        data_rows.append(row)
        for number, value in values.items():
            running_sums[number].add_value(value)
    return data_rows, total_rows, suspected_rows
