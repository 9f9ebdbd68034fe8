from datetime import timedelta

import pytest
import time_machine

from netgallon.core.clock import get_utc_now
from netgallon.core.fuels import Fuel
from netgallon.stations.models import Amenity
from tests.stations.positions import CENTER, create_station_north
from tests.support.clients import create_client
from tests.support.factories import create_price, create_station, create_user


def search_stations(client, **query):
    return client.get("/stations", query_string=CENTER | query)


def list_names(client, **query):
    return [item["name"] for item in search_stations(client, **query).json["items"]]


def test_net_price_is_posted_minus_discount(driver_client):
    create_station_north(2, posted="3.459", discount="0.060")

    [item] = search_stations(driver_client).json["items"]

    price = item["price"]
    assert (price["posted"], price["discount"], price["net"]) == ("3.459", "0.060", "3.399")


def test_item_has_direct_distance_from_center(driver_client):
    create_station_north(2.5)

    [item] = search_stations(driver_client).json["items"]

    assert item["distanceMiles"] == 2.5


def test_stations_sort_by_net_price_not_posted_price(driver_client):
    create_station_north(1, "Low posted", "3.400", "0.000")
    create_station_north(9, "Low net", "3.500", "0.200")

    assert list_names(driver_client) == ["Low net", "Low posted"]


@pytest.mark.parametrize("insertion_order", [1, -1])
def test_nearer_station_wins_equal_net_price(driver_client, insertion_order):
    stations = [(5, "Far", "3.459", "0.060"), (2, "Near", "3.499", "0.100")]
    for station in stations[::insertion_order]:
        create_station_north(*station)

    assert list_names(driver_client) == ["Near", "Far"]


def test_stations_without_price_sort_last_by_distance(driver_client):
    create_station_north(2, "Unpriced far")
    create_station_north(1, "Unpriced near")
    create_station_north(9, "Priced", "3.459")

    items = search_stations(driver_client).json["items"]

    assert [item["name"] for item in items] == ["Priced", "Unpriced near", "Unpriced far"]
    assert items[1]["price"] is None


def test_station_that_does_not_accept_is_not_listed(driver_client):
    create_station_north(1, "Cheapest", "2.999", accepts=False)
    create_station_north(2, "Accepting", "3.459")

    assert list_names(driver_client) == ["Accepting"]


def test_default_radius_is_ten_miles(driver_client):
    create_station_north(9.99, "Inside")
    create_station_north(10.01, "Outside")

    assert list_names(driver_client) == ["Inside"]


def test_radius_parameter_widens_the_search(driver_client):
    create_station_north(49.9, "Inside")
    create_station_north(50.1, "Outside")

    assert list_names(driver_client, radiusMiles=50) == ["Inside"]


def test_radius_crosses_the_antimeridian(driver_client):
    create_station(name="West", lat=52.0, lng=179.99)

    assert list_names(driver_client, lat=52.0, lng=-179.99) == ["West"]


def test_fuel_selects_the_price(driver_client):
    station = create_station_north(1, posted="3.959")
    create_price(station, "3.159", fuel=Fuel.REGULAR)

    [item] = search_stations(driver_client, fuel="regular").json["items"]

    assert item["price"]["posted"] == "3.159"


@pytest.mark.parametrize("fuel", Fuel)
def test_order_follows_the_price_of_the_chosen_fuel(driver_client, fuel):
    for cheap_fuel in Fuel:
        station = create_station(name=cheap_fuel, **CENTER)
        for priced_fuel in Fuel:
            posted = "3.000" if priced_fuel is cheap_fuel else "4.000"
            create_price(station, posted, fuel=priced_fuel)

    assert list_names(driver_client, fuel=fuel)[0] == fuel


def test_every_amenity_filter_must_match(driver_client):
    create_station_north(1, "Showers only", amenities=[Amenity.SHOWERS])
    create_station_north(2, "Both", amenities=[Amenity.DEF, Amenity.FOOD, Amenity.SHOWERS])

    assert list_names(driver_client, amenities="showers,def") == ["Both"]


@pytest.mark.parametrize(
    ("age", "is_outdated"),
    [(timedelta(hours=48), False), (timedelta(hours=48, seconds=1), True)],
)
def test_price_older_than_48_hours_is_outdated(driver_client, age, is_outdated):
    with time_machine.travel(get_utc_now(), tick=False):
        create_price(create_station_north(1), observed_at=get_utc_now() - age)
        [item] = search_stations(driver_client).json["items"]

    assert item["price"]["isOutdated"] is is_outdated


def test_item_says_whether_the_station_is_open(driver_client):
    for miles, hours in enumerate(["24/7", "closed", None]):
        create_station_north(miles, hours=hours)

    items = search_stations(driver_client).json["items"]

    assert [item["isOpen"] for item in items] == [True, False, None]


def test_bounded_page_holds_the_cheapest_and_the_total_count(driver_client):
    create_station_north(1, "Near", "3.659")
    create_station_north(2, "Middle", "3.559")
    create_station_north(9, "Far", "3.459")

    page = search_stations(driver_client, limit=1).json

    assert [item["name"] for item in page["items"]] == ["Far"]
    assert page["totalCount"] == 3


def test_page_that_ends_within_equal_prices_holds_the_nearest(driver_client):
    for miles in (4, 3, 1, 2):
        create_station_north(miles, f"{miles} mi", "3.459")

    assert list_names(driver_client, limit=1) == ["1 mi"]


@pytest.mark.parametrize("limit", [1, 2, 3, 7])
def test_pages_list_every_station_once_in_order(driver_client, limit):
    for index, posted in enumerate(["3.459", "3.459", "3.459", "3.359", None, None, None]):
        create_station_north(1 + index // 2, f"Station {index}", posted)

    pages = [search_stations(driver_client, limit=limit).json]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(search_stations(driver_client, limit=limit, cursor=cursor).json)

    assert [item["name"] for page in pages for item in page["items"]] == list_names(driver_client)
    assert {page["totalCount"] for page in pages} == {7}


def test_empty_area_has_no_items(driver_client):
    assert search_stations(driver_client).json == {"items": [], "nextCursor": None, "totalCount": 0}


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("radiusMiles", 0.5),
        ("radiusMiles", 51),
        ("lat", 91),
        ("lng", "nan"),
        ("fuel", "kerosene"),
        ("amenities", "pool"),
        ("limit", 201),
        ("cursor", "garbage"),
        ("from", "41.0"),
    ],
)
def test_invalid_parameter_is_refused_by_name(driver_client, field, value):
    response = search_stations(driver_client, **{field: value})

    assert response.status_code == 422
    assert any(name.startswith(field) for name in response.json["fields"])


def test_user_without_fleet_cannot_search():
    assert search_stations(create_client(create_user(None))).status_code == 403
