from datetime import datetime
from uuid import UUID

from pydantic import Field

from kastl.drive.models import SkipReason
from kastl.hubs.models import HubFailureReason, HubState
from kastl.schemas import ApiModel, CursorPage

MAX_LISTED_SKIPPED_FILE_COUNT = 200


class CreateHubRequest(ApiModel):
    folder_id: UUID


class HubResponse(ApiModel):
    id: UUID = Field(description="Equal to `folderId`")
    folder_id: UUID
    name: str
    state: HubState
    indexed_files: int
    total_files: int = Field(description="Indexed, skipped and pending files in all subfolders")
    skipped_file_count: int
    page_count: int
    failure_reason: HubFailureReason | None
    excess_page_count: int | None = Field(description="Set when `failureReason` is `too_large`")
    updated_at: datetime


class HubPage(CursorPage[HubResponse]):
    pass


class SkippedFile(ApiModel):
    file_id: UUID = Field(validation_alias="id")
    name: str
    mime_type: str
    reason: SkipReason = Field(validation_alias="skip_reason")


class HubDetailResponse(HubResponse):
    skipped_files: list[SkippedFile] = Field(
        description=f"The first {MAX_LISTED_SKIPPED_FILE_COUNT} by name"
    )
