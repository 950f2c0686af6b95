"""Searching the files in a chat's scope."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlmodel import func, select

from kastl.accounts.models import User
from kastl.assistant.planning import SearchPlan
from kastl.assistant.question import Question
from kastl.assistant.schemas import Coverage
from kastl.assistant.sources import Source
from kastl.context import AppContext
from kastl.drive.models import DriveItem, IndexState, ItemKind
from kastl.search.retrieval import RankedPage, rank_pages
from kastl.search.scope import SearchScope, list_scope_files, match_scope

PAGE_LIMIT = 10
DEEP_THINK_PAGE_LIMIT = 30
WHOLE_DOCUMENT_PAGE_LIMIT = 50


@dataclass(frozen=True)
class Retrieval:
    whole_documents: bool
    attachments: Sequence[DriveItem]
    ranked_pages: Sequence[RankedPage]
    # Every searchable file in scope if `whole_documents`, otherwise empty.
    scope_files: Sequence[DriveItem]
    # Both totals include files that are skipped or not indexed yet.
    total_file_count: int
    total_page_count: int

    @property
    def relevant_pages(self) -> list[RankedPage]:
        return [page for page in self.ranked_pages if page.is_relevant]

    @property
    def relevant_files(self) -> list[DriveItem]:
        """The attachments, then the files with a relevant page, best first."""
        files = [*self.attachments, *(page.file for page in self.relevant_pages)]
        return list({file.id: file for file in files}.values())

    def compute_coverage(self, sources: Sequence[Source]) -> Coverage:
        """A calculation reads every row, so it counts as all pages of its spreadsheet."""
        pages = {
            (source.file.id, page)
            for source in sources
            if source.file
            for page in (
                range(1, (source.file.page_count or 0) + 1) if source.sheet_range else [source.page]
            )
        }
        return Coverage(
            used_file_count=len({file_id for file_id, _ in pages}),
            total_file_count=self.total_file_count,
            used_page_count=len(pages),
            total_page_count=self.total_page_count,
        )


async def retrieve_pages(
    context: AppContext,
    user: User,
    question: Question,
    plan: SearchPlan,
    attachments: Sequence[DriveItem],
) -> Retrieval:
    scope = SearchScope(folder_id=question.hub_id, file_ids=[file.id for file in attachments])
    totals_statement = select(func.count(), func.coalesce(func.sum(DriveItem.page_count), 0)).where(
        match_scope(user.id, scope), DriveItem.kind == ItemKind.FILE
    )
    async with context.create_read_session() as session:
        file_count, page_count = (await session.exec(totals_statement)).one()
        scope_files = (
            await list_scope_files(session, user.id, scope) if plan.whole_documents else []
        )
    if plan.whole_documents:
        page_limit = WHOLE_DOCUMENT_PAGE_LIMIT
    else:
        page_limit = DEEP_THINK_PAGE_LIMIT if question.deep_think else PAGE_LIMIT
    return Retrieval(
        whole_documents=plan.whole_documents,
        attachments=[file for file in attachments if file.index_state is IndexState.DONE],
        ranked_pages=await rank_pages(context, user, scope, plan.queries, page_limit),
        scope_files=scope_files,
        total_file_count=file_count,
        total_page_count=page_count or 0,
    )
