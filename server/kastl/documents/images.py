"""Decoding of photos into upright previews. Runs in a parser process."""

from io import BytesIO

from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from kastl.documents.errors import ProcessingError
from kastl.documents.limits import MAX_PIXEL_COUNT
from kastl.drive.models import SkipReason

THUMBNAIL_SIZE_PIXELS = 512
PREVIEW_SIZE_PIXELS = 4096
JPEG_QUALITY = 85

register_heif_opener()


def encode_jpeg(image: Image.Image) -> bytes:
    """Keep the color profile and drop all other metadata, such as the location."""
    output = BytesIO()
    icc_profile = image.info.get("icc_profile")
    image.save(output, "JPEG", quality=JPEG_QUALITY, icc_profile=icc_profile, comment=b"", xmp=b"")
    return output.getvalue()


def open_image(content: bytes) -> Image.Image:
    """Read the header only, and reject an image that exceeds MAX_PIXEL_COUNT."""
    error = ProcessingError(SkipReason.TOO_MANY_PIXELS, f"pixel_count exceeds {MAX_PIXEL_COUNT}")
    try:
        image = Image.open(BytesIO(content), formats=["JPEG", "PNG", "HEIF", "WEBP"])
    except Image.DecompressionBombError:
        raise error from None
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise error
    return image


def convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "RGB":
        return image
    if image.mode == "I;16":
        image = image.point(lambda value: value / 256)
    foreground = image.convert("RGBA")
    background = Image.new("RGB", image.size, "white")
    background.paste(foreground, mask=foreground)
    return background


def render_photo(content: bytes) -> tuple[bytes, bytes]:
    """Return the preview and the thumbnail."""
    image = open_image(content)
    image.thumbnail((PREVIEW_SIZE_PIXELS, PREVIEW_SIZE_PIXELS), reducing_gap=1)
    image = convert_to_rgb(ImageOps.exif_transpose(image))
    preview = encode_jpeg(image)
    image.thumbnail((THUMBNAIL_SIZE_PIXELS, THUMBNAIL_SIZE_PIXELS))
    return preview, encode_jpeg(image)
