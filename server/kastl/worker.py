"""The Celery application that runs the registered tasks."""

import asyncio
import logging
from functools import cache, partial
from importlib import import_module
from uuid import UUID

from celery import Celery
from celery.signals import beat_init, setup_logging, worker_ready

from kastl.context import create_context
from kastl.settings import Settings
from kastl.task_queue import QueueName, create_celery_app
from kastl.tasks import TASK_DEFINITIONS, run_task

logger = logging.getLogger(__name__)

TASK_PACKAGES = (
    "auth",
    "drive",
    "documents",
    "uploads",
    "search",
    "hubs",
    "chats",
    "sharing",
    "retention",
    "maintenance",
)


def import_task_modules() -> None:
    for package_name in TASK_PACKAGES:
        import_module(f"kastl.{package_name}.tasks")


def create_worker_app(settings: Settings) -> Celery:
    import_task_modules()
    celery_app = create_celery_app(settings.broker_url)
    # Both initialize on first use, so each forked process has its own loop and connections.
    runner = asyncio.Runner()
    get_context = cache(partial(create_context, settings))

    def add_task(task_name: str) -> None:
        @celery_app.task(name=task_name, shared=False)
        def handle_message(*ids: str) -> None:
            try:
                runner.run(run_task(get_context(), task_name, *map(UUID, ids)))
            except Exception:
                # Celery's own failure log would include the exception's text.
                logger.exception("task failed: task_name=%s ids=%s", task_name, ids)

    for task_name, definition in TASK_DEFINITIONS.items():
        add_task(task_name)
        if definition.interval is not None:
            celery_app.conf.beat_schedule[task_name] = {
                "task": task_name,
                "schedule": definition.interval,
            }
    return celery_app


def run_worker(settings: Settings, queue_names: list[QueueName], concurrency: int) -> None:
    create_worker_app(settings).worker_main(
        [
            "--quiet",
            "worker",
            f"--queues={','.join(queue_names)}",
            f"--concurrency={concurrency}",
            "--without-gossip",
            "--without-heartbeat",
            "--without-mingle",
        ]
    )


def run_scheduler(settings: Settings) -> None:
    create_worker_app(settings).start(["--quiet", "beat", "--scheduler=celery.beat:Scheduler"])


@setup_logging.connect
def keep_logging_configuration(**_arguments: object) -> None:
    """Celery leaves logging as it is when this signal has a receiver."""


@beat_init.connect
@worker_ready.connect
def log_readiness(**_arguments: object) -> None:
    logger.info("process is ready")
