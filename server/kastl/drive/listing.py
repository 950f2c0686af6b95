"""Sorted, keyset-paginated lists in which folders precede files."""

from typing import Annotated, Any
from uuid import UUID

from pydantic import AwareDatetime, BaseModel, Field, TypeAdapter
from sqlmodel import col, select, tuple_
from sqlmodel.sql.expression import SelectOfScalar

from kastl.database import DatabaseSession
from kastl.drive.models import DriveItem, ItemKind
from kastl.drive.queries import get_folder, select_live_items
from kastl.drive.schemas import ItemPage, SortField, SortOrder
from kastl.pagination import DEFAULT_PAGE_SIZE, PageSize, decode_cursor, encode_cursor
from kastl.schemas import StorableText

SORT_ATTRIBUTES = {
    SortField.NAME: ("sort_key", "id"),
    SortField.DATE: ("modified_at", "id"),
    SortField.SIZE: ("size_bytes", "sort_key", "id"),
}


class ListOptions(BaseModel):
    sort: SortField = SortField.NAME
    order: SortOrder = SortOrder.ASCENDING
    kind: ItemKind | None = None
    cursor: str | None = None
    limit: PageSize = DEFAULT_PAGE_SIZE


class ItemCursor(BaseModel):
    """The sort attributes of the last item of a page."""

    id: UUID
    kind: ItemKind
    sort_key: StorableText
    modified_at: AwareDatetime
    size_bytes: Annotated[int, Field(ge=0, lt=2**63)]


CURSOR_ADAPTER = TypeAdapter(ItemCursor)


def apply_order(
    statement: SelectOfScalar[DriveItem], options: ListOptions, cursor: ItemCursor | None
) -> SelectOfScalar[DriveItem]:
    attributes = SORT_ATTRIBUTES[options.sort]
    columns = [getattr(DriveItem, attribute) for attribute in attributes]
    is_ascending = options.order is SortOrder.ASCENDING
    if cursor is not None:
        key = tuple_(*columns)
        last_key = tuple(getattr(cursor, attribute) for attribute in attributes)
        statement = statement.where(key > last_key if is_ascending else key < last_key)
    return statement.order_by(*(column if is_ascending else column.desc() for column in columns))


async def paginate_items(
    session: DatabaseSession, statement: SelectOfScalar[DriveItem], options: ListOptions
) -> ItemPage:
    cursor = decode_cursor(options.cursor, CURSOR_ADAPTER) if options.cursor else None
    kinds = [options.kind] if options.kind else [ItemKind.FOLDER, ItemKind.FILE]
    if cursor is not None and cursor.kind in kinds:
        kinds = kinds[kinds.index(cursor.kind) :]
    # Plain rows take a third of the time of ORM instances.
    rows: list[dict[str, Any]] = []
    connection = await session.connection()
    for kind in kinds:
        kind_cursor = cursor if cursor is not None and cursor.kind is kind else None
        ordered = apply_order(statement.where(DriveItem.kind == kind), options, kind_cursor)
        result = await connection.execute(ordered.limit(options.limit + 1 - len(rows)))
        column_names = list(result.keys())
        rows += [dict(zip(column_names, row, strict=True)) for row in result.all()]
    page = ItemPage.model_validate({"items": rows[: options.limit]})
    if len(rows) > options.limit:
        page.next_cursor = encode_cursor(ItemCursor.model_validate(rows[options.limit - 1]))
    return page


async def list_folder_items(
    session: DatabaseSession, user_id: UUID, folder_id: UUID, options: ListOptions
) -> ItemPage:
    await get_folder(session, user_id, folder_id)
    statement = select(DriveItem).where(DriveItem.parent_id == folder_id)
    return await paginate_items(session, statement, options)


async def list_starred_items(
    session: DatabaseSession, user_id: UUID, options: ListOptions
) -> ItemPage:
    statement = select_live_items(user_id).where(col(DriveItem.starred))
    return await paginate_items(session, statement, options)
