"""Detection of total and subtotal rows.

No single signal is reliable: a supplier can be named "Total", and 30 can follow 10 and 20. A row
is excluded when two signals agree, and reported as suspected when there is only one.
"""

import re
from collections import defaultdict
from decimal import Decimal
from enum import Enum, auto
from functools import cache
from itertools import takewhile
from statistics import median_high
from typing import NamedTuple

from kastl.assistant.tables.cells import (
    CellType,
    format_cell,
    infer_notation,
    interpret_amount,
    select_interpretation,
)
from kastl.assistant.tables.table import Column, Row

STRONG_KEYWORD_PATTERN = re.compile(
    r"\b((zwischen|gesamt|end|teil|monats|quartals|jahres)?summen?|(ins)?gesamt(betrag)?"
    r"|(gesamt|teil)?ergebnis|übertrag|durchschnitt|mittelwert"
    r"|(grand |sub-?)?totals?|sum|average)\b:?",
    re.IGNORECASE,
)
# The additional keywords also occur in data, as in "Versicherungssumme" and "Gesamtschule".
KEYWORD_PATTERN = re.compile(
    rf"{STRONG_KEYWORD_PATTERN.pattern}|(summen?|saldo)\b|\bgesamt|\bbalance\b"
    r"|^(netto|brutto|(netto|brutto|end|rechnungs)betrag|(net|gross)( amount)?):?$",
    re.IGNORECASE,
)
TAX_LABEL_PATTERN = re.compile(
    r"(zzgl|inkl|davon|plus|incl)?[\W\d]*(ust|mwst|(umsatz|mehrwert)steuer|vat|tax)[\W\d]*",
    re.IGNORECASE,
)
MAX_ROUNDING_ERROR = Decimal("0.005")
LINE_NUMBER_PREFIX = [1, 2, 3, 4]


class ParsedRow(NamedTuple):
    # The numbers by column number, and the text of all other cells.
    values: dict[int, Decimal]
    labels: list[str]
    has_keyword: bool

    @property
    def has_tax_label(self) -> bool:
        return any(map(TAX_LABEL_PATTERN.fullmatch, self.labels))


class RowRole(Enum):
    DATA = auto()
    SUSPECTED_TOTAL = auto()
    TOTAL = auto()


class ColumnSum:
    """The sum of one column over the data rows that were added so far."""

    def __init__(self) -> None:
        self._sum = Decimal(0)
        self._value_count = 0
        # The sum and the value count at each section start, by that sum in cents.
        self._section_starts = {0: (self._sum, 0)}

    def count_summands(self, total: Decimal) -> int:
        """Return how many values since a section start add up to `total` to the cent, or 0."""
        expected_sum = self._sum - total
        expected_cents = round(expected_sum * 100)
        for cents in (expected_cents, expected_cents - 1, expected_cents + 1):
            if cents in self._section_starts:
                start_sum, start_count = self._section_starts[cents]
                if abs(start_sum - expected_sum) <= MAX_ROUNDING_ERROR:
                    return self._value_count - start_count
        return 0

    def add_value(self, value: Decimal) -> None:
        self._sum += value
        self._value_count += 1

    def start_section(self) -> None:
        self._section_starts.setdefault(round(self._sum * 100), (self._sum, self._value_count))


class RunningSums:
    def __init__(self) -> None:
        self._sums_by_column: defaultdict[int, ColumnSum] = defaultdict(ColumnSum)

    def count_summands(self, row: ParsedRow) -> list[int]:
        """Return one count for each non-zero value of `row`."""
        return [
            self._sums_by_column[number].count_summands(value)
            for number, value in row.values.items()
            if value
        ]

    def add_row(self, row: ParsedRow, *, is_total: bool) -> None:
        if is_total:
            for column_sum in self._sums_by_column.values():
                column_sum.start_section()
        else:
            for number, value in row.values.items():
                self._sums_by_column[number].add_value(value)


def read_numbers(rows: list[Row], column_number: int) -> dict[int, Decimal]:
    """Return the numbers of a column by row number."""
    numbers, text_amounts = {}, {}
    for row in rows:
        cell = row.cells.get(column_number)
        if isinstance(cell, Decimal):
            numbers[row.number] = cell
        elif isinstance(cell, str):
            text_amounts[row.number] = interpret_amount(cell)
    separator = infer_notation(text_amounts.values())
    for row_number, interpretations in text_amounts.items():
        if amount := select_interpretation(interpretations, separator):
            numbers[row_number] = amount.value
    return numbers


