from datetime import timedelta

import pytest

from netgallon.cards.models import CardStatus
from netgallon.core.clock import get_utc_now
from netgallon.core.fuels import Fuel
from netgallon.transactions.authorization import expire_holds
from tests.support.factories import create_price, create_station
from tests.transactions.factories import create_purchase
from tests.transactions.issuer import Pump, get_purchase


def get_posted_flags():
    purchase = get_purchase()
    assert purchase.status == "posted"
    return purchase.flags


def test_capture_above_its_hold_is_flagged(pump):
    pump.authorize(amount="50.00")
    pump.capture()

    assert get_posted_flags() == ["above_hold"]


def test_capture_with_no_authorization_is_flagged(pump):
    pump.capture()

    assert get_posted_flags() == ["no_authorization"]


def test_capture_after_a_decline_is_flagged(card, pump):
    card.per_txn_limit = 0
    pump.authorize()
    pump.capture()

    assert get_posted_flags() == ["no_authorization"]


def test_capture_after_a_reversal_is_flagged(pump):
    pump.authorize()
    pump.reverse()
    pump.capture()

    assert get_posted_flags() == ["no_authorization"]


def test_capture_after_its_hold_expired_is_not_flagged(clock, pump):
    pump.authorize()
    clock.shift(timedelta(hours=25))
    expire_holds()
    pump.capture()

    assert get_posted_flags() == []


def test_capture_on_a_card_disabled_since_is_flagged(card, pump):
    pump.authorize()
    card.status = CardStatus.DISABLED
    pump.capture()

    assert get_posted_flags() == ["card_disabled"]


def test_captured_fuel_that_is_not_allowed_is_flagged(card, pump):
    card.allowed_fuels = [Fuel.REGULAR]
    pump.buy_fuel(fuel="diesel")

    assert get_posted_flags() == ["fuel_not_allowed"]


@pytest.mark.parametrize(
    ("ppg", "price_age_hours", "expected"),
    [
        ("3.460", 1, ["above_listed_price"]),
        ("3.459", 1, []),
        ("3.999", 49, []),
        ("3.999", -1, []),
    ],
)
def test_price_is_compared_with_the_one_listed_at_the_time(card, ppg, price_age_hours, expected):
    station = create_station()
    create_price(station, "3.459", observed_at=get_utc_now() - timedelta(hours=price_age_hours))

    Pump(card, station).buy_fuel(ppg=ppg)

    assert get_posted_flags() == expected


@pytest.mark.parametrize(
    ("hours_earlier", "expected"),
    [(1, ["impossible_travel"]), (-1, ["impossible_travel"]), (4, [])],
)
def test_purchase_207_miles_from_another_needs_time_to_drive(card, pump, hours_earlier, expected):
    other_time = get_utc_now() - timedelta(hours=hours_earlier)
    create_purchase(card, "20.00", station=create_station(lat=44.0), at=other_time)

    pump.buy_fuel()

    assert get_posted_flags() == expected


def test_two_purchases_at_one_station_are_not_flagged(pump):
    pump.buy_fuel("p0")
    pump.buy_fuel("p1")

    assert get_posted_flags() == []
