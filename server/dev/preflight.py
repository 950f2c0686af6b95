"""Start-up checks that name the remedy."""

import shutil
import subprocess

import psycopg
from sqlalchemy import make_url

from kastl.settings import Settings, decode_secret
from kastl.storage.keyring import compute_master_key_id


def check_master_key(settings: Settings) -> None:
    master_key_id = compute_master_key_id(decode_secret(settings.master_key))
    with psycopg.connect(settings.database_url) as connection:
        query = "SELECT 1 FROM users WHERE master_key_id <> %s"
        if connection.execute(query, [master_key_id]).fetchone():
            name = make_url(settings.database_url).database
            raise SystemExit(
                f"The database {name} was encrypted with the keys of another server/.data.\n"
                f"Run `dropdb {name}` to start again, or set DATABASE_URL to another database."
            )


def list_missing_programs(settings: Settings) -> list[str]:
    messages = []
    if shutil.which(settings.libreoffice_command) is None:
        messages.append(
            f"LibreOffice ({settings.libreoffice_command}) is not on PATH: "
            "Office, text and CSV files get no preview and are not searchable."
        )
    if shutil.which(settings.tesseract_command) is None:
        messages.append("Tesseract is not on PATH: scans and photos are not searchable.")
    elif (
        b"deu" not in subprocess.check_output([settings.tesseract_command, "--list-langs"]).split()
    ):
        messages.append("Tesseract lacks German (deu): scans and photos are read incorrectly.")
    return messages
