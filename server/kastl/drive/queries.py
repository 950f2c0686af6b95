"""Lookups and traversals of the tree."""

from collections.abc import Collection, Iterable, Sequence
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    CTE,
    BindParameter,
    ColumnElement,
    Uuid,
    any_,
    bindparam,
    literal,
    union_all,
)
from sqlalchemy.orm import Mapped
from sqlmodel import col, func, select
from sqlmodel.sql.expression import SelectOfScalar

from kastl.database import DatabaseSession
from kastl.drive.models import DriveItem, ItemKind
from kastl.errors import NotFoundError

# Matches any value of the parameter `ids`.
ANY_ID = any_(bindparam("ids", type_=ARRAY(Uuid)))


def match_any_id(column: Mapped[UUID], ids: Collection[UUID]) -> ColumnElement[bool]:
    """Like `column.in_(ids)`, with one bind parameter for any number of ids."""
    return column == any_(literal(list(ids), ARRAY(Uuid)))


def select_live_items(user_id: UUID | BindParameter[UUID]) -> SelectOfScalar[DriveItem]:
    return select(DriveItem).where(
        DriveItem.user_id == user_id, col(DriveItem.trashed_at).is_(None)
    )


LIVE_ITEM_QUERY = select_live_items(bindparam("user_id")).where(DriveItem.id == bindparam("id"))
ITEMS_QUERY = select(DriveItem).where(
    DriveItem.user_id == bindparam("user_id"), DriveItem.id == ANY_ID
)


async def find_item(session: DatabaseSession, user_id: UUID, item_id: UUID) -> DriveItem | None:
    """Return None unless the item belongs to `user_id` and is not in the trash."""
    return (await session.exec(LIVE_ITEM_QUERY, params={"user_id": user_id, "id": item_id})).first()


async def load_items(
    session: DatabaseSession, user_id: UUID, item_ids: Iterable[UUID | None]
) -> dict[UUID, DriveItem]:
    """Return the user's items among `item_ids` by id, including those in the trash."""
    ids = list(set(filter(None, item_ids)))
    if not ids:
        return {}
    params = {"user_id": user_id, "ids": ids}
    return {item.id: item for item in await session.exec(ITEMS_QUERY, params=params)}


def require_live_item(
    item: DriveItem | None, item_id: UUID, kind: ItemKind | None = None
) -> DriveItem:
    if item is None or item.trashed_at is not None or kind not in (None, item.kind):
        raise NotFoundError(kind or "item", item_id)
    return item


async def get_item(
    session: DatabaseSession, user_id: UUID, item_id: UUID, kind: ItemKind | None = None
) -> DriveItem:
    return require_live_item(await find_item(session, user_id, item_id), item_id, kind)


async def get_file(session: DatabaseSession, user_id: UUID, file_id: UUID) -> DriveItem:
    return await get_item(session, user_id, file_id, ItemKind.FILE)


async def get_folder(session: DatabaseSession, user_id: UUID, folder_id: UUID) -> DriveItem:
    return await get_item(session, user_id, folder_id, ItemKind.FOLDER)


def build_path_cte(item_id: UUID | BindParameter[UUID]) -> CTE:
    """Return `(id, parent_id, distance)` for the item and each of its ancestors."""
    path = (
        select(DriveItem.id, DriveItem.parent_id, literal(0).label("distance"))
        .where(DriveItem.id == item_id)
        .cte(recursive=True)
    )
    return path.union_all(
        select(DriveItem.id, DriveItem.parent_id, path.c.distance + 1).where(
            DriveItem.id == path.c.parent_id
        )
    )


async def list_path(session: DatabaseSession, item_id: UUID) -> Sequence[DriveItem]:
    """Return the items from the root folder down to and including `item_id`."""
    path = build_path_cte(item_id)
    statement = select(DriveItem).where(DriveItem.id == path.c.id).order_by(path.c.distance.desc())
    return (await session.exec(statement)).all()


def build_folder_tree_cte(root_ids: Collection[UUID]) -> CTE:
    """Return `(id, depth)` for `root_ids` and every folder below them."""
    tree = (
        select(DriveItem.id, literal(0).label("depth"))
        .where(match_any_id(col(DriveItem.id), root_ids))
        .cte(recursive=True)
    )
    return tree.union_all(
        select(DriveItem.id, tree.c.depth + 1).where(
            DriveItem.parent_id == tree.c.id, DriveItem.kind == ItemKind.FOLDER
        )
    )


def match_descendants(*folder_ids: UUID) -> ColumnElement[bool]:
    """Return the condition for the files and folders at any depth below `folder_ids`."""
    tree_ids = select(build_folder_tree_cte(folder_ids).c.id).scalar_subquery()
    # With IN, the planner scans the tree once for each row if it underestimates a name filter.
    return col(DriveItem.parent_id) == any_(func.array(tree_ids))


def match_subtrees(*item_ids: UUID) -> ColumnElement[bool]:
    """Return the condition for `item_ids` and their descendants."""
    # A UNION uses the indexes, whereas an OR of both conditions scans the table.
    return col(DriveItem.id).in_(
        union_all(
            select(DriveItem.id).where(match_any_id(col(DriveItem.id), item_ids)),
            select(DriveItem.id).where(match_descendants(*item_ids)),
        )
    )
