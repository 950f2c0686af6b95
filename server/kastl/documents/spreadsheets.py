"""Print layout that keeps each row of a workbook whole on one page. Runs in a parser process.

The XML is edited directly, because openpyxl would drop shapes and cached formula results.
"""

import math
import re
from collections import defaultdict
from collections.abc import Iterator
from copy import deepcopy
from io import BytesIO
from typing import NamedTuple
from xml.etree.ElementTree import Element, SubElement, fromstring, tostring
from zipfile import ZipFile

from openpyxl.utils.cell import coordinate_to_tuple

from kastl.documents.errors import ProcessingError
from kastl.documents.limits import MAX_CELL_COUNT, MIB
from kastl.documents.office_packages import replace_entries
from kastl.drive.models import SkipReason

WORKBOOK_ENTRY_NAME = "xl/workbook.xml"
STYLES_ENTRY_NAME = "xl/styles.xml"
SHARED_STRINGS_ENTRY_NAME = "xl/sharedStrings.xml"
SHEET_ENTRY_PATTERN = re.compile(r"xl/worksheets/[^/]+\.xml")
CELL_END_TAG_PATTERN = re.compile(rb"</(?:\w+:)?c>")
REPLACED_ELEMENT_NAMES = ("cols", "printOptions", "pageSetup", "rowBreaks", "colBreaks")

# Widths are counts of digits, as in the file format.
DEFAULT_COLUMN_WIDTH = 9.0
MAX_COLUMN_WIDTH = 60.0
WRAPPED_LINE_WIDTH = 52.0
LETTER_WIDTH = 1.15
FORMATTED_NUMBER_WIDTH = 15.0
MAX_PORTRAIT_WIDTH = 110

LINE_HEIGHT_POINTS = 15
A4_PAPER_SIZE = "9"


class Cell(NamedTuple):
    element: Element
    column_number: int
    required_width: float


def get_tag(parent: Element, name: str) -> str:
    """Qualify `name` with the namespace of `parent`, which differs in Strict Open XML."""
    return parent.tag[: parent.tag.find("}") + 1] + name


def ensure_child(parent: Element, name: str) -> Element:
    child = parent.find(get_tag(parent, name))
    if child is None:
        child = Element(get_tag(parent, name))
        parent.insert(0, child)
    return child


def read_entry(package: ZipFile, name: str) -> Element:
    """Return an empty element for a missing optional entry."""
    # defusedxml is several times slower, and the process's limits bound entity expansion.
    return fromstring(package.read(name)) if name in package.namelist() else Element("missing")


def list_sheet_entries(package: ZipFile) -> list[str]:
    return list(filter(SHEET_ENTRY_PATTERN.fullmatch, package.namelist()))


def validate_cell_count(content: bytes) -> None:
    package = ZipFile(BytesIO(content))
    cell_count = 0
    for name in list_sheet_entries(package):
        with package.open(name) as stream:
            while cell_count <= MAX_CELL_COUNT and (chunk := stream.read(MIB)):
                cell_count += len(CELL_END_TAG_PATTERN.findall(chunk))
    if cell_count > MAX_CELL_COUNT:
        raise ProcessingError(SkipReason.TOO_LARGE, f"cell_count exceeds {MAX_CELL_COUNT}")


def read_sheets(package: ZipFile) -> Iterator[tuple[str, Element]]:
    for name in list_sheet_entries(package):
        yield name, read_entry(package, name)


def has_uncached_formulas(content: bytes) -> bool:
    return any(
        not cell.findtext("{*}v") and (cell.get("t") != "str" or cell.find("{*}v") is None)
        for _, sheet in read_sheets(ZipFile(BytesIO(content)))
        for cell in sheet.iterfind("{*}sheetData/{*}row/{*}c[{*}f]")
    )


def remove_trailing_blank_rows(rows: Element) -> None:
    """Remove the rows after the last value, which are formatted but empty."""
    while len(rows) and not "".join(rows[-1].itertext()).strip():
        del rows[-1]


def measure_cells(row: Element, shared_strings: list[str]) -> Iterator[Cell]:
    """Yield every value except short text that can overflow to the right, such as a title."""
    cells_by_column = {}
    column_number = 0
    for element in row:
        coordinate = element.get("r")
        column_number = coordinate_to_tuple(coordinate)[1] if coordinate else column_number + 1
        if len(element):
            cells_by_column[column_number] = element
    for column_number, element in cells_by_column.items():
        value = element.findtext("{*}v", "".join(element.itertext()))
        cell_type = element.get("t", "n")
        if cell_type == "n":
            is_formatted = element.get("s", "0") != "0"
            width = FORMATTED_NUMBER_WIDTH if is_formatted else 0
            yield Cell(element, column_number, max(width, len(value.partition(".")[0]) + 6))
            continue
        text = shared_strings[int(value)] if cell_type == "s" and value else value
        if column_number + 1 in cells_by_column or len(text) > MAX_PORTRAIT_WIDTH:
            yield Cell(element, column_number, LETTER_WIDTH * len(text) + 2)


