"""Process configuration, read from DATABASE_URL and the KASTL_* environment variables."""

import base64
import re
from pathlib import Path
from typing import Annotated, Literal

from pydantic import AfterValidator, EmailStr, Field, HttpUrl, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

SECRET_SIZE_BYTES = 32
MIN_DISTINCT_SECRET_BYTE_COUNT = 16


def decode_secret(secret: SecretStr) -> bytes:
    return base64.b64decode(secret.get_secret_value(), validate=True)


def validate_secret(secret: SecretStr) -> SecretStr:
    decoded = decode_secret(secret)
    if len(decoded) != SECRET_SIZE_BYTES or len(set(decoded)) < MIN_DISTINCT_SECRET_BYTE_COUNT:
        raise ValueError("expected 32 random bytes in Base64, as from `openssl rand -base64 32`")
    return secret


def normalize_base_url(url: str) -> str:
    return str(HttpUrl(url)).rstrip("/")


def remove_driver_name(database_url: str) -> str:
    """libpq rejects SQLAlchemy's `postgresql+psycopg://`."""
    return re.sub(r"^(\w+)\+\w+:", r"\1:", database_url)


DatabaseUrl = Annotated[str, AfterValidator(remove_driver_name)]
RandomSecret = Annotated[SecretStr, AfterValidator(validate_secret)]
BaseUrl = Annotated[str, AfterValidator(normalize_base_url)]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="KASTL_", env_ignore_empty=True, hide_input_in_errors=True
    )

    database_url: DatabaseUrl = Field(validation_alias="database_url", repr=False)
    broker_url: str = Field(repr=False)
    public_url: BaseUrl

    master_key: RandomSecret
    previous_master_keys: list[RandomSecret] = []
    token_secret: RandomSecret

    storage_directory: Path
    # Must be memory-backed (tmpfs): LibreOffice and Tesseract read plaintext from it.
    temporary_directory: Path

    operator_name: str
    operator_contact_email: EmailStr
    privacy_policy_url: HttpUrl
    imprint_url: HttpUrl
    hosting_country_code: str = Field(default="AT", pattern="^[A-Z]{2}$")
    hosting_city: str = "Vienna"
    backup_retention_days: int = Field(default=30, ge=0)

    registration_enabled: bool = False
    default_quota_bytes: int = Field(default=50 * 10**9, ge=0)
    access_token_lifetime_seconds: int = Field(default=15 * 60, gt=0)
    refresh_token_lifetime_days: int = Field(default=90, gt=0)
    app_redirect_uris: list[str] = ["kastl://auth"]

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: EmailStr

    model_base_url: BaseUrl
    model_name: str
    model_api_key: SecretStr | None = None
    model_server_type: Literal["vllm", "llama.cpp", "ollama"] = "vllm"
    model_context_tokens: int = Field(default=32_768, ge=2_048)
    model_supports_images: bool = False
    # The model has no switch for its reasoning, so it also reasons without Deep Think.
    model_always_reasons: bool = False
    model_timeout_seconds: float = Field(default=120, gt=0)
    searxng_base_url: BaseUrl | None = None

    libreoffice_command: str = "soffice"
    tesseract_command: str = "tesseract"
    conversion_timeout_seconds: float = Field(default=120, gt=0)
    ocr_timeout_seconds: float = Field(default=120, gt=0)


def load_settings() -> Settings:
    """Read the environment, or exit with one line for each missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        lines = []
        for detail in error.errors():
            name = str(detail["loc"][0]).upper()
            lines.append(
                f"  {name if name == 'DATABASE_URL' else f'KASTL_{name}'}: {detail['msg']}"
            )
        raise SystemExit("\n".join(["Invalid settings:", *lines])) from None
