"""The processes and fakes of a complete server."""

import os
import signal
import subprocess
import sys
import tempfile
import time
from collections.abc import Collection, Iterator
from contextlib import ExitStack, contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from unittest.mock import patch

import httpx2

from dev.databases import create_temporary_database
from dev.environment import (
    SERVER_DIRECTORY,
    build_isolated_environment,
    build_setting_values,
    export_settings,
)
from dev.fake_mailer import run_fake_mailer
from dev.fake_model.app import create_fake_model_app
from dev.fake_search import create_fake_search_app
from dev.servers import find_free_port, serve_in_thread
from kastl.migrations import migrate_database
from kastl.settings import Settings, load_settings
from kastl.task_queue import QueueName, create_celery_app

STOP_TIMEOUT_SECONDS = 4


@dataclass(frozen=True)
class Stack:
    api_url: str
    settings: Settings
    processes: dict[str, subprocess.Popen[bytes]]

    def check_processes(self) -> None:
        for name, process in self.processes.items():
            if process.poll() is not None:
                raise SystemExit(f"The {name} process exited with code {process.returncode}.")


def kill_process_group(process: subprocess.Popen[bytes]) -> None:
    with suppress(ProcessLookupError):
        os.killpg(process.pid, signal.SIGKILL)
    process.wait()


def stop_processes(processes: Collection[subprocess.Popen[bytes]]) -> None:
    deadline = time.monotonic() + STOP_TIMEOUT_SECONDS
    for process in processes:
        process.terminate()
    for process in processes:
        with suppress(subprocess.TimeoutExpired):
            process.wait(deadline - time.monotonic())
        kill_process_group(process)


@contextmanager
def run_processes(commands: dict[str, str]) -> Iterator[dict[str, subprocess.Popen[bytes]]]:
    """Run each command as `python -m COMMAND`, in its own process group."""
    processes = {
        name: subprocess.Popen(
            [sys.executable, "-m", *command.split()], cwd=SERVER_DIRECTORY, start_new_session=True
        )
        for name, command in commands.items()
    }
    try:
        yield processes
    finally:
        stop_processes(processes.values())


@contextmanager
def run_fakes(data_directory: Path) -> Iterator[dict[str, str]]:
    """Yield the settings that point at the fake model, search and SMTP servers."""
    with (
        serve_in_thread(create_fake_model_app()) as model_url,
        serve_in_thread(create_fake_search_app()) as search_url,
        run_fake_mailer(data_directory / "mail") as smtp_port,
    ):
        yield {
            "model_base_url": f"{model_url}/v1",
            "model_name": "Development fake",
            "searxng_base_url": search_url,
            "smtp_port": str(smtp_port),
        }


def create_broker_queues(broker_url: str) -> None:
    """The PostgreSQL transport creates its tables on first use, which races between processes."""
    with create_celery_app(broker_url).connection_for_write() as connection:
        for queue_name in QueueName:
            connection.SimpleQueue(queue_name.value).close()


def wait_until_ready(stack: Stack) -> None:
    while True:
        stack.check_processes()
        with suppress(httpx2.TransportError):
            if httpx2.get(f"{stack.api_url}/ready", trust_env=False).is_success:
                return
        time.sleep(0.2)


@contextmanager
def run_stack(database_url: str, data_directory: Path, host: str, port: int) -> Iterator[Stack]:
    setting_values = build_setting_values(database_url, data_directory)
    setting_values["public_url"] = f"http://localhost:{port}"
    commands = {
        "api": f"dev.api {host} {port}",
        "worker": "kastl worker --queue default",
        "bulk worker": "kastl worker --queue bulk",
        "scheduler": "kastl scheduler",
    }
    with ExitStack() as exit_stack:
        exit_stack.enter_context(patch.dict(os.environ))
        setting_values |= exit_stack.enter_context(run_fakes(data_directory))
        export_settings(database_url, setting_values)
        settings = load_settings()
        migrate_database(database_url)
        create_broker_queues(settings.broker_url)
        stack = Stack(
            f"http://127.0.0.1:{port}", settings, exit_stack.enter_context(run_processes(commands))
        )
        wait_until_ready(stack)
        yield stack


@contextmanager
def run_temporary_stack(port: int | None = None) -> Iterator[Stack]:
    """Run on a database and a data directory that are deleted afterwards."""
    with (
        patch.dict(os.environ, build_isolated_environment(), clear=True),
        create_temporary_database() as database_url,
        tempfile.TemporaryDirectory(prefix="kastl-") as data_directory,
        run_stack(
            database_url, Path(data_directory), "127.0.0.1", port or find_free_port()
        ) as stack,
    ):
        yield stack
