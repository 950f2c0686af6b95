from uuid import UUID

from sqlmodel import Field, SQLModel


class BlobDeletion(SQLModel, table=True):
    """A resource whose rows are gone and whose blobs are still to be deleted."""

    __tablename__ = "blob_deletions"

    resource_id: UUID = Field(primary_key=True)
    user_id: UUID
