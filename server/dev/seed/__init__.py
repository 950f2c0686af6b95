"""Sample data, stored through the real API and workers."""

from contextlib import aclosing

import typer
from sqlmodel import update

from dev.api_client import ApiClient
from dev.seed.accounts import DevAccount, create_dev_account, load_dev_accounts
from dev.seed.chats import seed_chats
from dev.seed.drive import seed_drive
from dev.seed.hubs import seed_hubs
from dev.seed.share_links import seed_share_links
from kastl.accounts.models import User
from kastl.accounts.service import find_user_by_email, normalize_email
from kastl.context import AppContext, create_context
from kastl.settings import Settings


async def seed_sample_account(context: AppContext, api_url: str, account: DevAccount) -> None:
    """The account gets its email last, so that the next start repeats an interrupted seed."""
    unfinished_account = account.model_copy(update={"email": f"{account.email}.unfinished"})
    async with context.create_session() as session:
        if user := await find_user_by_email(session, unfinished_account.email):
            await session.delete(user)
            context.blob_store.delete_user(user.id)
            await session.commit()

    await create_dev_account(context, unfinished_account)
    async with ApiClient(base_url=api_url, timeout=60, trust_env=False) as client:
        await client.log_in(unfinished_account.email, account.password)
        ids_by_path = await seed_drive(client)
        await seed_hubs(client, ids_by_path)
        await seed_chats(client, ids_by_path)
        await seed_share_links(client, ids_by_path)
    async with context.create_session() as session:
        statement = update(User).filter_by(email=unfinished_account.email)
        await session.exec(statement.values(email=normalize_email(account.email)))
        await session.commit()


async def seed_database(settings: Settings, api_url: str) -> None:
    """Create each missing account. The first one has the sample data."""
    async with aclosing(create_context(settings)) as context:
        for index, account in enumerate(load_dev_accounts()):
            async with context.create_session() as session:
                if await find_user_by_email(session, account.email):
                    continue
            if index == 0:
                typer.echo("Creating the sample drive")
                await seed_sample_account(context, api_url, account)
            else:
                await create_dev_account(context, account)
