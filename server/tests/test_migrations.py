from alembic import command
from sqlalchemy import inspect

from coldtrail_server.schema_migration import create_alembic_config


def test_migrations_match_models(context):
    with context.engine.begin() as connection:
        # Raises if autogenerate finds a difference.
        command.check(create_alembic_config(connection))


def test_migrations_downgrade_and_upgrade_again(context):
    with context.engine.begin() as connection:
        config = create_alembic_config(connection)
        table_names = set(inspect(connection).get_table_names())

        command.downgrade(config, "base")
        assert "users" not in inspect(connection).get_table_names()

        command.upgrade(config, "head")
        assert set(inspect(connection).get_table_names()) == table_names
