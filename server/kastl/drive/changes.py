"""Propagation of a change to ancestor folders, hubs and connected apps."""

from dataclasses import dataclass
from functools import cache
from uuid import UUID

from sqlalchemy import Integer, Update, bindparam
from sqlmodel import case, col, update

from kastl.columns import get_current_time
from kastl.context import AppContext
from kastl.database import DatabaseSession
from kastl.drive.models import DriveItem, ItemKind
from kastl.drive.queries import build_path_cte
from kastl.events.schemas import EventType
from kastl.events.service import publish_event


def publish_item_change(session: DatabaseSession, item: DriveItem) -> None:
    """Tell the owner's apps to reload the item and the folder that lists it."""
    is_folder = item.kind is ItemKind.FOLDER
    event_type = EventType.FOLDER_CHANGED if is_folder else EventType.FILE_CHANGED
    publish_event(session, item.user_id, event_type, item.id)
    if item.parent_id is not None:
        publish_event(session, item.user_id, EventType.FOLDER_CHANGED, item.parent_id)


@cache
def build_path_update() -> Update:
    path = build_path_cte(bindparam("folder_id"))
    is_changed_folder = path.c.distance == 0
    child_count_delta = case((is_changed_folder, bindparam("delta", type_=Integer)), else_=0)
    return (
        update(DriveItem)
        .where(col(DriveItem.id) == path.c.id)
        .values(
            content_version=DriveItem.content_version + 1,
            child_count=DriveItem.child_count + child_count_delta,
            modified_at=case((is_changed_folder, bindparam("time")), else_=DriveItem.modified_at),
        )
        .returning(DriveItem)
        .execution_options(synchronize_session=False, populate_existing=True)
    )


@dataclass
class FolderChange:
    context: AppContext
    folder_id: UUID
    child_count_delta: int = 0

    async def execute(self, session: DatabaseSession) -> None:
        params = {
            "folder_id": self.folder_id,
            "delta": self.child_count_delta,
            "time": get_current_time(),
        }
        for folder in (await session.exec(build_path_update(), params=params)).scalars().all():
            if folder.id == self.folder_id:
                publish_item_change(session, folder)
            if folder.is_hub:
                publish_event(session, folder.user_id, EventType.HUB_CHANGED, folder.id)
                self.context.task_queue.enqueue_task(session, "hubs.refresh_hubs", folder.user_id)


def record_folder_change(
    context: AppContext, session: DatabaseSession, folder_id: UUID, *, child_count_delta: int
) -> None:
    """On commit, advance `content_version` from `folder_id` to the root. Requires `lock_user`."""
    change = session.defer_write(folder_id, FolderChange(context, folder_id))
    change.child_count_delta += child_count_delta
