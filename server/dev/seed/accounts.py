"""The accounts of dev/accounts.json."""

from pydantic import TypeAdapter

from dev.environment import SERVER_DIRECTORY
from kastl.accounts.passwords import hash_password
from kastl.accounts.service import create_user
from kastl.context import AppContext
from kastl.schemas import ApiModel

ACCOUNTS_PATH = SERVER_DIRECTORY.parent / "dev" / "accounts.json"


class DevAccount(ApiModel):
    email: str
    password: str
    totp_secret: str | None = None


def load_dev_accounts() -> list[DevAccount]:
    return TypeAdapter(list[DevAccount]).validate_json(ACCOUNTS_PATH.read_bytes())


async def create_dev_account(
    context: AppContext, account: DevAccount, quota_bytes: int | None = None
) -> None:
    password_hash = await hash_password(account.password)
    async with context.create_session() as session:
        user = await create_user(
            context,
            session,
            email=account.email,
            display_name=account.email.partition("@")[0].capitalize(),
            password_hash=password_hash,
        )
        if quota_bytes is not None:
            user.storage_quota_bytes = quota_bytes
        await session.commit()
