"""Tells a phone what the server holds for it, so that either can recover from a restore."""

from sqlmodel import Session, col, func, select

from coldtrail_server.enums import FileKind, FileVerification
from coldtrail_server.models import ExtractionSession, Installation, LoggerRow, SyncedRow, Upload
from coldtrail_server.schemas.batches import InstallationCredentials
from coldtrail_server.schemas.sync import ChainState, MissingFile, RecordTotals, SyncState
from coldtrail_server.services import installations

MAX_MISSING_FILES_PER_KIND = 500
HASH_FIELD_BY_KIND = {FileKind.CSV: "csvSha256", FileKind.PDF: "pdfSha256"}


def get_sync_state(db: Session, credentials: InstallationCredentials) -> SyncState:
    current = installations.authenticate_installation(db, credentials)
    earlier = db.exec(
        select(Installation)
        .where(Installation.key_hash == current.key_hash, Installation.id != current.id)
        .order_by(col(Installation.id))
    )
    return SyncState(
        chain=_summarize_chain(current),
        earlier_chains=[_summarize_chain(installation) for installation in earlier],
        loggers=_get_totals(db, LoggerRow, current.key_hash),
        sessions=_get_totals(db, ExtractionSession, current.key_hash),
        missing_files=[
            file for kind in FileKind for file in _list_missing_files(db, current.key_hash, kind)
        ],
    )


def _summarize_chain(installation: Installation) -> ChainState:
    return ChainState(
        installation_id=installation.id,
        event_count=installation.event_count,
        flagged_count=installation.flagged_count,
        contiguous_sequence=installation.contiguous_sequence,
        last_sequence=installation.last_sequence,
        last_hash=installation.last_hash,
    )


def _get_totals(db: Session, table: type[SyncedRow], key_hash: str) -> RecordTotals:
    count, revision_sum = db.exec(
        select(func.count(), func.sum(table.revision)).where(table.key_hash == key_hash)
    ).one()
    return RecordTotals(count=count, revision_sum=revision_sum or 0)


def _list_missing_files(db: Session, key_hash: str, kind: FileKind) -> list[MissingFile]:
    # A scalar subquery is one index lookup per session. NOT EXISTS may scan every upload.
    intact_upload_id = (
        select(Upload.id)
        .where(
            Upload.session_id == ExtractionSession.id,
            Upload.kind == kind,
            Upload.verification != FileVerification.DAMAGED,
        )
        .scalar_subquery()
    )
    session_ids = db.exec(
        select(ExtractionSession.id)
        .where(
            ExtractionSession.key_hash == key_hash,
            col(ExtractionSession.record)[HASH_FIELD_BY_KIND[kind]].as_string().is_not(None),
            intact_upload_id.is_(None),
        )
        .order_by(col(ExtractionSession.received_at).desc())
        .limit(MAX_MISSING_FILES_PER_KIND)
    )
    return [MissingFile(session_id=session_id, kind=kind) for session_id in session_ids]
