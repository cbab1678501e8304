"""The endpoints of the phone's sync worker."""

from typing import Annotated

from fastapi import Query

from coldtrail_server.api.dependencies import Context, CurrentUser, create_authenticated_router
from coldtrail_server.api.errors import describe_errors
from coldtrail_server.schemas.batches import (
    AuditEventBatch,
    BatchResponse,
    InstallationCredentials,
    LoggerBatch,
    SessionBatch,
)
from coldtrail_server.schemas.sync import LoggerFeedPage, SyncState
from coldtrail_server.services import audit, logger_feed, loggers, sessions, sync_state

router = create_authenticated_router("sync")
SYNC_ERRORS = describe_errors(400, 403, 413)


@router.post("/sync/state", responses=SYNC_ERRORS)
def get_sync_state(credentials: InstallationCredentials, context: Context) -> SyncState:
    """Reports what the server holds for a phone. It is a POST to keep the key out of URLs."""
    with context.begin_transaction() as db:
        return sync_state.get_sync_state(db, credentials)


@router.post("/sync/loggers", responses=SYNC_ERRORS)
def sync_loggers(batch: LoggerBatch, user: CurrentUser, context: Context) -> BatchResponse:
    with context.begin_transaction() as db:
        return loggers.store_loggers(db, batch, sender=user, now=context.get_time())


@router.post("/sync/sessions", responses=SYNC_ERRORS)
def sync_sessions(batch: SessionBatch, user: CurrentUser, context: Context) -> BatchResponse:
    with context.begin_transaction() as db:
        return sessions.store_sessions(db, batch, sender=user, now=context.get_time())


@router.post("/sync/audit-events", responses=SYNC_ERRORS)
def sync_audit_events(batch: AuditEventBatch, user: CurrentUser, context: Context) -> BatchResponse:
    with context.begin_transaction() as db:
        return audit.store_events(db, batch, sender=user, now=context.get_time())


@router.get("/sync/logger-feed")
def get_logger_feed(
    context: Context,
    cursor: Annotated[str, Query(pattern=r"^[0-9]{1,18}$")] = "0",
    limit: Annotated[int, Query(ge=1, le=500)] = 200,
) -> LoggerFeedPage:
    """Lists the latest registration and extraction of each MAC that changed after `cursor`."""
    with context.begin_transaction() as db:
        return logger_feed.get_feed_page(db, after_change_number=int(cursor), limit=limit)
