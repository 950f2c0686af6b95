import pytest

from dev.samples.pdfs import build_text_pdf


@pytest.fixture
def index_pdf(client, run_tasks):
    """`await index_pdf(name, *page_texts)` uploads a PDF and makes it searchable."""

    async def index_pdf(name, *page_texts, folder_id=None):
        file = await client.upload_file(name, build_text_pdf(page_texts), folder_id)
        await run_tasks()
        return file

    return index_pdf


@pytest.fixture
def search_pages(client):
    """`await search_pages(query)` returns `(name, page)` for each hit."""

    async def search_pages(query, **params):
        results = await client.get_json("/search", query=query, **params)
        return [(hit["name"], hit["page"]) for hit in results["items"]]

    return search_pages
