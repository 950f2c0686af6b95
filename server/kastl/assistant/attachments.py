"""The attached files of a chat."""

import asyncio
import base64
from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col

from kastl.accounts.models import User
from kastl.accounts.service import unwrap_user_key
from kastl.assistant.question import Question
from kastl.assistant.tokens import IMAGE_TOKEN_COUNT
from kastl.context import AppContext
from kastl.documents.derived_blobs import PREVIEW_BLOB_NAME, FileBlobs
from kastl.documents.images import encode_jpeg, open_image
from kastl.drive.models import DriveItem, IndexState, PreviewState
from kastl.drive.queries import match_any_id, select_live_items
from kastl.errors import ApiError, ErrorCode

POLL_INTERVAL_SECONDS = 0.25
PROCESSING_TIMEOUT_SECONDS = 30 * 60
IMAGE_SIZE_PIXELS = 1_280
MAX_IMAGE_COUNT = 5


async def load_live_files(
    context: AppContext, user_id: UUID, file_ids: Sequence[UUID]
) -> list[DriveItem]:
    if not file_ids:
        return []
    statement = select_live_items(user_id).where(match_any_id(col(DriveItem.id), file_ids))
    async with context.create_read_session() as session:
        return sorted(await session.exec(statement), key=lambda file: file_ids.index(file.id))


def are_files_ready(files: Sequence[DriveItem], required_file_ids: Sequence[UUID]) -> bool:
    states_by_id = {file.id: file.index_state for file in files}
    for file_id in required_file_ids:
        if file_id not in states_by_id:
            raise ApiError(ErrorCode.ATTACHMENT_MISSING, f"file id={file_id} was deleted")
        if states_by_id[file_id] is IndexState.SKIPPED:
            raise ApiError(ErrorCode.ATTACHMENT_UNREADABLE, f"file id={file_id} was skipped")
    return IndexState.PENDING not in states_by_id.values()


async def wait_for_attachments(
    context: AppContext, user_id: UUID, question: Question
) -> list[DriveItem]:
    """Return the chat's live attachments, newest first. Only earlier ones can be unreadable."""
    file_ids = [*question.attachment_file_ids, *question.earlier_file_ids]
    for _ in range(int(PROCESSING_TIMEOUT_SECONDS / POLL_INTERVAL_SECONDS)):
        files = await load_live_files(context, user_id, file_ids)
        if are_files_ready(files, question.attachment_file_ids):
            return files
        await asyncio.sleep(POLL_INTERVAL_SECONDS)
    raise ApiError(
        ErrorCode.SERVICE_UNAVAILABLE,
        f"attachments are pending after timeout_seconds={PROCESSING_TIMEOUT_SECONDS}",
    )


def encode_data_url(blobs: FileBlobs) -> str:
    image = open_image(blobs.read_blob(PREVIEW_BLOB_NAME))
    image.thumbnail((IMAGE_SIZE_PIXELS, IMAGE_SIZE_PIXELS))
    return f"data:image/jpeg;base64,{base64.b64encode(encode_jpeg(image)).decode()}"


async def load_images(
    context: AppContext, user: User, files: Sequence[DriveItem], token_budget: int
) -> list[tuple[str, str]]:
    """Return the name and the data URL of each photo that the model receives as an image."""
    if not context.settings.model_supports_images:
        return []
    user_key = unwrap_user_key(context, user)
    photos = [file for file in files if file.preview_state is PreviewState.IMAGE]
    images = []
    for photo in photos[: min(MAX_IMAGE_COUNT, token_budget // IMAGE_TOKEN_COUNT)]:
        blobs = FileBlobs(context.blob_store, user_key, photo)
        images.append((photo.name, await asyncio.to_thread(encode_data_url, blobs)))
    return images
