import asyncio
import time

import pytest

from kastl.auth.models import OneTimeToken
from kastl.auth.sessions import list_sessions
from tests.assertions import assert_error
from tests.auth.flows import (
    add_totp,
    backdate_rows,
    get_profile,
    send_code,
    send_login,
    start_challenge,
)


@pytest.fixture
async def totp(context, user):
    return (await add_totp(context, user))[0]


@pytest.fixture
async def recovery_codes(context, user):
    return (await add_totp(context, user))[1]


@pytest.fixture
def log_in_with_code(anonymous_client, password):
    async def log_in_with_code(code):
        challenge_token = await start_challenge(anonymous_client, password)
        return await send_code(anonymous_client, challenge_token, code)

    return log_in_with_code


async def test_password_alone_requires_second_factor(anonymous_client, password, totp):
    assert_error(await send_login(anonymous_client, password), 401, "two_factor_required")


async def test_current_code_creates_session(anonymous_client, log_in_with_code, totp):
    tokens = (await log_in_with_code(totp.now())).json()

    assert (await get_profile(anonymous_client, tokens)).json()["twoFactorEnabled"] is True


async def test_pasted_code_may_contain_spaces(log_in_with_code, totp):
    code = totp.now()

    assert (await log_in_with_code(f" {code[:3]} {code[3:]}\n")).status_code == 200


@pytest.mark.parametrize("code", ["12345", "", "äöü📎"])
async def test_wrong_code_creates_no_session(session, user, log_in_with_code, totp, code):
    previous_sessions = await list_sessions(session, user.id)

    assert_error(await log_in_with_code(code), 401, "invalid_code")
    assert await list_sessions(session, user.id) == previous_sessions


async def test_outdated_code_is_rejected(log_in_with_code, totp):
    assert_error(await log_in_with_code(totp.at(time.time() - 90)), 401, "invalid_code")


async def test_challenge_survives_wrong_code(anonymous_client, password, totp):
    challenge_token = await start_challenge(anonymous_client, password)
    await send_code(anonymous_client, challenge_token, "wrong")

    assert (await send_code(anonymous_client, challenge_token, totp.now())).status_code == 200


async def test_code_works_once_under_concurrency(log_in_with_code, totp):
    code = totp.now()

    responses = await asyncio.gather(log_in_with_code(code), log_in_with_code(code))

    assert sorted(response.status_code for response in responses) == [200, 401]


async def test_recovery_code_ignores_case_and_separator(log_in_with_code, recovery_codes):
    response = await log_in_with_code(recovery_codes[0].upper().replace("-", " "))

    assert response.status_code == 200


async def test_recovery_code_works_once(log_in_with_code, recovery_codes):
    await log_in_with_code(recovery_codes[0])

    assert_error(await log_in_with_code(recovery_codes[0]), 401, "invalid_code")


async def test_challenge_works_once(anonymous_client, password, recovery_codes):
    challenge_token = await start_challenge(anonymous_client, password)
    await send_code(anonymous_client, challenge_token, recovery_codes[0])

    response = await send_code(anonymous_client, challenge_token, recovery_codes[1])

    assert_error(response, 401, "challenge_expired")


async def test_challenge_expires(context, anonymous_client, password, totp):
    challenge_token = await start_challenge(anonymous_client, password)
    await backdate_rows(context, OneTimeToken)

    response = await send_code(anonymous_client, challenge_token, totp.now())

    assert_error(response, 401, "challenge_expired")


async def test_wrong_codes_lock_account_across_challenges(log_in_with_code, totp):
    for _ in range(5):
        await log_in_with_code("wrong")

    assert_error(await log_in_with_code(totp.now()), 423, "account_locked")
