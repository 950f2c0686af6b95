"""Validation and editing of the ZIP package of an Office file. Runs in a parser process."""

from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

from kastl.documents.errors import ProcessingError
from kastl.documents.limits import MAX_UNPACKED_SIZE_BYTES
from kastl.drive.models import SkipReason

# Microsoft Office stores an encrypted package as this stream of a compound file.
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"
ENCRYPTED_STREAM_NAME = "EncryptedPackage".encode("utf-16-le")
OPENDOCUMENT_MANIFEST_NAME = "META-INF/manifest.xml"


def validate_package(content: bytes) -> None:
    if content.startswith(COMPOUND_FILE_SIGNATURE) and ENCRYPTED_STREAM_NAME in content:
        raise ProcessingError(SkipReason.PASSWORD_PROTECTED, "package is encrypted")
    package = ZipFile(BytesIO(content))
    unpacked_size_bytes = sum(entry.file_size for entry in package.infolist())
    if unpacked_size_bytes > MAX_UNPACKED_SIZE_BYTES:
        raise ProcessingError(
            SkipReason.TOO_LARGE,
            f"unpacked_size_bytes={unpacked_size_bytes} exceeds {MAX_UNPACKED_SIZE_BYTES}",
        )
    if package.testzip() is not None:
        raise ProcessingError(SkipReason.CORRUPTED, "package entry fails its checksum")
    has_manifest = OPENDOCUMENT_MANIFEST_NAME in package.namelist()
    if has_manifest and b":encryption-data" in package.read(OPENDOCUMENT_MANIFEST_NAME):
        raise ProcessingError(SkipReason.PASSWORD_PROTECTED, "package entries are encrypted")


def replace_entries(content: bytes, data_by_name: dict[str, bytes]) -> bytes:
    package, output = ZipFile(BytesIO(content)), BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED, compresslevel=1) as copy:
        for name in package.namelist():
            copy.writestr(name, data_by_name.get(name) or package.read(name))
    return output.getvalue()
