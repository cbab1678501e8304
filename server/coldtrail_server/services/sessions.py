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
        if row:
            batches.require_same_key(row.id, stored_key_hash=row.key_hash, key_hash=key_hash)
        if row is None or batches.is_update(row, record):
            _require_state_allowed(row, record)
            row = _write_session(db, record, row, key_hash=key_hash, sender=sender, now=now)
        flags = [SessionFlag(flag) for flag in row.flags]
        return batches.create_result(row.id, flags=flags, revision=row.revision)

    return batches.store_items(batch.items, store_session)


def _require_state_allowed(row: ExtractionSession | None, record: SessionRecord) -> None:
    if row and row.state == SessionState.COMPLETE and record.state != SessionState.COMPLETE:
        raise ItemRefusedError(
            RefusalReason.SESSION_COMPLETE,
            f"Session {row.id} is Complete and cannot become {record.state}.",
        )


def _write_session(
    db: Session,
    record: SessionRecord,
    stored_row: ExtractionSession | None,
    *,
    key_hash: str,
    sender: User,
    now: datetime,
) -> ExtractionSession:
    locks.lock_session(db, record.id)
    owner = batches.resolve_owner(db, record, stored_row, sender=sender)
    row = db.merge(
        ExtractionSession(
            id=record.id,
            user_id=owner.id,
            user_email=owner.email,
            team=owner.team,
            # History is ordered by the arrival of the result, not of an earlier progress report.
            received_at=stored_row.received_at if stored_row and stored_row.has_result else now,
            key_hash=key_hash,
            revision=record.revision,
            mac=record.mac,
            shipment_id=record.shipment_id,
            state=record.state,
            started_at=record.started_at,
            has_result=record.state == SessionState.COMPLETE or record.csv_sha256 is not None,
            search_text=paging.build_search_text(
                record.shipment_id, record.mac, record.mac.replace(":", ""), owner.email
            ),
            record=record.model_dump(mode="json"),
        )
    )
    registrations.link_session(db, row)
    registrations.propagate_session(db, row, now=now)
    if row.state == SessionState.COMPLETE:
        logger_feed.update_entry(db, row.mac, now=now)
    return row
