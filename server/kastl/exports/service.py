import asyncio
import re
from concurrent.futures import ThreadPoolExecutor
from enum import StrEnum

from kastl.exports.document import build_document
from kastl.exports.docx import write_docx
from kastl.exports.pdf import write_pdf
from kastl.exports.xlsx import write_xlsx
from kastl.sharing.snapshots import AnswerSnapshot
from kastl.web.translations import Translator

# At up to 4 bytes a character, the name stays below the usual limit of 255 bytes.
MAX_FILE_STEM_LENGTH = 60
RESERVED_CHARACTER_PATTERN = re.compile(r'[\s\x00-\x1f\x7f\u202a-\u202e\u2066-\u2069/\\:*?"<>|]+')


class ExportFormat(StrEnum):
    PDF = "pdf"
    DOCX = "docx"
    XLSX = "xlsx"


WRITERS = {
    ExportFormat.PDF: write_pdf,
    ExportFormat.DOCX: write_docx,
    ExportFormat.XLSX: write_xlsx,
}

# One thread, because ReportLab subsets a font through a read position that documents share.
export_executor = ThreadPoolExecutor(max_workers=1)


def build_file_name(translator: Translator, chat_title: str, export_format: ExportFormat) -> str:
    stem = RESERVED_CHARACTER_PATTERN.sub(" ", chat_title)[:MAX_FILE_STEM_LENGTH].strip(" .…")
    return f"{stem or translator.translate('exports.answer')}.{export_format}"


async def export_answer(
    translator: Translator, answer: AnswerSnapshot, export_format: ExportFormat
) -> bytes:
    return await asyncio.get_running_loop().run_in_executor(
        export_executor, lambda: WRITERS[export_format](build_document(translator, answer))
    )
