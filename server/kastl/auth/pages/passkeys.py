from uuid import UUID

from fastapi import Request, Response

from kastl.accounts.mails import MailType, enqueue_security_mail
from kastl.accounts.models import User
from kastl.auth import passkeys
from kastl.auth.clients import CurrentClient
from kastl.auth.pages.dependencies import CurrentPrincipal, ReauthenticatedPrincipal
from kastl.auth.pages.forms import FormText, render_form, validate_name
from kastl.auth.pages.routing import Notice, create_page_router, create_redirect
from kastl.context import ContextDependency, SessionDependency
from kastl.database import DatabaseSession
from kastl.errors import ApiError
from kastl.settings import Settings

router = create_page_router("/account/passkeys")


async def render_passkey_form(
    request: Request,
    settings: Settings,
    session: DatabaseSession,
    user: User,
    name: str,
    error: ApiError | None = None,
) -> Response:
    options = await passkeys.create_registration_options(settings, session, user)
    await session.commit()
    return render_form(request, "auth/add_passkey.html", error, options=options, name=name)


@router.get("")
async def show_passkeys(
    request: Request,
    principal: CurrentPrincipal,
    session: SessionDependency,
    notice: Notice | None = None,
) -> Response:
    user_passkeys = await passkeys.list_passkeys(session, principal.user.id)
    return render_form(request, "auth/passkeys.html", passkeys=user_passkeys, notice_name=notice)


@router.get("/add")
async def show_passkey_form(
    request: Request,
    principal: ReauthenticatedPrincipal,
    client: CurrentClient,
    context: ContextDependency,
    session: SessionDependency,
) -> Response:
    return await render_passkey_form(
        request, context.settings, session, principal.user, client.device_name
    )


@router.post("/add")
async def add_passkey(
    request: Request,
    name: FormText,
    credential: FormText,
    principal: ReauthenticatedPrincipal,
    client: CurrentClient,
    context: ContextDependency,
    session: SessionDependency,
) -> Response:
    settings, user = context.settings, principal.user
    try:
        await passkeys.register_passkey(settings, session, user, credential, validate_name(name))
    except ApiError as error:
        return await render_passkey_form(request, settings, session, user, name, error)
    enqueue_security_mail(context, session, MailType.PASSKEY_ADDED, user, client.language)
    await session.commit()
    return create_redirect(router.prefix, notice=Notice.PASSKEY_ADDED)


@router.get("/{passkey_id}/remove")
async def show_passkey_removal(
    request: Request,
    passkey_id: UUID,
    principal: ReauthenticatedPrincipal,
    session: SessionDependency,
) -> Response:
    passkey = await passkeys.get_passkey(session, principal.user.id, passkey_id)
    return render_form(
        request,
        "auth/confirm_action.html",
        action="remove_passkey",
        name=passkey.name,
        back_path=router.prefix,
    )


@router.post("/{passkey_id}/remove")
async def remove_passkey(
    passkey_id: UUID,
    principal: ReauthenticatedPrincipal,
    client: CurrentClient,
    context: ContextDependency,
    session: SessionDependency,
) -> Response:
    user = principal.user
    await session.delete(await passkeys.get_passkey(session, user.id, passkey_id))
    enqueue_security_mail(context, session, MailType.PASSKEY_REMOVED, user, client.language)
    await session.commit()
    return create_redirect(router.prefix, notice=Notice.PASSKEY_REMOVED)
