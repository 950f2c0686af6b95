from functools import partial

import pytest

from tests.auth import browser as browser_actions
from tests.auth.flows import send_login


@pytest.fixture
async def tokens(anonymous_client, user, password):
    return (await send_login(anonymous_client, password)).json()


@pytest.fixture
async def browser(create_anonymous_client, user, password):
    """A client that is signed in to the account page and has confirmed its password."""
    client = await create_anonymous_client()
    await browser_actions.sign_in_and_confirm(client, password)
    return client


@pytest.fixture
def receive_mails(data_directory, run_tasks):
    return partial(browser_actions.receive_mails, data_directory, run_tasks)
