"""Stores and finds uploaded files. There is one immutable file per session and kind."""

import re
from collections.abc import Collection, Sequence
from pathlib import PureWindowsPath
from uuid import UUID

from sqlmodel import Session, col, select

from coldtrail_server.context import ServerContext
from coldtrail_server.enums import FileKind, FileVerification, JobKind
from coldtrail_server.errors import InvalidInputError, NotFoundError, UploadConflictError
from coldtrail_server.models import ExtractionSession, Upload, User
from coldtrail_server.schemas.history import HistoryQuery
from coldtrail_server.schemas.records import SessionRecord
from coldtrail_server.services import access, changes, jobs, locks, paging
from coldtrail_server.storage import FileStorage, TemporaryFile

MAX_FILE_STEM_LENGTH = 120
PDF_SIGNATURE = b"%PDF-"


def sanitize_file_name(client_file_name: str, kind: FileKind) -> str:
    """Returns a name that is safe in a header and on any file system, with `kind`'s extension."""
    # A Windows path splits on both kinds of slash.
    stem = re.sub(r"[^\w.-]+", "_", PureWindowsPath(client_file_name).stem).strip("._-")
    return f"{stem[:MAX_FILE_STEM_LENGTH] or 'upload'}.{kind.lower()}"


def validate_content(file: TemporaryFile, kind: FileKind, *, expected_sha256: str | None) -> None:
    if file.size_bytes == 0:
        raise InvalidInputError("The file is empty.")
    if expected_sha256 not in (None, file.sha256):
        raise InvalidInputError(f"The file's SHA-256 is {file.sha256}, not {expected_sha256}.")
    if file.header.startswith(PDF_SIGNATURE) != (kind == FileKind.PDF):
        raise InvalidInputError(f"The file's content is not of kind {kind}.")


def store_upload(
    db: Session,
    context: ServerContext,
    file: TemporaryFile,
    *,
    session_id: UUID,
    kind: FileKind,
    client_file_name: str,
    sender: User,
) -> None:
    """Moves the file into place before the row commits.

    A crash between the two leaves a file without a row, which the retry overwrites. A repeated
    upload also replaces the file, which repairs one that was lost or damaged on disk.
    """
    now = context.get_time()
    locks.lock_session(db, session_id)
    session = db.get(ExtractionSession, session_id)
    upload = db.exec(
        select(Upload).where(Upload.session_id == session_id, Upload.kind == kind)
    ).first()
    if upload is None:
        file_name = sanitize_file_name(client_file_name, kind)
        upload = Upload(
            session_id=session_id,
            kind=kind,
            file_name=file_name,
            size_bytes=file.size_bytes,
            sha256=file.sha256,
            sender_id=sender.id,
            user_id=sender.id,
            user_email=sender.email,
            team=sender.team,
            received_at=now,
            verification=FileVerification.PENDING,
            search_text=paging.build_search_text(sender.email, file_name),
        )
        db.add(upload)
    elif upload.sha256 != file.sha256:
        if not _is_replacement(file, upload, session):
            raise UploadConflictError(upload.sha256)
        upload.sha256, upload.size_bytes = file.sha256, file.size_bytes

    context.storage.commit_file(file, session_id, kind)
    if upload.verification == FileVerification.DAMAGED:
        upload.verification = FileVerification.PENDING
    if session:
        assign_to_session(upload, session)
        jobs.enqueue_job(db, JobKind.CHECK_SESSION, session_id, now=now)
    changes.publish_row_change(db, upload)


def _is_replacement(file: TemporaryFile, upload: Upload, session: ExtractionSession | None) -> bool:
    """Another build may replace a damaged file, because the phone keeps only its latest."""
    return (
        upload.verification == FileVerification.DAMAGED
        and session is not None
        and file.sha256
        in SessionRecord.model_validate(session.record).list_file_hashes(upload.kind)
    )


def assign_to_session(upload: Upload, session: ExtractionSession) -> None:
    """Gives the file to the user and the teams of its session, whoever sent it."""
    upload.user_id = session.user_id
    upload.user_email = session.user_email
    upload.team = session.team
    upload.registration_team = session.registration_team
    upload.shipment_id = session.shipment_id
    upload.mac = session.mac
    upload.search_text = paging.build_search_text(session.search_text, upload.file_name)


def list_session_uploads(db: Session, session_ids: Collection[UUID]) -> Sequence[Upload]:
    return db.exec(
        select(Upload).where(col(Upload.session_id).in_(session_ids)).order_by(Upload.kind)
    ).all()


def list_uploads(db: Session, user: User, query: HistoryQuery) -> paging.Page[Upload]:
    search_filter = paging.get_search_filter(Upload, query.search)
    alternatives = [
        scope & search_filter for scope in access.get_list_filters(user, Upload, mine=query.mine)
    ]
    return paging.fetch_page(db, Upload, alternatives, cursor=query.cursor, limit=query.limit)


def get_downloadable_upload(
    db: Session, storage: FileStorage, user: User, session_id: UUID, kind: FileKind
) -> Upload:
    upload = db.exec(
        select(Upload).where(
            Upload.session_id == session_id,
            Upload.kind == kind,
            access.get_read_filter(user, Upload),
        )
    ).first()
    if upload is None:
        raise NotFoundError(f"Session {session_id} has no {kind} file.")
    is_damaged = upload.verification == FileVerification.DAMAGED
    if is_damaged or not storage.get_path(session_id, kind).is_file():
        raise NotFoundError(f"The {kind} file of session {session_id} is damaged or lost.")
    return upload
