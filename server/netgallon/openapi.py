"""Writes the OpenAPI document: python -m netgallon.openapi OUTPUT_FILE."""

import json
import re
import sys
from collections.abc import Callable
from pathlib import Path
from typing import Any

from netgallon.app import create_api
from netgallon.auth.access import Access, get_view_access
from netgallon.core import idempotency, webhooks

type JsonObject = dict[str, Any]

REFUSAL_SCHEMA = {
    "type": "object",
    "properties": {
        "code": {"type": "string"},
        "reason": {"type": "string", "description": "A sentence for the user."},
        "fields": {"type": "object", "additionalProperties": {"type": "string"}},
    },
    "required": ["code", "reason"],
}
REFUSAL_RESPONSE = {
    "description": "A refusal or a server error",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/Refusal"}}},
}
SECURITY_SCHEMES = {
    "bearerToken": {"type": "http", "scheme": "bearer"},
    "webhookSignature": {"type": "apiKey", "in": "header", "name": webhooks.SIGNATURE_HEADER},
}
SECURITY_BY_ACCESS: dict[Access, list[JsonObject]] = {
    Access.PUBLIC: [],
    Access.ISSUER: [{"webhookSignature": []}],
    Access.PROCESSOR: [{"webhookSignature": []}],
}
IDEMPOTENCY_PARAMETER = {
    "in": "header",
    "name": idempotency.HEADER_NAME,
    "required": True,
    "schema": {"type": "string", "minLength": 1, "maxLength": idempotency.MAX_KEY_LENGTH},
}


def build_document() -> JsonObject:
    app = create_api()
    app.config.update(
        AUTO_OPERATION_ID=True, AUTO_404_RESPONSE=False, AUTO_VALIDATION_ERROR_RESPONSE=False
    )
    with app.app_context():
        document = _flatten_schema_names(json.dumps(app.spec))
    document["components"]["schemas"]["Refusal"] = REFUSAL_SCHEMA
    document["components"]["securitySchemes"] = SECURITY_SCHEMES
    views = {endpoint.replace(".", "_"): view for endpoint, view in app.view_functions.items()}
    for operations in document["paths"].values():
        for method, operation in operations.items():
            operation["operationId"] = operation["operationId"].removeprefix(f"{method}_")
            _complete_operation(operation, views[operation["operationId"]])
    return document


def _complete_operation(operation: JsonObject, view: Callable[..., object]) -> None:
    access = get_view_access(view)
    operation["x-access"] = access
    operation["security"] = SECURITY_BY_ACCESS.get(access, [{"bearerToken": []}])
    operation["responses"]["default"] = REFUSAL_RESPONSE
    if "requestBody" in operation:
        operation["requestBody"]["required"] = True
    for parameter in operation["parameters"]:
        if parameter["in"] == "path" and parameter["name"].endswith("_id"):
            parameter["schema"] = {"type": "string", "format": "uuid"}
    if getattr(view, "requires_idempotency_key", False):
        operation["parameters"].append(IDEMPOTENCY_PARAMETER)


def _flatten_schema_names(document_json: str) -> JsonObject:
    """Rename APIFlask's `Parent.Child` schemas to `Child`, so that each model appears once."""
    document: JsonObject = json.loads(re.sub(r"(#/components/schemas/)\w+\.", r"\1", document_json))
    schemas: JsonObject = {}
    for qualified_name, schema in document["components"]["schemas"].items():
        name = qualified_name.rpartition(".")[2]
        if schemas.setdefault(name, schema) != schema:
            raise ValueError(f"two different models have name={name!r}")
    document["components"]["schemas"] = schemas
    return document


if __name__ == "__main__":
    Path(sys.argv[1]).write_text(json.dumps(build_document(), indent=2, sort_keys=True) + "\n")
