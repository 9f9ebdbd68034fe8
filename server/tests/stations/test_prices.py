from datetime import timedelta

from netgallon.core.clock import get_utc_now
from netgallon.core.fuels import Fuel
from netgallon.stations.prices import find_cheapest_nearby_price
from tests.stations.positions import create_station_north
from tests.support.factories import create_price


def find_cheapest_id(station):
    price = find_cheapest_nearby_price(station, Fuel.DIESEL, get_utc_now())
    return price and price.station_id


def test_cheapest_station_within_five_miles_is_found():
    station = create_station_north(0, posted="3.659")
    cheapest = create_station_north(4.9, posted="3.459")
    create_station_north(5.1, posted="3.259")

    assert find_cheapest_id(station) == cheapest.id


def test_purchase_station_wins_a_tie():
    create_station_north(0, posted="3.459")
    station = create_station_north(0, posted="3.459")

    assert find_cheapest_id(station) == station.id


def test_station_that_does_not_accept_is_ignored():
    create_station_north(1, posted="3.459", accepts=False)

    assert find_cheapest_id(create_station_north(0)) is None


def test_outdated_price_is_ignored():
    create_price(create_station_north(1), observed_at=get_utc_now() - timedelta(hours=49))

    assert find_cheapest_id(create_station_north(0)) is None


def test_other_fuel_is_ignored():
    create_price(create_station_north(1), fuel=Fuel.REGULAR)

    assert find_cheapest_id(create_station_north(0)) is None
