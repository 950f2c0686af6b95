"""Opaque cursors for keyset pagination."""

import base64
from typing import Annotated, TypeVar

from fastapi import Query
from pydantic import TypeAdapter
from pydantic_core import to_json

from kastl.errors import ApiError, ErrorCode

KeyT = TypeVar("KeyT")

DEFAULT_PAGE_SIZE = 100
PageSize = Annotated[int, Query(ge=1, le=500)]


def encode_cursor(sort_key: object) -> str:
    return base64.urlsafe_b64encode(to_json(sort_key)).decode()


def decode_cursor(cursor: str, key_adapter: TypeAdapter[KeyT]) -> KeyT:
    try:
        return key_adapter.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise ApiError(ErrorCode.INVALID_REQUEST, "cursor is not valid for this list") from error
