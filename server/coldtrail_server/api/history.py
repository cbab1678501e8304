"""Read-only views for Upload History."""

from typing import Annotated
from uuid import UUID

from fastapi import Query

from coldtrail_server.api.dependencies import Context, CurrentUser, create_authenticated_router
from coldtrail_server.api.errors import describe_errors
from coldtrail_server.schemas.base import ShipmentId
from coldtrail_server.schemas.history import (
    AuditEventPage,
    AuditEventQuery,
    HistoryQuery,
    SessionDetail,
    ShipmentDetail,
    ShipmentPage,
)
from coldtrail_server.services import history, shipments

router = create_authenticated_router("history")


@router.get("/shipments")
def list_shipments(
    query: Annotated[HistoryQuery, Query()], user: CurrentUser, context: Context
) -> ShipmentPage:
    """Lists sessions and their files grouped by shipment, the latest arrival first."""
    with context.begin_transaction() as db:
        page = shipments.list_shipments(db, user, query)
    return ShipmentPage(
        items=page.rows,
        next_cursor=page.next_cursor,
        is_mail_configured=context.mailer is not None,
    )


@router.get("/shipments/{shipment_id}", responses=describe_errors(404))
def get_shipment(shipment_id: ShipmentId, user: CurrentUser, context: Context) -> ShipmentDetail:
    with context.begin_transaction() as db:
        return shipments.get_shipment(db, user, shipment_id)


@router.get("/sessions/{session_id}", responses=describe_errors(404))
def get_session(session_id: UUID, user: CurrentUser, context: Context) -> SessionDetail:
    with context.begin_transaction() as db:
        return history.get_session(db, user, session_id)


@router.get("/audit-events")
def list_audit_events(
    query: Annotated[AuditEventQuery, Query()], user: CurrentUser, context: Context
) -> AuditEventPage:
    """Lists one installation's events by sequence number. An operator gets only their own."""
    with context.begin_transaction() as db:
        return history.list_events(db, user, query)
