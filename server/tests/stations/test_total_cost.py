import pytest

from tests.routing.road_network import (
    LOW_BRIDGE_MILE,
    LOW_DEAD_END_MILE,
    ONE_WAY_MILE,
    OUTSIDE_ROAD_DATA,
    TRUCK,
    locate_point,
)
from tests.support.factories import create_price, create_station

pytestmark = pytest.mark.usefixtures("road_network")


def create_priced_station(name, coordinate, net_price):
    create_price(create_station(name=name, **coordinate._asdict()), net_price, "0")


@pytest.fixture
def search(driver_client):
    def send_request(center, **parameters):
        query = {**center._asdict(), "sort": "totalCost", "gallons": 20, "mpg": 10, **parameters}
        return driver_client.get("/stations", query_string=query)

    return send_request


@pytest.fixture
def center():
    """A is 1 mi away at 3.499, and B is 9 mi away at 3.399."""
    create_priced_station("A", locate_point(41.5), "3.499")
    create_priced_station("B", locate_point(49.5), "3.399")
    return locate_point(40.5)


def get_values(response, field):
    return [(item["name"], item[field]) for item in response.json["items"]]


def test_near_station_wins_for_a_small_purchase(search, center):
    assert get_values(search(center), "totalCost") == [("A", "70.68"), ("B", "74.10")]


def test_cheap_station_wins_for_a_large_purchase(search, center):
    response = search(center, gallons=100)

    assert get_values(response, "totalCost") == [("B", "346.02"), ("A", "350.60")]


@pytest.mark.parametrize(
    ("gallons", "expected_savings"),
    [(100, [("B", "4.58"), ("A", None)]), (20, [("A", None), ("B", "-3.42")])],
)
def test_saving_is_measured_against_the_nearest(search, center, gallons, expected_savings):
    assert get_values(search(center, gallons=gallons), "savingAgainstNearest") == expected_savings


def test_nearest_station_outside_the_page_is_still_the_reference(search, center):
    response = search(center, gallons=100, limit=1)

    assert get_values(response, "savingAgainstNearest") == [("B", "4.58")]
    assert response.json["totalCount"] == 2


def test_detour_is_the_round_trip(search, center):
    detours = dict(get_values(search(center), "detour"))

    assert detours["B"] == {"miles": 18, "minutes": 23, "isDirect": False}


def test_detour_includes_the_longer_way_back_from_a_one_way_street(search):
    create_priced_station("A", locate_point(ONE_WAY_MILE + 0.75, 1), "3.000")

    (item,) = search(locate_point(ONE_WAY_MILE + 0.25, 1)).json["items"]

    assert item["detour"]["miles"] == 4


def test_detour_uses_the_route_of_the_truck(search):
    create_priced_station("A", locate_point(LOW_BRIDGE_MILE, 1.8), "3.000")

    (item,) = search(locate_point(LOW_BRIDGE_MILE, 0.2), **TRUCK).json["items"]

    assert item["detour"]["miles"] == 8.8


def test_unreachable_and_unpriced_stations_sort_last(search):
    create_station(name="Unpriced", **locate_point(LOW_DEAD_END_MILE + 0.6)._asdict())
    create_priced_station("Unreachable", locate_point(LOW_DEAD_END_MILE, 1.8), "2.000")
    create_priced_station("Reachable", locate_point(LOW_DEAD_END_MILE + 5.5), "4.000")

    response = search(locate_point(LOW_DEAD_END_MILE + 0.5), **TRUCK)

    assert get_values(response, "totalCost") == [
        ("Reachable", "84.00"),
        ("Unreachable", None),
        ("Unpriced", None),
    ]


def test_search_outside_road_data_uses_direct_distance_and_says_so(search):
    create_priced_station("A", locate_point(30, -9), "3.499")

    (item,) = search(OUTSIDE_ROAD_DATA).json["items"]

    assert (item["totalCost"], item["detour"]["isDirect"]) == ("70.68", True)


def test_destination_search_also_has_the_trip_distance(search, center):
    origin = locate_point(0.5)

    items = search(center, **{"from": f"{origin.lat},{origin.lng}"}).json["items"]

    assert [round(item["tripDistance"]["miles"]) for item in items] == [41, 49]


def test_search_without_stations_is_empty(search):
    assert search(locate_point(100.5)).json == {"items": [], "nextCursor": None, "totalCount": 0}


@pytest.mark.parametrize(
    "parameters", [{"gallons": None}, {"mpg": None}, {"mpg": 0}, {"gallons": -1}, {"cursor": "a"}]
)
def test_invalid_plan_is_refused(search, center, parameters):
    assert search(center, **parameters).status_code == 422
