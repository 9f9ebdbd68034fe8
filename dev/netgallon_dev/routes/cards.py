"""Active cards for browser tests, and open orders for the gateway's issuer page."""

from flask import Blueprint, request
from sqlalchemy import select

from netgallon.accounts.models import Fleet, Role, User
from netgallon.cards.models import Card, CardOrder, CardStatus
from netgallon.core.database import db
from netgallon_dev.card_factories import deliver_and_activate_card, order_card

blueprint = Blueprint("cards", __name__)


@blueprint.post("/cards")
def create_active_card() -> dict[str, object]:
    """The body has `fleetId`, and optionally `driverId` and the limit fields of a card order."""
    fields = request.get_json()
    fleet = db.session.get_one(Fleet, fields.pop("fleetId"))
    driver_id = fields.pop("driverId", None)
    driver = db.session.get_one(User, driver_id) if driver_id else None
    managers = select(User).where(User.fleet_id == fleet.id, User.role == Role.MANAGER)
    manager = db.session.scalars(managers.limit(1)).one()
    card = order_card(fleet, manager, driver, **fields)
    deliver_and_activate_card(fleet, manager, card)
    return {"id": card.id, "last4": card.last4, "issuerToken": card.issuer_token}


@blueprint.get("/card-orders")
def list_open_orders() -> list[dict[str, object]]:
    statement = (
        select(CardOrder)
        .join(CardOrder.card)
        .where(Card.status == CardStatus.ORDERED, Card.issuer_token.is_not(None))
        .order_by(CardOrder.created_at)
    )
    return [
        {
            "id": order.id,
            "shipName": order.ship_name,
            "shipAddress": order.ship_address,
            "status": order.status,
        }
        for order in db.session.scalars(statement)
    ]
