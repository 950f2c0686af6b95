from datetime import timedelta
from uuid import UUID

from kastl.context import AppContext
from kastl.search import indexing, jobs
from kastl.tasks import register_task


@register_task("search.update_index")
async def update_index(context: AppContext, user_id: UUID) -> None:
    await indexing.update_index(context, user_id)


@register_task("search.recover_index_updates", interval=timedelta(minutes=1))
async def recover_index_updates(context: AppContext) -> None:
    """Replace lost tasks, and start the rebuild after a change of the shard format."""
    async with context.create_read_session() as session:
        user_ids = await jobs.list_users_with_jobs(session)
    for user_id in user_ids:
        await context.task_queue.send_task("search.update_index", user_id)
