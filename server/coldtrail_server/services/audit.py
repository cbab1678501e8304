"""Appends audit events. A defective event is stored too, with flags, because it is evidence."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import aliased
from sqlmodel import Session, col, exists, func, select

from coldtrail_server.enums import AuditFlag, RefusalReason
from coldtrail_server.errors import ItemRefusedError
from coldtrail_server.models import AuditEvent, Installation, User
from coldtrail_server.schemas.batches import AuditEventBatch, BatchResponse, ItemResult
from coldtrail_server.schemas.records import AuditEventRecord
from coldtrail_server.services import audit_chain, batches, installations, locks


class RelatedEvents:
    """The stored events that a batch repeats or links to, loaded with a few queries."""

    def __init__(self, db: Session, records: list[AuditEventRecord]) -> None:
        self._by_id: dict[UUID, AuditEvent] = {}
        self._by_position: dict[tuple[UUID, int], list[AuditEvent]] = {}
        repeated = col(AuditEvent.id).in_([record.id for record in records])
        adjacent = col(AuditEvent.installation_id).in_(
            {record.installation_id for record in records}
        ) & col(AuditEvent.sequence).in_(
            {record.sequence + offset for record in records for offset in (-1, 0, 1)}
        )
        for event in db.exec(select(AuditEvent).where(repeated | adjacent)):
            self.add_event(event)

    def add_event(self, event: AuditEvent) -> None:
        self._by_id[event.id] = event
        self._by_position.setdefault((event.installation_id, event.sequence), []).append(event)

    def find_by_id(self, event_id: UUID) -> AuditEvent | None:
        return self._by_id.get(event_id)

    def list_at(self, installation_id: UUID, sequence: int) -> list[AuditEvent]:
        return self._by_position.get((installation_id, sequence), [])


def store_events(
    db: Session, batch: AuditEventBatch, *, sender: User, now: datetime
) -> BatchResponse:
    key_hash = installations.hash_key(batch.installation_key)
    locks.lock_chains(db, key_hash)
    installations.authenticate_installation(db, batch)
    records = [item for item in batch.items if isinstance(item, AuditEventRecord)]
    related = RelatedEvents(db, records)
    chains = {
        installation_id: installations.get_or_create_installation(db, installation_id, key_hash)
        for installation_id in {record.installation_id for record in records}
    }

    def store_event(record: AuditEventRecord) -> ItemResult:
        chain = chains[record.installation_id]
        batches.require_same_key(record.id, stored_key_hash=chain.key_hash, key_hash=key_hash)
        event = related.find_by_id(record.id)
        if event is None:
            flags = [flag.value for flag in _find_flags(record, related)]
            event = AuditEvent(**dict(record), flags=flags, sender_id=sender.id, received_at=now)
            db.add(event)
            related.add_event(event)
            _count_event(chain, event)
        else:
            _require_unchanged(event, record)
        return batches.create_result(event.id, flags=[AuditFlag(flag) for flag in event.flags])

    response = batches.store_items(batch.items, store_event)
    for chain in chains.values():
        if chain.key_hash == key_hash:
            _advance_contiguous_sequence(db, chain)
    return response


def _require_unchanged(event: AuditEvent, record: AuditEventRecord) -> None:
    if any(getattr(event, name) != value for name, value in record):
        raise ItemRefusedError(
            RefusalReason.EVENT_CHANGED, f"Event {record.id} differs from the stored event."
        )


def _find_flags(record: AuditEventRecord, related: RelatedEvents) -> list[AuditFlag]:
    previous_hashes = (
        [audit_chain.FIRST_PREVIOUS_HASH]
        if record.sequence == 1
        else [event.hash for event in related.list_at(record.installation_id, record.sequence - 1)]
    )
    next_events = related.list_at(record.installation_id, record.sequence + 1)
    is_reused = bool(related.list_at(record.installation_id, record.sequence))
    breaks_backward = bool(previous_hashes) and record.previous_hash not in previous_hashes
    # An event that fills a gap must also lead to the event that arrived before it.
    breaks_forward = (
        bool(next_events)
        and not is_reused
        and all(event.previous_hash != record.hash for event in next_events)
    )

    flags = []
    if audit_chain.compute_hash(record) != record.hash:
        flags.append(AuditFlag.HASH_MISMATCH)
    if breaks_backward or breaks_forward:
        flags.append(AuditFlag.CHAIN_BROKEN)
    if is_reused:
        flags.append(AuditFlag.SEQUENCE_REUSED)
    return flags


def _count_event(chain: Installation, event: AuditEvent) -> None:
    chain.event_count += 1
    if event.flags:
        chain.flagged_count += 1
    if event.sequence > chain.last_sequence:
        chain.last_sequence, chain.last_hash = event.sequence, event.hash


def _advance_contiguous_sequence(db: Session, chain: Installation) -> None:
    """Moves `contiguous_sequence` to the end of the run of events that follows it."""
    first_sequence = chain.contiguous_sequence + 1
    in_chain = col(AuditEvent.installation_id) == chain.id
    if not db.exec(
        select(exists().where(in_chain, col(AuditEvent.sequence) == first_sequence))
    ).one():
        return
    successor = aliased(AuditEvent)
    has_successor = exists().where(
        col(successor.installation_id) == chain.id,
        col(successor.sequence) == AuditEvent.sequence + 1,
    )
    chain.contiguous_sequence = db.exec(
        select(func.min(AuditEvent.sequence)).where(
            in_chain, AuditEvent.sequence >= first_sequence, ~has_successor
        )
    ).one()
