"""Server contexts with a fake clock and a recording mailer."""

from contextlib import contextmanager
from dataclasses import replace
from datetime import UTC, datetime, timedelta

from coldtrail_server.context import create_context
from coldtrail_server.mail import MailError
from coldtrail_server.settings import Settings

TOKEN_SECRET = "a-token-secret-that-only-the-tests-use"


class FakeClock:
    def __init__(self):
        self.now = datetime(2027, 1, 11, 12, tzinfo=UTC)

    def get_time(self):
        """Ticks on each read, so that rows have distinct times."""
        self.now += timedelta(microseconds=1)
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)


class RecordingMailer:
    def __init__(self):
        self.sent = []
        self.attempted = []
        self.refused_recipients = set()

    def send_mail(self, mail):
        self.attempted.append(mail)
        if mail.recipient in self.refused_recipients:
            raise MailError(f"Recipient {mail.recipient} was refused")
        self.sent.append(mail)


@contextmanager
def open_context(database_url, storage_directory, **overrides):
    settings = Settings(
        database_url=database_url,
        token_secret=TOKEN_SECRET,
        storage_directory=storage_directory,
        celery_broker_url=None,
        smtp_host=None,
    )
    context = replace(create_context(settings), **overrides)
    try:
        yield context
    finally:
        context.engine.dispose()
