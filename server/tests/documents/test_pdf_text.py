from dev.samples.pdfs import build_text_pdf


async def test_text_is_extracted_per_page(extract_page_texts):
    page_texts = ["Miete für März", "", "Kaution: 8.400 €"]

    assert await extract_page_texts("a.pdf", build_text_pdf(page_texts)) == page_texts


async def test_wrapped_lines_are_joined_into_paragraphs(extract_page_texts):
    paragraph = " ".join(["Der Mieter trägt die Kosten der Wartung."] * 8)
    page_text = f"§ 3 Wartung\n{paragraph}\n{paragraph}"

    assert await extract_page_texts("a.pdf", build_text_pdf([page_text])) == [page_text]
