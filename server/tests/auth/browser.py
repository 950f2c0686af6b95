"""Use of the account page and its mails through an HTTP client."""

import re

from dev.account_pages import submit_form
from dev.fake_mailer import read_mails
from tests.auth.flows import EMAIL


async def open_page(client, path):
    return await client.get(path, follow_redirects=True)


async def sign_in(client, password, email=EMAIL):
    return await submit_form(client, "/account/sign-in", email=email, password=password)


async def sign_in_and_confirm(client, password):
    await sign_in(client, password)
    await submit_form(client, "/account/confirm", password=password)


async def is_signed_in(client):
    return (await client.get("/account")).status_code == 200


async def receive_mails(data_directory, run_tasks, *task_names):
    """Run the tasks and return the mails that they deliver to the fake SMTP server."""
    previous_count = len(read_mails(data_directory / "mail"))
    await run_tasks(*task_names)
    return read_mails(data_directory / "mail")[previous_count:]


def find_link(mail):
    return re.search(r"https://\S+", mail.get_body(["plain"]).get_content())[0]
