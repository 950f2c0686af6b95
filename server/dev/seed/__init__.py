"""Sample data, stored through the real API and workers."""

from contextlib import aclosing

import typer

from dev.api_client import ApiClient
from dev.seed.accounts import create_dev_account, load_dev_accounts
from dev.seed.chats import seed_chats
from dev.seed.drive import seed_drive
from dev.seed.hubs import seed_hubs
from dev.seed.share_links import seed_share_links
from kastl.accounts.service import find_user_by_email
from kastl.context import create_context
from kastl.settings import Settings


async def seed_database(settings: Settings, api_url: str) -> None:
    """The last account is created last, so its presence marks a finished seed."""
    sample_account, *empty_accounts = load_dev_accounts()
    async with aclosing(create_context(settings)) as context:
        async with context.create_session() as session:
            if await find_user_by_email(session, empty_accounts[-1].email):
                return
            for account in load_dev_accounts():
                if partly_seeded_user := await find_user_by_email(session, account.email):
                    await session.delete(partly_seeded_user)
                    context.blob_store.delete_user(partly_seeded_user.id)
            await session.commit()

        typer.echo("Creating the sample drive (first start only)")
        await create_dev_account(context, sample_account)
        async with ApiClient(base_url=api_url, timeout=60, trust_env=False) as client:
            await client.log_in(sample_account.email, sample_account.password)
            ids_by_path = await seed_drive(client)
            await seed_hubs(client, ids_by_path)
            await seed_chats(client, ids_by_path)
            await seed_share_links(client, ids_by_path)
        for account in empty_accounts:
            await create_dev_account(context, account)
