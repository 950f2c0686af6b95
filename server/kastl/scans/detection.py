"""Selection of the four lines that outline a page."""

import numpy as np
from cv2.typing import MatLike

from kastl.scans.geometry import FloatArray, compute_cross_product, resize_image
from kastl.scans.lines import IMAGE_SIZE_PIXELS, POSITIONS, Line, find_lines

MIN_CORNER_SINE = np.sin(np.radians(50))
# The distance by which a corner can lie outside the image.
MARGIN_PIXELS = 12
MIN_SIDE_LENGTH_PIXELS = 48
MIN_SIDE_COVERAGE = 0.55
MIN_AREA_FRACTION = 0.06
# An edge that continues past a corner, within this range, suggests a tile or a shadow.
OVERSHOOT_RANGE_PIXELS = (6, 26)
OVERSHOOT_PENALTY = 0.3


def compute_intersections(lines: list[Line], size: FloatArray) -> FloatArray:
    """Return the position on line i of its intersection with line j, or NaN if it is no corner."""
    origins = np.array([line.origin for line in lines])
    directions = np.array([line.direction for line in lines])
    sines = compute_cross_product(directions[:, None], directions)
    sines[abs(sines) < MIN_CORNER_SINE] = np.nan
    positions = compute_cross_product(origins - origins[:, None], directions) / sines
    points = origins[:, None] + positions[..., None] * directions[:, None]
    is_visible = ((points > -MARGIN_PIXELS) & (points < size + MARGIN_PIXELS)).all(axis=2)
    return np.where(is_visible, positions, np.nan)


def average_ranges(values: FloatArray, starts: FloatArray, ends: FloatArray) -> FloatArray:
    """Average `values`, which belong to POSITIONS, over each range of positions."""
    totals = values.cumsum()
    sums = np.interp(ends, POSITIONS, totals) - np.interp(starts, POSITIONS, totals)
    return np.asarray(sums / (ends - starts).clip(min=1))


def score_sides(line: Line, intersections: FloatArray, directions: FloatArray) -> FloatArray:
    """Score `line` as the side between each previous line (row) and each next line (column)."""
    is_clockwise = compute_cross_product(line.direction, directions) > 0
    starts = np.where(is_clockwise, np.nan, intersections)[:, None]
    ends = np.where(is_clockwise, intersections, np.nan)[None, :]
    lengths = ends - starts
    support = np.sign(line.strengths)
    coverage = average_ranges(support, starts, ends)
    near, far = OVERSHOOT_RANGE_PIXELS
    start_overshoot = average_ranges(support, starts - far, starts - near)
    end_overshoot = average_ranges(support, ends + near, ends + far)
    scores = (
        np.sqrt(lengths * average_ranges(line.strengths, starts, ends))
        * coverage**2
        * (1 - OVERSHOOT_PENALTY * (start_overshoot + end_overshoot))
    )
    is_side = (lengths >= MIN_SIDE_LENGTH_PIXELS) & (coverage >= MIN_SIDE_COVERAGE)
    return np.where(is_side, scores, 0)


def select_corners(lines: list[Line], size: FloatArray) -> FloatArray | None:
    """Return the corners of the clockwise cycle of lines with the highest product of scores."""
    intersections = compute_intersections(lines, size)
    directions = np.array([line.direction for line in lines])
    side_scores = np.array(
        [score_sides(line, intersections[index], directions) for index, line in enumerate(lines)]
    )
    # The axes of `side_scores` are the line, the previous line and the next line.
    scores = np.einsum("adb,bac,cbd,dca->abcd", *[side_scores] * 4)
    if scores.max() == 0:
        return None
    indexes = np.array(np.unravel_index(scores.argmax(), scores.shape))
    return np.array(
        [
            lines[index].origin + intersections[index, next_index] * lines[index].direction
            for index, next_index in zip(indexes, np.roll(indexes, -1), strict=True)
        ]
    )


def find_page_corners(photo: MatLike) -> FloatArray | None:
    """Return the corners as fractions of the RGB photo's size, clockwise from the top left."""
    image = resize_image(photo, IMAGE_SIZE_PIXELS)
    size = np.array(image.shape[1::-1], np.float64)
    lines = find_lines(image)
    corners = select_corners(lines, size) if lines else None
    if corners is None:
        return None
    area = compute_cross_product(corners[2] - corners[0], corners[3] - corners[1]) / 2
    if area < MIN_AREA_FRACTION * size.prod():
        return None
    sides = np.roll(corners, -1, axis=0) - corners
    top_index = (sides[:, 0] / np.linalg.norm(sides, axis=1)).argmax()
    return np.clip((np.roll(corners, -top_index, axis=0) + 0.5) / size, 0, 1)
