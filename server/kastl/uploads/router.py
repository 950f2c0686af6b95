from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Request

from kastl.auth.dependencies import CurrentUser
from kastl.context import ContextDependency, ReadSessionDependency, SessionDependency
from kastl.drive.schemas import FileResponse
from kastl.errors import NotFoundError
from kastl.storage.responses import BINARY_REQUEST
from kastl.uploads import cancellation, completion, creation, parts, queries
from kastl.uploads.schemas import PART_SIZE_BYTES, CreateUploadRequest, UploadResponse

router = APIRouter(prefix="/uploads", tags=["uploads"])


@router.post("", status_code=201)
async def create_upload(
    body: CreateUploadRequest,
    user: CurrentUser,
    context: ContextDependency,
    session: SessionDependency,
) -> UploadResponse:
    results = await creation.create_uploads(context, session, user.id, [body])
    await session.commit()
    return results.get_value(body.id)


@router.get("/{upload_id}")
async def get_upload(
    upload_id: UUID, user: CurrentUser, session: ReadSessionDependency
) -> UploadResponse:
    states = await queries.find_upload_states(session, user.id, [upload_id])
    if upload_id not in states:
        raise NotFoundError("upload", upload_id)
    return states[upload_id]


@router.put(
    "/{upload_id}/parts/{part_index}",
    status_code=204,
    max_body_size=PART_SIZE_BYTES,
    openapi_extra=BINARY_REQUEST,
)
async def upload_part(
    upload_id: UUID,
    part_index: int,
    content_digest: Annotated[str, Header()],
    request: Request,
    user: CurrentUser,
    context: ContextDependency,
) -> None:
    expected_digest = parts.parse_content_digest(content_digest)
    await parts.receive_part(
        context, user, upload_id, part_index, expected_digest, request.stream()
    )


@router.post("/{upload_id}/complete")
async def complete_upload(
    upload_id: UUID, user: CurrentUser, context: ContextDependency, session: SessionDependency
) -> FileResponse:
    results = await completion.complete_uploads(context, session, user.id, [upload_id])
    await session.commit()
    return FileResponse.model_validate(results.get_value(upload_id))


@router.delete("/{upload_id}", status_code=204)
async def cancel_upload(
    upload_id: UUID, user: CurrentUser, context: ContextDependency, session: SessionDependency
) -> None:
    await cancellation.cancel_upload(context, session, user.id, upload_id)
    await session.commit()
