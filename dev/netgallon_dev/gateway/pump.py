"""A fuel pump that sends the issuer's purchase webhooks."""

import secrets
from dataclasses import dataclass, field
from datetime import UTC, datetime
from decimal import ROUND_DOWN, Decimal
from typing import Any

import httpx
from flask import Blueprint, flash, redirect, render_template, request, url_for
from pydantic import Field, ValidationError
from werkzeug import Response

from netgallon.core.fuels import Fuel
from netgallon.core.money import round_to_cents
from netgallon.core.schemas import InputModel
from netgallon_dev.gateway.context import (
    get_api_client,
    get_gateway_settings,
    get_state,
    post_webhook,
)

NOMINAL_AMOUNT = "1.00"
GALLON_PRECISION = Decimal("0.001")
# The price of a fuel that the station does not list.
UNLISTED_PPG = "3.599"

blueprint = Blueprint("pump", __name__, url_prefix="/pump")


class FuelOrder(InputModel):
    """What a person enters at the pump. The station and the price default to listed ones."""

    card_token: str
    station_id: str | None = None
    fuel: Fuel = Fuel.DIESEL
    gallons: Decimal = Field(default=Decimal(15), gt=0, le=1000, decimal_places=3)
    ppg: Decimal | None = Field(default=None, gt=0, le=100, decimal_places=3)
    odometer: int | None = Field(default=None, ge=0)
    is_hold_only: bool = False
    skips_authorization: bool = False


@dataclass
class PumpPurchase:
    id: str
    order: FuelOrder
    station: dict[str, Any]
    ppg: Decimal
    gallons: Decimal
    # One of new, held, declined, captured, reversed and refunded.
    state: str = "new"
    decision: dict[str, Any] = field(default_factory=dict)

    @property
    def amount(self) -> Decimal:
        return round_to_cents(self.gallons * self.ppg)


@dataclass
class PumpHistory:
    purchases: dict[str, PumpPurchase] = field(default_factory=dict)


def _send_event(path: str, purchase: PumpPurchase, **fields: object) -> httpx.Response:
    payload = {
        "eventId": f"evt_{secrets.token_hex(12)}",
        "purchaseId": purchase.id,
        "cardToken": purchase.order.card_token,
        "stationId": purchase.station["id"],
        "stationName": purchase.station["name"],
        **fields,
    }
    secret = get_gateway_settings().issuer_webhook_secret
    return post_webhook(f"/issuer/{path}", payload, secret).raise_for_status()


def _authorize_purchase(purchase: PumpPurchase) -> None:
    purchase.decision = _send_event("authorizations", purchase, amount=NOMINAL_AMOUNT).json()
    purchase.state = "held" if purchase.decision["isApproved"] else "declined"
    approved_gallons = Decimal(purchase.decision["approvedAmount"]) / purchase.ppg
    purchase.gallons = min(
        purchase.gallons, approved_gallons.quantize(GALLON_PRECISION, ROUND_DOWN)
    )


def _capture_purchase(purchase: PumpPurchase) -> None:
    _send_event(
        "captures",
        purchase,
        fuel=purchase.order.fuel,
        gallons=purchase.gallons,
        ppg=purchase.ppg,
        odometer=purchase.order.odometer,
        occurredAt=datetime.now(UTC).isoformat(),
    )
    purchase.state = "captured"


def _reverse_purchase(purchase: PumpPurchase) -> None:
    _send_event("reversals", purchase)
    purchase.state = "reversed"


def _refund_purchase(purchase: PumpPurchase) -> None:
    _send_event("refunds", purchase, refundId=f"refund_{purchase.id}", amount=purchase.amount)
    purchase.state = "refunded"


ACTIONS = {"capture": _capture_purchase, "reverse": _reverse_purchase, "refund": _refund_purchase}


def _fetch_list(name: str) -> list[dict[str, Any]]:
    return list(get_api_client().get(f"/dev/pump/{name}").raise_for_status().json())


def _buy_fuel(order: FuelOrder) -> PumpPurchase:
    unlisted_station: dict[str, Any] = {"id": order.station_id, "name": None, "prices": {}}
    stations = (item for item in _fetch_list("stations") if order.station_id in (None, item["id"]))
    station = next(stations, unlisted_station)
    ppg = order.ppg or Decimal(station["prices"].get(order.fuel, UNLISTED_PPG))
    purchase = PumpPurchase(f"pur_{secrets.token_hex(12)}", order, station, ppg, order.gallons)
    if not order.skips_authorization:
        _authorize_purchase(purchase)
    if order.skips_authorization or (purchase.state == "held" and not order.is_hold_only):
        _capture_purchase(purchase)
    get_state(PumpHistory).purchases[purchase.id] = purchase
    return purchase


@blueprint.get("/")
def show_page() -> str:
    purchases = list(reversed(get_state(PumpHistory).purchases.values()))
    return render_template(
        "pump.html",
        cards=_fetch_list("cards"),
        stations=_fetch_list("stations"),
        fuels=list(Fuel),
        purchases=purchases,
        last_order=purchases[0].order if purchases else None,
    )


@blueprint.post("/")
def submit_form() -> Response:
    try:
        order = FuelOrder.model_validate({key: text for key, text in request.form.items() if text})
    except ValidationError as error:
        first_error = error.errors()[0]
        flash(f"{first_error['loc'][0]}: {first_error['msg']}")
    else:
        _buy_fuel(order)
    return redirect(url_for(".show_page"))


@blueprint.post("/purchases")
def create_purchase() -> dict[str, object]:
    purchase = _buy_fuel(FuelOrder.model_validate(request.get_json()))
    return {**purchase.decision, "purchaseId": purchase.id, "stationName": purchase.station["name"]}


@blueprint.post("/purchases/<purchase_id>/<any(capture, reverse, refund):action>")
def apply_action(purchase_id: str, action: str) -> Response:
    if purchase := get_state(PumpHistory).purchases.get(purchase_id):
        ACTIONS[action](purchase)
    return redirect(url_for(".show_page"))
