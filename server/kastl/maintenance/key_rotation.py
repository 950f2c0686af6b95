from sqlmodel import select

from kastl.accounts.models import User
from kastl.accounts.service import unwrap_user_key
from kastl.context import AppContext


async def rewrap_user_keys(context: AppContext) -> int:
    """Wrap every user key with the current master key, and return the number of changed keys.

    Each key is committed on its own, so an interrupted rotation can be run again.
    """
    keyring = context.keyring
    statement = (
        select(User)
        .where(User.master_key_id != keyring.master_key_id)
        .limit(1)
        .with_for_update(key_share=True)
    )
    key_count = 0
    async with context.create_session() as session:
        while user := (await session.exec(statement)).first():
            user.wrapped_key = keyring.wrap_user_key(user.id, unwrap_user_key(context, user))
            user.master_key_id = keyring.master_key_id
            await session.commit()
            key_count += 1
    return key_count
