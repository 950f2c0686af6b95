"""Account deletion. Each step can be repeated, so a run resumes after a crash."""

import asyncio
from uuid import UUID

from sqlmodel import col, delete, select, update

from kastl.accounts.mails import MailType, enqueue_mail
from kastl.accounts.models import User
from kastl.accounts.service import lock_user
from kastl.auth.rate_limits import reset_email_limits
from kastl.auth.registration import delete_registration_tokens
from kastl.auth.sessions import revoke_deleted_account_sessions
from kastl.context import AppContext
from kastl.database import DatabaseSession, reuse_index_plans
from kastl.events.schemas import EventType
from kastl.events.service import publish_event
from kastl.retention.models import DeletionRequest, DeletionState
from kastl.storage.models import BlobDeletion


async def find_deletion_request(session: DatabaseSession, user_id: UUID) -> DeletionRequest | None:
    statement = select(DeletionRequest).where(DeletionRequest.user_id == user_id)
    return (await session.exec(statement)).first()


async def request_deletion(
    context: AppContext, session: DatabaseSession, user: User, language: str
) -> DeletionRequest:
    await lock_user(session, user.id)
    request = await find_deletion_request(session, user.id)
    if request is None:
        request = DeletionRequest(user_id=user.id, email=user.email, language=language)
        session.add(request)
        context.task_queue.enqueue_task(session, "retention.delete_account", user.id)
        publish_event(session, user.id, EventType.ACCOUNT_CHANGED, user.id)
    return request


async def mark_processing(session: DatabaseSession, request: DeletionRequest) -> None:
    await session.exec(
        update(DeletionRequest)
        .where(col(DeletionRequest.id) == request.id)
        .values(state=DeletionState.PROCESSING)
    )
    publish_event(session, request.user_id, EventType.ACCOUNT_CHANGED, request.user_id)


async def delete_user_rows(session: DatabaseSession, user_id: UUID) -> None:
    """Delete the user with their key. Foreign keys cascade to the rows of every package."""
    if user := await session.get(User, user_id, with_for_update=True):
        await revoke_deleted_account_sessions(session, user_id)
        await reuse_index_plans(session)
        await session.delete(user)


async def complete_deletion(
    context: AppContext, session: DatabaseSession, request: DeletionRequest
) -> None:
    """Delete the rows that have no foreign key. Of concurrent runs, one sends the mail."""
    statement = delete(DeletionRequest).where(col(DeletionRequest.id) == request.id)
    if (await session.exec(statement)).rowcount == 0:
        return
    await session.exec(delete(BlobDeletion).where(col(BlobDeletion.user_id) == request.user_id))
    await delete_registration_tokens(session, request.email)
    await reset_email_limits(context.settings, session, request.email)
    enqueue_mail(context, session, MailType.ACCOUNT_DELETED, request.email, request.language)


async def delete_account(context: AppContext, session: DatabaseSession, user_id: UUID) -> None:
    request = await find_deletion_request(session, user_id)
    if request is None:
        return
    await mark_processing(session, request)
    await session.commit()
    await delete_user_rows(session, user_id)
    await session.commit()
    await asyncio.to_thread(context.blob_store.delete_user, user_id)
    await complete_deletion(context, session, request)
    await session.commit()
