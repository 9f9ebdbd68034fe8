import pytest

from tests.routing.road_network import OUTSIDE_ROAD_DATA, locate_point
from tests.support.factories import create_station

pytestmark = pytest.mark.usefixtures("road_network")


def get_trip_distance(client, origin, location):
    create_station(lat=location.lat, lng=location.lng)
    query = {"lat": location.lat, "lng": location.lng, "from": f"{origin.lat},{origin.lng}"}
    [item] = client.get("/stations", query_string=query).json["items"]
    return item["tripDistance"]


def test_destination_result_has_road_distance_from_origin(driver_client):
    trip = get_trip_distance(driver_client, locate_point(0), locate_point(40))

    assert trip["miles"] == pytest.approx(40, abs=0.2)
    assert trip["durationSeconds"] > 0
    assert trip["isDirect"] is False


def test_station_outside_road_data_has_direct_distance(driver_client):
    trip = get_trip_distance(driver_client, locate_point(30), OUTSIDE_ROAD_DATA)

    assert trip == {"miles": 10, "durationSeconds": None, "isDirect": True}


def test_origin_outside_road_data_gives_direct_distance(driver_client):
    trip = get_trip_distance(driver_client, OUTSIDE_ROAD_DATA, locate_point(30))

    assert trip == {"miles": 10, "durationSeconds": None, "isDirect": True}
