"""Base types of the API's JSON bodies."""

from typing import Annotated, Generic, TypeVar

from pydantic import AfterValidator, BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

ItemT = TypeVar("ItemT")


def validate_storable_text(text: str) -> str:
    """Reject NUL and unpaired surrogates, which are valid in JSON but not in PostgreSQL."""
    if b"\x00" in text.encode():
        raise ValueError("text contains the character U+0000")
    return text


StorableText = Annotated[str, AfterValidator(validate_storable_text)]


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class CursorPage(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None
