"""Small Word and Excel files."""

from collections.abc import Iterable, Sequence
from io import BytesIO

import docx
from docx.document import Document
from openpyxl import Workbook


def serialize_office_file(office_file: Document | Workbook) -> bytes:
    output = BytesIO()
    office_file.save(output)
    return output.getvalue()


def build_docx(paragraphs: Iterable[str]) -> bytes:
    document = docx.Document()
    for paragraph in paragraphs:
        document.add_paragraph(paragraph)
    return serialize_office_file(document)


def create_workbook(rows: Iterable[Sequence[object]]) -> Workbook:
    workbook = Workbook()
    for row in rows:
        workbook.worksheets[0].append(list(row))
    return workbook


def build_xlsx(rows: Iterable[Sequence[object]]) -> bytes:
    return serialize_office_file(create_workbook(rows))
