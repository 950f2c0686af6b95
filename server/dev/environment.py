"""The settings of development, tests and benchmarks."""

import base64
import json
import os
import secrets
import tempfile
from pathlib import Path

from kastl.database import build_driver_url
from kastl.settings import SECRET_SIZE_BYTES

SERVER_DIRECTORY = Path(__file__).parent.parent
# The settings that a temporary server takes from the developer's environment.
INHERITED_VARIABLE_NAMES = (
    "KASTL_ACCESS_TOKEN_LIFETIME_SECONDS",
    "KASTL_APP_REDIRECT_URIS",
    "KASTL_BROKER_URL",
    "KASTL_LIBREOFFICE_COMMAND",
    "KASTL_TESSERACT_COMMAND",
)


def build_isolated_environment() -> dict[str, str]:
    """Leave out the developer's other settings, which can name real storage and keys."""
    return {
        name: value
        for name, value in os.environ.items()
        if name in INHERITED_VARIABLE_NAMES or not name.startswith("KASTL_")
    }


def load_secrets(data_directory: Path) -> dict[str, str]:
    """Generate the secrets on first use and keep them beside the data that they protect."""
    path = data_directory / "secrets.json"
    if not path.exists():
        generated = {
            name: base64.b64encode(secrets.token_bytes(SECRET_SIZE_BYTES)).decode()
            for name in ("master_key", "token_secret")
        }
        path.touch(mode=0o600)
        path.write_text(json.dumps(generated))
    stored: dict[str, str] = json.loads(path.read_text())
    return stored


def build_setting_values(database_url: str, data_directory: Path) -> dict[str, str]:
    """Return every required setting except the addresses of the API and the fakes."""
    storage_directory = data_directory / "storage"
    storage_directory.mkdir(parents=True, exist_ok=True)
    driver_url = build_driver_url(database_url).render_as_string(hide_password=False)
    return load_secrets(data_directory) | {
        "broker_url": f"sqla+{driver_url}",
        "storage_directory": str(storage_directory),
        "temporary_directory": tempfile.gettempdir(),
        "operator_name": "Kastl Development",
        "operator_contact_email": "privacy@example.com",
        "privacy_policy_url": "https://example.com/privacy",
        "imprint_url": "https://example.com/imprint",
        "registration_enabled": "true",
        "smtp_host": "127.0.0.1",
        "smtp_security": "none",
        "mail_sender": "kastl@example.com",
    }


def export_settings(database_url: str, setting_values: dict[str, str]) -> None:
    """Set the variables for this process and its children. The developer's own values win."""
    os.environ["DATABASE_URL"] = database_url
    for name, value in setting_values.items():
        os.environ.setdefault(f"KASTL_{name.upper()}", value)
