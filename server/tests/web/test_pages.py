import re

import pytest


@pytest.mark.parametrize(
    ("header", "expected"), [("de-AT,en;q=0.8", "de"), ("fr, DE;q=0.5", "de"), ("fr", "en")]
)
async def test_language_follows_browser(anonymous_client, header, expected):
    response = await anonymous_client.get("/account/sign-in", headers={"Accept-Language": header})

    assert f'<html lang="{expected}">' in response.text


async def test_chosen_language_survives_redirect(anonymous_client):
    response = await anonymous_client.get("/account?lang=de", follow_redirects=True)

    assert '<html lang="de">' in response.text


async def test_policy_allows_only_own_origin(anonymous_client):
    response = await anonymous_client.get("/account/sign-in")

    directives = response.headers["Content-Security-Policy"].split(";")
    assert {directive.split(maxsplit=1)[1] for directive in directives} == {"'none'", "'self'"}


async def test_referenced_assets_are_served(anonymous_client):
    page = await anonymous_client.get("/account/sign-in")

    urls = re.findall(r'<(?:link|script|img) [^>]*(?:href|src)="([^"]+)"', page.text)

    assert {(await anonymous_client.get(url)).status_code for url in urls} == {200}


async def test_source_file_is_not_an_asset(anonymous_client):
    assert (await anonymous_client.get("/assets/web/..%2Fpages.py")).status_code == 404
