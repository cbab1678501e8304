import subprocess
import time
from uuid import uuid4

import httpx2
import pytest

from tests.factories import post_upload
from tests.support.databases import execute_sql, get_database_url
from tests.support.processes import (
    DEV_DIRECTORY,
    find_free_port,
    get_environment,
    run_python,
    run_uvicorn,
)


@pytest.fixture(scope="module")
def fault_client():
    with (
        run_uvicorn(["fault_server:app", "--app-dir", DEV_DIRECTORY], {}) as (_, base_url),
        httpx2.Client(base_url=base_url) as client,
    ):
        yield client


def run_prepare_database(context, database_url, *options):
    """Returns the exit code and standard error."""
    environment = get_environment(context.settings) | {"DATABASE_URL": database_url}
    arguments = [DEV_DIRECTORY / "prepare_database.py", *options]
    with run_python(arguments, environment, stderr=subprocess.PIPE, text=True) as process:
        _, error_text = process.communicate()
        return process.returncode, error_text


@pytest.mark.parametrize(("mode", "expected_status"), [("500", 500), ("401", 401), ("accept", 200)])
def test_fault_server_answers_by_mode(fault_client, mode, expected_status):
    fault_client.put("/fault", json={"mode": mode})

    assert post_upload(fault_client, str(uuid4())).status_code == expected_status


def test_fault_server_delays_response(fault_client):
    fault_client.put("/fault", json={"mode": "delay", "delaySeconds": 0.3})
    started_at = time.monotonic()

    post_upload(fault_client, str(uuid4())).raise_for_status()

    assert time.monotonic() - started_at >= 0.3


def test_prepare_database_creates_database_with_test_logins(context):
    url = get_database_url(f"coldtrail_test_{uuid4().hex}")
    try:
        run_prepare_database(context, url)

        assert execute_sql(url, "SELECT email, team FROM users ORDER BY email") == [
            ("destination@example.com", "Oslo"),
            ("operator@example.com", "Hamburg"),
            ("supervisor@example.com", "Hamburg"),
        ]
    finally:
        assert run_prepare_database(context, url, "--drop") == (0, "")


def test_prepare_database_explains_unreachable_server_in_one_line(context):
    url = f"postgresql://coldtrail:db-password@127.0.0.1:{find_free_port()}/coldtrail_dev"

    exit_code, error_text = run_prepare_database(context, url)

    [line] = error_text.splitlines()
    assert exit_code == 1
    assert "set DATABASE_URL" in line
    assert "db-password" not in line
