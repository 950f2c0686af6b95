"""Reading of text and CSV files. Runs in a parser process."""

import codecs
import csv
import re
from collections import Counter
from io import BytesIO, StringIO
from itertools import islice
from xml.sax.saxutils import escape

from openpyxl.utils import get_column_letter
from openpyxl.xml.constants import MAX_COLUMN, MAX_ROW, SHEET_MAIN_NS
from xlsxwriter import Workbook

from kastl.documents.errors import ProcessingError
from kastl.documents.limits import MAX_CELL_COUNT, MAX_TEXT_SIZE_BYTES
from kastl.documents.office_packages import replace_entries
from kastl.drive.models import SkipReason

# The first one wins a tie, as between the semicolon and the decimal comma of "Miete;1.200,50".
DELIMITERS = "\t;|,"
DELIMITER_HINT_PATTERN = re.compile(r'"?sep=([^"\r\n])"?[,;]*\r?\n')
DECIMAL_COMMA_NUMBER_PATTERN = re.compile(r"[-+€ ]*[\d.]+,\d+[-€% ]*")
SAMPLE_ROW_COUNT = 200
MAX_CONTROL_CHARACTER_RATIO = 0.08
NON_XML_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")

csv.field_size_limit(MAX_TEXT_SIZE_BYTES)


def decode_text(content: bytes) -> str:
    """Accept the three encodings in which Excel and Notepad save."""
    is_utf16 = content.startswith((codecs.BOM_UTF16_LE, codecs.BOM_UTF16_BE))
    try:
        text = content.decode("utf-16" if is_utf16 else "utf-8-sig")
    except UnicodeDecodeError:
        text = content.decode("windows-1252", errors="replace")
    text, control_count = NON_XML_CHARACTER_PATTERN.subn(" ", text)
    if control_count > MAX_CONTROL_CHARACTER_RATIO * len(text):
        raise ProcessingError(SkipReason.CORRUPTED, f"binary data: control_count={control_count}")
    return text


def convert_text_to_utf8(content: bytes) -> bytes:
    return "\n".join(decode_text(content).splitlines()).encode("utf-8-sig")


def score_delimiter(text: str, delimiter: str) -> int:
    """Count the sampled rows that split into the most common number of fields."""
    rows = islice(csv.reader(StringIO(text, newline=None), delimiter=delimiter), SAMPLE_ROW_COUNT)
    field_counts = Counter(
        len(row)
        for row in rows
        if len(row) > 1 and not DECIMAL_COMMA_NUMBER_PATTERN.fullmatch(delimiter.join(row))
    )
    return max(field_counts.values(), default=0)


def read_csv_rows(content: bytes) -> list[list[str]]:
    text = decode_text(content)
    if hint := DELIMITER_HINT_PATTERN.match(text):
        delimiter, text = hint[1], text[hint.end() :]
    else:
        delimiter = max(DELIMITERS, key=lambda candidate: score_delimiter(text, candidate))
    reader = csv.reader(StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True)
    rows = []
    cell_count = 0
    for row_number, row in enumerate(reader, 1):
        fields = [field.strip() for field in row]
        cell_count += len(fields) - fields.count("")
        if row_number > MAX_ROW or len(fields) > MAX_COLUMN or cell_count > MAX_CELL_COUNT:
            raise ProcessingError(
                SkipReason.TOO_LARGE, f"{row_number=} has field_count={len(fields)}, {cell_count=}"
            )
        rows.append(fields)
    return rows


def serialize_row(row_number: int, fields: list[str]) -> str:
    cells = "".join(
        f'<c r="{get_column_letter(column_number)}{row_number}" t="inlineStr">'
        f"<is><t>{escape(field)}</t></is></c>"
        for column_number, field in enumerate(fields, 1)
        if field
    )
    return f'<row r="{row_number}">{cells}</row>'


def convert_csv_to_xlsx(content: bytes) -> bytes:
    """Return a workbook in which each field is a text cell at its original position."""
    rows = "".join(serialize_row(*entry) for entry in enumerate(read_csv_rows(content), 1))
    sheet = f'<worksheet xmlns="{SHEET_MAIN_NS}"><sheetData>{rows}</sheetData></worksheet>'
    package = BytesIO()
    # A parser process cannot write a temporary file.
    with Workbook(package, {"in_memory": True}) as workbook:
        workbook.add_worksheet("Sheet")
    return replace_entries(package.getvalue(), {"xl/worksheets/sheet1.xml": sheet.encode()})
