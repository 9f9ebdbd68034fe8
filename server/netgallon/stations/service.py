"""Station search and detail."""

import uuid
from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import select

from netgallon.core.clock import get_utc_now
from netgallon.core.database import db
from netgallon.core.errors import NotFoundError
from netgallon.core.fuels import Fuel
from netgallon.core.paging import decode_cursor, encode_cursor
from netgallon.routing.geometry import Coordinate, measure_direct_miles
from netgallon.routing.matrix import measure_road_distances
from netgallon.routing.vehicle import Vehicle
from netgallon.stations.hours import get_open_status
from netgallon.stations.models import FuelPrice, Station
from netgallon.stations.price_page import SORT_COLUMN_NAMES, prepare_price_page
from netgallon.stations.prices import is_price_outdated
from netgallon.stations.schemas import (
    StationDetail,
    StationItem,
    StationList,
    StationOpenStatus,
    StationPrice,
    StationSearchQuery,
    TripDistance,
)
from netgallon.stations.search import build_station_item


def list_stations(query: StationSearchQuery) -> StationList:
    """Return one page of the stations around `query.center`, cheapest first."""
    boundary = decode_cursor(query.cursor, (float, float, uuid.UUID)) if query.cursor else ()
    # The rows hold no ORM objects, so the session's loading step would only add time.
    rows = db.session.connection().execute(*prepare_price_page(query, boundary)).all()
    now = get_utc_now()
    items = [build_station_item(row, now) for row in rows[: query.limit]]
    if query.origin:
        add_trip_distances(items, query.origin, query.vehicle)
    next_cursor = None
    if len(rows) > query.limit:
        last_row = rows[query.limit - 1]
        next_cursor = encode_cursor([getattr(last_row, name) for name in SORT_COLUMN_NAMES])
    return StationList(
        items=items, next_cursor=next_cursor, total_count=rows[0].total_count if rows else 0
    )


def add_trip_distances(items: Sequence[StationItem], origin: Coordinate, vehicle: Vehicle) -> None:
    """Set each item's `trip_distance` from `origin`, with one matrix call."""
    targets = [Coordinate(item.lat, item.lng) for item in items]
    road_distances = measure_road_distances(origin, targets, vehicle)
    for item, target, road in zip(items, targets, road_distances, strict=True):
        item.trip_distance = TripDistance(
            miles=round(road.miles if road else measure_direct_miles(origin, target), 2),
            duration_seconds=road.seconds if road else None,
            is_direct=road is None,
        )


def get_station(station_id: uuid.UUID, *, for_update: bool = False) -> Station:
    """`for_update` locks the row without blocking inserts of rows that reference it."""
    lock = {"key_share": True} if for_update else None
    station = db.session.get(Station, station_id, with_for_update=lock)
    if station is None:
        raise NotFoundError(
            f"station_id={station_id} does not exist", reason="This station is no longer listed."
        )
    return station


def get_station_detail(station_id: uuid.UUID) -> StationDetail:
    station = get_station(station_id)
    now = get_utc_now()
    open_status = get_open_status(station.hours, station.time_zone, now)
    prices = db.session.scalars(select(FuelPrice).where(FuelPrice.station_id == station.id))
    prices_by_fuel = {price.fuel: _build_station_price(price, now) for price in prices}
    return StationDetail(
        id=station.id,
        name=station.name,
        address=station.display_address,
        lat=station.lat,
        lng=station.lng,
        amenities=station.amenities,
        accepts=station.accepts,
        time_zone=station.time_zone,
        hours=station.hours,
        open_status=StationOpenStatus.model_validate(open_status) if open_status else None,
        is_flagged=station.flagged_at is not None,
        prices=[prices_by_fuel[fuel] for fuel in Fuel if fuel in prices_by_fuel],
    )


def _build_station_price(price: FuelPrice, now: datetime) -> StationPrice:
    return StationPrice(
        fuel=price.fuel,
        posted=price.posted,
        discount=price.discount,
        net=price.net,
        observed_at=price.observed_at,
        is_outdated=is_price_outdated(price.observed_at, now),
    )
