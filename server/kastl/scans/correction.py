"""Perspective and lighting correction of a photographed page."""

import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.typing import NDArray

from kastl.scans.geometry import FloatArray, resize_image

UNIT_SQUARE = np.array([[0, 0], [1, 0], [1, 1], [0, 1]], np.float32)
# The focal length of a phone's main camera (28 mm equivalent) relative to the image diagonal.
RELATIVE_FOCAL_LENGTH = 0.65
# A4 at 200 dpi.
MAX_PAGE_SIZE_PIXELS = 2339
MAX_WARP_SIZE_PIXELS = 2 * MAX_PAGE_SIZE_PIXELS

ILLUMINATION_SIZE_PIXELS = 320
INK_KERNEL = cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (11, 11))
# An area that is darker or more tinted than this, relative to the paper, is printed content.
MIN_SHADOW_BRIGHTNESS = 0.45
MAX_SHADOW_SATURATION = 0.14
SHARP_EDGE_THRESHOLDS = (30, 60)
MARGIN_PIXELS = 8
BLACK_LEVEL = 0.12
WHITE_LEVEL = 0.95


def estimate_aspect_ratio(homography: MatLike, photo_size: FloatArray) -> float:
    """Return the page's width divided by its height, which perspective distorts in the photo."""
    focal_length = RELATIVE_FOCAL_LENGTH * np.linalg.norm(photo_size)
    center_x, center_y = photo_size / 2
    camera_matrix = np.array([[focal_length, 0, center_x], [0, focal_length, center_y], [0, 0, 1]])
    width, height, _ = np.linalg.norm(np.linalg.inv(camera_matrix) @ homography, axis=0)
    return float(width / height)


def correct_perspective(photo: MatLike, corners: FloatArray) -> MatLike:
    photo_size = np.array(photo.shape[1::-1], np.float64)
    points = (corners * photo_size).astype(np.float32)
    homography = cv2.getPerspectiveTransform(UNIT_SQUARE, points)
    proportions = np.array([estimate_aspect_ratio(homography, photo_size), 1])
    side_lengths = np.linalg.norm(np.roll(points, -1, axis=0) - points, axis=1)
    scale = min(side_lengths.max(), MAX_WARP_SIZE_PIXELS) / proportions.max()
    width, height = (max(round(length), 1) for length in proportions * scale)
    page = cv2.warpPerspective(
        photo,
        homography @ np.diag([1 / width, 1 / height, 1]),
        (width, height),
        flags=cv2.INTER_LINEAR | cv2.WARP_INVERSE_MAP,
        borderMode=cv2.BORDER_REPLICATE,
    )
    # A warp does not average pixels, so reducing the size within it would alias thin strokes.
    return resize_image(page, min(max(width, height), MAX_PAGE_SIZE_PIXELS))


def find_enclosed_areas(sample: MatLike) -> NDArray[np.bool_]:
    """Mark the areas that sharp edges enclose. A shadow, unlike a gray box, reaches the margin."""
    edges = cv2.dilate(cv2.Canny(sample, *SHARP_EDGE_THRESHOLDS), np.ones((3, 3), np.uint8))
    labels = cv2.connectedComponents(cv2.bitwise_not(edges))[1].astype(np.intp)
    margin_labels = labels.copy()
    margin_labels[MARGIN_PIXELS:-MARGIN_PIXELS, MARGIN_PIXELS:-MARGIN_PIXELS] = 0
    # The paper itself is enclosed if the crop includes the table around it.
    largest_label = np.bincount(labels.ravel(), sample.min(axis=2).ravel()).argmax()
    return ~np.isin(labels, np.append(margin_labels, largest_label))


def estimate_illumination(page: MatLike) -> MatLike:
    """Return the color that blank paper would have at each pixel."""
    sample = resize_image(page, ILLUMINATION_SIZE_PIXELS)
    sample = cv2.morphologyEx(sample, cv2.MORPH_CLOSE, INK_KERNEL).clip(min=1)
    lightness = sample.sum(axis=2)
    paper_color = np.median(sample[lightness >= np.percentile(lightness, 75)], axis=0)
    relative_colors = sample / paper_color
    brightness = relative_colors.max(axis=2)
    saturation = 1 - relative_colors.min(axis=2) / brightness
    is_content = (brightness < MIN_SHADOW_BRIGHTNESS) | (saturation > MAX_SHADOW_SATURATION)
    is_content |= find_enclosed_areas(sample)
    content_mask = cv2.dilate(is_content.astype(np.uint8), np.ones((5, 5), np.uint8))
    sample = cv2.inpaint(sample, content_mask, 3, cv2.INPAINT_NS)
    return cv2.resize(cv2.medianBlur(sample, 3), page.shape[1::-1])


def correct_lighting(page: MatLike) -> MatLike:
    """Make the paper evenly white and keep the colors of ink and pictures."""
    reflectance = cv2.divide(page, estimate_illumination(page), scale=255)
    tone_curve = np.interp(np.linspace(0, 1, 256), [BLACK_LEVEL, WHITE_LEVEL], [0, 255])
    return cv2.LUT(reflectance, tone_curve.astype(np.uint8))
