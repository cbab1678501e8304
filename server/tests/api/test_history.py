from dataclasses import replace

import pytest

from tests.factories import MAC, OTHER_MAC, get_json, post_upload

for_each_list = pytest.mark.parametrize("path", ["/uploads", "/shipments"])


def send_extraction(phone, shipment_id, **overrides):
    session = phone.send_session(shipmentId=shipment_id, **overrides)
    post_upload(phone.client, session["id"]).raise_for_status()
    return session


def list_shipment_ids(client, path, **parameters):
    return [item["shipmentId"] for item in get_json(client, path, **parameters)["items"]]


@for_each_list
def test_mine_lists_what_team_registered_or_extracted(
    path, origin, destination, create_phone, supervisor_client
):
    send_extraction(create_phone("lyon.operator"), "ELSEWHERE", mac="00:00:00:00:00:01")
    origin.send_logger(shipmentId="OUTBOUND", mac=MAC)
    send_extraction(destination, "OUTBOUND", mac=MAC)
    send_extraction(origin, "INBOUND", mac=OTHER_MAC)

    assert list_shipment_ids(supervisor_client, path, mine=1) == ["INBOUND", "OUTBOUND"]
    assert list_shipment_ids(supervisor_client, path) == ["INBOUND", "OUTBOUND", "ELSEWHERE"]


@for_each_list
def test_trip_within_one_team_is_listed_once(path, origin, supervisor_client):
    origin.send_logger()
    send_extraction(origin, "SHP-001")

    assert list_shipment_ids(supervisor_client, path, mine=1) == ["SHP-001"]


@for_each_list
def test_paging_neither_skips_nor_repeats_when_rows_arrive(path, origin):
    for shipment_id in ("SHP-1", "SHP-2", "SHP-3"):
        send_extraction(origin, shipment_id)
    first_page = get_json(origin.client, path, limit=2)
    send_extraction(origin, "SHP-4")

    second_page = get_json(origin.client, path, limit=2, cursor=first_page["nextCursor"])

    items = first_page["items"] + second_page["items"]
    assert [item["shipmentId"] for item in items] == ["SHP-3", "SHP-2", "SHP-1"]
    assert second_page["nextCursor"] is None


@for_each_list
def test_search_matches_shipment_mac_and_email(path, origin, destination, supervisor_client):
    send_extraction(origin, "FISH-1", mac=MAC)
    send_extraction(destination, "MILK-1", mac=OTHER_MAC)

    results = {
        search: list_shipment_ids(supervisor_client, path, search=search)
        for search in (" fish ", "1b:2d", "0A1B2C", "oslo.op", "%", "F_SH")
    }

    assert results == {
        " fish ": ["FISH-1"],
        "1b:2d": ["MILK-1"],
        "0A1B2C": ["FISH-1"],
        "oslo.op": ["MILK-1"],
        "%": [],
        "F_SH": [],
    }


@for_each_list
def test_malformed_cursor_gives_422(path, origin):
    assert origin.client.get(path, params={"cursor": "9" * 40 + "_x"}).status_code == 422


@for_each_list
def test_list_says_whether_mail_is_configured(path, origin, app, context):
    assert get_json(origin.client, path)["isMailConfigured"] is True

    app.state.context = replace(context, mailer=None)

    assert get_json(origin.client, path)["isMailConfigured"] is False


def test_shipment_is_listed_once_at_its_latest_arrival(origin):
    for shipment_id in ("SHP-A", "SHP-B", "SHP-A"):
        origin.send_session(shipmentId=shipment_id)

    assert list_shipment_ids(origin.client, "/shipments") == ["SHP-A", "SHP-B"]


def test_shipment_stays_listed_when_newer_session_is_hidden(origin, destination):
    own_session = origin.send_session(mac=MAC)
    destination.send_session(mac=OTHER_MAC)

    [shipment] = get_json(origin.client, "/shipments")["items"]

    assert [session["id"] for session in shipment["sessions"]] == [own_session["id"]]


def test_session_without_result_is_not_listed(origin):
    origin.send_session(state="Cancelled", csvSha256=None, pdfSha256=None)

    assert list_shipment_ids(origin.client, "/shipments") == []


def test_shipment_counts_three_of_four_loggers_extracted(origin, destination, supervisor_client):
    macs = [f"00:00:00:00:00:0{index}" for index in range(4)]
    origin.send_batch("loggers", [origin.build_logger(mac=mac) for mac in macs])
    for mac in [*macs[:3], macs[0]]:
        destination.send_logger(mac=mac, source="receive")
        destination.send_session(mac=mac)

    shipment = get_json(supervisor_client, "/shipments/SHP-001")

    assert (shipment["extractedCount"], shipment["loggerCount"]) == (3, 4)
    assert [logger["isExtracted"] for logger in shipment["loggers"]] == [True, True, True, False]


def test_shipment_has_most_severe_limit_status(origin):
    origin.send_session(mac=MAC, limitStatus="outOfLimits")
    origin.send_session(mac=OTHER_MAC, limitStatus="withinLimits")

    assert get_json(origin.client, "/shipments/SHP-001")["limitStatus"] == "outOfLimits"


def test_complete_extraction_supersedes_partial_export(origin):
    origin.send_session(state="Failed", limitStatus="indeterminate")
    origin.send_session(state="Complete", limitStatus="withinLimits")

    assert get_json(origin.client, "/shipments/SHP-001")["limitStatus"] == "withinLimits"


def test_shipment_shows_missing_files(origin):
    send_extraction(origin, "SHP-001")

    [shipment] = get_json(origin.client, "/shipments")["items"]

    assert (shipment["missingFileCount"], shipment["sessions"][0]["missingKinds"]) == (1, ["PDF"])


def test_session_detail_returns_record_unchanged(origin):
    session = origin.send_session()

    assert get_json(origin.client, f"/sessions/{session['id']}")["record"] == session


@pytest.fixture
def trip_path(origin, destination):
    """The path of a session with events on two phones, each of which has an unrelated event too."""
    logger = origin.send_logger()
    session = destination.send_session()
    origin.append_event(type="reset", shipmentId="SHP-001", mac=MAC, at="2027-01-04T07:59:00.000Z")
    origin.append_event(type="register", loggerId=logger["id"], at="2027-01-04T08:00:00.000Z")
    destination.append_event(type="extract", sessionId=session["id"], at=session["startedAt"])
    for phone in (origin, destination):
        phone.append_event(type="signOut")
        phone.send_events(phone.events)
    return f"/sessions/{session['id']}"


def test_supervisor_reads_both_phones_events(trip_path, supervisor_client):
    events = get_json(supervisor_client, trip_path)["events"]

    assert [event["type"] for event in events] == ["reset", "register", "extract"]


def test_operator_reads_only_own_events_of_session(trip_path, destination):
    events = get_json(destination.client, trip_path)["events"]

    assert [event["type"] for event in events] == ["extract"]
