import mimetypes

from kastl.accounts.models import User
from kastl.context import AppContext
from kastl.database import DatabaseSession
from kastl.drive.models import DriveItem, IndexState, PreviewState


async def schedule_processing(
    context: AppContext, session: DatabaseSession, user: User, file: DriveItem
) -> None:
    """Set the type and the initial states of a new file, in the transaction that inserts it."""
    file.mime_type = mimetypes.guess_type(file.name)[0] or "application/octet-stream"
    file.index_state = IndexState.PENDING
    file.preview_state = PreviewState.PENDING
