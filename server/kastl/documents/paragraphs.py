"""Reconstruction of paragraphs from positioned lines, so that a sentence has no line break."""

import re
from collections.abc import Sequence
from operator import attrgetter
from typing import NamedTuple

MIN_WRAPPED_LINE_LENGTH = 25
# The following three are multiples of the line's height.
MAX_PROSE_CHARACTER_WIDTH = 0.62
MAX_LINE_PITCH = 1.75
MAX_HEIGHT_DIFFERENCE = 0.3

AMOUNT_CHARACTERS = "0123456789€$%"
LIST_MARKER_PATTERN = re.compile(r"[•▪◦●*–-]\s|\(?[0-9a-z]{1,2}\)\s|\d{1,2}(\.\d{1,2})+\.?\s[A-Z]")
# In "Heiz- und Betriebskosten" the hyphen stands for an omitted word part.
CONJUNCTION_PATTERN = re.compile(r"(und|oder|bzw|sowie|and|or)\b")


class TextLine(NamedTuple):
    text: str
    left: float
    right: float
    # Increases down the page.
    top: float
    height: float


def is_same_line(line: TextLine, next_line: TextLine) -> bool:
    """PDFium starts a new line before and after a superscript, such as a footnote mark."""
    height = max(line.height, next_line.height)
    return abs(next_line.left - line.right) < height and abs(next_line.top - line.top) < height / 2


def find_right_margin(lines: Sequence[TextLine], index: int) -> float:
    """Return the right edge of the longest line near `index` in the same column."""
    right_margin = line_right = lines[index].right
    for neighbor in lines[max(index - 2, 0) : index + 3]:
        if neighbor.right > right_margin and neighbor.left < line_right:
            right_margin = neighbor.right
    return right_margin


def is_wrapped(lines: Sequence[TextLine], index: int) -> bool:
    """Return whether the line after `index` continues its paragraph."""
    line, next_line = lines[index], lines[index + 1]
    if len(line.text) < MIN_WRAPPED_LINE_LENGTH or LIST_MARKER_PATTERN.match(next_line.text):
        return False
    character_width = (line.right - line.left) / len(line.text)
    is_table_row = character_width > MAX_PROSE_CHARACTER_WIDTH * line.height or (
        line.text[-1] in AMOUNT_CHARACTERS and next_line.text[-1] in AMOUNT_CHARACTERS
    )
    if is_table_row:
        return False
    if next_line.text[0].islower():
        return True
    next_word_width = (len(next_line.text.partition(" ")[0]) + 3) * character_width * 1.2
    return (
        0 < next_line.top - line.top < MAX_LINE_PITCH * line.height
        and abs(next_line.height - line.height) < MAX_HEIGHT_DIFFERENCE * line.height
        and line.right + next_word_width > find_right_margin(lines, index)
    )


def resolve_hyphen(text: str, next_text: str) -> str:
    """Return `text`, which ends with a hyphen, as it reads directly before `next_text`."""
    if CONJUNCTION_PATTERN.match(next_text):
        return f"{text} "
    is_one_word = next_text[0].islower() or (text[-3:] + next_text[:2]).isupper()
    return text[:-1] if is_one_word and next_text[0].isalpha() else text


def join_lines(lines: Sequence[TextLine]) -> str:
    """Return one line of text for each paragraph, heading, list item or table row."""
    parts = []
    for index, line in enumerate(lines[:-1]):
        next_line = lines[index + 1]
        if line.text[-1] == "-" and line.text[-2:-1].isalpha():
            parts.append(resolve_hyphen(line.text, next_line.text))
        elif is_wrapped(lines, index) or is_same_line(line, next_line):
            parts.append(f"{line.text} ")
        else:
            parts.append(f"{line.text}\n")
    return "".join(parts) + lines[-1].text if lines else ""


def join_table_rows(lines: Sequence[TextLine]) -> str:
    """Order by position, because LibreOffice draws wrapped cells after all the others."""
    rows: list[list[TextLine]] = []
    for line in sorted(lines, key=attrgetter("top")):
        if rows and line.top - rows[-1][0].top < line.height / 2:
            rows[-1].append(line)
        else:
            rows.append([line])
    return "\n".join(
        " ".join(line.text for line in sorted(row, key=attrgetter("left"))) for row in rows
    )
