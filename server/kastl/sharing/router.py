from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kastl.auth.dependencies import CurrentUser
from kastl.context import ContextDependency, ReadSessionDependency, SessionDependency
from kastl.sharing import public_router, service
from kastl.sharing.schemas import (
    CreateShareLinkRequest,
    ShareLinkListOptions,
    ShareLinkPage,
    ShareLinkResponse,
)

router = APIRouter(tags=["sharing"])
router.include_router(public_router.router)


@router.post("/share-links", status_code=201)
async def create_share_link(
    body: CreateShareLinkRequest,
    user: CurrentUser,
    context: ContextDependency,
    session: SessionDependency,
) -> ShareLinkResponse:
    link = await service.create_link(context, session, user.id, body)
    await session.commit()
    return link


@router.get("/share-links")
async def list_share_links(
    options: Annotated[ShareLinkListOptions, Query()],
    user: CurrentUser,
    context: ContextDependency,
    session: ReadSessionDependency,
) -> ShareLinkPage:
    return await service.list_links(context, session, user, options)


@router.delete("/share-links/{link_id}", status_code=204)
async def revoke_share_link(link_id: UUID, user: CurrentUser, session: SessionDependency) -> None:
    await service.revoke_link(session, user.id, link_id)
    await session.commit()
