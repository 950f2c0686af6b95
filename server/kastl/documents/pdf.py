"""Extraction and rendering of PDF files. Runs in a parser process."""

from collections.abc import Iterator
from contextlib import closing, contextmanager, suppress

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c
from PIL import Image

from kastl.documents.content import DocumentText
from kastl.documents.errors import ProcessingError
from kastl.documents.images import THUMBNAIL_SIZE_PIXELS, encode_jpeg
from kastl.documents.limits import MAX_CHARACTER_COUNT, MAX_PAGE_COUNT
from kastl.documents.ocr_selection import requires_ocr
from kastl.documents.pdf_text import read_form_entries, read_text_layer
from kastl.drive.models import SkipReason


@contextmanager
def open_pdf(content: bytes) -> Iterator[pdfium.PdfDocument]:
    try:
        pdf = pdfium.PdfDocument(content)
    except pdfium.PdfiumError as error:
        is_locked = error.err_code in (pdfium_c.FPDF_ERR_PASSWORD, pdfium_c.FPDF_ERR_SECURITY)
        reason = SkipReason.PASSWORD_PROTECTED if is_locked else SkipReason.CORRUPTED
        raise ProcessingError(reason, f"PDFium failed with err_code={error.err_code}") from None
    with closing(pdf):
        pdf.init_forms()
        yield pdf


def render_page(page: pdfium.PdfPage, long_side_pixels: int) -> Image.Image:
    image: Image.Image = page.render(scale=long_side_pixels / max(page.get_size())).to_pil()
    return image.convert("RGB")


def extract_text(pdf: pdfium.PdfDocument, *, is_table: bool = False) -> DocumentText:
    document_text = DocumentText(page_texts=[], ocr_page_indexes=[])
    character_count = 0
    for page_index in range(len(pdf)):
        with closing(pdf[page_index]) as page:
            text_page = page.get_textpage()
            text = read_text_layer(text_page, is_table=is_table)
            if requires_ocr(text_page, len(text)):
                document_text.ocr_page_indexes.append(page_index)
            text = "\n".join([text, *(entry for entry, _ in read_form_entries(page))]).strip()
        document_text.page_texts.append(text)
        character_count += len(text)
        if character_count > MAX_CHARACTER_COUNT:
            raise ProcessingError(
                SkipReason.TOO_LARGE, f"character_count exceeds {MAX_CHARACTER_COUNT}"
            )
    document_text.is_scan = character_count == 0
    return document_text


def extract_pdf(content: bytes, *, is_table: bool = False) -> tuple[DocumentText, bytes]:
    """Return the text and the thumbnail. With `is_table`, lines are rows and stay separate."""
    with open_pdf(content) as pdf:
        thumbnail = encode_jpeg(render_page(pdf[0], THUMBNAIL_SIZE_PIXELS))
        if len(pdf) > MAX_PAGE_COUNT:
            # The file is skipped unread, but keeps its preview and page count.
            return DocumentText([""] * len(pdf), ocr_page_indexes=[]), thumbnail
        return extract_text(pdf, is_table=is_table), thumbnail


def render_page_jpegs(
    content: bytes, page_indexes: range, long_side_pixels: int
) -> dict[int, bytes]:
    """Return the images by page index, without the pages that are damaged or have no area."""
    images = {}
    with open_pdf(content) as pdf:
        for page_index in page_indexes:
            with suppress(pdfium.PdfiumError), closing(pdf[page_index]) as page:
                if min(page.get_size()) > 0:
                    images[page_index] = encode_jpeg(render_page(page, long_side_pixels))
    return images
