"""Create the tables."""

import sqlalchemy as sa
import sqlmodel.sql.sqltypes
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "installations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("key_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("event_count", sa.Integer(), nullable=False),
        sa.Column("flagged_count", sa.Integer(), nullable=False),
        sa.Column("contiguous_sequence", sa.Integer(), nullable=False),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column("last_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_installations")),
    )
    op.create_index(op.f("ix_installations_key_hash"), "installations", ["key_hash"], unique=False)
    op.create_table(
        "jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("checkSession", "sendAlert", name="jobkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("due_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("last_error", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_jobs")),
    )
    op.create_index(op.f("ix_jobs_due_at"), "jobs", ["due_at"], unique=False)
    op.create_table(
        "login_attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("client_address", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_login_attempts")),
    )
    op.create_index(op.f("ix_login_attempts_email"), "login_attempts", ["email"], unique=False)
    op.create_table(
        "teams",
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.PrimaryKeyConstraint("name", name=op.f("pk_teams")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("password_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("operator", "supervisor", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("team", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("token_version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["team"], ["teams.name"], name=op.f("fk_users_team")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "audit_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("installation_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("type", sqlmodel.sql.sqltypes.AutoString(length=32), nullable=False),
        sa.Column("outcome", sqlmodel.sql.sqltypes.AutoString(length=32), nullable=False),
        sa.Column("at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("user_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("user_email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("logger_id", sa.Uuid(), nullable=True),
        sa.Column("session_id", sa.Uuid(), nullable=True),
        sa.Column("shipment_id", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("mac", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("app_version", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("detail", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("previous_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("flags", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("received_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["installation_id"], ["installations.id"], name=op.f("fk_audit_events_installation_id")
        ),
        sa.ForeignKeyConstraint(
            ["sender_id"], ["users.id"], name=op.f("fk_audit_events_sender_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_events")),
    )
    op.create_index(
        op.f("ix_audit_events_installation_id_sequence"),
        "audit_events",
        ["installation_id", "sequence"],
        unique=False,
    )
    op.create_index(op.f("ix_audit_events_logger_id"), "audit_events", ["logger_id"], unique=False)
    op.create_index(
        op.f("ix_audit_events_session_id"), "audit_events", ["session_id"], unique=False
    )
    op.create_index(
        op.f("ix_audit_events_shipment_id_mac"),
        "audit_events",
        ["shipment_id", "mac"],
        unique=False,
    )
    op.create_table(
        "loggers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("user_email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("team", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("received_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("key_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("mac", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("shipment_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("record", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "source",
            sa.Enum("register", "receive", name="loggersource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("registered_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_loggers_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_loggers")),
    )
    op.create_index(op.f("ix_loggers_key_hash"), "loggers", ["key_hash"], unique=False)
    op.create_index(
        op.f("ix_loggers_mac_registered_at"), "loggers", ["mac", "registered_at"], unique=False
    )
    op.create_index(op.f("ix_loggers_shipment_id"), "loggers", ["shipment_id"], unique=False)
    op.create_table(
        "uploads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("user_email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("team", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("received_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("CSV", "PDF", name="filekind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("file_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.Column("sha256", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column(
            "verification",
            sa.Enum(
                "pending",
                "verified",
                "hashMismatch",
                "rowCountMismatch",
                "damaged",
                name="fileverification",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("registration_team", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("shipment_id", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("mac", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("search_text", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_uploads_sender_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_uploads_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_uploads")),
    )
    op.create_index(
        op.f("ix_uploads_received_at_id"), "uploads", ["received_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_uploads_registration_team_received_at_id"),
        "uploads",
        ["registration_team", "received_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_uploads_search_text",
        "uploads",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_uploads_session_id_kind"), "uploads", ["session_id", "kind"], unique=True
    )
    op.create_index(
        op.f("ix_uploads_team_received_at_id"),
        "uploads",
        ["team", "received_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_uploads_user_id_received_at_id"),
        "uploads",
        ["user_id", "received_at", "id"],
        unique=False,
    )
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("user_email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("team", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("received_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("key_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("mac", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("shipment_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("record", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "Connecting",
                "Transferring",
                "Building",
                "Complete",
                "Failed",
                "Cancelled",
                name="sessionstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("started_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("has_result", sa.Boolean(), nullable=False),
        sa.Column("registration_id", sa.Uuid(), nullable=True),
        sa.Column("registration_team", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("flags", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("search_text", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.ForeignKeyConstraint(
            ["registration_id"], ["loggers.id"], name=op.f("fk_sessions_registration_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
    )
    op.create_index(op.f("ix_sessions_key_hash"), "sessions", ["key_hash"], unique=False)
    op.create_index(
        op.f("ix_sessions_mac_started_at"), "sessions", ["mac", "started_at"], unique=False
    )
    op.create_index(
        op.f("ix_sessions_received_at_id"), "sessions", ["received_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_sessions_registration_team_received_at_id"),
        "sessions",
        ["registration_team", "received_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_sessions_search_text",
        "sessions",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_sessions_shipment_id_received_at_id"),
        "sessions",
        ["shipment_id", "received_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sessions_team_received_at_id"),
        "sessions",
        ["team", "received_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sessions_user_id_received_at_id"),
        "sessions",
        ["user_id", "received_at", "id"],
        unique=False,
    )
    op.create_table(
        "alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("reasons", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("subject", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("body", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("sent_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(["session_id"], ["sessions.id"], name=op.f("fk_alerts_session_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alerts")),
    )
    op.create_index(op.f("ix_alerts_session_id"), "alerts", ["session_id"], unique=False)
    op.create_table(
        "logger_feed",
        sa.Column("mac", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("change_number", sa.BigInteger(), nullable=False),
        sa.Column("registration_id", sa.Uuid(), nullable=True),
        sa.Column("session_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["registration_id"], ["loggers.id"], name=op.f("fk_logger_feed_registration_id")
        ),
        sa.ForeignKeyConstraint(
            ["session_id"], ["sessions.id"], name=op.f("fk_logger_feed_session_id")
        ),
        sa.PrimaryKeyConstraint("mac", name=op.f("pk_logger_feed")),
        sa.UniqueConstraint("change_number", name=op.f("uq_logger_feed_change_number")),
    )


def downgrade() -> None:
    op.drop_table("logger_feed")
    op.drop_index(op.f("ix_alerts_session_id"), table_name="alerts")
    op.drop_table("alerts")
    op.drop_index(op.f("ix_sessions_user_id_received_at_id"), table_name="sessions")
    op.drop_index(op.f("ix_sessions_team_received_at_id"), table_name="sessions")
    op.drop_index(op.f("ix_sessions_shipment_id_received_at_id"), table_name="sessions")
    op.drop_index(
        "ix_sessions_search_text",
        table_name="sessions",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_sessions_registration_team_received_at_id"), table_name="sessions")
    op.drop_index(op.f("ix_sessions_received_at_id"), table_name="sessions")
    op.drop_index(op.f("ix_sessions_mac_started_at"), table_name="sessions")
    op.drop_index(op.f("ix_sessions_key_hash"), table_name="sessions")
    op.drop_table("sessions")
    op.drop_index(op.f("ix_uploads_user_id_received_at_id"), table_name="uploads")
    op.drop_index(op.f("ix_uploads_team_received_at_id"), table_name="uploads")
    op.drop_index(op.f("ix_uploads_session_id_kind"), table_name="uploads")
    op.drop_index(
        "ix_uploads_search_text",
        table_name="uploads",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_uploads_registration_team_received_at_id"), table_name="uploads")
    op.drop_index(op.f("ix_uploads_received_at_id"), table_name="uploads")
    op.drop_table("uploads")
    op.drop_index(op.f("ix_loggers_shipment_id"), table_name="loggers")
    op.drop_index(op.f("ix_loggers_mac_registered_at"), table_name="loggers")
    op.drop_index(op.f("ix_loggers_key_hash"), table_name="loggers")
    op.drop_table("loggers")
    op.drop_index(op.f("ix_audit_events_shipment_id_mac"), table_name="audit_events")
    op.drop_index(op.f("ix_audit_events_session_id"), table_name="audit_events")
    op.drop_index(op.f("ix_audit_events_logger_id"), table_name="audit_events")
    op.drop_index(op.f("ix_audit_events_installation_id_sequence"), table_name="audit_events")
    op.drop_table("audit_events")
    op.drop_table("users")
    op.drop_table("teams")
    op.drop_index(op.f("ix_login_attempts_email"), table_name="login_attempts")
    op.drop_table("login_attempts")
    op.drop_index(op.f("ix_jobs_due_at"), table_name="jobs")
    op.drop_table("jobs")
    op.drop_index(op.f("ix_installations_key_hash"), table_name="installations")
    op.drop_table("installations")
