"""Sends requests generated from the OpenAPI document to the application, in process.

The test client raises on an unhandled exception and on a response outside the schema.
"""

import json
import os
import uuid

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st

from netgallon.core.webhooks import sign_webhook
from tests.support.clients import create_client, get_openapi_document
from tests.support.populated_fleet import populate_fleet

EXAMPLE_COUNT = int(os.environ.get("GENERATED_EXAMPLE_COUNT", "15"))
SCHEMA = schemathesis.openapi.from_dict(get_openapi_document())
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]

# Each replaces one field of an otherwise valid request.
EXTREME_VALUES = [
    "\x00",
    "NaN",
    "-Infinity",
    float("nan"),
    float("inf"),
    1e308,
    "1e999999999",
    10**30,
    -(2**31) - 1,
    "0001-01-01",
    "9999-12-31",
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    "x" * 5000,
    "WyJcdTAwMDAiXQ==",
    "",
    None,
]


def configure_examples(example_count):
    return settings(
        max_examples=example_count,
        derandomize=True,
        database=None,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )


@pytest.fixture
def send_request(app):
    """Send as a manager, with the ids of existing records and a valid signature."""
    populated = populate_fleet()
    server_settings = app.config["SETTINGS"]

    def send(operation, query, body, extreme_field=None):
        if isinstance(body, dict):
            references = populated.body_references.items()
            body = body | {name: value for name, value in references if name in body}
            body |= extreme_field or {}
        data = json.dumps(body).encode() if isinstance(body, dict | list) else b""
        is_processor = operation.path.startswith("/processor")
        secret = getattr(
            server_settings, f"{'processor' if is_processor else 'issuer'}_webhook_secret"
        )
        headers = sign_webhook(secret.get_secret_value(), data)
        return create_client(populated.manager).open(
            operation.path.format(**populated.record_ids),
            method=operation.method,
            query_string=query,
            data=data,
            content_type="application/json",
            headers=headers | {"Idempotency-Key": str(uuid.uuid4())},
        )

    return send


def check_response(response):
    # An outside system that the tests leave unreachable is reported as 503.
    assert response.status_code < 500 or response.json["code"] != "server_error"


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_generated_request_gets_no_server_error(operation, send_request):
    @configure_examples(EXAMPLE_COUNT)
    @given(st.one_of(operation.as_strategy(generation_mode=mode) for mode in list_modes(operation)))
    def check_case(case):
        check_response(send_request(operation, case.query, case.body))

    check_case()


@pytest.mark.parametrize(
    "operation",
    [operation for operation in OPERATIONS if operation.query or operation.body],
    ids=lambda operation: operation.label,
)
def test_extreme_value_in_any_field_gets_no_server_error(operation, send_request):
    @configure_examples(1)
    @given(operation.as_strategy())
    def check_case(case):
        query, body = case.query or {}, case.body if isinstance(case.body, dict) else None
        for value in EXTREME_VALUES:
            for parameter in operation.query:
                check_response(send_request(operation, query | {parameter.name: value}, body))
            for name in list_body_fields(operation):
                check_response(send_request(operation, query, body or {}, {name: value}))

    check_case()


def list_modes(operation):
    return (
        list(schemathesis.GenerationMode)
        if operation.query or operation.body
        else [schemathesis.GenerationMode.POSITIVE]
    )


def list_body_fields(operation):
    document = get_openapi_document()
    request_body = document["paths"][operation.path][operation.method].get("requestBody", {})
    schema = request_body.get("content", {}).get("application/json", {}).get("schema")
    if schema is None:
        return []
    return list(document["components"]["schemas"][schema["$ref"].split("/")[-1]]["properties"])
