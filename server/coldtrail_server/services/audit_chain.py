"""The audit hash, and verification of a stored chain."""

import hashlib
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import groupby
from uuid import UUID

from sqlmodel import Session, col, select

from coldtrail_server.models import AuditEvent, Installation
from coldtrail_server.schemas.base import format_timestamp
from coldtrail_server.schemas.records import AuditEventRecord
from coldtrail_server.services import locks

FIRST_PREVIOUS_HASH = "0" * 64
FETCH_SIZE = 1000


@dataclass(frozen=True)
class ChainDefect:
    sequence: int
    event_id: UUID | None
    description: str


def compute_hash(event: AuditEventRecord | AuditEvent) -> str:
    """Must match the app's implementation. `tests/fixtures/audit_chain.json` holds both to it."""
    fields = (
        event.previous_hash,
        event.installation_id,
        event.sequence,
        event.id,
        event.type,
        event.outcome,
        format_timestamp(event.at),
        event.user_id,
        event.user_email,
        event.logger_id,
        event.session_id,
        event.shipment_id,
        event.mac,
        event.app_version,
        event.detail,
    )
    text = "\n".join("" if field is None else str(field) for field in fields)
    return hashlib.sha256(text.encode()).hexdigest()


def list_installations(db: Session) -> Sequence[Installation]:
    return db.exec(
        select(Installation).where(Installation.event_count > 0).order_by(col(Installation.id))
    ).all()


def find_first_defect(db: Session, installation: Installation) -> ChainDefect | None:
    """Recomputes the chain. A sequence number that never arrived is pending, not a defect."""
    locks.lock_chains(db, installation.key_hash)
    installation = db.get_one(Installation, installation.id, populate_existing=True)
    last_sequence, last_hashes, event_count = 0, {FIRST_PREVIOUS_HASH}, 0
    for sequence, events in _read_by_sequence(db, installation):
        follows_gap = sequence != last_sequence + 1
        if follows_gap and last_sequence < installation.contiguous_sequence:
            return ChainDefect(last_sequence + 1, None, "the event was removed")
        for event in events:
            if compute_hash(event) != event.hash:
                return ChainDefect(sequence, event.id, "its fields do not match its hash")
            if not follows_gap and event.previous_hash not in last_hashes:
                return ChainDefect(sequence, event.id, "it does not follow the previous event")
        last_sequence, last_hashes = sequence, {event.hash for event in events}
        event_count += len(events)

    if last_sequence < installation.last_sequence:
        return ChainDefect(last_sequence + 1, None, "the event was removed")
    if installation.last_hash not in last_hashes:
        return ChainDefect(last_sequence, None, "its hash is not the one that was received")
    if event_count != installation.event_count:
        description = f"{installation.event_count} events were received, {event_count} are stored"
        return ChainDefect(last_sequence, None, description)
    return None


def _read_by_sequence(
    db: Session, installation: Installation
) -> Iterator[tuple[int, list[AuditEvent]]]:
    """Streams the events. A phone restored from a backup can send several with one number."""
    events = db.exec(
        select(AuditEvent)
        .where(AuditEvent.installation_id == installation.id)
        .order_by(col(AuditEvent.sequence), col(AuditEvent.received_at))
        .execution_options(yield_per=FETCH_SIZE)
    )
    with events:
        for sequence, group in groupby(events, key=lambda event: event.sequence):
            yield sequence, list(group)
