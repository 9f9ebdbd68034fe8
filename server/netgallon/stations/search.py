"""The SQL that every station search shares, and the items that its rows become."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any

from sqlalchemy import ColumnElement, Row, Select, and_, select, true

from netgallon.core.fuels import Fuel
from netgallon.routing.geometry import Coordinate
from netgallon.stations.hours import is_station_open
from netgallon.stations.models import Amenity, FuelPrice, Station
from netgallon.stations.prices import is_price_outdated
from netgallon.stations.proximity import build_distance_miles, build_radius_condition
from netgallon.stations.schemas import StationItem

type StationSelect = Select[*tuple[Any, ...]]
type StationRow = Row[*tuple[Any, ...]]


def select_stations(fuel: Fuel, amenities: Sequence[Amenity]) -> StationSelect:
    """Select the listed stations, with their price of `fuel`."""
    return (
        select(
            Station.id,
            Station.name,
            Station.display_address,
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
        .where(build_listing_condition(amenities))
    )


def build_listing_condition(amenities: Sequence[Amenity]) -> ColumnElement[bool]:
    """A station is listed when it accepts the card and has all of `amenities`."""
    return and_(Station.accepts, Station.amenities.contains(amenities) if amenities else true())


def select_stations_near(
    center: Coordinate, radius_miles: float, fuel: Fuel, amenities: Sequence[Amenity]
) -> StationSelect:
    return (
        select_stations(fuel, amenities)
        .add_columns(build_distance_miles(center).label("distance_miles"))
        .where(build_radius_condition(center, radius_miles))
    )


def build_station_item(row: StationRow, now: datetime) -> StationItem:
    """`row` starts with the columns of `select_stations`, and has `distance_miles`."""
    # Unpacking is several times faster than reading each column by name.
    station_id, name, address, lat, lng, amenities, hours, time_zone, *price_columns = row
    posted, discount, net, observed_at, *_ = price_columns
    price = None
    if net is not None:
        price = {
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
