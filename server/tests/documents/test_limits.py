import pytest

from dev.samples.office import build_docx, build_opendocument, build_xlsx
from dev.samples.oversized import build_oversized_docx, build_oversized_png
from dev.samples.pdfs import build_scanned_pdf, build_text_pdf, encrypt_pdf
from kastl.documents import limits, pdf
from kastl.documents.errors import ProcessingError
from kastl.documents.office_packages import replace_entries


@pytest.mark.parametrize(
    ("name", "content", "skip_reason"),
    [
        ("a.zip", build_docx(["Text"]), "unsupported_type"),
        ("a.pdf", b"", "empty"),
        ("a.pdf", build_text_pdf(["Text"])[:400], "corrupted"),
        ("a.docx", build_docx(["Text"])[:4000], "corrupted"),
        ("a.jpg", b"Text", "corrupted"),
        ("a.txt", bytes(range(256)), "corrupted"),
        ("a.pdf", encrypt_pdf(build_text_pdf(["Text"]), user_password="a"), "password_protected"),
        ("a.xlsx", b"\xd0\xcf\x11\xe0" + "EncryptedPackage".encode("utf-16"), "password_protected"),
        (
            "a.odt",
            replace_entries(
                build_opendocument("text", ""),
                {"META-INF/manifest.xml": b"<manifest:encryption-data/>"},
            ),
            "password_protected",
        ),
    ],
    ids=lambda value: value if isinstance(value, str) else "",
)
async def test_unreadable_file_is_skipped_with_reason(process_file, name, content, skip_reason):
    file = await process_file(name, content)

    actual = (file["indexState"], file["previewState"], file["skipReason"])
    assert actual == ("skipped", "unavailable", skip_reason)


@pytest.mark.parametrize(
    ("name", "limit_name"), [("a.pdf", "MAX_DOCUMENT_SIZE_BYTES"), ("a.csv", "MAX_TEXT_SIZE_BYTES")]
)
async def test_file_past_size_limit_is_skipped_on_upload(client, monkeypatch, name, limit_name):
    monkeypatch.setattr(limits, limit_name, 100)

    assert (await client.upload_file(name, b"a" * 101))["skipReason"] == "too_large"


async def test_pdf_past_page_limit_keeps_preview_and_page_count(process_file):
    page_count = limits.MAX_PAGE_COUNT + 1

    file = await process_file("a.pdf", build_text_pdf([""] * page_count))

    actual = (file["skipReason"], file["previewState"], file["pageCount"])
    assert actual == ("too_many_pages", "pdf", page_count)


async def test_scan_past_ocr_page_limit_is_skipped(process_file, monkeypatch):
    monkeypatch.setattr(limits, "MAX_OCR_PAGE_COUNT", 1)

    file = await process_file("a.pdf", build_scanned_pdf(["Eins", "Zwei"]))

    assert file["skipReason"] == "too_many_pages"


def test_pdf_past_character_limit_is_rejected(monkeypatch):
    monkeypatch.setattr(pdf, "MAX_CHARACTER_COUNT", 10)

    with pytest.raises(ProcessingError, match="character_count"):
        pdf.extract_pdf(build_text_pdf(["Kaution", "Kaution"]))


@pytest.mark.parametrize("side_pixels", [12_000, 100_000])
async def test_image_past_pixel_limit_is_skipped(process_file, side_pixels):
    content = build_oversized_png(side_pixels)

    assert (await process_file("a.png", content))["skipReason"] == "too_many_pixels"


async def test_package_past_unpacked_size_limit_is_skipped(process_file):
    content = build_oversized_docx(limits.MAX_UNPACKED_SIZE_BYTES)

    assert (await process_file("a.docx", content))["skipReason"] == "too_large"


async def test_csv_past_cell_limit_is_skipped(process_file):
    content = (b"1;" * 100 + b"\n") * (limits.MAX_CELL_COUNT // 100 + 1)

    assert (await process_file("a.csv", content))["skipReason"] == "too_large"


async def test_workbook_past_cell_limit_is_skipped(process_file):
    sheet = b"<c><v>1</v></c>" * (2 * limits.MAX_CELL_COUNT)
    content = replace_entries(build_xlsx([[1]]), {"xl/worksheets/sheet1.xml": sheet})

    assert (await process_file("a.xlsx", content))["skipReason"] == "too_large"
