from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, computed_field

from kastl.drive.models import (
    TRANSIENT_SKIP_REASONS,
    DriveItem,
    IndexState,
    ItemKind,
    OcrState,
    PreviewState,
    SkipReason,
)
from kastl.errors import ErrorCode
from kastl.schemas import ApiModel, CursorPage

MAX_BATCH_SIZE = 200


class ConflictStrategy(StrEnum):
    FAIL = "fail"
    RENAME = "rename"


class SortField(StrEnum):
    NAME = "name"
    DATE = "date"
    SIZE = "size"


class SortOrder(StrEnum):
    ASCENDING = "asc"
    DESCENDING = "desc"


class ItemFields(ApiModel):
    id: UUID
    name: str
    starred: bool
    created_at: datetime
    modified_at: datetime
    trashed_at: datetime | None


class FolderResponse(ItemFields):
    kind: Literal["folder"]
    parent_id: UUID | None
    is_hub: bool
    item_count: int = Field(validation_alias="child_count")


class FileResponse(ItemFields):
    kind: Literal["file"]
    folder_id: UUID | None = Field(validation_alias="parent_id", description="Null in the trash")
    mime_type: str
    size_bytes: int
    page_count: int | None
    has_thumbnail: bool
    upload_state: Literal["done"] = "done"
    ocr_state: OcrState
    index_state: IndexState
    preview_state: PreviewState
    skip_reason: SkipReason | None

    @computed_field
    def can_reprocess(self) -> bool:
        """Whether processing failed in a way that `POST /files/{id}/reprocess` retries."""
        return self.skip_reason in TRANSIENT_SKIP_REASONS or self.ocr_state is OcrState.FAILED


ItemResponse = Annotated[FolderResponse | FileResponse, Field(discriminator="kind")]


class ItemPage(CursorPage[ItemResponse]):
    pass


class FolderReference(ApiModel):
    id: UUID
    name: str


class FolderDetailResponse(FolderResponse):
    ancestors: list[FolderReference] = Field(default=[], description="From the root to the parent")


class CreateFolderRequest(ApiModel):
    parent_id: UUID
    name: str
    conflict_strategy: ConflictStrategy = ConflictStrategy.FAIL


class UpdateItemRequest(ApiModel):
    name: str | None = None
    starred: bool | None = None
    conflict_strategy: ConflictStrategy = ConflictStrategy.FAIL


class UpdateFolderRequest(UpdateItemRequest):
    parent_id: UUID | None = None


class UpdateFileRequest(UpdateItemRequest):
    folder_id: UUID | None = None


class ItemChange(UpdateItemRequest):
    id: UUID
    parent_id: UUID | None = None


class UpdateItemsRequest(ApiModel):
    changes: list[ItemChange] = Field(max_length=MAX_BATCH_SIZE)


class ItemIdsRequest(ApiModel):
    ids: list[UUID] = Field(max_length=MAX_BATCH_SIZE)


class ItemFailure(ApiModel):
    id: UUID
    code: ErrorCode
    message: str


class BatchResponse(ApiModel):
    items: list[ItemResponse] = Field(description="The changed items in their new state")
    failures: list[ItemFailure]


class StorageUsageResponse(ApiModel):
    document_bytes: int = 0
    photo_bytes: int = 0
    other_bytes: int = 0
    trash_bytes: int = 0


def build_item_response(item: DriveItem) -> ItemResponse:
    response_type = FolderResponse if item.kind is ItemKind.FOLDER else FileResponse
    # On a row, the failed lookup of each camelCase alias costs more than the dump.
    return response_type.model_validate(item.model_dump())
