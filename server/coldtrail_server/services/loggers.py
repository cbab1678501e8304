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
        if row is None:
            row = LoggerRow(id=record.id, key_hash=key_hash, received_at=now, record={})
            _write_logger(db, row, record, sender=sender, now=now)
        else:
            batches.require_same_key(row.id, stored_key_hash=row.key_hash, key_hash=key_hash)
            if batches.is_update(row, record):
                _write_logger(db, row, record, sender=sender, now=now)
        flags = batches.get_owner_flags(row)
        return batches.create_result(row.id, flags=flags, revision=row.revision)

    return batches.store_items(batch.items, store_logger)


def _write_logger(
    db: Session, row: LoggerRow, record: LoggerRecord, *, sender: User, now: datetime
) -> None:
    batches.apply_record(db, row, record, sender=sender)
    row.source = record.source
    row.registered_at = record.registered_at
    db.add(row)
    db.flush()
    if row.source == LoggerSource.REGISTER:
        registrations.relink_sessions(db, row, now=now)
        logger_feed.update_entry(db, row.mac, now=now)
    changes.publish_change(db, owner_id=row.user_id, teams=[row.team])
