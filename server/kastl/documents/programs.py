"""Execution of external programs in a private directory, under a timeout and a memory limit."""

import logging
import math
import os
import shutil
import signal
import subprocess
import sys
import tempfile
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from functools import cache
from pathlib import Path

from kastl.documents import limits, sandbox
from kastl.documents.errors import ProcessingError
from kastl.drive.models import SkipReason
from kastl.settings import Settings

logger = logging.getLogger(__name__)

DIRECTORY_PREFIX = "kastl-program-"
# The other variables of a worker include the master key.
INHERITED_VARIABLE_NAMES = ("PATH", "TESSDATA_PREFIX")


def delete_abandoned_directories(settings: Settings) -> None:
    """Delete the private directories that a killed worker left behind."""
    max_age_seconds = max(settings.conversion_timeout_seconds, settings.ocr_timeout_seconds) + 30
    for directory in settings.temporary_directory.glob(f"{DIRECTORY_PREFIX}*"):
        with suppress(FileNotFoundError):
            if time.time() - directory.stat().st_mtime > max_age_seconds:
                shutil.rmtree(directory, ignore_errors=True)


@contextmanager
def create_private_directory(settings: Settings) -> Iterator[Path]:
    delete_abandoned_directories(settings)
    with tempfile.TemporaryDirectory(
        prefix=DIRECTORY_PREFIX, dir=settings.temporary_directory
    ) as directory:
        yield Path(directory).absolute()


@cache
def log_missing_sandbox_once() -> None:
    abi_version = sandbox.get_landlock_abi_version()
    if abi_version < sandbox.MIN_NETWORK_ABI_VERSION:
        logger.warning("Landlock abi_version=%s cannot fully confine programs", abi_version)


def run_program(
    command: list[str], directory: Path, timeout_seconds: float, failure_reason: SkipReason
) -> None:
    """Raise ProcessingError with `failure_reason` if the program is missing or fails."""
    log_missing_sandbox_once()
    environment = {
        name: os.environ[name] for name in INHERITED_VARIABLE_NAMES if name in os.environ
    }
    environment |= {"HOME": str(directory), "TMPDIR": str(directory), "OMP_THREAD_LIMIT": "1"}
    limit_values = [limits.PROGRAM_MEMORY_LIMIT_BYTES, math.ceil(2 * timeout_seconds)]
    process = subprocess.Popen(
        [sys.executable, "-I", "-S", sandbox.__file__, *map(str, limit_values), *command],
        cwd=directory,
        env=environment,
        stdin=subprocess.DEVNULL,
        stdout=subprocess.DEVNULL,
        stderr=subprocess.DEVNULL,
        start_new_session=True,
    )
    try:
        exit_code = process.wait(timeout_seconds)
    except subprocess.TimeoutExpired:
        os.killpg(process.pid, signal.SIGKILL)
        process.wait()
        raise ProcessingError(
            SkipReason.TIMEOUT, f"{command[0]} exceeded timeout_seconds={timeout_seconds}"
        ) from None
    if exit_code != 0:
        raise ProcessingError(failure_reason, f"{command[0]} ended with exit_code={exit_code}")
