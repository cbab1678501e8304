"""Sync batches. Each item is validated on its own, so that one bad item blocks no other."""

from collections.abc import Iterable, Mapping
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field, PlainValidator, ValidationError

from coldtrail_server.enums import AuditFlag, ItemStatus, RefusalReason, SessionFlag
from coldtrail_server.schemas.base import ApiModel, constrain_text
from coldtrail_server.schemas.records import AuditEventRecord, LoggerRecord, SessionRecord

MAX_BATCH_SIZE = 200
MAX_REPORTED_ERROR_COUNT = 5


class InvalidItem:
    """Not a dataclass, which pydantic would list in the OpenAPI document."""

    def __init__(self, message: str) -> None:
        self.message = message


def format_validation_errors(errors: Iterable[Mapping[str, Any]]) -> str:
    """Names each invalid field and its fault. It omits the input, which may be a password."""
    messages = [f"{'.'.join(map(str, error['loc']))}: {error['msg']}" for error in errors]
    text = "; ".join(messages[:MAX_REPORTED_ERROR_COUNT])
    # A parser's message can quote a lone surrogate, which UTF-8 cannot encode.
    return text.encode(errors="replace").decode()


def create_item_validator(model: type[ApiModel]) -> PlainValidator:
    """Returns a validator that gives an `InvalidItem` where `model` would raise."""

    def validate_item(value: object) -> ApiModel | InvalidItem:
        try:
            return model.model_validate(value)
        except ValidationError as error:
            return InvalidItem(format_validation_errors(error.errors()))

    return PlainValidator(validate_item, json_schema_input_type=model)


class InstallationCredentials(ApiModel):
    installation_id: UUID
    installation_key: Annotated[str, constrain_text(200, min_length=32), Field(repr=False)]


class LoggerBatch(InstallationCredentials):
    items: list[Annotated[LoggerRecord | InvalidItem, create_item_validator(LoggerRecord)]] = Field(
        max_length=MAX_BATCH_SIZE
    )


class SessionBatch(InstallationCredentials):
    items: list[Annotated[SessionRecord | InvalidItem, create_item_validator(SessionRecord)]] = (
        Field(max_length=MAX_BATCH_SIZE)
    )


class AuditEventBatch(InstallationCredentials):
    items: list[
        Annotated[AuditEventRecord | InvalidItem, create_item_validator(AuditEventRecord)]
    ] = Field(max_length=MAX_BATCH_SIZE)


class ItemResult(ApiModel):
    id: UUID | None = Field(description="Null for an item that failed validation.")
    status: ItemStatus
    reason: RefusalReason | None = Field(description="Set when the item was refused.")
    message: str | None = Field(description="Technical explanation of a refusal.")
    flags: list[SessionFlag | AuditFlag]
    stored_revision: int | None = Field(
        description="The revision that the server now holds. Null for events and refusals."
    )


class BatchResponse(ApiModel):
    results: list[ItemResult] = Field(description="One result per item, in the request's order.")
