from io import BytesIO

import pytest
from pypdf import PdfWriter
from pypdf.generic import ByteStringObject, NameObject
from reportlab.pdfgen.canvas import Canvas

from dev.samples.pdfs import build_text_pdf, encrypt_pdf, serialize_pdf, store_pages_rotated


async def test_text_is_extracted_per_page(extract_page_texts):
    page_texts = ["Miete für März", "", "Kaution: 8.400 €"]

    assert await extract_page_texts("a.pdf", build_text_pdf(page_texts)) == page_texts


async def test_wrapped_lines_are_joined_into_paragraphs(extract_page_texts):
    paragraph = " ".join(["Der Mieter trägt die Kosten der Wartung."] * 8)
    page_text = f"§ 3 Wartung\n{paragraph}\n{paragraph}"

    assert await extract_page_texts("a.pdf", build_text_pdf([page_text])) == [page_text]


@pytest.mark.parametrize(
    ("first_line", "second_line", "expected"),
    [
        ("Die Umsatzsteuer-", "voranmeldung", "Die Umsatzsteuervoranmeldung"),
        ("Die Heiz-", "und Betriebskosten", "Die Heiz- und Betriebskosten"),
        ("Die IT-", "Abteilung", "Die IT-Abteilung"),
        ("Rechnung RE-", "2024/0815", "Rechnung RE-2024/0815"),
    ],
)
async def test_hyphen_at_line_end_is_resolved(
    extract_page_texts, first_line, second_line, expected
):
    canvas = Canvas(None)
    canvas.drawString(60, 700, first_line)
    canvas.drawString(60, 686, second_line)

    assert await extract_page_texts("a.pdf", canvas.getpdfdata()) == [expected]


async def test_columns_are_read_one_after_another(extract_page_texts):
    canvas = Canvas(None)
    canvas.drawString(60, 700, "Der Mieter zahlt am Anfang des Monats die")
    canvas.drawString(60, 686, "Miete und trägt außerdem die Kosten für")
    canvas.drawString(320, 700, "den Strom, das Wasser und die laufende")
    canvas.drawString(320, 686, "Wartung.")

    assert await extract_page_texts("a.pdf", canvas.getpdfdata()) == [
        "Der Mieter zahlt am Anfang des Monats die Miete und trägt außerdem die Kosten für "
        "den Strom, das Wasser und die laufende Wartung."
    ]


@pytest.mark.parametrize("rotation_degrees", [90, 180, 270])
async def test_lines_are_joined_on_rotated_page(extract_page_texts, rotation_degrees):
    paragraph = " ".join(["Miete Kaution Wartung"] * 12)
    content = store_pages_rotated(build_text_pdf([paragraph]), rotation_degrees)

    assert await extract_page_texts("a.pdf", content) == [paragraph]


async def test_table_rows_stay_separate(extract_page_texts):
    canvas = Canvas(None)
    for y, label in [(700, "Wartung der Heizungsanlage"), (686, "Reinigung des Stiegenhauses")]:
        canvas.drawString(60, y, label)
        canvas.drawRightString(530, y, "Vermieter")

    assert await extract_page_texts("a.pdf", canvas.getpdfdata()) == [
        "Wartung der Heizungsanlage Vermieter\nReinigung des Stiegenhauses Vermieter"
    ]


async def test_form_values_are_extracted(extract_page_texts):
    canvas = Canvas(None)
    canvas.drawString(60, 700, "Antrag")
    canvas.acroForm.textfield(name="field1", tooltip="Firma", value="Nordlicht", x=60, y=600)
    canvas.acroForm.textfield(name="field2", tooltip="Telefon", x=60, y=500)

    assert await extract_page_texts("a.pdf", canvas.getpdfdata()) == ["Antrag\nFirma: Nordlicht"]


async def test_pdf_with_only_owner_password_is_read(extract_page_texts):
    content = encrypt_pdf(build_text_pdf(["Kaution"]), user_password="")

    assert await extract_page_texts("a.pdf", content) == ["Kaution"]


@pytest.fixture
def signed_pdf():
    """A signature field in an incremental update, as signing tools append it."""
    writer = PdfWriter(BytesIO(build_text_pdf(["Kaution"])), incremental=True)
    signature = {"/Type": NameObject("/Sig"), "/Contents": ByteStringObject(bytes(64))}
    field = {"/Subtype": NameObject("/Widget"), "/FT": NameObject("/Sig"), "/Rect": [0, 0, 0, 0]}
    writer.add_annotation(0, field | {"/T": "Signature", "/V": signature})
    return serialize_pdf(writer)


async def test_signed_pdf_is_read(extract_page_texts, signed_pdf):
    assert await extract_page_texts("a.pdf", signed_pdf) == ["Kaution"]


async def test_processing_leaves_original_unchanged(client, process_file, signed_pdf):
    file = await process_file("a.pdf", signed_pdf)

    assert (await client.get(f"/files/{file['id']}/content")).content == signed_pdf


@pytest.mark.parametrize("name", ["SCAN.PDF", "Vertrag", "Vertrag 12.03.2026", "Vertrag.docx"])
async def test_pdf_is_detected_under_any_name(extract_page_texts, name):
    assert await extract_page_texts(name, build_text_pdf(["Kaution"])) == ["Kaution"]
