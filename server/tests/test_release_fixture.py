"""A database and files written by release 1.0.0 must open in every later release.

Never regenerate the fixture. A release that changes the schema adds a directory of its own.
"""

import shutil
from pathlib import Path

import pytest
from alembic import command

from coldtrail_server.schema_migration import create_alembic_config
from coldtrail_server.services import audit_chain
from coldtrail_server.tasks import run_due_jobs
from tests.factories import compute_sha256, get_json
from tests.support.contexts import open_context
from tests.support.databases import create_database, execute_sql

FIXTURE_DIRECTORY = Path(__file__).parent / "fixtures" / "release_1_0_0"
SESSION_PATH = "/sessions/c7b2d9e4-1a63-4f05-a8d2-5e9c3b7f1d46"


@pytest.fixture
def context(tmp_path, clock, mailer):
    storage_directory = shutil.copytree(FIXTURE_DIRECTORY / "storage", tmp_path / "storage")
    overrides = {"get_time": clock.get_time, "mailer": mailer}
    with create_database() as url, open_context(url, storage_directory, **overrides) as context:
        execute_sql(url, (FIXTURE_DIRECTORY / "database.sql").read_bytes())
        with context.engine.begin() as connection:
            command.upgrade(create_alembic_config(connection), "head")
        yield context


def test_stored_password_signs_in(anonymous_client):
    credentials = {"email": "oslo.operator@example.com", "password": "correct horse battery"}

    assert anonymous_client.post("/auth/login", json=credentials).status_code == 200


def test_session_opens_with_registration_and_events(supervisor_client):
    session = get_json(supervisor_client, SESSION_PATH)

    assert (session["limitStatus"], session["flags"]) == ("outOfLimits", ["limitsMismatch"])
    assert session["record"]["longestExcursions"][0]["peak"] == 5.0
    assert session["registration"]["registeredBy"]["team"] == "Hamburg"
    assert [event["type"] for event in session["events"]] == ["reset", "register", "extract"]


def test_files_download_with_recorded_hashes(supervisor_client):
    session = get_json(supervisor_client, SESSION_PATH)

    contents = [supervisor_client.get(file["remoteUrl"]).content for file in session["files"]]

    assert [compute_sha256(content) for content in contents] == [
        session["record"]["csvSha256"],
        session["record"]["pdfSha256"],
    ]


def test_audit_chain_is_valid(context):
    with context.begin_transaction() as db:
        [installation] = audit_chain.list_installations(db)

        assert audit_chain.find_first_defect(db, installation) is None


def test_phone_keeps_its_records(origin):
    origin.installation_id = "6f1c2a34-8b5d-4e7f-9a10-2b3c4d5e6f70"
    origin.installation_key = "release-fixture-installation-key-0001"

    state = origin.get_state()

    assert (state["chain"]["lastSequence"], state["loggers"]["count"]) == (6, 1)


def test_pending_alert_is_sent(context, clock, mailer):
    clock.advance(hours=1)

    run_due_jobs(context)

    assert [mail.recipient for mail in mailer.sent] == ["oslo.supervisor@example.com"]
