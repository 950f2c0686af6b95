"""Creating, renaming, moving and starring. Every change holds the user's lock."""

from collections.abc import Collection
from itertools import count
from uuid import UUID

from sqlalchemy import ARRAY, Text, any_, bindparam
from sqlmodel import func, select

from kastl.accounts.models import User
from kastl.accounts.service import lock_user
from kastl.context import AppContext
from kastl.database import DatabaseSession
from kastl.drive.changes import publish_item_change, record_folder_change
from kastl.drive.models import DriveItem, ItemKind
from kastl.drive.names import add_copy_number, compute_name_key, compute_sort_key, normalize_name
from kastl.drive.queries import (
    ANY_ID,
    build_folder_tree_cte,
    find_item,
    get_folder,
    list_path,
)
from kastl.drive.schemas import ConflictStrategy, CreateFolderRequest, UpdateItemRequest
from kastl.errors import ApiError, ErrorCode

MAX_FOLDER_DEPTH = 64
CANDIDATE_BATCH_SIZE = 100
ANY_NAME_KEY = any_(bindparam("name_keys", type_=ARRAY(Text)))
USED_SLOTS_QUERY = select(DriveItem.parent_id, DriveItem.name_key).where(
    DriveItem.parent_id == ANY_ID, DriveItem.name_key == ANY_NAME_KEY
)
USED_NAME_KEYS_QUERY = select(DriveItem.name_key).where(
    DriveItem.parent_id == bindparam("parent_id"),
    DriveItem.id != bindparam("item_id"),
    DriveItem.name_key == ANY_NAME_KEY,
)

# A folder's id and a name key.
NameSlot = tuple[UUID, str]


async def find_free_slots(session: DatabaseSession, slots: Collection[NameSlot]) -> set[NameSlot]:
    """Return the `slots` that no item occupies."""
    if not slots:
        return set()
    params = {
        "ids": list({parent_id for parent_id, _ in slots}),
        "name_keys": list({name_key for _, name_key in slots}),
    }
    return set(slots).difference(await session.exec(USED_SLOTS_QUERY, params=params))


async def resolve_name(
    session: DatabaseSession,
    parent_id: UUID,
    name: str,
    strategy: ConflictStrategy,
    *,
    item_id: UUID,
    kind: ItemKind,
) -> str:
    """Return `name`, or its first numbered copy that no other child of `parent_id` uses."""
    candidates = [name]
    copy_numbers = count(1)
    while True:
        name_keys = [compute_name_key(candidate) for candidate in candidates]
        params = {"parent_id": parent_id, "item_id": item_id, "name_keys": name_keys}
        used_keys = set(await session.exec(USED_NAME_KEYS_QUERY, params=params))
        for candidate in candidates:
            if compute_name_key(candidate) not in used_keys:
                return candidate
        if strategy is ConflictStrategy.FAIL:
            raise ApiError(ErrorCode.NAME_CONFLICT, f"name exists in folder id={parent_id}")
        candidates = [
            add_copy_number(name, next(copy_numbers), has_extension=kind is ItemKind.FILE)
            for _ in range(CANDIDATE_BATCH_SIZE)
        ]


def get_destination_id(user: User, folder: DriveItem | None) -> UUID:
    """Return the id of `folder`, or of the root folder if `folder` is trashed or purged."""
    return folder.id if folder and folder.trashed_at is None else user.root_folder_id


async def resolve_destination(session: DatabaseSession, user: User, folder_id: UUID | None) -> UUID:
    folder = await find_item(session, user.id, folder_id) if folder_id else None
    return get_destination_id(user, folder)


async def validate_folder_destination(
    session: DatabaseSession, folder_id: UUID, parent_id: UUID
) -> None:
    path = await list_path(session, parent_id)
    if any(ancestor.id == folder_id for ancestor in path):
        raise ApiError(
            ErrorCode.INVALID_MOVE, f"parent_id={parent_id} is inside folder id={folder_id}"
        )
    subtree_depth = await session.scalar(
        select(func.max(build_folder_tree_cte([folder_id]).c.depth))
    )
    depth = len(path) + (subtree_depth or 0)
    if depth > MAX_FOLDER_DEPTH:
        raise ApiError(ErrorCode.FOLDER_TOO_DEEP, f"depth={depth} exceeds {MAX_FOLDER_DEPTH}")


async def set_item_location(
    context: AppContext,
    session: DatabaseSession,
    item: DriveItem,
    parent_id: UUID,
    name: str,
    strategy: ConflictStrategy,
    free_slots: set[NameSlot],
) -> None:
    """Make `item` a child of `parent_id`. Requires `lock_user`.

    Moving a file to one of `free_slots` costs no query. Any other name is looked up, which flushes
    the earlier changes, so the updates of one flush satisfy the unique index in any order.
    """
    previous_parent_id = item.parent_id
    has_new_parent = parent_id != previous_parent_id
    if has_new_parent and item.kind is ItemKind.FOLDER:
        await validate_folder_destination(session, item.id, parent_id)
    if (parent_id, compute_name_key(name)) not in free_slots:
        name = await resolve_name(
            session, parent_id, name, strategy, item_id=item.id, kind=item.kind
        )
    item.name = name
    item.name_key = compute_name_key(name)
    item.sort_key = compute_sort_key(name)
    item.parent_id = parent_id
    free_slots.discard((parent_id, item.name_key))
    record_folder_change(context, session, parent_id, child_count_delta=int(has_new_parent))
    if has_new_parent and previous_parent_id is not None:
        record_folder_change(context, session, previous_parent_id, child_count_delta=-1)


async def create_folder(
    context: AppContext, session: DatabaseSession, user_id: UUID, request: CreateFolderRequest
) -> DriveItem:
    name = normalize_name(request.name)
    await lock_user(session, user_id)
    parent = await get_folder(session, user_id, request.parent_id)
    folder = DriveItem(user_id=user_id, parent_id=None, kind=ItemKind.FOLDER)
    strategy = request.conflict_strategy
    await set_item_location(context, session, folder, parent.id, name, strategy, free_slots=set())
    session.add(folder)
    await session.flush()
    return folder


def get_parent_id(item: DriveItem) -> UUID:
    if item.parent_id is None:
        raise ApiError(ErrorCode.INVALID_REQUEST, f"root folder id={item.id} cannot be changed")
    return item.parent_id


async def update_item(
    context: AppContext,
    session: DatabaseSession,
    item: DriveItem,
    request: UpdateItemRequest,
    destination: DriveItem | None,
    free_slots: set[NameSlot],
) -> None:
    """Requires `lock_user`."""
    parent_id = get_parent_id(item)
    if destination is not None:
        parent_id = destination.id
    name = item.name if request.name is None else normalize_name(request.name)
    if (parent_id, name) != (item.parent_id, item.name):
        strategy = request.conflict_strategy
        await set_item_location(context, session, item, parent_id, name, strategy, free_slots)
    if request.starred is not None:
        item.starred = request.starred
    publish_item_change(session, item)
