"""The page that the app opens for a passkey ceremony."""

from fastapi import Request, Response

from kastl.auth.authorization_codes import build_redirect_url, check_redirect_uri
from kastl.auth.pages.forms import render_form
from kastl.auth.pages.routing import create_page_router
from kastl.auth.schemas import CodeChallenge
from kastl.context import ContextDependency

router = create_page_router("/auth/passkey")


@router.get("")
async def show_passkey_prompt(
    request: Request,
    redirect_uri: str,
    code_challenge: CodeChallenge,
    context: ContextDependency,
    state: str = "",
) -> Response:
    check_redirect_uri(context.settings, redirect_uri)
    return render_form(
        request,
        "auth/app_passkey.html",
        verify_fields={
            "redirectUri": redirect_uri,
            "codeChallenge": code_challenge,
            "state": state,
        },
        cancel_url=build_redirect_url(redirect_uri, error="access_denied", state=state),
    )
