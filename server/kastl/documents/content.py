"""The values that the stages of the pipeline exchange."""

from dataclasses import dataclass
from typing import NamedTuple

# Separates the parts of a snippet that are not adjacent on their page.
PASSAGE_SEPARATOR = "\n\n"

Point = tuple[float, float]


class TextBox(NamedTuple):
    """A word or character. The corners are named as the text is read, whatever its rotation.

    Stored coordinates are fractions of the displayed page, measured from its top left corner.
    """

    text: str
    top_left: Point
    top_right: Point
    bottom_right: Point
    bottom_left: Point


@dataclass
class DocumentText:
    page_texts: list[str]
    # The pages whose text still lacks the result of OCR.
    ocr_page_indexes: list[int]
    has_ocr_failure: bool = False
    # A PDF in which no page has a text layer.
    is_scan: bool = False
