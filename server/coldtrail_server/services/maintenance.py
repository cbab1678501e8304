"""The health check and periodic clean-up."""

from datetime import timedelta

from sqlalchemy import inspect, text
from sqlmodel import Session, select

from coldtrail_server.context import ServerContext
from coldtrail_server.models import Team
from coldtrail_server.services import login_attempts

TEMPORARY_FILE_LIFETIME = timedelta(hours=1)


def check_database(db: Session) -> None:
    """Raises unless the database is reachable and migrated."""
    db.exec(select(Team).limit(1))


def delete_expired_data(db: Session, context: ServerContext) -> None:
    now = context.get_time()
    context.storage.delete_temporary_files(modified_before=now - TEMPORARY_FILE_LIFETIME)
    login_attempts.delete_expired_attempts(db, now=now)
    # Kombu marks a consumed message invisible and never deletes it. The table is absent when
    # another broker is configured.
    connection = db.connection()
    if inspect(connection).has_table("kombu_message"):
        connection.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
