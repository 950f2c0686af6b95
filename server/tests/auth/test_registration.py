import pytest

from dev.account_pages import submit_form
from tests.assertions import assert_error
from tests.auth.browser import find_link, is_signed_in
from tests.auth.flows import EMAIL, send_login

NEW_EMAIL = "new@example.com"


@pytest.fixture
def request_link(anonymous_client, receive_mails):
    async def request_link():
        await submit_form(anonymous_client, "/account/register", email=" New@Example.com ")
        [mail] = await receive_mails()
        return find_link(mail)

    return request_link


async def test_mailed_link_creates_account(anonymous_client, request_link, password):
    await submit_form(anonymous_client, await request_link(), name="Büro", new_password=password)

    await anonymous_client.log_in(NEW_EMAIL, password)

    assert (await anonymous_client.get_json("/me"))["displayName"] == "Büro"


async def test_registration_signs_browser_in(anonymous_client, request_link, password):
    await submit_form(anonymous_client, await request_link(), name="Büro", new_password=password)

    assert await is_signed_in(anonymous_client)


async def test_domain_with_umlaut_matches_its_punycode(anonymous_client, receive_mails, password):
    await submit_form(anonymous_client, "/account/register", email="a@xn--bro-hoa.example.com")
    [mail] = await receive_mails()
    await submit_form(anonymous_client, find_link(mail), name="Büro", new_password=password)

    assert (await send_login(anonymous_client, password, "a@Büro.example.com")).status_code == 200


async def test_second_link_cannot_replace_account(anonymous_client, request_link, password):
    first_link, second_link = await request_link(), await request_link()
    await submit_form(anonymous_client, first_link, name="First", new_password=password)

    response = await submit_form(
        anonymous_client, second_link, name="Second", new_password=password
    )

    assert "This link no longer works" in response.text


async def test_short_password_creates_no_account(anonymous_client, request_link):
    response = await submit_form(
        anonymous_client, await request_link(), name="A", new_password="short"
    )

    assert "Use at least 12 characters" in response.text
    assert_error(await send_login(anonymous_client, "short", NEW_EMAIL), 401, "invalid_credentials")


async def test_response_does_not_reveal_existing_account(anonymous_client, user):
    existing = await submit_form(anonymous_client, "/account/register", email=EMAIL)
    new = await submit_form(anonymous_client, "/account/register", email=NEW_EMAIL)

    assert existing.text.replace(EMAIL, NEW_EMAIL) == new.text


async def test_existing_account_gets_sign_in_link(anonymous_client, user, receive_mails):
    await submit_form(anonymous_client, "/account/register", email=EMAIL)

    [mail] = await receive_mails()

    assert find_link(mail) == "https://kastl.test/account"


@pytest.mark.parametrize(
    "email", ["", "office", "=?utf-8?q?a?=@example.com", "a@example.com\nBcc: b@example.com"]
)
async def test_invalid_email_gets_no_mail(anonymous_client, receive_mails, email):
    response = await submit_form(anonymous_client, "/account/register", email=email)

    assert "Enter an email address" in response.text
    assert await receive_mails() == []


async def test_disabled_registration_shows_operator_contact(context, anonymous_client):
    context.settings.registration_enabled = False

    response = await anonymous_client.get("/account/register")

    assert "mailto:privacy@example.com" in response.text
    assert "<form" not in response.text


async def test_disabled_registration_rejects_submission(context, anonymous_client):
    context.settings.registration_enabled = False

    response = await submit_form(anonymous_client, "/account/register", email=NEW_EMAIL)

    assert response.status_code == 404
