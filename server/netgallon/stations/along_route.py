"""Finds the stations ahead on the way to a destination."""

from sqlalchemy import func

from netgallon.core.clock import get_utc_now
from netgallon.core.database import db
from netgallon.routing.geometry import Coordinate
from netgallon.routing.service import compute_route
from netgallon.routing.waypoints import truncate_route
from netgallon.stations.along_route_schemas import AlongRouteQuery, StationAhead, StationsAlongRoute
from netgallon.stations.detours import measure_stops
from netgallon.stations.models import FuelPrice, Station
from netgallon.stations.proximity import METERS_PER_MILE, USE_SPHEROID, build_distance_miles
from netgallon.stations.search import StationSelect, build_station_item, select_stations

LOOKAHEAD_MILES = 100
# On a longer route, a detour ends where it rejoins the route this far beyond the searched part.
REJOIN_MILES = 15
CORRIDOR_MILES = 2
MAX_DETOUR_MILES = 10
MAX_CANDIDATE_COUNT = 200


def list_stations_along_route(query: AlongRouteQuery) -> StationsAlongRoute:
    """Return the stations near the first LOOKAHEAD_MILES of the route, in driving order."""
    route = compute_route(query.origin, query.destination, query.vehicle)
    searched_shape = truncate_route(route, LOOKAHEAD_MILES).shape
    rejoin_point = truncate_route(route, LOOKAHEAD_MILES + REJOIN_MILES).shape[-1]
    now = get_utc_now()
    rows = db.session.execute(_select_corridor(searched_shape, query))
    candidates = [build_station_item(row, now) for row in rows]
    stops = measure_stops(candidates, query.origin, rejoin_point, query.vehicle)
    items = [
        StationAhead(
            **dict(candidate) | {"detour": stop.detour},
            miles_ahead=round(stop.miles_from_origin, 1),
        )
        for candidate, stop in zip(candidates, stops, strict=True)
        if stop and stop.detour.miles <= MAX_DETOUR_MILES
    ]
    return StationsAlongRoute(
        items=sorted(items, key=lambda item: item.miles_ahead),
        polyline=route.polyline,
        route_distance_miles=route.distance_miles,
        searched_miles=min(route.distance_miles, LOOKAHEAD_MILES),
    )


def _select_corridor(shape: list[Coordinate], query: AlongRouteQuery) -> StationSelect:
    """Select the cheapest stations beside `shape`, without those behind its first point."""
    points = ",".join(f"{point.lng} {point.lat}" for point in shape)
    line = func.ST_GeomFromText(f"LINESTRING({points})", 4326)
    corridor_meters = CORRIDOR_MILES * METERS_PER_MILE
    return (
        select_stations(query.fuel, query.amenities)
        .add_columns(build_distance_miles(query.origin).label("distance_miles"))
        .where(
            func.ST_DWithin(Station.location, func.geography(line), corridor_meters, USE_SPHEROID),
            func.ST_LineLocatePoint(line, func.geometry(Station.location)) > 0,
        )
        .order_by(FuelPrice.net.nulls_last(), Station.id)
        .limit(MAX_CANDIDATE_COUNT)
    )
