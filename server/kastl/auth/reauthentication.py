"""A fresh proof of identity from a user who is signed in to the app."""

from kastl.accounts.models import User
from kastl.auth.authorization_codes import authenticate_grant
from kastl.auth.passwords import authenticate_password
from kastl.auth.schemas import AuthorizationGrant
from kastl.database import DatabaseSession
from kastl.errors import ApiError, ErrorCode
from kastl.settings import Settings


async def reauthenticate_user(
    settings: Settings,
    session: DatabaseSession,
    user: User,
    credential: str | AuthorizationGrant,
    client_address: str,
) -> None:
    """`credential` is the password or the result of a passkey ceremony."""
    try:
        if isinstance(credential, str):
            await authenticate_password(settings, session, user.email, credential, client_address)
        elif (await authenticate_grant(session, credential)).id != user.id:
            raise ApiError(ErrorCode.REAUTHENTICATION_FAILED, "passkey belongs to another user")
    except ApiError as error:
        # The app takes status 401 for an expired access token.
        if error.code.status_code == 401:
            raise ApiError(ErrorCode.REAUTHENTICATION_FAILED, str(error)) from error
        raise
