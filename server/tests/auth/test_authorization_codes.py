import httpx2
import pytest

from tests.assertions import assert_error
from tests.auth.flows import (
    CODE_CHALLENGE,
    add_passkey,
    add_totp,
    create_assertion,
    exchange_code,
    lock_password,
    verify_credential,
    verify_passkey,
)


@pytest.fixture
async def authenticator(context, user):
    return await add_passkey(context, user)


async def open_passkey_page(client, redirect_uri):
    parameters = {"redirect_uri": redirect_uri, "code_challenge": CODE_CHALLENGE, "state": "s1"}
    return await client.get("/auth/passkey", params=parameters)


async def test_redirect_carries_only_code_and_state(anonymous_client, authenticator):
    response = await verify_passkey(anonymous_client, authenticator, state="a&b=c")

    url = httpx2.URL(response.json()["redirectUrl"])
    assert str(url).startswith("kastl://auth?code=")
    assert dict(url.params.remove("code")) == {"state": "a&b=c"}


@pytest.mark.parametrize("redirect_uri", ["https://other.test", "kastl://auth.other", ""])
async def test_verification_rejects_unlisted_redirect_uri(
    anonymous_client, authenticator, redirect_uri
):
    response = await verify_passkey(anonymous_client, authenticator, redirectUri=redirect_uri)

    assert_error(response, 422, "invalid_request")


async def test_page_rejects_unlisted_redirect_uri(anonymous_client):
    response = await open_passkey_page(anonymous_client, "https://other.test")

    assert response.status_code == 422
    assert 'href="https://other.test' not in response.text


async def test_page_cancels_with_access_denied(anonymous_client):
    response = await open_passkey_page(anonymous_client, "kastl://auth")

    assert 'href="kastl://auth?error=access_denied&amp;state=s1"' in response.text


async def test_exchange_rejects_wrong_verifier(anonymous_client, authenticator):
    verified = await verify_passkey(anonymous_client, authenticator)

    assert_error(await exchange_code(anonymous_client, verified, "x" * 43), 401, "invalid_passkey")


async def test_code_works_once(anonymous_client, authenticator):
    verified = await verify_passkey(anonymous_client, authenticator)
    await exchange_code(anonymous_client, verified)

    assert_error(await exchange_code(anonymous_client, verified), 401, "challenge_expired")


async def test_password_lockout_does_not_block_passkey(anonymous_client, authenticator):
    await lock_password(anonymous_client)

    verified = await verify_passkey(anonymous_client, authenticator)

    assert (await exchange_code(anonymous_client, verified)).status_code == 200


async def test_passkey_needs_no_second_factor(context, user, anonymous_client, authenticator):
    await add_totp(context, user)

    verified = await verify_passkey(anonymous_client, authenticator)

    assert (await exchange_code(anonymous_client, verified)).status_code == 200


@pytest.mark.parametrize("field_name", ["clientDataJSON", "authenticatorData", "signature"])
@pytest.mark.parametrize("value", [None, 1, "", "ä", "e30", "W10", "MQ"])
async def test_malformed_assertion_is_rejected(anonymous_client, authenticator, field_name, value):
    credential = await create_assertion(anonymous_client, authenticator)
    credential["response"][field_name] = value

    assert_error(await verify_credential(anonymous_client, credential), 401, "invalid_passkey")
