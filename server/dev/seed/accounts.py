"""The accounts of dev/accounts.json."""

import hmac

from cryptography.hazmat.primitives.asymmetric import ec
from pydantic import TypeAdapter

from dev.environment import SERVER_DIRECTORY
from dev.fake_authenticator import FakeAuthenticator
from kastl.accounts.models import User
from kastl.accounts.passwords import hash_password
from kastl.accounts.service import create_user
from kastl.auth import passkeys
from kastl.auth.two_factor import encrypt_totp_secret
from kastl.context import AppContext
from kastl.database import DatabaseSession
from kastl.schemas import ApiModel
from kastl.settings import Settings, decode_secret

ACCOUNTS_PATH = SERVER_DIRECTORY.parent / "dev" / "accounts.json"


class DevAccount(ApiModel):
    email: str
    password: str
    totp_secret: str | None = None


def load_dev_accounts() -> list[DevAccount]:
    return TypeAdapter(list[DevAccount]).validate_json(ACCOUNTS_PATH.read_bytes())


def create_dev_authenticator(settings: Settings, user: User) -> FakeAuthenticator:
    """Derive the key of the user's seeded passkey, so that it needs no storage."""
    seed = hmac.digest(decode_secret(settings.token_secret), user.id.bytes, "sha224")
    return FakeAuthenticator(
        private_key=ec.derive_private_key(int.from_bytes(seed), ec.SECP256R1()),
        credential_id=user.id.bytes,
        user_handle=user.id.bytes,
        origin=passkeys.get_origin(settings),
        rp_id=passkeys.get_rp_id(settings),
    )


async def seed_passkey(
    settings: Settings, session: DatabaseSession, user: User, authenticator: FakeAuthenticator
) -> None:
    options = await passkeys.create_registration_options(settings, session, user)
    credential = authenticator.create_attestation(options["challenge"])
    await passkeys.register_passkey(settings, session, user, credential, "Development passkey")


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
        if account.totp_secret is not None:
            user.encrypted_totp_secret = encrypt_totp_secret(context, user, account.totp_secret)
        authenticator = create_dev_authenticator(context.settings, user)
        await seed_passkey(context.settings, session, user, authenticator)
        await session.commit()
