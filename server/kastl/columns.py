"""Column definitions that the table models share."""

from datetime import UTC, datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import Column, Enum


def get_current_time() -> datetime:
    return datetime.now(UTC)


def create_enum_column(enum_type: type[StrEnum], *, nullable: bool = False) -> Column[Any]:
    """Store the member's value as VARCHAR, so that a new member needs no migration."""
    column_type = Enum(
        enum_type,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )
    return Column(column_type, nullable=nullable)
