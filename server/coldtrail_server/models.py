"""Database tables. They validate nothing: values come from the models in `schemas`."""

from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Column, Enum, Index, MetaData
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from coldtrail_server.enums import (
    FileKind,
    FileVerification,
    JobKind,
    LoggerSource,
    Role,
    SessionState,
)

SQLModel.metadata = MetaData(
    naming_convention={
        "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        "uq": "uq_%(table_name)s_%(column_0_N_name)s",
        "fk": "fk_%(table_name)s_%(column_0_name)s",
        "pk": "pk_%(table_name)s",
    }
)


def create_enum_column(enum_class: type[StrEnum]) -> Column[StrEnum]:
    """Returns a text column of the enum's values, so that a new member needs no migration."""
    enum_type = Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )
    return Column(enum_type, nullable=False)


def create_history_indexes(table_name: str) -> tuple[Index, ...]:
    """Returns one index per list scope, in page order, and a trigram index for search."""
    return (
        Index(None, "received_at", "id"),
        Index(None, "user_id", "received_at", "id"),
        Index(None, "team", "received_at", "id"),
        Index(None, "registration_team", "received_at", "id"),
        Index(
            f"ix_{table_name}_search_text",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )


class Team(SQLModel, table=True):
    __tablename__ = "teams"

    name: str = Field(primary_key=True)


class User(SQLModel, table=True):
    __tablename__ = "users"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    password_hash: str = Field(repr=False)
    role: Role = Field(sa_column=create_enum_column(Role))
    team: str = Field(foreign_key="teams.name")
    is_active: bool = True
    # A token is valid only while it carries this number.
    token_version: int = 1


class LoginAttempt(SQLModel, table=True):
    """A sign-in that is in progress or has failed."""

    __tablename__ = "login_attempts"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(index=True)
    client_address: str
    at: datetime


class Installation(SQLModel, table=True):
    """One audit chain. The counters reveal events that were later removed from the table."""

    __tablename__ = "installations"

    id: UUID = Field(primary_key=True)
    key_hash: str = Field(index=True)
    event_count: int = 0
    flagged_count: int = 0
    contiguous_sequence: int = 0
    last_sequence: int = 0
    last_hash: str | None = None


class OwnedRow(SQLModel):
    """Carries a copy of its owner's e-mail and team, so that lists need no join."""

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id")
    user_email: str
    team: str
    received_at: datetime


class SyncedRow(OwnedRow):
    """A phone's record: whole in `record`, with the fields that queries use as columns."""

    key_hash: str = Field(index=True)
    revision: int
    mac: str
    shipment_id: str
    record: dict[str, Any] = Field(sa_type=JSONB)


class LoggerRow(SyncedRow, table=True):
    __tablename__ = "loggers"
    __table_args__ = (Index(None, "mac", "registered_at"), Index(None, "shipment_id"))

    source: LoggerSource = Field(sa_column=create_enum_column(LoggerSource))
    registered_at: datetime


class ExtractionSession(SyncedRow, table=True):
    __tablename__ = "sessions"
    __table_args__ = (
        *create_history_indexes("sessions"),
        Index(None, "mac", "started_at"),
        Index(None, "shipment_id", "received_at", "id"),
    )

    state: SessionState = Field(sa_column=create_enum_column(SessionState))
    started_at: datetime
    # True when the session is complete or has a partial export.
    has_result: bool
    registration_id: UUID | None = Field(default=None, foreign_key="loggers.id")
    registration_team: str | None = None
    # Flags about the record. Those about files derive from `Upload.verification`.
    flags: list[str] = Field(default_factory=list, sa_type=JSONB)
    search_text: str = ""


class Upload(OwnedRow, table=True):
    """A stored file. `session_id` has no foreign key, because the file may arrive first."""

    __tablename__ = "uploads"
    __table_args__ = (
        *create_history_indexes("uploads"),
        Index(None, "session_id", "kind", unique=True),
    )

    session_id: UUID
    kind: FileKind = Field(sa_column=create_enum_column(FileKind))
    file_name: str
    size_bytes: int = Field(sa_type=BigInteger)
    sha256: str
    sender_id: UUID = Field(foreign_key="users.id")
    verification: FileVerification = Field(sa_column=create_enum_column(FileVerification))
    registration_team: str | None = None
    shipment_id: str | None = None
    mac: str | None = None
    search_text: str = ""


class LoggerFeedEntry(SQLModel, table=True):
    __tablename__ = "logger_feed"

    mac: str = Field(primary_key=True)
    change_number: int = Field(sa_type=BigInteger, unique=True)
    registration_id: UUID | None = Field(default=None, foreign_key="loggers.id")
    session_id: UUID | None = Field(default=None, foreign_key="sessions.id")


class AuditEvent(SQLModel, table=True):
    """Append-only: triggers refuse UPDATE, DELETE and TRUNCATE."""

    __tablename__ = "audit_events"
    __table_args__ = (Index(None, "installation_id", "sequence"), Index(None, "shipment_id", "mac"))

    id: UUID = Field(primary_key=True)
    installation_id: UUID = Field(foreign_key="installations.id")
    sequence: int
    # Not enum columns: verification must be able to load a row that was tampered with.
    type: str = Field(max_length=32)
    outcome: str = Field(max_length=32)
    at: datetime
    user_id: str
    user_email: str
    logger_id: UUID | None = Field(index=True)
    session_id: UUID | None = Field(index=True)
    shipment_id: str | None
    mac: str | None
    app_version: str
    detail: str
    previous_hash: str
    hash: str
    flags: list[str] = Field(sa_type=JSONB)
    sender_id: UUID = Field(foreign_key="users.id")
    received_at: datetime


class Alert(SQLModel, table=True):
    """One mail to one supervisor. Its id is the local part of the Message-ID."""

    __tablename__ = "alerts"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    session_id: UUID = Field(foreign_key="sessions.id", index=True)
    recipient: str
    reasons: list[str] = Field(sa_type=JSONB)
    subject: str
    body: str
    sent_at: datetime | None = None


class Job(SQLModel, table=True):
    """Pending background work, written in the transaction that causes it."""

    __tablename__ = "jobs"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    kind: JobKind = Field(sa_column=create_enum_column(JobKind))
    # A session id or an alert id, according to `kind`.
    target_id: UUID
    due_at: datetime = Field(index=True)
    attempt_count: int = 0
    last_error: str | None = None
