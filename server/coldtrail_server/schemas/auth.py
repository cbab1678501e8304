"""Sign-in and health models."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from coldtrail_server.enums import Role
from coldtrail_server.schemas.base import ApiModel, ShortText, Timestamp, constrain_text

MAX_PASSWORD_LENGTH = 1024


class LoginRequest(ApiModel):
    email: ShortText
    password: Annotated[str, constrain_text(MAX_PASSWORD_LENGTH), Field(repr=False)]


class LoginResponse(ApiModel):
    id: UUID
    email: str
    token: str
    expires_at: Timestamp
    role: Role
    team: str


class UserSummary(ApiModel):
    id: UUID
    email: str
    team: str


class HealthResponse(ApiModel):
    status: Literal["ok"]
