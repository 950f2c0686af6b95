from fastapi import APIRouter, Response

from kastl.auth.pages import (
    app_passkey,
    overview,
    passkeys,
    passwords,
    registration,
    sign_in,
    two_factor,
)
from kastl.auth.pages.routing import create_redirect

router = APIRouter(include_in_schema=False)
for module in (app_passkey, overview, passkeys, passwords, registration, sign_in, two_factor):
    router.include_router(module.router)


@router.get("/")
async def redirect_to_account() -> Response:
    return create_redirect("/account")
