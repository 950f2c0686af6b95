import asyncio
from dataclasses import replace
from uuid import UUID

import docx
import pytest
from docx.opc.constants import CONTENT_TYPE, RELATIONSHIP_TYPE
from docx.opc.packuri import PackURI
from docx.opc.part import Part
from docx.oxml import parse_xml
from docx.oxml.ns import nsdecls

from dev.samples.office import build_docx, build_opendocument, serialize_office_file
from kastl.documents.file_types import MimeType
from kastl.documents.office import convert_document
from kastl.documents.pipeline import run_job

PARAGRAPH_XML = "<text:p>Kaution für Büro</text:p>"
BODIES_BY_KIND = {
    "text": PARAGRAPH_XML,
    "spreadsheet": "<table:table><table:table-row>"
    f"<table:table-cell>{PARAGRAPH_XML}</table:table-cell></table:table-row></table:table>",
    "presentation": '<draw:page><draw:frame svg:width="20cm" svg:height="3cm">'
    f"<draw:text-box>{PARAGRAPH_XML}</draw:text-box></draw:frame></draw:page>",
}


@pytest.mark.parametrize("kind", BODIES_BY_KIND)
async def test_opendocument_file_is_read(extract_page_texts, kind):
    [page_text] = await extract_page_texts("a", build_opendocument(kind, BODIES_BY_KIND[kind]))

    assert "Kaution für Büro" in page_text


@pytest.mark.parametrize(
    ("kind", "mime_type"),
    [
        ("text", MimeType.DOC),
        ("spreadsheet", MimeType.XLS),
        ("presentation", MimeType.PPT),
        ("presentation", MimeType.PPTX),
    ],
)
async def test_microsoft_format_is_read(context, extract_page_texts, kind, mime_type):
    source_type = MimeType(f"application/vnd.oasis.opendocument.{kind}")
    source = build_opendocument(kind, BODIES_BY_KIND[kind])
    content = convert_document(context.settings, source, source_type, mime_type)

    [page_text] = await extract_page_texts(f"a.{mime_type.name}", content)

    assert "Kaution für Büro" in page_text


async def test_word_footnote_is_read(extract_page_texts):
    document = docx.Document()
    footnotes = (
        f"<w:footnotes {nsdecls('w')}>"
        '<w:footnote w:type="separator" w:id="-1"><w:p/></w:footnote>'
        '<w:footnote w:type="continuationSeparator" w:id="0"><w:p/></w:footnote>'
        '<w:footnote w:id="1"><w:p><w:r><w:t>Wertgesichert</w:t></w:r></w:p></w:footnote>'
        "</w:footnotes>"
    )
    part = Part(PackURI("/word/footnotes.xml"), CONTENT_TYPE.WML_FOOTNOTES, footnotes.encode())
    document.part.relate_to(part, RELATIONSHIP_TYPE.FOOTNOTES)
    reference = parse_xml(f'<w:footnoteReference {nsdecls("w")} w:id="1"/>')
    document.add_paragraph("Miete").add_run().element.append(reference)

    [page_text] = await extract_page_texts("a.docx", serialize_office_file(document))

    assert "Wertgesichert" in page_text


async def test_text_file_keeps_every_character(extract_page_texts):
    text = "<html><b>„Dvořák“ – § 11</b></html>\nΩ 1.200 €"

    assert await extract_page_texts("a.txt", text.encode()) == [text]


async def test_stalled_conversion_does_not_affect_concurrent_ones(client, context, tmp_path):
    wrapper_path = tmp_path / "stalling-soffice"
    wrapper_path.write_text("#!/bin/sh\nsleep 600\n")
    wrapper_path.chmod(0o700)
    changes = {"libreoffice_command": str(wrapper_path), "conversion_timeout_seconds": 1}
    stalling_context = replace(context, settings=context.settings.model_copy(update=changes))
    files = [await client.upload_file(f"{index}.docx", build_docx(["Text"])) for index in range(5)]
    file_ids = [UUID(file["id"]) for file in files]

    await asyncio.gather(*map(run_job, [stalling_context, *[context] * 4], file_ids))

    files = [await client.get_json(f"/files/{file_id}") for file_id in file_ids]
    states = [(file["previewState"], file["skipReason"]) for file in files]
    assert states == [("unavailable", "timeout"), *[("pdf", None)] * 4]


async def test_conversion_leaves_no_temporary_file(context, extract_page_texts):
    await extract_page_texts("a.docx", build_docx(["Text"]))

    assert list(context.settings.temporary_directory.iterdir()) == []


async def test_missing_libreoffice_fails_conversion(context, process_file):
    context.settings.libreoffice_command = "missing-soffice"

    file = await process_file("a.docx", build_docx(["Text"]))

    assert file["skipReason"] == "conversion_failed"
