"""What the assistant reports about an answer."""

from enum import StrEnum

from pydantic import Field

from kastl.schemas import ApiModel


class AnswerPhase(StrEnum):
    WAITING_FOR_ATTACHMENT = "waiting_for_attachment"
    SEARCHING = "searching"
    THINKING = "thinking"
    CALCULATING = "calculating"
    WRITING = "writing"


class CitationKind(StrEnum):
    FILE = "file"
    WEB = "web"


class Coverage(ApiModel):
    """How many of the files and pages in scope reached the model."""

    used_file_count: int
    total_file_count: int
    used_page_count: int
    total_page_count: int

    @property
    def is_partial(self) -> bool:
        return (
            self.used_file_count < self.total_file_count
            or self.used_page_count < self.total_page_count
        )


class AnswerDetails(ApiModel):
    search_queries: list[str] = Field(default_factory=list)
    web_query: str | None = None
    web_search_failed: bool = False
    thinking_seconds: int | None = None
    # The model reached its token limit before the end of the answer.
    truncated: bool = False
    # The text is the no-source message of a hub.
    no_source: bool = False
    coverage: Coverage | None = None
