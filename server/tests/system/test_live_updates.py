import json
from uuid import uuid4

import pytest
from websockets.sync.client import connect

from tests.factories import get_json, post_upload
from tests.support.processes import TIMEOUT_SECONDS

# Far longer than a notification takes, and than the pause between two refreshes.
SILENCE_SECONDS = 1


@pytest.fixture
def watching_phone(start_api):
    return start_api()[1]


@pytest.fixture
def websocket(watching_phone):
    token = watching_phone.client.headers["Authorization"].removeprefix("Bearer ")
    url = watching_phone.client.base_url.copy_with(scheme="ws", path="/uploads/live")
    with connect(str(url), proxy=None) as websocket:
        websocket.send(json.dumps({"token": token, "mine": True}))
        websocket.recv(TIMEOUT_SECONDS)
        yield websocket


def test_history_updates_when_another_api_process_takes_upload(
    websocket, watching_phone, start_api
):
    _, uploading_phone = start_api()

    post_upload(uploading_phone.client, str(uuid4()))

    assert json.loads(websocket.recv(TIMEOUT_SECONDS)) == {"type": "refresh"}
    assert len(get_json(watching_phone.client, "/uploads", mine=1)["items"]) == 1


def test_operator_is_not_told_of_another_operators_upload(websocket, destination):
    post_upload(destination.client, str(uuid4())).raise_for_status()

    with pytest.raises(TimeoutError):
        websocket.recv(SILENCE_SECONDS)
