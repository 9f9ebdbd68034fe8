"""Ranks stations by the cost of the planned gallons plus the fuel burned on the detour."""

from decimal import Decimal

from sqlalchemy import func, select, union

from netgallon.core.clock import get_utc_now
from netgallon.core.database import db
from netgallon.core.money import round_to_cents
from netgallon.routing.engine import check_road_coverage
from netgallon.stations.detours import measure_stops
from netgallon.stations.schemas import Detour, StationItem, StationList, StationSearchQuery
from netgallon.stations.search import StationSelect, build_station_item, select_stations_near
from netgallon.stations.service import add_trip_distances

# Road distances are measured for this many stations beyond the page size, because the order by
# direct distance differs from the order by road.
SPARE_CANDIDATE_COUNT = 50
NEAREST_CANDIDATE_COUNT = 10
# The speed assumed for a detour outside the road data.
DIRECT_MILES_PER_HOUR = 30


def calculate_total_cost(
    net_price: Decimal, gallons: Decimal, detour_miles: float, mpg: Decimal
) -> Decimal:
    return round_to_cents(net_price * (gallons + Decimal(str(detour_miles)) / mpg))


def list_stations_by_total_cost(
    query: StationSearchQuery, gallons: Decimal, mpg: Decimal
) -> StationList:
    """Return the `query.limit` best stations. Those with no total cost come last."""
    rows = db.session.execute(_select_candidates(query, gallons, mpg)).all()
    now = get_utc_now()
    items = [build_station_item(row, now) for row in rows]
    for item, detour in zip(items, _measure_round_trips(items, query), strict=True):
        item.detour = detour
        if item.price and detour:
            item.total_cost = calculate_total_cost(item.price.net, gallons, detour.miles, mpg)
    _add_savings(items)
    best_items = sorted(items, key=_get_sort_key)[: query.limit]
    if query.origin:
        add_trip_distances(best_items, query.origin, query.vehicle)
    total_count = rows[0].total_count if rows else 0
    return StationList(items=best_items, next_cursor=None, total_count=total_count)


def _select_candidates(query: StationSearchQuery, gallons: Decimal, mpg: Decimal) -> StationSelect:
    """Select the stations with the lowest cost by direct distance, and the nearest priced ones."""
    matches = (
        select_stations_near(query.center, query.radius_miles, query.fuel, query.amenities)
        .add_columns(func.count().over().label("total_count"))
        .cte()
    )
    net, distance_miles = matches.c.net, matches.c.distance_miles
    lower_bound = net * (gallons + 2 * distance_miles / mpg)
    candidates = union(
        select(matches)
        .order_by(lower_bound.nulls_last(), distance_miles)
        .limit(query.limit + SPARE_CANDIDATE_COUNT),
        select(matches)
        .where(net.is_not(None))
        .order_by(distance_miles)
        .limit(NEAREST_CANDIDATE_COUNT),
    )
    return select(candidates.subquery())


def _measure_round_trips(
    items: list[StationItem], query: StationSearchQuery
) -> list[Detour | None]:
    (is_center_covered,) = check_road_coverage([query.center], None)
    if not is_center_covered:
        return [_estimate_direct_round_trip(item.distance_miles) for item in items]
    stops = measure_stops(items, query.center, query.center, query.vehicle)
    return [stop.detour if stop else None for stop in stops]


def _estimate_direct_round_trip(direct_miles: float) -> Detour:
    miles = 2 * direct_miles
    minutes = round(miles / DIRECT_MILES_PER_HOUR * 60)
    return Detour(miles=round(miles, 1), minutes=minutes, is_direct=True)


def _add_savings(items: list[StationItem]) -> None:
    """Compare each total cost with that of the priced station that has the shortest detour."""
    ranked = [
        (item.detour.miles, item.total_cost, item)
        for item in items
        if item.detour and item.total_cost is not None
    ]
    if not ranked:
        return
    _, nearest_cost, nearest_item = min(ranked, key=lambda entry: (entry[:2], entry[2].id))
    for _, total_cost, item in ranked:
        if item is not nearest_item:
            item.saving_against_nearest = nearest_cost - total_cost


def _get_sort_key(item: StationItem) -> tuple[object, ...]:
    return (
        item.total_cost is None,
        item.price is None,
        item.total_cost or 0,
        item.distance_miles,
        item.id,
    )
