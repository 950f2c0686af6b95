from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from kastl.pagination import DEFAULT_PAGE_SIZE, PageSize
from kastl.schemas import ApiModel, CursorPage
from kastl.sharing.models import ShareTargetType


class CreateShareLinkRequest(ApiModel):
    target_type: ShareTargetType
    target_id: UUID
    expires_in_days: Literal[1, 7, 30] | None = Field(default=7, description="Null for never")


class ShareLinkListOptions(ApiModel):
    target_type: ShareTargetType | None = None
    target_id: UUID | None = None
    cursor: str | None = None
    limit: PageSize = DEFAULT_PAGE_SIZE


class ShareLinkResponse(ApiModel):
    id: UUID
    target_type: ShareTargetType
    target_id: UUID
    target_name: str = Field(description="For an answer, the start of its question")
    target_mime_type: str | None = Field(description="Null for a folder or an answer")
    url: str
    expires_at: datetime | None
    revoked: bool = Field(default=False, description="Always false: revoking deletes the link")
    created_at: datetime


class ShareLinkPage(CursorPage[ShareLinkResponse]):
    pass
