from datetime import timedelta
from uuid import UUID

from sqlmodel import select

from kastl.context import AppContext
from kastl.retention import deletion
from kastl.retention.models import DeletionRequest
from kastl.tasks import register_task


@register_task("retention.delete_account")
async def delete_account(context: AppContext, user_id: UUID) -> None:
    async with context.create_session() as session:
        await deletion.delete_account(context, session, user_id)


@register_task("retention.resume_deletions", interval=timedelta(minutes=1))
async def resume_deletions(context: AppContext) -> None:
    async with context.create_session() as session:
        user_ids = (await session.exec(select(DeletionRequest.user_id))).all()
    for user_id in user_ids:
        await context.task_queue.send_task("retention.delete_account", user_id)
