from uuid import UUID, uuid4

from sqlmodel import select

from kastl.storage.blob_store import BlobId
from kastl.storage.models import BlobDeletion
from kastl.storage.service import schedule_blob_deletion


async def test_undeletable_resource_does_not_block_the_others(context, session, run_tasks):
    user_id, undeletable_id, other_id = uuid4(), UUID(int=1), UUID(int=2)
    context.blob_store.write_blob(BlobId(user_id, other_id, "content"), bytes(32), b"data")
    # `rmtree` fails on a regular file, even for root.
    context.blob_store.get_path(BlobId(user_id, undeletable_id, "content")).parent.touch()
    await schedule_blob_deletion(context.task_queue, session, user_id, [undeletable_id, other_id])
    await session.commit()

    await run_tasks()

    assert list(await session.exec(select(BlobDeletion.resource_id))) == [undeletable_id]
