"""Folders as ZIP archives that are decrypted and written while they are sent."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from contextlib import closing
from stat import S_IFDIR, S_IFREG

from fastapi.responses import StreamingResponse
from sqlmodel import select
from stream_zip import ZIP_AUTO, MemberFile, stream_zip

from kastl.database import DatabaseSession
from kastl.drive.blobs import CONTENT_BLOB_NAME, unwrap_file_key
from kastl.drive.models import DriveItem, ItemKind
from kastl.drive.queries import match_descendants
from kastl.storage.blob_store import BlobId, BlobStore
from kastl.storage.responses import CHUNK_SIZE_BYTES, build_content_disposition


def build_path_segment(item: DriveItem) -> str:
    # Extractors on Windows treat a backslash as a path separator.
    name = item.name.replace("\\", "\N{FULLWIDTH REVERSE SOLIDUS}")
    return f"{name}/" if item.kind is ItemKind.FOLDER else name


async def load_items_by_path(session: DatabaseSession, folder: DriveItem) -> dict[str, DriveItem]:
    """Return `folder` and its descendants by their path in the archive."""
    children_by_parent_id = defaultdict(list)
    statement = select(DriveItem).where(match_descendants(folder.id))
    # In batches, so that a large folder does not block the event loop.
    async for item in await session.stream_scalars(statement.execution_options(yield_per=500)):
        children_by_parent_id[item.parent_id].append(item)
    items_by_path = {}
    pending_items = [("", folder)]
    while pending_items:
        parent_path, item = pending_items.pop()
        path = parent_path + build_path_segment(item)
        items_by_path[path] = item
        pending_items += [(path, child) for child in children_by_parent_id[item.id]]
    return items_by_path


def read_file_chunks(blob_store: BlobStore, user_key: bytes, file: DriveItem) -> Iterator[bytes]:
    file_key = unwrap_file_key(user_key, file.id, file.wrapped_key)
    blob_id = BlobId(file.user_id, file.id, CONTENT_BLOB_NAME)
    with closing(blob_store.open_blob(blob_id, file_key)) as reader:
        for offset in range(0, reader.size_bytes, CHUNK_SIZE_BYTES):
            yield bytes(
                reader.read_range(offset, min(offset + CHUNK_SIZE_BYTES, reader.size_bytes))
            )


def build_members(
    blob_store: BlobStore, user_key: bytes, items_by_path: dict[str, DriveItem]
) -> Iterator[MemberFile]:
    for path, item in items_by_path.items():
        # Documents and photos are compressed already.
        method = ZIP_AUTO(item.size_bytes, level=0)
        if item.kind is ItemKind.FOLDER:
            yield path, item.modified_at, S_IFDIR | 0o755, method, ()
        else:
            chunks = read_file_chunks(blob_store, user_key, item)
            yield path, item.modified_at, S_IFREG | 0o644, method, chunks


def create_archive_response(members: Iterable[MemberFile], file_name: str) -> StreamingResponse:
    """`members` may block: Starlette iterates a synchronous body in its thread pool."""
    return StreamingResponse(
        stream_zip(members, chunk_size=CHUNK_SIZE_BYTES),
        media_type="application/zip",
        headers={"Content-Disposition": build_content_disposition(file_name)},
    )
