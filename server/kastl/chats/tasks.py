from kastl.chats import lifecycle
from kastl.context import AppContext
from kastl.tasks import register_task


@register_task("chats.fail_expired_answers", interval=lifecycle.HEARTBEAT_TIMEOUT / 2)
async def fail_expired_answers(context: AppContext) -> None:
    async with context.create_session() as session:
        await lifecycle.fail_expired_answers(session)
        await session.commit()
