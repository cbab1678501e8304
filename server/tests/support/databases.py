"""Throwaway databases on the PostgreSQL server in DATABASE_URL."""

import os
import subprocess
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from sqlalchemy import make_url

SERVER_URL = os.environ.get("DATABASE_URL", "postgresql://postgres:postgres@127.0.0.1:5432")


def get_database_url(name):
    return make_url(SERVER_URL).set(database=name).render_as_string(hide_password=False)


def execute_sql(database_url, statement, parameters=None):
    """Returns the rows, or an empty list for a statement without a result."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        cursor = connection.execute(statement, parameters)
        return cursor.fetchall() if cursor.description else []


def count_rows(database_url, table_name):
    return execute_sql(database_url, f"SELECT count(*) FROM {table_name}")[0][0]


@contextmanager
def create_database(template_url=None) -> Iterator[str]:
    """Yields the URL of an empty database, or of a copy of `template_url`."""
    name = f"coldtrail_test_{uuid4().hex}"
    template_name = make_url(template_url).database if template_url else "template0"
    maintenance_url = get_database_url("postgres")
    execute_sql(maintenance_url, f"CREATE DATABASE {name} TEMPLATE {template_name}")
    try:
        yield get_database_url(name)
    finally:
        execute_sql(maintenance_url, f"DROP DATABASE IF EXISTS {name} WITH (FORCE)")


def dump_database(database_url, dump_path):
    subprocess.run(["pg_dump", "--format=custom", "--file", dump_path, database_url], check=True)


def restore_database(database_url, dump_path):
    subprocess.run(["pg_restore", "--no-owner", "--dbname", database_url, dump_path], check=True)
