"""Storage use by kind of file."""

from uuid import UUID

from sqlmodel import case, col, func, select

from kastl.database import DatabaseSession
from kastl.drive.models import DriveItem, SkipReason
from kastl.drive.schemas import StorageUsageResponse


async def compute_storage_usage(session: DatabaseSession, user_id: UUID) -> StorageUsageResponse:
    category = case(
        (col(DriveItem.trashed_at).is_not(None), "trash_bytes"),
        (col(DriveItem.mime_type).startswith("image/"), "photo_bytes"),
        (col(DriveItem.skip_reason) == SkipReason.UNSUPPORTED_TYPE, "other_bytes"),
        else_="document_bytes",
    ).label("category")
    statement = (
        select(category, func.sum(DriveItem.size_bytes))
        .where(DriveItem.user_id == user_id)
        .group_by("category")
    )
    return StorageUsageResponse.model_validate(dict((await session.exec(statement)).all()))
