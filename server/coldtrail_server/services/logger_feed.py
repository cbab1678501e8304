"""Each MAC's latest registration and complete extraction, for Receive and the erase guard."""

from datetime import datetime

from sqlmodel import Session, col, func, select

from coldtrail_server.enums import LoggerSource, SessionState
from coldtrail_server.models import ExtractionSession, LoggerFeedEntry, LoggerRow
from coldtrail_server.schemas.records import SessionRecord
from coldtrail_server.schemas.sync import Extraction, LoggerFeedItem, LoggerFeedPage
from coldtrail_server.services import summaries

MICROSECONDS_PER_SECOND = 1_000_000


def update_entry(db: Session, mac: str, *, now: datetime) -> None:
    """Recomputes the entry of `mac`. The caller holds the records lock.

    A record ranks no later than its arrival, so a phone clock set to a future year cannot keep
    it the latest for ever.
    """
    registration_id = db.exec(
        select(LoggerRow.id)
        .where(LoggerRow.mac == mac, LoggerRow.source == LoggerSource.REGISTER)
        .order_by(
            func.least(LoggerRow.registered_at, LoggerRow.received_at).desc(),
            col(LoggerRow.registered_at).desc(),
        )
        .limit(1)
    ).first()
    session_id = db.exec(
        select(ExtractionSession.id)
        .where(ExtractionSession.mac == mac, ExtractionSession.state == SessionState.COMPLETE)
        .order_by(
            func.least(ExtractionSession.started_at, ExtractionSession.received_at).desc(),
            col(ExtractionSession.started_at).desc(),
        )
        .limit(1)
    ).first()
    db.merge(
        LoggerFeedEntry(
            mac=mac,
            change_number=_get_next_change_number(db, now),
            registration_id=registration_id,
            session_id=session_id,
        )
    )


def get_feed_page(db: Session, *, after_change_number: int, limit: int) -> LoggerFeedPage:
    rows = db.exec(
        select(LoggerFeedEntry, LoggerRow, ExtractionSession)
        .outerjoin(LoggerRow, col(LoggerRow.id) == LoggerFeedEntry.registration_id)
        .outerjoin(ExtractionSession, col(ExtractionSession.id) == LoggerFeedEntry.session_id)
        .where(LoggerFeedEntry.change_number > after_change_number)
        .order_by(col(LoggerFeedEntry.change_number))
        .limit(limit + 1)
    ).all()
    page_rows = rows[:limit]
    return LoggerFeedPage(
        items=[
            LoggerFeedItem(
                mac=entry.mac,
                registration=summaries.summarize_registration(logger) if logger else None,
                extraction=_summarize_extraction(session) if session else None,
            )
            for entry, logger, session in page_rows
        ],
        cursor=str(page_rows[-1][0].change_number if page_rows else after_change_number),
        has_more=len(rows) > limit,
    )


def _get_next_change_number(db: Session, now: datetime) -> int:
    """Follows the clock, so that a phone's cursor stays valid after a restore from a backup."""
    last_change_number = db.exec(select(func.max(LoggerFeedEntry.change_number))).one() or 0
    return max(last_change_number + 1, int(now.timestamp() * MICROSECONDS_PER_SECOND))


def _summarize_extraction(session: ExtractionSession) -> Extraction:
    record = SessionRecord.model_validate(session.record)
    return Extraction(
        session_id=record.id,
        shipment_id=record.shipment_id,
        first_record_hex=record.first_record_hex,
        last_record_time_sec=record.last_record_time_sec,
        extracted_at=record.ended_at or record.started_at,
    )
