from typing import Annotated
from uuid import UUID

from fastapi import Depends

from kastl.auth.dependencies import CurrentUser
from kastl.context import ContextDependency
from kastl.drive.models import DriveItem
from kastl.drive.queries import get_file


async def get_owned_file(file_id: UUID, user: CurrentUser, context: ContextDependency) -> DriveItem:
    """Return a detached row, so that no connection is held while a blob is read."""
    async with context.create_read_session() as session:
        return await get_file(session, user.id, file_id)


OwnedFile = Annotated[DriveItem, Depends(get_owned_file)]
