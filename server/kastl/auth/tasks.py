from datetime import timedelta

from sqlmodel import col, delete

from kastl.accounts.mails import send_due_mails
from kastl.accounts.models import OutgoingMail
from kastl.auth.models import AttemptCounter, DeletedAccountToken, DeviceSession, OneTimeToken
from kastl.columns import get_current_time
from kastl.context import AppContext
from kastl.tasks import register_task

EXPIRING_MODELS = (AttemptCounter, DeletedAccountToken, DeviceSession, OneTimeToken, OutgoingMail)


@register_task("auth.send_mails", interval=timedelta(minutes=1))
async def send_mails(context: AppContext) -> None:
    async with context.create_session() as session:
        await send_due_mails(context.settings, session)


@register_task("auth.delete_expired_rows", interval=timedelta(minutes=15))
async def delete_expired_rows(context: AppContext) -> None:
    async with context.create_session() as session:
        for model in EXPIRING_MODELS:
            await session.exec(delete(model).where(col(model.expires_at) <= get_current_time()))
            await session.commit()
