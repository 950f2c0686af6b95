"""The texts around an answer that its public page and its exports have in common."""

from kastl.assistant.markdown import truncate_text
from kastl.sharing.snapshots import AnswerSnapshot, SnapshotCitation
from kastl.web.translations import Translator

MAX_TITLE_LENGTH = 80
MAX_HEADLINE_LENGTH = 140


def build_title(answer: AnswerSnapshot) -> str:
    return truncate_text(" ".join(answer.question.split()), MAX_TITLE_LENGTH)


def has_long_question(answer: AnswerSnapshot) -> bool:
    """Return whether the question is too long for the font size of a headline."""
    return len(answer.question) > MAX_HEADLINE_LENGTH


def format_location(translator: Translator, citation: SnapshotCitation) -> str:
    if citation.page and not citation.sheet_range:
        return translator.translate("sharing.answer.page", number=citation.page)
    return citation.sheet_range or citation.url or ""


def list_notices(translator: Translator, answer: AnswerSnapshot) -> list[str]:
    """Return the limitations that a reader needs to know, as the app shows them to the owner."""
    notices = []
    if answer.is_incomplete:
        notices.append(translator.translate("sharing.answer.incomplete"))
    if coverage := answer.coverage:
        counts = coverage.model_dump()
        if coverage.used_file_count < coverage.total_file_count:
            notices.append(translator.translate("sharing.answer.file_coverage", **counts))
        elif coverage.used_page_count < coverage.total_page_count:
            notices.append(translator.translate("sharing.answer.page_coverage", **counts))
    return notices
