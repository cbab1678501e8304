from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

import pytest

from coldtrail_server.services import users
from coldtrail_server.tasks import run_due_jobs

HAMBURG = "hamburg.supervisor@example.com"
OSLO = "oslo.supervisor@example.com"


def get_recipients(mails):
    return sorted(mail.recipient for mail in mails)


@pytest.mark.parametrize(
    ("override", "expected_subject"),
    [
        ({"limitStatus": "outOfLimits"}, "Shipment SHP-001: Out of limits"),
        ({"limitStatus": "indeterminate"}, "Shipment SHP-001: Incomplete data"),
        ({"shipmentId": "S-2"}, "Shipment S-2: The logger was registered for another shipment"),
    ],
)
def test_both_teams_supervisors_are_mailed(
    origin, destination, context, mailer, override, expected_subject
):
    origin.send_logger()
    destination.send_session(**override)

    run_due_jobs(context)

    assert get_recipients(mailer.sent) == [HAMBURG, OSLO]
    assert {mail.subject for mail in mailer.sent} == {expected_subject}


@pytest.mark.parametrize(
    "override",
    [
        {"limitStatus": "withinLimits"},
        {"limitStatus": "boundaryExcursion"},
        {"state": "Cancelled", "shipmentId": "S-2", "csvSha256": None},
    ],
)
def test_session_without_reason_sends_no_mail(origin, context, mailer, override):
    origin.send_logger()
    origin.send_session(**override)

    run_due_jobs(context)

    assert mailer.attempted == []


def test_mail_states_trip_facts(origin, context, mailer):
    origin.send_session(limitStatus="outOfLimits", receivedCount=56_000, warnings=["loggingGap"])

    run_due_jobs(context)

    assert set(mailer.sent[0].body.splitlines()) >= {
        "Logger: BC:57:29:0A:1B:2C",
        "By: hamburg.operator@example.com (Hamburg)",
        "Readings: 56,000",
        "Temperature: 4.00 to 5.00 °C",
        "Warning: There is a gap between readings",
    }


def test_later_revision_and_files_do_not_repeat_mail(origin, context, mailer):
    session = origin.send_session(limitStatus="outOfLimits")
    run_due_jobs(context)

    origin.send_session(**session | {"revision": 2})
    origin.upload_files(session)
    run_due_jobs(context)

    assert get_recipients(mailer.sent) == [HAMBURG]


def test_new_reason_sends_another_mail(origin, context, mailer):
    session = origin.send_session(limitStatus="outOfLimits", receivedCount=3)
    run_due_jobs(context)

    origin.upload_files(session)
    run_due_jobs(context)

    assert ["one row for each reading" in mail.body for mail in mailer.sent] == [False, True]


def test_late_registration_mails_only_its_own_team(origin, destination, context, mailer):
    destination.send_session(limitStatus="outOfLimits")
    run_due_jobs(context)

    origin.send_logger()
    run_due_jobs(context)

    assert [mail.recipient for mail in mailer.sent] == [OSLO, HAMBURG]


def test_refused_recipient_does_not_block_other(origin, destination, context, mailer):
    mailer.refused_recipients = {HAMBURG}
    origin.send_logger()
    destination.send_session(limitStatus="outOfLimits")

    run_due_jobs(context)

    assert get_recipients(mailer.sent) == [OSLO]


def test_failed_mail_is_retried_with_backoff_and_same_id(origin, context, mailer, clock):
    mailer.refused_recipients = {HAMBURG}
    origin.send_session(limitStatus="outOfLimits")

    attempt_counts = []
    for minutes in (0, 1, 4, 1, 15, 59, 1):
        clock.advance(minutes=minutes)
        run_due_jobs(context)
        attempt_counts.append(len(mailer.attempted))

    assert attempt_counts == [1, 2, 2, 3, 4, 4, 5]
    assert len({mail.id for mail in mailer.attempted}) == 1


def test_alert_waits_until_smtp_is_configured(origin, context, mailer):
    origin.send_session(limitStatus="outOfLimits")
    run_due_jobs(replace(context, mailer=None))

    run_due_jobs(context)

    assert get_recipients(mailer.sent) == [HAMBURG]


def test_supervisor_disabled_while_alert_waits_is_not_mailed(origin, context, mailer):
    origin.send_session(limitStatus="outOfLimits")
    run_due_jobs(replace(context, mailer=None))
    with context.begin_transaction() as db:
        users.disable_user(users.get_user(db, HAMBURG))

    run_due_jobs(context)

    assert mailer.attempted == []


def test_simultaneous_workers_send_each_mail_once(origin, context, mailer):
    for _ in range(10):
        origin.upload_files(origin.send_session(limitStatus="outOfLimits"))

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(run_due_jobs, [context] * 4))

    assert len(mailer.sent) == len({mail.id for mail in mailer.sent}) == 10
