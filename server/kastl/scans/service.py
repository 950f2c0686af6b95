from collections.abc import Callable
from functools import partial
from typing import TypeVar

import numpy as np
from anyio import CapacityLimiter, to_thread

from kastl.documents.errors import ProcessingError
from kastl.documents.parser_process import MAX_PROCESS_COUNT, run_parser
from kastl.errors import ApiError, ErrorCode
from kastl.scans import photos
from kastl.scans.geometry import FloatArray, compute_cross_product
from kastl.scans.schemas import PageDetectionResponse

# Each waiting request holds its photo in memory.
MAX_QUEUE_LENGTH = 32
MIN_CROSS_PRODUCT = 1e-4

ResultT = TypeVar("ResultT")

# A limiter of its own keeps waiting scans out of the thread pool that serves downloads.
limiter = CapacityLimiter(MAX_PROCESS_COUNT)


def parse_corners(text: str) -> FloatArray:
    try:
        corners = np.array(text.split(","), np.float64).reshape(4, 2)
    except ValueError:
        raise ApiError(
            ErrorCode.INVALID_REQUEST, "corners must be 8 comma-separated numbers"
        ) from None
    if not ((corners >= 0) & (corners <= 1)).all():
        raise ApiError(ErrorCode.INVALID_REQUEST, "corners has a coordinate outside 0..1")
    sides = np.roll(corners, -1, axis=0) - corners
    if compute_cross_product(sides, np.roll(sides, -1, axis=0)).min() < MIN_CROSS_PRODUCT:
        raise ApiError(ErrorCode.INVALID_REQUEST, "corners must be convex and in clockwise order")
    return corners


async def run_photo_operation(operation: Callable[..., ResultT], *arguments: object) -> ResultT:
    if limiter.statistics().tasks_waiting >= MAX_QUEUE_LENGTH:
        raise ApiError(ErrorCode.RATE_LIMITED, f"scan queue_length reached {MAX_QUEUE_LENGTH}")
    try:
        return await to_thread.run_sync(partial(run_parser, operation, *arguments), limiter=limiter)
    except ProcessingError as error:
        raise ApiError(ErrorCode.INVALID_IMAGE, error.message) from None


async def detect_page(content: bytes) -> PageDetectionResponse:
    corners = await run_photo_operation(photos.detect_corners, content)
    return PageDetectionResponse(
        corners=None if corners is None else [{"x": x, "y": y} for x, y in corners.round(4)]
    )


async def correct_page(content: bytes, corners: FloatArray) -> bytes:
    return await run_photo_operation(photos.render_page, content, corners)
