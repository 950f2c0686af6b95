"""Drawing of a cited sentence into a copy of a preview. Runs in a parser process."""

import math
import unicodedata
from collections.abc import Sequence
from difflib import SequenceMatcher
from io import BytesIO

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c
from PIL import Image, ImageChops, ImageDraw

from kastl.documents.content import PASSAGE_SEPARATOR, Point, TextBox
from kastl.documents.images import encode_jpeg, open_image
from kastl.documents.pdf import open_pdf
from kastl.documents.pdf_text import Bounds, read_form_entries

HIGHLIGHT_COLOR = (255, 226, 122)
# PDFium converts only integer device coordinates to PDF coordinates.
DEVICE_SIZE_PIXELS = 100_000
MIN_PARTIAL_MATCH_RATIO = 0.5


def normalize_text(text: str) -> str:
    """Keep letters and digits only, so that hyphenation, spacing and ligatures do not matter."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKD", text)))


def join_box_texts(box_texts: Sequence[str]) -> tuple[str, list[int]]:
    """Return the joined text, and the box index of each of its characters."""
    return "".join(box_texts), [index for index, text in enumerate(box_texts) for _ in text]


def find_passage(boxes: Sequence[TextBox], passage: str) -> tuple[int, int]:
    """Return the start and the end index in `boxes`, or (0, 0)."""
    box_texts = [normalize_text(box.text) for box in boxes]
    page_text, box_indexes = join_box_texts(box_texts)
    query = normalize_text(passage)
    offset, length = page_text.find(query), len(query)
    if offset < 0:
        offset, _, length = SequenceMatcher(None, page_text, query, False).find_longest_match()
    if length <= MIN_PARTIAL_MATCH_RATIO * len(query):
        return 0, 0
    start, end = box_indexes[offset], box_indexes[offset + length - 1] + 1
    # Include the punctuation at both ends of the passage.
    if start > 0 and not box_texts[start - 1] and passage.startswith(boxes[start - 1].text):
        start -= 1
    while end < len(boxes) and not box_texts[end] and boxes[end].text in passage[-3:]:
        end += 1
    return start, end


def is_line_boundary(boxes: Sequence[TextBox], index: int) -> bool:
    """Return whether a horizontal line of text ends before `index`."""
    if index in (0, len(boxes)):
        return True
    previous_box, box = boxes[index - 1], boxes[index]
    height = math.dist(box.top_left, box.bottom_left)
    return abs(box.bottom_left[1] - previous_box.bottom_left[1]) > height / 2


def find_whole_lines(boxes: Sequence[TextBox], passage: str) -> tuple[int, int] | None:
    """Compare signs too, because the rows `50`, `-50` and `500` of a table must not be confused."""
    query = "".join(passage.split())
    page_text, box_indexes = join_box_texts(["".join(box.text.split()) for box in boxes])
    offset = page_text.find(query) if query else -1
    while offset >= 0:
        start, end = box_indexes[offset], box_indexes[offset + len(query) - 1] + 1
        if is_line_boundary(boxes, start) and is_line_boundary(boxes, end):
            return start, end
        offset = page_text.find(query, offset + 1)
    return None


def merge_into_lines(boxes: Sequence[TextBox]) -> list[list[Point]]:
    """Return one polygon for each run of adjacent boxes."""
    runs: list[list[TextBox]] = []
    for box in boxes:
        height = math.dist(box.top_left, box.bottom_left)
        if runs and math.dist(runs[-1][-1].bottom_right, box.bottom_left) < 1.5 * height:
            runs[-1].append(box)
        else:
            runs.append([box])
    return [
        [run[0].top_left, run[-1].top_right, run[-1].bottom_right, run[0].bottom_left]
        for run in runs
    ]


def find_snippet_polygons(boxes: Sequence[TextBox], snippet: str) -> list[list[Point]]:
    """Search each passage of `snippet` after the previous one."""
    polygons = []
    for passage in snippet.split(PASSAGE_SEPARATOR):
        start, end = find_whole_lines(boxes, passage) or find_passage(boxes, passage)
        polygons += merge_into_lines(boxes[start:end])
        boxes = boxes[end:]
    return polygons


def create_text_box(text: str, bounds: Bounds, quarter_turn_count: int = 0) -> TextBox:
    """`quarter_turn_count` is the clockwise rotation of the text within `bounds`."""
    left, bottom, right, top = bounds
    corners = [(left, top), (right, top), (right, bottom), (left, bottom)]
    return TextBox(text, *corners[quarter_turn_count:], *corners[:quarter_turn_count])


def read_character_boxes(page: pdfium.PdfPage) -> list[TextBox]:
    text_page = page.get_textpage()
    boxes = []
    for index in range(text_page.count_chars()):
        character = chr(pdfium_c.FPDFText_GetUnicode(text_page, index))
        if not character.isspace():
            angle_degrees = math.degrees(pdfium_c.FPDFText_GetCharAngle(text_page, index))
            bounds = text_page.get_charbox(index, loose=True)
            boxes.append(create_text_box(character, bounds, round(angle_degrees / 90) % 4))
    return boxes


def convert_to_pdf_coordinates(page: pdfium.PdfPage, word_box: TextBox) -> TextBox:
    converter = pdfium.PdfPosConv(page, (0, 0, DEVICE_SIZE_PIXELS, DEVICE_SIZE_PIXELS, 0))
    corners = [
        converter.to_page(round(x * DEVICE_SIZE_PIXELS), round(y * DEVICE_SIZE_PIXELS))
        for x, y in word_box[1:]
    ]
    return TextBox(word_box.text, *corners)


def draw_polygon(page: pdfium.PdfPage, polygon: list[Point]) -> None:
    """Add page content rather than an annotation, which some viewers do not draw."""
    path = pdfium_c.FPDFPageObj_CreateNewPath(*polygon[0])
    for point in polygon[1:]:
        pdfium_c.FPDFPath_LineTo(path, *point)
    pdfium_c.FPDFPath_Close(path)
    pdfium_c.FPDFPath_SetDrawMode(path, pdfium_c.FPDF_FILLMODE_WINDING, False)
    pdfium_c.FPDFPageObj_SetFillColor(path, *HIGHLIGHT_COLOR, 255)
    pdfium_c.FPDFPageObj_SetBlendMode(path, b"Multiply")
    pdfium_c.FPDFPage_InsertObject(page, path)


def highlight_pdf(
    content: bytes, page_index: int, word_boxes: list[TextBox], snippet: str
) -> bytes:
    with open_pdf(content) as pdf:
        page = pdf[page_index]
        boxes = [
            *read_character_boxes(page),
            *(create_text_box(text, bounds) for text, bounds in read_form_entries(page)),
            *(convert_to_pdf_coordinates(page, word_box) for word_box in word_boxes),
        ]
        for polygon in find_snippet_polygons(boxes, snippet):
            draw_polygon(page, polygon)
        page.gen_content()
        output = BytesIO()
        pdf.save(output)
        return output.getvalue()


def highlight_image(content: bytes, word_boxes: list[TextBox], snippet: str) -> bytes:
    image = open_image(content)
    overlay = Image.new("RGB", image.size, "white")
    for polygon in find_snippet_polygons(word_boxes, snippet):
        points = [(x * image.width, y * image.height) for x, y in polygon]
        ImageDraw.Draw(overlay).polygon(points, HIGHLIGHT_COLOR)
    return encode_jpeg(ImageChops.multiply(image, overlay))
