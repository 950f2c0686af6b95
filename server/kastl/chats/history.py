"""Building the assistant's input from the stored messages of a chat."""

from sqlmodel import and_, bindparam, col, func, select

from kastl.assistant.question import Question, Turn
from kastl.chats.encryption import decrypt_content
from kastl.chats.models import Chat, Message
from kastl.database import DatabaseSession

MAX_HISTORY_TURN_COUNT = 30
IS_EARLIER = and_(Message.chat_id == bindparam("chat_id"), Message.position < bindparam("position"))
HISTORY_QUERY = (
    select(Message)
    .where(IS_EARLIER)
    .order_by(col(Message.position).desc())
    .limit(2 * MAX_HISTORY_TURN_COUNT + 1)
)
ATTACHMENTS_QUERY = (
    select(Message.attachment_file_ids)
    .where(IS_EARLIER, func.cardinality(Message.attachment_file_ids) > 0)
    .order_by(col(Message.position).desc())
)


async def load_question(
    session: DatabaseSession, user_key: bytes, chat: Chat, answer: Message, language: str
) -> Question:
    """Return the question of `answer`, with the turns and attachments that precede it."""
    params = {"chat_id": chat.id, "position": answer.position}
    messages = await session.exec(HISTORY_QUERY, params=params)
    *history_messages, question = reversed(messages.all())
    texts = [decrypt_content(user_key, message).text for message in history_messages]
    file_id_lists = await session.exec(ATTACHMENTS_QUERY, params=params)
    file_ids = dict.fromkeys(file_id for file_ids in file_id_lists for file_id in file_ids)
    return Question(
        text=decrypt_content(user_key, question).text,
        history=[turn for turn in map(Turn, texts[::2], texts[1::2]) if turn.answer_text],
        hub_id=chat.hub_id,
        attachment_file_ids=question.attachment_file_ids,
        earlier_file_ids=[
            file_id for file_id in file_ids if file_id not in question.attachment_file_ids
        ],
        deep_think=answer.deep_think,
        web_search=answer.web_search,
        language=language,
    )
