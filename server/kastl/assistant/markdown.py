"""Transformations of an answer's Markdown."""

import re
from collections.abc import Callable

from markdown_it import MarkdownIt

# Patterns start with this alternative to skip code, including a block that is not closed yet.
CODE_REGEX = r"(?P<code>```[\s\S]*?(?:```|\Z)|`[^`\n]*`)"
STORED_MARKER_PATTERN = re.compile(rf"{CODE_REGEX}| ?\[\d{{1,3}}\]")
LINK_PATTERN = re.compile(
    rf"{CODE_REGEX}|(?P<image>!)?\[(?P<label>[^\[\]\n]*)\]"
    r"\((?P<target>(?:[^()\n]|\([^()\n]*\))*)\)"
)
URL_PATTERN = re.compile(
    rf"{CODE_REGEX}|(?:https?://|www\.)[^\s<>`\[\]]*[^\s<>`\[\].,;:!?)*\"'“”]", re.IGNORECASE
)
ESCAPE_PATTERN = re.compile(r"\\(?=[_*~#&])")
LINK_SYNTAX_PATTERN = re.compile(r"\](?=[(:])|<(?=[^\s<>]+[:@])")
# The last word, from the start of the marker or link label that it belongs to.
INCOMPLETE_SUFFIX_PATTERN = re.compile(r"(?:!?[\[【][^\]】\n]*+)?[!-~]*+\Z")
MAX_INCOMPLETE_SUFFIX_LENGTH = 200
MARKDOWN_PARSER = MarkdownIt("commonmark", {"html": False}).enable("table")


def remove_markers(text: str) -> str:
    return STORED_MARKER_PATTERN.sub(r"\g<code>", text)


def has_unpaired_backtick(text: str) -> bool:
    return text.count("`") % 2 == 1


def remove_incomplete_suffix(text: str) -> str:
    """Remove the last word, and inline code that is not closed yet."""
    min_offset = max(len(text) - MAX_INCOMPLETE_SUFFIX_LENGTH, 0)
    if match := INCOMPLETE_SUFFIX_PATTERN.search(text, min_offset):
        text = text[: match.start()]
    backtick_offset = text.rfind("`", min_offset)
    if backtick_offset >= 0 and has_unpaired_backtick(text.rpartition("\n")[2]):
        return text[:backtick_offset]
    return text


def has_unsafe_link(text: str, is_trusted_url: Callable[[str], bool]) -> bool:
    return any(
        child.type == "image"
        or (child.type == "link_open" and not is_trusted_url(str(child.attrs["href"])))
        for token in MARKDOWN_PARSER.parse(text)
        for child in token.children or ()
    )


def disable_links(text: str, is_trusted_url: Callable[[str], bool]) -> str:
    """Reduce images and untrusted links to their label, and untrusted bare URLs to code."""
    # A single backtick would pair with the unpaired one and leave the URL outside the code.
    delimiter = "``" if has_unpaired_backtick(re.sub(CODE_REGEX, "", text)) else "`"

    def replace_link(match: re.Match[str]) -> str:
        is_kept = match["code"] or (not match["image"] and is_trusted_url(match["target"]))
        return match[0] if is_kept else match["label"]

    def replace_url(match: re.Match[str]) -> str:
        is_kept = match["code"] or is_trusted_url(match[0])
        # Code shows a backslash escape literally.
        url = ESCAPE_PATTERN.sub("", match[0])
        return match[0] if is_kept else f"{delimiter}{url}{delimiter}"

    text = URL_PATTERN.sub(replace_url, LINK_PATTERN.sub(replace_link, text))
    # The patterns cover the usual spellings. The parser finds the rest, such as references.
    if LINK_SYNTAX_PATTERN.search(text) and has_unsafe_link(text, is_trusted_url):
        return LINK_SYNTAX_PATTERN.sub(r"\g<0> ", text)
    return text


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
