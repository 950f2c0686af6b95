"""Numbers that are stored as text, in German or English notation."""

import re
from decimal import Decimal
from functools import lru_cache
from typing import Literal, NamedTuple

DecimalSeparator = Literal[",", "."]

MAX_NUMBER_LENGTH = 40
CURRENCY_SYMBOLS = {"Euro": "€", "EUR": "€", "USD": "$", "GBP": "£", "JPY": "¥"}
CURRENCIES = {
    *CURRENCY_SYMBOLS,
    *CURRENCY_SYMBOLS.values(),
    *("CHF", "CZK", "Kč", "HUF", "PLN", "SEK", "NOK", "DKK", "RON"),
}
CURRENCY_REGEX = "|".join(map(re.escape, sorted(CURRENCIES)))
# Padding such as `_€`, and the `[$` that introduces a symbol or only a locale, as in `[$€-407]`.
UNDISPLAYED_FORMAT_PATTERN = re.compile(r"_.|\[\$|\\")
CHARACTER_REPLACEMENTS = str.maketrans(
    "−–‑’\u00a0\u202f\u2009０１２３４５６７８９．，－", "---'   0123456789.,-"
)
AMOUNT_PATTERN = re.compile(
    rf"(?P<outer_sign>[+-])? ?(?P<prefix>{CURRENCY_REGEX})? ?(?P<inner_sign>[+-])?"
    r"(?P<digits>[0-9.,' ]*[0-9](?:[.,]--?)?)(?P<exponent>E[+-]?[0-9]{1,2}|e[+-][0-9]{1,2})?"
    rf"(?P<trailing_sign>-)? ?(?P<suffix>{CURRENCY_REGEX}|%)?"
)
GROUP_SEPARATOR_PATTERN = re.compile(r"[^0-9]")
DIGIT_PATTERNS: dict[DecimalSeparator, re.Pattern[str]] = {
    ",": re.compile(r"([0-9]*|[1-9][0-9]{0,2}(?:[.' ][0-9]{3})+)(?:,([0-9]+)|,--?)?"),
    ".": re.compile(r"([0-9]*|[1-9][0-9]{0,2}(?:[,' ][0-9]{3})+)(?:\.([0-9]+)|\.--?)?"),
}


class Amount(NamedTuple):
    """`20 %` has the value 0.20 and the unit `%`."""

    value: Decimal
    unit: str = ""
    has_grouping: bool = False


def parse_amounts(text: str) -> dict[DecimalSeparator, Amount]:
    """Return the amount for each decimal separator under which `text` is valid."""
    text = text.translate(CHARACTER_REPLACEMENTS).strip()
    if text.startswith("(") and text.endswith(")"):
        text = f"-{text[1:-1]}"
    match = AMOUNT_PATTERN.fullmatch(text) if len(text) <= MAX_NUMBER_LENGTH else None
    if match is None or (match["prefix"] and match["suffix"]):
        return {}
    sign = "".join(filter(None, match.group("outer_sign", "inner_sign", "trailing_sign")))
    if len(sign) > 1:
        return {}
    unit = match["prefix"] or match["suffix"] or ""
    amounts = {}
    for separator, pattern in DIGIT_PATTERNS.items():
        if digits_match := pattern.fullmatch(match["digits"]):
            grouped_integer, fraction = digits_match.groups("")
            integer = GROUP_SEPARATOR_PATTERN.sub("", grouped_integer)
            value = Decimal(f"{sign}{integer}.{fraction}{match['exponent'] or ''}")
            amounts[separator] = Amount(
                value.scaleb(-2) if unit == "%" else value,
                CURRENCY_SYMBOLS.get(unit, unit),
                has_grouping=integer != grouped_integer,
            )
    return amounts


@lru_cache
def parse_format_currency(number_format: str) -> str:
    """Return the currency that a cell's `number_format` displays, or the empty string."""
    match = re.search(CURRENCY_REGEX, UNDISPLAYED_FORMAT_PATTERN.sub("", number_format))
    return CURRENCY_SYMBOLS.get(match[0], match[0]) if match else ""
