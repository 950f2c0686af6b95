"""Random photos of a page on a table, with the page's true corners."""

import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.random import Generator
from PIL import Image, ImageDraw

from dev.samples.images import load_font
from kastl.scans.correction import UNIT_SQUARE
from kastl.scans.geometry import FloatArray

PHOTO_SIZE = (900, 1200)
BACKGROUNDS = ("dark wood", "light wood", "plain", "light desk", "fabric", "tiles", "clutter")
PAGE_SIZES = ((620, 877), (620, 802), (877, 620), (340, 877))
SAMPLE_LINE = "Die Rechnung ist binnen 14 Tagen zahlbar. Payment is due within 14 days of receipt."


def generate_noise(random: Generator, column_count: int, row_count: int) -> MatLike:
    values = random.standard_normal((row_count, column_count), np.float32)
    return cv2.resize(values, PHOTO_SIZE, interpolation=cv2.INTER_CUBIC)[..., None]


def generate_point(random: Generator) -> list[int]:
    return [int(random.integers(length)) for length in PHOTO_SIZE]


def draw_background(random: Generator, background: str) -> MatLike:
    image = generate_noise(random, 6, 8) * 4 + random.uniform(25, 170, 3)
    match background:
        case "dark wood" | "light wood":
            color = (105, 68, 40) if background == "dark wood" else (208, 184, 150)
            grain = generate_noise(random, 5, 170) * 0.06 + generate_noise(random, 2, 14) * 0.05
            image = (1 + grain) * color
        case "light desk":
            image = generate_noise(random, 6, 8) * 3 + random.uniform(195, 215, 3)
        case "fabric":
            image += generate_noise(random, 220, 300) * 22
        case "tiles":
            rows, columns = np.indices(PHOTO_SIZE[::-1]) // random.integers(110, 320)
            image += ((rows + columns) % 2 * random.uniform(15, 45))[..., None]
        case "clutter":
            for _ in range(4):
                fill = random.uniform(10, 220, 3).tolist()
                cv2.line(image, generate_point(random), generate_point(random), fill, 18)
                cv2.circle(image, generate_point(random), 80, fill[::-1], cv2.FILLED)
                cv2.rectangle(image, (*generate_point(random), 220, 300), fill, cv2.FILLED)
    rotation = cv2.getRotationMatrix2D(generate_point(random), random.uniform(0, 180), 1)
    return cv2.warpAffine(
        image.astype(np.float32), rotation, PHOTO_SIZE, borderMode=cv2.BORDER_REFLECT
    )


def draw_page(random: Generator) -> Image.Image:
    width, height = PAGE_SIZES[random.integers(len(PAGE_SIZES))]
    page = Image.new("RGB", (width, height), (242, 240, int(random.integers(222, 248))))
    draw = ImageDraw.Draw(page)
    font = load_font(13)
    for top in range(70, height - 70, 24):
        draw.text((40, top), SAMPLE_LINE[: random.integers(width // 9)], "#222222", font)
    for style in ({"fill": "#35507A"}, {"outline": "black"}):
        if random.random() < 0.5:
            top = int(random.integers(40, height - 260))
            box = (40, top, width - 40, top + int(random.integers(40, 220)))
            draw.rectangle(box, style.get("fill"), style.get("outline"), width=2)
    return page


def project_corners(random: Generator, page_size: tuple[int, int]) -> FloatArray:
    """Return the pixel positions of a fully visible page, tilted by up to 30° on each axis."""
    points = np.c_[(UNIT_SQUARE - 0.5) * page_size / max(page_size), np.zeros(4)]
    size = np.array(PHOTO_SIZE)
    while True:
        rotation, _ = cv2.Rodrigues(np.radians(random.uniform(-30, 30, 3)))
        positions = points @ rotation.T + random.uniform((-0.15, -0.15, 0.9), (0.15, 0.15, 1.7))
        focal_length = random.uniform(0.58, 0.75) * np.linalg.norm(size)
        corners: FloatArray = positions[:, :2] / positions[:, 2:] * focal_length + size / 2
        if ((corners > 10) & (corners < size - 10)).all():
            return corners


def apply_camera_effects(random: Generator, scene: MatLike) -> Image.Image:
    """Add uneven and tinted light, the shadow of an arm, blur and sensor noise."""
    shadow = np.zeros(PHOTO_SIZE[::-1], np.float32)
    arm_start = (int(random.integers(PHOTO_SIZE[0])), PHOTO_SIZE[1])
    cv2.line(shadow, arm_start, generate_point(random), [1], int(random.integers(120, 420)))
    penumbra_pixels = int(random.integers(8, 120))
    shade = cv2.blur(shadow, (penumbra_pixels, penumbra_pixels))[..., None]
    light = (1 + generate_noise(random, 2, 3) * 0.07) * (1 - shade * random.uniform(0, 0.5))
    tint = (random.uniform(0.7, 1) * random.uniform(0.9, 1, 3)).astype(np.float32)
    photo = cv2.GaussianBlur(scene * light * tint, (0, 0), random.uniform(0.5, 1.6))
    photo += random.standard_normal(photo.shape, np.float32) * random.uniform(1, 6)
    return Image.fromarray(photo.clip(0, 255).astype(np.uint8))


def generate_page_photo(random: Generator, background: str) -> tuple[Image.Image, FloatArray]:
    """Return the photo and the page's corners as fractions of its size."""
    page = draw_page(random)
    corners = project_corners(random, page.size)
    homography = cv2.getPerspectiveTransform(
        (UNIT_SQUARE * page.size).astype(np.float32), corners.astype(np.float32)
    )
    layer = cv2.warpPerspective(np.array(page.convert("RGBA"), np.float32), homography, PHOTO_SIZE)
    opacity = layer[..., 3:] / 255
    contact_shadow = cv2.blur(np.roll(opacity, 4, axis=(0, 1)), (11, 11))[..., None]
    table = draw_background(random, background) * (1 - contact_shadow * random.uniform(0, 0.4))
    scene = layer[..., :3] + table * (1 - opacity)
    return apply_camera_effects(random, scene), corners / PHOTO_SIZE


def measure_corner_error(actual: FloatArray, expected: FloatArray) -> float:
    """Return the largest distance between matching corners as a fraction of the diagonal."""
    distances = np.linalg.norm((actual - expected) * PHOTO_SIZE, axis=1)
    return float(distances.max() / np.linalg.norm(PHOTO_SIZE))
