"""Extraction of the straight lines in a photo that can be sides of a page."""

from dataclasses import dataclass

import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.typing import NDArray

from kastl.scans.geometry import FloatArray, compute_cross_product

# Every length in this module refers to an image with this long side.
IMAGE_SIZE_PIXELS = 480
# Distances along a line, from its point that is nearest to the image centre.
POSITIONS = np.arange(-340, 341)
# Distances across a line within which an edge counts, because paper curls.
EDGE_OFFSETS = np.arange(-3, 4)
CONTRAST_OFFSETS = np.array([-6, 6])
TEXT_KERNEL = np.ones((7, 7), np.uint8)
# White paper on light wood differs more in hue than in lightness.
LAB_WEIGHTS = np.array([1, 3, 3], np.float32)
CANNY_THRESHOLDS = (10, 22)
MIN_ALIGNMENT = np.cos(np.radians(20))
MIN_CONTRAST = 5
FULL_CONTRAST = 40
MIN_SEGMENT_LENGTH_PIXELS = 16
MAX_SEGMENT_COUNT = 160
MAX_LINE_COUNT = 36
DUPLICATE_DISTANCE_PIXELS = 4


@dataclass(frozen=True)
class Line:
    """A directed line with the lighter area on its right."""

    origin: FloatArray
    direction: FloatArray
    # For each of POSITIONS, the contrast of the edge from 0 (no edge) to 1.
    strengths: FloatArray


def compute_edge_normals(image: MatLike) -> MatLike:
    """Return the unit gradient at each edge pixel, and zero elsewhere."""
    channels = cv2.GaussianBlur(cv2.cvtColor(image, cv2.COLOR_RGB2Lab) * LAB_WEIGHTS, (0, 0), 1.2)
    gradients = np.stack(
        [cv2.Sobel(channels, cv2.CV_32F, 1, 0), cv2.Sobel(channels, cv2.CV_32F, 0, 1)], axis=-1
    )
    magnitudes = np.hypot(gradients[..., 0], gradients[..., 1])
    strongest_channels = magnitudes.argmax(axis=2)[..., None, None]
    gradient = np.take_along_axis(gradients, strongest_channels, axis=2)[:, :, 0]
    x_gradient, y_gradient = cv2.split(gradient.astype(np.int16))
    is_edge = cv2.Canny(x_gradient, y_gradient, *CANNY_THRESHOLDS, L2gradient=True) > 0
    normals: MatLike = gradient * (is_edge / magnitudes.max(axis=2).clip(min=1))[..., None]
    return normals


def find_segments(image: MatLike) -> list[FloatArray]:
    """Return the end points of the longest straight segments."""
    detector = cv2.createLineSegmentDetector(cv2.LSD_REFINE_STD, scale=0.6, quant=1)
    lightness, _, yellowness = cv2.split(cv2.cvtColor(image, cv2.COLOR_RGB2Lab))
    amplified_yellowness = cv2.addWeighted(yellowness, 4, yellowness, 0, -3 * 128)
    results = [detector.detect(channel)[0] for channel in (lightness, amplified_yellowness)]
    segments = np.array(
        [segment for result in results if result is not None for segment in result], np.float64
    ).reshape(-1, 2, 2)
    lengths = np.linalg.norm(segments[:, 1] - segments[:, 0], axis=1)
    indexes = np.argsort(-lengths)[:MAX_SEGMENT_COUNT]
    return [segments[index] for index in indexes if lengths[index] >= MIN_SEGMENT_LENGTH_PIXELS]


def fit_line(points: FloatArray, center: FloatArray) -> tuple[FloatArray, FloatArray]:
    """Return the line's point that is nearest to `center`, and its direction."""
    parameters = cv2.fitLine(points.astype(np.float32), cv2.DIST_L2, 0, 0.01, 0.01)
    direction, point = parameters.reshape(2, 2).astype(np.float64)
    return point + direction * ((center - point) @ direction), direction


def compute_normal(direction: FloatArray) -> FloatArray:
    return np.array([-direction[1], direction[0]])


def build_grid(origin: FloatArray, direction: FloatArray, offsets: NDArray[np.int_]) -> FloatArray:
    """Return the points at POSITIONS, in one row for each offset to the right of the line."""
    points = origin + POSITIONS[:, None] * direction
    return points + offsets[:, None, None] * compute_normal(direction)


def sample_image(image: MatLike, grid: FloatArray) -> FloatArray:
    x_map, y_map = cv2.split(grid.astype(np.float32))
    return cv2.remap(image, x_map, y_map, cv2.INTER_NEAREST).astype(np.float64)


def trace_segment(image: MatLike, edge_normals: MatLike, segment: FloatArray) -> list[Line]:
    """Extend `segment` along the edge pixels that continue it, and return both directions."""
    center = np.array(image.shape[1::-1]) / 2
    points = segment
    # The second pass corrects the angle of a short segment.
    for _ in range(2):
        origin, direction = fit_line(points, center)
        grid = build_grid(origin, direction, EDGE_OFFSETS)
        is_edge = abs(sample_image(edge_normals, grid) @ compute_normal(direction)) > MIN_ALIGNMENT
        points = np.concatenate([segment, grid[is_edge]])
    left, right = sample_image(image, build_grid(origin, direction, CONTRAST_OFFSETS))
    lines = []
    for sign in (1, -1):
        contrasts = (sign * (right - left)).max(axis=1)
        is_supported = is_edge.any(axis=0) & (contrasts >= MIN_CONTRAST)
        strengths = is_supported * (contrasts / FULL_CONTRAST).clip(0, 1)
        lines.append(Line(origin, sign * direction, strengths[::sign]))
    return lines


def is_duplicate(line: Line, other: Line) -> bool:
    if line.direction @ other.direction < MIN_ALIGNMENT:
        return False
    points = line.origin + POSITIONS[line.strengths > 0, None] * line.direction
    distances = abs(compute_cross_product(other.direction, points - other.origin))
    return bool(distances.mean() < DUPLICATE_DISTANCE_PIXELS)


def find_lines(image: MatLike) -> list[Line]:
    """Return the strongest distinct lines of an RGB image of IMAGE_SIZE_PIXELS."""
    image = cv2.medianBlur(cv2.morphologyEx(image, cv2.MORPH_CLOSE, TEXT_KERNEL), 5)
    edge_normals = compute_edge_normals(image)
    candidates = [
        line
        for segment in find_segments(image)
        for line in trace_segment(image, edge_normals, segment)
        if np.count_nonzero(line.strengths) >= MIN_SEGMENT_LENGTH_PIXELS
    ]
    lines: list[Line] = []
    for candidate in sorted(candidates, key=lambda line: -line.strengths.sum()):
        if len(lines) < MAX_LINE_COUNT and not any(is_duplicate(candidate, line) for line in lines):
            lines.append(candidate)
    return lines
