from datetime import timedelta

from kastl.context import AppContext
from kastl.tasks import register_task
from kastl.uploads import cancellation


@register_task("uploads.expire_uploads", interval=timedelta(hours=1))
async def expire_uploads(context: AppContext) -> None:
    async with context.create_session() as session:
        await cancellation.expire_uploads(context, session)
