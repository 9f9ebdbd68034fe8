"""Road distances between one location and many, from one matrix call."""

from dataclasses import dataclass
from itertools import chain, compress

from pydantic import BaseModel

from netgallon.routing.engine import build_location, call_valhalla, check_road_coverage
from netgallon.routing.geometry import Coordinate, measure_direct_miles
from netgallon.routing.service import find_route
from netgallon.routing.vehicle import Vehicle
from netgallon.routing.waypoints import truncate_route

# A matrix explores every road up to its farthest target, so its cost grows with the area.
# Targets beyond DISTANT_MILES share one route up to its last FINAL_APPROACH_MILES.
DISTANT_MILES = 120
FINAL_APPROACH_MILES = 80
MAX_ROUTE_ATTEMPT_COUNT = 3
# Below the service limit in valhalla_config, which one target would breach for all of them.
MAX_DIRECT_MILES = 450


@dataclass(frozen=True)
class RoadDistance:
    miles: float
    seconds: int


class _Matrix(BaseModel):
    durations: list[list[int | None]]
    distances: list[list[float | None]]


class _MatrixResponse(BaseModel):
    sources_to_targets: _Matrix


def measure_road_distances(
    origin: Coordinate, targets: list[Coordinate], vehicle: Vehicle
) -> list[RoadDistance | None]:
    """Return the drive to each target, or None where there is no route or no road data."""
    if not targets or min(measure_direct_miles(origin, end) for end in targets) <= DISTANT_MILES:
        return _measure_from_hub(origin, targets, vehicle, is_outbound=True)
    return _measure_distant_targets(origin, targets, vehicle)


def measure_return_distances(
    sources: list[Coordinate], destination: Coordinate, vehicle: Vehicle
) -> list[RoadDistance | None]:
    """Return the drive from each source, which one-way roads can make differ from the way out."""
    return _measure_from_hub(destination, sources, vehicle, is_outbound=False)


def _measure_distant_targets(
    origin: Coordinate, targets: list[Coordinate], vehicle: Vehicle
) -> list[RoadDistance | None]:
    covered_targets = compress(targets, check_road_coverage(targets, vehicle))
    nearest_first = sorted(covered_targets, key=lambda end: measure_direct_miles(origin, end))
    routes = (find_route(origin, end, vehicle) for end in nearest_first[:MAX_ROUTE_ATTEMPT_COUNT])
    route = next(filter(None, routes), None)
    if route is None:
        return [None] * len(targets)
    prefix = truncate_route(route, route.distance_miles - FINAL_APPROACH_MILES)
    return [
        distance
        and RoadDistance(prefix.miles + distance.miles, round(prefix.seconds) + distance.seconds)
        for distance in _measure_from_hub(prefix.shape[-1], targets, vehicle, is_outbound=True)
    ]


def _measure_from_hub(
    hub: Coordinate, coordinates: list[Coordinate], vehicle: Vehicle, *, is_outbound: bool
) -> list[RoadDistance | None]:
    # One location outside the road data would fail the whole matrix.
    is_hub_covered, *coverage = check_road_coverage([hub, *coordinates], vehicle)
    covered_coordinates = [
        coordinate
        for coordinate in compress(coordinates, coverage)
        if measure_direct_miles(hub, coordinate) <= MAX_DIRECT_MILES
    ]
    if not is_hub_covered or not covered_coordinates:
        return [None] * len(coordinates)
    hub_key, other_key = ("sources", "targets") if is_outbound else ("targets", "sources")
    request = {
        hub_key: [build_location(hub)],
        other_key: [build_location(coordinate) for coordinate in covered_coordinates],
        "verbose": False,
    }
    response_json = call_valhalla("matrix", vehicle, request)
    matrix = _MatrixResponse.model_validate_json(response_json).sources_to_targets
    cells = zip(
        covered_coordinates, chain(*matrix.distances), chain(*matrix.durations), strict=True
    )
    distances = {
        coordinate: RoadDistance(miles, seconds)
        for coordinate, miles, seconds in cells
        if miles is not None and seconds is not None
    }
    return [distances.get(coordinate) for coordinate in coordinates]
