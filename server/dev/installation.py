"""The production commands as separate processes, on a temporary database and directory."""

import os
import re
import secrets
import subprocess
import sys
import tempfile
import time
from collections.abc import AsyncIterator, Iterator, Sequence
from contextlib import aclosing, asynccontextmanager, contextmanager
from pathlib import Path
from unittest.mock import patch
from uuid import uuid4

import httpx2
from argon2 import PasswordHasher, profiles

from dev.api_client import ApiClient
from dev.databases import create_temporary_database
from dev.environment import SERVER_DIRECTORY, build_isolated_environment, build_setting_values
from dev.servers import find_free_port
from dev.stack import kill_process_group, run_fakes, stop_processes
from kastl.accounts.models import User
from kastl.accounts.service import create_user
from kastl.context import AppContext, create_context
from kastl.settings import load_settings

CHECKOUT_COMMAND = ("env", f"PYTHONPATH={SERVER_DIRECTORY}", sys.executable, "-m", "kastl")
API_NAMES = ("api-1", "api-2")
WORKER_NAMES = ("worker-default", "worker-bulk")
# The same share of the CPU as CPUWeight=25 in the systemd unit.
WORKER_COMMAND_PREFIX = ("nice", "-n", "6")
# Identifies the connections of the processes in pg_stat_activity.
APPLICATION_NAME = "kastl-installation"
READY_PATTERN = re.compile("Uvicorn running on|process is ready")
START_TIMEOUT_SECONDS = 180
REQUEST_TIMEOUT_SECONDS = 180
PASSWORD = secrets.token_urlsafe()


class Installation:
    """Two API processes, two workers and the scheduler. Each writes to its own log file."""

    def __init__(
        self, directory: Path, kastl_command: Sequence[str], environment: dict[str, str]
    ) -> None:
        self.directory = directory
        self.environment = environment
        self.log_directory = directory / "logs"
        self.log_directory.mkdir()
        self.storage_directory = Path(environment["KASTL_STORAGE_DIRECTORY"])
        self.temporary_directory = Path(environment["KASTL_TEMPORARY_DIRECTORY"])
        self.database_url = environment["DATABASE_URL"]
        self.api_ports = [find_free_port() for _ in API_NAMES]
        environment.setdefault("KASTL_PUBLIC_URL", f"http://127.0.0.1:{self.api_ports[0]}")
        self._kastl_command = kastl_command
        self._processes: dict[str, subprocess.Popen[bytes]] = {}
        self._arguments_by_name = {
            "api-1": f"serve --port {self.api_ports[0]}",
            "api-2": f"serve --port {self.api_ports[1]}",
            "worker-default": "worker --queue default",
            "worker-bulk": "worker --queue bulk",
            "scheduler": "scheduler",
        }

    def run_command(self, command_name: str, input_text: str = "") -> str:
        """Return the output of `kastl COMMAND_NAME`. Raises if its exit code is not 0."""
        result = subprocess.run(
            [*self._kastl_command, command_name],
            cwd=self.directory,
            env=self.environment,
            input=input_text,
            capture_output=True,
            text=True,
        )
        if result.returncode != 0:
            raise RuntimeError(f"kastl {command_name} failed:\n{result.stdout}{result.stderr}")
        return result.stdout.strip()

    def start_processes(self, *names: str) -> None:
        """Start the named processes, or all stopped ones, and wait until they are ready."""
        stopped_names = self._arguments_by_name.keys() - self._processes.keys()
        start_counts = {name: self._count_starts(name) for name in names or stopped_names}
        for name in start_counts:
            prefix = WORKER_COMMAND_PREFIX if name in WORKER_NAMES else ()
            with self._get_log_path(name).open("ab") as log_file:
                self._processes[name] = subprocess.Popen(
                    [*prefix, *self._kastl_command, *self._arguments_by_name[name].split()],
                    cwd=self.directory,
                    env=self.environment,
                    stdout=log_file,
                    stderr=log_file,
                    process_group=0,
                )
        deadline = time.monotonic() + START_TIMEOUT_SECONDS
        for name, start_count in start_counts.items():
            while self._count_starts(name) == start_count:
                if self._processes[name].poll() is not None or time.monotonic() > deadline:
                    raise RuntimeError(f"{name} did not start:\n{self.read_log(name)[-2000:]}")
                time.sleep(0.2)

    def stop_processes(self, *names: str) -> None:
        """Send SIGTERM to the named processes, or to all of them."""
        stop_processes([self._processes.pop(name) for name in names or list(self._processes)])

    def kill_process(self, name: str) -> None:
        kill_process_group(self._processes.pop(name))

    def read_log(self, name: str) -> str:
        path = self._get_log_path(name)
        return path.read_text() if path.exists() else ""

    def read_all_logs(self) -> str:
        return "".join(path.read_text() for path in self.log_directory.iterdir())

    def create_client(self, api_index: int = 0) -> ApiClient:
        return ApiClient(
            base_url=f"http://127.0.0.1:{self.api_ports[api_index]}",
            timeout=REQUEST_TIMEOUT_SECONDS,
            # uvicorn closes an idle connection after 5 seconds.
            limits=httpx2.Limits(keepalive_expiry=2),
            trust_env=False,
        )

    @asynccontextmanager
    async def open_context(self) -> AsyncIterator[AppContext]:
        with patch.dict(os.environ, self.environment, clear=True):
            settings = load_settings()
        async with aclosing(create_context(settings)) as context:
            yield context

    async def log_in_to_new_account(self, client: ApiClient) -> User:
        """The account has `PASSWORD`."""
        async with self.open_context() as context, context.create_session() as session:
            user = await create_user(
                context,
                session,
                email=f"{uuid4().hex}@example.com",
                display_name="User",
                password_hash=PasswordHasher.from_parameters(profiles.CHEAPEST).hash(PASSWORD),
            )
            await session.commit()
        await client.log_in(user.email, PASSWORD)
        return user

    def _get_log_path(self, name: str) -> Path:
        return self.log_directory / f"{name}.log"

    def _count_starts(self, name: str) -> int:
        return len(READY_PATTERN.findall(self.read_log(name)))


