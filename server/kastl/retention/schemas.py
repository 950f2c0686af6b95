from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from kastl.auth.schemas import AuthorizationGrant
from kastl.retention.models import DeletionState
from kastl.schemas import ApiModel, StorableText
from kastl.web.translations import Language


class CreateDeletionRequest(ApiModel):
    password: StorableText | None = None
    passkey: AuthorizationGrant | None = None
    language: Language | None = Field(
        default=None, description="Of the confirmation mail. Default: Accept-Language"
    )

    @model_validator(mode="after")
    def check_single_credential(self) -> Self:
        if (self.password is None) == (self.passkey is None):
            raise ValueError("expected exactly one of password and passkey")
        return self


class DeletionRequestResponse(ApiModel):
    id: UUID
    requested_at: datetime
    state: DeletionState


class ExportedPasskey(ApiModel):
    name: str
    created_at: datetime
    last_used_at: datetime | None


class ExportedDevice(ApiModel):
    client_type: str
    device_name: str
    created_at: datetime
