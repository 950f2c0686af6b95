"""Changes to several items, in order and in one transaction. A refused item stays unchanged.

Each route loads the rows and checks the names in advance, so that a file costs no further query.
"""

from collections.abc import Awaitable, Callable, Sequence
from typing import TypeVar
from uuid import UUID

from fastapi import APIRouter

from kastl.accounts.service import lock_user
from kastl.auth.dependencies import CurrentUser
from kastl.context import ContextDependency, SessionDependency
from kastl.database import DatabaseSession
from kastl.drive import service, trash
from kastl.drive.models import DriveItem, ItemKind
from kastl.drive.queries import load_items, require_live_item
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
    await lock_user(session, user.id)
    item_ids = [item_id for change in body.changes for item_id in (change.id, change.parent_id)]
    items = await load_items(session, user.id, item_ids)
    slots = [
        (change.parent_id, items[change.id].name_key)
        for change in body.changes
        if change.parent_id and change.id in items
    ]
    free_slots = await service.find_free_slots(session, slots)

    async def update_item(change: ItemChange) -> DriveItem:
        item = require_live_item(items.get(change.id), change.id)
        destination = None
        if parent_id := change.parent_id:
            destination = require_live_item(items.get(parent_id), parent_id, ItemKind.FOLDER)
        await service.update_item(context, session, item, change, destination, free_slots)
        return item

    return await commit_batch(session, body.changes, update_item)


@router.post("/trash")
async def trash_items(
    body: ItemIdsRequest, user: CurrentUser, context: ContextDependency, session: SessionDependency
) -> BatchResponse:
    await lock_user(session, user.id)
    items = await load_items(session, user.id, body.ids)

    async def trash_item(item_id: UUID) -> DriveItem:
        item = require_live_item(items.get(item_id), item_id)
        await trash.trash_item(context, session, item)
        return item

    return await commit_batch(session, body.ids, trash_item)


@router.post("/restore")
async def restore_items(
    body: ItemIdsRequest, user: CurrentUser, context: ContextDependency, session: SessionDependency
) -> BatchResponse:
    await lock_user(session, user.id)
    items = await load_items(session, user.id, body.ids)
    folders = await load_items(
        session, user.id, [item.restore_parent_id for item in items.values()]
    )

    def get_parent_id(item: DriveItem) -> UUID:
        folder = folders.get(item.restore_parent_id) if item.restore_parent_id else None
        return service.get_destination_id(user, folder)

    slots = [(get_parent_id(item), item.name_key) for item in items.values()]
    free_slots = await service.find_free_slots(session, slots)

    async def restore_item(item_id: UUID) -> DriveItem:
        item = trash.require_trash_entry(items.get(item_id), item_id)
        await trash.restore_item(context, session, item, get_parent_id(item), free_slots)
        return item

    return await commit_batch(session, body.ids, restore_item)
