import cv2
import numpy as np
import pytest
from PIL import Image, ImageDraw

from dev.samples.images import encode_image
from dev.samples.photos import PHOTO_SIZE, project_corners
from kastl.scans.correction import UNIT_SQUARE, correct_lighting, correct_perspective
from kastl.scans.photos import render_page


def build_shaded_page():
    """Return a page in warm light whose left half lies in a shadow."""
    page = Image.new("RGB", (800, 1100), (225, 210, 185))
    draw = ImageDraw.Draw(page)
    draw.line((50, 200, 750, 200), fill=(30, 30, 30), width=5)
    draw.rectangle((480, 240, 760, 340), fill=(158, 147, 130))
    draw.rectangle((480, 400, 760, 700), fill=(200, 40, 40))
    draw.rectangle((480, 760, 760, 1040), fill=(40, 38, 34))
    light = np.interp(np.arange(800), [300, 420], [0.55, 1])[:, None]
    return (np.asarray(page) * light).astype(np.uint8)


def test_shaded_paper_becomes_white():
    assert correct_lighting(build_shaded_page())[100].min() >= 245


def test_ink_stays_dark():
    assert correct_lighting(build_shaded_page())[200, 60:740].max() < 40


def test_large_colored_area_keeps_its_color():
    assert correct_lighting(build_shaded_page())[550, 620].tolist() == pytest.approx(
        (230, 25, 25), abs=25
    )


def test_gray_box_is_not_removed_as_a_shadow():
    assert correct_lighting(build_shaded_page())[290, 620].max() < 200


def test_large_dark_area_stays_dark():
    assert correct_lighting(build_shaded_page())[900, 620].max() < 40


@pytest.mark.parametrize("seed", range(3))
def test_tilted_page_regains_its_proportions(seed):
    corners = project_corners(np.random.default_rng(seed), (210, 297)) / PHOTO_SIZE

    height, width, _ = correct_perspective(np.asarray(Image.new("RGB", PHOTO_SIZE)), corners).shape

    assert width / height == pytest.approx(210 / 297, rel=0.04)


def test_background_is_cropped_away():
    points = np.array([[200, 150], [760, 220], [820, 1050], [90, 980]])
    photo = cv2.fillPoly(np.zeros((1200, 900, 3), np.uint8), [points], (255, 255, 255))

    assert correct_perspective(photo, points / PHOTO_SIZE)[3:-3, 3:-3].min() == 255


def test_incompressible_page_stays_under_one_megabyte():
    noise = np.random.default_rng(0).integers(256, size=(2300, 1700, 3), dtype=np.uint8)

    assert len(render_page(encode_image(Image.fromarray(noise)), UNIT_SQUARE)) < 1_000_000
