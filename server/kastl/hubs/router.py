from uuid import UUID

from fastapi import APIRouter

from kastl.auth.dependencies import CurrentUser
from kastl.context import ContextDependency, ReadSessionDependency, SessionDependency
from kastl.hubs import service
from kastl.hubs.schemas import CreateHubRequest, HubDetailResponse, HubPage
from kastl.pagination import DEFAULT_PAGE_SIZE, PageSize

router = APIRouter(tags=["hubs"])


@router.post("/hubs", status_code=201)
async def create_hub(
    body: CreateHubRequest,
    user: CurrentUser,
    context: ContextDependency,
    session: SessionDependency,
) -> HubDetailResponse:
    await service.create_hub(context, session, user.id, body.folder_id)
    hub = await service.get_hub_detail(session, user.id, body.folder_id)
    await session.commit()
    return hub


@router.get("/hubs")
async def list_hubs(
    user: CurrentUser,
    session: ReadSessionDependency,
    cursor: str | None = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> HubPage:
    return await service.list_hubs(session, user.id, cursor, limit)


@router.get("/hubs/{hub_id}")
async def get_hub(
    hub_id: UUID, user: CurrentUser, session: ReadSessionDependency
) -> HubDetailResponse:
    return await service.get_hub_detail(session, user.id, hub_id)


@router.post("/hubs/{hub_id}/retry")
async def retry_hub(
    hub_id: UUID, user: CurrentUser, context: ContextDependency, session: SessionDependency
) -> HubDetailResponse:
    """Read the files again that were skipped for a reason that can be temporary."""
    await service.retry_hub(context, session, user.id, hub_id)
    hub = await service.get_hub_detail(session, user.id, hub_id)
    await session.commit()
    return hub


@router.delete("/hubs/{hub_id}", status_code=204)
async def delete_hub(hub_id: UUID, user: CurrentUser, session: SessionDependency) -> None:
    """Remove the hub. Its folder, files and chats remain."""
    await service.delete_hub(session, user.id, hub_id)
    await session.commit()
