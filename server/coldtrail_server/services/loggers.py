"""Stores the logger rows that phones send."""

from datetime import datetime

from sqlmodel import Session

from coldtrail_server.enums import LoggerSource
from coldtrail_server.models import LoggerRow, User
from coldtrail_server.schemas.batches import BatchResponse, ItemResult, LoggerBatch
from coldtrail_server.schemas.records import LoggerRecord
from coldtrail_server.services import (
    batches,
    changes,
    installations,
    locks,
    logger_feed,
    registrations,
)


def store_loggers(db: Session, batch: LoggerBatch, *, sender: User, now: datetime) -> BatchResponse:
    locks.lock_records(db)
    key_hash = installations.authenticate_installation(db, batch).key_hash

    def store_logger(record: LoggerRecord) -> ItemResult:
        row = db.get(LoggerRow, record.id)
        if row:
            batches.require_same_key(row.id, stored_key_hash=row.key_hash, key_hash=key_hash)
        if row is None or batches.is_update(row, record):
            row = _write_logger(db, record, row, key_hash=key_hash, sender=sender, now=now)
        flags = batches.get_owner_flags(row)
        return batches.create_result(row.id, flags=flags, revision=row.revision)

    return batches.store_items(batch.items, store_logger)


def _write_logger(
    db: Session,
    record: LoggerRecord,
    stored_row: LoggerRow | None,
    *,
    key_hash: str,
    sender: User,
    now: datetime,
) -> LoggerRow:
    owner = batches.resolve_owner(db, record, stored_row, sender=sender)
    row = db.merge(
        LoggerRow(
            id=record.id,
            user_id=owner.id,
            user_email=owner.email,
            team=owner.team,
            received_at=stored_row.received_at if stored_row else now,
            key_hash=key_hash,
            revision=record.revision,
            mac=record.mac,
            shipment_id=record.shipment_id,
            source=record.source,
            registered_at=record.registered_at,
            record=record.model_dump(mode="json"),
        )
    )
    if row.source == LoggerSource.REGISTER:
        registrations.relink_sessions(db, row, now=now)
        logger_feed.update_entry(db, row.mac, now=now)
    changes.publish_change(db, owner_id=row.user_id, teams=[row.team])
    return row
