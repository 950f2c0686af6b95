"""Fixtures for an in-process API on a temporary PostgreSQL database."""

import asyncio
from contextlib import AsyncExitStack, aclosing
from dataclasses import replace
from uuid import UUID, uuid4

import httpx2
import pytest
from argon2 import PasswordHasher, profiles
from sqlmodel import SQLModel, select

from dev.api_client import ApiClient
from dev.databases import create_temporary_database
from dev.environment import build_setting_values
from dev.stack import run_fakes
from kastl.accounts.models import User
from kastl.accounts.service import create_user
from kastl.app import create_app
from kastl.auth.models import DeviceSession
from kastl.context import create_context
from kastl.migrations import migrate_database
from kastl.settings import Settings
from kastl.storage.blob_store import BlobStore
from tests.fake_task_queue import FakeTaskQueue


@pytest.fixture(scope="session")
def data_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("data")


@pytest.fixture(scope="session")
def base_settings(data_directory):
    with create_temporary_database() as database_url, run_fakes(data_directory) as fake_values:
        migrate_database(database_url)
        values = build_setting_values(database_url, data_directory) | fake_values
        yield Settings(database_url=database_url, public_url="https://kastl.test", **values)


@pytest.fixture(scope="session")
async def base_context(base_settings):
    async with (
        aclosing(create_context(base_settings)) as context,
        context.notification_listener.run_in_background(),
    ):
        # The listener reports its connection with None. It misses every earlier notification.
        with context.notification_listener.subscribe(uuid4()) as queue:
            await asyncio.wait_for(queue.get(), 60)
        yield context


@pytest.fixture
async def context(base_context, tmp_path):
    """Empty tables and directories. A test may assign to `context.settings`."""
    directories = {name: tmp_path / name for name in ("storage_directory", "temporary_directory")}
    for directory in directories.values():
        directory.mkdir()
    context = replace(
        base_context,
        settings=base_context.settings.model_copy(update=directories),
        blob_store=BlobStore(directories["storage_directory"]),
        task_queue=FakeTaskQueue(),
        background_tasks=set(),
    )
    yield context
    await context.cancel_background_tasks()
    async with context.engine.begin() as connection:
        for table in reversed(SQLModel.metadata.sorted_tables):
            await connection.execute(table.delete())


@pytest.fixture
async def session(context):
    async with context.create_session() as session:
        yield session


@pytest.fixture
def run_tasks(context):
    """`await run_tasks(*task_names)` runs the named periodic tasks and every enqueued task."""

    async def run_tasks(*task_names):
        for task_name in task_names:
            await context.task_queue.send_task(task_name)
        await context.task_queue.run_pending_tasks(context)

    return run_tasks


@pytest.fixture(scope="session")
def base_app(base_context):
    return create_app(base_context)


@pytest.fixture
def app(base_app, context):
    base_app.state.context = context
    return base_app


@pytest.fixture
async def create_anonymous_client(app, context):
    async with AsyncExitStack() as exit_stack:

        async def create_anonymous_client():
            client = ApiClient(
                transport=httpx2.ASGITransport(app), base_url=context.settings.public_url
            )
            return await exit_stack.enter_async_context(client)

        yield create_anonymous_client


@pytest.fixture
async def anonymous_client(create_anonymous_client):
    return await create_anonymous_client()


@pytest.fixture
def password():
    return uuid4().hex


@pytest.fixture
def create_client(context, create_anonymous_client, password):
    """`await create_client(email)` creates a user and returns their signed-in client."""

    async def create_client(email):
        password_hash = PasswordHasher.from_parameters(profiles.CHEAPEST).hash(password)
        async with context.create_session() as session:
            await create_user(
                context, session, email=email, display_name="User", password_hash=password_hash
            )
            await session.commit()
        client = await create_anonymous_client()
        await client.log_in(email, password)
        return client

    return create_client


@pytest.fixture
async def client(create_client):
    return await create_client("user@example.com")


@pytest.fixture
async def other_client(create_client):
    return await create_client("other@example.com")


@pytest.fixture
async def user(context, client):
    """The row of the user of `client`."""
    async with context.create_session() as session:
        return await session.get_one(User, UUID((await client.get_json("/me"))["id"]))


@pytest.fixture
async def device_session_id(context, user):
    async with context.create_session() as session:
        return await session.scalar(
            select(DeviceSession.id).where(DeviceSession.user_id == user.id)
        )
