"""Fake of the card issuer's order API, as docs/issuer-cards.md describes it."""

from dataclasses import dataclass, field
from datetime import UTC, datetime
from http import HTTPStatus
from uuid import UUID, uuid4

import httpx
from flask import Blueprint, abort, flash, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue

from netgallon_dev.gateway.context import (
    get_api_client,
    get_gateway_settings,
    get_state,
    post_webhook,
)

CARRIER = "USPS"
# An order whose address contains this word is rejected.
REJECTED_ADDRESS_WORD = "undeliverable"

blueprint = Blueprint("issuer", __name__, url_prefix="/issuer")


@dataclass
class Order:
    id: UUID
    ship_name: str
    ship_address: str
    status: str = "requested"


@dataclass
class IssuerState:
    orders: dict[UUID, Order] = field(default_factory=dict)


def derive_card_identifiers(order_id: UUID) -> dict[str, str]:
    """Derive them from the order, so that they survive a restart and match the seed's."""
    return {"cardToken": f"card_{order_id.hex}", "last4": f"{order_id.int % 10_000:04d}"}


def build_card_event(order_id: UUID, status: str) -> dict[str, str]:
    return {
        "id": f"evt_{uuid4().hex}",
        "type": f"card.{status}",
        "orderId": str(order_id),
        "occurredAt": datetime.now(UTC).isoformat(),
        "carrier": CARRIER,
        "trackingNumber": f"9400{order_id.int % 10**14:014d}",
        **derive_card_identifiers(order_id),
    }


@blueprint.post("/card-orders")
def accept_order() -> ResponseReturnValue:
    _check_api_request()
    body = request.get_json()
    if REJECTED_ADDRESS_WORD in body["shipAddress"].lower():
        return {"reason": "The carrier can't deliver to that address."}, 422
    order = Order(UUID(body["orderId"]), body["shipName"], body["shipAddress"])
    get_state(IssuerState).orders.setdefault(order.id, order)
    return derive_card_identifiers(order.id), HTTPStatus.CREATED


@blueprint.post("/card-orders/<uuid:order_id>/cancel")
def cancel_order(order_id: UUID) -> ResponseReturnValue:
    _check_api_request()
    _get_order(order_id).status = "cancelled"
    return "", HTTPStatus.NO_CONTENT


@blueprint.get("/")
def show_page() -> str:
    _load_open_orders()
    orders = reversed(get_state(IssuerState).orders.values())
    rows = [(order, derive_card_identifiers(order.id)["last4"]) for order in orders]
    return render_template("issuer.html", rows=rows)


@blueprint.post("/orders/<uuid:order_id>/<any(shipped, delivered):status>")
def advance_order(order_id: UUID, status: str) -> ResponseReturnValue:
    order = _get_order(order_id)
    secret = get_gateway_settings().issuer_webhook_secret
    response = post_webhook("/issuer/card-events", build_card_event(order_id, status), secret)
    if response.is_success:
        order.status = status
        flash(f"The card for {order.ship_name} was {status}.")
    else:
        flash(f"The API answered {response.status_code}: {response.text}")
    return redirect(url_for(".show_page"))


def _load_open_orders() -> None:
    """Add the orders that were seeded, or placed before the gateway last started."""
    try:
        items = get_api_client().get("/dev/card-orders").raise_for_status().json()
    except httpx.HTTPError as error:
        flash(f"Earlier orders could not be loaded: {error}")
        return
    for item in items:
        order = Order(UUID(item["id"]), item["shipName"], item["shipAddress"], item["status"])
        get_state(IssuerState).orders.setdefault(order.id, order)


def _get_order(order_id: UUID) -> Order:
    return get_state(IssuerState).orders.get(order_id) or abort(HTTPStatus.NOT_FOUND)


def _check_api_request() -> None:
    if request.headers.get("Authorization") != f"Bearer {get_gateway_settings().issuer_api_key}":
        abort(HTTPStatus.UNAUTHORIZED)
    if not request.headers.get("Idempotency-Key"):
        abort(HTTPStatus.BAD_REQUEST)
