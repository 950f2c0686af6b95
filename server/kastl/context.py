"""The resources of one API or worker process, and their FastAPI dependencies."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable, Coroutine
from contextlib import aclosing
from dataclasses import dataclass, field
from typing import Annotated, Any, TypeVar

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncEngine

from kastl.database import DatabaseSession, create_database_engine
from kastl.notifications import NotificationListener
from kastl.settings import Settings, decode_secret, load_settings
from kastl.storage.blob_store import BlobStore
from kastl.storage.keyring import Keyring
from kastl.task_queue import TaskQueue

ResultT = TypeVar("ResultT")


@dataclass
class AppContext:
    settings: Settings
    engine: AsyncEngine
    read_engine: AsyncEngine
    keyring: Keyring
    blob_store: BlobStore
    task_queue: TaskQueue
    notification_listener: NotificationListener
    background_tasks: set[asyncio.Task[None]] = field(default_factory=set)

    def create_session(self) -> DatabaseSession:
        return DatabaseSession(self.engine)

    def create_read_session(self) -> DatabaseSession:
        """Return a session without BEGIN and ROLLBACK, for queries that neither write nor lock."""
        return DatabaseSession(self.read_engine)

    def start_background_task(self, coroutine: Coroutine[Any, Any, None]) -> None:
        """Run `coroutine` beyond the current request, until the process shuts down."""
        task = asyncio.create_task(coroutine)
        self.background_tasks.add(task)
        task.add_done_callback(self.background_tasks.discard)

    async def cancel_background_tasks(self) -> None:
        for task in self.background_tasks:
            task.cancel()
        await asyncio.gather(*self.background_tasks, return_exceptions=True)

    async def aclose(self) -> None:
        await self.cancel_background_tasks()
        await self.engine.dispose()
        await self.read_engine.dispose()


def create_context(settings: Settings) -> AppContext:
    previous_master_keys = [decode_secret(key) for key in settings.previous_master_keys]
    return AppContext(
        settings=settings,
        engine=create_database_engine(settings.database_url, is_read_only=False, pool_size=10),
        read_engine=create_database_engine(settings.database_url, is_read_only=True, pool_size=5),
        keyring=Keyring(decode_secret(settings.master_key), previous_master_keys),
        blob_store=BlobStore(settings.storage_directory),
        task_queue=TaskQueue(settings.broker_url),
        notification_listener=NotificationListener(settings.database_url),
    )


def run_with_context(operation: Callable[[AppContext], Awaitable[ResultT]]) -> ResultT:
    """Run one operation of a command with the settings from the environment."""

    async def run_operation() -> ResultT:
        async with aclosing(create_context(load_settings())) as context:
            return await operation(context)

    return asyncio.run(run_operation())


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


ContextDependency = Annotated[AppContext, Depends(get_context)]


async def open_session(context: ContextDependency) -> AsyncIterator[DatabaseSession]:
    async with context.create_session() as session:
        yield session


async def open_read_session(context: ContextDependency) -> AsyncIterator[DatabaseSession]:
    async with context.create_read_session() as session:
        yield session


# scope="function" closes the session before a streamed response starts. A route commits itself.
SessionDependency = Annotated[DatabaseSession, Depends(open_session, scope="function")]
ReadSessionDependency = Annotated[DatabaseSession, Depends(open_read_session, scope="function")]
