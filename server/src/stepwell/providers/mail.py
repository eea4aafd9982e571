import asyncio
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from urllib.parse import unquote, urlsplit

import aiosmtplib

from stepwell.config import Settings
from stepwell.errors import DomainError

SMTP_TIMEOUT_SECONDS = 10


class MailUnavailableError(DomainError):
    status_code = 503
    code = "mail_unavailable"


class RecipientRefusedError(DomainError):
    status_code = 422
    code = "recipient_refused"


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._url = urlsplit(settings.smtp_url)
        self._sender = settings.mail_from

    async def send_message(self, message: EmailMessage) -> None:
        message["From"] = self._sender
        message["Date"] = formatdate()
        sender_domain = parseaddr(self._sender)[1].rpartition("@")[2]
        message["Message-ID"] = make_msgid(domain=sender_domain)
        try:
            # aiosmtplib's own timeout applies to each command, not to the whole delivery.
            async with asyncio.timeout(SMTP_TIMEOUT_SECONDS):
                await aiosmtplib.send(
                    message,
                    hostname=self._url.hostname,
                    port=self._url.port,
                    username=self._url.username and unquote(self._url.username),
                    password=self._url.password and unquote(self._url.password),
                    use_tls=self._url.scheme == "smtps",
                )
        except aiosmtplib.SMTPRecipientsRefused as error:
            raise RecipientRefusedError("The SMTP server refused the recipient") from error
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailUnavailableError(f"SMTP delivery failed: {type(error).__name__}") from error
