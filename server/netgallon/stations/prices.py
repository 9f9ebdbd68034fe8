"""Price freshness and comparison."""

from datetime import datetime, timedelta

from sqlalchemy import select

from netgallon.core.database import db
from netgallon.core.fuels import Fuel
from netgallon.routing.geometry import Coordinate
from netgallon.stations.models import FuelPrice, Station
from netgallon.stations.proximity import build_distance_miles, build_radius_condition

PRICE_MAX_AGE = timedelta(hours=48)
COMPARISON_RADIUS_MILES = 5


def is_price_outdated(observed_at: datetime, now: datetime) -> bool:
    return now - observed_at > PRICE_MAX_AGE


def find_cheapest_nearby_price(station: Station, fuel: Fuel, at: datetime) -> FuelPrice | None:
    """Return the lowest price, not outdated at `at`, of the accepting stations near `station`.

    `station` is itself a candidate, and wins a tie.
    """
    center = Coordinate(station.lat, station.lng)
    return db.session.scalar(
        select(FuelPrice)
        .join(Station, Station.id == FuelPrice.station_id)
        .where(
            Station.accepts,
            build_radius_condition(center, COMPARISON_RADIUS_MILES),
            FuelPrice.fuel == fuel,
            FuelPrice.observed_at >= at - PRICE_MAX_AGE,
        )
        .order_by(FuelPrice.net, Station.id != station.id, build_distance_miles(center))
        .limit(1)
    )
