"""Text recognition with Tesseract, in any of the four orientations. Every function blocks."""

import csv
import math
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import groupby
from operator import itemgetter
from typing import NamedTuple

from PIL import Image

from kastl.documents.content import Point, TextBox
from kastl.documents.ocr_images import OcrImage
from kastl.documents.paragraphs import TextLine, join_lines
from kastl.documents.programs import create_private_directory, run_program
from kastl.drive.models import SkipReason
from kastl.settings import Settings

LANGUAGES = "deu+eng"
# Tesseract reports confidence from 0 to 100.
MIN_LINE_CONFIDENCE = 50
RELIABLE_WORD_CONFIDENCE = 75
MIN_RELIABLE_WORD_LENGTH = 3
# With this share of characters in reliable words, no other orientation is tried.
UPRIGHT_RELIABLE_RATIO = 0.45
# Tesseract's boxes enclose only the ink, whereas a font's line height includes leading.
LINE_PADDING_RATIO = 0.2


class Word(NamedTuple):
    text: str
    confidence: float
    left: int
    top: int
    width: int
    height: int

    @property
    def is_reliable(self) -> bool:
        # Tesseract also reads vertical words, but does not order their lines reliably.
        return (
            self.confidence >= RELIABLE_WORD_CONFIDENCE
            and len(self.text) >= MIN_RELIABLE_WORD_LENGTH
            and self.width > self.height
        )


@dataclass(frozen=True)
class Recognition:
    """The lines of a page that was rotated counterclockwise and thereby grew to `size`."""

    lines: list[list[Word]]
    rotation_degrees: float
    size: tuple[int, int]

    def count_characters(self) -> int:
        return sum(len(word.text) for line in self.lines for word in line)

    def count_reliable_characters(self) -> int:
        return sum(len(word.text) for line in self.lines for word in line if word.is_reliable)

    def map_to_page(self, x: float, y: float, page_size: tuple[int, int]) -> Point:
        """Undo the rotation, and return the position as fractions of `page_size`."""
        angle = math.radians(self.rotation_degrees)
        x, y = x - self.size[0] / 2, y - self.size[1] / 2
        return (
            round((x * math.cos(angle) - y * math.sin(angle)) / page_size[0] + 0.5, 4),
            round((x * math.sin(angle) + y * math.cos(angle)) / page_size[1] + 0.5, 4),
        )


class OcrResult(NamedTuple):
    text: str
    word_boxes: list[TextBox]


def parse_lines(tsv: str) -> Iterator[list[Word]]:
    rows = csv.DictReader(tsv.splitlines(), delimiter="\t", quoting=csv.QUOTE_NONE)
    get_bounds = itemgetter("left", "top", "width", "height")
    word_rows = (row for row in rows if row["text"].strip())
    for _, line_rows in groupby(word_rows, itemgetter("block_num", "par_num", "line_num")):
        yield [
            Word(row["text"], float(row["conf"]), *map(int, get_bounds(row))) for row in line_rows
        ]


def run_tesseract(settings: Settings, image: Image.Image, rotation_degrees: float) -> Recognition:
    rotated = image.rotate(rotation_degrees, Image.Resampling.BILINEAR, expand=True, fillcolor=255)
    with create_private_directory(settings) as directory:
        rotated.save(directory / "page.pgm")
        command = [settings.tesseract_command, "page.pgm", "page", "-l", LANGUAGES, "--dpi", "250"]
        command += ["-c", "tessedit_create_tsv=1"]
        run_program(command, directory, settings.ocr_timeout_seconds, SkipReason.OCR_FAILED)
        tsv = (directory / "page.tsv").read_text(encoding="utf-8")
    return Recognition(list(parse_lines(tsv)), rotation_degrees, rotated.size)


def find_best_recognition(settings: Settings, page: OcrImage) -> Recognition:
    recognitions = []
    for orientation_degrees in (0, 180, 90, 270):
        recognition = run_tesseract(settings, page.image, page.skew_degrees + orientation_degrees)
        recognitions.append(recognition)
        min_reliable_count = UPRIGHT_RELIABLE_RATIO * recognition.count_characters()
        if recognition.count_reliable_characters() >= min_reliable_count:
            break
    return max(recognitions, key=Recognition.count_reliable_characters)


def build_text_line(words: list[Word]) -> TextLine:
    top = min(word.top for word in words)
    height = max(word.top + word.height for word in words) - top
    padding = LINE_PADDING_RATIO * height
    return TextLine(
        text=" ".join(word.text for word in words),
        left=words[0].left,
        right=words[-1].left + words[-1].width,
        top=top - padding,
        height=height + 2 * padding,
    )


def recognize_text(settings: Settings, page: OcrImage) -> OcrResult:
    recognition = find_best_recognition(settings, page)
    text_lines, word_boxes = [], []
    for words in recognition.lines:
        # Textures in a photo yield lines of stray characters.
        if not any(word.confidence >= MIN_LINE_CONFIDENCE and len(word.text) > 1 for word in words):
            continue
        line = build_text_line(words)
        text_lines.append(line)
        top, bottom = line.top, line.top + line.height
        for word in words:
            left, right = word.left, word.left + word.width
            corners = [(left, top), (right, top), (right, bottom), (left, bottom)]
            page_corners = [recognition.map_to_page(x, y, page.image.size) for x, y in corners]
            word_boxes.append(TextBox(word.text, *page_corners))
    return OcrResult(join_lines(text_lines), word_boxes)
