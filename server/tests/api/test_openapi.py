import json

import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from coldtrail_server.api.app import create_api
from tests.support.processes import SERVER_DIRECTORY

schema = schemathesis.openapi.from_dict(create_api().openapi())


def test_committed_openapi_document_is_current():
    committed_document = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())

    assert committed_document == create_api().openapi(), "Run: coldtrail openapi > openapi.json"


@schema.parametrize()
@settings(max_examples=20, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
def test_generated_requests_get_no_server_error(case, app, supervisor_client):
    case.call_and_validate(
        app=app,
        headers={"Authorization": supervisor_client.headers["Authorization"]},
        checks=[not_a_server_error, response_schema_conformance],
    )
