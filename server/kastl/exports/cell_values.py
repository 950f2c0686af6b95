"""Conversion of a table's text to spreadsheet values. What is in doubt stays text."""

import re
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from kastl.assistant.tables.cells import infer_notation, is_ambiguous, select_interpretation
from kastl.assistant.tables.dates import parse_dates
from kastl.assistant.tables.numbers import Amount, DecimalSeparator, parse_amounts

# A leading zero or plus sign, a footnote such as (1), or a code such as 12E3.
IDENTIFIER_PATTERN = re.compile(r"0[0-9].*|\+.*|\([0-9]+\)|[0-9]+E[0-9]+")
FULL_DATE_PATTERN = re.compile(r"(19|20)\d\d-\d\d-\d\d|\d\d?[./]\d\d?[./](19|20)\d\d")
MAX_SIGNIFICANT_DIGIT_COUNT = 15
# Spreadsheet programs display this built-in format as the reader's own short date.
SHORT_DATE_FORMAT = 14


@dataclass(frozen=True)
class TypedCell:
    value: str | Decimal | date
    number_format: str | int = "General"


def build_number_format(amount: Amount) -> str:
    displayed_value = amount.value.scaleb(2) if amount.unit == "%" else amount.value
    decimal_place_count = len(f"{displayed_value:f}".partition(".")[2])
    number_format = "#,##0" if amount.has_grouping else "0"
    if decimal_place_count:
        number_format += "." + "0" * decimal_place_count
    if amount.unit in ("", "%"):
        return number_format + amount.unit
    return f'{number_format} "{amount.unit}"'


def resolve_amount(
    text: str, column_separator: DecimalSeparator | None, locale_separator: DecimalSeparator
) -> Amount | None:
    """Resolve `1.200` by its column. Failing that, it is a whole number or it stays text.

    It is a whole number in a locale that groups digits that way, and as an amount of money that
    ends in 0, since nobody writes a third decimal place of 0.
    """
    amounts = parse_amounts(text)
    if column_separator or not is_ambiguous(amounts):
        return select_interpretation(amounts, column_separator)
    whole_amount = next(amount for amount in amounts.values() if amount.has_grouping)
    is_round_price = whole_amount.unit not in ("", "%") and str(whole_amount.value).endswith("0")
    return whole_amount if is_round_price or amounts[locale_separator] == whole_amount else None


def convert_column(texts: list[str], locale_separator: DecimalSeparator) -> list[TypedCell]:
    # One value with a leading zero marks a column of postcodes or account numbers.
    if any(re.fullmatch("0[0-9]+", text) for text in texts):
        return [TypedCell(text) for text in texts]
    column_separator = infer_notation(map(parse_amounts, texts))
    date_order = infer_notation(map(parse_dates, texts))
    cells = []
    for text in texts:
        amount = resolve_amount(text, column_separator, locale_separator)
        day = select_interpretation(parse_dates(text), date_order)
        if (
            amount
            and not IDENTIFIER_PATTERN.fullmatch(text)
            and len(amount.value.as_tuple().digits) <= MAX_SIGNIFICANT_DIGIT_COUNT
        ):
            cells.append(TypedCell(amount.value, build_number_format(amount)))
        elif day and FULL_DATE_PATTERN.fullmatch(text):
            cells.append(TypedCell(day, SHORT_DATE_FORMAT))
        else:
            cells.append(TypedCell(text))
    return cells
