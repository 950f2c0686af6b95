from docx import Document


async def test_table_is_a_word_table(export_markdown):
    [table] = Document(
        await export_markdown("docx", "| Item | Cost |\n|-|-|\n| Rent | 5 € |")
    ).tables
    assert [[cell.text for cell in row.cells] for row in table.rows] == [
        ["Item", "Cost"],
        ["Rent", "5 €"],
    ]


async def test_heading_has_a_heading_style(export_markdown):
    paragraphs = Document(await export_markdown("docx", "### Costs")).paragraphs
    assert {paragraph.text: paragraph.style.name for paragraph in paragraphs}[
        "Costs"
    ] == "Heading 3"


async def test_each_list_has_its_own_numbering(export_markdown):
    document = Document(await export_markdown("docx", "1. a\n2. b\n\nText\n\n1. c"))
    first_id, second_id, third_id = document.element.xpath("//w:numId/@w:val")
    assert first_id == second_id != third_id


async def test_only_web_links_become_hyperlinks(export_markdown):
    document = Document(
        await export_markdown("docx", "[a](https://example.com/) [b](smb://host/share)")
    )
    urls = [link.url for paragraph in document.paragraphs for link in paragraph.hyperlinks]
    assert urls == ["https://example.com/"]
