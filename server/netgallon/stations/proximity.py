"""PostGIS expressions for a station's direct distance from a coordinate, on a sphere."""

from sqlalchemy import ColumnElement, Double, false, func

from netgallon.routing.geometry import Coordinate
from netgallon.stations.models import Station

METERS_PER_MILE = 1609.344
USE_SPHEROID = false()


def build_radius_condition(center: Coordinate, radius_miles: float) -> ColumnElement[bool]:
    radius_meters = radius_miles * METERS_PER_MILE
    return func.ST_DWithin(Station.location, _build_point(center), radius_meters, USE_SPHEROID)


def build_distance_miles(center: Coordinate) -> ColumnElement[float]:
    meters = func.ST_Distance(Station.location, _build_point(center), USE_SPHEROID, type_=Double)
    return meters / METERS_PER_MILE


def _build_point(center: Coordinate) -> ColumnElement[object]:
    return func.geography(func.ST_Point(center.lng, center.lat, 4326))
