import json

import pytest
from pyotp import TOTP

from dev.account_pages import read_attribute, submit_form
from dev.seed.accounts import create_dev_authenticator
from kastl.auth.passkeys import list_passkeys
from kastl.auth.sessions import list_sessions
from tests.assertions import assert_error
from tests.auth.browser import is_signed_in
from tests.auth.flows import (
    add_passkey,
    add_totp,
    load_user,
    send_code,
    send_login,
    start_challenge,
    verify_passkey,
)

SETUP_PATH = "/account/two-factor/setup"


@pytest.fixture
def authenticator(context, user):
    return create_dev_authenticator(context.settings, user)


async def submit_new_passkey(browser, authenticator, name):
    form = await browser.get("/account/passkeys/add")
    options = json.loads(read_attribute(form, "data-creation-options"))
    credential = json.dumps(authenticator.create_attestation(options["challenge"]))
    return await submit_form(browser, form.url, name=name, credential=credential)


async def read_pending_secret(browser):
    return read_attribute(await browser.get(SETUP_PATH), "data-copy")


@pytest.mark.parametrize(
    "path",
    [
        "confirm",
        "devices",
        "export",
        "forgot-password",
        "passkeys",
        "password",
        "register",
        "sign-in/code?recovery=1",
        "two-factor",
        "two-factor/disable",
        "two-factor/recovery-codes",
    ],
)
async def test_page_renders(context, user, browser, path):
    await add_passkey(context, user)
    await add_totp(context, user)

    assert (await browser.get(f"/account/{path}")).status_code == 200


async def test_added_passkey_signs_in(browser, anonymous_client, authenticator):
    await submit_new_passkey(browser, authenticator, "Phone")

    assert (await verify_passkey(anonymous_client, authenticator)).status_code == 200


async def test_passkey_name_is_escaped(browser, authenticator):
    response = await submit_new_passkey(browser, authenticator, "<b>{name}</b>")

    assert "&lt;b&gt;{name}&lt;/b&gt;" in response.text


@pytest.mark.parametrize("path", ["/account/passkeys/add", "/account/sign-in"])
@pytest.mark.parametrize("credential", ["text", "[]", "{}"])
async def test_malformed_credential_is_rejected(browser, path, credential):
    response = await submit_form(browser, path, name="Phone", credential=credential)

    assert response.status_code == 401


async def test_removed_passkey_is_rejected(context, session, user, browser, anonymous_client):
    authenticator = await add_passkey(context, user)
    [passkey] = await list_passkeys(session, user.id)

    await submit_form(browser, f"/account/passkeys/{passkey.id}/remove")

    assert_error(await verify_passkey(anonymous_client, authenticator), 401, "invalid_passkey")


async def test_passkey_of_other_user_is_not_found(context, session, browser, other_client):
    other_user = await load_user(context, other_client)
    await add_passkey(context, other_user)
    [passkey] = await list_passkeys(session, other_user.id)

    response = await submit_form(browser, f"/account/passkeys/{passkey.id}/remove")

    assert response.status_code == 404


async def test_setup_keeps_secret_across_reloads(browser):
    first_secret = await read_pending_secret(browser)

    assert await read_pending_secret(browser) == first_secret


async def test_setup_gives_working_recovery_codes(browser, anonymous_client, password):
    code = TOTP(await read_pending_secret(browser)).now()

    response = await submit_form(browser, SETUP_PATH, code=code)

    recovery_code = read_attribute(response, "data-copy").split()[-1]
    challenge_token = await start_challenge(anonymous_client, password)
    assert (await send_code(anonymous_client, challenge_token, recovery_code)).status_code == 200


async def test_setup_with_wrong_code_leaves_two_factor_off(browser, client):
    await read_pending_secret(browser)

    response = await submit_form(browser, SETUP_PATH, code="12345")

    assert "Code incorrect" in response.text
    assert (await client.get_json("/me"))["twoFactorEnabled"] is False


async def test_new_recovery_codes_invalidate_old_ones(
    context, user, browser, anonymous_client, password
):
    _, old_codes = await add_totp(context, user)

    await submit_form(browser, "/account/two-factor/recovery-codes")

    challenge_token = await start_challenge(anonymous_client, password)
    assert_error(
        await send_code(anonymous_client, challenge_token, old_codes[0]), 401, "invalid_code"
    )


async def test_recovery_codes_page_has_no_language_link_that_would_discard_them(
    context, user, browser
):
    await add_totp(context, user)

    response = await submit_form(browser, "/account/two-factor/recovery-codes")

    assert "lang=de" not in response.text


async def test_repeated_disabling_is_reported_once(context, user, browser, receive_mails):
    await add_totp(context, user)

    for _ in range(2):
        await submit_form(browser, "/account/two-factor/disable")

    assert len(await receive_mails()) == 1


async def test_disabled_two_factor_needs_no_code(
    context, user, browser, anonymous_client, password
):
    await add_totp(context, user)

    await submit_form(browser, "/account/two-factor/disable")

    assert (await send_login(anonymous_client, password)).status_code == 200


async def test_revoked_device_loses_access(browser, client):
    page = await browser.get("/account/devices")
    device_session_id = read_attribute(page, 'name="device_session_id" value')

    await submit_form(browser, page.url, device_session_id=device_session_id)

    assert_error(await client.get("/me"), 401, "invalid_token")


async def test_revoking_other_devices_keeps_current_one(browser, client):
    await submit_form(browser, "/account/devices")

    assert_error(await client.get("/me"), 401, "invalid_token")
    assert await is_signed_in(browser)


async def test_device_of_other_user_cannot_be_revoked(context, session, browser, other_client):
    [device_session] = await list_sessions(session, (await load_user(context, other_client)).id)

    await submit_form(browser, "/account/devices", device_session_id=str(device_session.id))

    assert (await other_client.get("/me")).status_code == 200
