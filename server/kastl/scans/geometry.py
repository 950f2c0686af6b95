import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.typing import NDArray

FloatArray = NDArray[np.float64]


def compute_cross_product(first: FloatArray, second: FloatArray) -> FloatArray:
    """The result is positive where `second` points clockwise from `first` in image coordinates."""
    return first[..., 0] * second[..., 1] - first[..., 1] * second[..., 0]


def resize_image(image: MatLike, long_side_pixels: int) -> MatLike:
    height, width = image.shape[:2]
    scale = long_side_pixels / max(width, height)
    size = (max(round(width * scale), 1), max(round(height * scale), 1))
    return cv2.resize(image, size, interpolation=cv2.INTER_AREA)
