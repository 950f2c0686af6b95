"""What the holder of a link's token may read."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from kastl.accounts.models import User
from kastl.auth.one_time_tokens import hash_token
from kastl.database import DatabaseSession
from kastl.drive.models import DriveItem
from kastl.drive.queries import list_path
from kastl.errors import ApiError, ErrorCode, NotFoundError
from kastl.sharing.models import ShareLink
from kastl.sharing.service import select_active_links


@dataclass(frozen=True)
class LinkAccess:
    token: str
    link: ShareLink
    owner: User


async def authorize_token(session: DatabaseSession, token: str) -> LinkAccess:
    statement = select_active_links().where(ShareLink.token_hash == hash_token(token))
    row = (await session.exec(statement)).first()
    owner = await session.get(User, row[0].user_id) if row else None
    if row is None or owner is None:
        raise ApiError(ErrorCode.NOT_FOUND, "token matches no active link")
    return LinkAccess(token, row[0], owner)


async def list_shared_path(
    session: DatabaseSession, link: ShareLink, item_id: UUID
) -> Sequence[DriveItem]:
    """Return the items from the link's target down to `item_id`, or raise NotFoundError.

    A trashed item is detached from its parent, so its path does not contain the target.
    """
    path = await list_path(session, item_id)
    for index, item in enumerate(path):
        if item.id == link.item_id:
            return path[index:]
    raise NotFoundError("shared item", item_id)
