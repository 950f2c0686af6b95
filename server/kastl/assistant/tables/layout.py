"""Detection of the tables in a sheet, with their headers and column types."""

import re
from collections import Counter
from itertools import groupby, pairwise
from statistics import median_high, mode

from openpyxl.utils import get_column_letter

from kastl.assistant.tables.cells import (
    CellType,
    CellValue,
    compute_text_key,
    detect_cell_type,
    format_cell,
    interpret_date,
)
from kastl.assistant.tables.description import describe_value
from kastl.assistant.tables.table import Column, Row, Table
from kastl.assistant.tables.totals import separate_total_rows

HEADER_SEARCH_ROW_COUNT = 50
TYPE_SAMPLE_SIZE = 200
# A caption and a subtitle can precede the header of a second table.
MAX_CAPTION_ROW_COUNT = 2
DATE_HEADER_PATTERN = re.compile(r"datum|^date|(?<!to) date$", re.IGNORECASE)
YEARS = {str(year) for year in range(1990, 2051)}
# These two patterns decide between a header and a data row where the layout fits both.
COLUMN_NAME_PATTERN = re.compile(
    r"posten|position|bezeichnung|beschreibung|kategorie|konto|kosten(art|stelle)?|kunde|lieferant"
    r"|artikel|produkt|projekt|rechnung|monat|quartal|jahr|datum|ausgaben|einnahmen|umsatz|betrag"
    r"|name|status|budget|item|description|category|account|costs?|customer|supplier|product"
    r"|project|invoice|month|quarter|year|date|expenses|income|revenue|amount",
    re.IGNORECASE,
)
PLACEHOLDER_PATTERN = re.compile(
    r"\b(offen|ausstehend|ausständig|folgt|fehlt|entfällt|unbekannt|unklar|storniert|bezahlt|gratis"
    r"|kostenlos|inklusive|keine?|noch|nicht|k\. ?a|open|pending|missing|unknown|cancell?ed|paid"
    r"|free|included|none|not|n/a|tb[acd])\b|^[-–—?]+$",
    re.IGNORECASE,
)


def is_text_row(row: Row) -> bool:
    return all(detect_cell_type(value) is CellType.TEXT for value in row.cells.values())


def has_column_name(row: Row) -> bool:
    return any(COLUMN_NAME_PATTERN.fullmatch(format_cell(value)) for value in row.cells.values())


def is_placeholder_row(row: Row) -> bool:
    """Match a data row with text instead of its number, such as `Gas | offen`."""
    texts = map(format_cell, row.cells.values())
    return any(map(PLACEHOLDER_PATTERN.search, texts)) and not has_column_name(row)


def list_non_text_values(row: Row) -> list[CellValue]:
    return [value for value in row.cells.values() if detect_cell_type(value) is not CellType.TEXT]


def parse_years(row: Row) -> list[int]:
    """Return an empty list unless every value other than text can be a year."""
    texts = list(map(format_cell, list_non_text_values(row)))
    return list(map(int, texts)) if YEARS.issuperset(texts) else []


def is_period_header(row: Row) -> bool:
    """Match `Item | 2026`, consecutive years or several dates, but not `Rent | 2000`."""
    if years := set(parse_years(row)):
        return has_column_name(row) or any(year + 1 in years for year in years)
    values = list_non_text_values(row)
    return len(values) > 2 and all(detect_cell_type(value) is CellType.DATE for value in values)


def split_blocks(rows: list[Row]) -> list[list[Row]]:
    """Split `rows` at each empty row."""
    runs = groupby(enumerate(rows), key=lambda entry: entry[1].number - entry[0])
    return [[row for _, row in run] for _, run in runs]


