import os
import socket
import sys
import time
from pathlib import Path
from urllib.parse import urlsplit

import pytest
from fastapi import FastAPI

from dev.servers import serve_in_thread
from kastl.documents import limits
from kastl.documents.errors import ProcessingError
from kastl.documents.parser_process import run_parser
from kastl.documents.programs import DIRECTORY_PREFIX, run_program
from kastl.documents.sandbox import MIN_NETWORK_ABI_VERSION, get_landlock_abi_version
from kastl.drive.models import SkipReason

requires_linux = pytest.mark.skipif(sys.platform != "linux", reason="requires RLIMIT_DATA")
requires_landlock = pytest.mark.skipif(
    get_landlock_abi_version() < MIN_NETWORK_ABI_VERSION, reason="requires Landlock"
)


@pytest.fixture
def run_script(tmp_path):
    """`run_script(script)` runs a Bash script as an external program and returns its output."""
    directory = tmp_path / "private"
    directory.mkdir()

    def run_script(script):
        command = ["bash", "-c", f"({script}) >output 2>&1; true"]
        run_program(command, directory, 30, SkipReason.CONVERSION_FAILED)
        return (directory / "output").read_text()

    return run_script


def test_parser_is_ended_at_timeout(monkeypatch):
    monkeypatch.setattr(limits, "PARSER_TIMEOUT_SECONDS", 1)

    with pytest.raises(ProcessingError, check=lambda error: error.reason is SkipReason.TIMEOUT):
        run_parser(time.sleep, 60)


@requires_linux
def test_parser_cannot_exceed_memory_limit():
    with pytest.raises(ProcessingError, match="memory limit"):
        run_parser(bytearray, limits.PARSER_MEMORY_LIMIT_BYTES)


def test_crashed_parser_is_replaced():
    with pytest.raises(ProcessingError):
        run_parser(os.abort)

    assert run_parser(len, "abc") == 3


def test_parser_error_does_not_quote_content():
    with pytest.raises(ProcessingError, check=lambda error: "Kaution" not in repr(error)):
        run_parser(int, "Kaution")


def test_parser_response_of_an_unlisted_type_is_rejected():
    with pytest.raises(ProcessingError, match="ALLOWED_GLOBALS"):
        run_parser(Path, "a.txt")


@requires_landlock
def test_parser_cannot_read_the_server_directory(pytestconfig):
    with pytest.raises(ProcessingError, match="PermissionError"):
        run_parser(Path.read_text, pytestconfig.rootpath / "pyproject.toml")


@requires_landlock
def test_parser_cannot_write_a_file(tmp_path):
    with pytest.raises(ProcessingError, match="PermissionError"):
        run_parser(Path.write_text, tmp_path / "a.txt", "Kaution")


@requires_landlock
def test_parser_cannot_open_tcp_connection():
    with (
        serve_in_thread(FastAPI()) as server_url,
        pytest.raises(ProcessingError, match="PermissionError"),
    ):
        run_parser(socket.create_connection, ("127.0.0.1", urlsplit(server_url).port))


@requires_linux
def test_program_has_memory_limit(run_script):
    assert int(run_script("ulimit -d")) * 1024 == limits.PROGRAM_MEMORY_LIMIT_BYTES


def test_program_does_not_inherit_settings(run_script, monkeypatch):
    monkeypatch.setenv("KASTL_OPERATOR_NAME", "Operator")

    assert run_script('echo -n "$KASTL_OPERATOR_NAME"') == ""


@requires_landlock
def test_program_cannot_read_outside_its_directory(run_script, tmp_path):
    (tmp_path / "other.txt").write_text("Kaution")

    assert "Permission denied" in run_script("cat ../other.txt")


@requires_landlock
def test_program_cannot_open_tcp_connection(run_script):
    with serve_in_thread(FastAPI()) as server_url:
        output = run_script(f"echo >/dev/tcp/127.0.0.1/{urlsplit(server_url).port}")

    assert "Permission denied" in output


async def test_only_abandoned_directories_are_deleted(context, run_tasks):
    directory = context.settings.temporary_directory
    abandoned, active = (directory / f"{DIRECTORY_PREFIX}{suffix}" for suffix in "ab")
    abandoned.mkdir()
    active.mkdir()
    os.utime(abandoned, (0, 0))

    await run_tasks("documents.recover_stalled_jobs")

    assert list(directory.iterdir()) == [active]
