"""Changes to several items, in order and in one transaction. A refused item stays unchanged."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from fastapi import APIRouter

from kastl.accounts.service import lock_user
from kastl.auth.dependencies import CurrentUser
from kastl.context import ContextDependency, SessionDependency
from kastl.drive import service, trash
from kastl.drive.models import DriveItem
from kastl.drive.queries import get_item
from kastl.drive.schemas import (
    BatchResponse,
    ItemFailure,
    ItemIdsRequest,
    UpdateItemsRequest,
    build_item_response,
)
from kastl.errors import ApiError

router = APIRouter(prefix="/items")


class BatchResult:
    def __init__(self) -> None:
        self.items: list[DriveItem] = []
        self._failures: list[ItemFailure] = []

    @contextmanager
    def record_failure(self, item_id: UUID) -> Iterator[None]:
        """There is no savepoint, so the operation must raise ApiError before it writes."""
        try:
            yield
        except ApiError as error:
            self._failures.append(ItemFailure(id=item_id, code=error.code, message=str(error)))

    def build_response(self) -> BatchResponse:
        items = [build_item_response(item) for item in self.items]
        return BatchResponse(items=items, failures=self._failures)


@router.patch("")
async def update_items(
    body: UpdateItemsRequest,
    user: CurrentUser,
    context: ContextDependency,
    session: SessionDependency,
) -> BatchResponse:
    await lock_user(session, user.id)
    result = BatchResult()
    for change in body.changes:
        with result.record_failure(change.id):
            item = await get_item(session, user.id, change.id)
            await service.update_item(context, session, item, change, change.parent_id)
            result.items.append(item)
    await session.commit()
    return result.build_response()


@router.post("/trash")
async def trash_items(
    body: ItemIdsRequest, user: CurrentUser, context: ContextDependency, session: SessionDependency
) -> BatchResponse:
    await lock_user(session, user.id)
    result = BatchResult()
    for item_id in body.ids:
        with result.record_failure(item_id):
            item = await get_item(session, user.id, item_id)
            await trash.trash_item(context, session, item)
            result.items.append(item)
    await session.commit()
    return result.build_response()


@router.post("/restore")
async def restore_items(
    body: ItemIdsRequest, user: CurrentUser, context: ContextDependency, session: SessionDependency
) -> BatchResponse:
    locked_user = await lock_user(session, user.id)
    result = BatchResult()
    for item_id in body.ids:
        with result.record_failure(item_id):
            result.items.append(await trash.restore_item(context, session, locked_user, item_id))
    await session.commit()
    return result.build_response()
