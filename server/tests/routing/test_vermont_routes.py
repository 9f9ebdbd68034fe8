import pytest

from netgallon.core.errors import InvalidInputError
from netgallon.routing.geometry import Coordinate, measure_direct_miles
from netgallon.routing.matrix import measure_road_distances
from netgallon.routing.service import compute_route
from netgallon.routing.vehicle import Truck
from tests.routing.vermont import BURLINGTON, ST_JOHNSBURY, STOWE

pytestmark = [pytest.mark.geodata, pytest.mark.usefixtures("vermont_roads")]


def test_route_from_stowe_to_st_johnsbury_has_the_reference_length():
    route = compute_route(STOWE, ST_JOHNSBURY, None)

    assert measure_direct_miles(STOWE, ST_JOHNSBURY) == pytest.approx(33.4, abs=0.1)
    assert route.distance_miles == pytest.approx(46.8, abs=0.1)


def test_burlington_is_outside_road_data():
    with pytest.raises(InvalidInputError) as error:
        compute_route(STOWE, BURLINGTON, None)

    assert error.value.code == "outside_road_data"


def test_matrix_agrees_with_the_route_and_skips_burlington():
    st_johnsbury, burlington = measure_road_distances(STOWE, [ST_JOHNSBURY, BURLINGTON], None)

    assert st_johnsbury.miles == pytest.approx(46.8, abs=0.1)
    assert burlington is None


@pytest.mark.parametrize(("vehicle", "expected_miles"), [(None, 0.19), (Truck(13.5, 80_000), 4.46)])
def test_truck_drives_around_a_covered_bridge(vehicle, expected_miles):
    route = compute_route(Coordinate(44.19, -72.8245), Coordinate(44.188, -72.8225), vehicle)

    assert route.distance_miles == pytest.approx(expected_miles, abs=0.02)