def find_header(rows: list[Row]) -> Row | None:
    """Return the widest row of text above the data. Titles and metadata are narrower."""
    rows = rows[:HEADER_SEARCH_ROW_COUNT]
    typical_width = median_high([len(row.cells) for row in rows if len(row.cells) > 1] or [1])
    candidates: list[Row] = []
    for row in rows:
        first_value = format_cell(next(iter(row.cells.values())))
        if len(row.cells) * 2 <= typical_width or first_value.endswith(":"):
            continue
        if is_text_row(row):
            fits_header = candidates and row.cells.keys() <= candidates[-1].cells.keys()
            if not (fits_header and is_placeholder_row(row)):
                candidates.append(row)
        elif not candidates and is_period_header(row):
            return row
        elif len(row.cells) >= typical_width:
            break
    widest_rows = [max(block, key=lambda row: len(row.cells)) for block in split_blocks(candidates)]
    # Above numeric data, the nearest of equally wide rows is the header.
    if not all(map(is_text_row, rows)):
        widest_rows.reverse()
    return max(widest_rows, key=lambda row: len(row.cells), default=None)


def is_new_table(block: list[Row], previous_rows: list[Row]) -> bool:
    """Return whether `block` starts with a different header: text above numbers or dates."""
    for header, next_row in pairwise(block[: MAX_CAPTION_ROW_COUNT + 2]):
        if len(header.cells) == 1:
            continue
        covers_next_row = header.cells.keys() >= next_row.cells.keys()
        if not (is_text_row(header) and covers_next_row) or is_text_row(next_row):
            return False
        if is_placeholder_row(header):
            return False
        previous_header = find_header(previous_rows)
        return previous_header is None or previous_header.cells != header.cells
    return False


def detect_column_type(name: str, samples: list[CellValue]) -> CellType:
    # Only the header distinguishes a date such as 20260131 from a number.
    if samples and DATE_HEADER_PATTERN.search(name) and all(map(interpret_date, samples)):
        return CellType.DATE
    return mode(map(detect_cell_type, samples)) if samples else CellType.TEXT


def build_columns(header: Row | None, rows: list[Row]) -> list[Column]:
    samples_by_column: dict[int, list[CellValue]] = {}
    for row in rows:
        for number, value in row.cells.items():
            if len(samples := samples_by_column.setdefault(number, [])) < TYPE_SAMPLE_SIZE:
                samples.append(value)
    names = (
        {number: describe_value(value) for number, value in header.cells.items()} if header else {}
    )
    name_counts = Counter(map(compute_text_key, names.values()))
    columns = []
    for number in sorted(names.keys() | samples_by_column.keys()):
        letter = get_column_letter(number)
        name = names.get(number, f"Column {letter}")
        if name_counts[compute_text_key(name)] > 1:
            name = f"{name} ({letter})"
        columns.append(
            Column(number, name, detect_column_type(name, samples_by_column.get(number, [])))
        )
    return columns


def build_table(sheet_name: str, rows: list[Row]) -> Table:
    header = find_header(rows)
    repeated_header_rows = []
    if header is not None:
        rows = [row for row in rows if row.number > header.number]
        repeated_header_rows = [row for row in rows if row.cells == header.cells]
        rows = [row for row in rows if row.cells != header.cells]
    columns = build_columns(header, rows)
    data_rows, total_rows, suspected_rows = separate_total_rows(rows, columns)
    return Table(
        name=sheet_name,
        sheet_name=sheet_name,
        columns=columns,
        rows=data_rows,
        total_rows=total_rows,
        repeated_header_rows=repeated_header_rows,
        suspected_total_rows=suspected_rows,
        suspected_header_rows=[] if header else list(filter(parse_years, data_rows[:1])),
    )


def detect_tables(sheet_name: str, rows: list[Row]) -> list[Table]:
    sections: list[list[Row]] = []
    for block in split_blocks(rows):
        if not sections or is_new_table(block, sections[-1]):
            sections.append([])
        sections[-1].extend(block)
    if len(sections) > 1 and all(len(row.cells) == 1 and is_text_row(row) for row in sections[0]):
        del sections[0]  # The sheet's title.
    tables = [table for section in sections if (table := build_table(sheet_name, section)).rows]
    if len(tables) > 1:
        for table in tables:
            table.name = f"{sheet_name}!{table.cell_range}"
    return tables
