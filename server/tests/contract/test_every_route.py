from collections import defaultdict
from uuid import uuid4

import pytest

from dev.chat_client import ask_question
from dev.samples.pdfs import build_text_pdf
from tests.assertions import assert_error
from tests.contract.operations import OPERATIONS

PRIVATE_OPERATIONS = [
    operation
    for operation in OPERATIONS
    if not operation.path.startswith(("/auth/", "/health", "/hosting", "/ready"))
]
INVALID_VALUES = [
    None,
    "",
    "\x00",
    "\ud800",
    "' OR 1=1 --%",
    "x" * 20_000,
    -1,
    2**70,
    1.5,
    [[]],
    {"a": {}},
]


async def create_resources(client, run_tasks):
    """Return an id of the user of `client` for each name under which the API takes one."""
    folder = await client.create_folder("Contracts")
    file = await client.upload_file(
        "a.pdf", build_text_pdf(["The deposit is 8,400 euros."]), folder["id"]
    )
    hub = await client.post_json("/hubs", folderId=folder["id"])
    await run_tasks()
    chat = await client.post_json("/chats")
    answer = await ask_question(
        client, chat["id"], "How high is the deposit?", attachmentFileIds=[file["id"]]
    )
    link = await client.post_json("/share-links", targetType="file", targetId=file["id"])
    trashed_folder = await client.create_folder("Old")
    await client.delete(f"/folders/{trashed_folder['id']}")
    upload = (await client.create_upload("b.bin", 2)).json()
    return {
        "attachment_file_ids": [file["id"]],
        "chat_id": chat["id"],
        "citation_id": answer["citations"][0]["id"],
        "file_id": file["id"],
        "folder_id": folder["id"],
        "hub_id": hub["id"],
        "item_id": trashed_folder["id"],
        "link_id": link["id"],
        "message_id": answer["id"],
        "parent_id": client.root_folder_id,
        "target_id": file["id"],
        "upload_id": upload["id"],
        "upload_ids": upload["id"],
    }


@pytest.mark.parametrize("operation", PRIVATE_OPERATIONS, ids=str)
async def test_route_rejects_missing_token(anonymous_client, operation):
    response = await operation.send_request(
        anonymous_client, operation.build_valid_values(defaultdict(lambda: str(uuid4())))
    )

    assert_error(response, 401, "invalid_token")


async def test_every_id_of_another_user_is_not_found(client, other_client, run_tasks):
    own_ids = await create_resources(client, run_tasks)
    other_ids = await create_resources(other_client, run_tasks)
    accepted_inputs = {}

    for operation in PRIVATE_OPERATIONS:
        for key, other_value in operation.build_valid_values(other_ids).items():
            if other_value in other_ids.values():
                response = await operation.send_request(
                    client, operation.build_valid_values(own_ids) | {key: other_value}
                )
                if response.status_code != 404:
                    accepted_inputs[f"{operation} {key[1]}"] = response.json()

    # A filter matches nothing instead of failing.
    empty_page = {"items": [], "nextCursor": None}
    assert accepted_inputs == {
        "get /chats hubId": empty_page,
        "get /share-links targetId": empty_page,
    }


async def test_no_invalid_input_causes_server_error(client, run_tasks):
    resource_ids = await create_resources(client, run_tasks)
    failures = []

    # Deletions come last, so that the other routes find their resources.
    for operation in sorted(OPERATIONS, key=lambda operation: operation.method == "delete"):
        for key in operation.list_inputs():
            for value in INVALID_VALUES:
                response = await operation.send_request(
                    client, operation.build_valid_values(resource_ids) | {key: value}
                )
                if response.is_server_error:
                    failures.append(f"{operation} {key}={value!a:.20}")

    assert failures == []


async def test_oversized_json_body_is_refused(client):
    response = await client.post("/folders", json={"name": "x" * 300_000})

    assert_error(response, 413, "request_too_large")


async def test_deeply_nested_json_body_is_refused(client):
    response = await client.post(
        "/folders", content="[" * 100_000, headers={"Content-Type": "application/json"}
    )

    assert response.json()["code"] == "invalid_request"
