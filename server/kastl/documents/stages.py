"""The work of each processing stage. Every function blocks and stores nothing."""

import logging
import time
from dataclasses import dataclass

from kastl.documents.content import DocumentText
from kastl.documents.derived_blobs import (
    PREVIEW_BLOB_NAME,
    THUMBNAIL_BLOB_NAME,
    WORD_BOXES_ADAPTER,
    WORKBOOK_BLOB_NAME,
    get_preview_blob_name,
    get_word_boxes_blob_name,
)
from kastl.documents.errors import ProcessingError
from kastl.documents.file_types import IMAGE_TYPES, PACKAGE_TYPES, SPREADSHEET_TYPES, MimeType
from kastl.documents.images import render_photo
from kastl.documents.jobs import ClaimedJob
from kastl.documents.ocr import recognize_text
from kastl.documents.ocr_images import OcrImage, prepare_pdf_page, prepare_photo
from kastl.documents.office import convert_document
from kastl.documents.office_links import remove_external_links
from kastl.documents.office_packages import validate_package
from kastl.documents.parser_process import run_parser
from kastl.documents.pdf import extract_pdf
from kastl.documents.plain_text import convert_csv_to_xlsx, convert_text_to_utf8
from kastl.documents.spreadsheets import (
    create_printable_workbook,
    has_uncached_formulas,
    validate_cell_count,
)
from kastl.drive.blobs import CONTENT_BLOB_NAME
from kastl.settings import Settings

logger = logging.getLogger(__name__)

# After this time a long scan saves its progress and yields the worker to other files.
OCR_BATCH_SECONDS = 10


@dataclass(frozen=True)
class StageResult:
    text: DocumentText
    blobs_by_name: dict[str, bytes]


def create_workbook(settings: Settings, content: bytes, mime_type: MimeType) -> bytes:
    """Return the spreadsheet as an XLSX file in which every formula has a cached result."""
    if mime_type is MimeType.CSV:
        return run_parser(convert_csv_to_xlsx, content)
    if mime_type is MimeType.XLSX and not run_parser(has_uncached_formulas, content):
        return content
    workbook = convert_document(settings, content, mime_type, MimeType.XLSX)
    run_parser(validate_cell_count, workbook)
    return workbook


def convert_content(settings: Settings, content: bytes, mime_type: MimeType) -> dict[str, bytes]:
    """Return the PDF preview, and for a spreadsheet also its workbook, by blob name."""
    blobs_by_name = {}
    if mime_type in PACKAGE_TYPES:
        run_parser(validate_package, content)
        if mime_type is MimeType.XLSX:
            run_parser(validate_cell_count, content)
        content = run_parser(remove_external_links, content)
    if mime_type in SPREADSHEET_TYPES:
        workbook = blobs_by_name[WORKBOOK_BLOB_NAME] = create_workbook(settings, content, mime_type)
        content, mime_type = run_parser(create_printable_workbook, workbook), MimeType.XLSX
    elif mime_type is MimeType.TEXT:
        content = run_parser(convert_text_to_utf8, content)
    blobs_by_name[PREVIEW_BLOB_NAME] = convert_document(settings, content, mime_type, MimeType.PDF)
    return blobs_by_name


def run_extraction(settings: Settings, job: ClaimedJob) -> StageResult:
    content, mime_type = job.blobs.read_blob(CONTENT_BLOB_NAME), MimeType(job.file.mime_type)
    if mime_type in IMAGE_TYPES:
        preview, thumbnail = run_parser(render_photo, content)
        blobs_by_name = {PREVIEW_BLOB_NAME: preview}
        text = DocumentText(page_texts=[""], ocr_page_indexes=[0])
    else:
        is_pdf = mime_type is MimeType.PDF
        blobs_by_name = {} if is_pdf else convert_content(settings, content, mime_type)
        pdf = blobs_by_name.get(PREVIEW_BLOB_NAME, content)
        text, thumbnail = run_parser(extract_pdf, pdf, is_table=mime_type in SPREADSHEET_TYPES)
    return StageResult(text, blobs_by_name | {THUMBNAIL_BLOB_NAME: thumbnail})


def prepare_page(job: ClaimedJob, preview: bytes, page_index: int, page_text: str) -> OcrImage:
    if job.file.mime_type in IMAGE_TYPES:
        return run_parser(prepare_photo, preview)
    return run_parser(prepare_pdf_page, preview, page_index, hide_text_layer=bool(page_text))


def run_ocr_batch(settings: Settings, job: ClaimedJob) -> StageResult:
    """Recognize at least one pending page. A page that fails does not affect the others."""
    deadline = time.monotonic() + OCR_BATCH_SECONDS
    preview = job.blobs.read_blob(get_preview_blob_name(job.file))
    text = job.blobs.read_text()
    blobs_by_name = {}
    while text.ocr_page_indexes:
        page_index = text.ocr_page_indexes.pop(0)
        page_text = text.page_texts[page_index]
        try:
            result = recognize_text(settings, prepare_page(job, preview, page_index, page_text))
        except ProcessingError as error:
            logger.warning("OCR failed for file_id=%s: %s", job.file.id, error.message)
            text.has_ocr_failure = True
        else:
            text.page_texts[page_index] = f"{page_text}\n{result.text}".strip()
            blob_name = get_word_boxes_blob_name(page_index)
            blobs_by_name[blob_name] = WORD_BOXES_ADAPTER.dump_json(result.word_boxes)
        if time.monotonic() >= deadline:
            break
    return StageResult(text, blobs_by_name)
