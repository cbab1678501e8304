"""Creates and migrates the database in DATABASE_URL, and adds the test logins."""

from typing import Annotated

import psycopg
import typer
from psycopg import sql
from sqlalchemy import URL

from coldtrail_server.context import ServerContext, create_context
from coldtrail_server.enums import Role
from coldtrail_server.schema_migration import migrate_database
from coldtrail_server.services import users
from coldtrail_server.settings import load_settings

TEST_PASSWORD = "coldtrail-dev"  # noqa: S105 - the published password of the test logins
TEST_LOGINS = [
    ("operator@example.com", Role.OPERATOR, "Hamburg"),
    ("supervisor@example.com", Role.SUPERVISOR, "Hamburg"),
    ("destination@example.com", Role.OPERATOR, "Oslo"),
]


def connect_to_server(url: URL) -> psycopg.Connection:
    """Connects to the maintenance database, because the one in `url` may not exist."""
    server_url = url.set(drivername="postgresql", database="postgres")
    return psycopg.connect(
        server_url.render_as_string(hide_password=False), autocommit=True, connect_timeout=5
    )


def create_database(url: URL, name: str) -> None:
    with connect_to_server(url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(url: URL, name: str) -> None:
    with connect_to_server(url) as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(name)))


def add_test_logins(context: ServerContext) -> None:
    with context.begin_transaction() as db:
        for email, role, team in TEST_LOGINS:
            if all(existing.name != team for existing in users.list_teams(db)):
                users.create_team(db, team)
            if users.find_user(db, email) is None:
                users.create_user(db, email=email, password=TEST_PASSWORD, role=role, team=team)


def format_connection_error(url: URL, error: psycopg.Error) -> str:
    address = f"{url.username}@{url.host}:{url.port or 5432}/{url.database}"
    reason = str(error).splitlines()[0]
    return (
        f"Cannot use PostgreSQL at {address} ({reason}). Start PostgreSQL, and set DATABASE_URL to "
        "postgresql://USER:PASSWORD@HOST:PORT/coldtrail_dev with a role that can create databases."
    )


def main(
    drop: Annotated[bool, typer.Option("--drop", help="Drop the database and stop.")] = False,
) -> None:
    settings = load_settings()
    url = settings.sqlalchemy_url
    if not url.database:
        raise SystemExit("DATABASE_URL names no database. End it with /coldtrail_dev.")
    try:
        if drop:
            drop_database(url, url.database)
            return
        create_database(url, url.database)
    except psycopg.Error as error:
        raise SystemExit(format_connection_error(url, error)) from error
    context = create_context(settings)
    migrate_database(context)
    add_test_logins(context)


if __name__ == "__main__":
    typer.run(main)
