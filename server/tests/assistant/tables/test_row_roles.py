import pytest

HEADER = ["Posten", "Betrag"]
ITEMS = [["Miete", 800], ["Strom", 150], ["Wasser", 50]]


def get_values(result):
    return result.value, result.value_without_suspected_rows


@pytest.mark.parametrize("label", ["Gesamtkosten", "Nettosumme", "Summen", "Saldo", "Total"])
def test_row_with_a_keyword_and_the_sum_is_excluded(aggregate_rows, label):
    assert get_values(aggregate_rows([HEADER, *ITEMS, [label, 1000]])) == ("1000", None)


@pytest.mark.parametrize(
    "footer",
    [
        [["Netto", 1000], ["USt 20%", 200], ["Brutto", 1200]],
        [["Summe netto", 1000], ["zzgl. 20 % MwSt.", 200], ["Gesamt", 1200], ["Vielen Dank"]],
        [["Netto", 833.33], ["USt 20%", 166.67], ["Brutto", 1000]],
        [["Gesamt", 1000], ["davon USt", 166.67]],
    ],
)
def test_tax_footer_is_excluded(aggregate_rows, footer):
    assert get_values(aggregate_rows([HEADER, *ITEMS, *footer])) == ("1000", None)


def test_tax_payment_among_the_items_is_included(aggregate_rows):
    rows = [HEADER, *ITEMS, ["Umsatzsteuer", 200], ["Summe", 1200]]
    assert aggregate_rows(rows).value == "1200"


def test_total_above_the_items_is_excluded(aggregate_rows):
    assert aggregate_rows([HEADER, ["Summe 2026", 1000], *ITEMS]).value == "1000"


def test_section_totals_and_their_total_are_excluded(aggregate_rows):
    sections = [*ITEMS, ["Summe Jänner", 1000], *ITEMS[:2], ["Summe Februar", 950]]
    assert aggregate_rows([HEADER, *sections, ["Summe 2026", 1950]]).value == "1950"


def test_total_with_an_average_in_another_column_is_excluded(aggregate_rows):
    rows = [[*HEADER, "Preis"], ["Papier", 800, 10], ["Toner", 200, 20], ["Summe 2026", 1000, 15]]
    assert aggregate_rows(rows).value == "1000"


@pytest.mark.parametrize(("gross_amount", "total"), [(19.9, 308.25), (20, 308.33)])
def test_total_is_compared_to_the_cent(aggregate_rows, gross_amount, total):
    items = [["Ware", amount / 1.2] for amount in (100, 250, gross_amount)]
    assert aggregate_rows([HEADER, *items, ["Summe netto", total]]).row_count == 3


@pytest.mark.parametrize("label", ["Total", "Netto", "Gesamtschule"])
def test_keyword_without_the_sum_gives_both_values(aggregate_rows, label):
    result = aggregate_rows([HEADER, ["OMV", 80], [label, 55], ["Shell", 60]])
    assert get_values(result) == ("195", "140")


def test_repeated_amount_with_a_weak_keyword_is_included(aggregate_rows):
    assert aggregate_rows([HEADER, *[["Gesamtmiete", 800]] * 3]).value == "2400"


def test_line_number_is_not_a_sum(aggregate_rows):
    rows = [["Nr", *HEADER], [1, "OMV", 80], [2, "BP", 5], [3, "Total", 55], [4, "Shell", 60]]
    assert aggregate_rows(rows).value == "200"


def test_first_amount_that_resembles_a_year_gives_both_values(aggregate_rows):
    result = aggregate_rows([["Miete", 2000], *ITEMS[1:]], column="Column B")
    assert get_values(result) == ("2200", "200")
    assert result.notes == ["included, but could be a header: row 1: Miete | 2000"]


@pytest.mark.parametrize("placeholder", ["offen", "Rechnung folgt", "n/a", "-"])
def test_placeholder_after_an_empty_row_continues_the_table(aggregate_rows, placeholder):
    assert aggregate_rows([HEADER, *ITEMS, [], ["Gas", placeholder], ["Müll", 30]]).value == "1030"


def test_placeholder_after_an_empty_row_does_not_replace_the_header(aggregate_rows):
    assert aggregate_rows([HEADER, [], ["Gas", "offen"], *ITEMS]).value == "1000"
