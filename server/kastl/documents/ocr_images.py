"""Preparation of a page for Tesseract. Runs in a parser process."""

import math
from typing import NamedTuple

import numpy as np
import pypdfium2.raw as pdfium_c
from PIL import Image, ImageChops, ImageFilter

from kastl.documents.images import open_image
from kastl.documents.pdf import open_pdf, render_page

# A4 at about 250 dpi.
OCR_PIXEL_COUNT = 6_000_000
MAX_SIDE_PIXELS = 12_000
MAX_UPSCALE_FACTOR = 3

SKEW_SAMPLE_REDUCTION = 4
SKEW_CANDIDATES_DEGREES = sorted((step / 2 for step in range(-24, 25)), key=abs)
MIN_STROKE_CONTRAST = 40


class OcrImage(NamedTuple):
    image: Image.Image
    # The counterclockwise rotation that aligns the lines of text with the image's edges.
    skew_degrees: float


def estimate_skew(image: Image.Image) -> float:
    """Return the angle at which the dark strokes concentrate in the fewest rows or columns."""
    sample = image.reduce(SKEW_SAMPLE_REDUCTION)
    background = sample.filter(ImageFilter.MaxFilter(5)).filter(ImageFilter.MinFilter(5))
    ys, xs = np.nonzero(np.asarray(ImageChops.subtract(background, sample)) > MIN_STROKE_CONTRAST)

    def score_angle(degrees: float) -> int:
        sine, cosine = np.sin(np.radians(degrees)), np.cos(np.radians(degrees))
        projections = (ys * cosine - xs * sine, xs * cosine + ys * sine)
        histograms = (np.bincount((values + MAX_SIDE_PIXELS).astype(int)) for values in projections)
        return max(int(np.square(np.diff(histogram)).sum()) for histogram in histograms)

    return max(SKEW_CANDIDATES_DEGREES, key=score_angle)


def compute_scale(width: float, height: float) -> float:
    return min(math.sqrt(OCR_PIXEL_COUNT / (width * height)), MAX_SIDE_PIXELS / max(width, height))


def prepare_photo(content: bytes) -> OcrImage:
    image = open_image(content).convert("L")
    scale = min(compute_scale(*image.size), MAX_UPSCALE_FACTOR)
    image = image.resize((math.ceil(image.width * scale), math.ceil(image.height * scale)))
    return OcrImage(image, estimate_skew(image))


def prepare_pdf_page(content: bytes, page_index: int, *, hide_text_layer: bool) -> OcrImage:
    """With `hide_text_layer`, OCR yields only the text that extraction has not found."""
    with open_pdf(content) as pdf:
        page = pdf[page_index]
        if hide_text_layer:
            for text_object in page.get_objects([pdfium_c.FPDF_PAGEOBJ_TEXT]):
                pdfium_c.FPDFTextObj_SetTextRenderMode(
                    text_object, pdfium_c.FPDF_TEXTRENDERMODE_INVISIBLE
                )
        size = page.get_size()
        image = render_page(page, round(max(size) * compute_scale(*size))).convert("L")
    return OcrImage(image, estimate_skew(image))
