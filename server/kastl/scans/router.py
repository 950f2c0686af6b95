from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from kastl.auth.dependencies import CurrentUser
from kastl.scans import service
from kastl.scans.schemas import PageDetectionResponse
from kastl.storage.responses import BINARY_REQUEST, BINARY_RESPONSES

MAX_PHOTO_SIZE_BYTES = 10 * 1024**2

router = APIRouter(prefix="/scans", tags=["scans"])


@router.post("/detect", max_body_size=MAX_PHOTO_SIZE_BYTES, openapi_extra=BINARY_REQUEST)
async def detect_page(request: Request, _: CurrentUser) -> PageDetectionResponse:
    """Find the page in the photo that is the request body. Nothing is stored."""
    return await service.detect_page(await request.body())


@router.post(
    "/correct",
    max_body_size=MAX_PHOTO_SIZE_BYTES,
    openapi_extra=BINARY_REQUEST,
    response_class=Response,
    responses=BINARY_RESPONSES,
)
async def correct_page(
    corners: Annotated[
        str, Query(description="x,y of the four corners, comma-separated, in the detected order")
    ],
    request: Request,
    _: CurrentUser,
) -> Response:
    """Return a JPEG of the page with corrected perspective and lighting. Nothing is stored."""
    parsed_corners = service.parse_corners(corners)
    jpeg = await service.correct_page(await request.body(), parsed_corners)
    return Response(jpeg, media_type="image/jpeg")
