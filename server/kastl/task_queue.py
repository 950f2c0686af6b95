"""The sending side of Celery. Tasks are addressed by name and take only ids."""

import asyncio
import logging
from enum import StrEnum
from uuid import UUID

from celery import Celery

from kastl.database import DatabaseSession

logger = logging.getLogger(__name__)


class QueueName(StrEnum):
    # Short tasks that a user is waiting for.
    DEFAULT = "default"
    # Backlogs of OCR and conversion.
    BULK = "bulk"


def create_celery_app(broker_url: str) -> Celery:
    celery_app = Celery("kastl", broker=broker_url, set_as_current=False)
    celery_app.conf.update(
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        task_default_queue=QueueName.DEFAULT.value,
        task_ignore_result=True,
        worker_enable_remote_control=False,
        worker_prefetch_multiplier=1,
    )
    return celery_app


class TaskQueue:
    def __init__(self, broker_url: str) -> None:
        self._celery_app = create_celery_app(broker_url)

    def enqueue_task(
        self,
        session: DatabaseSession,
        task_name: str,
        *ids: UUID,
        queue_name: QueueName = QueueName.DEFAULT,
    ) -> None:
        """Send the task after `session` commits, so that the worker sees the committed rows."""

        async def send_after_commit() -> None:
            # Each failure takes the broker's retries, and one commit can have a hundred tasks.
            if not session.info.get("has_broker_failure"):
                is_sent = await self.send_task(task_name, *ids, queue_name=queue_name)
                session.info["has_broker_failure"] = not is_sent

        session.add_commit_callback(send_after_commit)

    async def send_task(
        self, task_name: str, *ids: UUID, queue_name: QueueName = QueueName.DEFAULT
    ) -> bool:
        """Send the task now. A broker failure returns False: periodic tasks re-enqueue work."""
        arguments = [str(resource_id) for resource_id in ids]
        try:
            await asyncio.to_thread(
                self._celery_app.send_task, task_name, arguments, queue=queue_name.value
            )
        except Exception:
            logger.exception("broker rejected task_name=%s", task_name)
            return False
        return True
