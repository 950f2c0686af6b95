from pypdf import PdfReader


async def test_every_font_is_embedded(export_markdown):
    [page] = PdfReader(await export_markdown("pdf", "- **a** `b`\n\n| c |\n|-|\n| d |")).pages
    descriptors = [
        font.get_object()["/FontDescriptor"] for font in page["/Resources"]["/Font"].values()
    ]
    assert {"/FontFile2" in descriptor for descriptor in descriptors} == {True}


async def test_character_without_a_glyph_is_spelled_out(export_markdown):
    [page] = PdfReader(await export_markdown("pdf", "📌 Note")).pages
    assert "[pushpin] Note" in page.extract_text()


async def test_wide_table_turns_the_page(export_markdown):
    [page] = PdfReader(await export_markdown("pdf", f"{'| September ' * 10}|\n{'|-' * 10}|")).pages
    assert page.mediabox.width > page.mediabox.height


async def test_long_table_repeats_its_header(export_markdown):
    pages = PdfReader(await export_markdown("pdf", "| Amount |\n|-|\n" + "| 5 |\n" * 40)).pages
    assert "Amount" in pages[1].extract_text()
