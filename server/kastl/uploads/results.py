"""The outcome of one operation on several uploads, each of which can be refused."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from typing import Generic, TypeVar
from uuid import UUID

from kastl.drive.schemas import ItemFailure
from kastl.errors import ApiError

ValueT = TypeVar("ValueT")


@dataclass
class UploadResults(Generic[ValueT]):
    values: dict[UUID, ValueT]
    errors: dict[UUID, ApiError] = field(default_factory=dict)

    @contextmanager
    def record_error(self, upload_id: UUID) -> Iterator[None]:
        """There is no savepoint, so the block must raise ApiError before it writes."""
        try:
            yield
        except ApiError as error:
            self.values.pop(upload_id, None)
            self.errors[upload_id] = error

    def get_value(self, upload_id: UUID) -> ValueT:
        if upload_id in self.errors:
            raise self.errors[upload_id]
        return self.values[upload_id]

    def list_failures(self) -> list[ItemFailure]:
        return [
            ItemFailure(id=upload_id, code=error.code, message=str(error))
            for upload_id, error in self.errors.items()
        ]
