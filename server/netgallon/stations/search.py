"""The SQL statements of the station search."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any

from sqlalchemy import Double, Row, Select, and_, cast, func, select, tuple_

from netgallon.core.fuels import Fuel
from netgallon.routing.geometry import Coordinate
from netgallon.stations.hours import is_station_open
from netgallon.stations.models import Amenity, FuelPrice, Station
from netgallon.stations.prices import is_price_outdated
from netgallon.stations.proximity import build_distance_miles, build_radius_condition
from netgallon.stations.schemas import Price, StationItem, StationSearchQuery

type StationSelect = Select[*tuple[Any, ...]]
type StationRow = Row[*tuple[Any, ...]]

# Above every NUMERIC(7, 3) price, so that a station with no price sorts last.
MISSING_PRICE_SORT_VALUE = 10_000


def select_stations(fuel: Fuel, amenities: Sequence[Amenity]) -> StationSelect:
    """Select the accepting stations that have all of `amenities`, with their price of `fuel`."""
    statement = (
        select(
            Station.id,
            Station.name,
            Station.address,
            Station.lat,
            Station.lng,
            Station.amenities,
            Station.hours,
            Station.time_zone,
            FuelPrice.posted,
            FuelPrice.discount,
            FuelPrice.net,
            FuelPrice.observed_at,
        )
        .outerjoin(FuelPrice, and_(FuelPrice.station_id == Station.id, FuelPrice.fuel == fuel))
        .where(Station.accepts)
    )
    return statement.where(Station.amenities.contains(amenities)) if amenities else statement


def select_stations_near(
    center: Coordinate, radius_miles: float, fuel: Fuel, amenities: Sequence[Amenity]
) -> StationSelect:
    return (
        select_stations(fuel, amenities)
        .add_columns(build_distance_miles(center).label("distance_miles"))
        .where(build_radius_condition(center, radius_miles))
    )


def select_price_page(
    query: StationSearchQuery, boundary: tuple[object, ...] | None
) -> StationSelect:
    """Select up to `query.limit + 1` rows after `boundary`, by net price and then distance."""
    matches = (
        select_stations_near(query.center, query.radius_miles, query.fuel, query.amenities)
        .add_columns(
            cast(func.coalesce(FuelPrice.net, MISSING_PRICE_SORT_VALUE), Double).label("sort_net"),
            func.count().over().label("total_count"),
        )
        .subquery()
    )
    sort_key = (matches.c.sort_net, matches.c.distance_miles, matches.c.id)
    statement = select(matches).order_by(*sort_key).limit(query.limit + 1)
    return statement.where(tuple_(*sort_key) > boundary) if boundary else statement


def build_station_item(row: StationRow, now: datetime) -> StationItem:
    return StationItem(
        id=row.id,
        name=row.name,
        address=row.address,
        lat=row.lat,
        lng=row.lng,
        amenities=row.amenities,
        distance_miles=round(row.distance_miles, 2),
        is_open=is_station_open(row.hours, row.time_zone, now),
        price=None if row.net is None else _build_price(row, now),
    )


def _build_price(row: StationRow, now: datetime) -> Price:
    return Price(
        posted=row.posted,
        discount=row.discount,
        net=row.net,
        observed_at=row.observed_at,
        is_outdated=is_price_outdated(row.observed_at, now),
    )
