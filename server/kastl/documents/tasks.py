import asyncio
from datetime import timedelta
from uuid import UUID

from kastl.context import AppContext
from kastl.documents.jobs import PROCESS_TASK_NAME, enqueue_stalled_jobs
from kastl.documents.pipeline import run_job
from kastl.documents.programs import delete_abandoned_directories
from kastl.tasks import register_task


@register_task(PROCESS_TASK_NAME)
async def process_file(context: AppContext, file_id: UUID) -> None:
    await run_job(context, file_id)


@register_task("documents.recover_stalled_jobs", interval=timedelta(seconds=30))
async def recover_stalled_jobs(context: AppContext) -> None:
    await asyncio.to_thread(delete_abandoned_directories, context.settings)
    async with context.create_session() as session:
        await enqueue_stalled_jobs(context, session)
        await session.commit()
