"""Error bodies."""

from coldtrail_server.schemas.base import ApiModel


class ErrorResponse(ApiModel):
    code: str
    detail: str


class UploadConflictResponse(ErrorResponse):
    stored_sha256: str
