"""Small PDF files with known text on each page."""

import textwrap
from collections.abc import Iterable
from io import BytesIO

from PIL import Image
from pypdf import PdfWriter
from reportlab.lib.pagesizes import A4
from reportlab.pdfgen.canvas import Canvas

from dev.samples.images import draw_text_page, encode_image


def build_text_pdf(page_texts: Iterable[str]) -> bytes:
    """A page holds about 4,500 characters of Windows-1252. A line break starts a paragraph."""
    output = BytesIO()
    canvas = Canvas(output, pagesize=A4, invariant=True)
    for page_text in page_texts:
        text_object = canvas.beginText(60, A4[1] - 70)
        text_object.setFont("Helvetica", 10, leading=13)
        for paragraph in page_text.splitlines():
            for line in [*textwrap.wrap(paragraph, 95, break_on_hyphens=False), ""]:
                text_object.textLine(line)
        canvas.drawText(text_object)
        canvas.showPage()
    canvas.save()
    return output.getvalue()


def build_image_pdf(images: Iterable[Image.Image]) -> bytes:
    first_image, *other_images = images
    return encode_image(
        first_image, "PDF", save_all=True, append_images=other_images, resolution=150
    )


def build_scanned_pdf(page_texts: Iterable[str]) -> bytes:
    return build_image_pdf(draw_text_page(page_text) for page_text in page_texts)


def serialize_pdf(writer: PdfWriter) -> bytes:
    output = BytesIO()
    writer.write(output)
    return output.getvalue()


def encrypt_pdf(content: bytes, *, user_password: str) -> bytes:
    """With an empty `user_password`, the file opens without one."""
    writer = PdfWriter(clone_from=BytesIO(content))
    writer.encrypt(user_password, owner_password="owner", algorithm="AES-128")
    return serialize_pdf(writer)


def store_pages_rotated(content: bytes, rotation_degrees: int) -> bytes:
    """Return a PDF that looks the same, but whose pages need their /Rotate entry to be upright."""
    writer = PdfWriter(clone_from=BytesIO(content))
    for page in writer.pages:
        page.rotate(-rotation_degrees).transfer_rotation_to_content()
        page.rotate(rotation_degrees)
    return serialize_pdf(writer)
