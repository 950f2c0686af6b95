"""Changes to several items, in order and in one transaction. A refused item stays unchanged."""

from collections.abc import Awaitable, Callable, Sequence
from functools import partial
from typing import TypeVar
from uuid import UUID

from fastapi import APIRouter

from kastl.accounts.service import lock_user
from kastl.auth.dependencies import CurrentUser
from kastl.context import ContextDependency, SessionDependency
from kastl.database import DatabaseSession
from kastl.drive import service, trash
from kastl.drive.models import DriveItem
from kastl.drive.queries import get_item
from kastl.drive.schemas import (
    BatchResponse,
    ItemChange,
    ItemFailure,
    ItemIdsRequest,
    UpdateItemsRequest,
    build_item_response,
)
from kastl.errors import ApiError

router = APIRouter(prefix="/items")

EntryT = TypeVar("EntryT", UUID, ItemChange)


async def commit_batch(
    session: DatabaseSession,
    entries: Sequence[EntryT],
    apply_entry: Callable[[EntryT], Awaitable[DriveItem]],
) -> BatchResponse:
    """There is no savepoint, so `apply_entry` must raise ApiError before it writes."""
    items, failures = [], []
    for entry in entries:
        try:
            items.append(await apply_entry(entry))
        except ApiError as error:
            item_id = entry if isinstance(entry, UUID) else entry.id
            failures.append(ItemFailure(id=item_id, code=error.code, message=str(error)))
    await session.commit()
    return BatchResponse(items=[build_item_response(item) for item in items], failures=failures)


@router.patch("")
async def update_items(
    body: UpdateItemsRequest,
    user: CurrentUser,
    context: ContextDependency,
    session: SessionDependency,
) -> BatchResponse:
    async def update_item(change: ItemChange) -> DriveItem:
        item = await get_item(session, user.id, change.id)
        await service.update_item(context, session, item, change, change.parent_id)
        return item

    await lock_user(session, user.id)
    return await commit_batch(session, body.changes, update_item)


@router.post("/trash")
async def trash_items(
    body: ItemIdsRequest, user: CurrentUser, context: ContextDependency, session: SessionDependency
) -> BatchResponse:
    async def trash_item(item_id: UUID) -> DriveItem:
        item = await get_item(session, user.id, item_id)
        await trash.trash_item(context, session, item)
        return item

    await lock_user(session, user.id)
    return await commit_batch(session, body.ids, trash_item)


@router.post("/restore")
async def restore_items(
    body: ItemIdsRequest, user: CurrentUser, context: ContextDependency, session: SessionDependency
) -> BatchResponse:
    restore_item = partial(trash.restore_item, context, session, await lock_user(session, user.id))
    return await commit_batch(session, body.ids, restore_item)
