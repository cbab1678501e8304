from tests.factories import post_upload


def test_state_of_new_phone_is_empty(origin, destination):
    destination.send_logger()
    destination.send_session()

    assert origin.get_state() == {
        "chain": {
            "installationId": origin.installation_id,
            "eventCount": 0,
            "flaggedCount": 0,
            "contiguousSequence": 0,
            "lastSequence": 0,
            "lastHash": None,
        },
        "earlierChains": [],
        "loggers": {"count": 0, "revisionSum": 0},
        "sessions": {"count": 0, "revisionSum": 0},
        "missingFiles": [],
    }


def test_state_reports_last_event(origin):
    origin.send_events(origin.append_events(3))

    chain = origin.get_state()["chain"]

    assert (chain["lastSequence"], chain["lastHash"]) == (3, origin.events[-1]["hash"])


def test_state_sums_revisions(origin):
    origin.send_logger(revision=2)
    origin.send_logger(revision=3)
    origin.send_session(revision=7)

    state = origin.get_state()

    assert state["loggers"] == {"count": 2, "revisionSum": 5}
    assert state["sessions"] == {"count": 1, "revisionSum": 7}


def test_state_lists_files_that_records_name_but_server_lacks(origin):
    origin.send_session(state="Failed", csvSha256=None, pdfSha256=None)
    session = origin.send_session()
    post_upload(origin.client, session["id"], kind="CSV")

    assert origin.get_state()["missingFiles"] == [{"sessionId": session["id"], "kind": "PDF"}]