def parse_rows(rows: list[Row], columns: list[Column]) -> list[ParsedRow]:
    numbers_by_column = {
        column.number: read_numbers(rows, column.number)
        for column in columns
        if column.cell_type is CellType.NUMBER
    }
    # Line number 3 is not the sum of the line numbers 1 and 2.
    line_number_columns = {
        number
        for number in numbers_by_column
        if [row.cells.get(number) for row in rows[: len(LINE_NUMBER_PREFIX)]] == LINE_NUMBER_PREFIX
    }
    search_keyword = cache(KEYWORD_PATTERN.search)

    def parse_row(row: Row) -> ParsedRow:
        values, labels = {}, []
        for number, cell in row.cells.items():
            if row.number not in numbers_by_column.get(number, ()):
                labels.append(format_cell(cell))
            elif number not in line_number_columns:
                values[number] = numbers_by_column[number][row.number]
        return ParsedRow(values, labels, any(map(search_keyword, labels)))

    return list(map(parse_row, rows))


def find_leading_totals(rows: list[ParsedRow]) -> set[int]:
    """Return the indexes of the rows with a keyword that equal a sum of the rows below them."""
    first_index = next((index for index, row in enumerate(rows) if row.has_keyword), len(rows))
    sums = RunningSums()
    indexes = set()
    for index in reversed(range(first_index, len(rows))):
        row = rows[index]
        if row.has_keyword and any(count > 1 for count in sums.count_summands(row)):
            indexes.add(index)
        sums.add_row(row, is_total=row.has_keyword)
    return indexes


def find_tax_footer(rows: list[ParsedRow]) -> list[ParsedRow]:
    """Return the last rows if they have labels such as "Netto", "USt 20%" and "Brutto"."""
    footer = list(
        takewhile(lambda row: row.has_keyword or row.has_tax_label or not row.values, rows[::-1])
    )
    return footer[::-1] if any(row.has_tax_label for row in footer) else []


def classify_row(row: ParsedRow, summand_counts: list[int], typical_label_count: int) -> RowRole:
    lacks_labels = len(row.labels) < min(typical_label_count, 2)
    if row.has_keyword and any(map(STRONG_KEYWORD_PATTERN.search, row.labels)):
        label = " ".join(row.labels)
        # "Total" is also a company name.
        is_unambiguous = STRONG_KEYWORD_PATTERN.fullmatch(label) and label.lower() != "total"
        if is_unambiguous or lacks_labels or (summand_counts and all(summand_counts)):
            return RowRole.TOTAL
    sum_matches = [count > 1 for count in summand_counts]
    if row.has_keyword:
        return RowRole.TOTAL if any(sum_matches) else RowRole.SUSPECTED_TOTAL
    if any(sum_matches) and all(sum_matches):
        return RowRole.TOTAL if lacks_labels else RowRole.SUSPECTED_TOTAL
    if lacks_labels and (any(sum_matches) or not row.labels):
        return RowRole.SUSPECTED_TOTAL
    return RowRole.DATA


def classify_rows(rows: list[ParsedRow], typical_label_count: int) -> list[RowRole]:
    leading_total_indexes = find_leading_totals(rows)
    footer = find_tax_footer(rows)
    sums = RunningSums()
    roles: list[RowRole] = []
    for index, row in enumerate(rows):
        # The items add up to either the net or the gross amount.
        if index == len(rows) - len(footer) and any(
            footer_row.has_keyword and any(sums.count_summands(footer_row)) for footer_row in footer
        ):
            return roles + [RowRole.TOTAL if row.values else RowRole.DATA for row in footer]
        if index in leading_total_indexes:
            role = RowRole.TOTAL
        else:
            role = classify_row(row, sums.count_summands(row), typical_label_count)
        sums.add_row(row, is_total=role is RowRole.TOTAL)
        roles.append(role)
    return roles


def separate_total_rows(
    rows: list[Row], columns: list[Column]
) -> tuple[list[Row], list[Row], list[Row]]:
    """Return the data rows, the total rows, and the data rows that are suspected totals."""
    numeric_columns = {column.number for column in columns if column.cell_type is CellType.NUMBER}
    label_counts = [len(row.cells.keys() - numeric_columns) for row in rows]
    roles = classify_rows(parse_rows(rows, columns), median_high(label_counts or [0]))
    classified_rows = list(zip(rows, roles, strict=True))
    return (
        [row for row, role in classified_rows if role is not RowRole.TOTAL],
        [row for row, role in classified_rows if role is RowRole.TOTAL],
        [row for row, role in classified_rows if role is RowRole.SUSPECTED_TOTAL],
    )
