"""Type detection from a file's first bytes and its name."""

import mimetypes
import re
from enum import StrEnum
from pathlib import PurePosixPath


class MimeType(StrEnum):
    """The types that the pipeline processes."""

    PDF = "application/pdf"
    DOCX = "application/vnd.openxmlformats-officedocument.wordprocessingml.document"
    XLSX = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
    PPTX = "application/vnd.openxmlformats-officedocument.presentationml.presentation"
    DOC = "application/msword"
    XLS = "application/vnd.ms-excel"
    PPT = "application/vnd.ms-powerpoint"
    ODT = "application/vnd.oasis.opendocument.text"
    ODS = "application/vnd.oasis.opendocument.spreadsheet"
    ODP = "application/vnd.oasis.opendocument.presentation"
    TEXT = "text/plain"
    CSV = "text/csv"
    JPEG = "image/jpeg"
    PNG = "image/png"
    HEIC = "image/heic"
    WEBP = "image/webp"


SUPPORTED_TYPES = frozenset(MimeType)
IMAGE_TYPES = frozenset({MimeType.JPEG, MimeType.PNG, MimeType.HEIC, MimeType.WEBP})
TEXT_TYPES = frozenset({MimeType.TEXT, MimeType.CSV})
SPREADSHEET_TYPES = frozenset({MimeType.XLSX, MimeType.XLS, MimeType.ODS, MimeType.CSV})
CONVERTED_TYPES = SUPPORTED_TYPES - IMAGE_TYPES - {MimeType.PDF}

TYPES_BY_EXTENSION = {f".{mime_type.name.lower()}": mime_type for mime_type in MimeType} | {
    ".docm": MimeType.DOCX,
    ".xlsm": MimeType.XLSX,
    ".pptm": MimeType.PPTX,
    ".txt": MimeType.TEXT,
    ".md": MimeType.TEXT,
    ".log": MimeType.TEXT,
    ".tsv": MimeType.CSV,
    ".jpg": MimeType.JPEG,
    ".heif": MimeType.HEIC,
}

ZIP_ENTRY_HEADER = rb"PK\x03\x04.{26}"
SIGNATURES = {
    MimeType.PDF: rb"\s*%PDF-",
    MimeType.JPEG: rb"\xff\xd8\xff",
    MimeType.PNG: rb"\x89PNG\r\n",
    MimeType.HEIC: rb".{4}ftyphei[cx]",
    MimeType.WEBP: rb"RIFF.{4}WEBP",
}
# Any archive can contain these entries, so they only identify a file of an unknown extension.
PACKAGE_SIGNATURES = {
    MimeType.ODT: ZIP_ENTRY_HEADER + b"mimetype" + MimeType.ODT.encode(),
    MimeType.ODS: ZIP_ENTRY_HEADER + b"mimetype" + MimeType.ODS.encode(),
    MimeType.ODP: ZIP_ENTRY_HEADER + b"mimetype" + MimeType.ODP.encode(),
    MimeType.DOCX: rb"(?=PK).*" + ZIP_ENTRY_HEADER + b"word/",
    MimeType.PPTX: rb"(?=PK).*" + ZIP_ENTRY_HEADER + b"ppt/",
    MimeType.XLSX: rb"(?=PK).*" + ZIP_ENTRY_HEADER + b"xl/",
}
PACKAGE_TYPES = frozenset(PACKAGE_SIGNATURES)


def match_signature(signatures: dict[MimeType, bytes], header: bytes) -> MimeType | None:
    for mime_type, signature in signatures.items():
        if re.match(signature, header, re.DOTALL):
            return mime_type
    return None


def detect_mime_type(file_name: str, header: bytes) -> str:
    extension = PurePosixPath(file_name).suffix.lower()
    return str(
        match_signature(SIGNATURES, header)
        or TYPES_BY_EXTENSION.get(extension)
        or mimetypes.guess_type(f"file{extension}")[0]
        or match_signature(PACKAGE_SIGNATURES, header)
        or "application/octet-stream"
    )


def is_ocr_likely(mime_type: str, header: bytes) -> bool:
    """Predict OCR for a photo, or a PDF that starts with an image of 1,000 pixels on a side."""
    if mime_type == MimeType.PDF:
        return re.search(rb"/(Width|Height)\s+\d{4}", header) is not None
    return mime_type in IMAGE_TYPES
