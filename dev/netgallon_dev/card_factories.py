"""Takes cards through ordering, delivery and activation, with no issuer running."""

import uuid
from typing import Any

from netgallon.accounts.models import Fleet, User
from netgallon.cards import fulfillment, orders, service
from netgallon.cards.models import Card
from netgallon.cards.schemas import IssuerCardEvent, NewCardRequest
from netgallon.core.idempotency import Idempotency
from netgallon_dev.gateway.issuer import build_card_event

SHIP_ADDRESS = "400 Depot Street\nAlder Falls, IA 50901"


def create_idempotency() -> Idempotency:
    return Idempotency(key=str(uuid.uuid4()), fingerprint="")


def order_card(fleet: Fleet, manager: User, driver: User | None, **fields: Any) -> Card:
    """Order a card with the fleet's default limits, except for the camelCase `fields`."""
    defaults = {
        "driverId": driver.id if driver else None,
        "shipName": (driver or manager).name,
        "shipAddress": SHIP_ADDRESS,
        "perTxnLimit": fleet.default_per_txn,
        "dailyLimit": fleet.default_daily,
        "monthlyLimit": fleet.default_monthly,
        "allowedFuels": fleet.allowed_fuels,
    }
    request = NewCardRequest.model_validate(defaults | fields)
    return orders.order_card(fleet, manager, request, create_idempotency())


def advance_order(card: Card, status: str) -> None:
    """Apply the issuer's event for `status`, which is "shipped" or "delivered"."""
    if card.order is None:
        raise ValueError(f"card_id={card.id} has no order")
    event = IssuerCardEvent.model_validate(build_card_event(card.order.id, status))
    fulfillment.process_card_event(event)


def deliver_and_activate_card(fleet: Fleet, manager: User, card: Card) -> None:
    advance_order(card, "shipped")
    advance_order(card, "delivered")
    service.activate_card(fleet, manager, card.id)
