from uuid import UUID

from kastl.accounts.models import User
from kastl.schemas import ApiModel
from kastl.settings import Settings


class HostingResponse(ApiModel):
    country_code: str
    city: str
    operator_name: str
    contact_email: str
    privacy_policy_url: str
    imprint_url: str
    model_name: str
    web_search_available: bool
    backup_retention_days: int


class UserResponse(ApiModel):
    id: UUID
    email: str
    display_name: str
    storage_used_bytes: int
    storage_quota_bytes: int
    two_factor_enabled: bool
    passkey_count: int
    push_enabled: bool
    root_folder_id: UUID
    hosting: HostingResponse


class UpdateProfileRequest(ApiModel):
    push_enabled: bool


def build_hosting_response(settings: Settings) -> HostingResponse:
    return HostingResponse(
        country_code=settings.hosting_country_code,
        city=settings.hosting_city,
        operator_name=settings.operator_name,
        contact_email=settings.operator_contact_email,
        privacy_policy_url=str(settings.privacy_policy_url),
        imprint_url=str(settings.imprint_url),
        model_name=settings.model_name,
        web_search_available=settings.searxng_base_url is not None,
        backup_retention_days=settings.backup_retention_days,
    )


def build_user_response(settings: Settings, user: User, passkey_count: int) -> UserResponse:
    return UserResponse(
        id=user.id,
        email=user.email,
        display_name=user.display_name,
        storage_used_bytes=user.storage_used_bytes,
        storage_quota_bytes=user.storage_quota_bytes,
        two_factor_enabled=user.encrypted_totp_secret is not None,
        passkey_count=passkey_count,
        push_enabled=user.push_enabled,
        root_folder_id=user.root_folder_id,
        hosting=build_hosting_response(settings),
    )
