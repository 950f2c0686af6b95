from datetime import date

import pytest
from openpyxl import load_workbook


@pytest.fixture
def export_column(export_markdown):
    """Export a table with one column of `texts`, and return its sheet."""

    async def export_column(*texts, language="en"):
        markdown = "| Value |\n|-|\n" + "".join(f"| {text} |\n" for text in texts)
        return load_workbook(await export_markdown("xlsx", markdown, language)).active

    return export_column


@pytest.mark.parametrize("language", ["en", "de"])
@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("1.234,56", 1234.56),
        ("1,234.56", 1234.56),
        ("1.200 €", 1200),
        ("**€ 8,400**", 8400),
        ("-12,5 %", -0.125),
        ("0", 0),
    ],
)
async def test_number_becomes_a_numeric_cell(export_column, language, text, expected):
    assert (await export_column(text, language=language))["A2"].value == expected


async def test_number_format_keeps_precision_and_currency(export_column):
    assert (await export_column("1.234,50 €"))["A2"].number_format == '#,##0.00 "€"'


async def test_column_resolves_an_ambiguous_number(export_column):
    assert (await export_column("1.234", "0.5", language="de"))["A2"].value == 1.234


async def test_date_becomes_a_date_cell(export_column):
    assert (await export_column("01.02.2027"))["A2"].value.date() == date(2027, 2, 1)


@pytest.mark.parametrize("text", ["0815", "12345678901234567890", "12E3", "1.234", "01/02/2027"])
async def test_identifier_or_ambiguous_value_stays_text(export_column, text):
    assert (await export_column(text))["A2"].value == text


@pytest.mark.parametrize("text", ["=1+1", "+43123456", "@SUM(A1)", "-A1", "{=A1}"])
async def test_formula_prefix_stays_text(export_column, text):
    cell = (await export_column(text))["A2"]
    assert (cell.value, cell.data_type) == (text, "s")


async def test_citation_marker_moves_to_its_own_column(export_column):
    assert list((await export_column("12,50 [1]")).values) == [("Value", "Sources"), (12.5, "[1]")]


async def test_each_table_gets_a_sheet(export_markdown):
    workbook = load_workbook(
        await export_markdown("xlsx", "|a|\n|-|\n\n## Costs: 2027\n\n|b|\n|-|")
    )
    assert workbook.sheetnames == ["Table 1", "Costs 2027", "Answer", "Sources"]
