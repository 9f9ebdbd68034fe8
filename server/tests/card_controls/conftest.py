import pytest

from tests.support.factories import create_card


@pytest.fixture
def card(fleet, driver):
    return create_card(fleet, driver)
