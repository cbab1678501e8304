"""Brings a database to the current schema."""

from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection

from coldtrail_server.context import ServerContext
from coldtrail_server.tasks import create_celery_app

PYPROJECT_PATH = Path(__file__).parent.parent / "pyproject.toml"


def create_alembic_config(connection: Connection) -> Config:
    return Config(toml_file=PYPROJECT_PATH, attributes={"connection": connection})


def migrate_database(context: ServerContext) -> None:
    with context.engine.begin() as connection:
        command.upgrade(create_alembic_config(connection), "head")
    # A worker and the scheduler would race to create the broker's tables and queue.
    with create_celery_app(context) as app, app.connection_for_write() as broker:
        app.amqp.queues[app.conf.task_default_queue](broker.default_channel).declare()
