from fastapi import APIRouter

from kastl.accounts.schemas import (
    HostingResponse,
    UpdateProfileRequest,
    UserResponse,
    build_hosting_response,
    build_user_response,
)
from kastl.accounts.service import lock_user
from kastl.auth import authorization_codes, passkeys, sessions, two_factor
from kastl.auth.clients import CurrentClient
from kastl.auth.dependencies import CurrentUser, DeviceSessionId
from kastl.auth.pages.router import router as pages_router
from kastl.auth.passwords import authenticate_password
from kastl.auth.rate_limits import CLIENT_PASSKEY_LIMIT
from kastl.auth.schemas import (
    AuthorizationGrant,
    LoginRequest,
    PasskeyOptionsResponse,
    PasskeyVerifyRequest,
    PasskeyVerifyResponse,
    RefreshRequest,
    SessionResponse,
    TwoFactorRequest,
)
from kastl.context import ContextDependency, ReadSessionDependency, SessionDependency
from kastl.errors import ApiError, ErrorCode

router = APIRouter(tags=["auth"])
router.include_router(pages_router)


@router.post("/auth/login")
async def log_in(
    body: LoginRequest,
    client: CurrentClient,
    context: ContextDependency,
    session: SessionDependency,
) -> SessionResponse:
    user = await authenticate_password(
        context.settings, session, body.email, body.password, client.address
    )
    if user.encrypted_totp_secret is not None:
        challenge_token = two_factor.create_challenge_token(session, user)
        await session.commit()
        raise ApiError(
            ErrorCode.TWO_FACTOR_REQUIRED,
            "send challengeToken and a code to /auth/2fa",
            challenge_token=challenge_token,
        )
    tokens = sessions.create_app_session(context.settings, session, user, client.device_name)
    await session.commit()
    return tokens


@router.post("/auth/2fa")
async def verify_two_factor_code(
    body: TwoFactorRequest,
    client: CurrentClient,
    context: ContextDependency,
    session: SessionDependency,
) -> SessionResponse:
    user = await two_factor.authenticate_code(context, session, body.challenge_token, body.code)
    tokens = sessions.create_app_session(context.settings, session, user, client.device_name)
    await session.commit()
    return tokens


@router.post("/auth/passkey/options")
async def create_passkey_options(
    client: CurrentClient, context: ContextDependency, session: SessionDependency
) -> PasskeyOptionsResponse:
    await CLIENT_PASSKEY_LIMIT.count_attempt(context.settings, session, client.address)
    options = passkeys.create_authentication_options(context.settings, session)
    await session.commit()
    return options


@router.post("/auth/passkey/verify")
async def verify_passkey(
    body: PasskeyVerifyRequest, context: ContextDependency, session: SessionDependency
) -> PasskeyVerifyResponse:
    authorization_codes.check_redirect_uri(context.settings, body.redirect_uri)
    user = await passkeys.authenticate_passkey(context.settings, session, body.credential)
    code = authorization_codes.create_authorization_code(session, user, body.code_challenge)
    await session.commit()
    url = authorization_codes.build_redirect_url(body.redirect_uri, code=code, state=body.state)
    return PasskeyVerifyResponse(redirect_url=url)


@router.post("/auth/passkey/exchange")
async def exchange_authorization_code(
    body: AuthorizationGrant,
    client: CurrentClient,
    context: ContextDependency,
    session: SessionDependency,
) -> SessionResponse:
    user = await authorization_codes.authenticate_grant(session, body)
    tokens = sessions.create_app_session(context.settings, session, user, client.device_name)
    await session.commit()
    return tokens


@router.post("/auth/refresh")
async def refresh_session(
    body: RefreshRequest, context: ContextDependency, session: SessionDependency
) -> SessionResponse:
    tokens = await sessions.refresh_app_session(context.settings, session, body.refresh_token)
    await session.commit()
    return tokens


@router.post("/auth/logout", status_code=204)
async def log_out(
    user: CurrentUser, device_session_id: DeviceSessionId, session: SessionDependency
) -> None:
    await sessions.revoke_session(session, user.id, device_session_id)
    await session.commit()


@router.get("/hosting")
async def get_hosting(context: ContextDependency) -> HostingResponse:
    return build_hosting_response(context.settings)


@router.get("/me")
async def get_profile(
    user: CurrentUser, context: ContextDependency, session: ReadSessionDependency
) -> UserResponse:
    passkey_count = len(await passkeys.list_passkeys(session, user.id))
    return build_user_response(context.settings, user, passkey_count)


@router.patch("/me")
async def update_profile(
    body: UpdateProfileRequest,
    user: CurrentUser,
    context: ContextDependency,
    session: SessionDependency,
) -> UserResponse:
    user = await lock_user(session, user.id)
    user.push_enabled = body.push_enabled
    await session.commit()
    return await get_profile(user, context, session)
