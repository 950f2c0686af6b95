from uuid import UUID

from fastapi import APIRouter, Request, Response

from kastl.accounts.service import lock_user
from kastl.auth.dependencies import CurrentUser
from kastl.context import ContextDependency, SessionDependency
from kastl.documents.previews import create_preview_response, create_thumbnail_response
from kastl.documents.service import prioritize_processing, retry_processing
from kastl.drive.dependencies import OwnedFile
from kastl.drive.queries import get_file
from kastl.drive.schemas import FileResponse
from kastl.storage.responses import BINARY_RESPONSES

router = APIRouter(tags=["documents"])


@router.get("/files/{file_id}/preview", response_class=Response, responses=BINARY_RESPONSES)
async def get_file_preview(
    file: OwnedFile, request: Request, user: CurrentUser, context: ContextDependency
) -> Response:
    """Return a PDF or an upright JPEG, as the file's `previewState` says."""
    return await create_preview_response(request, context, user, file)


@router.get("/files/{file_id}/thumbnail", response_class=Response, responses=BINARY_RESPONSES)
async def get_file_thumbnail(
    file: OwnedFile, request: Request, user: CurrentUser, context: ContextDependency
) -> Response:
    """Return the first page or the photo as a small JPEG."""
    return await create_thumbnail_response(request, context, user, file)


@router.post("/files/{file_id}/reprocess")
async def reprocess_file(
    file_id: UUID, user: CurrentUser, context: ContextDependency, session: SessionDependency
) -> FileResponse:
    """Process the file again after a transient failure. Any other file is returned unchanged."""
    await lock_user(session, user.id)
    file = await get_file(session, user.id, file_id)
    await retry_processing(context, session, [file.id])
    await prioritize_processing(context, session, [file.id])
    await session.commit()
    return FileResponse.model_validate(file)
