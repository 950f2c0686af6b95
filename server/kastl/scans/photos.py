"""Operations on encoded photos. They run in a parser process."""

import cv2
import numpy as np
from cv2.typing import MatLike
from PIL import Image, ImageOps

from kastl.documents.errors import ProcessingError
from kastl.documents.images import convert_to_rgb, encode_jpeg, open_image
from kastl.drive.models import SkipReason
from kastl.scans.correction import correct_lighting, correct_perspective
from kastl.scans.detection import find_page_corners
from kastl.scans.geometry import FloatArray, resize_image

MAX_PIXEL_COUNT = 26_000_000
# With its share of the PDF's structure, a page stays under 1 MB.
MAX_PAGE_SIZE_BYTES = 950_000
DOWNSCALE_FACTOR = 0.85

cv2.setNumThreads(0)


def decode_photo(content: bytes) -> MatLike:
    """Return the upright RGB pixels."""
    image = open_image(content)
    if (pixel_count := image.width * image.height) > MAX_PIXEL_COUNT:
        raise ProcessingError(
            SkipReason.TOO_MANY_PIXELS, f"pixel_count={pixel_count} exceeds {MAX_PIXEL_COUNT}"
        )
    return np.asarray(convert_to_rgb(ImageOps.exif_transpose(image)))


def detect_corners(content: bytes) -> FloatArray | None:
    return find_page_corners(decode_photo(content))


def render_page(content: bytes, corners: FloatArray) -> bytes:
    """Return the corrected page as a JPEG of at most MAX_PAGE_SIZE_BYTES."""
    page = correct_lighting(correct_perspective(decode_photo(content), corners))
    while len(jpeg := encode_jpeg(Image.fromarray(page))) > MAX_PAGE_SIZE_BYTES:
        page = resize_image(page, round(max(page.shape) * DOWNSCALE_FACTOR))
    return jpeg
