"""Upload, list and download of CSV and PDF files."""

from typing import Annotated
from uuid import UUID

from fastapi import File, Query
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import FileResponse
from starlette.formparsers import MultiPartParser

from coldtrail_server.api.dependencies import Context, CurrentUser, create_authenticated_router
from coldtrail_server.api.errors import describe_errors
from coldtrail_server.enums import FileKind
from coldtrail_server.schemas.history import HistoryQuery
from coldtrail_server.schemas.uploads import UploadForm, UploadPage, UploadResponse
from coldtrail_server.services import summaries, uploads
from coldtrail_server.storage import TemporaryFile

MAX_UPLOAD_BYTES = 100 * 1024 * 1024
MEDIA_TYPE_BY_KIND = {FileKind.CSV: "text/csv", FileKind.PDF: "application/pdf"}
BINARY_CONTENT = {"schema": {"type": "string", "format": "binary"}}

# A 60,000-reading CSV stays in memory until it is stored, so it is written to disk only once.
# A larger file is spooled to TMPDIR.
MultiPartParser.spool_max_size = 4608 * 1024

router = create_authenticated_router("uploads")


@router.post(
    "/uploads",
    max_body_size=MAX_UPLOAD_BYTES,
    form_limits={"max_files": 1, "max_fields": 10},
    responses=describe_errors(400, 409, 413, 507),
)
async def create_upload(
    form: Annotated[UploadForm, File()], user: CurrentUser, context: Context
) -> UploadResponse:
    """Stores a file durably. Sending the same content again gives the same response."""

    def store_upload(file: TemporaryFile) -> None:
        with context.begin_transaction() as db:
            uploads.store_upload(
                db,
                context,
                file,
                session_id=form.session_id,
                kind=form.kind,
                client_file_name=form.file.filename or "",
                sender=user,
            )

    async with context.storage.write_temporary_file(form.file.file) as file:
        uploads.validate_content(file, form.kind, expected_sha256=form.sha256)
        await run_in_threadpool(store_upload, file)
    return UploadResponse(remote_url=summaries.get_remote_url(form.session_id, form.kind))


@router.get("/uploads")
def list_uploads(
    query: Annotated[HistoryQuery, Query()], user: CurrentUser, context: Context
) -> UploadPage:
    """Lists files, newest first."""
    with context.begin_transaction() as db:
        page = uploads.list_uploads(db, user, query)
    return UploadPage(
        items=[summaries.summarize_upload(upload) for upload in page.rows],
        next_cursor=page.next_cursor,
        is_mail_configured=context.mailer is not None,
    )


@router.get(
    "/uploads/{session_id}/{kind}",
    response_class=FileResponse,
    responses={
        200: {"content": dict.fromkeys(MEDIA_TYPE_BY_KIND.values(), BINARY_CONTENT)},
        **describe_errors(404),
    },
)
def download_upload(
    session_id: UUID, kind: FileKind, user: CurrentUser, context: Context
) -> FileResponse:
    """Serves a `remoteUrl`."""
    with context.begin_transaction() as db:
        upload = uploads.get_downloadable_upload(db, context.storage, user, session_id, kind)
    return FileResponse(
        context.storage.get_path(session_id, kind),
        media_type=MEDIA_TYPE_BY_KIND[kind],
        filename=upload.file_name,
        headers={"X-Content-Type-Options": "nosniff", "Cache-Control": "private, no-store"},
    )
