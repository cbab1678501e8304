"""Links a session to the last registration of its MAC before it, and compares the two."""

from datetime import datetime, timedelta

from sqlmodel import Session, col, select

from coldtrail_server.enums import JobKind, LoggerSource, SessionFlag
from coldtrail_server.models import ExtractionSession, LoggerRow
from coldtrail_server.schemas.records import LoggerRecord, SessionRecord
from coldtrail_server.services import batches, changes, jobs, locks, uploads

LEADING_GAP_INTERVAL_COUNT = 2
MIN_LEADING_GAP = timedelta(minutes=5)


def compare_with_registration(
    session: SessionRecord, registration: LoggerRecord
) -> list[SessionFlag]:
    flags = []
    if session.shipment_id != registration.shipment_id:
        flags.append(SessionFlag.SHIPMENT_MISMATCH)
    if session.limits != registration.limits:
        flags.append(SessionFlag.LIMITS_MISMATCH)
    interval = timedelta(seconds=registration.interval_sec)
    max_gap = max(LEADING_GAP_INTERVAL_COUNT * interval, MIN_LEADING_GAP)
    if session.first_reading_at and session.first_reading_at - registration.registered_at > max_gap:
        flags.append(SessionFlag.LEADING_GAP)
    return flags


def link_session(db: Session, session: ExtractionSession) -> None:
    registration = _find_registration(db, session)
    flags = batches.get_owner_flags(session)
    if registration:
        flags += compare_with_registration(
            SessionRecord.model_validate(session.record),
            LoggerRecord.model_validate(registration.record),
        )
    session.registration_id = registration.id if registration else None
    session.registration_team = registration.team if registration else None
    session.flags = [flag.value for flag in flags]


def propagate_session(db: Session, session: ExtractionSession, *, now: datetime) -> None:
    """Brings the files, the alerts and open history screens up to date with `session`."""
    for upload in uploads.list_session_uploads(db, [session.id]):
        # The list of the file's previous owner changes too.
        changes.publish_row_change(db, upload)
        uploads.assign_to_session(upload, session)
    if session.has_result:
        jobs.enqueue_job(db, JobKind.CHECK_SESSION, session.id, now=now)
    changes.publish_row_change(db, session)


def relink_sessions(db: Session, registration: LoggerRow, *, now: datetime) -> None:
    """Handles a registration that arrives after its sessions, from a phone that was offline."""
    later_sessions = db.exec(
        select(ExtractionSession).where(
            ExtractionSession.mac == registration.mac,
            ExtractionSession.started_at >= registration.registered_at,
        )
    ).all()
    for session in later_sessions:
        locks.lock_session(db, session.id)
        previous_link = (session.registration_id, session.flags)
        link_session(db, session)
        if (session.registration_id, session.flags) != previous_link:
            propagate_session(db, session, now=now)


def _find_registration(db: Session, session: ExtractionSession) -> LoggerRow | None:
    registrations = (
        select(LoggerRow)
        .where(LoggerRow.mac == session.mac, LoggerRow.source == LoggerSource.REGISTER)
        .order_by(col(LoggerRow.registered_at).desc(), col(LoggerRow.id))
        .limit(1)
    )
    last_before = db.exec(
        registrations.where(LoggerRow.registered_at <= session.started_at)
    ).first()
    if last_before and last_before.shipment_id == session.shipment_id:
        return last_before
    # Two phones' clocks can disagree, so the order of arrival decides for the same shipment.
    misdated = registrations.where(
        LoggerRow.registered_at > session.started_at,
        LoggerRow.received_at <= session.received_at,
        LoggerRow.shipment_id == session.shipment_id,
        LoggerRow.key_hash != session.key_hash,
    )
    return db.exec(misdated).first() or last_before
