"""The set-up and the requests of the sign-in flows."""

from dataclasses import replace
from datetime import timedelta

import httpx2
from pyotp import TOTP, random_base32
from sqlmodel import update

from dev.seed.accounts import create_dev_authenticator, seed_passkey
from kastl.accounts.service import find_user_by_email, lock_user
from kastl.auth.two_factor import encrypt_totp_secret, replace_recovery_codes
from kastl.columns import get_current_time

EMAIL = "user@example.com"
# The example of RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
CODE_CHALLENGE = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"


async def send_login(client, password, email=EMAIL):
    return await client.post("/auth/login", json={"email": email, "password": password})


async def lock_password(client, email=EMAIL):
    for _ in range(5):
        await send_login(client, "wrong", email)


async def start_challenge(client, password, email=EMAIL):
    return (await send_login(client, password, email)).json()["challengeToken"]


async def send_code(client, challenge_token, code):
    return await client.post("/auth/2fa", json={"challengeToken": challenge_token, "code": code})


async def send_refresh(client, tokens):
    return await client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


async def get_profile(client, tokens):
    return await client.get("/me", headers={"Authorization": f"Bearer {tokens['accessToken']}"})


async def create_assertion(client, authenticator):
    options = await client.post_json("/auth/passkey/options")
    return authenticator.create_assertion(options["challenge"])


async def verify_credential(client, credential, **fields):
    body = {
        "credential": credential,
        "redirectUri": "kastl://auth",
        "codeChallenge": CODE_CHALLENGE,
    }
    return await client.post("/auth/passkey/verify", json=body | fields)


async def verify_passkey(client, authenticator, **fields):
    return await verify_credential(client, await create_assertion(client, authenticator), **fields)


def build_grant(verify_response, code_verifier=CODE_VERIFIER):
    code = httpx2.URL(verify_response.json()["redirectUrl"]).params["code"]
    return {"code": code, "codeVerifier": code_verifier}


async def exchange_code(client, verify_response, code_verifier=CODE_VERIFIER):
    grant = build_grant(verify_response, code_verifier)
    return await client.post("/auth/passkey/exchange", json=grant)


async def backdate_rows(context, model, column_name="expires_at", age=timedelta(seconds=1)):
    async with context.create_session() as session:
        await session.exec(update(model).values({column_name: get_current_time() - age}))
        await session.commit()


async def add_passkey(context, user, **overrides):
    """Register a passkey and return its authenticator."""
    authenticator = replace(create_dev_authenticator(context.settings, user), **overrides)
    async with context.create_session() as session:
        await seed_passkey(context.settings, session, user, authenticator)
        await session.commit()
    return authenticator


async def add_totp(context, user):
    """Turn on 2FA and return the code generator and the recovery codes."""
    totp = TOTP(random_base32())
    async with context.create_session() as session:
        user = await lock_user(session, user.id)
        user.encrypted_totp_secret = encrypt_totp_secret(context, user, totp.secret)
        recovery_codes = await replace_recovery_codes(context, session, user)
        await session.commit()
    return totp, recovery_codes


async def load_user(context, client):
    async with context.create_session() as session:
        return await find_user_by_email(session, (await client.get_json("/me"))["email"])
