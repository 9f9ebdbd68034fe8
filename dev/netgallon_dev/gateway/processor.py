"""Fake of the payment processor in docs/processor-contract.md."""

import hmac
import time
from dataclasses import dataclass, field
from datetime import UTC, datetime
from enum import StrEnum
from http import HTTPStatus
from uuid import uuid4

from flask import Blueprint, abort, flash, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue

from netgallon_dev.gateway.context import get_gateway_settings, get_state, post_webhook

DECLINED_AMOUNT = "13.13"
REJECTED_ACCOUNT_SUFFIX = "0000"
# Longer than the timeouts of the API and of the app.
STALL_SECONDS = 20
BANK_NAMES = ("Prairie State Bank", "Alder Falls Credit Union", "First Corvin Bank")
REASONS = {
    "failed": "The account has insufficient funds.",
    "returned": "The account holder stopped the payment.",
}

blueprint = Blueprint("processor", __name__, url_prefix="/processor")


class Behavior(StrEnum):
    SETTLE = "settle"
    SETTLE_LATE = "settle_late"
    TIME_OUT = "time_out"


BEHAVIOR_LABELS = {
    Behavior.SETTLE: "Settle at once",
    Behavior.SETTLE_LATE: "Stay pending until I settle it here",
    Behavior.TIME_OUT: "Take the money, then time out",
}


@dataclass
class Charge:
    payment_id: str
    customer_id: str
    amount: str
    status: str
    reference: str = field(default_factory=lambda: f"ch_{uuid4().hex[:12]}")
    at: datetime = field(default_factory=lambda: datetime.now(UTC))

    def to_json(self) -> dict[str, str | None]:
        return {
            "paymentId": self.payment_id,
            "customerId": self.customer_id,
            "amount": self.amount,
            "reference": self.reference,
            "status": self.status,
            "reason": REASONS.get(self.status),
        }


@dataclass
class ProcessorState:
    charges: dict[str, Charge] = field(default_factory=dict)
    revoked_tokens: set[str] = field(default_factory=set)
    next_behavior: Behavior = Behavior.SETTLE


@blueprint.post("/bank-accounts")
def tokenize_bank_account() -> ResponseReturnValue:
    _check_api_key()
    body = request.get_json()
    if body["accountNumber"].endswith(REJECTED_ACCOUNT_SUFFIX):
        reason = "The bank couldn't find that account. Check the account number."
        return {"reason": reason}, HTTPStatus.UNPROCESSABLE_ENTITY
    identity = f"{body['customerId']} {body['routingNumber']} {body['accountNumber']}"
    token = _derive_token(identity)
    while token in get_state(ProcessorState).revoked_tokens:
        token = _derive_token(token)
    return {
        "token": token,
        "bankName": BANK_NAMES[int(body["routingNumber"]) % len(BANK_NAMES)],
        "last4": body["accountNumber"][-4:],
    }


@blueprint.post("/revocations")
def revoke_token() -> ResponseReturnValue:
    _check_api_key()
    get_state(ProcessorState).revoked_tokens.add(request.get_json()["token"])
    return "", HTTPStatus.NO_CONTENT


@blueprint.put("/charges/<payment_id>")
def submit_charge(payment_id: str) -> ResponseReturnValue:
    _check_api_key()
    state = get_state(ProcessorState)
    body = request.get_json()
    behavior = state.next_behavior
    status = "pending" if behavior is Behavior.SETTLE_LATE else "settled"
    if body["amount"] == DECLINED_AMOUNT or body["token"] in state.revoked_tokens:
        status = "failed"
    new_charge = Charge(payment_id, body["customerId"], body["amount"], status)
    charge = state.charges.setdefault(payment_id, new_charge)
    if charge is new_charge:
        state.next_behavior = Behavior.SETTLE
        if behavior is Behavior.TIME_OUT:
            time.sleep(STALL_SECONDS)
    return charge.to_json()


@blueprint.get("/")
def show_page() -> str:
    state = get_state(ProcessorState)
    return render_template(
        "processor.html",
        charges=list(reversed(state.charges.values())),
        next_behavior=state.next_behavior,
        behavior_labels=BEHAVIOR_LABELS,
        declined_amount=DECLINED_AMOUNT,
        rejected_account_suffix=REJECTED_ACCOUNT_SUFFIX,
    )


@blueprint.get("/charges")
def list_charges() -> ResponseReturnValue:
    return [charge.to_json() for charge in get_state(ProcessorState).charges.values()]


@blueprint.get("/revoked-tokens")
def list_revoked_tokens() -> ResponseReturnValue:
    return sorted(get_state(ProcessorState).revoked_tokens)


@blueprint.post("/next-behavior")
def set_next_behavior() -> ResponseReturnValue:
    behavior = Behavior(request.form["behavior"])
    get_state(ProcessorState).next_behavior = behavior
    flash(f"The next payment will: {BEHAVIOR_LABELS[behavior].lower()}.")
    return redirect(url_for(".show_page"))


@blueprint.post("/charges/<payment_id>/<any(settled, failed, returned):status>")
def report_charge_status(payment_id: str, status: str) -> ResponseReturnValue:
    """Change the charge's status and send the webhook."""
    charge = get_state(ProcessorState).charges.get(payment_id) or abort(HTTPStatus.NOT_FOUND)
    charge.status = status
    event = {"eventId": f"evt_{uuid4().hex}", "charge": charge.to_json()}
    secret = get_gateway_settings().processor_webhook_secret
    response = post_webhook("/processor/events", event, secret)
    flash(f"Reported {charge.reference} as {status}. The API answered {response.status_code}.")
    return redirect(url_for(".show_page"))


def _derive_token(text: str) -> str:
    digest = hmac.new(get_gateway_settings().processor_api_key.encode(), text.encode(), "sha256")
    return f"ba_{digest.hexdigest()[:24]}"


def _check_api_key() -> None:
    if request.headers.get("Authorization") != f"Bearer {get_gateway_settings().processor_api_key}":
        abort(HTTPStatus.UNAUTHORIZED)
