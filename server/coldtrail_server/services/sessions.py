"""Stores the session records that phones send."""

from datetime import datetime

from sqlmodel import Session

from coldtrail_server.enums import RefusalReason, SessionFlag, SessionState
from coldtrail_server.errors import ItemRefusedError
from coldtrail_server.models import ExtractionSession, User
from coldtrail_server.schemas.batches import BatchResponse, ItemResult, SessionBatch
from coldtrail_server.schemas.records import SessionRecord
from coldtrail_server.services import (
    batches,
    installations,
    locks,
    logger_feed,
    paging,
    registrations,
)


def store_sessions(
    db: Session, batch: SessionBatch, *, sender: User, now: datetime
) -> BatchResponse:
    locks.lock_records(db)
    key_hash = installations.authenticate_installation(db, batch).key_hash

    def store_session(record: SessionRecord) -> ItemResult:
        row = db.get(ExtractionSession, record.id)
        if row is None:
            row = ExtractionSession(id=record.id, key_hash=key_hash, record={}, has_result=False)
            _write_session(db, row, record, sender=sender, now=now)
        else:
            batches.require_same_key(row.id, stored_key_hash=row.key_hash, key_hash=key_hash)
            if batches.is_update(row, record):
                _require_state_allowed(row, record)
                _write_session(db, row, record, sender=sender, now=now)
        flags = [SessionFlag(flag) for flag in row.flags]
        return batches.create_result(row.id, flags=flags, revision=row.revision)

    return batches.store_items(batch.items, store_session)


def _require_state_allowed(row: ExtractionSession, record: SessionRecord) -> None:
    if row.state == SessionState.COMPLETE and record.state != SessionState.COMPLETE:
        raise ItemRefusedError(
            RefusalReason.SESSION_COMPLETE,
            f"Session {row.id} is Complete and cannot become {record.state}.",
        )


def _write_session(
    db: Session, row: ExtractionSession, record: SessionRecord, *, sender: User, now: datetime
) -> None:
    locks.lock_session(db, row.id)
    batches.apply_record(db, row, record, sender=sender)
    # History is ordered by the arrival of the result, not of an earlier progress report.
    if not row.has_result:
        row.received_at = now
    row.state = record.state
    row.started_at = record.started_at
    row.has_result = record.state == SessionState.COMPLETE or record.csv_sha256 is not None
    row.search_text = paging.build_search_text(
        row.shipment_id, row.mac, row.mac.replace(":", ""), row.user_email
    )
    db.add(row)
    registrations.link_session(db, row)
    registrations.propagate_session(db, row, now=now)
    if row.state == SessionState.COMPLETE:
        logger_feed.update_entry(db, row.mac, now=now)
