from datetime import timedelta

from kastl.context import AppContext
from kastl.drive import trash
from kastl.storage.service import delete_scheduled_blobs
from kastl.tasks import register_task


@register_task("drive.purge_expired_trash", interval=timedelta(hours=1))
async def purge_expired_trash(context: AppContext) -> None:
    async with context.create_session() as session:
        await trash.purge_expired_trash(context, session)


@register_task("drive.delete_blobs", interval=timedelta(minutes=1))
async def delete_blobs(context: AppContext) -> None:
    async with context.create_session() as session:
        await delete_scheduled_blobs(session, context.blob_store)
