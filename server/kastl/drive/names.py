"""Validation, comparison and ordering of file and folder names."""

import re
import unicodedata

from kastl.errors import ApiError, ErrorCode

MAX_NAME_LENGTH = 255
# Keeps an index entry below PostgreSQL's limit of about 2,700 bytes.
MAX_SORT_KEY_LENGTH = 600
# The path separator, control characters, surrogates and bidirectional overrides.
FORBIDDEN_CHARACTER_PATTERN = re.compile(r"[/\x00-\x1f\x7f\ud800-\udfff\u202d\u202e]")
EXTENSION_PATTERN = re.compile(r"(?<=.)(\.tar)?\.\w{1,10}$")
NUMBER_PATTERN = re.compile(r"0*([0-9]+)")


def normalize_name(name: str) -> str:
    normalized = unicodedata.normalize("NFC", name).strip()
    if not 1 <= len(normalized) <= MAX_NAME_LENGTH:
        raise ApiError(
            ErrorCode.INVALID_NAME,
            f"name length={len(normalized)} is outside 1..{MAX_NAME_LENGTH}",
        )
    if match := FORBIDDEN_CHARACTER_PATTERN.search(normalized):
        raise ApiError(ErrorCode.INVALID_NAME, f"name contains the character {match[0]!a}")
    if normalized in {".", ".."}:
        raise ApiError(ErrorCode.INVALID_NAME, f"name={normalized!r} is reserved")
    return normalized


def compute_name_key(name: str) -> str:
    """Return the key under which names conflict: case and Unicode form are ignored."""
    return unicodedata.normalize("NFC", name.lower())


def compute_sort_key(name: str) -> str:
    """Return a key whose byte order sorts numbers by value and umlauts with their base letter."""
    decomposed = unicodedata.normalize("NFKD", name).casefold()
    letters = "".join(character for character in decomposed if not unicodedata.combining(character))
    sort_key = NUMBER_PATTERN.sub(lambda match: f"{len(match[1]):03}{match[1]}", letters)
    # The extension's dot sorts before a space, so that "a.pdf" precedes "a (1).pdf".
    return sort_key.replace(".", "\x01")[:MAX_SORT_KEY_LENGTH]


def add_copy_number(name: str, copy_number: int, *, has_extension: bool) -> str:
    match = EXTENSION_PATTERN.search(name) if has_extension else None
    extension = match[0] if match else ""
    suffix = f" ({copy_number}){extension}"
    return name.removesuffix(extension)[: MAX_NAME_LENGTH - len(suffix)] + suffix
