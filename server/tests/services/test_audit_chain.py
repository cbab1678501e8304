import psycopg
import pytest

from coldtrail_server.services import audit_chain
from tests.factories import hash_event
from tests.support.databases import execute_sql


@pytest.fixture
def events(origin):
    origin.send_events(origin.append_events(5))
    return origin.events


def execute_behind_triggers(database_url, statement):
    execute_sql(database_url, f"ALTER TABLE audit_events DISABLE TRIGGER USER; {statement}")


def find_first_defect(context):
    with context.begin_transaction() as db:
        [installation] = audit_chain.list_installations(db)
        return audit_chain.find_first_defect(db, installation)


@pytest.mark.parametrize(
    "statement",
    ["UPDATE audit_events SET detail = ''", "DELETE FROM audit_events", "TRUNCATE audit_events"],
)
def test_triggers_refuse_changes(events, database_url, statement):
    with pytest.raises(psycopg.errors.RaiseException, match="append-only"):
        execute_sql(database_url, statement)


def test_untouched_chain_is_valid(events, context):
    assert find_first_defect(context) is None


def test_chain_with_pending_event_is_valid(origin, context):
    first, _, third = origin.append_events(3)
    origin.send_events([first, third])

    assert find_first_defect(context) is None


def test_chain_forked_by_restored_phone_is_valid(events, origin, context):
    origin.events = events[:2]
    origin.send_events(origin.append_events(4))

    assert find_first_defect(context) is None


@pytest.mark.parametrize(
    ("statement", "expected_sequence"),
    [
        ("UPDATE audit_events SET user_email = 'x@example.com' WHERE sequence >= 3", 3),
        ("UPDATE audit_events SET at = at + interval '1 ms' WHERE sequence = 4", 4),
        ("UPDATE audit_events SET type = 'unknown' WHERE sequence = 2", 2),
        ("UPDATE audit_events SET sequence = 6 - sequence WHERE sequence IN (2, 4)", 2),
        ("DELETE FROM audit_events WHERE sequence = 1", 1),
        ("DELETE FROM audit_events WHERE sequence = 3", 3),
        ("DELETE FROM audit_events WHERE sequence >= 4", 4),
        ("DELETE FROM audit_events", 1),
    ],
)
def test_tampering_names_first_bad_event(
    events, context, database_url, statement, expected_sequence
):
    execute_behind_triggers(database_url, statement)

    assert find_first_defect(context).sequence == expected_sequence


@pytest.mark.parametrize(("sequence", "expected_sequence"), [(2, 3), (5, 5)])
def test_edit_with_recomputed_hash_is_detected(
    events, context, database_url, sequence, expected_sequence
):
    new_hash = hash_event(events[sequence - 1] | {"detail": ""})["hash"]
    execute_behind_triggers(
        database_url,
        f"UPDATE audit_events SET detail = '', hash = '{new_hash}' WHERE sequence = {sequence}",
    )

    assert find_first_defect(context).sequence == expected_sequence


def test_removal_after_pending_gap_is_detected(origin, context, database_url):
    first, _, *later_events = origin.append_events(5)
    origin.send_events([first, *later_events])
    execute_behind_triggers(database_url, "DELETE FROM audit_events WHERE sequence = 4")

    assert find_first_defect(context).description == "4 events were received, 3 are stored"
