"""Extraction and rendering of PDF files. Runs in a parser process."""

import math
from collections.abc import Iterator
from contextlib import closing, contextmanager

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c
from PIL import Image

from kastl.documents.content import DocumentText
from kastl.documents.errors import ProcessingError
from kastl.documents.images import THUMBNAIL_SIZE_PIXELS, encode_jpeg
from kastl.documents.limits import MAX_CHARACTER_COUNT, MAX_PAGE_COUNT
from kastl.documents.pdf_text import Bounds, read_form_entries, read_text_layer
from kastl.drive.models import SkipReason

# Images that together cover less of a page with text are taken for logos.
MIN_IMAGE_AREA_RATIO = 0.04
MIN_TEXT_LAYER_LENGTH = 300
# Visible text covers at least this share of a background image. A stamp on a scan covers less.
MIN_TEXT_AREA_RATIO = 0.15
# A filled path with this many segments can be a letter, unlike a rule or a table cell.
MIN_GLYPH_SEGMENT_COUNT = 10
MIN_OUTLINE_SEGMENTS_PER_CHARACTER = 10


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


def get_page_bounds(page_object: pdfium.PdfObject) -> Bounds:
    bounds: Bounds = page_object.get_bounds()
    while page_object := page_object.container:
        bounds = page_object.get_matrix().on_rect(*bounds)
    return bounds


def has_only_text(page: pdfium.PdfPage) -> bool:
    """Check without `get_objects`, whose wrappers cost more than extracting the text."""
    handle = page.raw
    return all(
        pdfium_c.FPDFPageObj_GetType(pdfium_c.FPDFPage_GetObject(handle, index))
        == pdfium_c.FPDF_PAGEOBJ_TEXT
        for index in range(pdfium_c.FPDFPage_CountObjects(handle))
    )


def compute_area(bounds: Bounds) -> float:
    left, bottom, right, top = bounds
    return (right - left) * (top - bottom)


def has_text_layer(
    page: pdfium.PdfPage, text_page: pdfium.PdfTextPage, image_bounds: Bounds
) -> bool:
    """Return whether the image is a scan with invisible OCR text, or the background of text."""
    if len(text_page.get_text_bounded(*image_bounds)) < MIN_TEXT_LAYER_LENGTH:
        return False
    image_left, image_bottom, image_right, image_top = image_bounds
    text_area = 0.0
    for text_object in page.get_objects([pdfium_c.FPDF_PAGEOBJ_TEXT]):
        left, bottom, right, top = text_bounds = get_page_bounds(text_object)
        center_x, center_y = (left + right) / 2, (bottom + top) / 2
        if image_left <= center_x <= image_right and image_bottom <= center_y <= image_top:
            render_mode = pdfium_c.FPDFTextObj_GetTextRenderMode(text_object)
            if render_mode == pdfium_c.FPDF_TEXTRENDERMODE_INVISIBLE:
                return True
            text_area += compute_area(text_bounds)
    return text_area >= MIN_TEXT_AREA_RATIO * compute_area(image_bounds)


def requires_ocr(page: pdfium.PdfPage, text_page: pdfium.PdfTextPage, text_length: int) -> bool:
    """Return whether images or outlines can hold text that the text layer lacks."""
    if has_only_text(page):
        return text_length == 0 and bool(text_page.get_text_range().strip())
    image_area = 0.0
    outline_segment_count = 0
    for page_object in page.get_objects([pdfium_c.FPDF_PAGEOBJ_IMAGE, pdfium_c.FPDF_PAGEOBJ_PATH]):
        if page_object.type == pdfium_c.FPDF_PAGEOBJ_IMAGE:
            image_bounds = get_page_bounds(page_object)
            if not has_text_layer(page, text_page, image_bounds):
                image_area += compute_area(image_bounds)
        elif (count := pdfium_c.FPDFPath_CountSegments(page_object)) >= MIN_GLYPH_SEGMENT_COUNT:
            outline_segment_count += count
    min_image_area = MIN_IMAGE_AREA_RATIO * math.prod(page.get_size()) if text_length else 0
    return (
        image_area > min_image_area
        or outline_segment_count > MIN_OUTLINE_SEGMENTS_PER_CHARACTER * text_length
    )


def extract_text(pdf: pdfium.PdfDocument, *, is_table: bool = False) -> DocumentText:
    document_text = DocumentText(page_texts=[], ocr_page_indexes=[])
    character_count = 0
    for page_index in range(len(pdf)):
        with closing(pdf[page_index]) as page:
            text_page = page.get_textpage()
            text = read_text_layer(text_page, is_table=is_table)
            if requires_ocr(page, text_page, len(text)):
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


def render_page_jpeg(content: bytes, page_index: int, long_side_pixels: int) -> bytes:
    with open_pdf(content) as pdf:
        return encode_jpeg(render_page(pdf[page_index], long_side_pixels))
