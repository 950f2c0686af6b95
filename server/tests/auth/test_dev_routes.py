import httpx2
import pytest
from pyotp import TOTP, random_base32

from dev.api_client import ApiClient
from dev.routes import router
from kastl.app import create_app
from tests.auth.flows import exchange_code, send_code, start_challenge, verify_credential


@pytest.fixture
async def dev_client(context):
    app = create_app(context)
    app.include_router(router)
    transport = httpx2.ASGITransport(app)
    async with ApiClient(transport=transport, base_url=context.settings.public_url) as client:
        yield client


async def test_seeded_passkey_signs_in_repeatedly(dev_client):
    account = await dev_client.post_json("/dev/accounts")

    for _ in range(2):
        options = await dev_client.post_json("/auth/passkey/options")
        credential = await dev_client.post_json(
            "/dev/passkey/assertion", email=account["email"], challenge=options["challenge"]
        )
        response = await exchange_code(dev_client, await verify_credential(dev_client, credential))

        assert response.status_code == 200


async def test_seeded_totp_secret_gives_valid_codes(dev_client):
    secret = random_base32()
    account = await dev_client.post_json("/dev/accounts", totpSecret=secret)
    challenge_token = await start_challenge(dev_client, account["password"], account["email"])

    response = await send_code(dev_client, challenge_token, TOTP(secret).now())

    assert response.status_code == 200
