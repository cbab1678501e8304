"""The per-item handling that logger, session and event batches share."""

from collections.abc import Callable, Iterable, Sequence
from typing import TypeVar
from uuid import UUID

from sqlmodel import Session

from coldtrail_server.enums import AuditFlag, ItemStatus, RefusalReason, SessionFlag
from coldtrail_server.errors import ItemRefusedError
from coldtrail_server.models import SyncedRow, User
from coldtrail_server.schemas.auth import UserSummary
from coldtrail_server.schemas.batches import BatchResponse, InvalidItem, ItemResult
from coldtrail_server.schemas.records import AuditEventRecord, LoggerRecord, SessionRecord
from coldtrail_server.services import summaries, users

RecordT = TypeVar("RecordT", bound=LoggerRecord | SessionRecord | AuditEventRecord)


def store_items(
    items: Iterable[RecordT | InvalidItem], store_item: Callable[[RecordT], ItemResult]
) -> BatchResponse:
    results = []
    for item in items:
        if isinstance(item, InvalidItem):
            results.append(_create_refusal(None, RefusalReason.INVALID, item.message))
            continue
        try:
            results.append(store_item(item))
        except ItemRefusedError as error:
            results.append(_create_refusal(item.id, error.reason, str(error)))
    return BatchResponse(results=results)


def create_result(
    item_id: UUID, *, flags: Sequence[SessionFlag | AuditFlag] = (), revision: int | None = None
) -> ItemResult:
    return ItemResult(
        id=item_id,
        status=ItemStatus.FLAGGED if flags else ItemStatus.STORED,
        reason=None,
        message=None,
        flags=list(flags),
        stored_revision=revision,
    )


def require_same_key(item_id: UUID, *, stored_key_hash: str, key_hash: str) -> None:
    if stored_key_hash != key_hash:
        raise ItemRefusedError(
            RefusalReason.OTHER_INSTALLATION, f"Item {item_id} belongs to another phone."
        )


def is_update(row: SyncedRow, record: LoggerRecord | SessionRecord) -> bool:
    """An equal revision counts, because a phone restored from a backup reuses revision numbers."""
    return record.revision >= row.revision and record.model_dump(mode="json") != row.record


def resolve_owner(
    db: Session, record: LoggerRecord | SessionRecord, stored_row: SyncedRow | None, *, sender: User
) -> UserSummary:
    """Returns the record's user, or the sender if that user is not known here."""
    # A stored row stays with the team it was made in, even if its user has since moved.
    if stored_row and stored_row.record["userId"] == record.user_id:
        return summaries.summarize_owner(stored_row)
    user = users.find_user_by_id(db, record.user_id) or sender
    return UserSummary(id=user.id, email=user.email, team=user.team)


def get_owner_flags(row: SyncedRow) -> list[SessionFlag]:
    return [] if row.record["userId"].lower() == str(row.user_id) else [SessionFlag.UNKNOWN_USER]


def _create_refusal(item_id: UUID | None, reason: RefusalReason, message: str) -> ItemResult:
    return ItemResult(
        id=item_id,
        status=ItemStatus.REFUSED,
        reason=reason,
        message=message,
        flags=[],
        stored_revision=None,
    )
