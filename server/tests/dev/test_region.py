from itertools import combinations

import pytest

from netgallon.geocoding.service import search_places
from netgallon.routing.geometry import Coordinate, measure_direct_miles
from netgallon_dev.region.files import write_osm_extract
from netgallon_dev.region.sites import (
    LOW_BRIDGE_STATION_NAME,
    OUTDATED_PRICE_STATION_NAME,
    UNPRICED_STATION_NAME,
)
from netgallon_dev.region.towns import TOWNS, convert_to_lat_lng
from netgallon_dev.seed.accounts import seed_accounts
from netgallon_dev.seed.region import seed_region
from tests.imports.support import list_stations
from tests.routing.road_network import TRUCK, build_trip_query


@pytest.fixture
def sample_position(empty_data_directory):
    context = seed_accounts(osm_file=None)
    seed_region(context)
    return context.sample_position


def fetch_route(client, origin, destination, **vehicle):
    query = build_trip_query(Coordinate(*origin), destination, **vehicle)
    response = client.get("/route", query_string=query)
    assert response.status_code == 200, response.json
    return response.json


def test_extract_is_the_same_on_every_call(tmp_path):
    paths = [tmp_path / "first.osm.pbf", tmp_path / "second.osm.pbf"]

    for path in paths:
        write_osm_extract(path)

    assert paths[0].read_bytes() == paths[1].read_bytes()


def test_towns_are_over_40_miles_apart():
    centers = [Coordinate(*convert_to_lat_lng(town.center)) for town in TOWNS]

    assert min(measure_direct_miles(*pair) for pair in combinations(centers, 2)) > 40


def test_nearby_stations_have_one_outdated_and_one_missing_price(sample_position, driver_client):
    lat, lng = sample_position

    items = driver_client.get(f"/stations?lat={lat}&lng={lng}&fuel=diesel").json["items"]

    outdated_names = [
        item["name"] for item in items if item["price"] and item["price"]["isOutdated"]
    ]
    assert len(items) >= 12
    assert outdated_names == [OUTDATED_PRICE_STATION_NAME]
    assert [item["name"] for item in items if not item["price"]] == [UNPRICED_STATION_NAME]


def test_a_truck_reaches_every_station(sample_position, driver_client):
    routes = [
        fetch_route(driver_client, sample_position, station, **TRUCK) for station in list_stations()
    ]

    assert len(routes) >= 60


def test_a_truck_detours_around_the_low_bridge(sample_position, driver_client):
    station = search_places(LOW_BRIDGE_STATION_NAME)[0]

    car_route = fetch_route(driver_client, sample_position, station)
    truck_route = fetch_route(driver_client, sample_position, station, **TRUCK)

    assert truck_route["distanceMiles"] > car_route["distanceMiles"] + 1
