"""Pictures of text, as a scanner or a camera produces them."""

import textwrap
from io import BytesIO
from pathlib import Path

import reportlab
from PIL import Image, ImageDraw, ImageFont
from pillow_heif import register_heif_opener

A4_SIZE_PIXELS = (1240, 1754)
FONT_DIRECTORY = Path(reportlab.__file__).parent / "fonts"

register_heif_opener()


def load_font(size: int, *, bold: bool = False) -> ImageFont.FreeTypeFont:
    """Load Bitstream Vera, which ReportLab bundles, so that no system font is required."""
    return ImageFont.truetype(FONT_DIRECTORY / ("VeraBd.ttf" if bold else "Vera.ttf"), size)


def draw_text_page(text: str) -> Image.Image:
    image = Image.new("RGB", A4_SIZE_PIXELS, "white")
    wrapped_text = "\n\n".join(textwrap.fill(paragraph, 62) for paragraph in text.splitlines())
    ImageDraw.Draw(image).multiline_text(
        (130, 160), wrapped_text, "black", load_font(28), spacing=14
    )
    return image


def encode_image(image: Image.Image, image_format: str = "JPEG", **options: object) -> bytes:
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_text_image(text: str, image_format: str = "JPEG") -> bytes:
    """`image_format` is JPEG, PNG, HEIF or WEBP."""
    return encode_image(draw_text_page(text), image_format)
