import asyncio
from unittest.mock import AsyncMock
from uuid import UUID

import pytest
from sqlmodel import select

from dev.samples.pdfs import build_text_pdf
from kastl.accounts.service import lock_user, unwrap_user_key
from kastl.documents import pipeline
from kastl.documents.derived_blobs import TEXT_BLOB_NAME
from kastl.drive.models import DriveItem, IndexState
from kastl.search import indexing, jobs
from kastl.search.models import IndexShard
from kastl.search.shard_store import SHARD_BLOB_NAME, get_shard_blob_id
from kastl.storage.blob_store import BlobId
from tests.assertions import assert_error


def list_shard_paths(context):
    return list(context.blob_store.root_directory.rglob(SHARD_BLOB_NAME))


def decrypt_all_shards(context, user):
    user_key = unwrap_user_key(context, user)
    return b"".join(
        context.blob_store.read_blob(get_shard_blob_id(user.id, UUID(path.parent.name)), user_key)
        for path in list_shard_paths(context)
    )


async def purge_file(client, file):
    await client.delete(f"/files/{file['id']}")
    await client.delete(f"/trash/{file['id']}")


@pytest.fixture
async def unindexed_file(client, context, monkeypatch):
    """A file whose text is stored and whose indexing task is lost."""
    file = await client.upload_file("lease.pdf", build_text_pdf(["The deposit is 900."]))
    monkeypatch.setattr(pipeline, "run_task", AsyncMock())
    await pipeline.run_job(context, UUID(file["id"]))
    context.task_queue.pending_tasks.clear()
    return file


async def test_searchable_file_has_index_state_done(client, index_pdf):
    file = await index_pdf("lease.pdf", "The deposit is 900.")

    assert (await client.get_json(f"/files/{file['id']}"))["indexState"] == "done"


async def test_file_without_text_does_not_break_search(index_pdf, search_pages):
    await index_pdf("blank.pdf", "")

    assert await search_pages("deposit") == []


async def test_stored_shard_is_encrypted(context, user, index_pdf):
    await index_pdf("lease.pdf", "The deposit is 900.")

    [path] = list_shard_paths(context)

    assert b"deposit" in decrypt_all_shards(context, user)
    assert b"deposit" not in path.read_bytes()


async def test_files_added_one_by_one_share_a_shard(context, index_pdf, search_pages):
    for name in ("a.pdf", "b.pdf", "c.pdf"):
        await index_pdf(name, "Cover", "The deposit is 900.")

    assert len(list_shard_paths(context)) == 1
    assert await search_pages("deposit") == [("a.pdf", 2), ("b.pdf", 2), ("c.pdf", 2)]


async def test_new_file_joins_a_small_shard_in_one_write(index_pdf, monkeypatch):
    await index_pdf("a.pdf", "The deposit is 900.")
    insert_shard = AsyncMock(wraps=indexing.insert_shard)
    monkeypatch.setattr(indexing, "insert_shard", insert_shard)

    await index_pdf("b.pdf", "The rent is 300.")

    assert insert_shard.await_count == 1


async def test_similar_shards_of_many_files_are_merged(client, context, run_tasks):
    for batch_name in ("a", "b"):
        for index in range(jobs.MAX_EXTENDED_FILE_COUNT + 1):
            await client.upload_file(f"{batch_name}{index}.pdf", build_text_pdf(["Deposit"]))
        await run_tasks()

    assert len(list_shard_paths(context)) == 1


async def test_single_file_is_indexed_without_a_further_task(client, context, search_pages):
    file = await client.upload_file("lease.pdf", build_text_pdf(["The deposit is 900."]))

    await pipeline.run_job(context, UUID(file["id"]))

    assert await search_pages("deposit") == [("lease.pdf", 1)]


async def test_purged_text_is_in_no_shard(client, context, user, index_pdf, run_tasks):
    await index_pdf("invoice.pdf", "The total is 40.")
    file = await index_pdf("lease.pdf", "The deposit is 900.")

    await purge_file(client, file)
    await run_tasks()

    plaintext = decrypt_all_shards(context, user)
    assert b"deposit" not in plaintext
    assert b"total" in plaintext


async def test_file_purged_during_its_job_leaves_no_shard(
    client, context, user, unindexed_file, run_tasks
):
    job = await jobs.find_next_job(context, user.id)
    await purge_file(client, unindexed_file)

    await indexing.run_job(context, user, job)
    await run_tasks()

    assert list_shard_paths(context) == []


async def test_failure_after_the_blob_write_leaves_no_orphan(
    context, user, unindexed_file, run_tasks, monkeypatch
):
    async def raise_connection_error(*_arguments):
        raise ConnectionError

    monkeypatch.setattr(indexing, "insert_entries", raise_connection_error)
    with pytest.raises(ConnectionError):
        await indexing.update_index(context, user.id)
    assert list_shard_paths(context)

    await run_tasks("drive.delete_blobs")

    assert list_shard_paths(context) == []


async def test_job_writes_no_blob_after_its_scheduled_deletion_ran(
    context, user, unindexed_file, run_tasks, monkeypatch
):
    async def delete_blobs_and_lock_user(session, user_id):
        await run_tasks("drive.delete_blobs")
        return await lock_user(session, user_id)

    monkeypatch.setattr(indexing, "lock_user", delete_blobs_and_lock_user)

    await indexing.run_job(context, user, await jobs.find_next_job(context, user.id))

    assert list_shard_paths(context) == []


async def test_lost_task_is_recovered(unindexed_file, run_tasks, search_pages):
    await run_tasks("search.recover_index_updates")

    assert await search_pages("deposit") == [("lease.pdf", 1)]


async def test_concurrent_tasks_write_one_shard(context, user, unindexed_file):
    await asyncio.gather(*(indexing.update_index(context, user.id) for _ in range(3)))

    assert len(list_shard_paths(context)) == 1


async def test_indexing_a_file_again_replaces_its_pages(
    session, index_pdf, run_tasks, search_pages
):
    file = await index_pdf("lease.pdf", "The deposit is 900.")
    (await session.get_one(DriveItem, UUID(file["id"]))).index_state = IndexState.PENDING
    await session.commit()

    await run_tasks("search.recover_index_updates")

    assert await search_pages("deposit") == [("lease.pdf", 1)]


async def test_file_with_corrupted_text_is_skipped(client, context, user, unindexed_file):
    blob_id = BlobId(user.id, UUID(unindexed_file["id"]), TEXT_BLOB_NAME)
    context.blob_store.get_path(blob_id).write_bytes(bytes(100))

    await indexing.update_index(context, user.id)

    file = await client.get_json(f"/files/{unindexed_file['id']}")
    assert (file["indexState"], file["skipReason"]) == ("skipped", "processing_failed")


async def test_corrupted_shard_is_rebuilt(client, context, index_pdf, run_tasks, search_pages):
    await index_pdf("lease.pdf", "The deposit is 900.")
    [path] = list_shard_paths(context)
    path.write_bytes(bytes(100))
    assert_error(await client.get("/search?query=deposit"), 503, "service_unavailable")

    await run_tasks()

    assert await search_pages("deposit") == [("lease.pdf", 1)]


async def test_shard_of_another_format_version_is_rebuilt(session, index_pdf, run_tasks):
    await index_pdf("lease.pdf", "The deposit is 900.")
    outdated_shard = (await session.exec(select(IndexShard))).one()
    outdated_shard.format_version -= 1
    await session.commit()

    await run_tasks("search.recover_index_updates")

    assert (await session.exec(select(IndexShard.id))).one() != outdated_shard.id
