"""Dates that are stored as text, in German or English notation."""

import re
import unicodedata
from contextlib import suppress
from datetime import date, timedelta
from typing import Literal

from babel.dates import get_month_names

DateOrder = Literal["day_first", "month_first"]

MAX_DATE_LENGTH = 50
# Two-digit years below this value belong to the 21st century, as in POSIX strptime.
CENTURY_PIVOT = 69
SERIAL_EPOCH = date(1899, 12, 30)
SERIAL_DAY_NUMBERS = range(20_000, 80_000)
MONTH_NUMBERS = {
    name.casefold().rstrip("."): number
    for locale in ("de", "de_AT", "en")
    for names in (
        get_month_names("wide", locale=locale),
        get_month_names("abbreviated", locale=locale),
    )
    for number, name in names.items()
} | {"feber": 2, "mär": 3, "mrz": 3}
DATE_PATTERN = re.compile(
    r"(?:[^\W\d]+\.?,? )??"  # weekday
    r"(?P<first>[0-9]{1,4}|[^\W\d]+)(?:st|nd|rd|th)?(?P<separator>[./ -]) ?"
    r"(?P<second>[0-9]{1,2}|[^\W\d]+)(?:st|nd|rd|th)?[./, -] ?"
    r"(?P<third>[0-9]{1,4})"
    r"(?:(?:t|,? )[0-9]{1,2}:[0-9]{2}.*)?"  # time of day
)


def build_date(year: str, month: str, day: str) -> date:
    if len(year) not in (2, 4):
        raise ValueError(f"year has {len(year)} digits, expected 2 or 4")
    century = 0 if len(year) == 4 else 2000 if int(year) < CENTURY_PIVOT else 1900
    return date(century + int(year), MONTH_NUMBERS.get(month) or int(month), int(day))


def parse_numeric_date(text: str) -> date | None:
    """Parse YYYYMMDD or a spreadsheet's serial day number."""
    with suppress(ValueError):
        if len(text) == len("YYYYMMDD"):
            return date.fromisoformat(text)
        if int(text) in SERIAL_DAY_NUMBERS:
            return SERIAL_EPOCH + timedelta(days=int(text))
    return None


def parse_dates(text: str) -> dict[DateOrder, date]:
    """Return the date for each order of day and month under which `text` is valid."""
    text = unicodedata.normalize("NFKC", text).casefold()
    match = DATE_PATTERN.fullmatch(text) if len(text) <= MAX_DATE_LENGTH else None
    if match is None:
        return {}
    first, second, third = match.group("first", "second", "third")
    day_first, month_first = (third, second, first), (third, first, second)
    if first.isalpha():
        day_first = month_first
    elif len(first) == 4:
        day_first = month_first = (first, second, third)
    elif second.isalpha() or match["separator"] == ".":
        month_first = day_first
    dates: dict[DateOrder, date] = {}
    with suppress(ValueError):
        dates["day_first"] = build_date(*day_first)
    with suppress(ValueError):
        dates["month_first"] = build_date(*month_first)
    return dates
