from typing import NamedTuple

from kastl.task_queue import QueueName, TaskQueue
from kastl.tasks import run_task
from kastl.worker import import_task_modules

import_task_modules()


class PendingTask(NamedTuple):
    task_name: str
    ids: tuple
    queue_name: QueueName


class FakeTaskQueue(TaskQueue):
    """Replaces the broker. The real task handlers run when a test asks for it."""

    def __init__(self):
        self.pending_tasks = []

    async def send_task(self, task_name, *ids, queue_name=QueueName.DEFAULT):
        self.pending_tasks.append(PendingTask(task_name, ids, queue_name))
        return True

    async def run_pending_tasks(self, context):
        while self.pending_tasks:
            task = self.pending_tasks.pop(0)
            await run_task(context, task.task_name, *task.ids)
