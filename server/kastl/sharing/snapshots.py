"""The part of an answer that leaves the account, in a link or an export."""

from base64 import b64decode, b64encode
from datetime import datetime
from uuid import UUID

from pydantic import BaseModel

from kastl.assistant.schemas import Coverage
from kastl.chats.encryption import get_excerpt_key
from kastl.chats.messages import FinishedAnswer
from kastl.chats.models import MessageState
from kastl.database import DatabaseSession
from kastl.drive.queries import load_items
from kastl.sharing.models import ShareLink
from kastl.storage.encryption import decrypt_text, encrypt_text


class SnapshotCitation(BaseModel, from_attributes=True):
    number: int
    title: str
    file_id: UUID | None = None
    page: int | None = None
    sheet_range: str | None = None
    url: str | None = None
    snippet: str = ""


class AnswerSnapshot(BaseModel):
    question: str
    text: str
    created_at: datetime
    citations: list[SnapshotCitation] = []
    coverage: Coverage | None = None
    is_incomplete: bool = False


class StoredSnapshot(BaseModel):
    """`answer` lacks the snippets of files. Each is under its file's key, which a purge deletes."""

    answer: AnswerSnapshot
    encrypted_snippets: dict[int, str] = {}


def build_snapshot(answer: FinishedAnswer) -> AnswerSnapshot:
    message = answer.assistant_message
    return AnswerSnapshot(
        question=answer.user_message.text,
        text=message.text,
        created_at=message.created_at,
        citations=[SnapshotCitation.model_validate(citation) for citation in message.citations],
        coverage=message.coverage,
        is_incomplete=message.truncated or message.state is MessageState.STOPPED,
    )


async def load_snippet_keys(
    session: DatabaseSession, user_key: bytes, link: ShareLink, answer: AnswerSnapshot
) -> dict[UUID | None, bytes]:
    """Return the keys of the cited files that still exist, by file id."""
    file_ids = {citation.file_id for citation in answer.citations if citation.file_id}
    files_by_id = await load_items(session, link.user_id, file_ids)
    return {file_id: get_excerpt_key(user_key, file) for file_id, file in files_by_id.items()}


async def encrypt_snapshot(
    session: DatabaseSession, user_key: bytes, link: ShareLink, answer: FinishedAnswer
) -> bytes:
    stored = StoredSnapshot(answer=build_snapshot(answer))
    keys_by_file_id = await load_snippet_keys(session, user_key, link, stored.answer)
    for citation in stored.answer.citations:
        if key := keys_by_file_id.get(citation.file_id):
            ciphertext = encrypt_text(key, citation.snippet, f"link-snippet:{link.id}")
            stored.encrypted_snippets[citation.number] = b64encode(ciphertext).decode()
            citation.snippet = ""
    return encrypt_text(user_key, stored.model_dump_json(), f"link-snapshot:{link.id}")


def decrypt_stored_snapshot(user_key: bytes, link: ShareLink) -> StoredSnapshot:
    plaintext = decrypt_text(user_key, link.encrypted_snapshot, f"link-snapshot:{link.id}")
    return StoredSnapshot.model_validate_json(plaintext)


async def load_snapshot(
    session: DatabaseSession, user_key: bytes, link: ShareLink
) -> AnswerSnapshot:
    stored = decrypt_stored_snapshot(user_key, link)
    keys_by_file_id = await load_snippet_keys(session, user_key, link, stored.answer)
    for citation in stored.answer.citations:
        if key := keys_by_file_id.get(citation.file_id):
            ciphertext = b64decode(stored.encrypted_snippets[citation.number])
            citation.snippet = decrypt_text(key, ciphertext, f"link-snippet:{link.id}")
    return stored.answer
