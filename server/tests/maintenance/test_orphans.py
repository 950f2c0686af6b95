import os
from uuid import UUID, uuid4

import psycopg
import pytest

from kastl.maintenance.orphans import list_orphan_ids
from kastl.storage.blob_store import BlobId


@pytest.fixture
async def file_id(client):
    return UUID((await client.upload_file("a.bin", b"data"))["id"])


@pytest.fixture
def orphan_id(context, user):
    orphan_id = uuid4()
    context.blob_store.write_blob(BlobId(user.id, orphan_id, "content"), bytes(32), b"data")
    return orphan_id


@pytest.fixture
def temporary_path(context, user, file_id):
    path = context.blob_store.get_path(BlobId(user.id, file_id, f"{uuid4()}.tmp"))
    path.touch()
    return path


async def test_only_orphans_are_deleted(context, file_id, orphan_id):
    context.blob_store.delete_resources(await list_orphan_ids(context))

    assert context.blob_store.list_resource_ids() == {file_id}


async def test_unfinished_upload_is_no_orphan(context, client):
    upload = (await client.create_upload("a.bin", 4)).json()
    await client.upload_part(upload["id"], 0, b"data")

    assert await list_orphan_ids(context) == set()


async def test_task_deletes_resource_only_if_orphan(context, user, run_tasks, file_id, orphan_id):
    for resource_id in (file_id, orphan_id):
        await context.task_queue.send_task("maintenance.delete_if_orphan", user.id, resource_id)

    await run_tasks()

    assert context.blob_store.list_resource_ids() == {file_id}


async def test_old_temporary_file_is_deleted(run_tasks, temporary_path):
    for path in temporary_path.parent.iterdir():
        os.utime(path, (0, 0))

    await run_tasks("maintenance.delete_temporary_files")

    assert [path.name for path in temporary_path.parent.iterdir()] == ["content"]


async def test_temporary_file_of_running_write_is_kept(run_tasks, temporary_path):
    await run_tasks("maintenance.delete_temporary_files")

    assert temporary_path.exists()


async def test_part_written_after_account_deletion_is_deleted(
    monkeypatch, context, client, run_tasks
):
    upload = (await client.create_upload("a.bin", 4)).json()
    write_part = context.blob_store.write_part

    def write_part_after_deletion(*arguments, **options):
        with psycopg.connect(context.settings.database_url, autocommit=True) as connection:
            connection.execute(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                "WHERE datname = current_database() AND state = 'idle in transaction'"
            )
            connection.execute("DELETE FROM users")
        write_part(*arguments, **options)

    monkeypatch.setattr(context.blob_store, "write_part", write_part_after_deletion)

    await client.upload_part(upload["id"], 0, b"data")
    assert context.blob_store.list_resource_ids()
    await run_tasks()

    assert list(context.blob_store.root_directory.iterdir()) == []
