from itertools import pairwise

import pytest

from netgallon.routing.geometry import Coordinate, decode_polyline, measure_direct_miles
from tests.routing.road_network import (
    EXACT_CLEARANCE_MILE,
    ISLAND_ROAD,
    LOW_BRIDGE_MILE,
    LOW_DEAD_END_MILE,
    NO_LEFT_TURN_MILE,
    ONE_WAY_MILE,
    OUTSIDE_ROAD_DATA,
    POUND_LIMIT_MILE,
    SHORT_TON_LIMIT_MILE,
    TRUCK,
    build_trip_query,
    locate_point,
)

pytestmark = pytest.mark.usefixtures("road_network")

BRIDGE_MILES = pytest.approx(1.6, abs=0.02)
BYPASS_MILES = pytest.approx(4.4, abs=0.02)


@pytest.fixture
def request_route(driver_client):
    def send_request(origin, destination, **parameters):
        query = build_trip_query(origin, destination, **parameters)
        return driver_client.get("/route", query_string=query)

    return send_request


@pytest.fixture
def measure_crossing_miles(request_route):
    def measure_miles(mile, **vehicle):
        response = request_route(locate_point(mile, 0.2), locate_point(mile, 1.8), **vehicle)
        return response.json["distanceMiles"]

    return measure_miles


def test_steps_name_each_maneuver(request_route):
    route = request_route(locate_point(0.5), locate_point(ONE_WAY_MILE, 0.5)).json

    assert [(step["maneuver"], step["instruction"]) for step in route["steps"]] == [
        ("depart", "Drive east on Long Highway"),
        ("left", "Turn left onto West Street"),
        ("arrive", "You have arrived at your destination"),
    ]


def test_step_has_a_spoken_alert(request_route):
    route = request_route(locate_point(0.5), locate_point(ONE_WAY_MILE, 0.5)).json

    assert route["steps"][1]["spokenAlert"] == "Turn left onto West Street."


def test_steps_partition_the_polyline(request_route):
    destination = locate_point(ONE_WAY_MILE + 0.5, 1)
    route = request_route(locate_point(0.5), destination).json

    shape = decode_polyline(route["polyline"])
    steps = route["steps"]
    assert steps[0]["beginShapeIndex"] == 0
    assert all(step["endShapeIndex"] == after["beginShapeIndex"] for step, after in pairwise(steps))
    assert measure_direct_miles(shape[steps[-1]["endShapeIndex"]], destination) < 0.01


def test_one_way_street_is_driven_in_its_direction_only(request_route):
    west, east = locate_point(ONE_WAY_MILE + 0.25, 1), locate_point(ONE_WAY_MILE + 0.75, 1)

    assert request_route(west, east).json["distanceMiles"] == pytest.approx(0.5, abs=0.01)
    assert request_route(east, west).json["distanceMiles"] == pytest.approx(3.5, abs=0.01)


def test_prohibited_left_turn_is_avoided(request_route):
    origin = locate_point(NO_LEFT_TURN_MILE - 0.5)
    route = request_route(origin, locate_point(NO_LEFT_TURN_MILE, 0.5)).json

    assert route["steps"][1]["instruction"] == "Turn left onto Loop Lane"


def test_car_passes_under_low_bridge(measure_crossing_miles):
    assert measure_crossing_miles(LOW_BRIDGE_MILE) == BRIDGE_MILES


def test_truck_avoids_low_bridge(measure_crossing_miles):
    assert measure_crossing_miles(LOW_BRIDGE_MILE, **TRUCK) == BYPASS_MILES


@pytest.mark.parametrize(
    ("height_inches", "expected_miles"), [(162, BRIDGE_MILES), (163, BYPASS_MILES)]
)
def test_clearance_is_exact_to_the_inch(measure_crossing_miles, height_inches, expected_miles):
    truck = {**TRUCK, "heightFeet": height_inches / 12}

    assert measure_crossing_miles(EXACT_CLEARANCE_MILE, **truck) == expected_miles


@pytest.mark.parametrize("mile", [SHORT_TON_LIMIT_MILE, POUND_LIMIT_MILE])
@pytest.mark.parametrize(
    ("weight_pounds", "expected_miles"), [(20_000, BRIDGE_MILES), (20_100, BYPASS_MILES)]
)
def test_weight_limit_in_us_units_is_exact(
    measure_crossing_miles, mile, weight_pounds, expected_miles
):
    truck = {**TRUCK, "weightPounds": weight_pounds}

    assert measure_crossing_miles(mile, **truck) == expected_miles


def test_route_departs_in_the_direction_of_travel(request_route):
    route = request_route(locate_point(1.5), locate_point(0.5), heading=90).json

    assert route["steps"][0]["instruction"] == "Drive east on Long Highway"


def test_heading_that_matches_no_road_is_ignored(request_route):
    route = request_route(locate_point(30.5), locate_point(29.5), heading=0).json

    assert route["distanceMiles"] == pytest.approx(1, abs=0.01)


@pytest.mark.parametrize(
    ("origin", "destination", "expected_subject"),
    [
        (OUTSIDE_ROAD_DATA, locate_point(1), "Your starting point"),
        (locate_point(1), OUTSIDE_ROAD_DATA, "This destination"),
        (locate_point(1), Coordinate(-33.9, 151.2), "This destination"),
    ],
)
def test_location_outside_road_data_is_named(request_route, origin, destination, expected_subject):
    response = request_route(origin, destination, **TRUCK)

    assert (response.status_code, response.json["code"]) == (422, "outside_road_data")
    assert response.json["reason"].startswith(expected_subject)


def test_destination_behind_low_bridge_has_no_truck_route(request_route):
    response = request_route(locate_point(1), locate_point(LOW_DEAD_END_MILE, 1.8), **TRUCK)

    assert (response.status_code, response.json["code"]) == (422, "no_truck_route")


@pytest.mark.parametrize("origin_mile", [1, 349])
def test_destination_on_the_low_segment_has_no_truck_route(request_route, origin_mile):
    destination = locate_point(LOW_DEAD_END_MILE, 1.05)

    response = request_route(locate_point(origin_mile), destination, **TRUCK)

    assert (response.status_code, response.json["code"]) == (422, "no_truck_route")


def test_truck_bypasses_a_low_segment_that_ends_at_the_destination(request_route):
    route = request_route(locate_point(1), locate_point(LOW_BRIDGE_MILE, 1.1), **TRUCK).json

    assert route["distanceMiles"] == pytest.approx(11.9, abs=0.05)


def test_truck_within_the_limit_reaches_a_destination_on_the_segment(request_route):
    route = request_route(locate_point(1), locate_point(EXACT_CLEARANCE_MILE, 1.05), **TRUCK).json

    assert route["distanceMiles"] == pytest.approx(17.05, abs=0.05)


def test_disconnected_destination_has_no_route_for_any_vehicle(request_route):
    response = request_route(locate_point(1), ISLAND_ROAD, **TRUCK)

    assert (response.status_code, response.json["code"]) == (422, "no_route")


@pytest.mark.parametrize("origin_text", ["", "40", "40,-100,3", "north,west", "91,0", "nan,nan"])
def test_malformed_coordinate_is_refused(driver_client, origin_text):
    response = driver_client.get("/route", query_string={"from": origin_text, "to": "40,-100"})

    assert response.status_code == 422
    assert "latitude" in response.json["fields"]["from"]


def test_height_without_weight_is_refused(request_route):
    response = request_route(locate_point(0.5), locate_point(1.5), heightFeet=13.5)

    assert response.status_code == 422
    assert response.json["reason"] == "Give both the truck's height and its weight."
