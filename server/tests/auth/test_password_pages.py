import pytest

from dev.account_pages import submit_form
from kastl.auth.models import OneTimeToken
from tests.assertions import assert_error
from tests.auth.browser import find_link, is_signed_in
from tests.auth.flows import EMAIL, add_totp, backdate_rows, lock_password, send_login

NEW_PASSWORD = "a new long password"


@pytest.fixture
async def reset_link(anonymous_client, user, receive_mails):
    await submit_form(anonymous_client, "/account/forgot-password", email=EMAIL)
    [mail] = await receive_mails()
    return find_link(mail)


async def change_password(browser, password):
    return await submit_form(
        browser, "/account/password", password=password, new_password=NEW_PASSWORD
    )


async def test_reset_replaces_password(anonymous_client, reset_link, password):
    await submit_form(anonymous_client, reset_link, new_password=NEW_PASSWORD)

    assert (await send_login(anonymous_client, NEW_PASSWORD)).status_code == 200
    assert (await send_login(anonymous_client, password)).status_code == 401


async def test_reset_link_works_once(anonymous_client, reset_link):
    await submit_form(anonymous_client, reset_link, new_password=NEW_PASSWORD)

    response = await submit_form(anonymous_client, reset_link, new_password="yet another password")

    assert "This link no longer works" in response.text


async def test_opening_reset_link_does_not_consume_it(anonymous_client, reset_link):
    await anonymous_client.get(reset_link)

    assert (await anonymous_client.get(reset_link)).status_code == 200


async def test_reset_link_expires(context, anonymous_client, reset_link):
    await backdate_rows(context, OneTimeToken)

    assert "This link no longer works" in (await anonymous_client.get(reset_link)).text


async def test_reset_ends_all_sessions(anonymous_client, client, browser, reset_link):
    await submit_form(anonymous_client, reset_link, new_password=NEW_PASSWORD)

    assert_error(await client.get("/me"), 401, "invalid_token")
    assert not await is_signed_in(browser)


async def test_reset_does_not_bypass_second_factor(context, user, anonymous_client, reset_link):
    await add_totp(context, user)

    await submit_form(anonymous_client, reset_link, new_password=NEW_PASSWORD)

    assert not await is_signed_in(anonymous_client)
    assert_error(await send_login(anonymous_client, NEW_PASSWORD), 401, "two_factor_required")


async def test_reset_ends_password_lockout(anonymous_client, reset_link):
    await lock_password(anonymous_client)

    await submit_form(anonymous_client, reset_link, new_password=NEW_PASSWORD)

    assert (await send_login(anonymous_client, NEW_PASSWORD)).status_code == 200


async def test_reset_request_does_not_reveal_existing_account(anonymous_client, user):
    known = await submit_form(anonymous_client, "/account/forgot-password", email=EMAIL)
    unknown = await submit_form(anonymous_client, "/account/forgot-password", email="a@example.com")

    assert known.text.replace(EMAIL, "a@example.com") == unknown.text


async def test_reset_mails_are_limited_per_recipient(anonymous_client, user, receive_mails):
    for _ in range(6):
        response = await submit_form(anonymous_client, "/account/forgot-password", email=EMAIL)

    assert "Try again in 60 minutes" in response.text
    assert len(await receive_mails()) == 5


async def test_change_replaces_password(anonymous_client, browser, password):
    await change_password(browser, password)

    assert (await send_login(anonymous_client, NEW_PASSWORD)).status_code == 200


async def test_change_requires_current_password(anonymous_client, browser):
    response = await change_password(browser, "wrong")

    assert "Password incorrect" in response.text
    assert (await send_login(anonymous_client, NEW_PASSWORD)).status_code == 401


async def test_change_ends_only_other_sessions(client, browser, password):
    await change_password(browser, password)

    assert_error(await client.get("/me"), 401, "invalid_token")
    assert await is_signed_in(browser)


async def test_change_invalidates_reset_links(browser, password, reset_link):
    await change_password(browser, password)

    assert "This link no longer works" in (await browser.get(reset_link)).text


async def test_change_is_reported_by_mail(browser, password, receive_mails):
    await change_password(browser, password)

    [mail] = await receive_mails()

    assert (mail["To"], mail["Subject"]) == (EMAIL, "Your password was changed")
