import uuid
from datetime import timedelta

import time_machine

from netgallon.core.clock import get_utc_now
from netgallon.core.fuels import Fuel
from tests.support.clients import create_client
from tests.support.factories import create_price, create_station


def test_detail_lists_each_fuel_price_in_grade_order(driver_client):
    station = create_station()
    create_price(station, "3.959", fuel=Fuel.DIESEL)
    create_price(station, "3.159", fuel=Fuel.REGULAR)

    prices = driver_client.get(f"/stations/{station.id}").json["prices"]

    assert [(price["fuel"], price["net"]) for price in prices] == [
        ("regular", "3.099"),
        ("diesel", "3.899"),
    ]


def test_three_day_old_price_is_outdated(driver_client):
    station = create_station()
    create_price(station, observed_at=get_utc_now() - timedelta(days=3))

    [price] = driver_client.get(f"/stations/{station.id}").json["prices"]

    assert price["isOutdated"] is True


@time_machine.travel("2026-09-09T02:30:00Z", tick=False)
def test_open_status_uses_the_station_time_zone(driver):
    station = create_station(hours="06:00-22:00", time_zone="America/New_York")

    detail = create_client(driver).get(f"/stations/{station.id}").json

    assert detail["openStatus"] == {"isOpen": False, "changesAt": "2026-09-09T10:00:00Z"}


def test_unparsable_hours_are_verbatim_with_no_status(driver_client):
    station = create_station(hours="6am till late")

    detail = driver_client.get(f"/stations/{station.id}").json

    assert (detail["hours"], detail["openStatus"]) == ("6am till late", None)


def test_unknown_station_is_not_found(driver_client):
    assert driver_client.get(f"/stations/{uuid.uuid4()}").status_code == 404
