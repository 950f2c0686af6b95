"""Answers that consist of quoted sentences with their markers."""

import math
import re
from collections.abc import Sequence
from itertools import groupby

from dev.fake_model.passages import FACT_PATTERN, Passage, list_passages, rank_passages
from dev.fake_model.planning import ALL_FILES_PATTERN, find_inherited_keywords
from dev.fake_model.prompt import Prompt
from dev.fake_model.vocabulary import SUMMARY_PATTERN, extract_keywords, extract_stems
from kastl.assistant.markdown import truncate_text
from kastl.assistant.prompts import SEARCH_OUTAGE_PROMPT

CLAUSE_SEPARATOR_PATTERN = re.compile(
    r"\? +|,? (?:and|und) (?=(?:what|when|who|where|which|how|was|wann|wer|wo|wie|welche\w*)\b)",
    re.IGNORECASE,
)
MARKDOWN_SYNTAX_PATTERN = re.compile(r"[\\`*_\[\]<|]|^[#>+-]")

MAX_QUOTE_LENGTH = 400
MAX_LIST_LENGTH = 5
MAX_WEB_RESULT_COUNT = 3
MIN_SENTENCE_WORD_COUNT = 6
# A second sentence is quoted if its score reaches this share of the best one.
MIN_RELATIVE_SCORE = 0.9


def escape_markdown(text: str) -> str:
    return MARKDOWN_SYNTAX_PATTERN.sub(r"\\\g<0>", text)


def format_quote(text: str, source_number: int) -> str:
    quote = escape_markdown(truncate_text(text, MAX_QUOTE_LENGTH).rstrip(".,;:"))
    quote = FACT_PATTERN.sub(r"**\g<0>**", quote)
    return f"{quote} [{source_number}]{'' if quote.endswith(('!', '?', '…')) else '.'}"


def format_passage(passage: Passage) -> str:
    return format_quote(passage.text, passage.source["source"])


def format_file_passage(passage: Passage) -> str:
    return f"- *{escape_markdown(passage.source['file'])}*: {format_passage(passage)}"


def quote_best_passages(prompt: Prompt, passages: Sequence[Passage]) -> list[str]:
    """Answer each clause of the question with its best sentence."""
    clauses = CLAUSE_SEPARATOR_PATTERN.split(prompt.question)[:MAX_LIST_LENGTH]
    inherited_keywords = find_inherited_keywords(prompt.question, prompt.earlier_questions)
    passages_by_text: dict[str, Passage] = {}
    for clause in clauses:
        ranking = rank_passages(passages, clause, inherited_keywords)
        for score, passage in ranking[: 2 if len(clauses) == 1 else 1]:
            if score >= MIN_RELATIVE_SCORE * ranking[0][0]:
                passages_by_text.setdefault(passage.text, passage)
        inherited_keywords += extract_keywords(clause)
    return list(map(format_passage, passages_by_text.values()))


def score_key_passage(passage: Passage) -> tuple[bool, ...]:
    """Prefer a full sentence that states an amount, a date or a period."""
    return (
        not passage.is_heading,
        passage.text.endswith("."),
        bool(FACT_PATTERN.search(passage.text)),
        len(passage.text.split()) >= MIN_SENTENCE_WORD_COUNT,
    )


def select_key_passage(passages: Sequence[Passage]) -> Passage:
    return max(passages, key=score_key_passage)


def select_key_passages(passages: Sequence[Passage]) -> list[Passage]:
    """Divide the document into equal parts, and take one passage from each."""
    part_length = math.ceil(len(passages) / MAX_LIST_LENGTH)
    parts = (
        passages[start : start + part_length] for start in range(0, len(passages), part_length)
    )
    return list({passage.text: passage for passage in map(select_key_passage, parts)}.values())


def summarize_files(prompt: Prompt, passages: Sequence[Passage]) -> list[str]:
    """List the key passages of the file that is meant, or one each of the best files."""
    groups = groupby(passages, key=lambda passage: passage.source["file"])
    passages_by_file = {name: list(group) for name, group in groups}
    file_name, file_passages = next(iter(passages_by_file.items()))
    is_file_named = extract_stems(file_name) & extract_stems(prompt.question)
    if len(passages_by_file) == 1 or (is_file_named and SUMMARY_PATTERN.search(prompt.question)):
        key_passages = select_key_passages(file_passages)
        return [
            prompt.format_phrase("summary", file=escape_markdown(file_name)),
            "\n".join(f"- {format_passage(passage)}" for passage in key_passages),
        ]
    key_passages = []
    for file_passages in passages_by_file.values():
        ranking = rank_passages(file_passages, prompt.question, [])
        key_passages.append(
            select_key_passage([passage for _, passage in ranking] or file_passages)
        )
    key_passages.sort(key=score_key_passage, reverse=True)
    return ["\n".join(map(format_file_passage, key_passages[:MAX_LIST_LENGTH]))]


def quote_files(prompt: Prompt) -> list[str]:
    passages = list_passages(prompt.file_sources)
    if not passages:
        return [prompt.format_phrase("no_text")] if prompt.file_sources else []
    question = prompt.question
    has_subject = extract_keywords(question) or prompt.earlier_questions
    if (
        has_subject
        and not SUMMARY_PATTERN.search(question)
        and not ALL_FILES_PATTERN.search(question)
    ):
        return quote_best_passages(prompt, passages)
    paragraphs = summarize_files(prompt, passages)
    if prompt.has_partial_sources:
        paragraphs.append(prompt.format_phrase("partial"))
    return paragraphs


def quote_web_results(prompt: Prompt) -> list[str]:
    results = [source for source in prompt.sources if "url" in source][:MAX_WEB_RESULT_COUNT]
    lines = [f"- {format_quote(result['text'], result['source'])}" for result in results]
    return [prompt.format_phrase("web_results"), "\n".join(lines)] if results else []


def compose_quoted_answer(prompt: Prompt) -> str:
    paragraphs = quote_files(prompt) + quote_web_results(prompt)
    if not paragraphs:
        paragraphs.append(prompt.format_phrase("no_match" if prompt.sources else "no_sources"))
    if SEARCH_OUTAGE_PROMPT in prompt.system_text:
        paragraphs.append(prompt.format_phrase("search_outage"))
    return "\n\n".join(paragraphs)
