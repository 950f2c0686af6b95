from datetime import datetime
from uuid import UUID

from pydantic import Field

from kastl.drive.models import ItemKind
from kastl.schemas import ApiModel, CursorPage


class TextRange(ApiModel):
    """Offsets in UTF-16 code units, as JavaScript counts them. `end` is exclusive."""

    start: int
    end: int


class SearchHit(ApiModel):
    """A page whose text matches, or a file or folder whose name matches."""

    file_id: UUID = Field(description="The id of the folder when `kind` is `folder`")
    kind: ItemKind
    name: str
    name_highlights: list[TextRange]
    mime_type: str = Field(description="Empty for a folder")
    size_bytes: int
    has_thumbnail: bool
    modified_at: datetime
    folder_id: UUID = Field(description="The parent folder")
    folder_name: str
    page: int | None = Field(default=None, description="From 1; null when only the name matches")
    snippet: str = Field(default="", description="One line; empty when only the name matches")
    snippet_highlights: list[TextRange] = Field(default=[])


class SearchResults(CursorPage[SearchHit]):
    pass
