from tests.factories import CHILLED_LIMITS, MAC, OTHER_MAC, get_json


def get_feed(phone, **parameters):
    return get_json(phone.client, "/sync/logger-feed", **parameters)


def test_feed_gives_another_teams_registration(origin, destination):
    logger = origin.send_logger()

    registration = {
        "loggerId": logger["id"],
        "shipmentId": "SHP-001",
        "registeredAt": logger["registeredAt"],
        "intervalSec": 300,
        "limits": CHILLED_LIMITS,
        "registeredBy": {"id": str(origin.user.id), "email": origin.user.email, "team": "Hamburg"},
    }
    assert get_feed(destination)["items"] == [
        {"mac": MAC, "registration": registration, "extraction": None}
    ]


def test_feed_gives_latest_complete_extraction(origin, destination):
    session = destination.send_session(startedAt="2027-01-10T09:00:00.000Z")
    destination.send_session(startedAt="2027-01-09T09:00:00.000Z")
    destination.send_session(startedAt="2027-01-11T09:00:00.000Z", state="Failed")

    assert get_feed(origin)["items"][0]["extraction"] == {
        "sessionId": session["id"],
        "shipmentId": "SHP-001",
        "firstRecordHex": session["firstRecordHex"],
        "lastRecordTimeSec": session["lastRecordTimeSec"],
        "extractedAt": session["endedAt"],
    }


def test_older_registration_that_arrives_later_is_not_latest(origin):
    origin.send_logger(shipmentId="NEW", registeredAt="2027-01-04T08:00:00.000Z")
    origin.send_logger(shipmentId="OLD", registeredAt="2026-01-04T08:00:00.000Z")

    assert get_feed(origin)["items"][0]["registration"]["shipmentId"] == "NEW"


def test_registration_dated_in_future_does_not_stay_latest(origin, clock):
    origin.send_logger(shipmentId="WRONG-CLOCK", registeredAt="2200-01-01T00:00:00.000Z")
    clock.advance(days=2)
    origin.send_logger(shipmentId="NEXT", registeredAt="2027-01-12T08:00:00.000Z")

    assert get_feed(origin)["items"][0]["registration"]["shipmentId"] == "NEXT"


def test_cursor_returns_only_later_changes(origin):
    origin.send_logger(mac=MAC)
    origin.send_logger(mac=OTHER_MAC)
    cursor = get_feed(origin)["cursor"]

    origin.send_session(mac=MAC)

    assert [item["mac"] for item in get_feed(origin, cursor=cursor)["items"]] == [MAC]


def test_feed_pages_through_one_batch(origin):
    origin.send_batch("loggers", [origin.build_logger(mac=mac) for mac in (MAC, OTHER_MAC)])

    first_page = get_feed(origin, limit=1)
    second_page = get_feed(origin, limit=1, cursor=first_page["cursor"])

    assert (first_page["items"][0]["mac"], first_page["hasMore"]) == (MAC, True)
    assert (second_page["items"][0]["mac"], second_page["hasMore"]) == (OTHER_MAC, False)


def test_empty_page_keeps_cursor(origin):
    assert get_feed(origin, cursor="42") == {"items": [], "cursor": "42", "hasMore": False}
