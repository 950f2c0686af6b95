"""The pages of a preview as images. The caller has authorized the request."""

import asyncio
from contextlib import closing

from kastl.accounts.models import User
from kastl.accounts.service import unwrap_user_key
from kastl.context import AppContext
from kastl.documents.derived_blobs import FileBlobs, get_preview_blob_name
from kastl.documents.errors import ProcessingError
from kastl.documents.limits import MIB
from kastl.documents.parser_process import run_in_parser_executor, run_parser
from kastl.documents.pdf import render_page_jpegs
from kastl.documents.previews import validate_preview_state
from kastl.drive.blobs import open_file_blob
from kastl.drive.models import DriveItem, PreviewState
from kastl.errors import ApiError, ErrorCode
from kastl.expiring_cache import ExpiringCache

PAGE_IMAGE_SIZE_PIXELS = 1920
# Decrypting this much of a PDF and passing it to the parser takes as long as rendering one page.
FILE_BYTES_PER_BATCH_PAGE = 10 * MIB
CACHE_SIZE_BYTES = 64 * MIB

BATCH_CACHE = ExpiringCache[dict[int, bytes]](
    CACHE_SIZE_BYTES, lambda images: sum(map(len, images.values()))
)


def render_batch(blobs: FileBlobs, file: DriveItem, page_indexes: range) -> dict[int, bytes]:
    preview = blobs.read_blob(get_preview_blob_name(file))
    if file.preview_state is PreviewState.IMAGE:
        return {0: preview}
    try:
        return run_parser(render_page_jpegs, preview, page_indexes, PAGE_IMAGE_SIZE_PIXELS)
    except ProcessingError as error:
        raise ApiError(ErrorCode.PREVIEW_UNAVAILABLE, error.message) from error


async def render_page_image(
    context: AppContext,
    user: User,
    file: DriveItem,
    page_number: int,
    render_semaphore: asyncio.Semaphore,
) -> bytes:
    """Return page `page_number` (from 1) as a JPEG. A large file is rendered in batches."""
    validate_preview_state(file)
    page_indexes, page_index = range(file.page_count or 0), page_number - 1
    if page_index not in page_indexes:
        raise ApiError(ErrorCode.NOT_FOUND, f"file id={file.id} has no page_number={page_number}")
    with closing(await open_file_blob(context, user, file, get_preview_blob_name(file))) as reader:
        batch_size = 1 + reader.size_bytes // FILE_BYTES_PER_BATCH_PAGE
    batch = page_indexes[page_index - page_index % batch_size :][:batch_size]

    async def load_batch() -> dict[int, bytes]:
        blobs = FileBlobs(context.blob_store, unwrap_user_key(context, user), file)
        async with render_semaphore:
            return await run_in_parser_executor(render_batch, blobs, file, batch)

    images = await BATCH_CACHE.get_value((file.id, batch), load_batch)
    if page_index not in images:
        raise ApiError(ErrorCode.PREVIEW_UNAVAILABLE, f"{page_number=} cannot be rendered")
    return images[page_index]
