from concurrent.futures import ThreadPoolExecutor

import pytest

from netgallon.routing.engine import ACTOR_COUNT
from netgallon.routing.geometry import Coordinate
from netgallon.routing.matrix import measure_return_distances, measure_road_distances
from netgallon.routing.service import compute_route
from netgallon.routing.vehicle import Truck
from tests.routing.road_network import (
    ISLAND_ROAD,
    LOW_DEAD_END_MILE,
    ONE_WAY_MILE,
    OUTSIDE_ROAD_DATA,
    locate_point,
)

pytestmark = pytest.mark.usefixtures("road_network")

ORIGIN = locate_point(0.5)


def round_miles(distances):
    return [distance and round(distance.miles, 1) for distance in distances]


def test_distances_follow_the_order_of_the_targets():
    targets = [locate_point(10.5), ORIGIN, locate_point(ONE_WAY_MILE, 0.5), locate_point(10.5)]

    assert round_miles(measure_road_distances(ORIGIN, targets, None)) == [10, 0, 2, 10]


@pytest.mark.parametrize("target", [OUTSIDE_ROAD_DATA, ISLAND_ROAD, Coordinate(-33.9, 151.2)])
def test_target_without_route_does_not_affect_the_others(target):
    distances = measure_road_distances(ORIGIN, [target, locate_point(1.5)], None)

    assert round_miles(distances) == [None, 1]


def test_origin_outside_road_data_has_no_distances():
    assert measure_road_distances(OUTSIDE_ROAD_DATA, [ORIGIN], None) == [None]


def test_no_targets_give_no_distances():
    assert measure_road_distances(ORIGIN, [], None) == []


def test_target_behind_low_bridge_is_unreachable_for_a_truck_only():
    targets = [locate_point(LOW_DEAD_END_MILE, 1.8)]

    assert round_miles(measure_road_distances(ORIGIN, targets, None)) == [23.3]
    assert measure_road_distances(ORIGIN, targets, Truck(13.5, 80_000)) == [None]


def test_return_distance_follows_one_way_streets():
    west, east = locate_point(ONE_WAY_MILE + 0.25, 1), locate_point(ONE_WAY_MILE + 0.75, 1)

    assert round_miles(measure_road_distances(west, [east], None)) == [0.5]
    assert round_miles(measure_return_distances([east], west, None)) == [3.5]


def test_distant_targets_agree_with_their_routes():
    targets = [locate_point(290.5), locate_point(270.5)]

    *distances, outside = measure_road_distances(ORIGIN, [*targets, locate_point(280, 9)], None)

    assert outside is None
    for distance, target in zip(distances, targets, strict=True):
        route = compute_route(ORIGIN, target, None)
        assert distance.miles == pytest.approx(route.distance_miles, rel=0.005)
        assert distance.seconds == pytest.approx(route.duration_seconds, rel=0.01)


def test_concurrent_callers_get_their_own_results(app):
    def measure_miles(mile):
        with app.app_context():
            return round_miles(measure_road_distances(ORIGIN, [locate_point(mile + 0.5)], None))

    with ThreadPoolExecutor(ACTOR_COUNT * 3) as executor:
        results = list(executor.map(measure_miles, range(40)))

    assert results == [[mile] for mile in range(40)]
