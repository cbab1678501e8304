"""Alembic's entry point. It uses the caller's connection, or else opens one to DATABASE_URL."""

from alembic import context
from sqlalchemy import Connection, create_engine

from coldtrail_server.models import Team
from coldtrail_server.settings import load_settings


def include_name(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Leaves out the tables that Celery's broker manages."""
    return not (object_type == "table" and name is not None and name.startswith("kombu_"))


def run_migrations(connection: Connection) -> None:
    # Every table shares one MetaData.
    context.configure(connection, target_metadata=Team.metadata, include_name=include_name)
    with context.begin_transaction():
        context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_engine(load_settings().sqlalchemy_url).connect() as new_connection:
        run_migrations(new_connection)
