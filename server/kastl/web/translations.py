"""Language negotiation, message lookup and locale-dependent formatting."""

import tomllib
from dataclasses import dataclass
from datetime import datetime
from functools import cache
from typing import Any, Literal
from zoneinfo import ZoneInfo

from babel import dates, numbers
from fastapi import Request

from kastl.web.resources import find_resource_directories

Language = Literal["en", "de"]

DEFAULT_LANGUAGE = "en"
LANGUAGE_NAMES = {"en": "English", "de": "Deutsch"}
LOCALES_BY_LANGUAGE = {"en": "en_GB", "de": "de_AT"}
# The name of both the query parameter and the cookie.
LANGUAGE_PARAMETER = "lang"
TIME_ZONE = ZoneInfo("Europe/Vienna")
SIZE_UNITS = ("B", "KB", "MB", "GB", "TB")


@cache
def load_messages(language: str) -> dict[str, Any]:
    return {
        package_name: tomllib.loads((directory / f"{language}.toml").read_text("utf-8"))
        for package_name, directory in find_resource_directories("locales").items()
    }


def negotiate_language(request: Request) -> str:
    """Prefer the query parameter, then the cookie, then the order of Accept-Language."""
    tags = [
        request.query_params.get(LANGUAGE_PARAMETER, ""),
        request.cookies.get(LANGUAGE_PARAMETER, ""),
        *request.headers.get("Accept-Language", "").split(","),
    ]
    languages = (tag.strip()[:2].lower() for tag in tags)
    return next(filter(LANGUAGE_NAMES.get, languages), DEFAULT_LANGUAGE)


@dataclass(frozen=True)
class Translator:
    language: str

    @property
    def locale(self) -> str:
        return LOCALES_BY_LANGUAGE[self.language]

    def translate(self, key: str, **values: object) -> str:
        """Format the message at the dotted `key`. `count` selects its `one` or `other` form."""
        message: Any = load_messages(self.language)
        for segment in key.split("."):
            message = message[segment]
        if isinstance(message, dict):
            message = message["one" if values["count"] == 1 else "other"]
        return str(message).format(**values)

    def format_date(self, time: datetime) -> str:
        return dates.format_date(time.astimezone(TIME_ZONE), "long", locale=self.locale)

    def format_size(self, size_bytes: int) -> str:
        exponent = min((len(str(size_bytes)) - 1) // 3, len(SIZE_UNITS) - 1)
        number = numbers.format_decimal(size_bytes / 1000**exponent, "0.#", locale=self.locale)
        return f"{number}\N{NO-BREAK SPACE}{SIZE_UNITS[exponent]}"
