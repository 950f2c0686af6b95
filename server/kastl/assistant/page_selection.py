"""Choosing the pages of a prompt within a token budget. Every function blocks."""

from collections import defaultdict
from collections.abc import Callable, Iterable, Sequence
from itertools import accumulate, chain, zip_longest
from uuid import UUID

from kastl.assistant.retrieval import Retrieval
from kastl.assistant.sources import Source, estimate_source_token_count
from kastl.drive.models import DriveItem

# The best pages are selected first, so that whole files cannot displace them.
PRIORITY_PAGE_COUNT = 5
# Bounds how many files are decrypted for a given budget.
MIN_FILE_TOKEN_COUNT = 50

PageTextReader = Callable[[DriveItem], list[str]]


def create_page_source(file: DriveItem, page: int, text: str) -> Source:
    return Source(title=file.name, text=text, file=file, page=page)


def order_by_bisection(pages: Sequence[Source]) -> list[Source]:
    """Order by bit-reversed index, so that every prefix is spread evenly over the document."""
    indexes = sorted(range(len(pages)), key=lambda index: f"{index:032b}"[::-1])
    return [pages[index] for index in indexes]


class PageSelection:
    def __init__(self, read_page_texts: PageTextReader, token_budget: int) -> None:
        self._read_page_texts = read_page_texts
        self._free_token_count = token_budget
        self._pages_by_file_id: defaultdict[UUID | None, dict[int, Source]] = defaultdict(dict)

    def add_pages(self, pages: Iterable[Source]) -> None:
        """Add each page that still fits."""
        for page in filter(self._is_new, pages):
            token_count = estimate_source_token_count(page)
            if token_count <= self._free_token_count:
                self._pages_by_file_id[page.file_id][page.page or 0] = page
                self._free_token_count -= token_count

    def add_file_or_first_page(self, file: DriveItem) -> None:
        pages = self._read_pages(file)
        token_counts = map(estimate_source_token_count, filter(self._is_new, pages))
        fits = all(total <= self._free_token_count for total in accumulate(token_counts))
        self.add_pages(pages if fits else pages[:1])

    def add_files_evenly(self, files: Sequence[DriveItem]) -> None:
        """Add all pages, or as many as fit, spread over `files` and over each file."""
        max_file_count = max(self._free_token_count, 0) // MIN_FILE_TOKEN_COUNT
        page_lists = [order_by_bisection(self._read_pages(file)) for file in files[:max_file_count]]
        self.add_pages(filter(None, chain.from_iterable(zip_longest(*page_lists))))

    def list_pages(self) -> list[Source]:
        """Return the files in order of selection, and each file's pages in reading order."""
        return [pages[page] for pages in self._pages_by_file_id.values() for page in sorted(pages)]

    def _is_new(self, page: Source) -> bool:
        return page.page not in self._pages_by_file_id.get(page.file_id, ())

    def _read_pages(self, file: DriveItem) -> list[Source]:
        texts = self._read_page_texts(file)
        return [create_page_source(file, page, text) for page, text in enumerate(texts, start=1)]


def select_pages(
    retrieval: Retrieval, read_page_texts: PageTextReader, token_budget: int
) -> list[Source]:
    selection = PageSelection(read_page_texts, token_budget)
    ranked_pages = [
        create_page_source(page.file, page.page, page.text) for page in retrieval.ranked_pages
    ]
    selection.add_pages(ranked_pages[: min(PRIORITY_PAGE_COUNT, len(retrieval.relevant_pages))])
    if retrieval.whole_documents:
        selection.add_files_evenly(retrieval.attachments)
        for file in retrieval.relevant_files[len(retrieval.attachments) :]:
            selection.add_files_evenly([file])
        selection.add_files_evenly(retrieval.scope_files)
    else:
        for file in retrieval.attachments:
            selection.add_file_or_first_page(file)
        selection.add_pages(ranked_pages)
    return selection.list_pages()
