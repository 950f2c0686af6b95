"""Starting uploads: the checks that precede the first byte, and the reservation of quota."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import bindparam
from sqlmodel import func, select

from kastl.accounts.models import User
from kastl.accounts.service import lock_user, unwrap_user_key
from kastl.context import AppContext
from kastl.database import DatabaseSession
from kastl.drive.blobs import generate_wrapped_file_key
from kastl.drive.models import DriveItem, ItemKind
from kastl.drive.names import compute_name_key, normalize_name
from kastl.drive.queries import load_items
from kastl.drive.schemas import ConflictStrategy
from kastl.drive.service import NameSlot, find_free_slots, get_destination_id
from kastl.errors import ApiError, ErrorCode, NotFoundError
from kastl.uploads.models import Upload
from kastl.uploads.queries import find_upload_states
from kastl.uploads.results import UploadResults
from kastl.uploads.schemas import CreateUploadRequest, UploadResponse

# 5 GiB, which admits every file that any operating system displays as 5 GB.
MAX_FILE_SIZE_BYTES = 5 * 1024**3
MAX_OPEN_UPLOAD_COUNT = 2_000

RESERVATIONS_QUERY = select(func.count(), func.coalesce(func.sum(Upload.size_bytes), 0)).where(
    Upload.user_id == bindparam("user_id")
)


@dataclass
class Quota:
    upload_count: int
    free_bytes: int

    def validate_reservation(self, size_bytes: int) -> None:
        if self.upload_count >= MAX_OPEN_UPLOAD_COUNT:
            message = f"upload_count={self.upload_count} is at the limit"
            raise ApiError(ErrorCode.TOO_MANY_UPLOADS, message)
        if size_bytes > self.free_bytes:
            message = f"size_bytes={size_bytes} exceeds free_bytes={self.free_bytes}"
            raise ApiError(ErrorCode.QUOTA_EXCEEDED, message)

    def reserve_bytes(self, size_bytes: int) -> None:
        self.upload_count += 1
        self.free_bytes -= size_bytes


async def load_quota(session: DatabaseSession, locked_user: User) -> Quota:
    result = await session.exec(RESERVATIONS_QUERY, params={"user_id": locked_user.id})
    upload_count, reserved_bytes = result.one()
    used_bytes = locked_user.storage_used_bytes + reserved_bytes
    return Quota(upload_count, locked_user.storage_quota_bytes - used_bytes)


def validate_request(request: CreateUploadRequest, state: UploadResponse | None) -> None:
    if request.size_bytes > MAX_FILE_SIZE_BYTES:
        message = f"size_bytes={request.size_bytes} exceeds {MAX_FILE_SIZE_BYTES}"
        raise ApiError(ErrorCode.FILE_TOO_LARGE, message)
    if state and state.size_bytes != request.size_bytes:
        message = f"upload id={request.id} exists with size_bytes={state.size_bytes}"
        raise ApiError(ErrorCode.UPLOAD_CONFLICT, message)


def get_target_folder(folders: dict[UUID, DriveItem], folder_id: UUID) -> DriveItem:
    """The folder can be in the trash."""
    folder = folders.get(folder_id)
    if folder is None or folder.kind is not ItemKind.FOLDER:
        raise NotFoundError("folder", folder_id)
    return folder


async def create_uploads(
    context: AppContext,
    session: DatabaseSession,
    user_id: UUID,
    requests: Sequence[CreateUploadRequest],
) -> UploadResults[UploadResponse]:
    """Return the state of each new or existing upload. Quota is reserved in order."""
    user = await lock_user(session, user_id)
    states = await find_upload_states(session, user_id, [request.id for request in requests])
    folders = await load_items(session, user_id, [request.folder_id for request in requests])
    results = UploadResults(states)

    candidates: list[tuple[CreateUploadRequest, str, NameSlot]] = []
    for request in requests:
        with results.record_error(request.id):
            name = normalize_name(request.name)
            validate_request(request, states.get(request.id))
            if request.id not in states:
                parent_id = get_destination_id(user, get_target_folder(folders, request.folder_id))
                candidates.append((request, name, (parent_id, compute_name_key(name))))

    quota = await load_quota(session, user)
    free_slots = await find_free_slots(session, [slot for _, _, slot in candidates])
    user_key = unwrap_user_key(context, user)
    for request, name, slot in candidates:
        with results.record_error(request.id):
            quota.validate_reservation(request.size_bytes)
            # Reports a conflict before any byte is sent. The final name is chosen on completion.
            if slot not in free_slots and request.conflict_strategy is ConflictStrategy.FAIL:
                raise ApiError(ErrorCode.NAME_CONFLICT, f"name exists in folder id={slot[0]}")
            quota.reserve_bytes(request.size_bytes)
            file_id = uuid4()
            session.add(
                Upload(
                    file_id=file_id,
                    user_id=user_id,
                    client_id=request.id,
                    folder_id=request.folder_id,
                    name=name,
                    size_bytes=request.size_bytes,
                    wrapped_key=generate_wrapped_file_key(user_key, file_id),
                )
            )
            results.values[request.id] = UploadResponse(
                id=request.id, size_bytes=request.size_bytes, received_part_indexes=[]
            )
    return results
