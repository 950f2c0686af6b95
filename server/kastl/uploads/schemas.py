from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, field_validator

from kastl.drive.schemas import ConflictStrategy, FileResponse, ItemFailure
from kastl.schemas import ApiModel

PART_SIZE_BYTES = 8 * 1024 * 1024
MAX_BATCH_FILE_COUNT = 100


def count_parts(size_bytes: int) -> int:
    return (size_bytes + PART_SIZE_BYTES - 1) // PART_SIZE_BYTES


def validate_unique_ids(upload_ids: list[UUID]) -> list[UUID]:
    if len(set(upload_ids)) < len(upload_ids):
        raise ValueError("an upload id is repeated")
    return upload_ids


UploadIds = Annotated[
    list[UUID],
    Field(min_length=1, max_length=MAX_BATCH_FILE_COUNT),
    AfterValidator(validate_unique_ids),
]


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


class CreateUploadsRequest(ApiModel):
    uploads: list[CreateUploadRequest] = Field(min_length=1, max_length=MAX_BATCH_FILE_COUNT)

    @field_validator("uploads")
    @classmethod
    def validate_ids(cls, uploads: list[CreateUploadRequest]) -> list[CreateUploadRequest]:
        validate_unique_ids([upload.id for upload in uploads])
        return uploads


class CreateUploadsResponse(ApiModel):
    items: list[UploadResponse]
    failures: list[ItemFailure]


class CompleteUploadsRequest(ApiModel):
    ids: UploadIds


class CompleteUploadsResponse(ApiModel):
    files_by_upload_id: dict[UUID, FileResponse]
    failures: list[ItemFailure]
