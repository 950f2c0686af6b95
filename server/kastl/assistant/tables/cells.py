"""Cell values and their interpretation.

Text such as `1.234` or `01/02/2026` has one interpretation per notation. The other cells of its
column select the notation; without such evidence the value is ambiguous.
"""

import operator
import unicodedata
from collections.abc import Iterable, Mapping
from datetime import date
from decimal import Decimal
from enum import StrEnum
from typing import TypeVar

from kastl.assistant.tables.dates import DateOrder, parse_dates, parse_numeric_date
from kastl.assistant.tables.numbers import Amount, DecimalSeparator, parse_amounts

NotationT = TypeVar("NotationT")
ValueT = TypeVar("ValueT")

CellValue = str | Decimal | date


class CellType(StrEnum):
    NUMBER = "number"
    DATE = "date"
    TEXT = "text"


def interpret_amount(value: CellValue) -> dict[DecimalSeparator, Amount]:
    if isinstance(value, Decimal):
        amount = Amount(value)
        return {",": amount, ".": amount}
    return parse_amounts(value) if isinstance(value, str) else {}


def interpret_date(value: CellValue) -> dict[DateOrder, date]:
    day = value if isinstance(value, date) else parse_numeric_date(str(value))
    if day is not None:
        return {"day_first": day, "month_first": day}
    return parse_dates(value) if isinstance(value, str) else {}


def detect_cell_type(value: CellValue) -> CellType:
    if interpret_amount(value):
        return CellType.NUMBER
    return CellType.DATE if interpret_date(value) else CellType.TEXT


def infer_notation(column: Iterable[Mapping[NotationT, object]]) -> NotationT | None:
    """Return the notation on which all cells with a single interpretation agree."""
    notations = {notation for cell in column if len(cell) == 1 for notation in cell}
    return notations.pop() if len(notations) == 1 else None


def is_ambiguous(interpretations: Mapping[NotationT, object]) -> bool:
    return len(interpretations) == 2 and operator.ne(*interpretations.values())


def select_interpretation(
    interpretations: Mapping[NotationT, ValueT], notation: NotationT | None
) -> ValueT | None:
    """Return None for an invalid value, and for an ambiguous one if `notation` is None."""
    if is_ambiguous(interpretations):
        return None if notation is None else interpretations[notation]
    return next(iter(interpretations.values()), None)


def format_cell(value: CellValue) -> str:
    return f"{value:f}" if isinstance(value, Decimal) else str(value)


def compute_text_key(text: str) -> str:
    """Return a comparison key that ignores case, whitespace and the Unicode form."""
    return " ".join(unicodedata.normalize("NFKC", text).casefold().split())
