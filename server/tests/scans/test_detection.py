import numpy as np
import pytest
from PIL import Image, ImageDraw, ImageOps

from dev.samples.images import draw_text_page
from dev.samples.photos import (
    BACKGROUNDS,
    SAMPLE_LINE,
    apply_camera_effects,
    draw_background,
    generate_page_photo,
    measure_corner_error,
)
from kastl.scans.detection import find_page_corners


@pytest.mark.parametrize(("seed", "background"), list(enumerate(BACKGROUNDS)))
def test_page_is_found_on_background(seed, background):
    photo, expected = generate_page_photo(np.random.default_rng(seed), background)

    assert measure_corner_error(find_page_corners(np.asarray(photo)), expected) < 0.02


def test_letterbox_bars_are_not_page_edges():
    photo, expected = generate_page_photo(np.random.default_rng(0), "light wood")

    corners = find_page_corners(np.asarray(ImageOps.expand(photo, (photo.width // 2, 0))))

    assert measure_corner_error((corners - (0.25, 0)) * (2, 1), expected) < 0.02


@pytest.mark.parametrize("background", ["dark wood", "light wood", "plain", "fabric"])
def test_empty_table_has_no_page(background):
    random = np.random.default_rng(0)
    photo = apply_camera_effects(random, draw_background(random, background))

    assert find_page_corners(np.asarray(photo)) is None


def test_printed_boxes_in_close_up_are_not_a_page():
    photo = draw_text_page("\n".join([SAMPLE_LINE] * 4))
    ImageDraw.Draw(photo).rectangle((100, 120, 1140, 700), outline="black", width=4)
    ImageDraw.Draw(photo).rectangle((100, 900, 1140, 1600), fill="navy")

    assert find_page_corners(np.asarray(photo)) is None


def test_page_is_preferred_to_desk_pad_below_it():
    photo = Image.new("RGB", (900, 1200), "tan")
    ImageDraw.Draw(photo).rectangle((40, 40, 860, 1160), fill="darkgreen")
    ImageDraw.Draw(photo).rectangle((180, 240, 720, 960), fill="white")

    corners = find_page_corners(np.asarray(photo))

    assert measure_corner_error(corners, [[0.2, 0.2], [0.8, 0.2], [0.8, 0.8], [0.2, 0.8]]) < 0.01
