"""The background task that generates an answer and saves it while it grows."""

import asyncio
import logging
import time

from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlmodel import bindparam, col, delete, update

from kastl.accounts.models import User
from kastl.accounts.service import unwrap_user_key
from kastl.assistant.draft import AnswerDraft, RenderedAnswer
from kastl.assistant.pipeline import answer_question
from kastl.assistant.schemas import CitationKind
from kastl.assistant.support import Quotation
from kastl.chats.encryption import encrypt_content, encrypt_excerpt, encrypt_reference
from kastl.chats.lifecycle import HEARTBEAT_TIMEOUT, IS_STREAMING, end_answers
from kastl.chats.models import Citation, Message, MessageState
from kastl.chats.schemas import CitationExcerpt, CitationReference, MessageContent
from kastl.columns import get_current_time
from kastl.context import AppContext
from kastl.database import DatabaseSession
from kastl.errors import ApiError, ErrorCode
from kastl.notifications import publish_notification

logger = logging.getLogger(__name__)

SAVE_INTERVAL_SECONDS = 0.1
HEARTBEAT_INTERVAL_SECONDS = 1
DELETE_CITATIONS_STATEMENT = delete(Citation).where(col(Citation.message_id) == bindparam("id"))


def build_citation(user_key: bytes, answer: Message, number: int, quotation: Quotation) -> Citation:
    source = quotation.source
    citation = Citation(
        message_id=answer.id,
        number=number,
        kind=CitationKind.FILE if source.file else CitationKind.WEB,
        file_id=source.file_id,
        page=source.page,
    )
    reference = CitationReference(title=source.title, url=source.url)
    excerpt = CitationExcerpt(snippet=quotation.snippet, sheet_range=source.sheet_range)
    citation.encrypted_reference = encrypt_reference(user_key, citation, reference)
    citation.encrypted_excerpt = encrypt_excerpt(user_key, citation, source.file, excerpt)
    return citation


class AnswerWriter:
    """Owns one attempt of an answer, until the row is stopped, expired, regenerated or deleted."""

    def __init__(
        self,
        context: AppContext,
        user: User,
        answer: Message,
        draft: AnswerDraft,
    ) -> None:
        self._context = context
        self._user = user
        self._user_key = unwrap_user_key(context, user)
        self._answer = answer
        self._draft = draft
        self._is_own_attempt = (col(Message.id) == answer.id) & (
            col(Message.attempt_number) == answer.attempt_number
        )
        self._save_statement = update(Message).where(self._is_own_attempt, IS_STREAMING)
        self._state = MessageState.STREAMING
        self._error_code: ErrorCode | None = None
        self._saved_answer = draft.render_answer()
        self._save_time = time.monotonic()

    async def write_answer(self) -> None:
        generation = asyncio.create_task(self._generate_answer())
        try:
            await self._save_until_ended(generation)
        except asyncio.CancelledError:
            # The process shuts down.
            if self._state is MessageState.STREAMING:
                self._state, self._error_code = MessageState.ERROR, ErrorCode.ANSWER_INTERRUPTED
            await self._save_draft()
            raise
        except Exception:
            logger.exception("saving failed: message_id=%s", self._answer.id)
        finally:
            generation.cancel()
            await asyncio.wait([generation])

    async def _generate_answer(self) -> None:
        try:
            await answer_question(self._context, self._user, self._draft)
        except ApiError as error:
            logger.warning("answer failed: message_id=%s message=%s", self._answer.id, error)
            self._error_code = error.code
        except Exception:
            logger.exception("answer failed: message_id=%s", self._answer.id)
            self._error_code = ErrorCode.INTERNAL_ERROR
        self._state = MessageState.ERROR if self._error_code else MessageState.COMPLETE

    async def _save_until_ended(self, generation: asyncio.Task[None]) -> None:
        """Retry during a database outage until the last heartbeat expires."""
        while time.monotonic() - self._save_time < HEARTBEAT_TIMEOUT.total_seconds():
            await asyncio.wait([generation], timeout=SAVE_INTERVAL_SECONDS)
            try:
                if not await self._save_draft():
                    return
            except (OperationalError, PoolTimeoutError):
                await asyncio.sleep(SAVE_INTERVAL_SECONDS)

    async def _save_draft(self) -> bool:
        """Return whether the attempt is still streaming."""
        state = self._state
        rendered = await asyncio.to_thread(self._draft.render_answer)
        is_streaming = state is MessageState.STREAMING
        is_heartbeat_due = time.monotonic() - self._save_time >= HEARTBEAT_INTERVAL_SECONDS
        if is_streaming and rendered == self._saved_answer and not is_heartbeat_due:
            return True
        async with self._context.create_session() as session:
            if not await self._update_rows(session, rendered):
                return False
            if not is_streaming:
                await end_answers(
                    session, self._is_own_attempt, state=state, error_code=self._error_code
                )
            await session.commit()
        self._saved_answer, self._save_time = rendered, time.monotonic()
        return is_streaming

    async def _update_rows(self, session: DatabaseSession, rendered: RenderedAnswer) -> bool:
        content = MessageContent(text=rendered.text, **rendered.details.model_dump())
        values: dict[str, object] = {
            "encrypted_content": encrypt_content(self._user_key, self._answer, content),
            "phase": rendered.phase,
            "heartbeat_at": get_current_time(),
        }
        is_first_text = rendered.text and not self._saved_answer.text
        if is_first_text:
            values["previous_encrypted_content"] = None
        connection = await session.connection()
        if (await connection.execute(self._save_statement, values)).rowcount == 0:
            return False
        if is_first_text or rendered.quotations != self._saved_answer.quotations:
            await connection.execute(DELETE_CITATIONS_STATEMENT, {"id": self._answer.id})
            session.add_all(
                build_citation(self._user_key, self._answer, number, quotation)
                for number, quotation in enumerate(rendered.quotations, start=1)
            )
        publish_notification(session, self._answer.id)
        return True
