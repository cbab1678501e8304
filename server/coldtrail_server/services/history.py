"""Reads one session in full, and lists audit events."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Session, col, select

from coldtrail_server.errors import NotFoundError
from coldtrail_server.models import AuditEvent, ExtractionSession, LoggerRow, User
from coldtrail_server.schemas.history import AuditEventPage, AuditEventQuery, SessionDetail
from coldtrail_server.schemas.records import SessionRecord
from coldtrail_server.services import access, summaries, uploads

MAX_SESSION_EVENT_COUNT = 1000


def get_session(db: Session, user: User, session_id: UUID) -> SessionDetail:
    session = db.exec(
        select(ExtractionSession).where(
            ExtractionSession.id == session_id, access.get_read_filter(user, ExtractionSession)
        )
    ).first()
    if session is None:
        raise NotFoundError(f"Session {session_id} was not found.")
    record = SessionRecord.model_validate(session.record)
    registration = db.get(LoggerRow, session.registration_id) if session.registration_id else None
    summary = summaries.summarize_session(session, uploads.list_session_uploads(db, [session.id]))
    events = _list_trip_events(db, user, record, session.registration_id)
    return SessionDetail(
        **dict(summary),
        record=record,
        registration=summaries.summarize_registration(registration) if registration else None,
        events=[summaries.summarize_event(event) for event in events],
    )


def list_events(db: Session, user: User, query: AuditEventQuery) -> AuditEventPage:
    """Counts `limit` in sequence numbers, so that events with a reused number share a page."""
    is_listed = (
        (col(AuditEvent.installation_id) == query.installation_id)
        & (col(AuditEvent.sequence) > query.after_sequence)
        & access.get_event_read_filter(user)
    )
    sequences = db.exec(
        select(AuditEvent.sequence)
        .distinct()
        .where(is_listed)
        .order_by(col(AuditEvent.sequence))
        .limit(query.limit + 1)
    ).all()
    events = db.exec(
        select(AuditEvent)
        .where(is_listed, col(AuditEvent.sequence).in_(sequences[: query.limit]))
        .order_by(col(AuditEvent.sequence), col(AuditEvent.received_at))
    )
    return AuditEventPage(
        items=[summaries.summarize_event(event) for event in events],
        has_more=len(sequences) > query.limit,
    )


def _list_trip_events(
    db: Session, user: User, record: SessionRecord, registration_id: UUID | None
) -> Sequence[AuditEvent]:
    """Returns the session's own events and those of its logger that belong to no session."""
    logger_ids = [logger_id for logger_id in (record.logger_id, registration_id) if logger_id]
    # A failed registration has no logger row, so its events are found by shipment and MAC.
    is_about_logger = col(AuditEvent.logger_id).in_(logger_ids) | (
        (col(AuditEvent.shipment_id) == record.shipment_id) & (col(AuditEvent.mac) == record.mac)
    )
    return db.exec(
        select(AuditEvent)
        .where(
            (col(AuditEvent.session_id) == record.id)
            | (col(AuditEvent.session_id).is_(None) & is_about_logger),
            access.get_event_read_filter(user),
        )
        .order_by(col(AuditEvent.at), col(AuditEvent.sequence))
        .limit(MAX_SESSION_EVENT_COUNT)
    ).all()
