"""The base model and the bounded field types that keep unstorable values out of PostgreSQL."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

MAX_INT32 = 2**31 - 1
MAX_UINT32 = 2**32 - 1
# The range is wide because a record from a phone with a wrong clock must still be stored.
MIN_TIMESTAMP = datetime(1900, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(9000, 1, 1, tzinfo=UTC)


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        allow_inf_nan=False,
    )


def format_timestamp(value: datetime) -> str:
    """Formats `value` as JavaScript's `toISOString` does: 2027-01-11T08:30:00.000Z."""
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def validate_timestamp(value: datetime) -> datetime:
    if not MIN_TIMESTAMP <= value < MAX_TIMESTAMP:
        raise ValueError(f"year must be from {MIN_TIMESTAMP.year} to {MAX_TIMESTAMP.year - 1}")
    return value.astimezone(UTC)


def constrain_text(max_length: int, *, min_length: int = 0) -> StringConstraints:
    """Returns constraints for text without NUL, which PostgreSQL cannot store."""
    return StringConstraints(min_length=min_length, max_length=max_length, pattern=r"^[^\x00]*$")


Timestamp = Annotated[
    AwareDatetime,
    AfterValidator(validate_timestamp),
    PlainSerializer(format_timestamp, when_used="json"),
]
ShortText = Annotated[str, constrain_text(320)]
LongText = Annotated[str, constrain_text(4000)]
MacAddress = Annotated[str, StringConstraints(pattern=r"^[0-9A-F]{2}(:[0-9A-F]{2}){5}$")]
ShipmentId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9-]{3,40}$")]
Sha256 = Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{64}$")]
RecordHex = Annotated[str, StringConstraints(pattern=r"^[0-9A-Fa-f]{16}$")]
Revision = Annotated[int, Field(ge=0, le=MAX_INT32)]
Uint32 = Annotated[int, Field(ge=0, le=MAX_UINT32)]
# Seconds since 1970, by a clock that may be wrong in either direction.
ClockSeconds = Annotated[int, Field(ge=-(2**40), le=2**40)]
Cursor = Annotated[str, constrain_text(100)]
