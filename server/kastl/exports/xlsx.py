"""An answer as a workbook: one sheet for each table, then the text and the sources."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, field
from io import BytesIO
from math import ceil

from babel.numbers import get_decimal_symbol
from xlsxwriter import Workbook
from xlsxwriter.worksheet import Worksheet

from kastl.assistant.tables.numbers import DecimalSeparator
from kastl.exports import theme
from kastl.exports.cell_values import TypedCell, convert_column
from kastl.exports.document import ExportDocument, format_list_marker, split_list_item
from kastl.sharing.markdown import (
    Block,
    CodeBlock,
    HeadingBlock,
    ListBlock,
    ParagraphBlock,
    QuoteBlock,
    Span,
    TableBlock,
    join_text,
    strip_markers,
)

A4_PAPER_INDEX = 9
MAX_SHEET_NAME_LENGTH = 31
SHEET_NAME_WORD_PATTERN = re.compile(r"[\w€§%&().,-]+")
RESERVED_SHEET_NAME = "History"
# Column widths are in characters.
MIN_COLUMN_WIDTH = 8
MAX_COLUMN_WIDTH = 60
TEXT_COLUMN_WIDTH = 76
# A row is at most 409 points high, so longer text continues in the next row.
TEXT_ROW_PATTERN = re.compile(r".{1,1500}(?: |$)|.{1,1500}", re.MULTILINE)
MAX_ROW_HEIGHT = 409
ROW_PADDING = 7

FormatProperties = dict[str, object]
MUTED_PROPERTIES: FormatProperties = {"font_color": theme.MUTED_FOREGROUND}


@dataclass(frozen=True)
class TextRow:
    text: str
    properties: FormatProperties = field(default_factory=dict)
    font_size: float = theme.BODY_FONT_SIZE


def estimate_row_height(text: str, column_width: float, font_size: float) -> float:
    line_length = column_width * theme.BODY_FONT_SIZE / font_size
    line_count = sum(ceil(len(line) / line_length) or 1 for line in text.split("\n"))
    return min(line_count * font_size * 1.35 + ROW_PADDING, MAX_ROW_HEIGHT)


def add_marker_column(table: TableBlock, heading: str) -> TableBlock:
    """Collect each row's citation markers in a last column, so that its numbers stay numeric."""
    markers = [
        " ".join({span.text: None for cell in row for span in cell if span.citation_number})
        for row in table.rows
    ]
    if not any(markers):
        return table
    markers[0] = f"{heading} {markers[0]}"
    rows = [[*row, [Span(text)]] for row, text in zip(table.rows, markers, strict=True)]
    return TableBlock(rows, [*table.alignments, "left"])


