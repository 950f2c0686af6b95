import asyncio
from unittest.mock import patch

import pytest
from sqlmodel import SQLModel

from dev.account_pages import submit_form
from kastl.auth.models import DeletedAccountToken
from kastl.retention import deletion, tasks
from tests.assertions import assert_error
from tests.auth.browser import receive_mails, sign_in
from tests.auth.flows import (
    EMAIL,
    add_passkey,
    add_totp,
    backdate_rows,
    build_grant,
    load_user,
    lock_password,
    send_login,
    send_refresh,
    verify_passkey,
)

PATH = "/me/deletion-request"
# Their rows are hashes that expire. Separate tests cover them.
ANONYMOUS_TABLE_NAMES = {"deleted_account_tokens", "attempt_counters"}


async def read_stored_data(context):
    async with context.engine.connect() as connection:
        rows_by_table = {
            table.name: sorted(str(tuple(row)) for row in await connection.execute(table.select()))
            for table in SQLModel.metadata.sorted_tables
            if table.name not in ANONYMOUS_TABLE_NAMES
        }
    return rows_by_table, set(context.blob_store.root_directory.rglob("*"))


async def request_with_passkey(context, client, passkey_user):
    verified = await verify_passkey(client, await add_passkey(context, passkey_user))
    return await client.post(PATH, json={"passkey": build_grant(verified)})


async def test_deletion_restores_state_before_account(
    context, create_client, other_client, create_content, password, run_tasks
):
    await create_content(other_client)
    expected = await read_stored_data(context)
    await submit_form(other_client, "/account/register", email=EMAIL)
    client = await create_client(EMAIL)
    await create_content(client)
    await sign_in(client, password)
    await submit_form(client, "/account/forgot-password", email=EMAIL)
    await add_passkey(context, await load_user(context, client))
    await add_totp(context, await load_user(context, client))

    await client.post_json(PATH, password=password)
    await run_tasks()

    assert await read_stored_data(context) == expected


async def test_deletion_removes_attempt_counters_of_email(client, password, run_tasks):
    await client.post_json(PATH, password=password)
    await lock_password(client)

    await run_tasks()

    assert_error(await send_login(client, password), 401, "invalid_credentials")


async def test_request_is_received(client, password):
    await client.post_json(PATH, password=password)

    assert (await client.get_json(PATH))["state"] == "received"


async def test_repeated_request_returns_first_one(client, password):
    first_request = await client.post_json(PATH, password=password)

    assert await client.post_json(PATH, password=password) == first_request


async def test_wrong_password_creates_no_request(client):
    assert_error(
        await client.post(PATH, json={"password": "wrong"}), 403, "reauthentication_failed"
    )
    assert await client.get_json(PATH) is None


async def test_request_requires_credential(client):
    assert_error(await client.post(PATH, json={}), 422, "invalid_request")


async def test_own_passkey_authorizes_request(context, client, user):
    assert (await request_with_passkey(context, client, user)).json()["state"] == "received"


async def test_passkey_of_other_user_is_rejected(context, client, other_client):
    response = await request_with_passkey(context, client, await load_user(context, other_client))

    assert_error(response, 403, "reauthentication_failed")


async def test_started_deletion_is_processing(client, password, run_tasks):
    await client.post_json(PATH, password=password)

    with (
        patch.object(deletion, "delete_user_rows", side_effect=TimeoutError),
        pytest.raises(TimeoutError),
    ):
        await run_tasks()

    assert (await client.get_json(PATH))["state"] == "processing"


async def test_deletion_resumes_after_crash(context, create_client, password, run_tasks):
    expected = await read_stored_data(context)
    client = await create_client(EMAIL)
    await client.upload_file("Notes.bin", b"content")
    await client.post_json(PATH, password=password)
    with (
        patch.object(context.blob_store, "delete_user", side_effect=TimeoutError),
        pytest.raises(TimeoutError),
    ):
        await run_tasks()

    await run_tasks("retention.resume_deletions")

    assert await read_stored_data(context) == expected


async def test_concurrent_runs_mail_one_confirmation(
    context, client, user, password, data_directory, run_tasks
):
    await client.post_json(PATH, password=password, language="de")

    await asyncio.gather(*(tasks.delete_account(context, user.id) for _ in range(3)))

    [mail] = await receive_mails(data_directory, run_tasks)
    assert (mail["To"], mail["Subject"]) == (EMAIL, "Ihre Daten wurden gelöscht")


async def test_refresh_reports_deleted_account(client, password, run_tasks):
    previous_tokens = (await send_login(client, password)).json()
    current_tokens = (await send_refresh(client, previous_tokens)).json()

    await client.post_json(PATH, password=password)
    await run_tasks()

    for tokens in (previous_tokens, current_tokens):
        assert_error(await send_refresh(client, tokens), 401, "account_deleted")


async def test_token_hash_of_deleted_account_expires(context, client, password, run_tasks):
    tokens = (await send_login(client, password)).json()
    await client.post_json(PATH, password=password)
    await run_tasks()
    await backdate_rows(context, DeletedAccountToken)

    await run_tasks("auth.delete_expired_rows")

    assert_error(await send_refresh(client, tokens), 401, "invalid_token")
