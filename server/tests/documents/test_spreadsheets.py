from io import BytesIO

import pytest
from openpyxl import load_workbook
from openpyxl.styles import PatternFill

from dev.samples.office import build_xlsx, create_workbook, serialize_office_file
from kastl.accounts.service import unwrap_user_key
from kastl.documents.derived_blobs import WORKBOOK_BLOB_NAME, FileBlobs
from kastl.documents.plain_text import read_csv_rows


@pytest.fixture
def extract_rows(context, user, process_file, load_item):
    async def extract_rows(name, content):
        file = await load_item(await process_file(name, content))
        blobs = FileBlobs(context.blob_store, unwrap_user_key(context, user), file)
        workbook = load_workbook(BytesIO(blobs.read_blob(WORKBOOK_BLOB_NAME)), data_only=True)
        return list(workbook.active.values)

    return extract_rows


async def test_formatted_last_row_adds_no_pages(extract_page_texts):
    workbook = create_workbook([["Miete", 1200]])
    workbook.active["A1048576"].fill = PatternFill("solid", fgColor="FF0000")

    assert await extract_page_texts("a.xlsx", serialize_office_file(workbook)) == ["Miete 1200"]


async def test_rows_of_wide_sheet_stay_whole(extract_page_texts):
    rows = [[f"Kostenstelle{row}x{column}" for column in range(30)] for row in range(3)]

    [page_text] = await extract_page_texts("a.xlsx", build_xlsx(rows))

    assert [line.split() for line in page_text.splitlines()] == rows


@pytest.mark.parametrize("neighbors", [[], ["offen"]])
async def test_long_cell_is_not_clipped(extract_page_texts, neighbors):
    words = [f"Wort{index}" for index in range(200)]

    [page_text] = await extract_page_texts("a.xlsx", build_xlsx([[" ".join(words), *neighbors]]))

    assert page_text.split() == words + neighbors


async def test_cells_outside_print_area_are_read(extract_page_texts):
    workbook = create_workbook([["Miete"], ["Kaution"]])
    workbook.active.print_area = "A1:A1"

    assert await extract_page_texts("a.xlsx", serialize_office_file(workbook)) == ["Miete\nKaution"]


async def test_workbook_has_results_of_uncached_formulas(extract_rows):
    assert await extract_rows("a.xlsx", build_xlsx([[2, 3, "=A1*B1"]])) == [(2, 3, 6)]


async def test_csv_fields_stay_text_at_their_positions(extract_rows):
    rows = await extract_rows("a.csv", b"007;=1+1\n\n<b>;1.234,56\n")

    assert rows == [("007", "=1+1"), (None, None), ("<b>", "1.234,56")]


async def test_csv_from_german_excel_is_read(extract_page_texts):
    content = "Posten;Betrag\r\nBüromöbel;1.200,50 €\r\n".encode("windows-1252")

    assert await extract_page_texts("A.CSV", content) == ["Posten Betrag\nBüromöbel 1.200,50 €"]


@pytest.mark.parametrize(
    ("text", "encoding"),
    [
        ('Büro,"1,50"\nLager,"2,50"', "utf-8"),
        ("Büro;1,50\r\nLager;2,50\r\n", "utf-8-sig"),
        ("Büro\t1,50\r\nLager\t2,50\r\n", "utf-16"),
        ("Büro | 1,50\rLager | 2,50\r", "utf-8"),
        ("sep=;\nBüro;1,50\nLager;2,50", "windows-1252"),
    ],
)
def test_csv_dialects_yield_same_rows(text, encoding):
    assert read_csv_rows(text.encode(encoding)) == [["Büro", "1,50"], ["Lager", "2,50"]]


def test_csv_title_does_not_decide_delimiter():
    rows = read_csv_rows(b"Kosten, Stand Mai\n\nMiete;1200\nStrom;80\n")

    assert rows == [["Kosten, Stand Mai"], [], ["Miete", "1200"], ["Strom", "80"]]


def test_single_csv_column_keeps_decimal_commas():
    assert read_csv_rows(b"Betrag\n12,50\n1.200,00\n") == [["Betrag"], ["12,50"], ["1.200,00"]]


def test_stray_control_character_becomes_space():
    assert read_csv_rows(b"Miete\0Februar;1200") == [["Miete Februar", "1200"]]
