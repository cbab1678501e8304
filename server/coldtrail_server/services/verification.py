"""Checks a session's stored files against its record."""

from datetime import datetime
from uuid import UUID

from sqlmodel import Session, col, select

from coldtrail_server.context import ServerContext
from coldtrail_server.enums import FileKind, FileVerification, JobKind
from coldtrail_server.models import ExtractionSession, Upload
from coldtrail_server.schemas.records import SessionRecord
from coldtrail_server.services import alerts, changes, jobs, locks, summaries, uploads
from coldtrail_server.storage import FileStorage

CSV_HEADER_LINE_COUNT = 1


def check_session(db: Session, context: ServerContext, session_id: UUID) -> None:
    """Verifies the files that have arrived, then creates the alerts that the session needs."""
    locks.lock_session(db, session_id)
    session = db.get_one(ExtractionSession, session_id)
    record = SessionRecord.model_validate(session.record)
    files = uploads.list_session_uploads(db, [session_id])
    for file in files:
        result = _verify_file(context.storage, file, record)
        if result != file.verification:
            file.verification = result
            changes.publish_row_change(db, file)
    if session.has_result:
        summary = summaries.summarize_session(session, files)
        alerts.create_alerts(db, summary, changes.get_teams(session), now=context.get_time())


def enqueue_all_checks(db: Session, *, now: datetime) -> int:
    """Returns the number of sessions that will be checked again."""
    session_ids = db.exec(
        select(ExtractionSession.id).where(col(ExtractionSession.has_result))
    ).all()
    for session_id in session_ids:
        jobs.enqueue_job(db, JobKind.CHECK_SESSION, session_id, now=now)
    return len(session_ids)


def _verify_file(storage: FileStorage, file: Upload, record: SessionRecord) -> FileVerification:
    digest = storage.compute_digest(file.session_id, file.kind)
    if digest is None or digest.sha256 != file.sha256:
        return FileVerification.DAMAGED
    expected_hashes = record.list_file_hashes(file.kind)
    if not expected_hashes:
        return FileVerification.PENDING
    if digest.sha256 not in expected_hashes:
        return FileVerification.HASH_MISMATCH
    row_count = digest.line_count - CSV_HEADER_LINE_COUNT
    if file.kind == FileKind.CSV and row_count != record.received_count:
        return FileVerification.ROW_COUNT_MISMATCH
    return FileVerification.VERIFIED
