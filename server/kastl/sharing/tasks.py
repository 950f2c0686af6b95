from datetime import timedelta

from kastl.context import AppContext
from kastl.sharing import service
from kastl.tasks import register_task


@register_task("sharing.delete_expired_links", interval=timedelta(minutes=15))
async def delete_expired_links(context: AppContext) -> None:
    async with context.create_session() as session:
        await service.delete_expired_links(session)
        await session.commit()