class WorkbookWriter:
    def __init__(self, workbook: Workbook, document: ExportDocument) -> None:
        self._workbook = workbook
        self._document = document
        self._translate = document.translator.translate
        self._answer_sheet_name = self._translate("exports.answer")
        self._last_heading = ""

    def _write_cell(
        self,
        sheet: Worksheet,
        position: tuple[int, int],
        value: object,
        properties: FormatProperties,
    ) -> None:
        cell_format = self._workbook.add_format(
            {"valign": "vcenter", "text_wrap": True} | properties
        )
        if isinstance(value, str) and value:
            # write() would turn "=…" into a formula. The prefix keeps it text after an edit too.
            cell_format.set_quote_prefix()
            sheet.write_string(*position, value, cell_format)
        else:
            sheet.write(*position, value, cell_format)

    def _add_sheet(self, name: str) -> Worksheet:
        sheet = self._workbook.add_worksheet(name)
        sheet.set_paper(A4_PAPER_INDEX)
        sheet.fit_to_pages(1, 0)
        return sheet

    def _add_table_sheet(
        self, name: str, table: TableBlock, columns: list[list[TypedCell]]
    ) -> None:
        sheet = self._add_sheet(name)
        texts = [list(map(strip_markers, row)) for row in table.rows]
        widths = [
            min(max(MIN_COLUMN_WIDTH, *(len(text) + 5 for text in column)), MAX_COLUMN_WIDTH)
            for column in zip(*texts, strict=True)
        ]
        for column_index, width in enumerate(widths):
            sheet.set_column(column_index, column_index, width)
        for row_index, row in enumerate(table.rows):
            heights = (
                estimate_row_height(text, width, theme.BODY_FONT_SIZE)
                for text, width in zip(texts[row_index], widths, strict=True)
            )
            sheet.set_row(row_index, max(heights))
            for column_index, spans in enumerate(row):
                cell = columns[column_index][row_index]
                properties: FormatProperties = {
                    "num_format": cell.number_format,
                    "align": table.alignments[column_index],
                    "indent": int(table.alignments[column_index] != "center"),
                    "bold": row_index == 0 or (bool(spans) and spans[0].is_bold),
                    "bottom": 1,
                    "bottom_color": theme.BORDER,
                }
                if row_index == 0:
                    properties["bg_color"] = theme.FILL
                self._write_cell(sheet, (row_index, column_index), cell.value, properties)
        sheet.freeze_panes(1, 0)
        sheet.repeat_rows(0)
        if sum(widths) > TEXT_COLUMN_WIDTH:
            sheet.set_landscape()

    def _select_table_name(self) -> str:
        """Return the heading above the table, or a numbered name if that is missing or taken."""
        table_names = [sheet.name for sheet in self._workbook.worksheets()]
        fixed_names = [
            "",
            RESERVED_SHEET_NAME,
            self._answer_sheet_name,
            self._document.sources_heading,
        ]
        used_names = {name.lower() for name in table_names + fixed_names}
        words = SHEET_NAME_WORD_PATTERN.findall(self._last_heading)
        name = " ".join(words)[:MAX_SHEET_NAME_LENGTH].strip()
        number = len(table_names)
        while name.lower() in used_names:
            number += 1
            name = self._translate("exports.table", number=number)
        return name

    def _add_table(self, table: TableBlock) -> str:
        """Add a sheet for `table` and return its name."""
        table = add_marker_column(table, self._document.sources_heading)
        is_comma = get_decimal_symbol(self._document.translator.locale) == ","
        locale_separator: DecimalSeparator = "," if is_comma else "."
        columns = []
        for column in zip(*table.rows, strict=True):
            header, *texts = map(strip_markers, column)
            columns.append([TypedCell(header), *convert_column(texts, locale_separator)])
        name = self._select_table_name()
        self._add_table_sheet(name, table, columns)
        return name

    def _convert_blocks(self, blocks: list[Block], depth: int) -> Iterator[TextRow]:
        """Yield the rows of the text sheet, and add a sheet for each table on the way."""
        indent: FormatProperties = {"indent": depth}
        for block in blocks:
            match block:
                case ParagraphBlock():
                    yield TextRow(join_text(block.spans), indent)
                case HeadingBlock():
                    self._last_heading = strip_markers(block.spans)
                    font_size = theme.HEADING_FONT_SIZES[block.level - 1]
                    yield TextRow(join_text(block.spans), {"bold": True}, font_size)
                case CodeBlock():
                    yield TextRow(
                        block.text,
                        indent | {"font_name": theme.OFFICE_MONOSPACE_FONT, "bg_color": theme.FILL},
                    )
                case QuoteBlock():
                    yield from self._convert_blocks(block.blocks, depth + 1)
                case ListBlock():
                    for index, item in enumerate(block.items):
                        spans, remaining_blocks = split_list_item(item)
                        yield TextRow(
                            f"{format_list_marker(block, index)} {join_text(spans)}", indent
                        )
                        yield from self._convert_blocks(remaining_blocks, depth + 1)
                case TableBlock():
                    reference = self._translate(
                        "exports.table_reference", name=self._add_table(block)
                    )
                    yield TextRow(reference, indent | {"font_color": theme.ACCENT})

    def add_answer_sheets(self) -> None:
        document = self._document
        rows = [
            TextRow(document.question, {"bold": True}, document.question_font_size),
            TextRow(document.subtitle, MUTED_PROPERTIES),
            *self._convert_blocks(document.blocks, 0),
            *(TextRow(notice, MUTED_PROPERTIES) for notice in document.notices),
        ]
        sheet = self._add_sheet(self._answer_sheet_name)
        sheet.hide_gridlines(2)
        sheet.set_column(0, 0, TEXT_COLUMN_WIDTH)
        lines = [(row, text) for row in rows for text in TEXT_ROW_PATTERN.findall(row.text)]
        for row_index, (row, text) in enumerate(lines):
            sheet.set_row(row_index, estimate_row_height(text, TEXT_COLUMN_WIDTH, row.font_size))
            self._write_cell(
                sheet, (row_index, 0), text, row.properties | {"font_size": row.font_size}
            )

    def add_sources_sheet(self) -> None:
        keys = ("number", "source", "location", "quote")
        rows = [[self._translate(f"exports.{key}") for key in keys]] + [
            [f"[{source.number}]", source.title, source.location, source.snippet]
            for source in self._document.sources
        ]
        table = TableBlock([[[Span(text)] for text in row] for row in rows], ["left"] * len(keys))
        columns = [list(map(TypedCell, column)) for column in zip(*rows, strict=True)]
        self._add_table_sheet(self._document.sources_heading, table, columns)


def write_xlsx(document: ExportDocument) -> bytes:
    output = BytesIO()
    font = {"font_name": theme.OFFICE_BODY_FONT, "font_size": theme.BODY_FONT_SIZE}
    # Without `in_memory`, each sheet's plaintext passes through a temporary file.
    with Workbook(output, {"in_memory": True, "default_format_properties": font}) as workbook:
        workbook.set_properties({"title": document.title, "author": "Kastl"})
        writer = WorkbookWriter(workbook, document)
        writer.add_answer_sheets()
        if document.sources:
            writer.add_sources_sheet()
    return output.getvalue()
