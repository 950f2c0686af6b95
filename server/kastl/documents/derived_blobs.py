"""The blobs derived from a file, encrypted under its key. Every function blocks."""

from pydantic import TypeAdapter

from kastl.documents.content import DocumentText, TextBox
from kastl.documents.file_types import SPREADSHEET_TYPES, MimeType
from kastl.drive.blobs import CONTENT_BLOB_NAME, unwrap_file_key
from kastl.drive.models import DriveItem, PreviewState
from kastl.storage.blob_store import BlobId, BlobStore

PREVIEW_BLOB_NAME = "preview"
THUMBNAIL_BLOB_NAME = "thumbnail"
TEXT_BLOB_NAME = "text"
WORKBOOK_BLOB_NAME = "workbook"

TEXT_ADAPTER = TypeAdapter(DocumentText)
WORD_BOXES_ADAPTER = TypeAdapter(list[TextBox])


def get_preview_blob_name(file: DriveItem) -> str:
    return CONTENT_BLOB_NAME if file.mime_type == MimeType.PDF else PREVIEW_BLOB_NAME


def has_workbook(file: DriveItem) -> bool:
    """Return whether `file` is a spreadsheet that is stored as XLSX with computed formulas."""
    return file.mime_type in SPREADSHEET_TYPES and file.preview_state is PreviewState.PDF


def get_word_boxes_blob_name(page_index: int) -> str:
    return f"words-{page_index}"


class FileBlobs:
    def __init__(self, blob_store: BlobStore, user_key: bytes, file: DriveItem) -> None:
        self._blob_store = blob_store
        self._file = file
        self._file_key = unwrap_file_key(user_key, file.id, file.wrapped_key)

    def read_blob(self, blob_name: str) -> bytes:
        return self._blob_store.read_blob(self._get_blob_id(blob_name), self._file_key)

    def write_blobs(self, data_by_name: dict[str, bytes]) -> None:
        for blob_name, data in data_by_name.items():
            self._blob_store.write_blob(self._get_blob_id(blob_name), self._file_key, data)

    def read_text(self) -> DocumentText:
        return TEXT_ADAPTER.validate_json(self.read_blob(TEXT_BLOB_NAME))

    def read_word_boxes(self, page_index: int) -> list[TextBox]:
        """Return an empty list for a page without OCR."""
        try:
            data = self.read_blob(get_word_boxes_blob_name(page_index))
        except FileNotFoundError:
            return []
        return WORD_BOXES_ADAPTER.validate_json(data)

    def _get_blob_id(self, blob_name: str) -> BlobId:
        return BlobId(self._file.user_id, self._file.id, blob_name)


def read_page_texts(blob_store: BlobStore, user_key: bytes, file: DriveItem) -> list[str]:
    """Return the text of each preview page. Requires `ProcessingStage.DONE`."""
    return FileBlobs(blob_store, user_key, file).read_text().page_texts
