"""A fake SMTP server that writes each mail to a Maildir."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Mailbox

from dev.servers import find_free_port


@contextmanager
def run_fake_mailer(mail_directory: Path) -> Iterator[int]:
    """Yield the SMTP port."""
    controller = Controller(
        Mailbox(mail_directory),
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
