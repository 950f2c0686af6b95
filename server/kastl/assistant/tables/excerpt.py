"""Finding the rows of a table in the text of the spreadsheet's preview."""

import re
from bisect import bisect_left
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property
from itertools import takewhile

from kastl.assistant.support import MAX_SNIPPET_LENGTH
from kastl.assistant.tables.cells import format_cell
from kastl.assistant.tables.table import RowSample, Table
from kastl.documents.content import PASSAGE_SEPARATOR
from kastl.search.snippets import split_long_span

TOKEN_PATTERN = re.compile(r"([0-9]+(?:\.[0-9]+)?)|([^\W\d]+)")
# Titles, wrapped cells and hidden rows move a row away from its expected line.
MAX_LINE_DISTANCE = 500
MIN_TOKEN_SHARE = 0.5
MAX_SNIPPET_LINE_COUNT = 4


@dataclass
class Line:
    page: int
    text: str

    @cached_property
    def tokens(self) -> set[str | float]:
        return extract_tokens(self.text)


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
        matches = tokens & lines[index].tokens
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


def locate_rows(lines: Sequence[Line], tables: Sequence[Table], sample: RowSample) -> list[int]:
    """Return the line indexes of the rows of `sample` that are on the page of its first row.

    The header is included if it directly precedes them, or if the first row is not found.
    """
    table, column, rows = sample
    header_index, first_row_index = locate_table(lines, tables, table)
    indexes = [] if header_index is None else [header_index]
    row_numbers = sorted(list_row_numbers(table))
    for row in rows:
        row_offset = bisect_left(row_numbers, row.number)
        index = find_line(
            lines,
            " ".join(map(format_cell, row.cells.values())),
            min_index=indexes[-1] + 1 if indexes else 0,
            expected_index=first_row_index + row_offset,
            required_text=format_cell(row.cells[column.number]) if column else "",
        )
        if index is None:
            if row is rows[0]:
                break
            continue
        is_on_same_page = bool(indexes) and lines[indexes[-1]].page == lines[index].page
        if row is rows[0] and not (is_on_same_page and indexes == [index - 1]):
            indexes = []
        elif not is_on_same_page:
            break
        indexes.append(index)
        first_row_index = index - row_offset
    return indexes


def quote_rows(
    page_texts: Sequence[str], tables: Sequence[Table], sample: RowSample
) -> tuple[int, str]:
    """Return a page and its verbatim lines for `sample`. Adjacent lines form one passage."""
    if sample.table.is_hidden:
        return 1, ""
    lines = [
        Line(page, text)
        for page, page_text in enumerate(page_texts, start=1)
        for text in page_text.split("\n")
    ]
    indexes = locate_rows(lines, tables, sample)
    text = "".join(
        ("\n" if index - 1 in indexes else PASSAGE_SEPARATOR) + lines[index].text
        for index in indexes
    )
    return lines[indexes[0]].page if indexes else 1, text.removeprefix(PASSAGE_SEPARATOR)


def shorten_quoted_rows(text: str) -> str:
    """Return the start of the first passage of a result of `quote_rows`."""
    first_passage = text.partition(PASSAGE_SEPARATOR)[0]
    text = "\n".join(first_passage.split("\n")[:MAX_SNIPPET_LINE_COUNT])
    start, end = next(split_long_span(text, (0, len(text)), MAX_SNIPPET_LENGTH), (0, 0))
    return text[start:end]
