"""Routes that exist in development only."""

from base64 import b64encode
from dataclasses import replace
from typing import Any, cast
from uuid import uuid4

from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from dev.fake_authenticator import FakeAuthenticator
from dev.fake_mailer import read_mails
from dev.pausable_task_queue import PausableTaskQueue
from dev.seed.accounts import DevAccount, create_dev_account, create_dev_authenticator
from kastl.accounts.service import find_user_by_email
from kastl.auth.dependencies import CurrentUser
from kastl.auth.passkeys import lock_passkey
from kastl.context import AppContext, ContextDependency
from kastl.errors import ApiError, ErrorCode
from kastl.schemas import ApiModel

router = APIRouter(prefix="/dev", include_in_schema=False)


class CreateAccountRequest(ApiModel):
    totp_secret: str | None = None
    quota_bytes: int | None = None


class CreateAssertionRequest(ApiModel):
    email: str
    challenge: str


async def load_authenticator(context: AppContext, email: str) -> FakeAuthenticator:
    """Return the authenticator of the seeded passkey, with the counter's next value."""
    async with context.create_session() as session:
        if user := await find_user_by_email(session, email):
            authenticator = create_dev_authenticator(context.settings, user)
            if passkey := await lock_passkey(session, authenticator.credential_id):
                return replace(authenticator, sign_count=passkey.sign_count + 1)
    raise ApiError(ErrorCode.INVALID_PASSKEY, "email has no seeded passkey")


@router.post("/accounts")
async def create_account(body: CreateAccountRequest, context: ContextDependency) -> DevAccount:
    """Create an empty account, so that end-to-end tests and benchmarks share no data."""
    account = DevAccount(
        email=f"{uuid4().hex[:12]}@example.com", password=uuid4().hex, totp_secret=body.totp_secret
    )
    await create_dev_account(context, account, body.quota_bytes)
    return account


@router.post("/processing/pause")
async def pause_processing(user: CurrentUser, context: ContextDependency) -> None:
    """Keep the user's new files pending, until the scheduler finds them stalled after a minute."""
    cast(PausableTaskQueue, context.task_queue).pause_processing(user.id)


@router.post("/processing/resume")
async def resume_processing(user: CurrentUser, context: ContextDependency) -> None:
    await cast(PausableTaskQueue, context.task_queue).resume_processing(user.id)


@router.post("/passkey/assertion")
async def create_passkey_assertion(
    body: CreateAssertionRequest, context: ContextDependency
) -> dict[str, Any]:
    """Return the `credential` for /auth/passkey/verify."""
    return (await load_authenticator(context, body.email)).create_assertion(body.challenge)


@router.get("/passkey/credential")
async def export_passkey(email: str, context: ContextDependency) -> dict[str, Any]:
    """Return the `credential` for WebAuthn.addCredential of Chromium's virtual authenticator."""
    authenticator = await load_authenticator(context, email)
    private_key = authenticator.private_key.private_bytes(
        Encoding.DER, PrivateFormat.PKCS8, NoEncryption()
    )
    return {
        "credentialId": b64encode(authenticator.credential_id),
        "isResidentCredential": True,
        "rpId": authenticator.rp_id,
        "privateKey": b64encode(private_key),
        "userHandle": b64encode(authenticator.user_handle),
        "signCount": authenticator.sign_count,
    }


@router.get("/mail")
def show_latest_mail(context: ContextDependency, recipient: str | None = None) -> HTMLResponse:
    for mail in reversed(read_mails(context.settings.storage_directory.parent / "mail")):
        if recipient in (None, mail["To"]) and (body := mail.get_body(["html"])):
            return HTMLResponse(body.get_content())
    raise ApiError(ErrorCode.NOT_FOUND, "the fake mailer has received no matching mail")
