"""Sends plain-text mail over SMTP."""

import asyncio
from dataclasses import dataclass
from email.message import Message
from typing import Protocol, cast
from uuid import UUID

from aiosmtplib import SMTPException
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType, NameEmail
from fastapi_mail.connection import Connection
from fastapi_mail.errors import ConnectionErrors

from coldtrail_server.errors import DomainError
from coldtrail_server.settings import Settings

SMTP_TIMEOUT_SECONDS = 30


class MailError(DomainError):
    code = "mailFailure"


@dataclass(frozen=True)
class Mail:
    id: UUID
    recipient: str
    subject: str
    body: str


class Mailer(Protocol):
    def send_mail(self, mail: Mail) -> None: ...


class SmtpMailer:
    def __init__(self, config: ConnectionConfig) -> None:
        self.config = config

    def send_mail(self, mail: Mail) -> None:
        try:
            asyncio.run(self._send_mail(mail))
        except (ConnectionErrors, SMTPException) as error:
            raise MailError(f"SMTP delivery to {mail.recipient} failed: {error}") from error

    async def _send_mail(self, mail: Mail) -> None:
        schema = MessageSchema(
            recipients=[NameEmail("", mail.recipient)],
            subject=" ".join(mail.subject.split()),
            body=mail.body,
            subtype=MessageType.plain,
        )
        message = cast("Message", await FastMail(self.config).get_message(schema))
        # A stable Message-ID lets the recipient's mail system drop a repeated delivery.
        sender_domain = self.config.MAIL_FROM.rpartition("@")[2]
        message.replace_header("Message-ID", f"<{mail.id}@{sender_domain}>")
        async with Connection(self.config) as connection:
            await connection.session.send_message(message)


def create_mailer(settings: Settings) -> Mailer | None:
    """Returns None when SMTP is not configured."""
    if settings.smtp_host is None or settings.mail_from is None:
        return None
    return SmtpMailer(
        ConnectionConfig(
            MAIL_SERVER=settings.smtp_host,
            MAIL_PORT=settings.smtp_port,
            MAIL_STARTTLS=settings.smtp_security == "starttls",
            MAIL_SSL_TLS=settings.smtp_security == "tls",
            MAIL_USERNAME=settings.smtp_username,
            MAIL_PASSWORD=settings.smtp_password,
            USE_CREDENTIALS=bool(settings.smtp_username),
            MAIL_FROM=settings.mail_from,
            MAIL_FROM_NAME="Coldtrail",
            TIMEOUT=SMTP_TIMEOUT_SECONDS,
        )
    )
