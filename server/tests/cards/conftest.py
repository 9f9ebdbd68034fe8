import pytest

from tests.cards.factories import load_card, post_order
from tests.support.factories import create_card


@pytest.fixture
def card(fleet, driver):
    """The driver's active card, ending in 4821, with limits of 200, 300 and 3000."""
    return create_card(fleet, driver)


@pytest.fixture
def ordered_card(manager_client, driver):
    return load_card(post_order(manager_client, driverId=str(driver.id)))
