import os
from uuid import UUID, uuid4

import pytest
from sqlmodel import update

from dev.samples.pdfs import build_text_pdf
from kastl.accounts.models import User
from kastl.maintenance.verification import StorageReport, verify_storage
from kastl.storage.blob_store import BlobId


@pytest.fixture
async def file_id(client, run_tasks):
    file = await client.upload_file("a.pdf", build_text_pdf(["The deposit is due."]))
    await run_tasks()
    return UUID(file["id"])


async def test_consistent_storage_has_no_problem(context, file_id):
    assert await verify_storage(context) == StorageReport(file_count=1, problems=[])


@pytest.mark.parametrize("blob_name", ["content", "thumbnail"])
async def test_truncated_blob_is_reported(context, user, file_id, blob_name):
    os.truncate(context.blob_store.get_path(BlobId(user.id, file_id, blob_name)), 100)

    [problem] = (await verify_storage(context)).problems

    assert problem.startswith(f"unreadable resource_id={file_id}")


async def test_missing_file_is_reported(context, user, file_id):
    context.blob_store.delete_resource(user.id, file_id)

    [problem] = (await verify_storage(context)).problems

    assert problem.startswith(f"unreadable resource_id={file_id}")


async def test_orphan_blob_is_reported(context, user):
    orphan_id = uuid4()
    context.blob_store.write_blob(BlobId(user.id, orphan_id, "content"), bytes(32), b"data")

    assert (await verify_storage(context)).problems == [f"orphan resource_id={orphan_id}"]


async def test_wrong_storage_use_is_reported(context, session, user):
    await session.exec(update(User).values(storage_used_bytes=7))
    await session.commit()

    [problem] = (await verify_storage(context)).problems

    assert problem.endswith("storage_used_bytes=7 but file_bytes=0")
