from enum import StrEnum
from uuid import UUID

from kastl.schemas import ApiModel


class EventType(StrEnum):
    # The first event of a stream. Repeated when events were lost: the client reloads its state.
    CONNECTED = "connected"
    ACCOUNT_CHANGED = "account_changed"
    # The folder itself or the list of its direct children changed.
    FOLDER_CHANGED = "folder_changed"
    FILE_CHANGED = "file_changed"
    TRASH_CHANGED = "trash_changed"
    HUB_CHANGED = "hub_changed"
    CHAT_CHANGED = "chat_changed"
    SHARE_LINK_CHANGED = "share_link_changed"
    # The remaining types are worth a notification. Their id is that of a hub, a chat and a file.
    HUB_READY = "hub_ready"
    ANSWER_READY = "answer_ready"
    OCR_DONE = "ocr_done"


class LiveEvent(ApiModel):
    type: EventType
    id: UUID
