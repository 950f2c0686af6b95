from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kastl.auth.dependencies import CurrentUser
from kastl.context import ContextDependency
from kastl.schemas import StorableText
from kastl.search import service
from kastl.search.schemas import SearchResults

router = APIRouter(tags=["search"])

MAX_QUERY_LENGTH = 500


@router.get("/search")
async def search_drive(
    query: Annotated[StorableText, Query(max_length=MAX_QUERY_LENGTH)],
    user: CurrentUser,
    context: ContextDependency,
    folder_id: Annotated[UUID | None, Query(alias="folderId")] = None,
    limit: Annotated[int, Query(ge=1, le=100)] = 20,
) -> SearchResults:
    """Search names and page texts below a folder. The last word also matches as a prefix."""
    hits = await service.search_drive(context, user, query, folder_id or user.root_folder_id, limit)
    return SearchResults(items=hits)
