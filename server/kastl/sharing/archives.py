"""Folders as ZIP archives that are decrypted and written while they are sent."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from contextlib import closing
from datetime import datetime
from stat import S_IFDIR, S_IFREG
from typing import NamedTuple
from uuid import UUID

from fastapi.responses import StreamingResponse
from sqlalchemy import ColumnElement, select
from stream_zip import ZIP_AUTO, MemberFile, stream_zip

from kastl.database import DatabaseSession
from kastl.drive.blobs import CONTENT_BLOB_NAME, unwrap_file_key
from kastl.drive.models import DriveItem, ItemKind
from kastl.storage.blob_store import CHUNK_SIZE_BYTES, BlobId, BlobStore
from kastl.storage.responses import build_content_disposition

# Documents and photos are compressed already. Each call of ZIP_AUTO defines a class, which takes
# longer than writing a small member, so the members share these two.
MAX_ZIP32_SIZE_BYTES = 2**31
ZIP32_METHOD = ZIP_AUTO(MAX_ZIP32_SIZE_BYTES, level=0)
ZIP64_METHOD = ZIP_AUTO(2**32, level=0)


class ArchiveItem(NamedTuple):
    """The required columns of a DriveItem, which load many times faster than the model."""

    id: UUID
    user_id: UUID
    parent_id: UUID | None
    kind: ItemKind
    name: str
    size_bytes: int
    modified_at: datetime
    wrapped_key: bytes


ChildrenByParentId = defaultdict[UUID | None, list[ArchiveItem]]


def build_path_segment(item: ArchiveItem) -> str:
    # Extractors on Windows treat a backslash as a path separator.
    name = item.name.replace("\\", "\N{FULLWIDTH REVERSE SOLIDUS}")
    return f"{name}/" if item.kind is ItemKind.FOLDER else name


async def load_tree(session: DatabaseSession, condition: ColumnElement[bool]) -> ChildrenByParentId:
    tree: ChildrenByParentId = defaultdict(list)
    statement = select(*(getattr(DriveItem, name) for name in ArchiveItem._fields)).where(condition)
    # In batches, so that a large folder does not block the event loop.
    result = await session.stream(statement.execution_options(yield_per=1_000))
    async for rows in result.partitions():
        for item in map(ArchiveItem._make, rows):
            tree[item.parent_id].append(item)
    return tree


def walk_tree(
    tree: ChildrenByParentId, root: ArchiveItem, path_prefix: str = ""
) -> Iterator[tuple[str, ArchiveItem]]:
    """Yield `root` and its descendants with their paths in the archive."""
    path = path_prefix + build_path_segment(root)
    yield path, root
    for child in tree.get(root.id, ()):
        yield from walk_tree(tree, child, path)


def read_file_chunks(blob_store: BlobStore, user_key: bytes, file: ArchiveItem) -> Iterator[bytes]:
    file_key = unwrap_file_key(user_key, file.id, file.wrapped_key)
    blob_id = BlobId(file.user_id, file.id, CONTENT_BLOB_NAME)
    with closing(blob_store.open_blob(blob_id, file_key)) as reader:
        yield from map(bytes, reader.read_chunks(range(reader.size_bytes)))


def build_members(
    blob_store: BlobStore, user_key: bytes, entries: Iterable[tuple[str, ArchiveItem]]
) -> Iterator[MemberFile]:
    for path, item in entries:
        method = ZIP32_METHOD if item.size_bytes <= MAX_ZIP32_SIZE_BYTES else ZIP64_METHOD
        if item.kind is ItemKind.FOLDER:
            yield path, item.modified_at, S_IFDIR | 0o755, method, ()
        else:
            chunks = read_file_chunks(blob_store, user_key, item)
            yield path, item.modified_at, S_IFREG | 0o644, method, chunks


def join_small_chunks(chunks: Iterable[bytes]) -> Iterator[bytes]:
    """`stream_zip` ends a chunk at every member, and each chunk costs a thread switch."""
    buffer = bytearray()
    for chunk in chunks:
        buffer += chunk
        if len(buffer) >= CHUNK_SIZE_BYTES:
            yield bytes(buffer)
            buffer.clear()
    yield bytes(buffer)


def create_archive_response(members: Iterable[MemberFile], file_name: str) -> StreamingResponse:
    """`members` may block: Starlette iterates a synchronous body in its thread pool."""
    return StreamingResponse(
        join_small_chunks(stream_zip(members, chunk_size=CHUNK_SIZE_BYTES)),
        media_type="application/zip",
        headers={"Content-Disposition": build_content_disposition(file_name)},
    )
