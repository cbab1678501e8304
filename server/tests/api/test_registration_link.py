import pytest

from tests.factories import CHILLED_LIMITS, get_json


def get_detail(phone, session):
    return get_json(phone.client, f"/sessions/{session['id']}")


def test_session_links_to_last_registration_before_it(origin, destination):
    origin.send_logger(registeredAt="2026-12-01T08:00:00.000Z")
    expected = origin.send_logger(registeredAt="2027-01-04T08:00:00.000Z")
    origin.send_logger(registeredAt="2027-01-11T08:00:00.000Z")

    session = destination.send_session(startedAt="2027-01-10T09:00:00.000Z")

    assert get_detail(destination, session)["registration"]["loggerId"] == expected["id"]


def test_session_links_to_its_shipment_although_clocks_disagree(origin, destination):
    origin.send_logger(registeredAt="2026-12-01T08:00:00.000Z", shipmentId="SHP-000")
    expected = origin.send_logger(registeredAt="2037-01-04T08:00:00.000Z")

    session = destination.send_session(startedAt="2027-01-10T09:00:00.000Z")

    assert get_detail(destination, session)["registration"]["loggerId"] == expected["id"]


def test_later_registration_on_same_phone_does_not_hide_mismatch(origin, destination):
    origin.send_logger(shipmentId="SHP-000")
    destination.send_logger(registeredAt="2027-01-10T10:00:00.000Z")

    session = destination.send_session(startedAt="2027-01-10T09:00:00.000Z")

    assert get_detail(destination, session)["flags"] == ["shipmentMismatch"]


def test_receive_row_is_not_a_registration(destination):
    destination.send_logger(source="receive")

    assert get_detail(destination, destination.send_session())["registration"] is None


def test_late_registration_links_and_flags_earlier_session(origin, destination):
    session = destination.send_session()

    logger = origin.send_logger(shipmentId="SHP-002")

    detail = get_detail(destination, session)
    assert detail["registration"]["loggerId"] == logger["id"]
    assert detail["flags"] == ["shipmentMismatch"]


def test_late_registration_shares_files_with_its_team(origin, destination, supervisor_client):
    destination.upload_files(destination.send_session())

    origin.send_logger()

    assert len(get_json(supervisor_client, "/uploads", mine=1)["items"]) == 2


@pytest.mark.parametrize(
    ("override", "expected_flags"),
    [
        ({}, []),
        ({"shipmentId": "SHP-002"}, ["shipmentMismatch"]),
        ({"limits": CHILLED_LIMITS | {"tempHighC": 25}}, ["limitsMismatch"]),
        ({"firstReadingAt": "2027-01-04T08:10:00.000Z"}, []),
        ({"firstReadingAt": "2027-01-04T08:10:01.000Z"}, ["leadingGap"]),
        ({"firstReadingAt": None}, []),
    ],
)
def test_session_is_compared_with_registration(origin, destination, override, expected_flags):
    origin.send_logger(registeredAt="2027-01-04T08:00:00.000Z", intervalSec=300)

    [result] = destination.send_batch("sessions", [destination.build_session(**override)])

    assert result["flags"] == expected_flags


def test_gap_of_five_minutes_is_not_flagged_at_short_interval(origin, destination):
    origin.send_logger(registeredAt="2027-01-04T08:00:00.000Z", intervalSec=10)

    session = destination.send_session(firstReadingAt="2027-01-04T08:05:00.000Z")

    assert get_detail(destination, session)["flags"] == []
