"""The numbered sources of a prompt."""

import json
import re
from dataclasses import dataclass
from uuid import UUID

from kastl.assistant.tokens import estimate_token_count
from kastl.drive.models import DriveItem

FOOTNOTE_PATTERN = re.compile(r"\[([\d,;– -]+)\]")


@dataclass(frozen=True, eq=False)
class Source:
    """A page of a file, a web search result, or the cell range of a calculation."""

    title: str
    text: str
    file: DriveItem | None = None
    page: int | None = None
    url: str | None = None
    sheet_range: str | None = None

    @property
    def file_id(self) -> UUID | None:
        return self.file.id if self.file else None


def format_source(source: Source, number: int) -> str:
    """Return one line of JSON, from which the text cannot escape."""
    origin = (
        {"url": source.url, "title": source.title}
        if source.url
        else {"file": source.title, "page": source.page}
    )
    # A quoted footnote such as `[3]` would be read as a citation marker.
    text = FOOTNOTE_PATTERN.sub(r"(\1)", source.text)
    return json.dumps({"source": number, **origin, "text": text}, ensure_ascii=False)


def estimate_source_token_count(source: Source) -> int:
    return estimate_token_count(format_source(source, 999)) + 1
