"""Sign-in, reauthentication and sign-out."""

from fastapi import Request, Response

from kastl.accounts.models import User
from kastl.auth import sessions, two_factor
from kastl.auth.clients import ClientInfo, CurrentClient
from kastl.auth.pages.cookies import Cookie, read_cookie, write_cookie
from kastl.auth.pages.dependencies import CurrentPrincipal, NextPath
from kastl.auth.pages.forms import FormText, render_form
from kastl.auth.pages.routing import Notice, create_page_router, create_redirect
from kastl.auth.passkeys import authenticate_passkey, list_passkeys
from kastl.auth.passwords import authenticate_password
from kastl.columns import get_current_time
from kastl.context import ContextDependency, SessionDependency
from kastl.database import DatabaseSession
from kastl.errors import ApiError, ErrorCode

router = create_page_router("/account")


async def complete_sign_in(
    request: Request, session: DatabaseSession, user: User, client: ClientInfo, response: Response
) -> Response:
    token = sessions.create_browser_session(session, user, client.device_name)
    await session.commit()
    write_cookie(request, response, Cookie.SESSION, token)
    return response


async def render_reauthentication(
    request: Request, session: DatabaseSession, user: User, error: ApiError | None = None
) -> Response:
    passkeys = await list_passkeys(session, user.id)
    return render_form(request, "auth/confirm.html", error, user=user, passkeys=passkeys)


@router.get("/sign-in")
async def show_sign_in(request: Request, notice: Notice | None = None) -> Response:
    return render_form(request, "auth/sign_in.html", email="", notice_name=notice)


@router.post("/sign-in")
async def submit_sign_in(
    request: Request,
    email: FormText,
    password: FormText,
    credential: FormText,
    next_path: NextPath,
    client: CurrentClient,
    context: ContextDependency,
    session: SessionDependency,
) -> Response:
    try:
        if credential:
            user = await authenticate_passkey(context.settings, session, credential)
        else:
            user = await authenticate_password(
                context.settings, session, email, password, client.address
            )
    except ApiError as error:
        return render_form(request, "auth/sign_in.html", error, email=email)
    if credential or user.encrypted_totp_secret is None:
        return await complete_sign_in(request, session, user, client, create_redirect(next_path))
    challenge_token = two_factor.create_challenge_token(session, user)
    await session.commit()
    response = create_redirect("/account/sign-in/code", next=next_path)
    write_cookie(request, response, Cookie.CHALLENGE_TOKEN, challenge_token)
    return response


@router.get("/sign-in/code")
async def show_code_form(request: Request) -> Response:
    return render_form(request, "auth/code.html")


@router.post("/sign-in/code")
async def submit_code(
    request: Request,
    code: FormText,
    next_path: NextPath,
    client: CurrentClient,
    context: ContextDependency,
    session: SessionDependency,
) -> Response:
    challenge_token = read_cookie(request, Cookie.CHALLENGE_TOKEN)
    try:
        user = await two_factor.authenticate_code(context, session, challenge_token, code)
    except ApiError as error:
        return render_form(request, "auth/code.html", error)
    return await complete_sign_in(request, session, user, client, create_redirect(next_path))


@router.get("/confirm")
async def show_reauthentication(
    request: Request, principal: CurrentPrincipal, session: SessionDependency
) -> Response:
    return await render_reauthentication(request, session, principal.user)


@router.post("/confirm")
async def submit_reauthentication(
    request: Request,
    password: FormText,
    credential: FormText,
    next_path: NextPath,
    principal: CurrentPrincipal,
    client: CurrentClient,
    context: ContextDependency,
    session: SessionDependency,
) -> Response:
    settings, user = context.settings, principal.user
    try:
        if not credential:
            await authenticate_password(settings, session, user.email, password, client.address)
        elif (await authenticate_passkey(settings, session, credential)).id != user.id:
            raise ApiError(ErrorCode.INVALID_PASSKEY, "passkey belongs to another user")
    except ApiError as error:
        return await render_reauthentication(request, session, user, error)
    principal.device_session.reauthenticated_at = get_current_time()
    await session.commit()
    return create_redirect(next_path)


@router.post("/sign-out")
async def submit_sign_out(request: Request, session: SessionDependency) -> Response:
    if rows := await sessions.find_browser_session(session, read_cookie(request, Cookie.SESSION)):
        user, device_session = rows
        await sessions.revoke_session(session, user.id, device_session.id)
        await session.commit()
    return create_redirect("/account/sign-in", notice=Notice.SIGNED_OUT)
