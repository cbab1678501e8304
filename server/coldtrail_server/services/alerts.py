"""Mails both teams' supervisors about a session that needs attention."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID, uuid5

from sqlmodel import Session, col, select

from coldtrail_server.context import ServerContext
from coldtrail_server.enums import JobKind, LimitStatus, Role
from coldtrail_server.mail import Mail, MailError
from coldtrail_server.models import Alert, User
from coldtrail_server.schemas.history import SessionSummary
from coldtrail_server.services import alert_text, jobs

ALERTING_STATUSES = (LimitStatus.OUT_OF_LIMITS, LimitStatus.INDETERMINATE)


def create_alerts(
    db: Session, session: SessionSummary, teams: Collection[str], *, now: datetime
) -> None:
    """Creates an alert for each supervisor who has not yet been told of every reason."""
    reasons: list[str] = [flag.value for flag in session.flags]
    if session.limit_status and session.limit_status in ALERTING_STATUSES:
        reasons.insert(0, session.limit_status.value)
    if not reasons:
        return
    earlier_alerts = db.exec(select(Alert).where(Alert.session_id == session.id)).all()
    for recipient in _list_recipients(db, teams):
        reported_reasons = {
            reason
            for alert in earlier_alerts
            if alert.recipient == recipient
            for reason in alert.reasons
        }
        if reported_reasons.issuperset(reasons):
            continue
        alert = Alert(
            # Derived, so that the Message-ID survives a restore of the database.
            id=uuid5(session.id, " ".join([recipient, *reasons])),
            session_id=session.id,
            recipient=recipient,
            reasons=reasons,
            subject=alert_text.format_subject(session, reasons),
            body=alert_text.format_body(session, reasons),
        )
        db.add(alert)
        jobs.enqueue_job(db, JobKind.SEND_ALERT, alert.id, now=now)


def send_alert(db: Session, context: ServerContext, alert_id: UUID) -> None:
    if context.mailer is None:
        raise MailError("SMTP_HOST is not set.")
    alert = db.get_one(Alert, alert_id)
    # A supervisor can be disabled while the alert waits for the mail server.
    if db.exec(select(User.is_active).where(User.email == alert.recipient)).one():
        context.mailer.send_mail(Mail(alert.id, alert.recipient, alert.subject, alert.body))
        alert.sent_at = context.get_time()


def _list_recipients(db: Session, teams: Collection[str]) -> Collection[str]:
    return db.exec(
        select(User.email)
        .where(User.role == Role.SUPERVISOR, col(User.is_active), col(User.team).in_(teams))
        .order_by(User.email)
    ).all()
