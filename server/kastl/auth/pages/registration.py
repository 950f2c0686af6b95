from fastapi import BackgroundTasks, Request, Response

from kastl.accounts.passwords import hash_password
from kastl.auth import registration
from kastl.auth.clients import CurrentClient
from kastl.auth.models import TokenPurpose
from kastl.auth.one_time_tokens import get_token
from kastl.auth.pages.forms import (
    FormText,
    render_form,
    validate_email,
    validate_name,
    validate_new_password,
)
from kastl.auth.pages.routing import Notice, create_page_router, create_redirect
from kastl.auth.pages.sign_in import complete_sign_in
from kastl.auth.rate_limits import count_mail_request
from kastl.context import ContextDependency, SessionDependency
from kastl.errors import ApiError, ErrorCode
from kastl.settings import Settings

router = create_page_router("/account/register")


def check_registration_enabled(settings: Settings) -> None:
    if not settings.registration_enabled:
        raise ApiError(ErrorCode.NOT_FOUND, "registration_enabled is false")


@router.get("")
async def show_registration(request: Request) -> Response:
    return render_form(request, "auth/register.html", email="")


@router.post("")
async def submit_registration(
    request: Request,
    email: FormText,
    background_tasks: BackgroundTasks,
    client: CurrentClient,
    context: ContextDependency,
    session: SessionDependency,
) -> Response:
    check_registration_enabled(context.settings)
    try:
        email = validate_email(email)
        await count_mail_request(context.settings, session, email, client.address)
    except ApiError as error:
        return render_form(request, "auth/register.html", error, email=email)
    # Runs after the response, whose timing must not reveal whether the account exists.
    background_tasks.add_task(registration.start_registration, context, email, client.language)
    return render_form(request, "auth/mail_sent.html", email=email, form_name="register")


@router.get("/complete")
async def show_account_form(
    request: Request, context: ContextDependency, session: SessionDependency, token: str = ""
) -> Response:
    check_registration_enabled(context.settings)
    email = (await get_token(session, TokenPurpose.REGISTRATION, token)).payload
    return render_form(request, "auth/create_account.html", email=email, name="")


@router.post("/complete")
async def submit_account_form(
    request: Request,
    name: FormText,
    new_password: FormText,
    client: CurrentClient,
    context: ContextDependency,
    session: SessionDependency,
    token: str = "",
) -> Response:
    check_registration_enabled(context.settings)
    email = (await get_token(session, TokenPurpose.REGISTRATION, token)).payload
    # Release the connection before hashing.
    await session.commit()
    try:
        name = validate_name(name)
        password_hash = await hash_password(validate_new_password(new_password))
    except ApiError as error:
        return render_form(request, "auth/create_account.html", error, email=email, name=name)
    user = await registration.complete_registration(context, session, token, name, password_hash)
    response = create_redirect("/account", notice=Notice.ACCOUNT_CREATED)
    return await complete_sign_in(request, session, user, client, response)
