"""Maps every exception to the API's error body: code, reason and optional fields."""

import logging
from http import HTTPStatus

from apiflask import APIFlask, HTTPError
from flask import Response, jsonify
from pydantic import ValidationError
from pydantic_core import ErrorDetails
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from netgallon.core.errors import RefusalError

logger = logging.getLogger(__name__)

_SERVER_ERROR_REASON = "Something went wrong on our side. Please try again."
_STATUS_ERRORS: dict[int, tuple[str, str]] = {
    400: ("bad_request", "We couldn't read that request."),
    404: ("not_found", "We couldn't find that."),
    405: ("method_not_allowed", "That action isn't available here."),
    413: ("too_large", "That is too large to send."),
    429: ("rate_limited", "Too many attempts. Wait a few minutes, then try again."),
    503: ("unavailable", "Netgallon is unavailable right now. Please try again shortly."),
}
_FIELD_MESSAGES = {
    "missing": "This is required.",
    "string_too_short": "This is required.",
    "string_too_long": "Use at most {max_length} characters.",
    "too_short": "Choose at least {min_length}.",
    "too_long": "Choose at most {max_length}.",
    "greater_than": "Enter more than {gt}.",
    "greater_than_equal": "Enter {ge} or more.",
    "less_than_equal": "Enter {le} or less.",
    "decimal_max_places": "Use at most {decimal_places} decimal places.",
    "decimal_parsing": "Enter a number.",
    "float_parsing": "Enter a number.",
    "finite_number": "Enter a number.",
    "int_parsing": "Enter a whole number.",
    "enum": "Choose one of {expected}.",
    "extra_forbidden": "This field isn't recognized.",
    "value_error": "{error}",
}


def register_error_handlers(app: APIFlask) -> None:
    app.error_processor(_handle_http_error)
    app.register_error_handler(RefusalError, _handle_refusal)
    app.register_error_handler(OperationalError, _handle_database_outage)
    app.register_error_handler(PoolTimeoutError, _handle_database_outage)


def _handle_refusal(error: RefusalError) -> Response:
    logger.info("Refused with code=%s: %s", error.code, error)
    return _build_response(error.status, error.code, error.reason, error.fields)


def _handle_database_outage(error: Exception) -> Response:
    logger.error("Database is unavailable", exc_info=error)
    status = HTTPStatus.SERVICE_UNAVAILABLE
    return _build_response(status, *_STATUS_ERRORS[status])


def _handle_http_error(error: HTTPError) -> Response:
    if isinstance(error.__cause__, ValidationError):
        return _handle_validation_error(error.__cause__)
    code, reason = _STATUS_ERRORS.get(error.status_code, ("server_error", _SERVER_ERROR_REASON))
    response = _build_response(error.status_code, code, reason)
    response.headers.extend(error.headers)
    response.content_type = "application/json"
    return response


def _handle_validation_error(error: ValidationError) -> Response:
    fields: dict[str, str] = {}
    reason = "Check the highlighted fields."
    for item in error.errors():
        if item["loc"]:
            fields.setdefault(str(item["loc"][0]), describe_field_error(item))
        else:
            reason = describe_field_error(item)
    return _build_response(HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_input", reason, fields)


def describe_field_error(item: ErrorDetails) -> str:
    template = _FIELD_MESSAGES.get(item["type"], "This value isn't valid.")
    return template.format(**item.get("ctx", {}))


def _build_response(
    status: int, code: str, reason: str, fields: dict[str, str] | None = None
) -> Response:
    response = jsonify({"code": code, "reason": reason, **({"fields": fields} if fields else {})})
    response.status_code = status
    return response
