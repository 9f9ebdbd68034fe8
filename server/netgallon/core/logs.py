"""Request ids and JSON logs."""

import logging
import re
import time
import uuid

from flask import Flask, Response, g, has_request_context, request
from pythonjsonlogger.json import JsonFormatter

REQUEST_ID_HEADER = "X-Request-Id"
_REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9_-]{1,64}")

request_logger = logging.getLogger("netgallon.requests")


def configure_json_logs() -> None:
    """Write every log record to standard error as one line of JSON."""
    handler = logging.StreamHandler()
    handler.setFormatter(
        JsonFormatter(
            ["levelname", "name", "message"],
            rename_fields={"levelname": "level", "name": "logger"},
            timestamp=True,
        )
    )
    handler.addFilter(_add_request_id)
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.getLogger("netgallon").setLevel(logging.INFO)


def register_request_logging(app: Flask) -> None:
    app.before_request(_start_request)
    app.after_request(_log_request)


def _start_request() -> None:
    received_id = request.headers.get(REQUEST_ID_HEADER, "")
    g.request_id = received_id if _REQUEST_ID_PATTERN.fullmatch(received_id) else uuid.uuid4().hex
    g.request_start_time = time.perf_counter()


def _log_request(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = g.request_id
    # The query string is omitted: it can hold a sign-in token or a driver's position.
    request_logger.info(
        "request",
        extra={
            "method": request.method,
            "path": request.path,
            "status": response.status_code,
            "duration_ms": round((time.perf_counter() - g.request_start_time) * 1000, 1),
            "client_address": request.remote_addr,
            "user_id": g.get("user_id"),
        },
    )
    return response


def _add_request_id(record: logging.LogRecord) -> bool:
    if has_request_context():
        record.request_id = g.get("request_id")
    return True
