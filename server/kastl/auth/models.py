from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from kastl.columns import get_current_time


class DeviceSession(SQLModel, table=True):
    """One sign-in of the app. Deleting the row invalidates its tokens at once."""

    __tablename__ = "device_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    refresh_token_hash: bytes = Field(unique=True)
    created_at: datetime = Field(default_factory=get_current_time)
    expires_at: datetime
