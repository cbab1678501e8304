"""Upload models."""

from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from coldtrail_server.enums import FileKind, FileVerification
from coldtrail_server.schemas.auth import UserSummary
from coldtrail_server.schemas.base import ApiModel, Sha256, Timestamp


class UploadForm(ApiModel):
    session_id: UUID
    kind: FileKind
    file: Annotated[UploadFile, Field(json_schema_extra={"format": "binary"})]
    sha256: Sha256 | None = None


class UploadResponse(ApiModel):
    remote_url: str = Field(description="A path to append to the API's address.")


class UploadSummary(ApiModel):
    session_id: UUID
    kind: FileKind
    file_name: str
    size_bytes: int
    sha256: str
    remote_url: str
    uploaded_at: Timestamp
    verification: FileVerification
    owner: UserSummary
    shipment_id: str | None = Field(description="Null until the session record arrives.")
    mac: str | None


class UploadPage(ApiModel):
    items: list[UploadSummary]
    next_cursor: str | None
    is_mail_configured: bool
