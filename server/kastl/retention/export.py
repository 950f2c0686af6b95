"""The members of the ZIP archive with all data of a user."""

import asyncio
import re
from collections.abc import Iterable, Iterator, Sequence
from itertools import chain
from stat import S_IFREG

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
from kastl.drive.queries import get_folder
from kastl.drive.trash import IS_TRASH_ENTRY
from kastl.retention.schemas import ExportedDevice, ExportedPasskey
from kastl.sharing.archives import build_members, load_items_by_path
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


async def load_drive_items(session: DatabaseSession, user: User) -> dict[str, DriveItem]:
    """Return the items by path. Trash entries are numbered, because their names can repeat."""
    root_folder = await get_folder(session, user.id, user.root_folder_id)
    items_by_path = await load_items_by_path(session, root_folder)
    trash_entries = await session.exec(
        select(DriveItem).where(DriveItem.user_id == user.id, IS_TRASH_ENTRY)
    )
    for number, entry in enumerate(trash_entries.all(), start=1):
        for path, item in (await load_items_by_path(session, entry)).items():
            items_by_path[f"Trash/{number}/{path}"] = item
    return items_by_path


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
    items_by_path = await load_drive_items(session, user)
    return chain(
        [await build_account_member(context, session, user)],
        build_chat_members(context, asyncio.get_running_loop(), user, chats, language),
        build_members(context.blob_store, unwrap_user_key(context, user), items_by_path),
    )
