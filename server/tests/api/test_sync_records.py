import json
from uuid import uuid4

import pytest

from coldtrail_server.schemas.batches import MAX_BATCH_SIZE
from coldtrail_server.services import users
from tests.factories import Phone, get_json
from tests.support.databases import count_rows, execute_sql

BUILDER_BY_RESOURCE = {"loggers": Phone.build_logger, "sessions": Phone.build_session}
for_each_resource = pytest.mark.parametrize(("resource", "build"), BUILDER_BY_RESOURCE.items())


def read_records(database_url, resource):
    return [record for (record,) in execute_sql(database_url, f"SELECT record FROM {resource}")]


@for_each_resource
def test_repeated_record_is_stored_once(origin, database_url, resource, build):
    record = build(origin)
    origin.send_batch(resource, [record])

    results = origin.send_batch(resource, [record, record])

    assert [result["status"] for result in results] == ["stored", "stored"]
    assert read_records(database_url, resource) == [record]


@for_each_resource
def test_highest_revision_is_kept(origin, database_url, resource, build):
    first = build(origin)
    third = first | {"revision": 3, "intervalSec": 60}
    second = first | {"revision": 2, "intervalSec": 30}

    results = origin.send_batch(resource, [first, third, second])

    assert [result["storedRevision"] for result in results] == [1, 3, 3]
    assert read_records(database_url, resource) == [third]


@for_each_resource
def test_another_phone_cannot_overwrite_record(origin, create_phone, database_url, resource, build):
    record = build(origin)
    origin.send_batch(resource, [record])
    same_users_other_phone = create_phone("hamburg.operator")

    [result] = same_users_other_phone.send_batch(resource, [record | {"revision": 9}])

    assert (result["status"], result["reason"]) == ("refused", "otherInstallation")
    assert read_records(database_url, resource) == [record]


@for_each_resource
def test_new_installation_id_with_same_key_updates_record(origin, database_url, resource, build):
    record = build(origin)
    origin.send_batch(resource, [record])
    origin.installation_id = str(uuid4())
    changed_record = record | {"intervalSec": 60}

    origin.send_batch(resource, [changed_record])

    assert read_records(database_url, resource) == [changed_record]


@for_each_resource
def test_record_of_unknown_user_is_stored_with_flag(origin, resource, build):
    [result] = origin.send_batch(resource, [build(origin, userId=str(uuid4()))])

    assert (result["status"], result["flags"]) == ("flagged", ["unknownUser"])


def test_installation_id_with_another_key_is_forbidden(origin, destination):
    origin.send_logger()
    destination.installation_id = origin.installation_id

    assert destination.post_batch("loggers", []).status_code == 403


def test_installation_key_is_not_stored(origin, database_url):
    origin.send_logger()

    rows = execute_sql(database_url, "SELECT * FROM installations, loggers")

    assert origin.installation_key not in str(rows)


@pytest.mark.parametrize(
    "override",
    [
        {"mac": "bc:57:29:0a:1b:2c"},
        {"shipmentId": "PO/12_3"},
        {"revision": 2**31},
        {"error": "nul \x00"},
        {"error": "lone surrogate \ud800"},
        {"startedAt": "2027-01-10T09:00:00"},
        {"startedAt": "0001-01-01T00:00:00+14:00"},
        {"limits": {"tempLowC": float("nan"), "tempHighC": 8, "rhLow": 0, "rhHigh": 100}},
    ],
)
def test_invalid_item_is_refused_and_next_item_is_stored(origin, override):
    items = [origin.build_session(**override), origin.build_session()]
    content = json.dumps(origin.credentials | {"items": items})

    response = origin.client.post(
        "/sync/sessions", content=content, headers={"Content-Type": "application/json"}
    )

    refused, stored = response.json()["results"]
    assert (refused["reason"], stored["status"]) == ("invalid", "stored")
    assert refused["message"].startswith(next(iter(override)))


@pytest.mark.parametrize(
    ("items", "expected_status"),
    [([{}] * (MAX_BATCH_SIZE + 1), 422), (["x" * 1024 * 1024], 413), ("not a list", 422)],
    ids=["too many items", "too many bytes", "malformed"],
)
def test_rejected_batch_does_not_block_next(origin, database_url, items, expected_status):
    assert origin.post_batch("loggers", items).status_code == expected_status

    origin.send_logger()

    assert count_rows(database_url, "loggers") == 1


def test_complete_session_cannot_change_state(origin):
    session = origin.send_session()

    [result] = origin.send_batch("sessions", [session | {"revision": 2, "state": "Failed"}])

    assert result["reason"] == "sessionComplete"


def test_session_belongs_to_its_user_not_its_sender(origin, destination):
    session = origin.send_session(userId=str(destination.user.id))

    assert get_json(destination.client, f"/sessions/{session['id']}")["extractedBy"] == {
        "id": str(destination.user.id),
        "email": "oslo.operator@example.com",
        "team": "Oslo",
    }
    assert origin.client.get(f"/sessions/{session['id']}").status_code == 404


def test_session_stays_with_its_team_when_user_moves(origin, context):
    session = origin.send_session()
    with context.begin_transaction() as db:
        users.get_user(db, origin.user.email).team = "Lyon"

    origin.send_session(**session | {"revision": 2})

    assert get_json(origin.client, f"/sessions/{session['id']}")["extractedBy"]["team"] == "Hamburg"
