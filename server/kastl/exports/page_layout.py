"""Page orientation and column widths for the PDF and DOCX exports, in points."""

from reportlab.lib.pagesizes import A4, landscape

from kastl.assistant.tables.numbers import parse_amounts
from kastl.exports import theme
from kastl.exports.document import ExportDocument, iterate_tables
from kastl.exports.fonts import measure_width
from kastl.sharing.markdown import Span, TableBlock, join_text, strip_markers

# A longer word is broken instead of widening its column.
MAX_WORD_WIDTH = 160
# A word processor can set the text in a font that is wider than the measured one.
FONT_SUBSTITUTION_FACTOR = 1.25
# Deeper nesting is not indented further, so that some line width always remains.
MAX_INDENT = 6 * theme.INDENT


def increase_indent(indent: float) -> float:
    return min(indent + theme.INDENT, MAX_INDENT)


def measure_cell_text(text: str) -> float:
    width = measure_width(Span(text, is_bold=True), theme.SMALL_FONT_SIZE)
    return width * FONT_SUBSTITUTION_FACTOR + 2 * theme.CELL_PADDING


def measure_minimum_width(cell: list[Span]) -> float:
    """Return the width of the longest word. A number stays on one line with its unit."""
    text = join_text(cell)
    words = [text] if parse_amounts(strip_markers(cell)) else text.split()
    return min(max(map(measure_cell_text, words or [" "])), MAX_WORD_WIDTH)


def compute_minimum_widths(table: TableBlock) -> list[float]:
    return [max(map(measure_minimum_width, column)) for column in zip(*table.rows, strict=True)]


def compute_column_widths(table: TableBlock, available_width: float) -> list[float]:
    """Fill `available_width`. Space beyond the minimum goes first to the columns that wrap."""
    minimum_widths = compute_minimum_widths(table)
    unwrapped_widths = [
        min(max(measure_cell_text(join_text(cell) or " ") for cell in column), available_width)
        for column in zip(*table.rows, strict=True)
    ]
    remaining_width = available_width - sum(minimum_widths)
    wrapped_width = sum(unwrapped_widths) - sum(minimum_widths)
    ratio = min(remaining_width / wrapped_width, 1) if wrapped_width > 0 else 1
    widths = [
        minimum + (unwrapped - minimum) * ratio
        for minimum, unwrapped in zip(minimum_widths, unwrapped_widths, strict=True)
    ]
    return [width * available_width / sum(widths) for width in widths]


def split_wide_table(table: TableBlock, available_width: float) -> list[TableBlock]:
    """Return tables that fit `available_width`. Each repeats the first column."""
    widths = compute_minimum_widths(table)
    column_groups = [[0]]
    for column_index, width in enumerate(widths[1:], start=1):
        if sum(widths[index] for index in column_groups[-1]) + width > available_width:
            column_groups.append([0])
        column_groups[-1].append(column_index)
    return [
        TableBlock(
            rows=[[row[index] for index in indexes] for row in table.rows],
            alignments=[table.alignments[index] for index in indexes],
        )
        for indexes in column_groups
    ]


def select_page_size(document: ExportDocument) -> tuple[float, float]:
    table_widths = (sum(compute_minimum_widths(table)) for table in iterate_tables(document.blocks))
    return landscape(A4) if max(table_widths, default=0) > A4[0] - 2 * theme.PAGE_MARGIN else A4
