"""Stations at known distances from one search center."""

from tests.support.factories import create_price, create_station

CENTER = {"lat": 41.0, "lng": -90.0}
MILES_PER_LATITUDE_DEGREE = 69.0934


def create_station_north(miles, name="Test Fuel", posted=None, discount="0.060", **overrides):
    """Create a station `miles` north of CENTER, with a diesel price when `posted` is given."""
    lat = CENTER["lat"] + miles / MILES_PER_LATITUDE_DEGREE
    station = create_station(name=name, lat=lat, lng=CENTER["lng"], **overrides)
    if posted:
        create_price(station, posted, discount)
    return station
