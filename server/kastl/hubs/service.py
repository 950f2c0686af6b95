"""Creating, reading, retrying and removing hubs."""

from uuid import UUID

from pydantic import TypeAdapter
from sqlmodel import bindparam, col, or_, select, tuple_

from kastl.accounts.service import lock_user
from kastl.context import AppContext
from kastl.database import DatabaseSession
from kastl.documents.service import retry_processing
from kastl.drive.changes import publish_item_change
from kastl.drive.models import DriveItem, IndexState, ItemKind, OcrState
from kastl.drive.queries import get_folder, match_descendants
from kastl.errors import ApiError, ErrorCode, NotFoundError
from kastl.events.schemas import EventType
from kastl.events.service import publish_event
from kastl.hubs.models import MAX_HUB_PAGE_COUNT, Hub, HubState
from kastl.hubs.refresh import refresh_hub, update_counts
from kastl.hubs.schemas import (
    MAX_LISTED_SKIPPED_FILE_COUNT,
    HubDetailResponse,
    HubPage,
    HubResponse,
    SkippedFile,
)
from kastl.pagination import decode_cursor, encode_cursor
from kastl.schemas import StorableText

CURSOR_ADAPTER = TypeAdapter(tuple[StorableText, UUID])
LIVE_HUBS_QUERY = (
    select(Hub, DriveItem)
    .join(DriveItem)
    .where(Hub.user_id == bindparam("user_id"), col(DriveItem.trashed_at).is_(None))
)
LIVE_HUB_QUERY = LIVE_HUBS_QUERY.where(Hub.id == bindparam("id"))


def build_hub_response(hub: Hub, folder: DriveItem) -> HubResponse:
    is_stale = hub.state is HubState.READY and folder.content_version > hub.indexed_version
    return HubResponse(
        id=hub.id,
        folder_id=folder.id,
        name=folder.name,
        state=HubState.STALE if is_stale else hub.state,
        indexed_files=hub.indexed_file_count,
        total_files=hub.total_file_count,
        skipped_file_count=hub.skipped_file_count,
        page_count=hub.page_count,
        failure_reason=hub.failure_reason if hub.state is HubState.FAILED else None,
        excess_page_count=hub.excess_page_count or None,
        updated_at=hub.updated_at,
    )


async def get_hub_and_folder(
    session: DatabaseSession, user_id: UUID, hub_id: UUID
) -> tuple[Hub, DriveItem]:
    row = (await session.exec(LIVE_HUB_QUERY, params={"user_id": user_id, "id": hub_id})).first()
    if row is None:
        raise NotFoundError("hub", hub_id)
    return row


async def get_hub(session: DatabaseSession, user_id: UUID, hub_id: UUID) -> HubResponse:
    return build_hub_response(*await get_hub_and_folder(session, user_id, hub_id))


async def find_hub(session: DatabaseSession, user_id: UUID, hub_id: UUID) -> HubResponse | None:
    try:
        return await get_hub(session, user_id, hub_id)
    except NotFoundError:
        return None


async def get_hub_detail(
    session: DatabaseSession, user_id: UUID, hub_id: UUID
) -> HubDetailResponse:
    hub = await get_hub(session, user_id, hub_id)
    statement = (
        select(DriveItem)
        .where(
            match_descendants(hub_id),
            DriveItem.kind == ItemKind.FILE,
            DriveItem.index_state == IndexState.SKIPPED,
        )
        .order_by(DriveItem.sort_key, col(DriveItem.id))
        .limit(MAX_LISTED_SKIPPED_FILE_COUNT)
    )
    skipped_files = [SkippedFile.model_validate(file) for file in await session.exec(statement)]
    return HubDetailResponse(**hub.model_dump(), skipped_files=skipped_files)


async def list_hubs(
    session: DatabaseSession, user_id: UUID, cursor: str | None, limit: int
) -> HubPage:
    sort_columns = (col(DriveItem.sort_key), col(DriveItem.id))
    statement = LIVE_HUBS_QUERY.params(user_id=user_id)
    if cursor:
        statement = statement.where(tuple_(*sort_columns) > decode_cursor(cursor, CURSOR_ADAPTER))
    rows = (await session.exec(statement.order_by(*sort_columns).limit(limit + 1))).all()
    page = HubPage(items=[build_hub_response(hub, folder) for hub, folder in rows[:limit]])
    if len(rows) > limit:
        _, last_folder = rows[limit - 1]
        page.next_cursor = encode_cursor((last_folder.sort_key, last_folder.id))
    return page


def set_hub_flag(session: DatabaseSession, folder: DriveItem, *, is_hub: bool) -> None:
    folder.is_hub = is_hub
    publish_item_change(session, folder)
    publish_event(session, folder.user_id, EventType.HUB_CHANGED, folder.id)


async def create_hub(
    context: AppContext, session: DatabaseSession, user_id: UUID, folder_id: UUID
) -> None:
    """Do nothing if the folder is a hub already, so that a repeated request succeeds."""
    await lock_user(session, user_id)
    folder = await get_folder(session, user_id, folder_id)
    if folder.is_hub:
        return
    hub = Hub(id=folder.id, user_id=user_id)
    await update_counts(session, hub, folder)
    if hub.excess_page_count:
        raise ApiError(
            ErrorCode.HUB_TOO_LARGE,
            f"page_count={hub.page_count} exceeds {MAX_HUB_PAGE_COUNT}",
            excess_page_count=hub.excess_page_count,
        )
    session.add(hub)
    set_hub_flag(session, folder, is_hub=True)
    context.task_queue.enqueue_task(session, "hubs.refresh_hubs", user_id)


async def retry_hub(
    context: AppContext, session: DatabaseSession, user_id: UUID, hub_id: UUID
) -> None:
    """Process the files again whose failure can be temporary."""
    await lock_user(session, user_id)
    hub, folder = await get_hub_and_folder(session, user_id, hub_id)
    statement = select(DriveItem.id).where(
        match_descendants(hub_id),
        or_(col(DriveItem.skip_reason).is_not(None), DriveItem.ocr_state == OcrState.FAILED),
    )
    await retry_processing(context, session, (await session.exec(statement)).all())
    await refresh_hub(session, hub, folder)


async def delete_hub(session: DatabaseSession, user_id: UUID, hub_id: UUID) -> None:
    await lock_user(session, user_id)
    hub, folder = await get_hub_and_folder(session, user_id, hub_id)
    await session.delete(hub)
    set_hub_flag(session, folder, is_hub=False)
