"""A loopback SMTP server that keeps each message instead of delivering it."""

import re
from collections.abc import Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy
from email.message import EmailMessage

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

CODE_PATTERN = re.compile(r"[0-9]{6}")
STARTUP_TIMEOUT_SECONDS = 30


class MailSink:
    def __init__(self, *, prints_codes: bool) -> None:
        self._prints_codes = prints_codes
        self.latest_messages: dict[str, EmailMessage] = {}

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        for recipient in envelope.rcpt_tos:
            self.latest_messages[recipient] = message
            if self._prints_codes:
                print(f"Sign-in code for {recipient}: {self.get_code(recipient)}", flush=True)
        return "250 OK"

    def get_code(self, email: str) -> str:
        return str(CODE_PATTERN.findall(self.latest_messages[email].get_content())[0])


@contextmanager
def run_mail_sink(port: int, *, prints_codes: bool = False) -> Iterator[MailSink]:
    sink = MailSink(prints_codes=prints_codes)
    controller = Controller(sink, "127.0.0.1", port, ready_timeout=STARTUP_TIMEOUT_SECONDS)
    controller.start()
    try:
        yield sink
    finally:
        controller.stop()
