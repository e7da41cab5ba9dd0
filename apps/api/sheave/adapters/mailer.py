import asyncio
import smtplib
import ssl
from concurrent.futures import ThreadPoolExecutor
from email.message import EmailMessage
from typing import Protocol

from sheave.settings import Settings

SMTP_TIMEOUT_SECONDS = 30
MAX_CONCURRENT_SENDS = 8


class Mailer(Protocol):
    async def send_message(self, message: EmailMessage) -> None:
        """Deliver `message`, or raise OSError."""


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        # In the default executor, a stalled SMTP server would block logins and uploads.
        self._executor = ThreadPoolExecutor(MAX_CONCURRENT_SENDS, "smtp")

    async def send_message(self, message: EmailMessage) -> None:
        await asyncio.wrap_future(self._executor.submit(self._send_blocking, message))

    def _send_blocking(self, message: EmailMessage) -> None:
        settings = self._settings
        with self._open_connection() as connection:
            if settings.smtp_security == "starttls":
                # Without a context, smtplib accepts any certificate.
                connection.starttls(context=ssl.create_default_context())
            if settings.smtp_username:
                password = settings.smtp_password.get_secret_value()
                connection.login(settings.smtp_username, password)
            connection.send_message(message)

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        if self._settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(
                host,
                port,
                timeout=SMTP_TIMEOUT_SECONDS,
                context=ssl.create_default_context(),
            )
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)
