from uuid import UUID

import pytest

from coldtrail_server.enums import FileKind
from coldtrail_server.services import verification
from coldtrail_server.tasks import run_due_jobs
from tests.factories import CSV_CONTENT, PDF_CONTENT, compute_sha256, get_json, post_upload

REBUILT_PDF_CONTENT = b"%PDF-1.7 rebuilt"


def get_checked_session(context, phone, session):
    run_due_jobs(context)
    return get_json(phone.client, f"/sessions/{session['id']}")


def get_verifications(detail):
    return [file["verification"] for file in detail["files"]]


def test_files_that_follow_their_record_are_verified(origin, context):
    session = origin.send_session()
    run_due_jobs(context)
    origin.upload_files(session)

    assert get_verifications(get_checked_session(context, origin, session)) == ["verified"] * 2


def test_files_that_precede_their_record_are_verified(origin, context):
    session = origin.build_session()
    origin.upload_files(session)
    run_due_jobs(context)
    origin.send_session(**session)

    assert get_verifications(get_checked_session(context, origin, session)) == ["verified"] * 2


def test_file_stays_pending_until_record_has_its_hash(origin, context):
    session = origin.send_session(state="Building", pdfSha256=None)
    origin.upload_files(session)

    detail = get_checked_session(context, origin, session)

    assert get_verifications(detail) == ["verified", "pending"]


@pytest.mark.parametrize(
    ("override", "expected_flag"),
    [
        ({"csvSha256": "0" * 64}, "fileHashMismatch"),
        ({"pdfSha256": "0" * 64}, "fileHashMismatch"),
        ({"receivedCount": 3}, "rowCountMismatch"),
    ],
)
def test_file_that_differs_from_record_is_flagged(origin, context, override, expected_flag):
    session = origin.send_session(**override)
    origin.upload_files(session)

    assert get_checked_session(context, origin, session)["flags"] == [expected_flag]


@pytest.fixture(params=["truncated", "deleted"])
def damaged_session(request, origin, context):
    """A session whose CSV was damaged on disk after its first check, and was checked again."""
    session = origin.send_session()
    origin.upload_files(session)
    run_due_jobs(context)
    path = context.storage.get_path(UUID(session["id"]), FileKind.CSV)
    if request.param == "deleted":
        path.unlink()
    else:
        path.write_bytes(CSV_CONTENT[:10])
    with context.begin_transaction() as db:
        verification.enqueue_all_checks(db, now=context.get_time())
    run_due_jobs(context)
    return session


def test_damaged_file_is_requested_from_phone(damaged_session, origin):
    expected_file = {"sessionId": damaged_session["id"], "kind": "CSV"}

    assert origin.get_state()["missingFiles"] == [expected_file]


def test_damaged_file_is_not_served(damaged_session, origin):
    assert origin.client.get(f"/uploads/{damaged_session['id']}/CSV").status_code == 404


def test_repeated_upload_repairs_damaged_file(damaged_session, origin, context):
    remote_url = post_upload(origin.client, damaged_session["id"]).json()["remoteUrl"]

    assert get_checked_session(context, origin, damaged_session)["flags"] == []
    assert origin.client.get(remote_url).content == CSV_CONTENT


@pytest.fixture
def rebuilt_session(origin):
    """A session whose PDF the phone built again, with other bytes, after uploading it."""
    session = origin.send_session(
        pdfSha256=compute_sha256(REBUILT_PDF_CONTENT),
        previousPdfSha256s=[compute_sha256(PDF_CONTENT)],
    )
    origin.upload_files(session)
    return session


def test_earlier_build_of_pdf_is_verified(rebuilt_session, origin, context):
    detail = get_checked_session(context, origin, rebuilt_session)

    assert get_verifications(detail) == ["verified"] * 2


@pytest.mark.parametrize(
    ("content", "expected_status", "expected_flags"),
    [(REBUILT_PDF_CONTENT, 200, []), (b"%PDF-1.7 unknown", 409, ["fileDamaged"])],
)
def test_only_recorded_build_replaces_damaged_pdf(
    rebuilt_session, origin, context, content, expected_status, expected_flags
):
    context.storage.get_path(UUID(rebuilt_session["id"]), FileKind.PDF).unlink()
    run_due_jobs(context)

    response = post_upload(origin.client, rebuilt_session["id"], kind="PDF", content=content)

    assert response.status_code == expected_status
    assert get_checked_session(context, origin, rebuilt_session)["flags"] == expected_flags


def test_recorded_build_does_not_replace_intact_pdf(rebuilt_session, origin):
    session_id = rebuilt_session["id"]

    response = post_upload(origin.client, session_id, kind="PDF", content=REBUILT_PDF_CONTENT)

    assert response.status_code == 409
