"""Behaviour that all three formats share."""

import tempfile

import docx
import pytest
from openpyxl import load_workbook
from pypdf import PdfReader

TEXT_EXTRACTORS = {
    "pdf": lambda file: (page.extract_text() for page in PdfReader(file).pages),
    "docx": lambda file: (
        paragraph.text for paragraph in docx.Document(file).element.xpath("//w:p")
    ),
    "xlsx": lambda file: (
        str(value) for sheet in load_workbook(file) for row in sheet.values for value in row
    ),
}

UNUSUAL_MARKDOWN = {
    "control characters": "a\x01b &#1; \x0c `\x02`",
    "cell taller than a page": f"| {'word ' * 3000} | b |\n|-|-|\n| {'word ' * 3000} | c |",
    "word wider than a page": f"{'x' * 3000}\n\n```\n{'y' * 9000}\n```",
    "empty blocks": "#\n\n-\n\n>\n\n```\n```\n\n| |\n|-|",
    "deep nesting": f"{'> - ' * 30}a\n\n{'*' * 3000}b{'*' * 3000}",
    "invalid sheet names": "# 'a/b[c]'\n\n|a|\n|-|\n\n|b|\n|-|\n\n# Sources\n\n|c|\n|-|",
    "unusual links": '[a](https://example.com/"<&>) [b](#top) [c](http://) [9]',
}


@pytest.fixture(params=TEXT_EXTRACTORS)
def export_text(request, export_markdown):
    async def export_text(text):
        file = await export_markdown(request.param, text)
        return " ".join(" ".join(TEXT_EXTRACTORS[request.param](file)).split())

    return export_text


async def test_export_contains_question_blocks_and_sources(export_text):
    text = await export_text("# Costs\n\n- Monthly [1]\n\n> Indexed\n\n```\nrent = 1\n```")
    for expected in (
        "What is the rent?",
        "Costs",
        "Monthly [1]",
        "Indexed",
        "rent = 1",
        "Lease.pdf",
        "Page 7",
    ):
        assert expected in text


@pytest.mark.parametrize(
    "text", ["„Dvořák“ – § 11, 1.200 €", "Київ ≤ Ωμέγα ✓", '<img src="a"/> & <b>']
)
async def test_every_character_is_preserved(export_text, text):
    assert text in await export_text(text)


async def test_wide_table_keeps_every_cell_unbroken(export_text):
    cells = [f"Kostenstelle{index:02}" for index in range(30)]
    row = f"|{'|'.join(cells)}|"
    text = await export_text(f"{row}\n{'|-' * 30}|\n{row}")
    assert [cell for cell in cells if text.count(cell) < 2] == []


@pytest.mark.parametrize("name", UNUSUAL_MARKDOWN)
async def test_unusual_markdown_is_exported_to_its_end(export_text, name):
    assert "Last line" in await export_text(f"{UNUSUAL_MARKDOWN[name]}\n\nLast line")


async def test_export_uses_no_temporary_file(export_text, monkeypatch, tmp_path):
    monkeypatch.setattr(tempfile, "tempdir", str(tmp_path / "missing"))
    assert "Rent" in await export_text("| Rent |\n|-|\n| 5 |")
