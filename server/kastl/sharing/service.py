"""Creating, listing and revoking the links of their owner."""

import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, delete, func, or_, select
from sqlmodel.sql.expression import Select

from kastl.accounts.models import User
from kastl.accounts.service import lock_user, unwrap_user_key
from kastl.auth.one_time_tokens import hash_token
from kastl.chats.messages import load_finished_answer
from kastl.columns import get_current_time
from kastl.context import AppContext
from kastl.database import DatabaseSession
from kastl.drive.models import DriveItem, ItemKind
from kastl.drive.queries import get_item
from kastl.errors import ApiError, ErrorCode, NotFoundError
from kastl.events.schemas import EventType
from kastl.events.service import publish_event
from kastl.pagination import encode_cursor, select_newest_first
from kastl.sharing.labels import build_title
from kastl.sharing.models import ShareLink, ShareTargetType
from kastl.sharing.schemas import (
    CreateShareLinkRequest,
    ShareLinkListOptions,
    ShareLinkPage,
    ShareLinkResponse,
)
from kastl.sharing.snapshots import decrypt_stored_snapshot, encrypt_snapshot
from kastl.storage.encryption import decrypt_text, encrypt_text

PUBLIC_PATH_PREFIX = "/s"
TOKEN_SIZE_BYTES = 16
MAX_LINK_COUNT = 1_000


def select_active_links() -> Select[ShareLink, DriveItem]:
    """Select each link that opens now, with its item. The item is None for an answer."""
    expires_at = col(ShareLink.expires_at)
    return (
        select(ShareLink, DriveItem)
        .outerjoin(DriveItem, col(ShareLink.item_id) == DriveItem.id)
        .where(
            or_(expires_at.is_(None), expires_at > get_current_time()),
            col(DriveItem.trashed_at).is_(None),
        )
    )


def build_link_response(
    context: AppContext, user_key: bytes, link: ShareLink, item: DriveItem | None
) -> ShareLinkResponse:
    token = decrypt_text(user_key, link.encrypted_token, f"link-token:{link.id}")
    return ShareLinkResponse(
        **link.model_dump(),
        target_id=link.item_id or link.message_id,
        target_name=item.name
        if item
        else build_title(decrypt_stored_snapshot(user_key, link).answer),
        target_mime_type=item.mime_type if item and item.kind is ItemKind.FILE else None,
        url=f"{context.settings.public_url}{PUBLIC_PATH_PREFIX}/{token}",
    )


async def validate_link_count(session: DatabaseSession, user_id: UUID) -> None:
    links = select_active_links().where(ShareLink.user_id == user_id).subquery()
    link_count = (await session.exec(select(func.count()).select_from(links))).one()
    if link_count >= MAX_LINK_COUNT:
        raise ApiError(
            ErrorCode.TOO_MANY_LINKS, f"link_count={link_count} reached the limit {MAX_LINK_COUNT}"
        )


async def create_link(
    context: AppContext, session: DatabaseSession, user_id: UUID, request: CreateShareLinkRequest
) -> ShareLinkResponse:
    user = await lock_user(session, user_id)
    await validate_link_count(session, user_id)
    user_key = unwrap_user_key(context, user)
    # Hexadecimal, because messengers cut a trailing "-" or "_" off a URL.
    token = secrets.token_hex(TOKEN_SIZE_BYTES)
    link = ShareLink(user_id=user_id, target_type=request.target_type, token_hash=hash_token(token))
    link.encrypted_token = encrypt_text(user_key, token, f"link-token:{link.id}")
    if request.expires_in_days is not None:
        link.expires_at = link.created_at + timedelta(days=request.expires_in_days)
    item = None
    if request.target_type is ShareTargetType.ANSWER:
        answer = await load_finished_answer(context, session, user, request.target_id)
        link.message_id = request.target_id
        link.encrypted_snapshot = await encrypt_snapshot(session, user_key, link, answer)
    else:
        item = await get_item(session, user_id, request.target_id, ItemKind(request.target_type))
        link.item_id = item.id
    session.add(link)
    publish_event(session, user_id, EventType.SHARE_LINK_CHANGED, link.id)
    return build_link_response(context, user_key, link, item)


async def list_links(
    context: AppContext, session: DatabaseSession, user: User, options: ShareLinkListOptions
) -> ShareLinkPage:
    """Return the active links, newest first."""
    key_columns = col(ShareLink.created_at), col(ShareLink.id)
    statement = select_active_links().where(ShareLink.user_id == user.id)
    if options.target_type:
        statement = statement.where(ShareLink.target_type == options.target_type)
    if options.target_id:
        statement = statement.where(
            or_(ShareLink.item_id == options.target_id, ShareLink.message_id == options.target_id)
        )
    statement = select_newest_first(statement, key_columns, options.cursor, options.limit)
    rows = (await session.exec(statement)).all()
    user_key = unwrap_user_key(context, user)
    page = ShareLinkPage(
        items=[build_link_response(context, user_key, *row) for row in rows[: options.limit]]
    )
    if len(rows) > options.limit:
        page.next_cursor = encode_cursor((page.items[-1].created_at, page.items[-1].id))
    return page


async def delete_links(session: DatabaseSession, *conditions: ColumnElement[bool]) -> int:
    statement = (
        delete(ShareLink).where(*conditions).returning(col(ShareLink.user_id), col(ShareLink.id))
    )
    rows = (await session.exec(statement)).all()
    for user_id, link_id in rows:
        publish_event(session, user_id, EventType.SHARE_LINK_CHANGED, link_id)
    return len(rows)


async def revoke_link(session: DatabaseSession, user_id: UUID, link_id: UUID) -> None:
    if not await delete_links(
        session, col(ShareLink.user_id) == user_id, col(ShareLink.id) == link_id
    ):
        raise NotFoundError("share link", link_id)


async def delete_expired_links(session: DatabaseSession) -> None:
    await delete_links(session, col(ShareLink.expires_at) <= get_current_time())
