"""What a phone reads during sync: the server's state for it, and the logger feed."""

from uuid import UUID

from pydantic import Field

from coldtrail_server.enums import FileKind
from coldtrail_server.schemas.auth import UserSummary
from coldtrail_server.schemas.base import ApiModel, Timestamp
from coldtrail_server.schemas.records import Limits


class ChainState(ApiModel):
    installation_id: UUID
    event_count: int
    flagged_count: int
    contiguous_sequence: int = Field(description="Events 1 to this number have all arrived.")
    last_sequence: int = Field(description="The highest number received, or 0.")
    last_hash: str | None = Field(description="The hash of event `lastSequence`.")


class RecordTotals(ApiModel):
    count: int
    revision_sum: int


class MissingFile(ApiModel):
    session_id: UUID
    kind: FileKind


class SyncState(ApiModel):
    """Everything is scoped to the installation key, so it spans a phone's installation ids."""

    chain: ChainState = Field(description="The chain of the request's `installationId`.")
    earlier_chains: list[ChainState]
    loggers: RecordTotals
    sessions: RecordTotals
    missing_files: list[MissingFile] = Field(
        description="Files whose hash is in a session record but which the server lacks."
    )


class Registration(ApiModel):
    logger_id: UUID
    shipment_id: str
    registered_at: Timestamp
    interval_sec: int
    limits: Limits
    registered_by: UserSummary


class Extraction(ApiModel):
    session_id: UUID
    shipment_id: str
    first_record_hex: str | None
    last_record_time_sec: int | None
    extracted_at: Timestamp


class LoggerFeedItem(ApiModel):
    mac: str
    registration: Registration | None
    extraction: Extraction | None


class LoggerFeedPage(ApiModel):
    items: list[LoggerFeedItem]
    cursor: str = Field(description="Store it and send it with the next request.")
    has_more: bool
