from contextlib import ExitStack

import pytest
from fastapi.testclient import TestClient

from coldtrail_server.api.app import create_app
from coldtrail_server.enums import Role
from coldtrail_server.models import User
from coldtrail_server.services import tokens, users
from tests.factories import PASSWORD, Phone
from tests.support.contexts import FakeClock, RecordingMailer, open_context
from tests.support.databases import create_database
from tests.support.processes import migrate_database

TEAMS = ["Hamburg", "Oslo", "Lyon"]


@pytest.fixture(scope="session", autouse=True)
def lower_password_cost():
    """At the production cost, each hash takes a quarter of a second."""
    users.password_context.update(bcrypt_sha256__rounds=4)


@pytest.fixture(scope="session")
def template_url(tmp_path_factory):
    """A migrated database with `<team>.operator@` and `<team>.supervisor@example.com`."""
    password_hash = users.password_context.hash(PASSWORD)
    with create_database() as url:
        with open_context(url, tmp_path_factory.mktemp("storage")) as context:
            migrate_database(context.settings)
            with context.begin_transaction() as db:
                for team in TEAMS:
                    users.create_team(db, team)
                    for role in Role:
                        email = f"{team.lower()}.{role}@example.com"
                        db.add(User(email=email, password_hash=password_hash, role=role, team=team))
        yield url


@pytest.fixture
def database_url(template_url):
    with create_database(template_url) as url:
        yield url


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def mailer():
    return RecordingMailer()


@pytest.fixture
def context(database_url, tmp_path, clock, mailer):
    overrides = {"get_time": clock.get_time, "mailer": mailer}
    with open_context(database_url, tmp_path / "storage", **overrides) as context:
        yield context


@pytest.fixture
def app(context):
    return create_app(context)


@pytest.fixture
def create_client(app):
    with ExitStack() as stack:

        def create_client(**options):
            client = TestClient(app, **options)
            stack.callback(client.close)
            return client

        yield create_client


@pytest.fixture
def anonymous_client(create_client):
    return create_client()


@pytest.fixture
def create_phone(context, create_client):
    def create_phone(user_name):
        with context.begin_transaction() as db:
            user = users.get_user(db, f"{user_name}@example.com")
        token = tokens.issue_token(context, user).token
        return Phone(create_client(headers={"Authorization": f"Bearer {token}"}), user)

    return create_phone


@pytest.fixture
def origin(create_phone):
    """The phone of Hamburg's operator."""
    return create_phone("hamburg.operator")


@pytest.fixture
def destination(create_phone):
    """The phone of Oslo's operator."""
    return create_phone("oslo.operator")


@pytest.fixture
def supervisor_client(create_phone):
    """A client of Hamburg's supervisor."""
    return create_phone("hamburg.supervisor").client
