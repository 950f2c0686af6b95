"""Transfer of a passkey sign-in from the browser to the app: a single-use code bound by PKCE."""

import hmac
from datetime import timedelta

from starlette.datastructures import URL
from webauthn.helpers import bytes_to_base64url

from kastl.accounts.models import User
from kastl.accounts.service import lock_user
from kastl.auth.models import TokenPurpose
from kastl.auth.one_time_tokens import consume_token, create_token, get_token_user, hash_token
from kastl.auth.schemas import AuthorizationGrant
from kastl.database import DatabaseSession
from kastl.errors import ApiError, ErrorCode
from kastl.settings import Settings

CODE_LIFETIME = timedelta(minutes=5)


def check_redirect_uri(settings: Settings, redirect_uri: str) -> None:
    if redirect_uri not in settings.app_redirect_uris:
        raise ApiError(ErrorCode.INVALID_REQUEST, "redirect URI is not in app_redirect_uris")


def build_redirect_url(redirect_uri: str, **parameters: str) -> str:
    return str(URL(redirect_uri).include_query_params(**parameters))


def compute_code_challenge(code_verifier: str) -> str:
    return bytes_to_base64url(hash_token(code_verifier))


def create_authorization_code(session: DatabaseSession, user: User, code_challenge: str) -> str:
    return create_token(
        session,
        TokenPurpose.AUTHORIZATION_CODE,
        CODE_LIFETIME,
        user_id=user.id,
        payload=code_challenge,
    )


async def authenticate_grant(session: DatabaseSession, grant: AuthorizationGrant) -> User:
    user = await get_token_user(session, TokenPurpose.AUTHORIZATION_CODE, grant.code)
    await lock_user(session, user.id)
    stored_code = await consume_token(session, TokenPurpose.AUTHORIZATION_CODE, grant.code)
    if not hmac.compare_digest(stored_code.payload, compute_code_challenge(grant.code_verifier)):
        raise ApiError(ErrorCode.INVALID_PASSKEY, "codeVerifier does not match the code challenge")
    return user
