"""Registry of the coroutines that Celery workers run."""

from collections.abc import Callable, Coroutine
from dataclasses import dataclass
from datetime import timedelta
from typing import Any, Concatenate, TypeVar
from uuid import UUID

from kastl.context import AppContext

TaskHandler = Callable[Concatenate[AppContext, ...], Coroutine[Any, Any, None]]
HandlerT = TypeVar("HandlerT", bound=TaskHandler)


@dataclass(frozen=True)
class TaskDefinition:
    handler: TaskHandler
    interval: timedelta | None


TASK_DEFINITIONS: dict[str, TaskDefinition] = {}


def register_task(
    task_name: str, *, interval: timedelta | None = None
) -> Callable[[HandlerT], HandlerT]:
    """Register an idempotent `handler(context, *ids: UUID)`. With `interval` it is periodic."""

    def register_handler(handler: HandlerT) -> HandlerT:
        TASK_DEFINITIONS[task_name] = TaskDefinition(handler, interval)
        return handler

    return register_handler


async def run_task(context: AppContext, task_name: str, *ids: UUID) -> None:
    """Run a registered task in this process."""
    await TASK_DEFINITIONS[task_name].handler(context, *ids)
