from datetime import date
from decimal import Decimal

import pytest

from kastl.assistant.tables.aggregation import aggregate_table
from kastl.assistant.tables.reader import load_tables
from kastl.assistant.tables.schemas import AggregateArguments, TableError

HEADER = ["Datum", "Lieferant", "Betrag"]
LEDGER = [
    HEADER,
    [date(2026, 1, 5), "Müller", 100.1],
    ["20.01.2026", "Huber", "1.234,56"],
    ["3. März 2026", "MÜLLER ", -20],
    ["2026-04-01", "Gruber", 0.2],
]


def summarize_exclusions(result):
    return {exclusion.reason: exclusion.examples for exclusion in result.excluded_rows}


def test_sum_of_a_large_irregular_sheet_is_exact(aggregate_rows):
    amounts = [Decimal(index * 7919 % 500_000 - 50_000) / 100 for index in range(2000)]
    rows = [["Ausgaben 2026"], [], HEADER]
    for index, amount in enumerate(amounts):
        german_text = f"{amount:,.2f}".translate(str.maketrans(",.", ".,"))
        rows.append([date(2026, 1, 1), "Huber", float(amount) if index % 3 else german_text])
        if index == 999:
            rows += [[], [None, "Zwischensumme", float(sum(amounts[:1000]))], []]

    result = aggregate_rows(rows)

    assert (Decimal(result.value), result.row_count) == (sum(amounts), 2000)
    assert (result.sheet, result.cell_range) == ("Belege", "C4:C2006")
    assert summarize_exclusions(result) == {
        "total or subtotal row": [f"row 1005: Zwischensumme | {sum(amounts[:1000]).normalize():f}"]
    }


@pytest.mark.parametrize(
    ("operation", "expected"),
    [
        ("sum", "1314.86"),
        ("count", "4"),
        ("average", "328.715"),
        ("minimum", "-20"),
        ("maximum", "1234.56"),
    ],
)
def test_operation_covers_numeric_and_text_cells(aggregate_rows, operation, expected):
    assert aggregate_rows(LEDGER, operation=operation).value == expected


def test_maximum_of_a_date_column_is_the_latest_date(aggregate_rows):
    assert aggregate_rows(LEDGER, operation="maximum", column="Datum").value == "2026-04-01"


def test_maximum_names_its_row(aggregate_rows):
    notes = aggregate_rows(LEDGER, operation="maximum").notes
    assert notes == ["first maximum in row 3: 20.01.2026 | Huber | 1.234,56"]


@pytest.mark.parametrize(
    ("column", "operator", "value", "expected"),
    [
        ("lieferant", "eq", "müller", "80.1"),
        ("Lieferant", "ne", "Huber", "80.3"),
        ("Lieferant", "contains", "uber", "1234.76"),
        ("Datum", "eq", "2026-01", "1334.66"),
        ("Datum", "gte", "2026-03-03", "-19.8"),
        ("Betrag", "lt", 0, "-20"),
        ("Lieferant", "empty", "", None),
    ],
)
def test_filter_selects_rows(aggregate_rows, column, operator, value, expected):
    filters = [{"column": column, "operator": operator, "value": value}]
    assert aggregate_rows(LEDGER, filters=filters).value == expected


def test_text_groups_ignore_case_and_sort_by_value(aggregate_rows):
    groups = aggregate_rows(LEDGER, group_by="Lieferant").groups
    assert [(group.key, group.value) for group in groups] == [
        ("Huber", "1234.56"),
        ("Müller", "80.1"),
        ("Gruber", "0.2"),
    ]


def test_date_groups_are_chronological(aggregate_rows):
    groups = aggregate_rows(LEDGER, group_by="Datum", group_period="month").groups
    assert [(group.key, group.value) for group in groups] == [
        ("2026-01", "1334.66"),
        ("2026-03", "-20"),
        ("2026-04", "0.2"),
    ]


def test_rows_without_a_number_are_reported(aggregate_rows):
    result = aggregate_rows([*LEDGER, ["1.5.2026", "Maier", "offen"], ["2.5.2026", "Bauer"]])
    assert summarize_exclusions(result) == {
        "Betrag is not a number": ["row 6: 1.5.2026 | Maier | offen"],
        "Betrag is empty": ["row 7: 2.5.2026 | Bauer"],
    }


@pytest.mark.parametrize(
    "total_row", [[None, None, 1314.86], ["Summe", None, 999], [None, "1. Halbjahr", "1.314,86"]]
)
def test_total_row_is_excluded(aggregate_rows, total_row):
    assert aggregate_rows([*LEDGER, total_row]).value == "1314.86"


def test_supplier_named_total_is_included_with_a_note(aggregate_rows):
    result = aggregate_rows([*LEDGER, ["2.5.2026", "Total", 60]])
    assert result.value == "1374.86"
    assert result.notes == ["included, but could be a subtotal: row 6: 2.5.2026 | Total | 60"]


def test_other_cells_of_the_column_resolve_an_ambiguous_number(aggregate_rows):
    assert aggregate_rows([["Betrag"], ["1.234"], ["0,50"]]).value == "1234.50"


def test_ambiguous_number_is_named(aggregate_rows):
    with pytest.raises(TableError, match=r"A2='1\.234'.*decimal_separator"):
        aggregate_rows([["Betrag"], ["1.234"], ["5"]])


def test_assumed_decimal_separator_is_noted(aggregate_rows):
    result = aggregate_rows([["Betrag"], ["1.234"], ["5"]], decimal_separator=",")
    assert result.value == "1239"
    assert result.notes == ["ambiguous number in A2='1.234': assumed decimal_separator=','"]


def test_ambiguous_date_is_named(aggregate_rows):
    with pytest.raises(TableError, match=r"A2='01/02/2026'.*date_order"):
        aggregate_rows([HEADER, ["01/02/2026", "Huber", 1]], group_by="Datum")


def test_mixed_currencies_are_not_added(aggregate_rows):
    with pytest.raises(TableError, match="mixes the units"):
        aggregate_rows([["Betrag"], ["5 €"], ["USD 7"]])


def test_unknown_column_error_lists_the_columns(aggregate_rows):
    with pytest.raises(TableError, match="'Datum', 'Lieferant', 'Betrag'"):
        aggregate_rows(LEDGER, column="Netto")


def test_repeated_amount_without_a_date_is_not_a_total(aggregate_rows):
    assert aggregate_rows([HEADER, ["1.1.2026", "Huber", 50], [None, "Maier", 50]]).value == "100"


def test_row_count_excludes_a_footnote(aggregate_rows):
    result = aggregate_rows([*LEDGER, [], ["Alle Beträge brutto"]], operation="count", column=None)
    assert result.value == "4"


@pytest.mark.parametrize("value", [46053, "46053", 20260131])
def test_number_below_a_date_header_is_a_date(aggregate_rows, value):
    [group] = aggregate_rows([HEADER, [value, "Huber", 1]], group_by="Datum").groups
    assert group.key == "2026-01-31"


def test_currency_column_with_several_values_is_noted(aggregate_rows):
    notes = aggregate_rows([["Betrag", "Währung"], [5, "EUR"], [7, "USD"]]).notes
    assert notes == ["the overall value mixes ['EUR', 'USD']: filter or group by Währung"]


def test_grouping_column_selects_the_table(build_workbook):
    tables = load_tables(build_workbook(Hinweise=[["Stand"], ["März"]], Belege=LEDGER))
    result = aggregate_table(tables, AggregateArguments(operation="count", group_by="Lieferant"))
    assert result.sheet == "Belege"
