import asyncio
from functools import partial
from io import BytesIO
from unittest.mock import Mock

import pytest
from pypdf import PdfWriter
from pypdf.generic import RectangleObject

from dev.samples.pdfs import build_text_pdf, serialize_pdf
from kastl.documents import page_images
from kastl.documents.pdf import render_page_jpegs


@pytest.fixture
def render_page(context, user):
    return partial(
        page_images.render_page_image, context, user, render_semaphore=asyncio.Semaphore()
    )


@pytest.fixture
def render_all_pages(render_page, process_file, load_item, monkeypatch):
    async def render_all_pages(batch_size):
        content = build_text_pdf(["Miete", "Kaution", "Wartung"])
        monkeypatch.setattr(
            page_images, "FILE_BYTES_PER_BATCH_PAGE", len(content) // batch_size + 1
        )
        file = await load_item(await process_file(f"{batch_size}.pdf", content))
        return [await render_page(file, page_number) for page_number in (1, 2, 3)]

    return render_all_pages


async def test_images_do_not_depend_on_the_batch_size(render_all_pages):
    assert await render_all_pages(batch_size=2) == await render_all_pages(batch_size=1)


async def test_file_is_parsed_once_for_each_batch(render_all_pages, monkeypatch):
    run_parser = Mock(wraps=page_images.run_parser)
    monkeypatch.setattr(page_images, "run_parser", run_parser)

    await render_all_pages(batch_size=2)

    assert run_parser.call_count == 2


def test_page_without_area_does_not_fail_its_batch():
    writer = PdfWriter(clone_from=BytesIO(build_text_pdf(["Miete", "Kaution", "Wartung"])))
    writer.pages[1].cropbox = RectangleObject([5000, 5000, 6000, 6000])

    assert list(render_page_jpegs(serialize_pdf(writer), range(3), 100)) == [0, 2]
