from datetime import UTC, datetime

import pytest

from tests.support.factories import create_card, create_price, create_station
from tests.transactions.issuer import Pump

# Noon on Tuesday, September 15, in Chicago.
START_TIME = datetime(2026, 9, 15, 17, tzinfo=UTC)


@pytest.fixture(autouse=True)
def clock(time_machine):
    time_machine.move_to(START_TIME, tick=False)
    return time_machine


@pytest.fixture
def card(fleet, driver):
    """Limits of 200 a purchase, 300 a day and 3,000 a month."""
    return create_card(fleet, driver)


@pytest.fixture
def station():
    """Diesel at 3.459 with a discount of 0.060."""
    station = create_station()
    create_price(station)
    return station


@pytest.fixture
def pump(card, station):
    return Pump(card, station)
