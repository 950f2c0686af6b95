"""Small files that declare or unpack to a large size."""

import struct
import zlib
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

from PIL import Image

from dev.samples.images import encode_image
from dev.samples.office import build_docx
from kastl.documents.limits import MIB


def build_oversized_png(side_pixels: int) -> bytes:
    content = encode_image(Image.new("L", (1, 1)), "PNG")
    header = b"IHDR" + struct.pack(">II", side_pixels, side_pixels) + content[24:29]
    return content[:12] + header + struct.pack(">I", zlib.crc32(header)) + content[33:]


def build_oversized_docx(padding_bytes: int) -> bytes:
    output = BytesIO(build_docx(["Text"]))
    with (
        ZipFile(output, "a", ZIP_DEFLATED, compresslevel=1) as package,
        package.open("padding", "w") as entry,
    ):
        for _ in range(padding_bytes // MIB):
            entry.write(bytes(MIB))
    return output.getvalue()
