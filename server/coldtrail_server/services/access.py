"""The one place that decides who may read: the owner, or any supervisor."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, true
from sqlmodel import col

from coldtrail_server.enums import Role
from coldtrail_server.models import AuditEvent, ExtractionSession, OwnedRow, Upload, User


def get_read_filter(user: User, table: type[OwnedRow]) -> ColumnElement[bool]:
    return true() if user.role == Role.SUPERVISOR else col(table.user_id) == user.id


def get_event_read_filter(user: User) -> ColumnElement[bool]:
    return true() if user.role == Role.SUPERVISOR else col(AuditEvent.user_id) == str(user.id)


def get_list_filters(
    user: User, table: type[Upload | ExtractionSession], *, mine: bool
) -> list[ColumnElement[bool]]:
    """Returns alternatives: a row is listed if it matches any. Each has its own index."""
    if user.role == Role.SUPERVISOR and mine:
        return [col(table.team) == user.team, col(table.registration_team) == user.team]
    return [get_read_filter(user, table)]


def is_listed(user: User, *, mine: bool, owner_id: UUID, teams: Collection[str]) -> bool:
    """Applies the rule of `get_list_filters` to one changed row."""
    if user.role == Role.SUPERVISOR:
        return not mine or user.team in teams
    return user.id == owner_id
