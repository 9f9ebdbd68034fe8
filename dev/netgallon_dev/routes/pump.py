"""The cards and stations that the gateway's pump offers."""

from flask import Blueprint
from sqlalchemy import select

from netgallon.accounts.models import Fleet
from netgallon.cards.models import Card
from netgallon.core.database import db
from netgallon.core.fuels import Fuel
from netgallon.stations.models import FuelPrice, Station

MAX_STATION_COUNT = 200

blueprint = Blueprint("pump", __name__, url_prefix="/pump")


@blueprint.get("/cards")
def list_cards() -> list[dict[str, object]]:
    rows = db.session.execute(
        select(Card, Fleet.name)
        .join(Fleet)
        .where(Card.issuer_token.is_not(None))
        .order_by(Fleet.name, Card.created_at.desc())
    )
    return [
        {
            "token": card.issuer_token,
            "last4": card.last4,
            "status": card.status,
            "driverName": card.driver.name if card.driver else "Unassigned",
            "fleetName": fleet_name,
        }
        for card, fleet_name in rows
    ]


@blueprint.get("/stations")
def list_stations() -> list[dict[str, object]]:
    """List stations that have a price, the accepting ones first."""
    stations = db.session.scalars(
        select(Station)
        .join(FuelPrice)
        .where(FuelPrice.fuel == Fuel.DIESEL)
        .order_by(Station.accepts.desc(), Station.name, Station.external_id)
        .limit(MAX_STATION_COUNT)
    ).all()
    posted_prices: dict[object, dict[Fuel, object]] = {station.id: {} for station in stations}
    prices = select(FuelPrice).where(FuelPrice.station_id.in_(posted_prices))
    for price in db.session.scalars(prices):
        posted_prices[price.station_id][price.fuel] = price.posted
    return [
        {
            "id": station.external_id,
            "name": station.name,
            "address": station.address,
            "prices": posted_prices[station.id],
        }
        for station in stations
    ]
