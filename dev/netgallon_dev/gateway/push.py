"""Fake of the Expo push service: tickets, receipts and per-message errors."""

from dataclasses import dataclass, field
from datetime import UTC, datetime
from http import HTTPStatus
from uuid import uuid4

from flask import Blueprint, Response, jsonify, render_template, request
from flask.typing import ResponseReturnValue

from netgallon_dev.gateway.context import get_state

MAX_MESSAGES_PER_REQUEST = 100

# No url_prefix: the SDK discards the path of PUSH_HOST.
blueprint = Blueprint("push", __name__)


@dataclass(frozen=True)
class Push:
    id: str
    to: str
    title: str
    body: str
    data: dict[str, object]
    at: datetime


@dataclass
class PushState:
    """The accepted messages, newest first, and the error code configured for each push token."""

    messages: list[Push] = field(default_factory=list)
    ticket_errors: dict[str, str] = field(default_factory=dict)
    receipt_errors: dict[str, str] = field(default_factory=dict)


@blueprint.post("/--/api/v2/push/send")
def send_messages() -> ResponseReturnValue:
    messages = request.get_json()
    if len(messages) > MAX_MESSAGES_PER_REQUEST:
        error = {
            "code": "PUSH_TOO_MANY_NOTIFICATIONS",
            "message": f"message_count={len(messages)} exceeds {MAX_MESSAGES_PER_REQUEST}",
        }
        return {"errors": [error]}, HTTPStatus.BAD_REQUEST

    state = get_state(PushState)
    tickets = []
    for message in messages:
        if error_code := state.ticket_errors.get(message["to"]):
            tickets.append(_build_error(error_code, message["to"]))
            continue
        push = Push(
            id=str(uuid4()),
            to=message["to"],
            title=message.get("title", ""),
            body=message.get("body", ""),
            data=message.get("data", {}),
            at=datetime.now(UTC),
        )
        state.messages.insert(0, push)
        tickets.append({"status": "ok", "id": push.id})
    return {"data": tickets}


@blueprint.post("/--/api/v2/push/getReceipts")
def get_receipts() -> ResponseReturnValue:
    state = get_state(PushState)
    ticket_ids = set(request.get_json()["ids"])
    receipts = {}
    for push in state.messages:
        if push.id in ticket_ids:
            error_code = state.receipt_errors.get(push.to)
            receipts[push.id] = (
                _build_error(error_code, push.to) if error_code else {"status": "ok"}
            )
    return {"data": receipts}


def _build_error(error_code: str, token: str) -> dict[str, object]:
    return {
        "status": "error",
        "message": f"{error_code} for token={token}",
        "details": {"error": error_code},
    }


@blueprint.post("/push/errors/<any(ticket, receipt):stage>")
def add_error(stage: str) -> ResponseReturnValue:
    """Make every ticket or receipt of the body's `token` fail with the body's `error` code."""
    state = get_state(PushState)
    body = request.get_json()
    errors = state.ticket_errors if stage == "ticket" else state.receipt_errors
    errors[body["token"]] = body["error"]
    return "", HTTPStatus.NO_CONTENT


@blueprint.get("/push/")
def show_page() -> str:
    return render_template("push.html", messages=get_state(PushState).messages)


@blueprint.get("/push/messages")
def list_messages() -> Response:
    token = request.args.get("to")
    messages = get_state(PushState).messages
    return jsonify([push for push in messages if not token or push.to == token])
