"""Announces history changes to every API process. PostgreSQL delivers them on commit."""

from uuid import UUID

from pydantic import BaseModel
from sqlmodel import Session, text

from coldtrail_server.models import ExtractionSession, Upload

CHANNEL = "history_changed"
NOTIFY_STATEMENT = text("SELECT pg_notify(:channel, :payload)")


class Change(BaseModel):
    owner_id: UUID
    teams: list[str]


def get_teams(row: Upload | ExtractionSession) -> list[str]:
    """Returns the teams that extracted and registered the logger."""
    return [team for team in (row.team, row.registration_team) if team]


def publish_change(db: Session, *, owner_id: UUID, teams: list[str]) -> None:
    payload = Change(owner_id=owner_id, teams=teams).model_dump_json()
    db.connection().execute(NOTIFY_STATEMENT, {"channel": CHANNEL, "payload": payload})


def publish_row_change(db: Session, row: Upload | ExtractionSession) -> None:
    publish_change(db, owner_id=row.user_id, teams=get_teams(row))
