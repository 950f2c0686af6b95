import qrcode
from fastapi import Request, Response
from pyotp import TOTP, random_base32
from qrcode.image.svg import SvgPathFillImage

from kastl.accounts.mails import MailType, enqueue_security_mail
from kastl.accounts.models import User
from kastl.accounts.service import lock_user
from kastl.auth import two_factor
from kastl.auth.clients import CurrentClient
from kastl.auth.pages.dependencies import CurrentPrincipal, Principal, ReauthenticatedPrincipal
from kastl.auth.pages.forms import FormText, render_form
from kastl.auth.pages.routing import Notice, create_page_router, create_redirect
from kastl.context import AppContext, ContextDependency, SessionDependency
from kastl.errors import ApiError

router = create_page_router("/account/two-factor")


def get_or_create_pending_secret(context: AppContext, principal: Principal) -> str:
    """The secret is stored, because a phone can reload the page while the user switches apps."""
    user, device_session = principal.user, principal.device_session
    if device_session.encrypted_pending_totp_secret is None:
        device_session.encrypted_pending_totp_secret = two_factor.encrypt_totp_secret(
            context, user, random_base32()
        )
    return two_factor.decrypt_totp_secret(
        context, user, device_session.encrypted_pending_totp_secret
    )


def render_setup_form(
    request: Request, user: User, secret: str, error: ApiError | None = None
) -> Response:
    uri = TOTP(secret).provisioning_uri(user.email, issuer_name="Kastl")
    svg = qrcode.make(uri, image_factory=SvgPathFillImage).to_string().decode()
    return render_form(
        request, "auth/two_factor_setup.html", error, secret=secret, uri=uri, qr_code_svg=svg
    )


@router.get("")
async def show_two_factor_status(
    request: Request,
    principal: CurrentPrincipal,
    session: SessionDependency,
    notice: Notice | None = None,
) -> Response:
    return render_form(
        request,
        "auth/two_factor.html",
        user=principal.user,
        recovery_code_count=await two_factor.count_recovery_codes(session, principal.user.id),
        notice_name=notice,
    )


@router.get("/setup")
async def show_two_factor_setup(
    request: Request,
    principal: ReauthenticatedPrincipal,
    context: ContextDependency,
    session: SessionDependency,
) -> Response:
    if principal.user.encrypted_totp_secret is not None:
        return create_redirect(router.prefix)
    secret = get_or_create_pending_secret(context, principal)
    await session.commit()
    return render_setup_form(request, principal.user, secret)


@router.post("/setup")
async def enable_two_factor(
    request: Request,
    code: FormText,
    principal: ReauthenticatedPrincipal,
    client: CurrentClient,
    context: ContextDependency,
    session: SessionDependency,
) -> Response:
    user = await lock_user(session, principal.user.id)
    if user.encrypted_totp_secret is not None:
        return create_redirect(router.prefix)
    secret = get_or_create_pending_secret(context, principal)
    try:
        codes = await two_factor.enable_two_factor(context, session, user, secret, code)
    except ApiError as error:
        return render_setup_form(request, user, secret, error)
    principal.device_session.encrypted_pending_totp_secret = None
    enqueue_security_mail(context, session, MailType.TWO_FACTOR_ENABLED, user, client.language)
    await session.commit()
    return render_form(request, "auth/recovery_codes.html", codes=codes)


@router.get("/disable")
async def show_two_factor_removal(
    request: Request, _principal: ReauthenticatedPrincipal
) -> Response:
    return render_form(
        request, "auth/confirm_action.html", action="disable_two_factor", back_path=router.prefix
    )


@router.post("/disable")
async def disable_two_factor(
    principal: ReauthenticatedPrincipal,
    client: CurrentClient,
    context: ContextDependency,
    session: SessionDependency,
) -> Response:
    user = await lock_user(session, principal.user.id)
    if user.encrypted_totp_secret is None:
        return create_redirect(router.prefix)
    await two_factor.disable_two_factor(session, user)
    enqueue_security_mail(context, session, MailType.TWO_FACTOR_DISABLED, user, client.language)
    await session.commit()
    return create_redirect(router.prefix, notice=Notice.TWO_FACTOR_DISABLED)


@router.get("/recovery-codes")
async def show_recovery_code_replacement(
    request: Request, _principal: ReauthenticatedPrincipal
) -> Response:
    return render_form(
        request, "auth/confirm_action.html", action="replace_codes", back_path=router.prefix
    )


@router.post("/recovery-codes")
async def replace_recovery_codes(
    request: Request,
    principal: ReauthenticatedPrincipal,
    client: CurrentClient,
    context: ContextDependency,
    session: SessionDependency,
) -> Response:
    user = await lock_user(session, principal.user.id)
    if user.encrypted_totp_secret is None:
        return create_redirect(router.prefix)
    codes = await two_factor.replace_recovery_codes(context, session, user)
    enqueue_security_mail(context, session, MailType.RECOVERY_CODES_REPLACED, user, client.language)
    await session.commit()
    return render_form(request, "auth/recovery_codes.html", codes=codes)