def build_environment(
    database_url: str, directory: Path, setting_values: dict[str, str]
) -> dict[str, str]:
    temporary_directory = directory / "temporary"
    temporary_directory.mkdir()
    values = build_setting_values(database_url, directory) | {
        "temporary_directory": str(temporary_directory),
        "access_token_lifetime_seconds": str(24 * 60 * 60),
        **setting_values,
    }
    return {
        **build_isolated_environment(),
        **{f"KASTL_{name.upper()}": value for name, value in values.items()},
        "DATABASE_URL": database_url,
        "PGAPPNAME": APPLICATION_NAME,
        "TMPDIR": str(temporary_directory),
    }


@contextmanager
def create_installation(
    kastl_command: Sequence[str] = CHECKOUT_COMMAND, **setting_values: str
) -> Iterator[Installation]:
    """Yield an installation with an empty database and no running process."""
    with (
        create_temporary_database() as database_url,
        tempfile.TemporaryDirectory(prefix="kastl-") as directory,
        run_fakes(Path(directory)) as fake_values,
    ):
        environment = build_environment(database_url, Path(directory), fake_values | setting_values)
        installation = Installation(Path(directory), kastl_command, environment)
        try:
            yield installation
        finally:
            installation.stop_processes()


@contextmanager
def run_installation(
    kastl_command: Sequence[str] = CHECKOUT_COMMAND, **setting_values: str
) -> Iterator[Installation]:
    with create_installation(kastl_command, **setting_values) as installation:
        installation.run_command("migrate")
        # The PostgreSQL broker creates its tables on first use, which races between processes.
        installation.start_processes("worker-default")
        installation.start_processes()
        yield installation
