import base64

import pytest

from kastl.settings import Settings, load_settings


def test_missing_variable_is_named(monkeypatch):
    monkeypatch.delenv("KASTL_MODEL_BASE_URL", raising=False)

    with pytest.raises(SystemExit, match="KASTL_MODEL_BASE_URL: Field required"):
        load_settings()


@pytest.mark.parametrize("secret", [b"too short", bytes(32), b"changeme" * 4])
def test_placeholder_master_key_is_rejected(monkeypatch, secret):
    monkeypatch.setenv("KASTL_MASTER_KEY", base64.b64encode(secret).decode())

    with pytest.raises(SystemExit, match=r"KASTL_MASTER_KEY: .* expected 32 random bytes"):
        load_settings()


def test_driver_name_is_removed_from_database_url(base_settings):
    values = dict(base_settings) | {"database_url": "postgresql+psycopg://host/kastl"}

    assert Settings(**values).database_url == "postgresql://host/kastl"
