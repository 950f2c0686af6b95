from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel


class IndexShard(SQLModel, table=True):
    """A stored shard. Its blob never changes: a merge or a purge replaces the shard."""

    __tablename__ = "index_shards"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    # Null when the blob is missing or corrupted.
    format_version: int | None
    size_bytes: int


class IndexEntry(SQLModel, table=True):
    """The position of a file in a shard."""

    __tablename__ = "index_entries"

    shard_id: UUID = Field(foreign_key="index_shards.id", ondelete="CASCADE", primary_key=True)
    file_index: int = Field(primary_key=True)
    # Null after the file is purged or indexed again, until the shard is rebuilt without it.
    file_id: UUID | None = Field(foreign_key="drive_items.id", ondelete="SET NULL", unique=True)
