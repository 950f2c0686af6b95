"""Conversion of exceptions to `{code, message}` responses."""

import errno
import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from kastl.errors import ApiError, ErrorCode
from kastl.storage.encryption import DecryptionError

logger = logging.getLogger(__name__)

ERROR_CODES_BY_STATUS = {404: ErrorCode.NOT_FOUND, 413: ErrorCode.REQUEST_TOO_LARGE}


def convert_exception(error: Exception) -> ApiError:
    match error:
        case ApiError():
            return error
        case RequestValidationError():
            # The rejected input is left out: it can be a password or a question.
            details = (
                f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}"
                for detail in error.errors()[:5]
            )
            return ApiError(ErrorCode.INVALID_REQUEST, "; ".join(details))
        case HTTPException():
            code = ERROR_CODES_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
            return ApiError(code, error.detail, headers=dict(error.headers or {}))
        case ClientDisconnect():
            return ApiError(ErrorCode.INVALID_REQUEST, "client disconnected during the request")
        case OperationalError() | PoolTimeoutError():
            return ApiError(ErrorCode.SERVICE_UNAVAILABLE, "database is unavailable")
        case DecryptionError():
            return ApiError(ErrorCode.FILE_CORRUPTED, str(error))
        case OSError(errno=errno.ENOSPC | errno.EDQUOT):
            return ApiError(ErrorCode.SERVER_STORAGE_FULL, "storage_directory has no free space")
        case _:
            return ApiError(ErrorCode.INTERNAL_ERROR, "unexpected server error")


async def handle_exception(_request: Request, error: Exception) -> JSONResponse:
    api_error = convert_exception(error)
    status_code = (
        error.status_code if isinstance(error, HTTPException) else api_error.code.status_code
    )
    if status_code >= 500:
        logger.error(
            "request failed: code=%s message=%s", api_error.code, api_error, exc_info=error
        )
    headers = dict(api_error.headers)
    if api_error.body.retry_after_seconds is not None:
        headers["Retry-After"] = str(api_error.body.retry_after_seconds)
    body = api_error.body.model_dump(mode="json", by_alias=True, exclude_none=True)
    return JSONResponse(body, status_code, headers)


def register_error_handlers(app: FastAPI) -> None:
    for error_type in (
        ApiError,
        RequestValidationError,
        HTTPException,
        ClientDisconnect,
        OperationalError,
        PoolTimeoutError,
        DecryptionError,
        OSError,
        Exception,
    ):
        app.add_exception_handler(error_type, handle_exception)
