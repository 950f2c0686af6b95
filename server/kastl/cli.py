"""The `kastl` command."""

import logging.config
from typing import Annotated

import typer
import uvicorn

from kastl.app import create_app
from kastl.auth.commands import users_cli
from kastl.context import create_context, run_with_context
from kastl.logs import LOGGING_CONFIG
from kastl.maintenance.key_rotation import rewrap_user_keys
from kastl.maintenance.orphans import list_orphan_ids
from kastl.maintenance.verification import verify_storage
from kastl.migrations import migrate_database
from kastl.settings import load_settings
from kastl.storage.blob_store import BlobStore
from kastl.task_queue import QueueName
from kastl.worker import run_scheduler, run_worker

# Open event streams would otherwise delay a shutdown indefinitely.
SHUTDOWN_TIMEOUT_SECONDS = 10

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.add_typer(users_cli, name="users")


@cli.callback()
def configure_logging() -> None:
    """Run and maintain a Kastl server. Settings come from the environment."""
    logging.config.dictConfig(LOGGING_CONFIG)
    logging.captureWarnings(True)


@cli.command("serve")
def start_api(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Start one API process."""
    uvicorn.run(
        create_app(create_context(load_settings())),
        host=host,
        port=port,
        log_config=None,
        access_log=False,
        server_header=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


@cli.command("worker")
def start_worker(
    queue: Annotated[list[QueueName] | None, typer.Option(help="Default: every queue.")] = None,
    concurrency: Annotated[int, typer.Option(min=1)] = 2,
) -> None:
    """Start a worker."""
    run_worker(load_settings(), queue or list(QueueName), concurrency)


@cli.command("scheduler")
def start_scheduler() -> None:
    """Enqueue the periodic tasks. Run one per installation."""
    run_scheduler(load_settings())


@cli.command("migrate")
def run_migrations() -> None:
    """Upgrade the database schema."""
    migrate_database(load_settings().database_url)


@cli.command("rotate-master-key")
def rotate_master_key() -> None:
    """Rewrap the user keys from KASTL_PREVIOUS_MASTER_KEYS to KASTL_MASTER_KEY."""
    key_count = run_with_context(rewrap_user_keys)
    typer.echo(f"Rewrapped {key_count} user keys.")


@cli.command("verify-storage")
def report_storage_problems() -> None:
    """Decrypt every blob, and report missing, corrupted and orphan blobs and wrong quotas."""
    report = run_with_context(verify_storage)
    for problem in report.problems:
        typer.echo(problem)
    typer.echo(f"Verified {report.file_count} files: {len(report.problems)} problems.")
    raise typer.Exit(1 if report.problems else 0)


@cli.command("delete-orphans")
def delete_orphan_blobs() -> None:
    """Delete the blobs that no database row refers to, as after restoring a backup."""
    orphan_ids = run_with_context(list_orphan_ids)
    if orphan_ids:
        # With a wrong DATABASE_URL every resource is an orphan, so the operator sees the count.
        typer.confirm(f"Delete {len(orphan_ids)} orphan resources permanently?", abort=True)
    BlobStore(load_settings().storage_directory).delete_resources(orphan_ids)
    typer.echo(f"Deleted {len(orphan_ids)} orphan resources.")