def append_wrapping_styles(styles: Element) -> int:
    """Append a wrapping copy of each cell style, and return the offset of the copies."""
    cell_styles = ensure_child(styles, "cellXfs")
    copies = [deepcopy(style) for style in cell_styles]
    for style in copies:
        style.set("applyAlignment", "1")
        ensure_child(style, "alignment").set("wrapText", "1")
    cell_styles.extend(copies)
    return len(copies)


def wrap_cell(row: Element, cell: Cell, wrap_style_offset: int) -> None:
    cell.element.set("s", str(int(cell.element.get("s", 0)) + wrap_style_offset))
    line_count = math.ceil(cell.required_width / WRAPPED_LINE_WIDTH)
    height_points = max(float(row.get("ht", 0)), line_count * LINE_HEIGHT_POINTS)
    row.attrib.update(ht=str(height_points), customHeight="1")


def fit_cells(rows: Element, shared_strings: list[str], wrap_style_offset: int) -> dict[int, float]:
    """Wrap very long values, and return the width that each column needs to clip none."""
    widths: dict[int, float] = defaultdict(float)
    for row in rows:
        for cell in measure_cells(row, shared_strings):
            width = min(cell.required_width, MAX_COLUMN_WIDTH)
            widths[cell.column_number] = max(widths[cell.column_number], width)
            if cell.required_width > MAX_COLUMN_WIDTH:
                wrap_cell(row, cell, wrap_style_offset)
    return widths


def build_columns(sheet: Element, required_widths: dict[int, float]) -> Element:
    """Split the column ranges up to the last used column, and widen those that are too narrow."""
    last_number = max(required_widths, default=0)
    columns = Element(get_tag(sheet, "cols"))
    for _ in range(last_number):
        SubElement(columns, get_tag(sheet, "col"))
    for column_range in sheet.iterfind("{*}cols/{*}col"):
        start, end = int(column_range.attrib["min"]), int(column_range.attrib["max"])
        for column in columns[start - 1 : min(end, last_number)]:
            column.attrib.update(column_range.attrib)
        if end > last_number:
            column_range.set("min", str(max(start, last_number + 1)))
            columns.append(column_range)
    for number, column in enumerate(columns[:last_number], 1):
        width = max(
            float(column.get("width", DEFAULT_COLUMN_WIDTH)), required_widths.get(number, 0)
        )
        column.attrib.update(min=str(number), max=str(number), width=str(width), customWidth="1")
    return columns


def apply_page_layout(sheet: Element, columns: Element) -> None:
    for name in REPLACED_ELEMENT_NAMES:
        for element in sheet.findall(get_tag(sheet, name)):
            sheet.remove(element)
    sheet.insert(list(sheet).index(ensure_child(sheet, "sheetData")), columns)
    ensure_child(ensure_child(sheet, "sheetPr"), "pageSetUpPr").set("fitToPage", "1")
    total_width = sum(float(column.get("width", 0)) for column in columns)
    SubElement(sheet, get_tag(sheet, "printOptions"), gridLines="1")
    SubElement(
        sheet,
        get_tag(sheet, "pageSetup"),
        paperSize=A4_PAPER_SIZE,
        orientation="landscape" if total_width > MAX_PORTRAIT_WIDTH else "portrait",
        fitToWidth="1",
        fitToHeight="0",
    )


def remove_print_areas(workbook: Element) -> None:
    """Cells outside a print area would be missing from the preview and from search."""
    for defined_names in workbook.iterfind("{*}definedNames"):
        for print_area in defined_names.findall("*[@name='_xlnm.Print_Area']"):
            defined_names.remove(print_area)


def create_printable_workbook(content: bytes) -> bytes:
    package = ZipFile(BytesIO(content))
    workbook = read_entry(package, WORKBOOK_ENTRY_NAME)
    remove_print_areas(workbook)
    styles = read_entry(package, STYLES_ENTRY_NAME)
    wrap_style_offset = append_wrapping_styles(styles)
    shared_strings = [
        "".join(item.itertext()) for item in read_entry(package, SHARED_STRINGS_ENTRY_NAME)
    ]
    data_by_name = {WORKBOOK_ENTRY_NAME: tostring(workbook), STYLES_ENTRY_NAME: tostring(styles)}
    for name, sheet in read_sheets(package):
        rows = ensure_child(sheet, "sheetData")
        remove_trailing_blank_rows(rows)
        required_widths = fit_cells(rows, shared_strings, wrap_style_offset)
        apply_page_layout(sheet, build_columns(sheet, required_widths))
        data_by_name[name] = tostring(sheet)
    return replace_entries(content, data_by_name)
