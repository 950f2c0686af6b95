"""The WebAuthn checks, each with every supported algorithm."""

from dataclasses import replace

import pytest
from cryptography.hazmat.primitives.asymmetric import ec, ed25519, rsa

from dev.fake_authenticator import USER_PRESENT_FLAG, USER_VERIFIED_FLAG
from kastl.auth.models import OneTimeToken
from kastl.errors import ApiError
from tests.assertions import assert_error
from tests.auth.flows import (
    EMAIL,
    add_passkey,
    backdate_rows,
    create_assertion,
    exchange_code,
    get_profile,
    verify_credential,
    verify_passkey,
)

KEY_GENERATORS = {
    "ES256": lambda: ec.generate_private_key(ec.SECP256R1()),
    "RS256": lambda: rsa.generate_private_key(65537, 2048),
    "EdDSA": ed25519.Ed25519PrivateKey.generate,
}
CEREMONY_FAULTS = [
    ({"origin": "https://other.test"}, "origin"),
    ({"rp_id": "other.test"}, "RP ID"),
    ({"flags": USER_PRESENT_FLAG}, "not verified"),
    ({"flags": USER_VERIFIED_FLAG}, "not present"),
]
ASSERTION_FAULTS = [
    *CEREMONY_FAULTS,
    ({"credential_id": b"unknown"}, "no passkey"),
    ({"user_handle": bytes(16)}, "no passkey"),
]


@pytest.fixture(params=KEY_GENERATORS)
def generate_key(request):
    return KEY_GENERATORS[request.param]


@pytest.fixture
async def authenticator(context, user, generate_key):
    return await add_passkey(context, user, private_key=generate_key())


async def test_valid_assertion_signs_in(anonymous_client, authenticator):
    verified = await verify_passkey(anonymous_client, authenticator)
    tokens = (await exchange_code(anonymous_client, verified)).json()

    assert (await get_profile(anonymous_client, tokens)).json()["email"] == EMAIL


@pytest.mark.parametrize(("overrides", "expected_message"), ASSERTION_FAULTS)
async def test_faulty_assertion_is_rejected(
    anonymous_client, authenticator, overrides, expected_message
):
    response = await verify_passkey(anonymous_client, replace(authenticator, **overrides))

    assert_error(response, 401, "invalid_passkey")
    assert expected_message in response.json()["message"]


async def test_signature_of_other_key_is_rejected(anonymous_client, authenticator, generate_key):
    other_authenticator = replace(authenticator, private_key=generate_key())

    response = await verify_passkey(anonymous_client, other_authenticator)

    assert_error(response, 401, "invalid_passkey")


@pytest.mark.parametrize(("sign_count", "expected_status"), [(0, 401), (7, 401), (8, 200)])
async def test_counter_must_increase(anonymous_client, authenticator, sign_count, expected_status):
    await verify_passkey(anonymous_client, replace(authenticator, sign_count=7))

    response = await verify_passkey(anonymous_client, replace(authenticator, sign_count=sign_count))

    assert response.status_code == expected_status


async def test_unknown_challenge_is_rejected(anonymous_client, authenticator):
    response = await verify_credential(anonymous_client, authenticator.create_assertion("A" * 43))

    assert_error(response, 401, "challenge_expired")


async def test_challenge_works_once(anonymous_client, authenticator):
    credential = await create_assertion(anonymous_client, authenticator)
    await verify_credential(anonymous_client, credential)

    assert_error(await verify_credential(anonymous_client, credential), 401, "challenge_expired")


async def test_challenge_expires(context, anonymous_client, authenticator):
    credential = await create_assertion(anonymous_client, authenticator)
    await backdate_rows(context, OneTimeToken)

    assert_error(await verify_credential(anonymous_client, credential), 401, "challenge_expired")


@pytest.mark.parametrize(("overrides", "expected_message"), CEREMONY_FAULTS)
async def test_faulty_registration_is_rejected(
    context, user, generate_key, overrides, expected_message
):
    with pytest.raises(ApiError, match=expected_message):
        await add_passkey(context, user, private_key=generate_key(), **overrides)


async def test_credential_cannot_be_registered_twice(context, user, authenticator):
    with pytest.raises(ApiError, match="already registered"):
        await add_passkey(context, user, credential_id=authenticator.credential_id)
