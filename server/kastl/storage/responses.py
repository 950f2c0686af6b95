"""HTTP responses that decrypt a blob while it is sent, with support for one Range."""

import asyncio
import re
from collections.abc import AsyncGenerator, AsyncIterator
from contextlib import closing
from typing import Any, Literal
from urllib.parse import quote

from fastapi import Request, Response
from fastapi.responses import StreamingResponse

from kastl.errors import ApiError, ErrorCode
from kastl.storage.blob_store import BlobReader

RANGE_PATTERN = re.compile(r"bytes=([0-9]{0,19})-([0-9]{0,19})")

BINARY_BODY = {
    "content": {"application/octet-stream": {"schema": {"type": "string", "format": "binary"}}}
}
# The `responses` argument of a route that returns bytes.
BINARY_RESPONSES: dict[int | str, dict[str, Any]] = {200: BINARY_BODY}
# The `openapi_extra` argument of a route that reads a raw body.
BINARY_REQUEST = {"requestBody": BINARY_BODY}


def parse_range_header(range_header: str, size_bytes: int) -> range | None:
    """Return the requested offsets, or None for a header that RFC 9110 allows to be ignored."""
    match = RANGE_PATTERN.fullmatch(range_header)
    if match is None or not any(match.groups()):
        return None
    first, last = match.groups()
    if first:
        offsets = range(int(first), min(int(last) + 1, size_bytes) if last else size_bytes)
    else:
        offsets = range(max(size_bytes - int(last), 0), size_bytes)
    if not offsets:
        raise ApiError(
            ErrorCode.RANGE_NOT_SATISFIABLE,
            f"range {range_header} selects no byte of size_bytes={size_bytes}",
            headers={"Content-Range": f"bytes */{size_bytes}"},
        )
    return offsets


def build_content_disposition(
    file_name: str, disposition: Literal["attachment", "inline"] = "attachment"
) -> str:
    return f"{disposition}; filename*=UTF-8''{quote(file_name, safe='')}"


async def stream_blob(reader: BlobReader, offsets: range) -> AsyncGenerator[memoryview, None]:
    """Yield the plaintext at `offsets` in at least one chunk, then close `reader`."""
    with closing(reader):
        chunks = reader.read_chunks(offsets)
        while (chunk := await asyncio.to_thread(next, chunks, None)) is not None:
            yield chunk


async def create_blob_response(
    request: Request,
    reader: BlobReader,
    *,
    media_type: str,
    file_name: str,
    disposition: Literal["attachment", "inline"] = "attachment",
) -> Response:
    """Take ownership of `reader`. A corrupt first chunk raises, a later one aborts the body."""
    try:
        requested_offsets = parse_range_header(request.headers.get("Range", ""), reader.size_bytes)
    except ApiError:
        reader.close()
        raise
    offsets = requested_offsets or range(reader.size_bytes)
    headers = {
        "Accept-Ranges": "bytes",
        "Content-Disposition": build_content_disposition(file_name, disposition),
        "Content-Length": str(len(offsets)),
        "Content-Security-Policy": "default-src 'none'; sandbox",
        "Content-Type": media_type,
    }
    if requested_offsets:
        headers["Content-Range"] = f"bytes {offsets.start}-{offsets.stop - 1}/{reader.size_bytes}"
    chunks = stream_blob(reader, offsets)
    first_chunk = await anext(chunks)
    status_code = 206 if requested_offsets else 200
    if len(first_chunk) == len(offsets):
        await chunks.aclose()
        return Response(first_chunk, status_code, headers)

    async def stream_body() -> AsyncIterator[memoryview]:
        yield first_chunk
        async for chunk in chunks:
            yield chunk

    return StreamingResponse(stream_body(), status_code, headers)
