import asyncio
from dataclasses import replace

import pytest

from kastl.auth import passwords
from kastl.auth.models import AttemptCounter
from tests.assertions import assert_error
from tests.auth.flows import EMAIL, backdate_rows, lock_password, send_login

pytestmark = pytest.mark.usefixtures("user")


@pytest.fixture
def low_client_limit(monkeypatch):
    limit = replace(passwords.CLIENT_PASSWORD_LIMIT, max_attempt_count=2)
    monkeypatch.setattr(passwords, "CLIENT_PASSWORD_LIMIT", limit)


async def test_email_ignores_case_and_surrounding_spaces(anonymous_client, password):
    response = await send_login(anonymous_client, password, " User@Example.COM ")

    assert response.status_code == 200


async def test_unknown_email_fails_like_wrong_password(anonymous_client):
    known = await send_login(anonymous_client, "wrong")
    unknown = await send_login(anonymous_client, "wrong", "unknown@example.com")

    assert_error(known, 401, "invalid_credentials")
    assert unknown.content == known.content


@pytest.mark.parametrize("email", [EMAIL, "unknown@example.com"])
async def test_five_wrong_passwords_lock_email(anonymous_client, password, email):
    await lock_password(anonymous_client, email)

    response = await send_login(anonymous_client, password, email.upper())

    assert_error(response, 423, "account_locked")
    assert 840 < response.json()["retryAfterSeconds"] <= 900


async def test_parallel_attempts_cannot_exceed_limit(anonymous_client):
    responses = await asyncio.gather(*(send_login(anonymous_client, "wrong") for _ in range(20)))

    assert sorted(response.status_code for response in responses) == [401] * 5 + [423] * 15


async def test_lockout_expires(context, anonymous_client, password):
    await lock_password(anonymous_client)
    await backdate_rows(context, AttemptCounter)

    assert (await send_login(anonymous_client, password)).status_code == 200


async def test_success_resets_attempt_count(anonymous_client, password):
    for attempt in [*["wrong"] * 4, password, *["wrong"] * 4]:
        await send_login(anonymous_client, attempt)

    assert (await send_login(anonymous_client, password)).status_code == 200


@pytest.mark.usefixtures("low_client_limit")
async def test_failures_across_emails_limit_client_address(anonymous_client, password):
    for index in range(2):
        await send_login(anonymous_client, "wrong", f"{index}@example.com")

    assert_error(await send_login(anonymous_client, password), 429, "rate_limited")


@pytest.mark.usefixtures("low_client_limit")
async def test_successes_do_not_limit_client_address(anonymous_client, password):
    responses = [await send_login(anonymous_client, password) for _ in range(3)]

    assert [response.status_code for response in responses] == [200] * 3


async def test_push_setting_is_saved(client):
    await client.patch_json("/me", pushEnabled=True)

    assert (await client.get_json("/me"))["pushEnabled"] is True
