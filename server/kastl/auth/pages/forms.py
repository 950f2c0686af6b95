"""Form fields, their validation and the display of their errors."""

import math
from typing import Annotated

from fastapi import Form, Request
from fastapi.responses import HTMLResponse

from kastl.accounts.passwords import MIN_PASSWORD_LENGTH
from kastl.accounts.service import is_valid_email, normalize_email
from kastl.errors import ApiError, ErrorCode
from kastl.schemas import StorableText
from kastl.web.pages import render_page
from kastl.web.translations import Translator, negotiate_language

MAX_NAME_LENGTH = 80

# The errors that a form shows, with their field. "form" is the notice above the fields.
FIELD_NAMES_BY_ERROR_CODE = {
    ErrorCode.INVALID_CREDENTIALS: "password",
    ErrorCode.INVALID_CODE: "code",
    ErrorCode.INVALID_PASSKEY: "form",
    ErrorCode.CHALLENGE_EXPIRED: "form",
    ErrorCode.ACCOUNT_LOCKED: "form",
    ErrorCode.RATE_LIMITED: "form",
}

FormText = Annotated[StorableText, Form(default_factory=str)]


class InvalidFieldError(ApiError):
    def __init__(self, field_name: str) -> None:
        super().__init__(ErrorCode.INVALID_REQUEST, f"form field {field_name} is invalid")
        self.field_name = field_name


def validate_email(email: str) -> str:
    if not is_valid_email(email):
        raise InvalidFieldError("email")
    return normalize_email(email)


def validate_new_password(password: str) -> str:
    if len(password) < MIN_PASSWORD_LENGTH:
        raise InvalidFieldError("new_password")
    return password


def validate_name(name: str) -> str:
    if not 1 <= len(name.strip()) <= MAX_NAME_LENGTH:
        raise InvalidFieldError("name")
    return name.strip()


def translate_error(request: Request, error: ApiError) -> dict[str, str]:
    """Return the message by its field name. Raise an `error` that no form shows."""
    if isinstance(error, InvalidFieldError):
        field_name, key = error.field_name, f"invalid_{error.field_name}"
    elif error.code in FIELD_NAMES_BY_ERROR_CODE:
        field_name, key = FIELD_NAMES_BY_ERROR_CODE[error.code], error.code
    else:
        raise error
    message = Translator(negotiate_language(request)).translate(
        f"auth.errors.{key}",
        count=math.ceil((error.body.retry_after_seconds or 0) / 60),
        min_password_length=MIN_PASSWORD_LENGTH,
        max_name_length=MAX_NAME_LENGTH,
    )
    return {field_name: message}


def render_form(
    request: Request, template_name: str, error: ApiError | None = None, /, **values: object
) -> HTMLResponse:
    return render_page(
        request,
        template_name,
        error.code.status_code if error else 200,
        errors=translate_error(request, error) if error else {},
        min_password_length=MIN_PASSWORD_LENGTH,
        max_name_length=MAX_NAME_LENGTH,
        **values,
    )
