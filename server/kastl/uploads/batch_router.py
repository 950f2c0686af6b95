"""The three requests of an upload, for several small files at once."""

from typing import Annotated

from fastapi import APIRouter, Header, Query, Request

from kastl.auth.dependencies import CurrentUser
from kastl.context import ContextDependency, SessionDependency
from kastl.drive.schemas import FileResponse
from kastl.storage.responses import BINARY_REQUEST
from kastl.uploads import completion, creation, parts
from kastl.uploads.schemas import (
    PART_SIZE_BYTES,
    CompleteUploadsRequest,
    CompleteUploadsResponse,
    CreateUploadsRequest,
    CreateUploadsResponse,
    UploadIds,
)

router = APIRouter(prefix="/upload-batches", tags=["uploads"])


@router.post("")
async def create_uploads(
    body: CreateUploadsRequest,
    user: CurrentUser,
    context: ContextDependency,
    session: SessionDependency,
) -> CreateUploadsResponse:
    results = await creation.create_uploads(context, session, user.id, body.uploads)
    await session.commit()
    return CreateUploadsResponse(
        items=list(results.values.values()), failures=results.list_failures()
    )


@router.put("/parts", status_code=204, max_body_size=PART_SIZE_BYTES, openapi_extra=BINARY_REQUEST)
async def upload_parts(
    upload_ids: Annotated[UploadIds, Query(alias="uploadIds")],
    content_digest: Annotated[str, Header()],
    request: Request,
    user: CurrentUser,
    context: ContextDependency,
) -> None:
    """The body is the whole content of each upload, in the order of `uploadIds`."""
    expected_digest = parts.parse_content_digest(content_digest)
    await parts.receive_batch(context, user, upload_ids, expected_digest, request.stream())


@router.post("/complete")
async def complete_uploads(
    body: CompleteUploadsRequest,
    user: CurrentUser,
    context: ContextDependency,
    session: SessionDependency,
) -> CompleteUploadsResponse:
    results = await completion.complete_uploads(context, session, user.id, body.ids)
    await session.commit()
    return CompleteUploadsResponse(
        files_by_upload_id={
            upload_id: FileResponse.model_validate(file)
            for upload_id, file in results.values.items()
        },
        failures=results.list_failures(),
    )
