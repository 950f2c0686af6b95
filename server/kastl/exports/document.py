"""The content of an export, independent of the file format."""

from collections.abc import Iterator
from dataclasses import dataclass

from kastl.exports import theme
from kastl.sharing.labels import build_title, format_location, has_long_question, list_notices
from kastl.sharing.markdown import (
    Block,
    ListBlock,
    ParagraphBlock,
    QuoteBlock,
    Span,
    TableBlock,
    parse_markdown,
    sanitize_text,
    sanitize_url,
)
from kastl.sharing.snapshots import AnswerSnapshot
from kastl.web.translations import Translator


@dataclass(frozen=True)
class ExportSource:
    number: int
    title: str
    location: str
    snippet: str
    url: str | None

    def build_spans(self) -> list[Span]:
        """Return the source's line in the source list, without its number."""
        location = [Span(" · "), Span(self.location, url=self.url)] if self.location else []
        return [Span(self.title, is_bold=True), *location]


@dataclass(frozen=True)
class ExportDocument:
    translator: Translator
    title: str
    question: str
    question_font_size: float
    subtitle: str
    blocks: list[Block]
    notices: list[str]
    sources_heading: str
    sources: list[ExportSource]


def iterate_tables(blocks: list[Block]) -> Iterator[TableBlock]:
    for block in blocks:
        match block:
            case TableBlock():
                yield block
            case QuoteBlock():
                yield from iterate_tables(block.blocks)
            case ListBlock():
                for item in block.items:
                    yield from iterate_tables(item)


def format_list_marker(block: ListBlock, item_index: int) -> str:
    return "•" if block.start_number is None else f"{block.start_number + item_index}."


def split_list_item(item: list[Block]) -> tuple[list[Span], list[Block]]:
    """Return the spans beside the item's marker, and the blocks below them."""
    if item and isinstance(item[0], ParagraphBlock):
        return item[0].spans, item[1:]
    return [], item


def build_document(translator: Translator, answer: AnswerSnapshot) -> ExportDocument:
    origin = translator.translate("sharing.answer.origin")
    return ExportDocument(
        translator=translator,
        title=sanitize_text(build_title(answer)),
        question=sanitize_text(answer.question),
        question_font_size=(
            theme.LONG_TITLE_FONT_SIZE if has_long_question(answer) else theme.TITLE_FONT_SIZE
        ),
        subtitle=f"{origin} · {translator.format_date(answer.created_at)}",
        blocks=parse_markdown(answer.text, [citation.number for citation in answer.citations]),
        notices=list_notices(translator, answer),
        sources_heading=translator.translate("sharing.answer.sources"),
        sources=[
            ExportSource(
                number=citation.number,
                title=sanitize_text(citation.title),
                location=sanitize_text(format_location(translator, citation)),
                snippet=sanitize_text(citation.snippet),
                url=sanitize_url(citation.url),
            )
            for citation in answer.citations
        ],
    )
