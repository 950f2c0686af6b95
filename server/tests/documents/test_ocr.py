from io import BytesIO

import cv2
import numpy as np
import pytest
from PIL import Image, ImageOps
from reportlab.lib.pagesizes import A4
from reportlab.lib.utils import ImageReader
from reportlab.pdfgen.canvas import Canvas

from dev.samples.images import build_text_image, draw_text_page, encode_image
from dev.samples.pdfs import build_image_pdf, build_scanned_pdf
from kastl.documents import stages

SENTENCE = "Die Kaution beträgt drei Monatsmieten und ist vor der Übergabe der Räume zu bezahlen."
STAMP_LINE = "Dieses Dokument wurde amtssigniert und hat die Beweiskraft einer Urkunde."
VISIBLE_MODE, INVISIBLE_MODE = 0, 3


def draw_scan(canvas, text):
    canvas.drawImage(ImageReader(BytesIO(build_text_image(text))), 0, 0, *A4)


def build_scan_with_text(line_count, render_mode):
    canvas = Canvas(None)
    draw_scan(canvas, SENTENCE)
    for line_index in range(line_count):
        canvas.drawString(60, 60 + 14 * line_index, STAMP_LINE, mode=render_mode)
    return canvas.getpdfdata()


@pytest.fixture
def typed_cover_and_scan():
    canvas = Canvas(None)
    canvas.drawString(60, 700, "Deckblatt")
    canvas.showPage()
    draw_scan(canvas, SENTENCE)
    return canvas.getpdfdata()


async def test_typed_and_scanned_pages_are_read(extract_page_texts, typed_cover_and_scan):
    assert await extract_page_texts("a.pdf", typed_cover_and_scan) == ["Deckblatt", SENTENCE]


async def test_scan_with_digital_stamp_has_both_texts_once(extract_page_texts):
    canvas = Canvas(None)
    draw_scan(canvas, SENTENCE)
    canvas.drawString(60, 400, "Eingegangen am Montag")

    page_texts = await extract_page_texts("a.pdf", canvas.getpdfdata())

    assert page_texts == [f"Eingegangen am Montag\n{SENTENCE}"]


async def test_scan_with_long_digital_stamp_is_read(extract_page_texts):
    [page_text] = await extract_page_texts("a.pdf", build_scan_with_text(5, VISIBLE_MODE))

    assert page_text.endswith(SENTENCE)


@pytest.mark.parametrize(("line_count", "render_mode"), [(5, INVISIBLE_MODE), (30, VISIBLE_MODE)])
async def test_image_with_text_layer_does_not_require_ocr(process_file, line_count, render_mode):
    file = await process_file("a.pdf", build_scan_with_text(line_count, render_mode))

    assert file["ocrState"] == "none"


async def test_text_drawn_as_outlines_is_read(extract_page_texts):
    strokes = np.asarray(ImageOps.scale(draw_text_page(SENTENCE).convert("L"), 3)) < 128
    contours, _ = cv2.findContours(strokes.astype(np.uint8), cv2.RETR_LIST, cv2.CHAIN_APPROX_SIMPLE)
    canvas = Canvas(None, bottomup=False)
    path = canvas.beginPath()
    for contour in contours:
        first_point, *other_points = contour[:, 0] / 6
        path.moveTo(*first_point)
        for point in other_points:
            path.lineTo(*point)
    canvas.drawPath(path, stroke=0, fill=1)

    assert await extract_page_texts("a.pdf", canvas.getpdfdata()) == [SENTENCE]


async def test_logo_does_not_require_ocr(process_file):
    canvas = Canvas(None)
    canvas.drawImage(ImageReader(Image.new("RGB", (1200, 400), "red")), 400, 750, 150, 50)
    canvas.drawString(60, 700, "Rechnung")

    assert (await process_file("a.pdf", canvas.getpdfdata()))["ocrState"] == "none"


async def test_scan_in_an_enlarged_form_object_is_read(extract_page_texts):
    canvas = Canvas(None)
    canvas.beginForm("scan")
    canvas.scale(0.1, 0.1)
    draw_scan(canvas, SENTENCE)
    canvas.endForm()
    canvas.drawString(60, 400, "Beilage")
    canvas.scale(10, 10)
    canvas.doForm("scan")

    assert await extract_page_texts("a.pdf", canvas.getpdfdata()) == [f"Beilage\n{SENTENCE}"]


@pytest.mark.parametrize("rotation_degrees", [6, 90, 180, 267])
async def test_rotated_scan_has_same_text(extract_page_texts, rotation_degrees):
    image = draw_text_page(SENTENCE).rotate(
        rotation_degrees, Image.Resampling.BICUBIC, expand=True, fillcolor="white"
    )

    assert await extract_page_texts("a.pdf", build_image_pdf([image])) == [SENTENCE]


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF", "WEBP"])
async def test_photo_is_read(extract_page_texts, image_format):
    assert await extract_page_texts("photo", build_text_image(SENTENCE, image_format)) == [SENTENCE]


async def test_light_text_on_dark_background_is_read(extract_page_texts):
    content = encode_image(ImageOps.invert(draw_text_page(SENTENCE)))

    assert await extract_page_texts("a.jpg", content) == [SENTENCE]


async def test_photo_without_text_is_neither_recognized_nor_failed(process_file):
    file = await process_file("a.jpg", encode_image(Image.radial_gradient("L")))

    assert (file["ocrState"], file["skipReason"]) == ("none", None)


async def test_scan_is_completed_across_batches(extract_page_texts, monkeypatch):
    monkeypatch.setattr(stages, "OCR_BATCH_SECONDS", 0)
    page_texts = ["Die erste Seite des Vertrags", "Die zweite Seite des Vertrags"]

    assert await extract_page_texts("a.pdf", build_scanned_pdf(page_texts)) == page_texts


async def test_scan_keeps_preview_without_tesseract(context, process_file):
    context.settings.tesseract_command = "missing-tesseract"

    file = await process_file("a.pdf", build_scanned_pdf([SENTENCE]))

    actual = (file["previewState"], file["ocrState"], file["skipReason"])
    assert actual == ("pdf", "failed", "ocr_failed")


async def test_text_layer_is_kept_without_tesseract(
    context, process_file, load_page_texts, typed_cover_and_scan
):
    context.settings.tesseract_command = "missing-tesseract"

    file = await process_file("a.pdf", typed_cover_and_scan)

    assert (file["ocrState"], await load_page_texts(file)) == ("failed", ["Deckblatt", ""])


async def test_reprocessing_makes_failed_pages_searchable(
    client, context, process_file, run_tasks, typed_cover_and_scan, monkeypatch
):
    monkeypatch.setattr(context.settings, "tesseract_command", "missing-tesseract")
    file = await process_file("a.pdf", typed_cover_and_scan)
    monkeypatch.undo()

    await client.post_json(f"/files/{file['id']}/reprocess")
    await run_tasks()

    hits = (await client.get_json("/search", query="Monatsmieten"))["items"]
    assert [hit["page"] for hit in hits] == [2]
