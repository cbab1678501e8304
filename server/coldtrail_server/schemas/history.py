"""Upload History models: shipments, their sessions and their events."""

from typing import Annotated
from uuid import UUID

from pydantic import Field

from coldtrail_server.enums import (
    AuditFlag,
    FileKind,
    LimitStatus,
    SessionFlag,
    SessionState,
    SessionWarning,
)
from coldtrail_server.schemas.auth import UserSummary
from coldtrail_server.schemas.base import (
    MAX_INT32,
    ApiModel,
    Cursor,
    LongText,
    Timestamp,
    constrain_text,
)
from coldtrail_server.schemas.records import AuditEventRecord, SessionRecord, SessionStats
from coldtrail_server.schemas.sync import Registration
from coldtrail_server.schemas.uploads import UploadSummary


class HistoryQuery(ApiModel):
    mine: bool = Field(False, description="Limits a supervisor's list to their team.")
    search: Annotated[str, constrain_text(100)] = Field(
        "", description="Part of a shipment ID, MAC or e-mail address."
    )
    cursor: Cursor | None = None
    limit: int = Field(20, ge=1, le=100)


class SessionSummary(ApiModel):
    id: UUID
    shipment_id: str
    mac: str
    state: SessionState
    limit_status: LimitStatus | None
    warnings: list[SessionWarning]
    flags: list[SessionFlag]
    received_count: int
    stats: SessionStats | None
    started_at: Timestamp
    received_at: Timestamp = Field(description="When the record first reached the server.")
    extracted_by: UserSummary
    files: list[UploadSummary]
    missing_kinds: list[FileKind]


class ShipmentSummary(ApiModel):
    shipment_id: str
    logger_count: int
    extracted_count: int
    limit_status: LimitStatus | None = Field(description="The most severe among the sessions.")
    missing_file_count: int
    last_received_at: Timestamp | None
    sessions: list[SessionSummary] = Field(
        description="Sessions that are complete or have a partial export, newest first."
    )


class ShipmentPage(ApiModel):
    items: list[ShipmentSummary]
    next_cursor: str | None
    is_mail_configured: bool


class ShipmentLogger(ApiModel):
    mac: str
    is_extracted: bool
    registration: Registration | None


class ShipmentDetail(ShipmentSummary):
    loggers: list[ShipmentLogger]


class StoredAuditEvent(AuditEventRecord):
    flags: list[AuditFlag]
    received_at: Timestamp


class SessionDetail(SessionSummary):
    record: SessionRecord
    registration: Registration | None
    events: list[StoredAuditEvent] = Field(description="From both phones, oldest first.")


class AuditEventQuery(ApiModel):
    installation_id: UUID
    after_sequence: int = Field(0, ge=0, le=MAX_INT32)
    limit: int = Field(200, ge=1, le=1000)


class AuditEventPage(ApiModel):
    items: list[StoredAuditEvent]
    has_more: bool


class LiveSubscription(ApiModel):
    """The first message on the WebSocket."""

    token: LongText = Field(repr=False)
    mine: bool = False
