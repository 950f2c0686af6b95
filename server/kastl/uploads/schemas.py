from uuid import UUID

from pydantic import Field

from kastl.drive.schemas import ConflictStrategy
from kastl.schemas import ApiModel

PART_SIZE_BYTES = 8 * 1024 * 1024


class CreateUploadRequest(ApiModel):
    id: UUID
    folder_id: UUID
    name: str
    size_bytes: int = Field(ge=0)
    conflict_strategy: ConflictStrategy = ConflictStrategy.FAIL


class UploadResponse(ApiModel):
    id: UUID
    size_bytes: int
    part_size_bytes: int = PART_SIZE_BYTES
    received_part_indexes: list[int]
