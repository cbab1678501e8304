import pytest
from typer.testing import CliRunner

from coldtrail_server import cli
from tests.factories import PASSWORD
from tests.support.databases import count_rows, create_database, execute_sql
from tests.support.processes import find_free_port, get_environment

OPERATOR = "hamburg.operator@example.com"


@pytest.fixture
def run_cli(context):
    def run_cli(command_line, *, password=PASSWORD, **environment):
        environment = get_environment(context.settings) | environment
        return CliRunner().invoke(cli.app, command_line, input=f"{password}\n", env=environment)

    return run_cli


def post_login(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def test_added_user_can_sign_in(run_cli, anonymous_client):
    run_cli("teams add 'New York'")
    run_cli("users add Night-Shift@Example.com --team 'New York' --role supervisor")

    body = post_login(anonymous_client, "night-shift@example.com").json()

    assert (body["team"], body["role"]) == ("New York", "supervisor")


@pytest.mark.parametrize(
    ("command_line", "password", "expected_text"),
    [
        ("users add night-shift@localhost --team Oslo", PASSWORD, "not a valid e-mail address"),
        ("users add night-shift@example.com --team Olso", PASSWORD, "Team 'Olso' does not exist"),
        ("users add night-shift@example.com --team Oslo", "short", "10 to 1024 characters"),
        (f"users add {OPERATOR} --team Oslo", PASSWORD, "already exists"),
        ("users disable night-shift@example.com", "", "does not exist"),
        ("teams add Oslo", "", "already exists"),
        ("send-test-mail night-shift@example.com", "", "SMTP_HOST is not set"),
    ],
)
def test_invalid_command_exits_with_reason(run_cli, command_line, password, expected_text):
    result = run_cli(command_line, password=password)

    assert result.exit_code == 1
    assert expected_text in result.output


def test_list_shows_updated_and_disabled_user(run_cli):
    run_cli(f"users update {OPERATOR} --team Oslo --role supervisor")
    run_cli(f"users disable {OPERATOR}")

    assert f"{OPERATOR}\tsupervisor\tOslo\tdisabled" in run_cli("users list").output


def test_enabled_user_signs_in_but_old_token_stays_invalid(run_cli, origin):
    run_cli(f"users disable {OPERATOR}")
    run_cli(f"users enable {OPERATOR}")

    assert post_login(origin.client, OPERATOR).status_code == 200
    assert origin.client.post("/auth/refresh").status_code == 401


def test_set_password_replaces_password(run_cli, anonymous_client):
    run_cli(f"users set-password {OPERATOR}", password="a new long password")

    assert post_login(anonymous_client, OPERATOR, "a new long password").status_code == 200


def test_short_token_secret_is_named_without_its_value(run_cli):
    result = run_cli("users list", TOKEN_SECRET="db-password")

    assert "TOKEN_SECRET" in result.output
    assert "db-password" not in result.output


def test_unreachable_database_is_reported_without_password(run_cli):
    url = f"postgresql://coldtrail:db-password@127.0.0.1:{find_free_port()}/coldtrail"

    result = run_cli("users list", DATABASE_URL=url)

    assert result.output.startswith("Cannot use the database in DATABASE_URL")
    assert "db-password" not in result.output


def test_unmigrated_database_is_reported_with_fix(run_cli):
    with create_database() as empty_url:
        assert "coldtrail migrate" in run_cli("users list", DATABASE_URL=empty_url).output


def test_verify_chains_reports_valid_chain(run_cli, origin):
    origin.send_events(origin.append_events(3))

    result = run_cli("verify-chains")

    assert result.exit_code == 0
    assert f"{origin.installation_id}: valid, 3 events" in result.output


def test_verify_chains_names_first_bad_event(run_cli, origin, database_url):
    origin.send_events(origin.append_events(3))
    execute_sql(database_url, "ALTER TABLE audit_events DISABLE TRIGGER USER")
    execute_sql(database_url, "UPDATE audit_events SET outcome = 'failure' WHERE sequence > 1")

    result = run_cli("verify-chains")

    assert result.exit_code == 1
    assert f"BROKEN at event 2 ({origin.events[1]['id']})" in result.output


def test_verify_files_queues_each_session(run_cli, origin, database_url):
    origin.send_session()
    execute_sql(database_url, "DELETE FROM jobs")

    run_cli("verify-files")

    assert count_rows(database_url, "jobs") == 1
