"""Finding the rows of a table in the text of the spreadsheet's preview."""

import re
from collections.abc import Sequence
from itertools import takewhile
from typing import NamedTuple

from kastl.assistant.tables.cells import format_cell
from kastl.assistant.tables.table import RowSample, Table

TOKEN_PATTERN = re.compile(r"([0-9]+(?:\.[0-9]+)?)|([^\W\d]+)")
# Titles, wrapped cells and hidden rows move a row away from its expected line.
MAX_LINE_DISTANCE = 500
MIN_TOKEN_SHARE = 0.5


class Line(NamedTuple):
    page: int
    text: str


def extract_tokens(text: str) -> set[str | float]:
    """Return the words and the numbers, so that `1234.5` equals its displayed form `1,234.50`."""
    matches = TOKEN_PATTERN.findall(text.replace(",", ""))
    return {word or round(float(number), 2) for number, word in matches}


def find_line(
    lines: Sequence[Line],
    text: str,
    *,
    min_index: int,
    expected_index: int,
    required_text: str = "",
) -> int | None:
    """Return the index of the line that best matches `text`, the nearest one among equals."""
    tokens, required_tokens = extract_tokens(text), extract_tokens(required_text)
    indexes = range(
        max(min_index, min(expected_index, len(lines)) - MAX_LINE_DISTANCE),
        min(expected_index + MAX_LINE_DISTANCE, len(lines)),
    )
    scores = {}
    for index in indexes:
        matches = tokens & extract_tokens(lines[index].text)
        if matches >= required_tokens and len(matches) > MIN_TOKEN_SHARE * len(tokens):
            scores[index] = (len(matches), -abs(index - expected_index))
    return max(scores, key=lambda index: scores[index], default=None)


def list_row_numbers(table: Table) -> list[int]:
    return [row.number for row in (*table.rows, *table.total_rows, *table.repeated_header_rows)]


def locate_table(
    lines: Sequence[Line], tables: Sequence[Table], target: Table
) -> tuple[int | None, int]:
    """Return the line indexes of the header and the first row. Tables can have equal headers."""
    earlier_tables = takewhile(lambda table: table is not target, tables)
    min_index = expected_index = 0
    for table in [*(table for table in earlier_tables if not table.is_hidden), target]:
        header = " ".join(column.name for column in table.columns)
        header_index = find_line(lines, header, min_index=min_index, expected_index=expected_index)
        if header_index is not None:
            min_index = expected_index = header_index + 1
        first_row_index = expected_index
        expected_index += len(list_row_numbers(table))
    return header_index, first_row_index


def quote_rows(
    page_texts: Sequence[str], tables: Sequence[Table], sample: RowSample
) -> tuple[int, str]:
    """Return a page and its verbatim lines for the leading rows of `sample` that are adjacent.

    The header is included if it directly precedes them, or if the first row is not found.
    """
    table, column, rows = sample
    if table.is_hidden:
        return 1, ""
    lines = [
        Line(page, text)
        for page, page_text in enumerate(page_texts, start=1)
        for text in page_text.split("\n")
    ]
    header_index, first_row_index = locate_table(lines, tables, table)
    indexes = [] if header_index is None else [header_index]
    row_numbers = list_row_numbers(table)
    for row in rows:
        index = find_line(
            lines,
            " ".join(map(format_cell, row.cells.values())),
            min_index=indexes[-1] + 1 if indexes else 0,
            expected_index=first_row_index + sum(number < row.number for number in row_numbers),
            required_text=format_cell(row.cells[column.number]) if column else "",
        )
        if index is None:
            break
        if indexes[-1:] == [index - 1] and lines[index - 1].page == lines[index].page:
            indexes.append(index)
        elif row is rows[0]:
            indexes = [index]
    page = lines[indexes[0]].page if indexes else 1
    return page, "\n".join(lines[index].text for index in indexes)
