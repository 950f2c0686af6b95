import pytest

from dev.samples.office import create_workbook, serialize_office_file
from kastl.assistant.tables.aggregation import aggregate_table
from kastl.assistant.tables.numbers import parse_format_currency
from kastl.assistant.tables.reader import load_tables
from kastl.assistant.tables.schemas import AggregateArguments, TableError


@pytest.fixture(scope="module")
def mixed_tables():
    workbook = create_workbook([["Betrag"], [5], [7], [30]])
    for address, number_format in {"A2": '0 "€"', "A3": "0 [$EUR]", "A4": "[$$-409]0"}.items():
        workbook.active[address].number_format = number_format
    return load_tables(serialize_office_file(workbook))


@pytest.mark.parametrize(
    ("number_format", "expected"),
    [
        (r"#,##0.00\ [$€-C07]", "€"),
        ('"$"#,##0.00_)', "$"),
        (r"\C\H\F\ 0.00", "CHF"),
        ("[$-409]0.00", ""),
        (r"#,##0.00\ _€", ""),
        ("General", ""),
    ],
)
def test_displayed_currency_is_read_from_format(number_format, expected):
    assert parse_format_currency(number_format) == expected


def test_cells_with_different_currency_formats_are_not_added(mixed_tables):
    with pytest.raises(TableError, match=r"mixes the units \['\$', '€'\]"):
        aggregate_table(mixed_tables, AggregateArguments(operation="sum", column="Betrag"))


def test_filter_selects_one_currency_format(mixed_tables):
    filters = [{"column": "Betrag", "operator": "contains", "value": "€"}]

    result = aggregate_table(
        mixed_tables, AggregateArguments(operation="sum", column="Betrag", filters=filters)
    )

    assert (result.value, result.unit) == ("12", "€")
