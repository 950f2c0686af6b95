"""Conversion of Office and text files with LibreOffice. Every function blocks."""

import shutil
from pathlib import Path

from kastl.documents import limits
from kastl.documents.errors import ProcessingError
from kastl.documents.file_types import MimeType
from kastl.documents.programs import create_private_directory, run_program
from kastl.drive.models import SkipReason
from kastl.settings import Settings

PROFILE_PATH = Path(__file__).with_name("libreoffice_profile.xcu")
# Without a named filter, LibreOffice would try each of its parsers on a mislabelled file.
IMPORT_FILTERS = {
    MimeType.DOCX: "MS Word 2007 XML",
    MimeType.XLSX: "Calc MS Excel 2007 XML",
    MimeType.PPTX: "Impress MS PowerPoint 2007 XML",
    MimeType.DOC: "MS Word 97",
    MimeType.XLS: "MS Excel 97",
    MimeType.PPT: "MS PowerPoint 97",
    MimeType.ODT: "writer8",
    MimeType.ODS: "calc8",
    MimeType.ODP: "impress8",
    MimeType.TEXT: "Text (encoded):UTF8",
}


def convert_document(
    settings: Settings, content: bytes, input_type: MimeType, output_type: MimeType
) -> bytes:
    output_extension = output_type.name.lower()
    with create_private_directory(settings) as directory:
        input_path = directory / f"document.{input_type.name.lower()}"
        output_path = directory / "output" / f"document.{output_extension}"
        profile_directory = directory / "profile"
        (profile_directory / "user").mkdir(parents=True)
        shutil.copyfile(PROFILE_PATH, profile_directory / "user" / "registrymodifications.xcu")
        input_path.write_bytes(content)
        command = [
            settings.libreoffice_command,
            f"-env:UserInstallation={profile_directory.as_uri()}",
            "--headless",
            f"--infilter={IMPORT_FILTERS[input_type]}",
            *("--convert-to", output_extension),
            *("--outdir", str(output_path.parent)),
            str(input_path),
        ]
        run_program(
            command, directory, settings.conversion_timeout_seconds, SkipReason.CONVERSION_FAILED
        )
        # LibreOffice exits with 0 when it cannot load the input.
        if not output_path.exists():
            raise ProcessingError(SkipReason.CONVERSION_FAILED, "LibreOffice wrote no output")
        size_bytes = output_path.stat().st_size
        if size_bytes > limits.MAX_DOCUMENT_SIZE_BYTES:
            raise ProcessingError(SkipReason.TOO_LARGE, f"output has size_bytes={size_bytes}")
        return output_path.read_bytes()
