"""The files that a query may return."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, select

from kastl.database import DatabaseSession
from kastl.drive.models import DriveItem, IndexState
from kastl.drive.queries import match_any_id, match_descendants, match_subtrees


@dataclass(frozen=True)
class SearchScope:
    """The union of a folder's subtree and individual files."""

    folder_id: UUID | None = None
    file_ids: Collection[UUID] = ()


def match_scope(user_id: UUID, scope: SearchScope) -> ColumnElement[bool]:
    """Return the condition for the user's items that are in `scope` and not in the trash."""
    if scope.folder_id is None:
        is_in_scope = match_any_id(col(DriveItem.id), scope.file_ids)
    elif scope.file_ids:
        is_in_scope = match_subtrees(scope.folder_id, *scope.file_ids)
    else:
        is_in_scope = match_descendants(scope.folder_id)
    return and_(DriveItem.user_id == user_id, col(DriveItem.trashed_at).is_(None), is_in_scope)


def match_searchable_files(user_id: UUID, scope: SearchScope) -> ColumnElement[bool]:
    return and_(match_scope(user_id, scope), DriveItem.index_state == IndexState.DONE)


async def list_scope_files(
    session: DatabaseSession, user_id: UUID, scope: SearchScope
) -> Sequence[DriveItem]:
    statement = select(DriveItem).where(match_searchable_files(user_id, scope))
    return (await session.exec(statement.order_by(DriveItem.sort_key, col(DriveItem.id)))).all()
