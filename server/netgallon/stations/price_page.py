"""The SQL statement for one page of the Finder, ordered by net price."""

from collections.abc import Sequence
from functools import lru_cache

from sqlalchemy import BindParameter, Double, Integer, bindparam, func, select, tuple_

from netgallon.core.fuels import Fuel
from netgallon.stations.models import Amenity, Station
from netgallon.stations.proximity import build_distance_miles, build_radius_condition
from netgallon.stations.schemas import StationSearchQuery
from netgallon.stations.search import StationSelect, build_listing_condition, select_stations

# Above every NUMERIC(7, 3) price, so that a station with no price sorts last.
MISSING_PRICE_SORT_VALUE = 10_000
SORT_COLUMN_NAMES = ("sort_net", "distance_miles", "id")

_ROW_LIMIT = bindparam("row_limit", type_=Integer)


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
    page = _select_ranking(fuel, amenities, has_boundary).subquery()
    return (
        select_stations(fuel, amenities)
        .add_columns(page.c.sort_net, page.c.distance_miles, page.c.total_count)
        .join(page, page.c.id == Station.id)
        .order_by(*(page.c[name] for name in SORT_COLUMN_NAMES))
    )


def _select_ranking(fuel: Fuel, amenities: Sequence[Amenity], has_boundary: bool) -> StationSelect:
    """Select the page's sort columns and the total count, from the stations table alone."""
    center = (_bind_number("center_lat"), _bind_number("center_lng"))
    sort_net = func.coalesce(getattr(Station, f"{fuel}_net"), MISSING_PRICE_SORT_VALUE)
    matches = select(
        Station.id,
        sort_net.label("sort_net"),
        build_distance_miles(center).label("distance_miles"),
        func.count().over().label("total_count"),
    ).where(
        build_listing_condition(amenities),
        build_radius_condition(center, _bind_number("radius_miles")),
    )
    if not has_boundary:
        # PostgreSQL then computes the distance of these stations only.
        matches = matches.order_by(sort_net).fetch(_ROW_LIMIT, with_ties=True)
    candidates = matches.subquery()
    sort_key = [candidates.c[name] for name in SORT_COLUMN_NAMES]
    statement = select(candidates).order_by(*sort_key).limit(_ROW_LIMIT)
    if not has_boundary:
        return statement
    boundary = [bindparam(column.name, type_=column.type) for column in sort_key]
    return statement.where(tuple_(*sort_key) > tuple_(*boundary))


def _bind_number(name: str) -> BindParameter[float]:
    return bindparam(name, type_=Double[float]())
