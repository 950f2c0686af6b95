"""The encrypted columns of chats, messages and citations."""

from kastl.chats.models import Chat, Citation, Message
from kastl.chats.schemas import CitationExcerpt, CitationReference, MessageContent
from kastl.drive.blobs import unwrap_file_key
from kastl.drive.models import DriveItem
from kastl.storage.encryption import decrypt_text, encrypt_text


def encrypt_title(user_key: bytes, chat: Chat, title: str) -> bytes:
    return encrypt_text(user_key, title, f"chat-title:{chat.id}")


def decrypt_title(user_key: bytes, chat: Chat) -> str:
    return decrypt_text(user_key, chat.encrypted_title, f"chat-title:{chat.id}")


def encrypt_content(user_key: bytes, message: Message, content: MessageContent) -> bytes:
    return encrypt_text(user_key, content.model_dump_json(), f"message:{message.id}")


def decrypt_content(user_key: bytes, message: Message) -> MessageContent:
    plaintext = decrypt_text(user_key, message.encrypted_content, f"message:{message.id}")
    return MessageContent.model_validate_json(plaintext)


def encrypt_reference(user_key: bytes, citation: Citation, reference: CitationReference) -> bytes:
    return encrypt_text(user_key, reference.model_dump_json(), f"citation:{citation.id}")


def decrypt_reference(user_key: bytes, citation: Citation) -> CitationReference:
    plaintext = decrypt_text(user_key, citation.encrypted_reference, f"citation:{citation.id}")
    return CitationReference.model_validate_json(plaintext)


def get_excerpt_key(user_key: bytes, file: DriveItem | None) -> bytes:
    return unwrap_file_key(user_key, file.id, file.wrapped_key) if file else user_key


def encrypt_excerpt(
    user_key: bytes, citation: Citation, file: DriveItem | None, excerpt: CitationExcerpt
) -> bytes:
    key = get_excerpt_key(user_key, file)
    return encrypt_text(key, excerpt.model_dump_json(), f"excerpt:{citation.id}")


def decrypt_excerpt(user_key: bytes, citation: Citation, file: DriveItem | None) -> CitationExcerpt:
    """Return an empty excerpt if the cited file, and therefore its key, was purged."""
    if citation.file_id is not None and file is None:
        return CitationExcerpt()
    key = get_excerpt_key(user_key, file)
    plaintext = decrypt_text(key, citation.encrypted_excerpt, f"excerpt:{citation.id}")
    return CitationExcerpt.model_validate_json(plaintext)
