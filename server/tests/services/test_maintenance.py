import os

from coldtrail_server.scheduler import delete_expired_data
from tests.support.databases import count_rows, execute_sql


def test_only_abandoned_temporary_files_are_deleted(context, clock):
    directory = context.storage.temporary_directory
    for name, age_seconds in (("abandoned", 3601), ("in-progress", 60)):
        modified_at = clock.now.timestamp() - age_seconds
        (directory / name).touch()
        os.utime(directory / name, (modified_at, modified_at))

    delete_expired_data(context)

    assert [path.name for path in directory.iterdir()] == ["in-progress"]


def test_only_consumed_broker_messages_are_deleted(context, database_url):
    execute_sql(
        database_url,
        "INSERT INTO kombu_message (id, visible, payload, version) "
        "VALUES (1, false, 'consumed', 1), (2, true, 'waiting', 1)",
    )

    delete_expired_data(context)

    assert execute_sql(database_url, "SELECT payload FROM kombu_message") == [("waiting",)]


def test_expired_login_attempts_are_deleted(context, anonymous_client, database_url, clock):
    credentials = {"email": "hamburg.operator@example.com", "password": "wrong"}
    anonymous_client.post("/auth/login", json=credentials)
    clock.advance(minutes=15)
    anonymous_client.post("/auth/login", json=credentials)

    delete_expired_data(context)

    assert count_rows(database_url, "login_attempts") == 1
