"""The members of the ZIP archive with all data of a user."""

import asyncio
import re
from collections.abc import Iterable, Iterator, Sequence
from itertools import chain, count
from stat import S_IFREG
from uuid import UUID

from pydantic_core import to_json
from sqlmodel import col, select
from stream_zip import ZIP_AUTO, MemberFile

from kastl.accounts.models import User
from kastl.accounts.schemas import build_user_response
from kastl.accounts.service import unwrap_user_key
from kastl.auth.passkeys import list_passkeys
from kastl.auth.sessions import list_sessions
from kastl.chats.encryption import decrypt_title
from kastl.chats.messages import build_message_responses
from kastl.chats.models import Chat, Message
from kastl.chats.schemas import MessageResponse
from kastl.columns import get_current_time
from kastl.context import AppContext
from kastl.database import DatabaseSession
from kastl.drive.models import DriveItem
from kastl.retention.schemas import ExportedDevice, ExportedPasskey
from kastl.sharing.archives import (
    ArchiveItem,
    ChildrenByParentId,
    build_members,
    load_tree,
    walk_tree,
)
from kastl.web.pages import render_template

MAX_FILE_TITLE_LENGTH = 60


def build_text_member(path: str, content: bytes) -> MemberFile:
    return path, get_current_time(), S_IFREG | 0o644, ZIP_AUTO(len(content)), [content]


async def build_account_member(
    context: AppContext, session: DatabaseSession, user: User
) -> MemberFile:
    passkeys = await list_passkeys(session, user.id)
    device_sessions = await list_sessions(session, user.id)
    account = {
        "profile": build_user_response(context.settings, user, len(passkeys)),
        "createdAt": user.created_at,
        "passkeys": [ExportedPasskey.model_validate(passkey) for passkey in passkeys],
        "devices": [ExportedDevice.model_validate(device) for device in device_sessions],
    }
    return build_text_member("account.json", to_json(account, indent=2))


def walk_drive(tree: ChildrenByParentId, root_folder_id: UUID) -> Iterator[tuple[str, ArchiveItem]]:
    """Trash entries are numbered, because their names can repeat."""
    trash_numbers = count(1)
    for root in tree[None]:
        path_prefix = "" if root.id == root_folder_id else f"Trash/{next(trash_numbers)}/"
        yield from walk_tree(tree, root, path_prefix)


async def load_messages(context: AppContext, user: User, chat: Chat) -> list[MessageResponse]:
    statement = select(Message).where(Message.chat_id == chat.id).order_by(col(Message.position))
    async with context.create_session() as session:
        messages = (await session.exec(statement)).all()
        return await build_message_responses(context, session, user, messages)


def build_chat_members(
    context: AppContext,
    loop: asyncio.AbstractEventLoop,
    user: User,
    chats: Sequence[Chat],
    language: str,
) -> Iterator[MemberFile]:
    """Runs in a thread, and loads one chat at a time on `loop`."""
    for number, chat in enumerate(chats, start=1):
        title = decrypt_title(unwrap_user_key(context, user), chat)
        future = asyncio.run_coroutine_threadsafe(load_messages(context, user, chat), loop)
        values = {"title": title, "messages": future.result()}
        transcript = render_template(
            context.settings, language, "retention/transcript.txt", **values
        )
        name = " ".join([f"{number:04}", *re.findall(r"\w+", title[:MAX_FILE_TITLE_LENGTH])])
        yield build_text_member(f"Chats/{name}.txt", transcript.encode())
        yield build_text_member(f"Chats/{name}.json", to_json(values, indent=2))


async def build_export_members(
    context: AppContext, session: DatabaseSession, user: User, language: str
) -> Iterable[MemberFile]:
    statement = select(Chat).where(Chat.user_id == user.id).order_by(col(Chat.created_at))
    chats = (await session.exec(statement)).all()
    tree = await load_tree(session, col(DriveItem.user_id) == user.id)
    entries = walk_drive(tree, user.root_folder_id)
    return chain(
        [await build_account_member(context, session, user)],
        build_chat_members(context, asyncio.get_running_loop(), user, chats, language),
        build_members(context.blob_store, unwrap_user_key(context, user), entries),
    )
