"""Password reset and change."""

from fastapi import BackgroundTasks, Request, Response

from kastl.accounts.passwords import hash_password
from kastl.auth import passwords
from kastl.auth.clients import CurrentClient
from kastl.auth.models import TokenPurpose
from kastl.auth.one_time_tokens import get_token_user
from kastl.auth.pages.dependencies import CurrentPrincipal
from kastl.auth.pages.forms import FormText, render_form, validate_email, validate_new_password
from kastl.auth.pages.routing import Notice, create_page_router, create_redirect
from kastl.auth.rate_limits import count_mail_request
from kastl.context import ContextDependency, SessionDependency
from kastl.errors import ApiError

router = create_page_router("/account")


@router.get("/forgot-password")
async def show_reset_request(request: Request) -> Response:
    return render_form(request, "auth/forgot_password.html", email="")


@router.post("/forgot-password")
async def submit_reset_request(
    request: Request,
    email: FormText,
    background_tasks: BackgroundTasks,
    client: CurrentClient,
    context: ContextDependency,
    session: SessionDependency,
) -> Response:
    try:
        email = validate_email(email)
        await count_mail_request(context.settings, session, email, client.address)
    except ApiError as error:
        return render_form(request, "auth/forgot_password.html", error, email=email)
    # Runs after the response, whose timing must not reveal whether the account exists.
    background_tasks.add_task(passwords.start_password_reset, context, email, client.language)
    return render_form(request, "auth/mail_sent.html", email=email, form_name="forgot_password")


@router.get("/reset-password")
async def show_password_reset(
    request: Request, session: SessionDependency, token: str = ""
) -> Response:
    user = await get_token_user(session, TokenPurpose.PASSWORD_RESET, token)
    return render_form(request, "auth/reset_password.html", user=user)


@router.post("/reset-password")
async def submit_password_reset(
    request: Request,
    new_password: FormText,
    client: CurrentClient,
    context: ContextDependency,
    session: SessionDependency,
    token: str = "",
) -> Response:
    user = await get_token_user(session, TokenPurpose.PASSWORD_RESET, token)
    # Release the connection before hashing.
    await session.commit()
    try:
        password_hash = await hash_password(validate_new_password(new_password))
    except ApiError as error:
        return render_form(request, "auth/reset_password.html", error, user=user)
    await passwords.complete_password_reset(context, session, token, password_hash, client.language)
    await session.commit()
    return create_redirect("/account/sign-in", notice=Notice.PASSWORD_RESET)


@router.get("/password")
async def show_password_change(request: Request, principal: CurrentPrincipal) -> Response:
    return render_form(request, "auth/change_password.html", user=principal.user)


@router.post("/password")
async def submit_password_change(
    request: Request,
    password: FormText,
    new_password: FormText,
    principal: CurrentPrincipal,
    client: CurrentClient,
    context: ContextDependency,
    session: SessionDependency,
) -> Response:
    user = principal.user
    # Release the connection before hashing.
    await session.commit()
    try:
        password_hash = await hash_password(validate_new_password(new_password))
        await passwords.authenticate_password(
            context.settings, session, user.email, password, client.address
        )
    except ApiError as error:
        return render_form(request, "auth/change_password.html", error, user=user)
    await passwords.replace_password(
        context, session, user.id, password_hash, client.language, principal.device_session.id
    )
    await session.commit()
    return create_redirect("/account", notice=Notice.PASSWORD_CHANGED)
