"""Derivation of a hub's counts and state from the index states of its files."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, func, or_, select

from kastl.accounts.service import lock_user
from kastl.columns import get_current_time
from kastl.database import DatabaseSession
from kastl.documents import limits
from kastl.drive.models import DriveItem, IndexState, ItemKind
from kastl.drive.queries import match_descendants
from kastl.events.schemas import EventType
from kastl.events.service import publish_event
from kastl.hubs.models import Hub, HubState
from kastl.search.models import IndexEntry

IS_UNSETTLED = or_(
    col(Hub.state).in_([HubState.INDEXING, HubState.STALE]),
    DriveItem.content_version > Hub.indexed_version,
)


async def update_counts(session: DatabaseSession, hub: Hub, folder: DriveItem) -> None:
    """Requires `lock_user`, so that the counts belong to the folder's `content_version`."""
    # A file that was skipped for its page count alone makes the folder too large.
    has_counted_pages = or_(
        DriveItem.index_state != IndexState.SKIPPED,
        col(DriveItem.page_count) > limits.MAX_PAGE_COUNT,
    )
    statement = select(
        func.count(),
        func.count().filter(col(DriveItem.index_state) == IndexState.DONE),
        func.count().filter(col(DriveItem.index_state) == IndexState.SKIPPED),
        func.sum(DriveItem.page_count).filter(has_counted_pages),
    ).where(match_descendants(hub.id), DriveItem.kind == ItemKind.FILE)
    counts = (await session.exec(statement)).one()
    hub.total_file_count, hub.indexed_file_count, hub.skipped_file_count, page_count = counts
    hub.page_count = page_count or 0
    hub.indexed_version = folder.content_version


def compute_next_state(hub: Hub) -> HubState:
    if hub.failure_reason is not None:
        return HubState.FAILED
    if hub.indexed_file_count + hub.skipped_file_count == hub.total_file_count:
        return HubState.READY
    was_ready = hub.state in {HubState.READY, HubState.STALE}
    return HubState.STALE if was_ready else HubState.INDEXING


async def refresh_hub(session: DatabaseSession, hub: Hub, folder: DriveItem) -> None:
    """Requires `lock_user`."""
    previous_state = hub.state
    await update_counts(session, hub, folder)
    hub.state = compute_next_state(hub)
    if not session.is_modified(hub):
        return
    hub.updated_at = get_current_time()
    publish_event(session, hub.user_id, EventType.HUB_CHANGED, hub.id)
    # A stale hub was usable all along, so its return to ready is not worth a notification.
    if hub.state is HubState.READY and previous_state in {HubState.INDEXING, HubState.FAILED}:
        publish_event(session, hub.user_id, EventType.HUB_READY, hub.id)


async def has_reprocessed_file(session: DatabaseSession, user_id: UUID) -> bool:
    """Return whether a file that was indexed is pending again, or was skipped since."""
    statement = (
        select(DriveItem.id)
        .join(IndexEntry)
        .where(DriveItem.user_id == user_id, DriveItem.index_state != IndexState.DONE)
    )
    return bool(await session.scalar(select(statement.exists())))


async def refresh_hubs(session: DatabaseSession, user_id: UUID) -> None:
    await lock_user(session, user_id)
    # A file can be skipped or retried without a change of `content_version`.
    can_change = or_(IS_UNSETTLED, Hub.state == HubState.FAILED, Hub.skipped_file_count > 0)
    statement = select(Hub, DriveItem).join(DriveItem).where(Hub.user_id == user_id)
    if not await has_reprocessed_file(session, user_id):
        statement = statement.where(can_change)
    for hub, folder in (await session.exec(statement)).all():
        await refresh_hub(session, hub, folder)


async def list_users_with_unsettled_hubs(session: DatabaseSession) -> Sequence[UUID]:
    statement = select(Hub.user_id).join(DriveItem).where(IS_UNSETTLED).distinct()
    return (await session.exec(statement)).all()
