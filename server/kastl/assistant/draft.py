"""An answer in progress. The pipeline changes it, and its caller renders and saves it."""

from dataclasses import dataclass
from functools import cache

from kastl.assistant.citations import resolve_citations
from kastl.assistant.markdown import disable_links, remove_incomplete_suffix
from kastl.assistant.question import Question
from kastl.assistant.schemas import AnswerDetails, AnswerPhase
from kastl.assistant.sources import Source
from kastl.assistant.support import Quotation, find_quotation
from kastl.web.translations import Translator


@dataclass(frozen=True)
class RenderedAnswer:
    phase: AnswerPhase
    details: AnswerDetails
    text: str
    # The citation with number `n` has index `n - 1`.
    quotations: list[Quotation]


class AnswerDraft:
    def __init__(self, question: Question, phase: AnswerPhase) -> None:
        self.question = question
        self.phase = phase
        self.language = question.language
        self.details = AnswerDetails()
        self.sources: list[Source] = []
        self.model_text = ""
        self.is_finished = False
        # Each rendering resolves all markers again.
        self._find_cached_quotation = cache(self._find_quotation)

    def render_answer(self) -> RenderedAnswer:
        """Return what the user may see now. In a hub, that is nothing before a file citation."""
        # Read once, because the pipeline continues while this runs in a thread.
        is_finished = self.is_finished
        text = self.model_text if is_finished else remove_incomplete_suffix(self.model_text)
        text, quotations = resolve_citations(text, self.sources, self._find_cached_quotation)
        text = disable_links(text, self._is_trusted_url).strip()
        details = self.details.model_copy()
        if self.question.hub_id and not any(quotation.source.file for quotation in quotations):
            text, quotations = "", []
            if is_finished:
                text = Translator(self.language).translate("assistant.no_source")
                details.no_source, details.truncated = True, False
        is_writing = text and self.phase is AnswerPhase.THINKING
        return RenderedAnswer(
            AnswerPhase.WRITING if is_writing else self.phase, details, text, quotations
        )

    def _find_quotation(self, source: Source, claim: str) -> Quotation:
        return find_quotation(source, claim, self.sources, self.details.search_queries)

    def _is_trusted_url(self, url: str) -> bool:
        """A URL that the model composed can carry document text to another host."""
        return not self.question.has_file_scope or any(
            url == source.url or url in source.text for source in self.sources
        )
