"""Routes that exist in development only."""

from uuid import uuid4

from fastapi import APIRouter

from dev.seed.accounts import DevAccount, create_dev_account
from kastl.context import ContextDependency
from kastl.schemas import ApiModel

router = APIRouter(prefix="/dev", include_in_schema=False)


class CreateAccountRequest(ApiModel):
    totp_secret: str | None = None
    quota_bytes: int | None = None


@router.post("/accounts")
async def create_account(body: CreateAccountRequest, context: ContextDependency) -> DevAccount:
    """Create an empty account, so that end-to-end tests and benchmarks share no data."""
    account = DevAccount(
        email=f"{uuid4().hex[:12]}@example.com", password=uuid4().hex, totp_secret=body.totp_secret
    )
    await create_dev_account(context, account, body.quota_bytes)
    return account
