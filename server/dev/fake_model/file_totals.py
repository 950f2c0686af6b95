"""The sum of the totals that several files state, as for "Sum all invoices"."""

import re
from collections.abc import Sequence
from decimal import Decimal
from typing import NamedTuple

from dev.fake_model.calculation import format_value
from dev.fake_model.passages import Passage, list_passages
from dev.fake_model.planning import ALL_FILES_PATTERN
from dev.fake_model.prompt import Prompt
from dev.fake_model.quoting import format_file_passage
from dev.fake_model.vocabulary import REGEXES_BY_OPERATION, find_matching_key
from kastl.assistant.tables.numbers import parse_amounts, parse_format_currency

TOTAL_PATTERN = re.compile(r"(?:total|summe|gesamt)\D*(\d[\d.,]*[.,]\d\d)\b", re.IGNORECASE)
MAX_FILE_COUNT = 12


class FileTotal(NamedTuple):
    value: Decimal
    passage: Passage


def find_file_totals(passages: Sequence[Passage]) -> list[FileTotal]:
    """Return the largest total of each file, which is the gross amount of an invoice."""
    totals_by_file: dict[str, list[FileTotal]] = {}
    for passage in passages:
        for text in TOTAL_PATTERN.findall(passage.text):
            for amount in parse_amounts(text).values():
                totals = totals_by_file.setdefault(passage.source["file"], [])
                totals.append(FileTotal(amount.value, passage))
    return [max(totals, key=lambda total: total.value) for totals in totals_by_file.values()]


def compose_sum_of_files(prompt: Prompt) -> str | None:
    """Return None unless the question asks for such a sum and the totals share one currency."""
    operation = find_matching_key(REGEXES_BY_OPERATION, prompt.question)
    if operation != "sum" or not ALL_FILES_PATTERN.search(prompt.question):
        return None
    all_totals = find_file_totals(list_passages(prompt.file_sources))
    totals = all_totals[:MAX_FILE_COUNT]
    currencies = {parse_format_currency(total.passage.text) for total in totals} - {""}
    if not totals or len(currencies) > 1:
        return None
    value = format_value(prompt, str(sum(total.value for total in totals)), "".join(currencies))
    paragraphs = [
        "\n".join(format_file_passage(total.passage) for total in totals),
        prompt.format_phrase("sum_of_files", value=value),
    ]
    if prompt.has_partial_sources or len(totals) < len(all_totals):
        paragraphs.append(prompt.format_phrase("partial"))
    return "\n\n".join(paragraphs)
