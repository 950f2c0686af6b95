from datetime import datetime
from typing import Annotated, Any, Literal

from pydantic import Field

from kastl.schemas import ApiModel, StorableText

# RFC 7636, with the method S256.
CodeChallenge = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{43}$")]
CodeVerifier = Annotated[str, Field(pattern=r"^[A-Za-z0-9._~-]{43,128}$")]


class LoginRequest(ApiModel):
    email: StorableText
    password: StorableText


class TwoFactorRequest(ApiModel):
    challenge_token: StorableText
    code: StorableText = Field(description="A six-digit code or a recovery code")


class RefreshRequest(ApiModel):
    refresh_token: StorableText


class SessionResponse(ApiModel):
    access_token: str
    refresh_token: str
    expires_at: datetime


class PasskeyOptionsResponse(ApiModel):
    """WebAuthn's PublicKeyCredentialRequestOptionsJSON."""

    challenge: str
    rp_id: str
    timeout: int
    user_verification: Literal["required"] = "required"


class PasskeyVerifyRequest(ApiModel):
    credential: dict[str, Any] = Field(description="WebAuthn's AuthenticationResponseJSON")
    redirect_uri: StorableText
    code_challenge: CodeChallenge
    state: StorableText = ""


class PasskeyVerifyResponse(ApiModel):
    redirect_url: str


class AuthorizationGrant(ApiModel):
    code: StorableText
    code_verifier: CodeVerifier
