"""The fonts that a PDF embeds, with a fallback for each character that a font lacks."""

import unicodedata
from functools import cache
from io import BytesIO
from itertools import groupby

import pymupdf_fonts
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont

from kastl.sharing.markdown import Span

# The package's codes for FiraGO, Cascadia Mono and Noto Sans.
REGULAR_FONT = "figo"
BOLD_FONT = "figbo"
ITALIC_FONT = "figit"
BOLD_ITALIC_FONT = "figbi"
MONOSPACE_FONT = "cascadia"
FALLBACK_FONTS = (REGULAR_FONT, "notos", MONOSPACE_FONT)

# No font has emoji. Those that carry meaning in tables get an equivalent glyph.
EMOJI_REPLACEMENTS = str.maketrans("✅✔☑❌✖✗✘⚠❗➡", "✓✓✓××××!!→", "\ufe0e\ufe0f")


@cache
def load_font(font_name: str) -> TTFont:
    font = TTFont(font_name, BytesIO(pymupdf_fonts.myfont(font_name)))
    registerFont(font)
    return font


def select_font(span: Span) -> str:
    if span.is_code:
        return MONOSPACE_FONT
    if span.is_bold:
        return BOLD_ITALIC_FONT if span.is_italic else BOLD_FONT
    return ITALIC_FONT if span.is_italic else REGULAR_FONT


def resolve_character(character: str, font_name: str) -> tuple[str, str]:
    """Return a font and its text. A character without a glyph is spelled out, never dropped."""
    if character in "\n\t":
        return font_name, character
    for candidate in (font_name, *FALLBACK_FONTS):
        if ord(character) in load_font(candidate).face.charToGlyph:
            return candidate, character
    is_symbol = unicodedata.category(character) == "So"
    name = unicodedata.name(character).lower() if is_symbol else f"U+{ord(character):04X}"
    return font_name, f"[{name}]"


def split_font_runs(span: Span) -> list[tuple[TTFont, str]]:
    font_name = select_font(span)
    glyphs = (
        resolve_character(character, font_name)
        for character in span.text.translate(EMOJI_REPLACEMENTS)
    )
    return [
        (load_font(run_font_name), "".join(text for _, text in run))
        for run_font_name, run in groupby(glyphs, key=lambda glyph: glyph[0])
    ]


def measure_width(span: Span, font_size: float) -> float:
    return sum(font.stringWidth(text, font_size) for font, text in split_font_runs(span))
