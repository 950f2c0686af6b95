"""A fake SMTP server that writes each mail to a directory as an .eml file."""

import time
from collections.abc import Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy
from email.message import EmailMessage, Message
from pathlib import Path

from aiosmtpd import handlers
from aiosmtpd.controller import Controller

from dev.servers import find_free_port


class DirectoryHandler(handlers.Message):
    def __init__(self, mail_directory: Path) -> None:
        super().__init__()
        self.mail_directory = mail_directory

    def handle_message(self, message: Message) -> None:
        temporary_path = self.mail_directory / f"{time.time_ns()}.tmp"
        temporary_path.write_bytes(message.as_bytes())
        temporary_path.rename(temporary_path.with_suffix(".eml"))


def read_mails(mail_directory: Path) -> list[EmailMessage]:
    """Return the mails, oldest first."""
    return [
        message_from_bytes(path.read_bytes(), policy=policy.default)
        for path in sorted(mail_directory.glob("*.eml"))
    ]


@contextmanager
def run_fake_mailer(mail_directory: Path) -> Iterator[int]:
    """Yield the SMTP port."""
    mail_directory.mkdir(parents=True, exist_ok=True)
    controller = Controller(
        DirectoryHandler(mail_directory),
        "127.0.0.1",
        find_free_port(),
        server_hostname="localhost",
        ready_timeout=30,
    )
    controller.start()
    try:
        yield controller.port
    finally:
        controller.stop()
