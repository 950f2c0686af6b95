import asyncio
from datetime import timedelta
from uuid import UUID

from kastl.accounts.models import User
from kastl.context import AppContext
from kastl.maintenance import orphans
from kastl.tasks import register_task

TEMPORARY_FILE_MIN_AGE = timedelta(hours=1)


@register_task("maintenance.delete_temporary_files", interval=timedelta(hours=12))
async def delete_temporary_files(context: AppContext) -> None:
    await asyncio.to_thread(context.blob_store.delete_temporary_files, TEMPORARY_FILE_MIN_AGE)


@register_task("maintenance.delete_if_orphan")
async def delete_if_orphan(context: AppContext, user_id: UUID, resource_id: UUID) -> None:
    """Sent by a writer that lost its database connection, and with it the lock against deletion."""
    async with context.create_session() as session:
        if await session.get(User, user_id) is None:
            await asyncio.to_thread(context.blob_store.delete_user, user_id)
        elif not await orphans.is_referenced(session, resource_id):
            await asyncio.to_thread(context.blob_store.delete_resource, user_id, resource_id)
