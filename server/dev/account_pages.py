"""Use of the account page's forms through an HTTP client."""

import html
import re

import httpx2


def read_attribute(response: httpx2.Response, name: str) -> str:
    matches: list[tuple[str, str]] = re.findall(
        rf"""{name}=(["'])(.*?)\1""", response.text, re.DOTALL
    )
    return html.unescape(matches[0][1])


async def submit_form(client: httpx2.AsyncClient, path: str, **fields: str) -> httpx2.Response:
    csrf_token = read_attribute(await client.get("/account/sign-in"), 'name="csrf_token" value')
    return await client.post(path, data={"csrf_token": csrf_token, **fields}, follow_redirects=True)
