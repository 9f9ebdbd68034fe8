"""The SQL statements of the station search."""

from collections.abc import Sequence
from datetime import datetime
from functools import lru_cache
from typing import Any

from sqlalchemy import (
    BindParameter,
    Double,
    Row,
    Select,
    and_,
    bindparam,
    cast,
    func,
    select,
    tuple_,
)

from netgallon.core.fuels import Fuel
from netgallon.stations.hours import is_station_open
from netgallon.stations.models import Amenity, FuelPrice, Station
from netgallon.stations.prices import is_price_outdated
from netgallon.stations.proximity import (
    Center,
    Number,
    build_distance_miles,
    build_radius_condition,
)
from netgallon.stations.schemas import StationItem, StationSearchQuery

type StationSelect = Select[*tuple[Any, ...]]
type StationRow = Row[*tuple[Any, ...]]

# Above every NUMERIC(7, 3) price, so that a station with no price sorts last.
MISSING_PRICE_SORT_VALUE = 10_000
SORT_COLUMN_NAMES = ("sort_net", "distance_miles", "id")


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
    center: Center, radius_miles: Number, fuel: Fuel, amenities: Sequence[Amenity]
) -> StationSelect:
    return (
        select_stations(fuel, amenities)
        .add_columns(build_distance_miles(center).label("distance_miles"))
        .where(build_radius_condition(center, radius_miles))
    )


def prepare_price_page(
    query: StationSearchQuery, boundary: Sequence[object] = ()
) -> tuple[StationSelect, dict[str, object]]:
    """Return the statement and parameters for up to `query.limit + 1` rows after `boundary`.

    `boundary` is empty, or holds a row's values of SORT_COLUMN_NAMES.
    """
    statement = _select_price_page(query.fuel, tuple(query.amenities), bool(boundary))
    return statement, {
        "center_lat": query.lat,
        "center_lng": query.lng,
        "radius_miles": query.radius_miles,
        "row_limit": query.limit + 1,
        **dict(zip(SORT_COLUMN_NAMES, boundary, strict=False)),
    }


# Building this statement takes longer than PostgreSQL takes to run it for a 10 mi radius.
@lru_cache(maxsize=256)
def _select_price_page(
    fuel: Fuel, amenities: tuple[Amenity, ...], has_boundary: bool
) -> StationSelect:
    center = (_bind_number("center_lat"), _bind_number("center_lng"))
    matches = (
        select_stations_near(center, _bind_number("radius_miles"), fuel, amenities)
        .add_columns(
            cast(func.coalesce(FuelPrice.net, MISSING_PRICE_SORT_VALUE), Double).label("sort_net"),
            func.count().over().label("total_count"),
        )
        .subquery()
    )
    sort_key = [matches.c[name] for name in SORT_COLUMN_NAMES]
    statement = select(matches).order_by(*sort_key).limit(bindparam("row_limit"))
    if not has_boundary:
        return statement
    boundary = [bindparam(column.name, type_=column.type) for column in sort_key]
    return statement.where(tuple_(*sort_key) > tuple_(*boundary))


def _bind_number(name: str) -> BindParameter[float]:
    return bindparam(name, type_=Double[float]())


def build_station_item(row: StationRow, now: datetime) -> StationItem:
    """`row` starts with the columns of `select_stations`, and has `distance_miles`."""
    # Unpacking is several times faster than reading each column by name.
    station_id, name, address, lat, lng, amenities, hours, time_zone, *price_columns = row
    posted, discount, net, observed_at, *_ = price_columns
    price = net and {
        "posted": posted,
        "discount": discount,
        "net": net,
        "observedAt": observed_at,
        "isOutdated": is_price_outdated(observed_at, now),
    }
    return StationItem.model_validate(
        {
            "id": station_id,
            "name": name,
            "address": address,
            "lat": lat,
            "lng": lng,
            "amenities": amenities,
            "distanceMiles": round(row.distance_miles, 2),
            "isOpen": is_station_open(hours, time_zone, now),
            "price": price,
        }
    )
