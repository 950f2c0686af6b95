"""WebAuthn ceremonies. Passkeys are discoverable, so no request names an account."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from datetime import timedelta
from typing import Any
from urllib.parse import urlsplit
from uuid import UUID

import webauthn
from sqlmodel import col, select
from webauthn import helpers
from webauthn.helpers.cose import COSEAlgorithmIdentifier
from webauthn.helpers.exceptions import WebAuthnException
from webauthn.helpers.structs import (
    AuthenticatorSelectionCriteria,
    PublicKeyCredentialDescriptor,
    ResidentKeyRequirement,
    UserVerificationRequirement,
)

from kastl.accounts.models import User
from kastl.accounts.service import lock_user
from kastl.auth.models import Passkey, TokenPurpose
from kastl.auth.one_time_tokens import consume_token, create_token
from kastl.auth.schemas import PasskeyOptionsResponse
from kastl.columns import get_current_time
from kastl.database import DatabaseSession
from kastl.errors import ApiError, ErrorCode, NotFoundError
from kastl.settings import Settings

CHALLENGE_LIFETIME = timedelta(minutes=5)
TIMEOUT_MS = CHALLENGE_LIFETIME // timedelta(milliseconds=1)
MAX_CREDENTIAL_ID_SIZE_BYTES = 1023
SUPPORTED_ALGORITHMS = [
    COSEAlgorithmIdentifier.ECDSA_SHA_256,
    COSEAlgorithmIdentifier.EDDSA,
    COSEAlgorithmIdentifier.RSASSA_PKCS1_v1_5_SHA_256,
]

CredentialJson = str | dict[str, Any]


def get_rp_id(settings: Settings) -> str:
    return str(urlsplit(settings.public_url).hostname)


def get_origin(settings: Settings) -> str:
    url = urlsplit(settings.public_url)
    return f"{url.scheme}://{url.netloc}"


@contextmanager
def convert_webauthn_errors() -> Iterator[None]:
    """The library lets built-in errors through for some malformed credentials."""
    try:
        yield
    except (WebAuthnException, ValueError, TypeError, LookupError, RecursionError) as error:
        raise ApiError(ErrorCode.INVALID_PASSKEY, f"credential is invalid: {error!a}") from error


def parse_challenge(client_data_json: bytes) -> str:
    return helpers.bytes_to_base64url(helpers.parse_client_data_json(client_data_json).challenge)


async def list_passkeys(session: DatabaseSession, user_id: UUID) -> Sequence[Passkey]:
    statement = select(Passkey).where(Passkey.user_id == user_id).order_by(col(Passkey.created_at))
    return (await session.exec(statement)).all()


async def get_passkey(session: DatabaseSession, user_id: UUID, passkey_id: UUID) -> Passkey:
    passkey = await session.get(Passkey, passkey_id)
    if passkey is None or passkey.user_id != user_id:
        raise NotFoundError("passkey", passkey_id)
    return passkey


async def lock_passkey(session: DatabaseSession, credential_id: bytes) -> Passkey | None:
    statement = select(Passkey).where(Passkey.credential_id == credential_id)
    return (await session.exec(statement.with_for_update())).first()


async def create_registration_options(
    settings: Settings, session: DatabaseSession, user: User
) -> dict[str, Any]:
    challenge = create_token(
        session, TokenPurpose.PASSKEY_REGISTRATION, CHALLENGE_LIFETIME, user_id=user.id
    )
    options = webauthn.generate_registration_options(
        rp_id=get_rp_id(settings),
        rp_name="Kastl",
        user_id=user.id.bytes,
        user_name=user.email,
        user_display_name=user.display_name,
        challenge=helpers.base64url_to_bytes(challenge),
        timeout=TIMEOUT_MS,
        authenticator_selection=AuthenticatorSelectionCriteria(
            resident_key=ResidentKeyRequirement.REQUIRED,
            user_verification=UserVerificationRequirement.REQUIRED,
        ),
        exclude_credentials=[
            PublicKeyCredentialDescriptor(id=passkey.credential_id)
            for passkey in await list_passkeys(session, user.id)
        ],
        supported_pub_key_algs=SUPPORTED_ALGORITHMS,
    )
    return helpers.options_to_json_dict(options)


async def register_passkey(
    settings: Settings,
    session: DatabaseSession,
    user: User,
    credential_json: CredentialJson,
    name: str,
) -> None:
    with convert_webauthn_errors():
        credential = helpers.parse_registration_credential_json(credential_json)
        challenge = parse_challenge(credential.response.client_data_json)
    stored_challenge = await consume_token(session, TokenPurpose.PASSKEY_REGISTRATION, challenge)
    if stored_challenge.user_id != user.id:
        raise ApiError(ErrorCode.INVALID_PASSKEY, "challenge was issued to another user")
    with convert_webauthn_errors():
        result = webauthn.verify_registration_response(
            credential=credential,
            expected_challenge=helpers.base64url_to_bytes(challenge),
            expected_rp_id=get_rp_id(settings),
            expected_origin=get_origin(settings),
            require_user_verification=True,
            supported_pub_key_algs=SUPPORTED_ALGORITHMS,
        )
    if len(result.credential_id) > MAX_CREDENTIAL_ID_SIZE_BYTES:
        message = f"credential id exceeds {MAX_CREDENTIAL_ID_SIZE_BYTES} bytes"
        raise ApiError(ErrorCode.INVALID_PASSKEY, message)
    if await lock_passkey(session, result.credential_id):
        raise ApiError(ErrorCode.INVALID_PASSKEY, "credential id is already registered")
    session.add(
        Passkey(
            user_id=user.id,
            name=name,
            credential_id=result.credential_id,
            public_key=result.credential_public_key,
            sign_count=result.sign_count,
        )
    )


def create_authentication_options(
    settings: Settings, session: DatabaseSession
) -> PasskeyOptionsResponse:
    return PasskeyOptionsResponse(
        challenge=create_token(session, TokenPurpose.PASSKEY_AUTHENTICATION, CHALLENGE_LIFETIME),
        rp_id=get_rp_id(settings),
        timeout=TIMEOUT_MS,
    )


async def authenticate_passkey(
    settings: Settings, session: DatabaseSession, credential_json: CredentialJson
) -> User:
    """Commit the use of the challenge and the new counter, then return the locked user."""
    with convert_webauthn_errors():
        credential = helpers.parse_authentication_credential_json(credential_json)
        challenge = parse_challenge(credential.response.client_data_json)
    await consume_token(session, TokenPurpose.PASSKEY_AUTHENTICATION, challenge)
    passkey = await lock_passkey(session, credential.raw_id)
    if passkey is None or credential.response.user_handle != passkey.user_id.bytes:
        raise ApiError(ErrorCode.INVALID_PASSKEY, "no passkey has this id and userHandle")
    with convert_webauthn_errors():
        result = webauthn.verify_authentication_response(
            credential=credential,
            expected_challenge=helpers.base64url_to_bytes(challenge),
            expected_rp_id=get_rp_id(settings),
            expected_origin=get_origin(settings),
            credential_public_key=passkey.public_key,
            credential_current_sign_count=passkey.sign_count,
            require_user_verification=True,
        )
    passkey.sign_count = result.new_sign_count
    passkey.last_used_at = get_current_time()
    await session.commit()
    return await lock_user(session, passkey.user_id)
