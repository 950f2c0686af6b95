"""The API's error codes and the exception that carries them."""

from enum import StrEnum
from typing import Self
from uuid import UUID

from kastl.schemas import ApiModel


class ErrorCode(StrEnum):
    """Machine-readable cause of a failure. The app translates it for the user."""

    status_code: int

    def __new__(cls, value: str, status_code: int = 400) -> Self:
        member = str.__new__(cls, value)
        member._value_ = value
        member.status_code = status_code
        return member

    INVALID_REQUEST = "invalid_request", 422
    NOT_FOUND = "not_found", 404
    REQUEST_TOO_LARGE = "request_too_large", 413
    RANGE_NOT_SATISFIABLE = "range_not_satisfiable", 416
    RATE_LIMITED = "rate_limited", 429
    INTERNAL_ERROR = "internal_error", 500
    SERVICE_UNAVAILABLE = "service_unavailable", 503
    SERVER_STORAGE_FULL = "server_storage_full", 507

    INVALID_TOKEN = "invalid_token", 401
    INVALID_CREDENTIALS = "invalid_credentials", 401
    TWO_FACTOR_REQUIRED = "two_factor_required", 401
    INVALID_CODE = "invalid_code", 401
    CHALLENGE_EXPIRED = "challenge_expired", 401
    INVALID_PASSKEY = "invalid_passkey", 401
    ACCOUNT_DELETED = "account_deleted", 401
    REAUTHENTICATION_FAILED = "reauthentication_failed", 403
    ACCOUNT_LOCKED = "account_locked", 423

    INVALID_NAME = "invalid_name", 422
    NAME_CONFLICT = "name_conflict", 409
    INVALID_MOVE = "invalid_move", 409
    FOLDER_TOO_DEEP = "folder_too_deep", 422
    QUOTA_EXCEEDED = "quota_exceeded", 413
    FILE_TOO_LARGE = "file_too_large", 413
    TOO_MANY_UPLOADS = "too_many_uploads", 429
    UPLOAD_CONFLICT = "upload_conflict", 409
    UPLOAD_INCOMPLETE = "upload_incomplete", 409
    INVALID_PART = "invalid_part", 422
    DIGEST_MISMATCH = "digest_mismatch", 400
    PART_CONFLICT = "part_conflict", 409
    FILE_CORRUPTED = "file_corrupted", 500
    PREVIEW_PENDING = "preview_pending", 409
    PREVIEW_UNAVAILABLE = "preview_unavailable", 422
    INVALID_IMAGE = "invalid_image", 422

    HUB_TOO_LARGE = "hub_too_large", 422
    HUB_NOT_READY = "hub_not_ready", 409
    HUB_REMOVED = "hub_removed", 409
    QUESTION_TOO_LONG = "question_too_long", 422
    TOO_MANY_ATTACHMENTS = "too_many_attachments", 422
    ATTACHMENT_TOO_LARGE = "attachment_too_large", 422
    ATTACHMENT_UNSUPPORTED = "attachment_unsupported", 422
    ATTACHMENT_UNREADABLE = "attachment_unreadable", 422
    ATTACHMENT_MISSING = "attachment_missing", 422
    ANSWER_IN_PROGRESS = "answer_in_progress", 409
    ANSWER_NOT_FINISHED = "answer_not_finished", 409
    ANSWER_INTERRUPTED = "answer_interrupted", 503
    TOO_MANY_ANSWERS = "too_many_answers", 429
    MODEL_UNAVAILABLE = "model_unavailable", 503
    MODEL_FAILED = "model_failed", 502
    CONTEXT_OVERFLOW = "context_overflow", 422
    TOO_MANY_LINKS = "too_many_links", 422


class ErrorResponse(ApiModel):
    model_config = ApiModel.model_config | {"json_schema_serialization_defaults_required": False}

    code: ErrorCode
    message: str
    challenge_token: str | None = None
    excess_page_count: int | None = None
    retry_after_seconds: int | None = None


class ApiError(Exception):
    """A failure that the client is told about. `message` contains no file name or content."""

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        challenge_token: str | None = None,
        excess_page_count: int | None = None,
        retry_after_seconds: int | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.headers = headers or {}
        self.body = ErrorResponse(
            code=code,
            message=message,
            challenge_token=challenge_token,
            excess_page_count=excess_page_count,
            retry_after_seconds=retry_after_seconds,
        )


class NotFoundError(ApiError):
    """The resource does not exist or belongs to another user."""

    def __init__(self, resource_type: str, resource_id: UUID) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{resource_type} id={resource_id} not found")
