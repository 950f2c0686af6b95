"""The parsed form of an answer's Markdown, from which its page and its exports are rendered.

It has no node for HTML or images, so no renderer can execute or fetch anything.
"""

import re
import unicodedata
from collections.abc import Collection, Iterator
from dataclasses import dataclass, replace
from typing import ClassVar

from markdown_it import MarkdownIt
from markdown_it.tree import SyntaxTreeNode

from kastl.assistant.tables.numbers import parse_amounts

MARKER_PATTERN = re.compile(r"(\[[0-9]+\])")
# The only way to write a line break in a table cell.
LINE_BREAK_PATTERN = re.compile(r"<br ?/?>")
# The control characters and noncharacters that XML 1.0 forbids, and carriage returns.
INVALID_CHARACTER_PATTERN = re.compile("[\x00-\x08\x0b-\x1f\ufffe\uffff]")
LINK_SCHEMES = ("http://", "https://", "mailto:")

parser = MarkdownIt("commonmark", {"html": False}).enable(["table", "strikethrough"])


@dataclass(frozen=True)
class Span:
    text: str = ""
    is_bold: bool = False
    is_italic: bool = False
    is_struck: bool = False
    is_code: bool = False
    url: str | None = None
    citation_number: int | None = None


@dataclass(frozen=True)
class ParagraphBlock:
    kind: ClassVar[str] = "paragraph"
    spans: list[Span]


@dataclass(frozen=True)
class HeadingBlock:
    kind: ClassVar[str] = "heading"
    level: int
    spans: list[Span]


@dataclass(frozen=True)
class CodeBlock:
    kind: ClassVar[str] = "code"
    text: str


@dataclass(frozen=True)
class QuoteBlock:
    kind: ClassVar[str] = "quote"
    blocks: list["Block"]


@dataclass(frozen=True)
class ListBlock:
    kind: ClassVar[str] = "list"
    # None for a bullet list.
    start_number: int | None
    items: list[list["Block"]]


@dataclass(frozen=True)
class TableBlock:
    kind: ClassVar[str] = "table"
    # The first row is the header.
    rows: list[list[list[Span]]]
    # "left", "center" or "right" for each column.
    alignments: list[str]


@dataclass(frozen=True)
class RuleBlock:
    kind: ClassVar[str] = "rule"


Block = ParagraphBlock | HeadingBlock | CodeBlock | QuoteBlock | ListBlock | TableBlock | RuleBlock


def sanitize_text(text: str) -> str:
    return INVALID_CHARACTER_PATTERN.sub("", unicodedata.normalize("NFC", text))


def sanitize_url(url: str | None) -> str | None:
    return parser.normalizeLink(url) if url and url.lower().startswith(LINK_SCHEMES) else None


def join_text(spans: list[Span]) -> str:
    """Return plain text. Struck text keeps its tildes, or it would read as valid."""
    return "".join(f"~~{span.text}~~" if span.is_struck else span.text for span in spans)


def strip_markers(spans: list[Span]) -> str:
    return join_text([span for span in spans if span.citation_number is None]).strip()


def select_alignment(header_cell: SyntaxTreeNode, cells: list[list[Span]]) -> str:
    """Return the declared alignment. The default for a column of mostly numbers is right."""
    if style := header_cell.attrs.get("style"):
        return str(style).removeprefix("text-align:")
    texts = list(filter(None, map(strip_markers, cells)))
    number_count = sum(bool(parse_amounts(text)) for text in texts)
    return "right" if number_count * 2 > len(texts) else "left"


class BlockBuilder:
    def __init__(self, citation_numbers: Collection[int]) -> None:
        self._numbers_by_marker = {f"[{number}]": number for number in citation_numbers}

    def _split_markers(self, text: str, style: Span) -> Iterator[Span]:
        for part in filter(None, MARKER_PATTERN.split(LINE_BREAK_PATTERN.sub("\n", text))):
            yield replace(style, text=part, citation_number=self._numbers_by_marker.get(part))

    def _build_spans(self, parent: SyntaxTreeNode, style: Span) -> list[Span]:
        spans: list[Span] = []
        for node in parent.children:
            match node.type:
                case "text" | "text_special":
                    spans += self._split_markers(sanitize_text(node.content), style)
                case "code_inline":
                    spans.append(replace(style, text=sanitize_text(node.content), is_code=True))
                case "softbreak" | "hardbreak":
                    spans.append(replace(style, text="\n"))
                case "strong":
                    spans += self._build_spans(node, replace(style, is_bold=True))
                case "em":
                    spans += self._build_spans(node, replace(style, is_italic=True))
                case "s":
                    spans += self._build_spans(node, replace(style, is_struck=True))
                case "link":
                    url = sanitize_url(str(node.attrs["href"]))
                    spans += self._build_spans(node, replace(style, url=url))
                case _:
                    spans += self._build_spans(node, style)
        return spans

    def _build_table(self, node: SyntaxTreeNode) -> TableBlock:
        row_nodes = [row for section in node.children for row in section.children]
        rows = [[self._build_spans(cell, Span()) for cell in row.children] for row in row_nodes]
        alignments = [
            select_alignment(header_cell, [row[index] for row in rows[1:]])
            for index, header_cell in enumerate(row_nodes[0].children)
        ]
        return TableBlock(rows, alignments)

    def _build_block(self, node: SyntaxTreeNode) -> Block:
        match node.type:
            case "heading":
                return HeadingBlock(int(node.tag[1]), self._build_spans(node, Span()))
            case "fence" | "code_block":
                return CodeBlock(sanitize_text(node.content).rstrip("\n"))
            case "blockquote":
                return QuoteBlock(self.build_blocks(node))
            case "bullet_list" | "ordered_list":
                start_number = int(node.attrs.get("start", 1)) if node.tag == "ol" else None
                return ListBlock(start_number, list(map(self.build_blocks, node.children)))
            case "table":
                return self._build_table(node)
            case "hr":
                return RuleBlock()
            case _:
                return ParagraphBlock(self._build_spans(node, Span()))

    def build_blocks(self, parent: SyntaxTreeNode) -> list[Block]:
        return [self._build_block(node) for node in parent.children]


def parse_markdown(text: str, citation_numbers: Collection[int]) -> list[Block]:
    try:
        return BlockBuilder(citation_numbers).build_blocks(SyntaxTreeNode(parser.parse(text)))
    except RecursionError:
        # The parser limits the nesting of blocks, but not that of emphasis.
        return [ParagraphBlock([Span(sanitize_text(text))])]
