from sqlalchemy import make_url

from tests.support.databases import execute_sql, get_database_url


def test_health_is_ok_with_database(anonymous_client):
    assert anonymous_client.get("/health").json() == {"status": "ok"}


def test_health_is_503_without_database(anonymous_client, database_url):
    name = make_url(database_url).database
    execute_sql(get_database_url("postgres"), f"DROP DATABASE {name} WITH (FORCE)")

    response = anonymous_client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "databaseUnavailable")
