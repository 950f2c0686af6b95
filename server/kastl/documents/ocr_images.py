"""Preparation of a page for Tesseract. Runs in a parser process."""

import math
from typing import NamedTuple

import cv2
import numpy as np
import pypdfium2.raw as pdfium_c
from PIL import Image

from kastl.documents.images import open_image
from kastl.documents.pdf import open_pdf, render_page

# A4 at about 250 dpi.
OCR_PIXEL_COUNT = 6_000_000
MAX_SIDE_PIXELS = 12_000
MAX_UPSCALE_FACTOR = 3

SAMPLE_REDUCTION = 4
BACKGROUND_KERNEL_PIXELS = 41
# Clips faint textures, such as wood grain, to white.
BRIGHTNESS_GAIN = 1.05
SKEW_CANDIDATES_DEGREES = sorted((step / 2 for step in range(-24, 25)), key=abs)
MAX_STROKE_BRIGHTNESS = 200

# Each thread's stack would count against the process's memory limit.
cv2.setNumThreads(0)


class OcrImage(NamedTuple):
    image: Image.Image
    # The counterclockwise rotation that aligns the lines of text with the image's edges.
    skew_degrees: float


def remove_background(image: Image.Image) -> Image.Image:
    """Return dark strokes on white, despite shadows, a table top or light text on dark."""
    sample = np.asarray(image.reduce(SAMPLE_REDUCTION))
    background = cv2.resize(cv2.medianBlur(sample, BACKGROUND_KERNEL_PIXELS), image.size)
    contrast = cv2.absdiff(np.asarray(image), background)
    max_contrast = np.maximum(background, 255 - background)
    brightness = 255 - cv2.divide(contrast, max_contrast, scale=255)
    return Image.fromarray(cv2.convertScaleAbs(brightness, alpha=BRIGHTNESS_GAIN))


def estimate_skew(image: Image.Image) -> float:
    """Return the angle at which the dark strokes concentrate in the fewest rows or columns."""
    ys, xs = np.nonzero(np.asarray(image.reduce(SAMPLE_REDUCTION)) < MAX_STROKE_BRIGHTNESS)

    def score_angle(degrees: float) -> int:
        sine, cosine = np.sin(np.radians(degrees)), np.cos(np.radians(degrees))
        projections = (ys * cosine - xs * sine, xs * cosine + ys * sine)
        histograms = (np.bincount((values + MAX_SIDE_PIXELS).astype(int)) for values in projections)
        return max(int(np.square(np.diff(histogram)).sum()) for histogram in histograms)

    return max(SKEW_CANDIDATES_DEGREES, key=score_angle)


def create_ocr_image(grayscale_image: Image.Image) -> OcrImage:
    image = remove_background(grayscale_image)
    return OcrImage(image, estimate_skew(image))


def compute_scale(width: float, height: float) -> float:
    return min(math.sqrt(OCR_PIXEL_COUNT / (width * height)), MAX_SIDE_PIXELS / max(width, height))


def prepare_photo(content: bytes) -> OcrImage:
    image = open_image(content).convert("L")
    scale = min(compute_scale(*image.size), MAX_UPSCALE_FACTOR)
    image = image.resize((math.ceil(image.width * scale), math.ceil(image.height * scale)))
    return create_ocr_image(image)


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
    return create_ocr_image(image)
