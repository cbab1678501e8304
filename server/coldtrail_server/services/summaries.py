"""Converts rows to response models."""

from collections.abc import Sequence
from uuid import UUID

from coldtrail_server.enums import FileKind, FileVerification, SessionFlag, SessionState
from coldtrail_server.models import AuditEvent, ExtractionSession, LoggerRow, OwnedRow, Upload
from coldtrail_server.schemas.auth import UserSummary
from coldtrail_server.schemas.history import SessionSummary, StoredAuditEvent
from coldtrail_server.schemas.records import LoggerRecord, SessionRecord
from coldtrail_server.schemas.sync import Registration
from coldtrail_server.schemas.uploads import UploadSummary

FLAG_BY_VERIFICATION = {
    FileVerification.HASH_MISMATCH: SessionFlag.FILE_HASH_MISMATCH,
    FileVerification.ROW_COUNT_MISMATCH: SessionFlag.ROW_COUNT_MISMATCH,
    FileVerification.DAMAGED: SessionFlag.FILE_DAMAGED,
}


def get_remote_url(session_id: UUID, kind: FileKind) -> str:
    """Returns a path, so that it is the same from every process and host name."""
    return f"/uploads/{session_id}/{kind}"


def summarize_owner(row: OwnedRow) -> UserSummary:
    return UserSummary(id=row.user_id, email=row.user_email, team=row.team)


def summarize_registration(row: LoggerRow) -> Registration:
    record = LoggerRecord.model_validate(row.record)
    return Registration(
        logger_id=record.id,
        shipment_id=record.shipment_id,
        registered_at=record.registered_at,
        interval_sec=record.interval_sec,
        limits=record.limits,
        registered_by=summarize_owner(row),
    )


def summarize_upload(upload: Upload) -> UploadSummary:
    return UploadSummary(
        session_id=upload.session_id,
        kind=upload.kind,
        file_name=upload.file_name,
        size_bytes=upload.size_bytes,
        sha256=upload.sha256,
        remote_url=get_remote_url(upload.session_id, upload.kind),
        uploaded_at=upload.received_at,
        verification=upload.verification,
        owner=summarize_owner(upload),
        shipment_id=upload.shipment_id,
        mac=upload.mac,
    )


def summarize_session(session: ExtractionSession, files: Sequence[Upload]) -> SessionSummary:
    record = SessionRecord.model_validate(session.record)
    verifications = {file.verification for file in files}
    file_flags = [flag for result, flag in FLAG_BY_VERIFICATION.items() if result in verifications]
    return SessionSummary(
        id=record.id,
        shipment_id=record.shipment_id,
        mac=record.mac,
        state=record.state,
        limit_status=record.limit_status,
        warnings=record.warnings,
        flags=[*map(SessionFlag, session.flags), *file_flags],
        received_count=record.received_count,
        stats=record.stats,
        started_at=record.started_at,
        received_at=session.received_at,
        extracted_by=summarize_owner(session),
        files=[summarize_upload(file) for file in files],
        missing_kinds=_list_missing_kinds(record, files),
    )


def summarize_event(event: AuditEvent) -> StoredAuditEvent:
    return StoredAuditEvent.model_validate(event, from_attributes=True)


def _list_missing_kinds(record: SessionRecord, files: Sequence[Upload]) -> list[FileKind]:
    if record.state != SessionState.COMPLETE and record.csv_sha256 is None:
        return []
    intact_kinds = {file.kind for file in files if file.verification != FileVerification.DAMAGED}
    return [kind for kind in FileKind if kind not in intact_kinds]
