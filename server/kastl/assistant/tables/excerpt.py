"""Finding the rows of a table in the text of the spreadsheet's preview."""

import re
from collections.abc import Sequence
from itertools import takewhile
from typing import NamedTuple

from kastl.assistant.tables.cells import format_cell
from kastl.assistant.tables.table import Row, Table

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


def find_line(lines: Sequence[Line], text: str, expected_index: int) -> int | None:
    """Return the index of the line that best matches `text`, near `expected_index`."""
    tokens = extract_tokens(text)
    start = min(expected_index, len(lines))
    later_indexes = range(start, len(lines))[:MAX_LINE_DISTANCE]
    earlier_indexes = range(start)[::-1][:MAX_LINE_DISTANCE]
    match_counts = {
        index: len(tokens & extract_tokens(lines[index].text))
        for index in (*later_indexes, *earlier_indexes)
    }
    min_count = MIN_TOKEN_SHARE * len(tokens)
    candidates = [index for index, count in match_counts.items() if count > min_count]
    return max(candidates, key=lambda index: match_counts[index], default=None)


def list_row_numbers(table: Table) -> list[int]:
    return [row.number for row in (*table.rows, *table.total_rows, *table.repeated_header_rows)]


def quote_rows(
    page_texts: Sequence[str], tables: Sequence[Table], table: Table, rows: Sequence[Row]
) -> tuple[int, str]:
    """Return a page and its verbatim lines for the leading `rows` that are adjacent on it.

    The header is included if it directly precedes them, or if none of `rows` is found.
    """
    lines = [
        Line(page, text)
        for page, page_text in enumerate(page_texts, start=1)
        for text in page_text.split("\n")
    ]
    earlier_tables = takewhile(lambda other: other is not table, tables)
    start = sum(len(list_row_numbers(other)) for other in earlier_tables)
    header_index = find_line(lines, " ".join(column.name for column in table.columns), start)
    if header_index is not None:
        start = header_index + 1

    indexes: list[int] = [] if header_index is None else [header_index]
    row_numbers = list_row_numbers(table)
    for row in rows:
        expected_index = start + sum(number < row.number for number in row_numbers)
        index = find_line(lines, " ".join(map(format_cell, row.cells.values())), expected_index)
        if index is None:
            break
        if indexes[-1:] == [index - 1] and lines[index - 1].page == lines[index].page:
            indexes.append(index)
        elif row is rows[0]:
            indexes = [index]
    page = lines[indexes[0]].page if indexes else 1
    return page, "\n".join(lines[index].text for index in indexes)
