"""Trashing, restoring and purging."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import and_, col, delete, select, update

from kastl.accounts.models import User
from kastl.accounts.service import lock_user
from kastl.columns import get_current_time
from kastl.context import AppContext
from kastl.database import DatabaseSession, reuse_index_plans
from kastl.drive.changes import publish_item_change, record_folder_change
from kastl.drive.models import DriveItem, ItemKind
from kastl.drive.queries import load_items, match_any_id, match_descendants, match_subtrees
from kastl.drive.schemas import ConflictStrategy, ItemPage, build_item_response
from kastl.drive.service import NameSlot, get_parent_id, set_item_location
from kastl.errors import NotFoundError
from kastl.events.schemas import EventType
from kastl.events.service import publish_event
from kastl.pagination import encode_cursor, select_newest_first
from kastl.storage.service import schedule_blob_deletion

TRASH_RETENTION = timedelta(days=30)
IS_TRASH_ENTRY = and_(col(DriveItem.parent_id).is_(None), col(DriveItem.trashed_at).is_not(None))


async def refresh_loaded_descendants(session: DatabaseSession, folder_id: UUID) -> None:
    """A batch loads its items in advance. Fetching every descendant would block the event loop."""
    loaded_ids = [row.id for row in session.identity_map.values() if isinstance(row, DriveItem)]
    statement = select(DriveItem).where(
        match_descendants(folder_id), match_any_id(col(DriveItem.id), loaded_ids)
    )
    (await session.exec(statement.execution_options(populate_existing=True))).all()


async def set_trashed_at(
    session: DatabaseSession, item: DriveItem, trashed_at: datetime | None
) -> None:
    item.trashed_at = trashed_at
    if item.kind is ItemKind.FOLDER:
        statement = (
            update(DriveItem).where(match_descendants(item.id)).values(trashed_at=trashed_at)
        )
        await session.exec(statement.execution_options(synchronize_session=False))
        await refresh_loaded_descendants(session, item.id)
    publish_item_change(session, item)
    publish_event(session, item.user_id, EventType.TRASH_CHANGED, item.id)


async def trash_item(context: AppContext, session: DatabaseSession, item: DriveItem) -> None:
    """Requires `lock_user`."""
    item.restore_parent_id = get_parent_id(item)
    item.parent_id = None
    await set_trashed_at(session, item, get_current_time())
    record_folder_change(context, session, item.restore_parent_id, child_count_delta=-1)


def require_trash_entry(item: DriveItem | None, item_id: UUID) -> DriveItem:
    if item is None or item.trashed_at is None or item.parent_id is not None:
        raise NotFoundError("trash entry", item_id)
    return item


async def get_trash_entry(session: DatabaseSession, user_id: UUID, item_id: UUID) -> DriveItem:
    items = await load_items(session, user_id, [item_id])
    return require_trash_entry(items.get(item_id), item_id)


async def list_trash(
    session: DatabaseSession, user_id: UUID, cursor: str | None, limit: int
) -> ItemPage:
    key_columns = col(DriveItem.trashed_at), col(DriveItem.id)
    statement = select(DriveItem).where(DriveItem.user_id == user_id, IS_TRASH_ENTRY)
    statement = select_newest_first(statement, key_columns, cursor, limit)
    items = (await session.exec(statement)).all()
    page = ItemPage(items=[build_item_response(item) for item in items[:limit]])
    if len(items) > limit:
        page.next_cursor = encode_cursor((page.items[-1].trashed_at, page.items[-1].id))
    return page


async def restore_item(
    context: AppContext,
    session: DatabaseSession,
    item: DriveItem,
    parent_id: UUID,
    free_slots: set[NameSlot],
) -> None:
    """Requires `lock_user`."""
    strategy = ConflictStrategy.RENAME
    await set_item_location(context, session, item, parent_id, item.name, strategy, free_slots)
    item.restore_parent_id = None
    await set_trashed_at(session, item, None)


async def purge_subtrees(
    context: AppContext, session: DatabaseSession, locked_user: User, entry_ids: Sequence[UUID]
) -> None:
    """Delete the rows, and with them the file keys. Workers remove blobs and index entries."""
    item_ids = (await session.exec(select(DriveItem.id).where(match_subtrees(*entry_ids)))).all()
    await reuse_index_plans(session)
    statement = (
        delete(DriveItem)
        .where(match_any_id(col(DriveItem.id), item_ids))
        .returning(col(DriveItem.id), col(DriveItem.kind), col(DriveItem.size_bytes))
        .execution_options(synchronize_session=False)
    )
    files = [row for row in await session.exec(statement) if row.kind is ItemKind.FILE]
    locked_user.storage_used_bytes -= sum(file.size_bytes for file in files)
    user_id = locked_user.id
    await schedule_blob_deletion(context.task_queue, session, user_id, [file.id for file in files])
    context.task_queue.enqueue_task(session, "search.update_index", user_id)
    publish_event(session, user_id, EventType.TRASH_CHANGED, user_id)
    publish_event(session, user_id, EventType.ACCOUNT_CHANGED, user_id)


async def purge_item(
    context: AppContext, session: DatabaseSession, user_id: UUID, item_id: UUID
) -> None:
    user = await lock_user(session, user_id)
    item = await get_trash_entry(session, user_id, item_id)
    await purge_subtrees(context, session, user, [item.id])


async def purge_trash(
    context: AppContext, session: DatabaseSession, user_id: UUID, trashed_before: datetime
) -> None:
    user = await lock_user(session, user_id)
    statement = select(DriveItem.id).where(
        DriveItem.user_id == user_id, IS_TRASH_ENTRY, col(DriveItem.trashed_at) <= trashed_before
    )
    await purge_subtrees(context, session, user, (await session.exec(statement)).all())


async def purge_expired_trash(context: AppContext, session: DatabaseSession) -> None:
    trashed_before = get_current_time() - TRASH_RETENTION
    statement = select(DriveItem.user_id).where(
        IS_TRASH_ENTRY, col(DriveItem.trashed_at) <= trashed_before
    )
    for user_id in (await session.exec(statement.distinct())).all():
        await purge_trash(context, session, user_id, trashed_before)
        await session.commit()
