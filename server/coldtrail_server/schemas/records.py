"""The records that a phone sends: logger rows, sessions and audit events."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from coldtrail_server.enums import (
    AuditEventType,
    AuditOutcome,
    FileKind,
    LimitStatus,
    LoggerSource,
    LoggerStatus,
    SessionState,
    SessionWarning,
)
from coldtrail_server.schemas.base import (
    MAX_INT32,
    ApiModel,
    ClockSeconds,
    LongText,
    MacAddress,
    RecordHex,
    Revision,
    Sha256,
    ShipmentId,
    ShortText,
    Timestamp,
    Uint32,
)

MAX_EXCURSION_COUNT = 20
MAX_PDF_BUILD_COUNT = 100


class Limits(ApiModel):
    temp_low_c: float
    temp_high_c: float
    rh_low: float
    rh_high: float


class LoggerRecord(ApiModel):
    id: UUID
    revision: Revision
    mac: MacAddress
    shipment_id: ShipmentId
    interval_sec: Uint32
    status: LoggerStatus
    source: LoggerSource
    registered_at: Timestamp
    last_extracted_at: Timestamp | None
    firmware: ShortText | None
    model: ShortText | None
    limits: Limits
    user_id: ShortText


class SessionStats(ApiModel):
    min_t: float | None
    max_t: float | None
    mean_t: float | None
    mkt_c: float | None
    min_h: float | None
    max_h: float | None
    mean_h: float | None
    out_of_range_count: Uint32


class Excursion(ApiModel):
    quantity: Literal["temperature", "humidity"]
    direction: Literal["low", "high"]
    start_seq: Uint32
    reading_count: Uint32
    start_at: Timestamp
    end_at: Timestamp
    duration_sec: Annotated[float, Field(ge=0)]
    peak: float
    is_boundary: bool


class ExcursionTotal(ApiModel):
    count: Uint32
    duration_sec: Annotated[float, Field(ge=0)]


class QuantityExcursionTotals(ApiModel):
    low: ExcursionTotal
    high: ExcursionTotal


class ExcursionTotals(ApiModel):
    """Covers all excursions, also those that `longestExcursions` leaves out."""

    temperature: QuantityExcursionTotals
    humidity: QuantityExcursionTotals


class SessionRecord(ApiModel):
    id: UUID
    revision: Revision
    logger_id: UUID
    mac: MacAddress
    shipment_id: ShipmentId
    interval_sec: Uint32
    user_id: ShortText
    started_at: Timestamp
    ended_at: Timestamp | None
    state: SessionState
    expected_count: Uint32
    received_count: Uint32
    first_reading_at: Timestamp | None
    last_reading_at: Timestamp | None
    limits: Limits
    stats: SessionStats | None
    limit_status: LimitStatus | None
    warnings: Annotated[list[SessionWarning], Field(max_length=len(SessionWarning))]
    excursion_count: Uint32
    excursion_totals: ExcursionTotals | None = None
    longest_excursions: Annotated[list[Excursion], Field(max_length=MAX_EXCURSION_COUNT)]
    first_record_hex: RecordHex | None
    last_record_time_sec: Uint32 | None
    logger_clock_sec: ClockSeconds | None = None
    phone_clock_sec: ClockSeconds | None = None
    csv_sha256: Sha256 | None
    pdf_sha256: Sha256 | None
    previous_pdf_sha256s: list[Sha256] = Field(
        default_factory=list,
        # The generated alias would end in "256S".
        alias="previousPdfSha256s",
        max_length=MAX_PDF_BUILD_COUNT,
        description="Earlier builds of the PDF, whose bytes can change with the app's version.",
    )
    error: LongText | None

    def list_file_hashes(self, kind: FileKind) -> list[str]:
        """Returns the SHA-256 of each build of the file that the phone may have uploaded."""
        if kind == FileKind.CSV:
            return [self.csv_sha256] if self.csv_sha256 else []
        return [self.pdf_sha256, *self.previous_pdf_sha256s] if self.pdf_sha256 else []


class AuditEventRecord(ApiModel):
    id: UUID
    installation_id: UUID
    sequence: Annotated[int, Field(ge=1, lt=MAX_INT32)]
    type: AuditEventType
    outcome: AuditOutcome
    at: Timestamp
    user_id: ShortText
    user_email: LongText
    logger_id: UUID | None
    session_id: UUID | None
    shipment_id: ShortText | None
    mac: ShortText | None
    app_version: ShortText
    detail: LongText
    previous_hash: Sha256
    hash: Sha256
