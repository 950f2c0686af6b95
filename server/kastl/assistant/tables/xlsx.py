"""The cell values of an XLSX workbook. Runs in a parser process.

The XML is read directly, because openpyxl takes four times as long, and calamine does not expose
the number formats that name a currency. Formulas are read from their cached values.
"""

import posixpath
import string
from collections.abc import Callable, Iterator
from datetime import date, datetime
from decimal import Decimal
from functools import cache
from io import BytesIO
from xml.etree.ElementTree import Element, iterparse
from zipfile import ZipFile

from openpyxl.styles.numbers import BUILTIN_FORMATS, is_date_format, is_timedelta_format
from openpyxl.utils import column_index_from_string
from openpyxl.utils.datetime import MAC_EPOCH, WINDOWS_EPOCH, from_excel, from_ISO8601

from kastl.assistant.tables.cells import CellValue
from kastl.assistant.tables.numbers import parse_format_currency
from kastl.assistant.tables.table import Row
from kastl.documents.spreadsheets import (
    SHARED_STRINGS_ENTRY_NAME,
    STYLES_ENTRY_NAME,
    WORKBOOK_ENTRY_NAME,
    get_tag,
    read_entry,
)

RELATIONSHIPS_ENTRY_NAME = "xl/_rels/workbook.xml.rels"
INVALID_DATE_TEXT = "#VALUE!"

CellConverter = Callable[[str, str, str], tuple[CellValue, str]]


def read_number_formats(package: ZipFile) -> dict[int, str]:
    """Return the number format of each cell style by its index."""
    styles = read_entry(package, STYLES_ENTRY_NAME)
    formats_by_id = BUILTIN_FORMATS | {
        int(element.attrib["numFmtId"]): element.attrib["formatCode"]
        for element in styles.iterfind("{*}numFmts/{*}numFmt")
    }
    return {
        index: formats_by_id.get(int(style.get("numFmtId", 0)), "")
        for index, style in enumerate(styles.iterfind("{*}cellXfs/{*}xf"))
    }


def convert_time(value: object) -> CellValue:
    """Reduce a timestamp to its date. A time of day or a duration becomes text."""
    if isinstance(value, datetime):
        return value.date()
    return value if isinstance(value, date) else str(value)


def convert_number(text: str) -> Decimal:
    if text.lstrip("-").isdigit():
        return Decimal(int(text))
    # Spreadsheets display 15 significant digits; the rest is binary rounding error.
    return Decimal(f"{float(text):.15g}")


class WorkbookReader:
    def __init__(self, content: bytes) -> None:
        self._package = ZipFile(BytesIO(content))
        self._workbook = read_entry(self._package, WORKBOOK_ENTRY_NAME)
        self._row_tag, self._value_tag, self._string_tag, self._text_tag, self._run_tag = (
            get_tag(self._workbook, name) for name in ("row", "v", "is", "t", "r")
        )
        self._shared_strings = list(
            map(self._read_string, read_entry(self._package, SHARED_STRINGS_ENTRY_NAME))
        )
        self._number_formats = read_number_formats(self._package)
        self._date_formats = set(filter(is_date_format, self._number_formats.values()))
        has_mac_epoch = any(
            properties.get("date1904") in ("1", "true")
            for properties in self._workbook.iterfind("{*}workbookPr")
        )
        self._epoch = MAC_EPOCH if has_mac_epoch else WINDOWS_EPOCH
        self.hidden_sheet_names = {
            sheet.attrib["name"]
            for sheet in self._workbook.iterfind("{*}sheets/{*}sheet")
            if sheet.get("state", "visible") != "visible"
        }

    def read_sheets(self) -> Iterator[tuple[str, list[Row]]]:
        """Yield the name and the non-empty rows of each sheet."""
        entry_names_by_id = {
            element.get("Id"): posixpath.join("/xl", element.attrib["Target"])
            for element in read_entry(self._package, RELATIONSHIPS_ENTRY_NAME)
        }
        for sheet in self._workbook.iterfind("{*}sheets/{*}sheet"):
            for key, value in sheet.items():
                if key.endswith("}id") and value in entry_names_by_id:
                    entry_name = posixpath.relpath(entry_names_by_id[value], "/")
                    yield sheet.attrib["name"], self._read_rows(entry_name)

    def _read_rows(self, entry_name: str) -> list[Row]:
        # As an attribute, this would form a cycle that keeps the workbook in the parser process.
        convert_cell = cache(self._convert_cell)
        rows_by_number = {}
        row_number = 0
        with self._package.open(entry_name) as stream:
            for _, element in iterparse(stream):
                if element.tag == self._row_tag:
                    row_number = int(float(element.get("r", row_number + 1)))
                    if (row := self._read_row(row_number, element, convert_cell)).cells:
                        rows_by_number[row_number] = row
                    element.clear()
        return [rows_by_number[number] for number in sorted(rows_by_number)]

    def _read_row(self, row_number: int, row_element: Element, convert_cell: CellConverter) -> Row:
        cells, currencies = {}, {}
        column_number = 0
        for element in row_element:
            letters = element.get("r", "").rstrip(string.digits)
            column_number = column_index_from_string(letters) if letters else column_number + 1
            if (inline_string := element.find(self._string_tag)) is not None:
                cell_type, text = "inlineStr", self._read_string(inline_string)
            else:
                cell_type, text = element.get("t", "n"), element.findtext(self._value_tag, "")
            value, currency = convert_cell(cell_type, element.get("s") or "0", text)
            if value != "":
                cells[column_number] = value
            if currency:
                currencies[column_number] = currency
        return Row(row_number, cells, currencies)

    def _read_string(self, element: Element) -> str:
        """Join the plain text and the formatted runs, without phonetic hints."""
        text = element.findtext(self._text_tag, "")
        for run in element.findall(self._run_tag):
            text += run.findtext(self._text_tag, "")
        return text.replace("_x005F_", "_")

    def _convert_cell(self, cell_type: str, style_index: str, text: str) -> tuple[CellValue, str]:
        """Return the value, which is the empty string for a blank cell, and its currency."""
        if not text:
            return "", ""
        match cell_type:
            case "n":
                number_format = self._number_formats.get(int(style_index), "")
                if number_format in self._date_formats:
                    return self._convert_serial_date(float(text), number_format), ""
                return convert_number(text), parse_format_currency(number_format)
            case "d":
                return convert_time(from_ISO8601(text)), ""
            case "b":
                text = "TRUE" if text in ("1", "true") else "FALSE"
            case "s":
                text = self._shared_strings[int(text)]
        return " ".join(text.split()), ""

    def _convert_serial_date(self, day_count: float, number_format: str) -> CellValue:
        try:
            value = from_excel(day_count, self._epoch, is_timedelta_format(number_format))
        except (OverflowError, ValueError):
            return INVALID_DATE_TEXT
        return convert_time(value)
