from datetime import datetime

from kastl.schemas import ApiModel, StorableText


class LoginRequest(ApiModel):
    email: StorableText
    password: StorableText


class RefreshRequest(ApiModel):
    refresh_token: StorableText


class SessionResponse(ApiModel):
    access_token: str
    refresh_token: str
    expires_at: datetime
