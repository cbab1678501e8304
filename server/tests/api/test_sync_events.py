import json
import random
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from coldtrail_server.schemas.records import AuditEventRecord
from tests.factories import get_json, hash_event
from tests.support.processes import SERVER_DIRECTORY

WIRE_FIELDS = [field.alias for field in AuditEventRecord.model_fields.values()]


def list_stored_events(client, installation_id, **parameters):
    page = get_json(client, "/audit-events", installationId=installation_id, **parameters)
    return [{name: event[name] for name in WIRE_FIELDS} for event in page["items"]]


def get_flags(results):
    return [result["flags"] for result in results]


def test_shared_fixture_chain_is_stored_unchanged_and_unflagged(origin, supervisor_client):
    events = json.loads((SERVER_DIRECTORY / "tests/fixtures/audit_chain.json").read_bytes())

    results = origin.send_events(events)

    assert {result["status"] for result in results} == {"stored"}
    assert list_stored_events(supervisor_client, events[0]["installationId"]) == events


@pytest.mark.parametrize("seed", range(3))
def test_shuffled_and_repeated_batches_store_each_event_once_in_order(origin, seed):
    events = origin.append_events(30)
    deliveries = random.Random(seed).sample(events * 2, k=60)

    for start in range(0, len(deliveries), 7):
        origin.send_events(deliveries[start : start + 7])

    assert list_stored_events(origin.client, origin.installation_id) == events
    chain = origin.get_state()["chain"]
    assert (chain["eventCount"], chain["contiguousSequence"], chain["flaggedCount"]) == (30, 30, 0)


def test_simultaneous_identical_batches_store_each_event_once(origin):
    events = origin.append_events(20)

    with ThreadPoolExecutor() as executor:
        list(executor.map(origin.send_events, [events] * 4))

    assert list_stored_events(origin.client, origin.installation_id) == events


def test_missing_sequence_is_pending_not_flagged(origin):
    first, _, third = origin.append_events(3)

    results = origin.send_events([first, third])

    chain = origin.get_state()["chain"]
    assert get_flags(results) == [[], []]
    assert (chain["contiguousSequence"], chain["lastSequence"]) == (1, 3)


def test_wrong_hash_is_stored_and_flagged(origin):
    event = origin.append_event() | {"detail": "{}"}

    [result] = origin.send_events([event])

    assert (result["status"], result["flags"]) == ("flagged", ["hashMismatch"])
    assert list_stored_events(origin.client, origin.installation_id) == [event]


def test_wrong_previous_hash_is_flagged(origin):
    origin.append_event()
    origin.append_event(previousHash="f" * 64)

    assert get_flags(origin.send_events(origin.events)) == [[], ["chainBroken"]]


def test_rehashed_event_that_fills_gap_is_flagged(origin):
    first, second, third = origin.append_events(3)
    origin.send_events([first, third])

    results = origin.send_events([hash_event(second | {"detail": "{}"})])

    assert get_flags(results) == [["chainBroken"]]


def test_edit_of_stored_event_is_refused(origin):
    event = origin.append_event()
    origin.send_events([event])

    [result] = origin.send_events([hash_event(event | {"outcome": "failure"})])

    assert (result["status"], result["reason"]) == ("refused", "eventChanged")
    assert list_stored_events(origin.client, origin.installation_id) == [event]


def test_another_phone_cannot_append_to_chain(origin, destination):
    origin.send_events(origin.append_events(1))

    [result] = destination.send_events([origin.append_event()])

    assert result["reason"] == "otherInstallation"
    assert origin.get_state()["chain"]["eventCount"] == 1


def test_operator_reads_only_own_events_of_shared_phone(origin, destination):
    own_event = origin.append_event()
    origin.append_event(userId=str(destination.user.id))
    origin.send_events(origin.events)

    assert list_stored_events(origin.client, origin.installation_id) == [own_event]


def test_events_are_paged_by_sequence(origin):
    events = origin.append_events(5)
    origin.send_events(events)

    page = list_stored_events(origin.client, origin.installation_id, afterSequence=1, limit=2)

    assert page == events[1:3]


def test_restored_phone_sends_forked_events_and_starts_new_chain(origin):
    origin.send_events(origin.append_events(4))
    origin.events = origin.events[:2]
    forked_events = origin.append_events(1)
    earlier_id, origin.installation_id, origin.events = origin.installation_id, str(uuid4()), []

    results = origin.send_events([*forked_events, origin.append_event()])

    state = origin.get_state()
    assert get_flags(results) == [["sequenceReused"], []]
    assert state["chain"]["eventCount"] == 1
    assert [(c["installationId"], c["eventCount"]) for c in state["earlierChains"]] == [
        (earlier_id, 5)
    ]
