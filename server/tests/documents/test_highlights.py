from io import BytesIO

import numpy as np
import pytest
from PIL import Image

from dev.samples.images import build_text_image, draw_text_page
from dev.samples.pdfs import (
    build_image_pdf,
    build_scanned_pdf,
    build_text_pdf,
    encrypt_pdf,
    store_pages_rotated,
)
from kastl.documents.highlights import find_snippet_polygons, read_character_boxes
from kastl.documents.pdf import open_pdf, render_page_jpegs
from kastl.documents.previews import create_highlighted_preview

SNIPPET = "Die Kaution beträgt drei Monatsmieten."
PAGE_TEXT = f"Der Vertrag beginnt im März.\n{SNIPPET} Sie wird verzinst."
TEXT_PDF = build_text_pdf([PAGE_TEXT])
# The snippet's left, top, right and bottom edge, as fractions of the page.
TYPED_BOUNDS = (0.1, 0.103, 0.39, 0.117)
SCANNED_BOUNDS = (0.105, 0.137, 0.555, 0.158)


@pytest.fixture
def locate_highlight(context, user, process_file, load_item):
    async def locate_highlight(content, snippet=SNIPPET):
        file = await load_item(await process_file("file", content))
        preview, media_type = await create_highlighted_preview(context, user, file, 1, snippet)
        if media_type == "application/pdf":
            preview = render_page_jpegs(preview, range(1), 1000)[0]
        pixels = np.asarray(Image.open(BytesIO(preview)), dtype=int)
        is_yellow = pixels[..., 0] - pixels[..., 2] > 80
        bounds = Image.fromarray(is_yellow).getbbox()
        height, width = is_yellow.shape
        return bounds and tuple(np.divide(bounds, (width, height, width, height)))

    return locate_highlight


@pytest.mark.parametrize("rotation_degrees", [0, 90, 180, 270])
async def test_sentence_is_marked_in_text_layer(locate_highlight, rotation_degrees):
    bounds = await locate_highlight(store_pages_rotated(TEXT_PDF, rotation_degrees))

    assert bounds == pytest.approx(TYPED_BOUNDS, abs=0.008)


@pytest.mark.parametrize("rotation_degrees", [0, 90])
async def test_sentence_is_marked_on_scan(locate_highlight, rotation_degrees):
    content = store_pages_rotated(build_scanned_pdf([PAGE_TEXT]), rotation_degrees)

    assert await locate_highlight(content) == pytest.approx(SCANNED_BOUNDS, abs=0.008)


async def test_sentence_is_marked_on_upside_down_scan(locate_highlight):
    bounds = await locate_highlight(build_image_pdf([draw_text_page(PAGE_TEXT).rotate(180)]))

    left, top, right, bottom = SCANNED_BOUNDS
    assert bounds == pytest.approx((1 - right, 1 - bottom, 1 - left, 1 - top), abs=0.008)


async def test_sentence_is_marked_on_photo(locate_highlight):
    bounds = await locate_highlight(build_text_image(PAGE_TEXT))

    assert bounds == pytest.approx(SCANNED_BOUNDS, abs=0.008)


async def test_sentence_is_marked_despite_owner_password(locate_highlight):
    bounds = await locate_highlight(encrypt_pdf(TEXT_PDF, user_password=""))

    assert bounds == pytest.approx(TYPED_BOUNDS, abs=0.008)


@pytest.mark.parametrize("snippet", ["", "Dieser Satz fehlt auf jeder Seite."])
async def test_unknown_snippet_marks_nothing(locate_highlight, snippet):
    assert await locate_highlight(TEXT_PDF, snippet) is None


@pytest.mark.parametrize("similar_row", ["Huber -50", "Huber 500", "Huber 5.0", "Dr. Huber 50"])
def test_similar_row_is_not_highlighted(similar_row):
    content = build_text_pdf([f"{similar_row}\nHuber 50"])
    with open_pdf(content) as pdf:
        boxes = read_character_boxes(pdf[0])

    [polygon] = find_snippet_polygons(boxes, "Huber 50")

    assert polygon[2] == boxes[-1].bottom_right
