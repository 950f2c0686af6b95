"""Stored answers with a given text, without a model."""

from uuid import UUID

from kastl.accounts.service import unwrap_user_key
from kastl.assistant.schemas import CitationKind
from kastl.chats import encryption
from kastl.chats.models import Chat, Citation, Message, MessageRole, MessageState
from kastl.chats.schemas import CitationExcerpt, CitationReference, MessageContent
from kastl.drive.models import DriveItem

QUESTION = "When does the lease end?"
SNIPPET = "Either party may terminate the lease."


def build_citation(user_key, answer, file):
    citation = Citation(
        message_id=answer.id, number=1, kind=CitationKind.FILE, file_id=file.id, page=7
    )
    reference, excerpt = CitationReference(title=file.name), CitationExcerpt(snippet=SNIPPET)
    citation.encrypted_reference = encryption.encrypt_reference(user_key, citation, reference)
    citation.encrypted_excerpt = encryption.encrypt_excerpt(user_key, citation, file, excerpt)
    return citation


async def create_answer(
    context, user, text, *, question=QUESTION, cited_file=None, state=MessageState.COMPLETE
):
    """Return the answer's row. Its citation `[1]` is page 7 of `cited_file`."""
    user_key = unwrap_user_key(context, user)
    chat = Chat(user_id=user.id)
    chat.encrypted_title = encryption.encrypt_title(user_key, chat, question)
    async with context.create_session() as session:
        session.add(chat)
        for position, (role, content) in enumerate(
            [(MessageRole.USER, question), (MessageRole.ASSISTANT, text)]
        ):
            await session.flush()
            message = Message(
                chat_id=chat.id,
                position=position,
                role=role,
                deep_think=False,
                web_search=False,
                state=state,
            )
            message.encrypted_content = encryption.encrypt_content(
                user_key, message, MessageContent(text=content)
            )
            session.add(message)
        if cited_file:
            file = await session.get_one(DriveItem, UUID(cited_file["id"]))
            session.add(build_citation(user_key, message, file))
        await session.commit()
    return message
