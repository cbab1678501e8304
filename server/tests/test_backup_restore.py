"""A server restored with the documented commands, and a phone that is ahead of it."""

from dataclasses import dataclass

import pytest

from tests.factories import MAC, OTHER_MAC, get_json
from tests.support.contexts import open_context
from tests.support.databases import create_database, dump_database, restore_database


@dataclass
class LostData:
    logger: dict
    session: dict
    state: dict
    feed_cursor: str


@pytest.fixture
def lost_data(origin, app, database_url, tmp_path, clock):
    """Restores a backup, and returns what the phone had sent and seen since that backup."""
    logger = origin.send_logger(mac=MAC)
    origin.send_events(origin.append_events(2))
    dump_database(database_url, tmp_path / "backup.dump")

    logger = origin.send_logger(**logger | {"revision": 2, "status": "Extracted"})
    session = origin.send_session(mac=MAC)
    origin.upload_files(session)
    origin.send_events(origin.append_events(3))
    feed_cursor = get_json(origin.client, "/sync/logger-feed")["cursor"]
    lost_data = LostData(logger, session, origin.get_state(), feed_cursor)

    with create_database() as restored_url:
        restore_database(restored_url, tmp_path / "backup.dump")
        with open_context(restored_url, tmp_path / "restored", get_time=clock.get_time) as context:
            app.state.context = context
            yield lost_data


def test_state_shows_that_server_is_behind(lost_data, origin):
    state = origin.get_state()

    assert state["chain"]["contiguousSequence"] == 2
    assert (state["loggers"]["revisionSum"], state["sessions"]["count"]) == (1, 0)


def test_sending_everything_again_recovers_earlier_state(lost_data, origin):
    origin.send_logger(**lost_data.logger)
    origin.send_session(**lost_data.session)
    origin.send_events(origin.events)
    assert len(origin.get_state()["missingFiles"]) == 2

    origin.upload_files(lost_data.session)

    assert origin.get_state() == lost_data.state


def test_feed_cursor_from_before_restore_sees_new_changes(lost_data, origin):
    origin.send_logger(mac=OTHER_MAC)

    feed = get_json(origin.client, "/sync/logger-feed", cursor=lost_data.feed_cursor)

    assert [item["mac"] for item in feed["items"]] == [OTHER_MAC]
