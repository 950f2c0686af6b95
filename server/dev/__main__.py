"""Development commands: `python -m dev --help`."""

import asyncio
import signal
import time
from types import FrameType
from typing import NoReturn

import typer

from dev.databases import create_database, get_database_url
from dev.environment import SERVER_DIRECTORY
from dev.preflight import check_master_key, list_missing_programs
from dev.schema import check_schema, write_openapi
from dev.seed import seed_database
from dev.stack import run_stack, run_temporary_stack

# scripts/serverProcess.ts waits for this line.
READY_MESSAGE = "Server is ready"
STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM, signal.SIGHUP)

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.command()(write_openapi)
cli.command()(check_schema)


def handle_stop_signal(_signal_number: int, _frame: FrameType | None) -> NoReturn:
    """Unwind the stack. Further signals are ignored, so that they cannot interrupt the cleanup."""
    for stop_signal in STOP_SIGNALS:
        # With SIG_IGN, Python reports a signal that is already pending as an error.
        signal.signal(stop_signal, lambda *_: None)
    raise SystemExit


@cli.command("serve")
def serve_stack(
    host: str = "127.0.0.1", port: int = 8000, temporary: bool = False, seed: bool = True
) -> None:
    """Migrate and seed the database, then run the API, the workers and the fakes."""
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, handle_stop_signal)
    if temporary:
        stack_manager = run_temporary_stack(port)
    else:
        create_database(get_database_url())
        stack_manager = run_stack(get_database_url(), SERVER_DIRECTORY / ".data", host, port)
    with stack_manager as stack:
        check_master_key(stack.settings)
        for message in list_missing_programs(stack.settings):
            typer.echo(message)
        if seed:
            asyncio.run(seed_database(stack.settings, stack.api_url))
        typer.echo(READY_MESSAGE)
        while True:
            stack.check_processes()
            time.sleep(1)


cli()
