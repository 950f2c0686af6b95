import pytest
from sqlmodel import select

from kastl.accounts.mails import MailType, build_mail, enqueue_mail
from kastl.accounts.models import OutgoingMail
from tests.auth.browser import find_link, receive_mails
from tests.auth.flows import EMAIL, backdate_rows

LINK_PATH = "/account/reset-password?token=secret-marker"


@pytest.fixture
async def queued_mail(context):
    async with context.create_session() as session:
        enqueue_mail(context, session, MailType.PASSWORD_RESET, EMAIL, "de", LINK_PATH)
        await session.commit()
        return (await session.exec(select(OutgoingMail))).one()


@pytest.mark.parametrize("language", ["en", "de"])
@pytest.mark.parametrize("mail_type", MailType)
def test_mail_has_text_and_html(base_settings, mail_type, language):
    mail = build_mail(base_settings, mail_type, EMAIL, language, None)

    for subtype in ("plain", "html"):
        assert mail["Subject"] in mail.get_body([subtype]).get_content()


async def test_mail_arrives_over_smtp(queued_mail, data_directory, run_tasks):
    [mail] = await receive_mails(data_directory, run_tasks)

    assert mail["Subject"] == "Setzen Sie Ihr Passwort zurück"
    assert find_link(mail) == f"https://kastl.test{LINK_PATH}"


async def test_link_is_in_neither_broker_nor_table(context, queued_mail):
    assert "secret-marker" not in f"{context.task_queue.pending_tasks} {queued_mail}"


async def test_sent_mail_is_deleted(queued_mail, session, run_tasks):
    await run_tasks()

    assert await session.get(OutgoingMail, queued_mail.id) is None


async def test_mail_is_not_sent_without_required_tls(
    context, queued_mail, data_directory, run_tasks
):
    context.settings.smtp_security = "starttls"

    assert await receive_mails(data_directory, run_tasks) == []


async def test_failed_delivery_is_retried(context, queued_mail, data_directory, run_tasks):
    context.settings.smtp_security = "starttls"
    await run_tasks()
    context.settings.smtp_security = "none"
    await backdate_rows(context, OutgoingMail, "next_attempt_at")

    assert len(await receive_mails(data_directory, run_tasks, "auth.send_mails")) == 1
