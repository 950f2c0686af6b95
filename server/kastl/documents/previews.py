"""Access to a file's preview and thumbnail. The caller has authorized the request."""

import logging
from pathlib import PurePosixPath

from fastapi import Request, Response

from kastl.accounts.models import User
from kastl.accounts.service import unwrap_user_key
from kastl.context import AppContext
from kastl.documents.derived_blobs import THUMBNAIL_BLOB_NAME, FileBlobs, get_preview_blob_name
from kastl.documents.errors import ProcessingError
from kastl.documents.file_types import MimeType
from kastl.documents.highlights import highlight_image, highlight_pdf
from kastl.documents.parser_process import run_in_parser_executor, run_parser
from kastl.drive.blobs import open_file_blob
from kastl.drive.models import DriveItem, PreviewState
from kastl.errors import ApiError, ErrorCode
from kastl.storage.responses import create_blob_response

logger = logging.getLogger(__name__)


def validate_preview_state(file: DriveItem) -> None:
    if file.preview_state is PreviewState.PENDING:
        raise ApiError(ErrorCode.PREVIEW_PENDING, f"file id={file.id} is being processed")
    if file.preview_state is PreviewState.UNAVAILABLE:
        raise ApiError(
            ErrorCode.PREVIEW_UNAVAILABLE, f"file id={file.id} has skip_reason={file.skip_reason}"
        )


def get_preview_type(file: DriveItem) -> MimeType:
    return MimeType.JPEG if file.preview_state is PreviewState.IMAGE else MimeType.PDF


async def create_inline_response(
    request: Request,
    context: AppContext,
    user: User,
    file: DriveItem,
    blob_name: str,
    mime_type: MimeType,
) -> Response:
    validate_preview_state(file)
    return await create_blob_response(
        request,
        await open_file_blob(context, user, file, blob_name),
        media_type=mime_type,
        file_name=f"{PurePosixPath(file.name).stem}.{mime_type.name.lower()}",
        disposition="inline",
    )


async def create_preview_response(
    request: Request, context: AppContext, user: User, file: DriveItem
) -> Response:
    return await create_inline_response(
        request, context, user, file, get_preview_blob_name(file), get_preview_type(file)
    )


async def create_thumbnail_response(
    request: Request, context: AppContext, user: User, file: DriveItem
) -> Response:
    return await create_inline_response(
        request, context, user, file, THUMBNAIL_BLOB_NAME, MimeType.JPEG
    )


def highlight_preview(blobs: FileBlobs, file: DriveItem, page_index: int, snippet: str) -> bytes:
    preview = blobs.read_blob(get_preview_blob_name(file))
    word_boxes = blobs.read_word_boxes(page_index)
    try:
        if file.preview_state is PreviewState.IMAGE:
            return run_parser(highlight_image, preview, word_boxes, snippet)
        return run_parser(highlight_pdf, preview, page_index, word_boxes, snippet)
    except ProcessingError as error:
        logger.warning("highlight failed for file_id=%s: %s", file.id, error.message)
        return preview


async def create_highlighted_preview(
    context: AppContext, user: User, file: DriveItem, page: int, snippet: str
) -> tuple[bytes, str]:
    """Return a copy of the preview with `snippet` marked on `page` (from 1), and its media type.

    The copy is unmarked if the page does not contain `snippet`.
    """
    validate_preview_state(file)
    blobs = FileBlobs(context.blob_store, unwrap_user_key(context, user), file)
    content = await run_in_parser_executor(highlight_preview, blobs, file, page - 1, snippet)
    return content, get_preview_type(file)
