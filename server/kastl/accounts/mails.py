"""A transactional outbox. Mails contain secret links, so the broker only gets the task's name."""

import hmac
import logging
from datetime import timedelta
from email import message_from_bytes, policy
from email.message import EmailMessage
from email.utils import formataddr, make_msgid
from enum import StrEnum, auto
from uuid import uuid4

import aiosmtplib
from sqlmodel import col, delete, select

from kastl.accounts.models import OutgoingMail, User
from kastl.accounts.service import parse_email
from kastl.columns import get_current_time
from kastl.context import AppContext
from kastl.database import DatabaseSession
from kastl.settings import Settings, decode_secret
from kastl.storage.encryption import DecryptionError, decrypt_bytes, encrypt_bytes
from kastl.web.pages import render_template
from kastl.web.translations import Translator

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 15
RETRY_DELAY = timedelta(minutes=2)
MAIL_LIFETIME = timedelta(days=1)


class MailType(StrEnum):
    """Each value is a table in locales/*.toml."""

    REGISTRATION = auto()
    ALREADY_REGISTERED = auto()
    INVITATION = auto()
    PASSWORD_RESET = auto()
    PASSWORD_CHANGED = auto()
    PASSKEY_ADDED = auto()
    PASSKEY_REMOVED = auto()
    TWO_FACTOR_ENABLED = auto()
    TWO_FACTOR_DISABLED = auto()
    RECOVERY_CODES_REPLACED = auto()
    ACCOUNT_DELETED = auto()


def derive_outbox_key(settings: Settings) -> bytes:
    return hmac.digest(decode_secret(settings.token_secret), b"outbox-key", "sha256")


def build_mail(
    settings: Settings, mail_type: MailType, recipient: str, language: str, link_path: str | None
) -> EmailMessage:
    values = {
        "message_key": f"accounts.{mail_type}",
        "link_url": link_path and f"{settings.public_url}{link_path}",
    }
    message = EmailMessage()
    message["Subject"] = Translator(language).translate(f"accounts.{mail_type}.subject")
    message["From"] = formataddr(("Kastl", settings.mail_sender))
    message["To"] = parse_email(recipient).ascii_email
    message["Date"] = get_current_time()
    message["Message-ID"] = make_msgid(domain=settings.mail_sender.rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(render_template(settings, language, "accounts/mail.txt", **values))
    message.add_alternative(
        render_template(settings, language, "accounts/mail.html", **values), subtype="html"
    )
    return message


def enqueue_mail(
    context: AppContext,
    session: DatabaseSession,
    mail_type: MailType,
    recipient: str,
    language: str,
    link_path: str | None = None,
) -> None:
    """Send the mail if `session` commits."""
    mail_id = uuid4()
    message = build_mail(context.settings, mail_type, recipient, language, link_path)
    encrypted_message = encrypt_bytes(
        derive_outbox_key(context.settings), message.as_bytes(), f"mail:{mail_id}"
    )
    expires_at = get_current_time() + MAIL_LIFETIME
    session.add(
        OutgoingMail(id=mail_id, encrypted_message=encrypted_message, expires_at=expires_at)
    )
    context.task_queue.enqueue_task(session, "auth.send_mails")


def enqueue_security_mail(
    context: AppContext, session: DatabaseSession, mail_type: MailType, user: User, language: str
) -> None:
    """Tell `user` about a change to their credentials."""
    enqueue_mail(context, session, mail_type, user.email, language, "/account")


async def deliver_mail(settings: Settings, mail: OutgoingMail) -> None:
    content = decrypt_bytes(derive_outbox_key(settings), mail.encrypted_message, f"mail:{mail.id}")
    await aiosmtplib.send(
        message_from_bytes(content, policy=policy.default),
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        use_tls=settings.smtp_security == "tls",
        start_tls=settings.smtp_security == "starttls",
        timeout=SMTP_TIMEOUT_SECONDS,
    )


async def send_due_mails(settings: Settings, session: DatabaseSession) -> None:
    statement = (
        select(OutgoingMail)
        .where(OutgoingMail.next_attempt_at <= get_current_time())
        .order_by(col(OutgoingMail.next_attempt_at))
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    while mail := (await session.exec(statement)).first():
        mail.next_attempt_at = get_current_time() + RETRY_DELAY
        await session.commit()
        try:
            await deliver_mail(settings, mail)
        except (aiosmtplib.SMTPException, OSError, DecryptionError):
            logger.exception("delivery failed: mail_id=%s", mail.id)
        else:
            await session.exec(delete(OutgoingMail).where(col(OutgoingMail.id) == mail.id))
            await session.commit()
