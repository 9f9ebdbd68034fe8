"""PostGIS expressions for a station's direct distance from a coordinate, on a sphere."""

from sqlalchemy import BindParameter, ColumnElement, Double, false, func

from netgallon.stations.models import Station

METERS_PER_MILE = 1609.344
USE_SPHEROID = false()

# A value, or a parameter of a statement that is built once and executed with many values.
type Number = float | BindParameter[float]
# A latitude and a longitude.
type Center = tuple[Number, Number]


def build_radius_condition(center: Center, radius_miles: Number) -> ColumnElement[bool]:
    radius_meters = radius_miles * METERS_PER_MILE
    return func.ST_DWithin(Station.location, _build_point(center), radius_meters, USE_SPHEROID)


def build_distance_miles(center: Center) -> ColumnElement[float]:
    meters = func.ST_Distance(Station.location, _build_point(center), USE_SPHEROID, type_=Double)
    return meters / METERS_PER_MILE


def _build_point(center: Center) -> ColumnElement[object]:
    lat, lng = center
    return func.geography(func.ST_Point(lng, lat, 4326))
