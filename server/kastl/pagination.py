"""Opaque cursors for keyset pagination."""

import base64
from typing import Annotated, Any, TypeVar
from uuid import UUID

from fastapi import Query
from pydantic import AwareDatetime, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import Mapped

from kastl.errors import ApiError, ErrorCode

KeyT = TypeVar("KeyT")
SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])

TIME_KEY_ADAPTER = TypeAdapter(tuple[AwareDatetime, UUID])
DEFAULT_PAGE_SIZE = 100
PageSize = Annotated[int, Query(ge=1, le=500)]


def encode_cursor(sort_key: object) -> str:
    return base64.urlsafe_b64encode(to_json(sort_key)).decode()


def decode_cursor(cursor: str, key_adapter: TypeAdapter[KeyT]) -> KeyT:
    try:
        return key_adapter.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise ApiError(ErrorCode.INVALID_REQUEST, "cursor is not valid for this list") from error


def select_newest_first(
    statement: SelectT,
    key_columns: tuple[Mapped[Any], Mapped[UUID]],
    cursor: str | None,
    limit: int,
) -> SelectT:
    """Page by a timestamp and an id. An extra row beyond `limit` shows that a next page exists."""
    if cursor:
        statement = statement.where(tuple_(*key_columns) < decode_cursor(cursor, TIME_KEY_ADAPTER))
    return statement.order_by(*(column.desc() for column in key_columns)).limit(limit + 1)
