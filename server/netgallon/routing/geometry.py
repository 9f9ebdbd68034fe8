"""Coordinates, direct distance and encoded polylines."""

from itertools import accumulate, pairwise
from math import asin, cos, radians, sin, sqrt
from typing import NamedTuple

from valhalla.midgard.utils import decode_polyline as decode_longitude_first

EARTH_RADIUS_MILES = 3958.7613


class Coordinate(NamedTuple):
    lat: float
    lng: float


def measure_direct_miles(start: Coordinate, end: Coordinate) -> float:
    """Return the great-circle distance."""
    haversine = (
        sin(radians(end.lat - start.lat) / 2) ** 2
        + cos(radians(start.lat))
        * cos(radians(end.lat))
        * sin(radians(end.lng - start.lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_MILES * asin(sqrt(haversine))


def measure_cumulative_miles(shape: list[Coordinate]) -> list[float]:
    """Return the distance along `shape` from its first coordinate to each coordinate."""
    segment_miles = (measure_direct_miles(start, end) for start, end in pairwise(shape))
    return list(accumulate(segment_miles, initial=0.0))


def decode_polyline(polyline: str) -> list[Coordinate]:
    """Decode a polyline of precision 6."""
    return [Coordinate(lat, lng) for lng, lat in decode_longitude_first(polyline)]
