"""The text of a PDF page, from its text layer and its form fields. Runs in a parser process."""

import re
import unicodedata
from collections.abc import Callable, Iterator

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

from kastl.documents.paragraphs import TextLine, join_lines, join_table_rows

# PDFium replaces a hyphen and the line break after it with U+FFFE.
LINE_PATTERN = re.compile(r"[^\s\ufffe][^\r\n\ufffe]*\ufffe?")
# Control characters and private-use glyphs, which result from fonts without a Unicode mapping.
UNMAPPED_PATTERN = re.compile(r"[\x00-\x08\x0b-\x1f\x7f-\x9f\xad\ue000-\uf8ff\ufffd]")
MAX_UNMAPPED_RATIO = 0.3

# Left, bottom, right and top in PDF coordinates.
Bounds = tuple[float, float, float, float]


def create_line(
    text: str, first: pdfium_c.FS_RECTF, last: pdfium_c.FS_RECTF, rotation_degrees: int
) -> TextLine:
    """Position the line on the displayed page, from the boxes of its first and last character."""
    match rotation_degrees:
        case 0:
            return TextLine(text, first.left, last.right, -last.top, last.top - last.bottom)
        case 90:
            return TextLine(text, first.bottom, last.top, last.left, last.right - last.left)
        case 180:
            return TextLine(text, -first.right, -last.left, last.bottom, last.top - last.bottom)
        case _:
            return TextLine(text, -first.top, -last.bottom, -last.right, last.right - last.left)


def read_lines(text_page: pdfium.PdfTextPage) -> list[TextLine]:
    first_box, last_box = pdfium_c.FS_RECTF(), pdfium_c.FS_RECTF()
    handle, rotation_degrees = text_page.raw, text_page.page.get_rotation()
    lines = []
    for match in LINE_PATTERN.finditer(text_page.get_text_range().replace("\xa0", " ")):
        text = match[0].rstrip()
        pdfium_c.FPDFText_GetLooseCharBox(handle, match.start(), first_box)
        pdfium_c.FPDFText_GetLooseCharBox(handle, match.start() + len(text) - 1, last_box)
        if text[-1] in "\ufffe\xad":
            text = f"{text[:-1]}-"
        lines.append(create_line(text, first_box, last_box, rotation_degrees))
    return lines


def read_text_layer(text_page: pdfium.PdfTextPage, *, is_table: bool = False) -> str:
    """Return an empty string if the layer is unreadable, so that the page is left to OCR."""
    lines = read_lines(text_page)
    raw_text = join_table_rows(lines) if is_table else join_lines(lines)
    text, unmapped_count = UNMAPPED_PATTERN.subn("", raw_text)
    if unmapped_count > MAX_UNMAPPED_RATIO * len(raw_text):
        return ""
    return unicodedata.normalize("NFC", text)


def read_wide_string(function: Callable[..., int], *arguments: object) -> str:
    size_bytes = function(*arguments, None, 0)
    buffer = (pdfium_c.FPDF_WCHAR * (size_bytes // 2))()
    function(*arguments, buffer, size_bytes)
    return " ".join(bytes(buffer).decode("utf-16-le", errors="ignore").replace("\0", "").split())


def read_annotation_text(page: pdfium.PdfPage, annotation: object) -> str:
    subtype = pdfium_c.FPDFAnnot_GetSubtype(annotation)
    if subtype == pdfium_c.FPDF_ANNOT_FREETEXT:
        return read_wide_string(pdfium_c.FPDFAnnot_GetStringValue, annotation, b"Contents")
    if subtype != pdfium_c.FPDF_ANNOT_WIDGET or page.formenv is None:
        return ""
    value, label, name = (
        read_wide_string(function, page.formenv, annotation)
        for function in (
            pdfium_c.FPDFAnnot_GetFormFieldValue,
            pdfium_c.FPDFAnnot_GetFormFieldAlternateName,
            pdfium_c.FPDFAnnot_GetFormFieldName,
        )
    )
    return "" if value in ("", "Off") else f"{label or name}: {value}"


def read_form_entries(page: pdfium.PdfPage) -> Iterator[tuple[str, Bounds]]:
    """Yield the filled fields and the text boxes typed onto the page."""
    for index in range(pdfium_c.FPDFPage_GetAnnotCount(page)):
        annotation = pdfium_c.FPDFPage_GetAnnot(page, index)
        text = read_annotation_text(page, annotation)
        box = pdfium_c.FS_RECTF()
        pdfium_c.FPDFAnnot_GetRect(annotation, box)
        pdfium_c.FPDFPage_CloseAnnot(annotation)
        if text:
            yield text, (box.left, box.bottom, box.right, box.top)
