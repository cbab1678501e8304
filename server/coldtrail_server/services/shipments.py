"""Groups sessions and loggers by shipment."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import tuple_
from sqlalchemy.orm import aliased
from sqlmodel import Session, col, exists, or_, select

from coldtrail_server.enums import LimitStatus, LoggerSource, SessionState
from coldtrail_server.errors import NotFoundError
from coldtrail_server.models import ExtractionSession, LoggerRow, Upload, User
from coldtrail_server.schemas.history import (
    HistoryQuery,
    SessionSummary,
    ShipmentDetail,
    ShipmentLogger,
    ShipmentSummary,
)
from coldtrail_server.services import access, paging, summaries, uploads


@dataclass
class Progress:
    """Covers every team's loggers. Only its counts are shown to an operator."""

    macs: set[str] = field(default_factory=set)
    extracted_macs: set[str] = field(default_factory=set)


def list_shipments(db: Session, user: User, query: HistoryQuery) -> paging.Page[ShipmentSummary]:
    """Pages through each shipment's newest matching session, so that no page needs a GROUP BY."""
    newer = aliased(ExtractionSession)
    has_newer_match = exists().where(
        col(newer.shipment_id) == ExtractionSession.shipment_id,
        tuple_(col(newer.received_at), col(newer.id))
        > tuple_(col(ExtractionSession.received_at), col(ExtractionSession.id)),
        col(newer.has_result),
        or_(*access.get_list_filters(user, newer, mine=query.mine)),
        paging.get_search_filter(newer, query.search),
    )
    is_newest_match = (
        col(ExtractionSession.has_result)
        & paging.get_search_filter(ExtractionSession, query.search)
        & ~has_newer_match
    )
    scopes = access.get_list_filters(user, ExtractionSession, mine=query.mine)
    page = paging.fetch_page(
        db,
        ExtractionSession,
        [scope & is_newest_match for scope in scopes],
        cursor=query.cursor,
        limit=query.limit,
    )
    shipment_ids = [session.shipment_id for session in page.rows]
    progress = _get_progress(db, shipment_ids)
    sessions = _list_sessions(db, user, shipment_ids)
    return paging.Page(
        [_summarize_shipment(key, progress[key], sessions[key]) for key in shipment_ids],
        page.next_cursor,
    )


def get_shipment(db: Session, user: User, shipment_id: str) -> ShipmentDetail:
    sessions = _list_sessions(db, user, [shipment_id])[shipment_id]
    logger_rows = db.exec(
        select(LoggerRow)
        .where(LoggerRow.shipment_id == shipment_id, access.get_read_filter(user, LoggerRow))
        .order_by(col(LoggerRow.registered_at))
    ).all()
    if not sessions and not logger_rows:
        raise NotFoundError(f"Shipment {shipment_id} was not found.")

    progress = _get_progress(db, [shipment_id])[shipment_id]
    latest_registrations = {
        row.mac: summaries.summarize_registration(row)
        for row in logger_rows
        if row.source == LoggerSource.REGISTER
    }
    readable_macs = {row.mac for row in logger_rows} | {session.mac for session in sessions}
    return ShipmentDetail(
        **dict(_summarize_shipment(shipment_id, progress, sessions)),
        loggers=[
            ShipmentLogger(
                mac=mac,
                is_extracted=mac in progress.extracted_macs,
                registration=latest_registrations.get(mac),
            )
            for mac in sorted(readable_macs)
        ],
    )


def _get_progress(db: Session, shipment_ids: Collection[str]) -> dict[str, Progress]:
    progress = {shipment_id: Progress() for shipment_id in shipment_ids}
    for shipment_id, mac in db.exec(
        select(LoggerRow.shipment_id, LoggerRow.mac).where(
            col(LoggerRow.shipment_id).in_(shipment_ids)
        )
    ):
        progress[shipment_id].macs.add(mac)
    for shipment_id, mac, state in db.exec(
        select(ExtractionSession.shipment_id, ExtractionSession.mac, ExtractionSession.state).where(
            col(ExtractionSession.shipment_id).in_(shipment_ids)
        )
    ):
        progress[shipment_id].macs.add(mac)
        if state == SessionState.COMPLETE:
            progress[shipment_id].extracted_macs.add(mac)
    return progress


def _list_sessions(
    db: Session, user: User, shipment_ids: Collection[str]
) -> dict[str, list[SessionSummary]]:
    rows = db.exec(
        select(ExtractionSession)
        .where(
            col(ExtractionSession.shipment_id).in_(shipment_ids),
            col(ExtractionSession.has_result),
            access.get_read_filter(user, ExtractionSession),
        )
        .order_by(
            col(ExtractionSession.received_at).desc(), col(ExtractionSession.started_at).desc()
        )
    ).all()
    files: dict[UUID, list[Upload]] = defaultdict(list)
    for upload in uploads.list_session_uploads(db, [row.id for row in rows]):
        files[upload.session_id].append(upload)
    sessions: dict[str, list[SessionSummary]] = {shipment_id: [] for shipment_id in shipment_ids}
    for row in rows:
        sessions[row.shipment_id].append(summaries.summarize_session(row, files[row.id]))
    return sessions


def _summarize_shipment(
    shipment_id: str, progress: Progress, sessions: list[SessionSummary]
) -> ShipmentSummary:
    # A complete extraction of a logger supersedes its partial exports.
    complete_macs = {session.mac for session in sessions if session.state == SessionState.COMPLETE}
    statuses = {
        session.limit_status
        for session in sessions
        if session.state == SessionState.COMPLETE or session.mac not in complete_macs
    }
    return ShipmentSummary(
        shipment_id=shipment_id,
        logger_count=len(progress.macs),
        extracted_count=len(progress.extracted_macs),
        limit_status=next((status for status in LimitStatus if status in statuses), None),
        missing_file_count=sum(len(session.missing_kinds) for session in sessions),
        last_received_at=sessions[0].received_at if sessions else None,
        sessions=sessions,
    )
