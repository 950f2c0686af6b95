"""An API client for the seed, the tests and the benchmarks."""

import asyncio
import base64
import hashlib
from collections.abc import Callable
from typing import Any
from uuid import uuid4

import httpx2

from kastl.uploads.schemas import PART_SIZE_BYTES

JsonObject = dict[str, Any]

POLL_INTERVAL_SECONDS = 0.1


def parse_json_response(response: httpx2.Response) -> JsonObject:
    if response.is_error:
        request = response.request
        raise RuntimeError(
            f"{request.method} {request.url.path}: {response.status_code} {response.text}"
        )
    body: JsonObject = response.json() if response.content else {}
    return body


def build_content_digest(data: bytes | memoryview) -> str:
    return f"sha-256=:{base64.b64encode(hashlib.sha256(data).digest()).decode()}:"


def build_upload_request(folder_id: str, name: str, size_bytes: int) -> JsonObject:
    return {"id": str(uuid4()), "folderId": folder_id, "name": name, "sizeBytes": size_bytes}


class ApiClient(httpx2.AsyncClient):
    """An HTTP client with shortcuts. Those that return JSON raise on an error response."""

    root_folder_id: str

    async def get_json(self, path: str, **params: str | int) -> JsonObject:
        return parse_json_response(await self.get(path, params=params))

    async def post_json(self, path: str, **body: object) -> JsonObject:
        return parse_json_response(await self.post(path, json=body))

    async def patch_json(self, path: str, **body: object) -> JsonObject:
        return parse_json_response(await self.patch(path, json=body))

    async def log_in(self, email: str, password: str) -> None:
        tokens = await self.post_json("/auth/login", email=email, password=password)
        self.headers["Authorization"] = f"Bearer {tokens['accessToken']}"
        self.root_folder_id = (await self.get_json("/me"))["rootFolderId"]

    async def log_in_to_new_account(self) -> JsonObject:
        """Create an account through the development API and return its credentials."""
        account = await self.post_json("/dev/accounts")
        await self.log_in(account["email"], account["password"])
        return account

    async def create_folder(self, name: str, parent_id: str | None = None) -> JsonObject:
        return await self.post_json(
            "/folders", name=name, parentId=parent_id or self.root_folder_id
        )

    async def list_names(self, folder_id: str | None = None, **params: str | int) -> list[str]:
        page = await self.get_json(f"/folders/{folder_id or self.root_folder_id}/items", **params)
        return [item["name"] for item in page["items"]]

    async def create_upload(self, name: str, size_bytes: int, **fields: object) -> httpx2.Response:
        body = build_upload_request(self.root_folder_id, name, size_bytes)
        return await self.post("/uploads", json=body | fields)

    async def upload_part(self, upload_id: str, part_index: int, data: bytes) -> httpx2.Response:
        headers = {"Content-Digest": build_content_digest(data)}
        return await self.put(
            f"/uploads/{upload_id}/parts/{part_index}", content=data, headers=headers
        )

    async def upload_batch_parts(self, upload_ids: list[str], data: bytes) -> httpx2.Response:
        return await self.put(
            "/upload-batches/parts",
            params={"uploadIds": upload_ids},
            content=data,
            headers={"Content-Digest": build_content_digest(data)},
        )

    async def upload_file(
        self, name: str, content: bytes, folder_id: str | None = None
    ) -> JsonObject:
        response = await self.create_upload(
            name, len(content), folderId=folder_id or self.root_folder_id
        )
        upload_id = parse_json_response(response)["id"]
        for part_index, offset in enumerate(range(0, len(content), PART_SIZE_BYTES)):
            part = content[offset : offset + PART_SIZE_BYTES]
            parse_json_response(await self.upload_part(upload_id, part_index, part))
        return await self.post_json(f"/uploads/{upload_id}/complete")

    async def upload_batch(self, contents: dict[str, bytes], folder_id: str) -> list[JsonObject]:
        """Return the files in the order of `contents`, which maps names to bytes."""
        requests = [
            build_upload_request(folder_id, name, len(data)) for name, data in contents.items()
        ]
        upload_ids = [request["id"] for request in requests]
        await self.post_json("/upload-batches", uploads=requests)
        parse_json_response(await self.upload_batch_parts(upload_ids, b"".join(contents.values())))
        body = await self.post_json("/upload-batches/complete", ids=upload_ids)
        return [body["filesByUploadId"][upload_id] for upload_id in upload_ids]

    async def wait_until(
        self, path: str, predicate: Callable[[JsonObject], bool], timeout_seconds: float = 300
    ) -> JsonObject:
        """Poll `path` until its body satisfies `predicate`."""
        async with asyncio.timeout(timeout_seconds):
            while True:
                body = await self.get_json(path)
                if predicate(body):
                    return body
                await asyncio.sleep(POLL_INTERVAL_SECONDS)
