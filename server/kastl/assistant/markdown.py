"""Plain-text views of an answer's Markdown."""

import re

from markdown_it import MarkdownIt

MARKER_PATTERN = re.compile(r" ?\[\d+\]")
MARKDOWN_PARSER = MarkdownIt("commonmark", {"html": False}).enable("table")


def remove_markers(text: str) -> str:
    return MARKER_PATTERN.sub("", text)


def convert_to_plain_text(markdown: str) -> str:
    """Return the words of `markdown` on one line, without formatting or citation markers."""
    blocks = [
        "".join(" " if child.tag == "br" else child.content for child in token.children)
        if token.children
        else token.content
        for token in MARKDOWN_PARSER.parse(remove_markers(markdown))
    ]
    return " ".join(" ".join(blocks).split())


def truncate_text(text: str, max_length: int) -> str:
    """Cut at a word boundary, where there is one, and end with an ellipsis."""
    if len(text) <= max_length:
        return text
    return text[:max_length].rsplit(" ", 1)[0][: max_length - 1] + "…"
