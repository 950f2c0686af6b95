"""The input of an answer."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID


@dataclass(frozen=True)
class Turn:
    question_text: str
    answer_text: str


@dataclass(frozen=True)
class Question:
    text: str
    # Oldest first.
    history: Sequence[Turn]
    hub_id: UUID | None
    attachment_file_ids: Sequence[UUID]
    # The attachments of earlier questions, newest first.
    earlier_file_ids: Sequence[UUID]
    deep_think: bool
    web_search: bool
    # The language of the app, for a question whose own language is not known.
    language: str

    @property
    def has_file_scope(self) -> bool:
        return bool(self.hub_id or self.attachment_file_ids or self.earlier_file_ids)
