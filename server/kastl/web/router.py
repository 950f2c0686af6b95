import mimetypes

from fastapi import APIRouter, Response

from kastl.errors import ApiError, ErrorCode
from kastl.web.assets import load_assets

router = APIRouter(include_in_schema=False)


@router.get("/assets/{asset_name:path}")
async def get_asset(asset_name: str) -> Response:
    content = load_assets().get(asset_name)
    if content is None:
        raise ApiError(ErrorCode.NOT_FOUND, "asset not found")
    return Response(
        content,
        media_type=mimetypes.guess_type(asset_name)[0],
        headers={"Cache-Control": "public, max-age=31536000, immutable"},
    )
