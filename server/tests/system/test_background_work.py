"""The real scheduler, Celery worker and SMTP client, with the mail sink from dev/."""

import socket
from email import message_from_bytes, policy

import pytest
from typer.testing import CliRunner

from coldtrail_server import cli
from tests.support.databases import count_rows, execute_sql
from tests.support.processes import (
    DEV_DIRECTORY,
    TIMEOUT_SECONDS,
    find_free_port,
    get_environment,
    is_listening,
    run_python,
    wait_until,
)

SCHEDULER_ARGUMENTS = ["-m", "coldtrail_server.scheduler"]
WORKER_ARGUMENTS = ["-m", "celery", "-q", "-A", "coldtrail_server.worker", "worker"]


@pytest.fixture
def mail_directory(tmp_path):
    return tmp_path / "mail"


@pytest.fixture
def environment(context, exit_stack, mail_directory):
    """Settings that point to a running mail sink."""
    port = find_free_port()
    options = ["--port", port, "--output-directory", mail_directory]
    exit_stack.enter_context(run_python([DEV_DIRECTORY / "mail_sink.py", *options], {}))
    wait_until(lambda: is_listening(port))
    return get_environment(context.settings) | {
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(port),
        "SMTP_SECURITY": "none",
        "SMTP_USERNAME": "",
        "MAIL_FROM": "coldtrail@example.com",
    }


@pytest.fixture
def start_process(exit_stack, environment):
    def start_process(arguments, **overrides):
        return exit_stack.enter_context(run_python(arguments, environment | overrides))

    return start_process


def read_messages(mail_directory):
    paths = mail_directory.glob("*.eml")
    return [message_from_bytes(path.read_bytes(), policy=policy.default) for path in paths]


def wait_until_jobs_are_done(database_url):
    wait_until(lambda: count_rows(database_url, "jobs") == 0)


def test_out_of_limits_session_sends_mail_to_sink(
    start_process, origin, database_url, mail_directory
):
    start_process(SCHEDULER_ARGUMENTS)
    start_process(WORKER_ARGUMENTS)

    origin.upload_files(origin.send_session(limitStatus="outOfLimits"))
    wait_until_jobs_are_done(database_url)

    [message] = read_messages(mail_directory)
    [(alert_id,)] = execute_sql(database_url, "SELECT id FROM alerts")
    assert message["To"] == "hamburg.supervisor@example.com"
    assert message["Subject"] == "Shipment SHP-001: Out of limits"
    assert message.get_all("Message-ID") == [f"<{alert_id}@example.com>"]
    assert "Temperature: 4.00 to 5.00 °C" in message.get_body().get_content()


def test_worker_killed_while_sending_loses_no_mail(
    start_process, origin, database_url, mail_directory
):
    origin.send_session(limitStatus="outOfLimits")
    start_process(SCHEDULER_ARGUMENTS)
    with socket.create_server(("127.0.0.1", 0)) as silent_server:
        silent_server.settimeout(TIMEOUT_SECONDS)
        worker = start_process(WORKER_ARGUMENTS, SMTP_PORT=str(silent_server.getsockname()[1]))
        with silent_server.accept()[0]:
            worker.kill()
            worker.wait()

    start_process(WORKER_ARGUMENTS)
    wait_until_jobs_are_done(database_url)

    assert len(read_messages(mail_directory)) == 1


def test_jobs_run_after_database_connections_are_dropped(
    start_process, origin, database_url, mail_directory
):
    start_process(SCHEDULER_ARGUMENTS)
    start_process(WORKER_ARGUMENTS)
    origin.send_session()
    wait_until_jobs_are_done(database_url)

    execute_sql(
        database_url,
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
        "WHERE datname = current_database() AND pid <> pg_backend_pid()",
    )
    origin.send_session(limitStatus="outOfLimits")
    wait_until_jobs_are_done(database_url)

    assert len(read_messages(mail_directory)) == 1


def test_send_test_mail_reaches_sink(environment, mail_directory):
    CliRunner().invoke(cli.app, "send-test-mail night-shift@example.com", env=environment)

    assert [message["To"] for message in read_messages(mail_directory)] == [
        "night-shift@example.com"
    ]
