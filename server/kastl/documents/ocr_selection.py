"""The decision whether a PDF page requires OCR. Runs in a parser process."""

import math
from collections.abc import Container, Iterable, Iterator
from ctypes import c_float
from typing import NamedTuple

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

from kastl.documents.pdf_text import Bounds

# Images that together cover less of a page with text are taken for logos.
MIN_IMAGE_AREA_RATIO = 0.04
MIN_TEXT_LAYER_LENGTH = 300
# Visible text covers at least this share of a background image. A stamp on a scan covers less.
MIN_TEXT_AREA_RATIO = 0.15
# A filled path with this many segments can be a letter, unlike a rule or a table cell.
MIN_GLYPH_SEGMENT_COUNT = 10
MIN_OUTLINE_SEGMENTS_PER_CHARACTER = 10


class PageObject(NamedTuple):
    handle: object
    object_type: int
    # From the coordinates of the enclosing form to those of the page.
    matrix: pdfium.PdfMatrix

    def compute_bounds(self) -> Bounds:
        edges = [c_float() for _ in range(4)]
        pdfium_c.FPDFPageObj_GetBounds(self.handle, *edges)
        bounds: Bounds = self.matrix.on_rect(*(edge.value for edge in edges))
        return bounds


def read_matrix(handle: object) -> pdfium.PdfMatrix:
    matrix = pdfium_c.FS_MATRIX()
    pdfium_c.FPDFPageObj_GetMatrix(handle, matrix)
    return pdfium.PdfMatrix.from_raw(matrix)


def filter_objects(
    handles: Iterable[object], object_types: Container[int], matrix: pdfium.PdfMatrix
) -> Iterator[PageObject]:
    for handle in handles:
        object_type = pdfium_c.FPDFPageObj_GetType(handle)
        if object_type in object_types:
            yield PageObject(handle, object_type, matrix)
        elif object_type == pdfium_c.FPDF_PAGEOBJ_FORM:
            indexes = range(pdfium_c.FPDFFormObj_CountObjects(handle))
            children = [pdfium_c.FPDFFormObj_GetObject(handle, index) for index in indexes]
            yield from filter_objects(children, object_types, read_matrix(handle).multiply(matrix))


def list_objects(page: pdfium.PdfPage, *object_types: int) -> list[PageObject]:
    """Replace `page.get_objects`, whose wrappers cost more than extracting the text."""
    indexes = range(pdfium_c.FPDFPage_CountObjects(page))
    handles = [pdfium_c.FPDFPage_GetObject(page.raw, index) for index in indexes]
    return list(filter_objects(handles, object_types, pdfium.PdfMatrix()))


def compute_area(bounds: Bounds) -> float:
    left, bottom, right, top = bounds
    return (right - left) * (top - bottom)


def has_text_layer(text_page: pdfium.PdfTextPage, image_bounds: Bounds) -> bool:
    """Return whether the image is a scan with invisible OCR text, or the background of text."""
    if len(text_page.get_text_bounded(*image_bounds)) < MIN_TEXT_LAYER_LENGTH:
        return False
    image_left, image_bottom, image_right, image_top = image_bounds
    text_area = 0.0
    for text_object in list_objects(text_page.page, pdfium_c.FPDF_PAGEOBJ_TEXT):
        left, bottom, right, top = text_bounds = text_object.compute_bounds()
        center_x, center_y = (left + right) / 2, (bottom + top) / 2
        if image_left <= center_x <= image_right and image_bottom <= center_y <= image_top:
            render_mode = pdfium_c.FPDFTextObj_GetTextRenderMode(text_object.handle)
            if render_mode == pdfium_c.FPDF_TEXTRENDERMODE_INVISIBLE:
                return True
            text_area += compute_area(text_bounds)
    return text_area >= MIN_TEXT_AREA_RATIO * compute_area(image_bounds)


def requires_ocr(text_page: pdfium.PdfTextPage, text_length: int) -> bool:
    """Return whether the text layer is unreadable, or images or outlines can hold more text."""
    if text_length == 0 and text_page.get_text_range().strip():
        return True
    page = text_page.page
    image_area = 0.0
    outline_segment_count = 0
    for graphic in list_objects(page, pdfium_c.FPDF_PAGEOBJ_IMAGE, pdfium_c.FPDF_PAGEOBJ_PATH):
        if graphic.object_type == pdfium_c.FPDF_PAGEOBJ_IMAGE:
            image_bounds = graphic.compute_bounds()
            if not has_text_layer(text_page, image_bounds):
                image_area += compute_area(image_bounds)
        elif (count := pdfium_c.FPDFPath_CountSegments(graphic.handle)) >= MIN_GLYPH_SEGMENT_COUNT:
            outline_segment_count += count
    min_image_area = MIN_IMAGE_AREA_RATIO * math.prod(page.get_size()) if text_length else 0
    return (
        image_area > min_image_area
        or outline_segment_count > MIN_OUTLINE_SEGMENTS_PER_CHARACTER * text_length
    )
