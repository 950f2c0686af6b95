from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from kastl.accounts.service import lock_user
from kastl.auth.dependencies import CurrentUser
from kastl.columns import get_current_time
from kastl.context import ContextDependency, ReadSessionDependency, SessionDependency
from kastl.database import DatabaseSession
from kastl.drive import batch_router, listing, queries, service, trash
from kastl.drive.blobs import open_file_blob
from kastl.drive.dependencies import OwnedFile
from kastl.drive.models import DriveItem
from kastl.drive.schemas import (
    CreateFolderRequest,
    FileResponse,
    FolderDetailResponse,
    FolderReference,
    FolderResponse,
    ItemPage,
    ItemResponse,
    StorageUsageResponse,
    UpdateFileRequest,
    UpdateFolderRequest,
    build_item_response,
)
from kastl.drive.usage import compute_storage_usage
from kastl.pagination import DEFAULT_PAGE_SIZE, PageSize
from kastl.storage.responses import BINARY_RESPONSES, create_blob_response

router = APIRouter(tags=["drive"])
router.include_router(batch_router.router)

ListQuery = Annotated[listing.ListOptions, Query()]


async def get_optional_folder(
    session: DatabaseSession, user_id: UUID, folder_id: UUID | None
) -> DriveItem | None:
    return await queries.get_folder(session, user_id, folder_id) if folder_id else None


@router.post("/folders", status_code=201)
async def create_folder(
    body: CreateFolderRequest,
    user: CurrentUser,
    context: ContextDependency,
    session: SessionDependency,
) -> FolderResponse:
    folder = await service.create_folder(context, session, user.id, body)
    await session.commit()
    return FolderResponse.model_validate(folder)


@router.get("/folders/{folder_id}")
async def get_folder(
    folder_id: UUID, user: CurrentUser, session: ReadSessionDependency
) -> FolderDetailResponse:
    folder = FolderDetailResponse.model_validate(
        await queries.get_folder(session, user.id, folder_id)
    )
    path = await queries.list_path(session, folder_id)
    folder.ancestors = [FolderReference.model_validate(ancestor) for ancestor in path[:-1]]
    return folder


@router.get("/folders/{folder_id}/items")
async def list_folder_items(
    folder_id: UUID, options: ListQuery, user: CurrentUser, session: ReadSessionDependency
) -> ItemPage:
    return await listing.list_folder_items(session, user.id, folder_id, options)


@router.patch("/folders/{folder_id}")
async def update_folder(
    folder_id: UUID,
    body: UpdateFolderRequest,
    user: CurrentUser,
    context: ContextDependency,
    session: SessionDependency,
) -> FolderResponse:
    await lock_user(session, user.id)
    folder = await queries.get_folder(session, user.id, folder_id)
    destination = await get_optional_folder(session, user.id, body.parent_id)
    await service.update_item(context, session, folder, body, destination, free_slots=set())
    await session.commit()
    return FolderResponse.model_validate(folder)


@router.delete("/folders/{folder_id}", status_code=204)
async def trash_folder(
    folder_id: UUID, user: CurrentUser, context: ContextDependency, session: SessionDependency
) -> None:
    await lock_user(session, user.id)
    await trash.trash_item(context, session, await queries.get_folder(session, user.id, folder_id))
    await session.commit()


@router.get("/files/{file_id}")
async def get_file(file: OwnedFile) -> FileResponse:
    return FileResponse.model_validate(file)


@router.get("/files/{file_id}/content", response_class=Response, responses=BINARY_RESPONSES)
async def download_file(
    file: OwnedFile, request: Request, user: CurrentUser, context: ContextDependency
) -> Response:
    reader = await open_file_blob(context, user, file)
    return await create_blob_response(
        request, reader, media_type=file.mime_type, file_name=file.name
    )


@router.patch("/files/{file_id}")
async def update_file(
    file_id: UUID,
    body: UpdateFileRequest,
    user: CurrentUser,
    context: ContextDependency,
    session: SessionDependency,
) -> FileResponse:
    await lock_user(session, user.id)
    file = await queries.get_file(session, user.id, file_id)
    destination = await get_optional_folder(session, user.id, body.folder_id)
    await service.update_item(context, session, file, body, destination, free_slots=set())
    await session.commit()
    return FileResponse.model_validate(file)


@router.delete("/files/{file_id}", status_code=204)
async def trash_file(
    file_id: UUID, user: CurrentUser, context: ContextDependency, session: SessionDependency
) -> None:
    await lock_user(session, user.id)
    await trash.trash_item(context, session, await queries.get_file(session, user.id, file_id))
    await session.commit()


@router.get("/starred")
async def list_starred_items(
    options: ListQuery, user: CurrentUser, session: ReadSessionDependency
) -> ItemPage:
    return await listing.list_starred_items(session, user.id, options)


@router.get("/storage")
async def get_storage_usage(
    user: CurrentUser, session: ReadSessionDependency
) -> StorageUsageResponse:
    return await compute_storage_usage(session, user.id)


@router.get("/trash")
async def list_trash(
    user: CurrentUser,
    session: ReadSessionDependency,
    cursor: str | None = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> ItemPage:
    return await trash.list_trash(session, user.id, cursor, limit)


@router.post("/trash/{item_id}/restore")
async def restore_item(
    item_id: UUID, user: CurrentUser, context: ContextDependency, session: SessionDependency
) -> ItemResponse:
    await lock_user(session, user.id)
    item = await trash.get_trash_entry(session, user.id, item_id)
    parent_id = await service.resolve_destination(session, user, item.restore_parent_id)
    await trash.restore_item(context, session, item, parent_id, free_slots=set())
    await session.commit()
    return build_item_response(item)


@router.delete("/trash/{item_id}", status_code=204)
async def purge_item(
    item_id: UUID, user: CurrentUser, context: ContextDependency, session: SessionDependency
) -> None:
    await trash.purge_item(context, session, user.id, item_id)
    await session.commit()


@router.delete("/trash", status_code=204)
async def empty_trash(
    user: CurrentUser, context: ContextDependency, session: SessionDependency
) -> None:
    await trash.purge_trash(context, session, user.id, get_current_time())
    await session.commit()
