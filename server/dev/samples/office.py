"""Small Word, Excel and OpenDocument files."""

from collections.abc import Iterable, Sequence
from io import BytesIO
from zipfile import ZipFile

import docx
from docx.document import Document
from openpyxl import Workbook

NAMESPACES = {
    prefix: f"urn:oasis:names:tc:opendocument:xmlns:{prefix}:1.0"
    for prefix in ("manifest", "office", "script", "table", "text")
} | {
    "draw": "urn:oasis:names:tc:opendocument:xmlns:drawing:1.0",
    "svg": "urn:oasis:names:tc:opendocument:xmlns:svg-compatible:1.0",
    "xlink": "http://www.w3.org/1999/xlink",
}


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


def build_opendocument(kind: str, body_xml: str, scripts_xml: str = "") -> bytes:
    """`kind` is text, spreadsheet or presentation."""
    media_type = f"application/vnd.oasis.opendocument.{kind}"
    namespaces = " ".join(f'xmlns:{prefix}="{uri}"' for prefix, uri in NAMESPACES.items())
    output = BytesIO()
    with ZipFile(output, "w") as package:
        package.writestr("mimetype", media_type)
        package.writestr(
            "META-INF/manifest.xml",
            f"<manifest:manifest {namespaces}>"
            f'<manifest:file-entry manifest:full-path="/" manifest:media-type="{media_type}"/>'
            '<manifest:file-entry manifest:full-path="content.xml" manifest:media-type="text/xml"/>'
            "</manifest:manifest>",
        )
        package.writestr(
            "content.xml",
            f"<office:document-content {namespaces}><office:scripts>{scripts_xml}</office:scripts>"
            f"<office:body><office:{kind}>{body_xml}</office:{kind}></office:body>"
            "</office:document-content>",
        )
    return output.getvalue()
