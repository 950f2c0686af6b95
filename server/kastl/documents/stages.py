"""The work of each processing stage. Every function blocks and writes nothing."""

from dataclasses import dataclass

from kastl.documents.content import DocumentText, Extraction
from kastl.documents.derived_blobs import PREVIEW_BLOB_NAME, THUMBNAIL_BLOB_NAME
from kastl.documents.errors import ProcessingError
from kastl.documents.file_types import IMAGE_TYPES, MimeType
from kastl.documents.images import extract_image
from kastl.documents.jobs import ClaimedJob
from kastl.documents.parser_process import run_parser
from kastl.documents.pdf import extract_pdf
from kastl.drive.blobs import CONTENT_BLOB_NAME
from kastl.drive.models import SkipReason
from kastl.settings import Settings


@dataclass(frozen=True)
class StageResult:
    text: DocumentText
    blobs_by_name: dict[str, bytes]


def extract_content(settings: Settings, content: bytes, mime_type: MimeType) -> Extraction:
    if mime_type in IMAGE_TYPES:
        return run_parser(extract_image, content)
    if mime_type is MimeType.PDF:
        return run_parser(extract_pdf, content)
    raise ProcessingError(SkipReason.CONVERSION_FAILED, f"no converter for mime_type={mime_type}")


def run_extraction(settings: Settings, job: ClaimedJob) -> StageResult:
    content = job.blobs.read_blob(CONTENT_BLOB_NAME)
    extraction = extract_content(settings, content, MimeType(job.file.mime_type))
    blobs_by_name = {THUMBNAIL_BLOB_NAME: extraction.thumbnail}
    if extraction.preview is not None:
        blobs_by_name[PREVIEW_BLOB_NAME] = extraction.preview
    return StageResult(extraction.text, blobs_by_name)


def run_ocr_batch(settings: Settings, job: ClaimedJob) -> StageResult:
    return StageResult(DocumentText(job.blobs.read_text().page_texts, [], True), {})
