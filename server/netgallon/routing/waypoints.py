"""Positions along a computed route."""

from bisect import bisect_left
from dataclasses import dataclass

from netgallon.routing.geometry import Coordinate, decode_polyline, measure_cumulative_miles
from netgallon.routing.schemas import Route


@dataclass(frozen=True)
class RoutePrefix:
    """The part of a route from its origin to one of its shape points."""

    shape: list[Coordinate]
    miles: float
    seconds: float


def truncate_route(route: Route, miles: float) -> RoutePrefix:
    """Return the route up to its first shape point at least `miles` along, or all of it."""
    shape = decode_polyline(route.polyline)
    cumulative_miles = measure_cumulative_miles(shape)
    end_index = min(bisect_left(cumulative_miles, miles, lo=1), len(shape) - 1)
    seconds = 0.0
    for step in route.steps:
        begin_miles = cumulative_miles[step.begin_shape_index]
        step_miles = cumulative_miles[step.end_shape_index] - begin_miles
        driven_miles = min(step_miles, cumulative_miles[end_index] - begin_miles)
        if driven_miles > 0:
            seconds += step.duration_seconds * driven_miles / step_miles
    return RoutePrefix(shape[: end_index + 1], cumulative_miles[end_index], seconds)
