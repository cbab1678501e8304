"""Fixtures for tests against real processes."""

from contextlib import ExitStack

import httpx2
import pytest

from tests.factories import PASSWORD, Phone
from tests.support.contexts import open_context
from tests.support.processes import API_ARGUMENTS, TIMEOUT_SECONDS, get_environment, run_uvicorn


@pytest.fixture
def context(database_url, tmp_path):
    """Uses the system clock, as the processes that share its database do."""
    with open_context(database_url, tmp_path / "storage") as context:
        yield context


@pytest.fixture
def exit_stack(context):
    """Ends its processes before the database is dropped."""
    with ExitStack() as stack:
        yield stack


@pytest.fixture
def start_api(context, exit_stack, origin):
    def start_api(**popen_options):
        """Returns the process and a phone that has signed in to it as Hamburg's operator."""
        process, base_url = exit_stack.enter_context(
            run_uvicorn(API_ARGUMENTS, get_environment(context.settings), **popen_options)
        )
        client = exit_stack.enter_context(httpx2.Client(base_url=base_url, timeout=TIMEOUT_SECONDS))
        login = client.post("/auth/login", json={"email": origin.user.email, "password": PASSWORD})
        client.headers["Authorization"] = f"Bearer {login.json()['token']}"
        return process, Phone(client, origin.user)

    return start_api
