"""Total cost and stations along a route, on real roads with real stations."""

import csv
import gzip
from decimal import Decimal

import pytest

from netgallon.routing.geometry import Coordinate, measure_direct_miles
from tests.routing.road_network import TRUCK, build_trip_query
from tests.routing.vermont import ST_JOHNSBURY, STOWE
from tests.support.factories import create_price, create_station

pytestmark = [pytest.mark.geodata, pytest.mark.usefixtures("vermont_roads", "vermont_stations")]


@pytest.fixture
def vermont_stations(geodata_dir):
    with gzip.open(geodata_dir / "us_fuel_stations_osm_2026-08.csv.gz", "rt") as station_file:
        for index, row in enumerate(csv.DictReader(station_file)):
            coordinate = Coordinate(float(row["lat"]), float(row["lon"]))
            if measure_direct_miles(STOWE, coordinate) < 50:
                station = create_station(name=row["name"], **coordinate._asdict())
                create_price(station, posted=Decimal("3.399") + Decimal(index % 30) / 100)


# One more station near St. Johnsbury is in New Hampshire, where the extract has no through road.
@pytest.mark.parametrize(("center", "expected_count"), [(STOWE, 19), (ST_JOHNSBURY, 16)])
def test_each_reachable_station_has_a_plausible_round_trip(driver_client, center, expected_count):
    query = {**center._asdict(), **TRUCK, "sort": "totalCost", "gallons": 100, "mpg": 6.5}

    response = driver_client.get("/stations", query_string=query)

    items = [item for item in response.json["items"] if item["detour"]]
    costs = [Decimal(item["totalCost"]) for item in items]
    assert len(items) == expected_count
    assert costs == sorted(costs)
    for item in items:
        direct_miles = 2 * item["distanceMiles"]
        assert direct_miles - 0.2 <= item["detour"]["miles"] <= 2 * direct_miles + 1


def test_stations_ahead_span_the_route_from_stowe_to_st_johnsbury(driver_client):
    query = build_trip_query(STOWE, ST_JOHNSBURY, **TRUCK)

    result = driver_client.get("/stations/along-route", query_string=query).json

    miles_ahead = [item["milesAhead"] for item in result["items"]]
    detour_miles = [item["detour"]["miles"] for item in result["items"]]
    assert miles_ahead[0] < 12
    assert 40 < miles_ahead[-1] < result["routeDistanceMiles"] + 3
    assert sum(miles <= 0.5 for miles in detour_miles) >= 3
