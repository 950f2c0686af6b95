import json
from datetime import timedelta
from uuid import UUID

import pytest

from dev.account_pages import submit_form
from kastl.auth.models import DeviceSession
from tests.auth.browser import is_signed_in, open_page, sign_in
from tests.auth.flows import (
    EMAIL,
    add_passkey,
    add_totp,
    backdate_rows,
    create_assertion,
    load_user,
    lock_password,
)

pytestmark = pytest.mark.usefixtures("user")

SECURITY_PATHS = [
    "/account/export",
    "/account/passkeys/add",
    f"/account/passkeys/{UUID(int=1)}/remove",
    "/account/two-factor/setup",
    "/account/two-factor/disable",
    "/account/two-factor/recovery-codes",
]


async def submit_passkey(client, path, authenticator):
    credential = json.dumps(await create_assertion(client, authenticator))
    return await submit_form(client, path, credential=credential)


async def test_sign_in_returns_to_requested_page(anonymous_client, password):
    form = await open_page(anonymous_client, "/account/passkeys")

    response = await submit_form(anonymous_client, form.url, email=EMAIL, password=password)

    assert response.url.path == "/account/passkeys"


@pytest.mark.parametrize("next_path", ["https://other.test", "//other.test", "/account/../me"])
async def test_sign_in_ignores_next_path_outside_account(anonymous_client, password, next_path):
    path = f"/account/sign-in?next={next_path}"

    response = await submit_form(anonymous_client, path, email=EMAIL, password=password)

    assert response.url == "https://kastl.test/account"


async def test_wrong_password_keeps_email(anonymous_client):
    response = await sign_in(anonymous_client, "wrong")

    assert "Email or password incorrect" in response.text
    assert f'value="{EMAIL}"' in response.text


async def test_page_shares_lockout_with_api(anonymous_client, password):
    await lock_password(anonymous_client)

    assert "Try again in 15 minutes" in (await sign_in(anonymous_client, password)).text


async def test_session_cookie_is_restricted(anonymous_client, password):
    response = await sign_in(anonymous_client, password)

    cookie, *attributes = response.history[0].headers["Set-Cookie"].split("; ")
    assert cookie.startswith("__Host-")
    assert {"HttpOnly", "Secure", "SameSite=lax"} <= set(attributes)


@pytest.mark.parametrize(("cookie", "field"), [("", ""), ("token", ""), ("token", "töken")])
async def test_form_requires_matching_csrf_token(anonymous_client, password, cookie, field):
    anonymous_client.cookies["__Host-kastl_csrf_token"] = cookie
    data = {"email": EMAIL, "password": password, "csrf_token": field}

    assert (await anonymous_client.post("/account/sign-in", data=data)).status_code == 403


async def test_password_alone_does_not_pass_second_factor(
    context, user, anonymous_client, password
):
    await add_totp(context, user)

    await sign_in(anonymous_client, password)

    assert not await is_signed_in(anonymous_client)


async def test_code_completes_sign_in(context, user, anonymous_client, password):
    totp, _ = await add_totp(context, user)
    form = await sign_in(anonymous_client, password)

    await submit_form(anonymous_client, form.url, code=totp.now())

    assert await is_signed_in(anonymous_client)


async def test_passkey_signs_in(context, user, anonymous_client):
    await submit_passkey(anonymous_client, "/account/sign-in", await add_passkey(context, user))

    assert await is_signed_in(anonymous_client)


async def test_sign_out_ends_session(browser):
    await submit_form(browser, "/account/sign-out")

    assert not await is_signed_in(browser)


async def test_session_expires(context, browser):
    await backdate_rows(context, DeviceSession)

    assert not await is_signed_in(browser)


@pytest.mark.parametrize("path", SECURITY_PATHS)
async def test_security_change_requires_reauthentication(anonymous_client, password, path):
    await sign_in(anonymous_client, password)

    assert (await submit_form(anonymous_client, path)).url.path == "/account/confirm"


async def test_reauthentication_expires(context, browser):
    await backdate_rows(context, DeviceSession, "reauthenticated_at", timedelta(minutes=11))

    assert (await open_page(browser, "/account/export")).url.path == "/account/confirm"


async def test_wrong_password_does_not_reauthenticate(anonymous_client, password):
    await sign_in(anonymous_client, password)

    await submit_form(anonymous_client, "/account/confirm", password="wrong")

    assert (await open_page(anonymous_client, "/account/export")).url.path == "/account/confirm"


async def test_own_passkey_reauthenticates(context, user, anonymous_client, password):
    await sign_in(anonymous_client, password)

    await submit_passkey(anonymous_client, "/account/confirm", await add_passkey(context, user))

    assert (await anonymous_client.get("/account/export")).status_code == 200


async def test_passkey_of_other_user_does_not_reauthenticate(
    context, anonymous_client, other_client, password
):
    authenticator = await add_passkey(context, await load_user(context, other_client))
    await sign_in(anonymous_client, password)

    await submit_passkey(anonymous_client, "/account/confirm", authenticator)

    assert (await open_page(anonymous_client, "/account/export")).url.path == "/account/confirm"
