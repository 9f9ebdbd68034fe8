import pytest

from netgallon.stations.along_route import LOOKAHEAD_MILES
from netgallon.stations.models import Amenity
from tests.routing.road_network import (
    LOW_DEAD_END_MILE,
    OUTSIDE_ROAD_DATA,
    TRUCK,
    build_trip_query,
    locate_point,
)
from tests.support.factories import create_price, create_station

pytestmark = pytest.mark.usefixtures("road_network")


def create_station_at(east_miles, north_miles=0, **overrides):
    return create_station(**locate_point(east_miles, north_miles)._asdict(), **overrides)


@pytest.fixture
def search(driver_client):
    """Search from mile 20 of the highway."""

    def send_request(destination=None, **parameters):
        query = build_trip_query(locate_point(20), destination or locate_point(70), **parameters)
        return driver_client.get("/stations/along-route", query_string=query)

    return send_request


def get_miles_ahead(response):
    return [round(item["milesAhead"]) for item in response.json["items"]]


def test_only_stations_ahead_are_listed_in_driving_order(search):
    for mile in (60, 15, 30):
        create_station_at(mile)

    assert get_miles_ahead(search()) == [10, 40]


def test_station_just_passed_is_not_listed(search):
    create_station_at(19.5)

    assert get_miles_ahead(search()) == []


def test_station_on_the_route_has_its_net_price_and_no_detour(search):
    create_price(create_station_at(30.5), "3.459", "0.060")

    (item,) = search().json["items"]

    assert item["price"]["net"] == "3.399"
    assert item["detour"] == {"miles": 0, "minutes": 0, "isDirect": False}


def test_detour_to_a_side_road_counts_both_ways(search):
    create_station_at(LOW_DEAD_END_MILE, 1.5)

    (item,) = search().json["items"]

    assert (item["milesAhead"], item["detour"]["miles"]) == (3.5, 3)


def test_station_that_the_truck_cannot_reach_is_not_listed(search):
    create_station_at(LOW_DEAD_END_MILE, 1.5)

    assert get_miles_ahead(search(**TRUCK)) == []


def test_station_must_accept_the_card_and_match_the_filters(search):
    create_station_at(30, amenities=[Amenity.SHOWERS], accepts=False)
    create_station_at(40)
    create_station_at(50, amenities=[Amenity.SHOWERS])

    assert get_miles_ahead(search(amenities="showers")) == [30]


def test_long_route_is_searched_up_to_the_lookahead(search):
    create_station_at(20 + LOOKAHEAD_MILES - 5)
    create_station_at(20 + LOOKAHEAD_MILES + 10)

    response = search(locate_point(290))

    assert get_miles_ahead(response) == [LOOKAHEAD_MILES - 5]
    assert response.json["searchedMiles"] == LOOKAHEAD_MILES
    assert response.json["routeDistanceMiles"] == pytest.approx(270, abs=0.5)


@pytest.mark.parametrize("destination_mile", [20, 70])
def test_station_just_beyond_the_destination_is_a_round_trip(search, destination_mile):
    create_station_at(destination_mile + 1)

    (item,) = search(locate_point(destination_mile)).json["items"]

    assert item["detour"]["miles"] == 2


def test_destination_outside_road_data_is_refused(search):
    response = search(OUTSIDE_ROAD_DATA)

    assert (response.status_code, response.json["code"]) == (422, "outside_road_data")
