from datetime import date
from decimal import Decimal

import pytest

from kastl.assistant.tables.dates import parse_dates
from kastl.assistant.tables.numbers import parse_amounts


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("1.234,56", "1234.56"),
        ("1,234.56", "1234.56"),
        ("1\u00a0234,56 €", "1234.56"),
        ("CHF 1’234.50", "1234.50"),
        ("1.234.567", "1234567"),
        ("€ 1.200,-", "1200"),
        ("0,125", "0.125"),
        ("−12,50", "-12.50"),
        ("12,50-", "-12.50"),
        ("($12.50)", "-12.50"),
        ("20 %", "0.2"),
        ("1,5E+03", "1500"),
        ("１２３４．５６", "1234.56"),
    ],
)
def test_unambiguous_number_has_one_value(text, expected):
    assert {amount.value for amount in parse_amounts(text).values()} == {Decimal(expected)}


def test_ambiguous_number_has_a_value_for_each_separator():
    values = {separator: amount.value for separator, amount in parse_amounts("1.234").items()}
    assert values == {",": Decimal(1234), ".": Decimal("1.234")}


@pytest.mark.parametrize("text", ["", "-", "NaN", "1.2.3", "01.02.2026", "3 Mio", "-5-", "12 34"])
def test_other_text_is_not_a_number(text):
    assert parse_amounts(text) == {}


@pytest.mark.parametrize(
    "text",
    [
        "2026-01-31",
        "2026-01-31T08:15:00Z",
        "31.1.26",
        "２０２６-０１-３１",
        "31. 01. 2026 08:15",
        "31/01/2026",
        "1/31/2026",
        "31. Jänner 2026",
        "31-Jan-26",
        "January 31st, 2026",
        "Sa., 31.01.2026",
    ],
)
def test_unambiguous_date_has_one_value(text):
    assert set(parse_dates(text).values()) == {date(2026, 1, 31)}


def test_date_with_dots_is_day_first():
    assert set(parse_dates("01.02.2026").values()) == {date(2026, 2, 1)}


@pytest.mark.parametrize("text", ["31.02.2026", "1.2.3", "RE-2024/0815", "Top 3 2026"])
def test_other_text_is_not_a_date(text):
    assert parse_dates(text) == {}
