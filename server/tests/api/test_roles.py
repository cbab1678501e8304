"""Every endpoint, called by every kind of user, against data that Hamburg's operator owns."""

import pytest

from coldtrail_server.api.app import create_api
from tests.factories import CSV_CONTENT, PASSWORD

OPERATIONS = {
    operation["operationId"]: (method, path)
    for path, path_item in create_api().openapi()["paths"].items()
    for method, operation in path_item.items()
}
# An empty list is "empty"; any other response is its status code.
EXPECTED_RESULTS = {
    # operation id: anonymous, owner, other operator, own supervisor, other supervisor
    "get_health": (200, 200, 200, 200, 200),
    "login": (200, 200, 200, 200, 200),
    "refresh_token": (401, 200, 200, 200, 200),
    "get_sync_state": (401, 200, 200, 200, 200),
    "sync_loggers": (401, 200, 200, 200, 200),
    "sync_sessions": (401, 200, 200, 200, 200),
    "sync_audit_events": (401, 200, 200, 200, 200),
    "get_logger_feed": (401, 200, 200, 200, 200),
    "create_upload": (401, 200, 200, 200, 200),
    "list_uploads": (401, 200, "empty", 200, 200),
    "download_upload": (401, 200, 404, 200, 200),
    "list_shipments": (401, 200, "empty", 200, 200),
    "get_shipment": (401, 200, 404, 200, 200),
    "get_session": (401, 200, 404, 200, 200),
    "list_audit_events": (401, 200, "empty", 200, 200),
}


def get_request_options(operation_id, phone, session):
    if operation_id == "login":
        return {"json": {"email": phone.user.email, "password": PASSWORD}}
    if operation_id == "create_upload":
        data = {"sessionId": session["id"], "kind": "CSV"}
        return {"data": data, "files": {"file": ("trip.csv", CSV_CONTENT)}}
    if operation_id == "list_audit_events":
        return {"params": {"installationId": phone.installation_id}}
    if "sync" in operation_id:
        return {"json": phone.credentials | {"items": []}}
    return {}


def get_result(response):
    is_json = response.headers["Content-Type"] == "application/json"
    return "empty" if is_json and response.json().get("items") == [] else response.status_code


@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_role_matrix(operation_id, anonymous_client, origin, create_phone):
    origin.send_logger()
    session = origin.send_session()
    origin.upload_files(session)
    origin.send_events(origin.append_events(1))
    other_names = ["oslo.operator", "hamburg.supervisor", "oslo.supervisor"]
    clients = [anonymous_client, origin.client, *(create_phone(n).client for n in other_names)]
    method, path = OPERATIONS[operation_id]
    url = path.format(session_id=session["id"], kind="CSV", shipment_id=session["shipmentId"])
    options = get_request_options(operation_id, origin, session)

    results = tuple(get_result(client.request(method, url, **options)) for client in clients)

    assert results == EXPECTED_RESULTS[operation_id]
