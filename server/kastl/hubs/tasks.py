from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from kastl.context import AppContext
from kastl.errors import NotFoundError
from kastl.hubs import refresh
from kastl.tasks import register_task


@register_task("hubs.refresh_hubs")
async def refresh_hubs(context: AppContext, user_id: UUID) -> None:
    # The user can be deleted while the task is queued.
    with suppress(NotFoundError):
        async with context.create_session() as session:
            await refresh.refresh_hubs(session, user_id)
            await session.commit()


@register_task("hubs.recover_refreshes", interval=timedelta(minutes=1))
async def recover_refreshes(context: AppContext) -> None:
    async with context.create_read_session() as session:
        user_ids = await refresh.list_users_with_unsettled_hubs(session)
    for user_id in user_ids:
        await context.task_queue.send_task("hubs.refresh_hubs", user_id)
