from uuid import uuid4

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient

from coldtrail_server.enums import Role
from coldtrail_server.models import User
from coldtrail_server.services import access
from tests.factories import post_upload
from tests.support.databases import execute_sql
from tests.support.processes import wait_until

REFRESH = {"type": "refresh"}
LISTENER_QUERY = """
    SELECT pid FROM pg_stat_activity
    WHERE datname = current_database() AND query LIKE 'LISTEN%' AND state = 'idle'
"""


@pytest.fixture
def websocket(app, database_url):
    with TestClient(app) as client:
        wait_until(lambda: execute_sql(database_url, LISTENER_QUERY))
        with client.websocket_connect("/uploads/live") as websocket:
            yield websocket


@pytest.fixture
def subscribed_websocket(websocket, origin):
    websocket.send_json({"token": origin.client.headers["Authorization"].removeprefix("Bearer ")})
    assert websocket.receive_json() == REFRESH
    return websocket


def receive_close_code(websocket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        websocket.receive_json()
    return disconnect.value.code


def test_upload_sends_refresh(subscribed_websocket, origin):
    post_upload(origin.client, str(uuid4()))

    assert subscribed_websocket.receive_json() == REFRESH


def test_session_record_sends_refresh(subscribed_websocket, origin):
    origin.send_session()

    assert subscribed_websocket.receive_json() == REFRESH


def test_reconnected_listener_sends_refresh(subscribed_websocket, database_url):
    execute_sql(database_url, f"SELECT pg_terminate_backend(({LISTENER_QUERY}))")

    assert subscribed_websocket.receive_json() == REFRESH


def test_expired_token_closes_socket_in_place_of_refresh(subscribed_websocket, create_phone, clock):
    clock.advance(days=30)

    create_phone("hamburg.operator").send_session()

    assert receive_close_code(subscribed_websocket) == 4401


def test_invalid_token_closes_socket(websocket):
    websocket.send_json({"token": "not a token"})

    assert receive_close_code(websocket) == 4401


def test_malformed_first_message_closes_socket(websocket):
    websocket.send_bytes(b"\xff")

    assert receive_close_code(websocket) == 1008


@pytest.mark.parametrize(
    ("role", "mine", "is_owner", "teams", "expected"),
    [
        (Role.OPERATOR, False, True, ["Oslo"], True),
        (Role.OPERATOR, False, False, ["Hamburg"], False),
        (Role.SUPERVISOR, True, False, ["Oslo", "Hamburg"], True),
        (Role.SUPERVISOR, True, False, ["Oslo"], False),
        (Role.SUPERVISOR, False, False, ["Oslo"], True),
    ],
)
def test_change_reaches_only_users_who_list_it(role, mine, is_owner, teams, expected):
    user = User(email="a@example.com", password_hash="", role=role, team="Hamburg")
    owner_id = user.id if is_owner else uuid4()

    assert access.is_listed(user, mine=mine, owner_id=owner_id, teams=teams) is expected
