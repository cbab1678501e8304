import resource
import subprocess
from contextlib import closing
from http.client import HTTPConnection
from uuid import uuid4

import httpx2
import psycopg
import pytest

from coldtrail_server.api.uploads import MAX_UPLOAD_BYTES
from tests.factories import CSV_CONTENT, post_upload
from tests.support.databases import count_rows, execute_sql
from tests.support.processes import TIMEOUT_SECONDS, wait_until

SESSION_ID = str(uuid4())
# Above the size that the API keeps in memory.
LARGE_CONTENT = CSV_CONTENT * 45_000
UPLOAD_REQUEST = httpx2.Request(
    "POST",
    "/uploads",
    data={"sessionId": SESSION_ID, "kind": "CSV"},
    files={"file": ("trip.csv", LARGE_CONTENT)},
)
UPLOAD_BODY = UPLOAD_REQUEST.read()


def send_upload_headers(phone, **overrides):
    """Returns a connection on which no byte of the body has been sent."""
    connection = HTTPConnection("127.0.0.1", phone.client.base_url.port, timeout=TIMEOUT_SECONDS)
    connection.putrequest("POST", "/uploads")
    headers = {"authorization": phone.client.headers["Authorization"], **UPLOAD_REQUEST.headers}
    for name, value in (headers | overrides).items():
        connection.putheader(name, value)
    connection.endheaders()
    return closing(connection)


def assert_retry_stores_file_once(phone, context, database_url):
    remote_url = post_upload(phone.client, SESSION_ID, content=LARGE_CONTENT).json()["remoteUrl"]

    assert phone.client.get(remote_url).content == LARGE_CONTENT
    assert len(list(context.storage.files_directory.glob("*/*"))) == 1
    assert count_rows(database_url, "uploads") == 1


@pytest.mark.parametrize(
    ("override", "expected_status"),
    [({"authorization": "Bearer wrong"}, 401), ({"content-length": MAX_UPLOAD_BYTES + 1}, 413)],
    ids=["unauthenticated", "over the limit"],
)
def test_refusal_arrives_before_any_body_byte_is_sent(start_api, override, expected_status):
    _, phone = start_api()

    with send_upload_headers(phone, **override) as connection:
        assert connection.getresponse().status == expected_status


def test_server_killed_while_receiving_body_stores_retry_once(start_api, context, database_url):
    process, phone = start_api()
    with send_upload_headers(phone) as connection:
        connection.send(UPLOAD_BODY[:-1000])
        process.kill()

    assert count_rows(database_url, "uploads") == 0
    assert_retry_stores_file_once(start_api()[1], context, database_url)


def test_server_killed_between_rename_and_commit_stores_retry_once(
    start_api, context, database_url
):
    process, phone = start_api()
    with psycopg.connect(database_url) as blocker, send_upload_headers(phone) as connection:
        blocker.execute("LOCK TABLE uploads IN SHARE MODE")
        connection.send(UPLOAD_BODY)
        wait_until(lambda: list(context.storage.files_directory.glob("*/*")))
        process.kill()
        process.wait()

    assert count_rows(database_url, "uploads") == 0
    assert_retry_stores_file_once(start_api()[1], context, database_url)


def test_full_disk_gives_507_and_later_retry_is_stored_once(start_api, context, database_url):
    def limit_file_size():
        """Makes writes fail with an OSError, as a full disk does."""
        resource.setrlimit(resource.RLIMIT_FSIZE, (100_000, 100_000))

    _, phone = start_api(preexec_fn=limit_file_size, stderr=subprocess.DEVNULL)

    # The small file fails in storage. The large one fails earlier, while it is spooled.
    responses = [
        post_upload(phone.client, SESSION_ID, content=content)
        for content in (LARGE_CONTENT[:500_000], LARGE_CONTENT)
    ]

    assert [response.status_code for response in responses] == [507, 507]
    assert list(context.settings.storage_directory.glob("*/*")) == []
    assert_retry_stores_file_once(start_api()[1], context, database_url)


def test_upload_succeeds_after_database_connections_are_dropped(start_api, context, database_url):
    _, phone = start_api()

    execute_sql(
        database_url,
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
        "WHERE datname = current_database() AND pid <> pg_backend_pid()",
    )

    assert_retry_stores_file_once(phone, context, database_url)
