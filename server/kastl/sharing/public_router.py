"""The routes that a link's token opens, without an account.

Each query has its own short session, so that no connection is held while a page is rendered.
"""

import asyncio
from collections.abc import Sequence
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Request, Response

from kastl.accounts.service import unwrap_user_key
from kastl.context import AppContext, ContextDependency
from kastl.documents import page_images, previews
from kastl.documents.file_types import MimeType
from kastl.drive.blobs import open_file_blob
from kastl.drive.listing import ListOptions, list_folder_items
from kastl.drive.models import DriveItem, ItemKind
from kastl.drive.queries import match_descendants
from kastl.drive.schemas import build_item_response
from kastl.errors import ApiError, ErrorCode
from kastl.sharing import archives
from kastl.sharing.access import LinkAccess, authorize_token, list_shared_path
from kastl.sharing.admission import render_semaphore
from kastl.sharing.pages import PublicPageRoute, render_answer_page, render_link_page
from kastl.sharing.service import PUBLIC_PATH_PREFIX
from kastl.sharing.snapshots import load_snapshot
from kastl.storage.responses import create_blob_response

MAX_PREVIEW_PAGE_COUNT = 100

router = APIRouter(prefix=PUBLIC_PATH_PREFIX, route_class=PublicPageRoute, include_in_schema=False)


async def load_access(token: str, context: ContextDependency) -> LinkAccess:
    async with context.create_read_session() as session:
        return await authorize_token(session, token)


Access = Annotated[LinkAccess, Depends(load_access)]


async def load_item_path(
    item_id: UUID, access: Access, context: ContextDependency
) -> Sequence[DriveItem]:
    async with context.create_read_session() as session:
        return await list_shared_path(session, access.link, item_id)


ItemPath = Annotated[Sequence[DriveItem], Depends(load_item_path)]


async def render_item_page(
    request: Request, context: AppContext, access: LinkAccess, item_id: UUID, cursor: str | None
) -> Response:
    *ancestors, item = await load_item_path(item_id, access, context)
    values = {"ancestors": ancestors, "item": build_item_response(item)}
    if item.kind is ItemKind.FILE:
        return render_link_page(
            request, access, "file.html", max_page_count=MAX_PREVIEW_PAGE_COUNT, **values
        )
    async with context.create_read_session() as session:
        children = await list_folder_items(
            session, item.user_id, item.id, ListOptions(cursor=cursor)
        )
    return render_link_page(request, access, "folder.html", children=children, **values)


@router.get("/{token}")
async def show_shared_target(
    request: Request, access: Access, context: ContextDependency, cursor: str | None = None
) -> Response:
    if access.link.item_id is not None:
        return await render_item_page(request, context, access, access.link.item_id, cursor)
    async with context.create_read_session() as session:
        answer = await load_snapshot(session, unwrap_user_key(context, access.owner), access.link)
    return await asyncio.to_thread(render_answer_page, request, access, answer)


@router.get("/{token}/{item_id}")
async def show_shared_item(
    item_id: UUID,
    request: Request,
    access: Access,
    context: ContextDependency,
    cursor: str | None = None,
) -> Response:
    return await render_item_page(request, context, access, item_id, cursor)


@router.get("/{token}/{item_id}/download")
async def download_shared_item(
    request: Request, access: Access, path: ItemPath, context: ContextDependency
) -> Response:
    item = path[-1]
    if item.kind is ItemKind.FILE:
        reader = await open_file_blob(context, access.owner, item)
        return await create_blob_response(
            request, reader, media_type=item.mime_type, file_name=item.name
        )
    async with context.create_session() as session:
        tree = await archives.load_tree(session, match_descendants(item.id))
    root = archives.ArchiveItem(**item.model_dump(include=set(archives.ArchiveItem._fields)))
    user_key = unwrap_user_key(context, access.owner)
    members = archives.build_members(context.blob_store, user_key, archives.walk_tree(tree, root))
    return archives.create_archive_response(members, f"{item.name}.zip")


@router.get("/{token}/{item_id}/preview")
async def get_shared_preview(
    request: Request, access: Access, path: ItemPath, context: ContextDependency
) -> Response:
    return await previews.create_preview_response(request, context, access.owner, path[-1])


@router.get("/{token}/{item_id}/thumbnail")
async def get_shared_thumbnail(
    request: Request, access: Access, path: ItemPath, context: ContextDependency
) -> Response:
    return await previews.create_thumbnail_response(request, context, access.owner, path[-1])


@router.get("/{token}/{item_id}/pages/{page_number}")
async def get_shared_page_image(
    page_number: Annotated[int, Path(ge=1, le=MAX_PREVIEW_PAGE_COUNT)],
    access: Access,
    path: ItemPath,
    context: ContextDependency,
) -> Response:
    """Phone browsers do not display an embedded PDF, so a preview is a list of images."""
    image = await page_images.render_page_image(
        context, access.owner, path[-1], page_number, render_semaphore
    )
    return Response(image, media_type=MimeType.JPEG)


@router.get("/{unknown_path:path}")
async def reject_unknown_link_path() -> None:
    raise ApiError(ErrorCode.NOT_FOUND, "path matches no route of a link")
