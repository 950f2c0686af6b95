import pytest
from sqlmodel import select

from dev.seed import seed_database
from dev.seed.accounts import create_dev_account, load_dev_accounts
from dev.servers import find_free_port
from kastl.accounts.models import User
from kastl.accounts.service import find_user_by_email


@pytest.fixture
async def sample_user_id(context, session):
    """The sample account exists, and the other accounts were deleted."""
    account = load_dev_accounts()[0]
    await create_dev_account(context, account)
    return (await find_user_by_email(session, account.email)).id


@pytest.fixture
def unused_api_url():
    return f"http://127.0.0.1:{find_free_port()}"


async def test_seed_keeps_the_sample_account(context, session, sample_user_id, unused_api_url):
    await seed_database(context.settings, unused_api_url)

    assert await session.get(User, sample_user_id) is not None


async def test_seed_recreates_deleted_accounts(context, session, sample_user_id, unused_api_url):
    await seed_database(context.settings, unused_api_url)

    expected_emails = {account.email for account in load_dev_accounts()}
    assert set(await session.exec(select(User.email))) == expected_emails
