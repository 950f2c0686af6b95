"""Lets an end-to-end test observe a file before a worker processes it."""

from collections.abc import Awaitable, Callable
from functools import partial
from uuid import UUID

from kastl.context import AppContext
from kastl.documents.jobs import PROCESS_TASK_NAME
from kastl.drive.models import DriveItem
from kastl.task_queue import QueueName, TaskQueue


class PausableTaskQueue(TaskQueue):
    def __init__(self, context: AppContext) -> None:
        super().__init__(context.settings.broker_url)
        self._context = context
        self._delayed_sends_by_user_id: dict[UUID, list[Callable[[], Awaitable[bool]]]] = {}

    def pause_processing(self, user_id: UUID) -> None:
        self._delayed_sends_by_user_id.setdefault(user_id, [])

    async def resume_processing(self, user_id: UUID) -> None:
        for send_task in self._delayed_sends_by_user_id.pop(user_id, []):
            await send_task()

    async def send_task(
        self, task_name: str, *ids: UUID, queue_name: QueueName = QueueName.DEFAULT
    ) -> bool:
        send_task = partial(super().send_task, task_name, *ids, queue_name=queue_name)
        if task_name == PROCESS_TASK_NAME and self._delayed_sends_by_user_id:
            async with self._context.create_read_session() as session:
                file = await session.get(DriveItem, ids[0])
            if file and file.user_id in self._delayed_sends_by_user_id:
                self._delayed_sends_by_user_id[file.user_id].append(send_task)
                return True
        return await send_task()
