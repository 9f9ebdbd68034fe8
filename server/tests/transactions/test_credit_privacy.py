"""A hold that the fleet's credit capped equals that credit, so a driver must not see its size."""

from decimal import Decimal

import pytest

from tests.transactions.factories import create_purchase
from tests.transactions.issuer import get_purchase


@pytest.fixture
def capped_hold(fleet, card, pump):
    """A hold of 87.65, all of the credit, on a card with 150 left of its daily limit."""
    fleet.credit_limit = Decimal("237.65")
    create_purchase(card, "150.00")
    assert pump.authorize()["approvedAmount"] == "87.65"
    return get_purchase()


def get_approved_amounts(client, hold):
    [item] = [item for item in client.get("/transactions").json["items"] if item["total"] == "0.00"]
    return [item["approvedAmount"], client.get(f"/transactions/{hold.id}").json["approvedAmount"]]


def test_driver_sees_no_amount_of_a_capped_hold(driver_client, capped_hold):
    assert get_approved_amounts(driver_client, capped_hold) == [None, None]


def test_driver_sees_no_approved_amount_after_the_capture(driver_client, capped_hold, pump):
    pump.capture()

    assert driver_client.get(f"/transactions/{capped_hold.id}").json["approvedAmount"] is None


def test_driver_sees_a_hold_that_the_credit_covers(driver_client, fleet, pump):
    fleet.credit_limit = Decimal("87.65")
    pump.authorize(amount="50.00")

    assert get_approved_amounts(driver_client, get_purchase()) == ["50.00", "50.00"]


def test_manager_sees_a_capped_hold(manager_client, card, capped_hold):
    assert get_approved_amounts(manager_client, capped_hold) == ["87.65", "87.65"]
    assert manager_client.get(f"/cards/{card.id}").json["usage"]["spentToday"] == "237.65"


def test_drivers_card_usage_omits_a_capped_hold(driver_client, card, capped_hold):
    usages = [
        driver_client.get("/me/card").json["card"]["usage"],
        driver_client.post(f"/cards/{card.id}/activate").json["usage"],
    ]

    assert [(usage["spentToday"], usage["leftToday"]) for usage in usages] == [("150.00",) * 2] * 2


def test_card_check_omits_a_capped_hold(driver_client, fleet, station, capped_hold):
    fleet.credit_limit = Decimal(10_000)

    check = driver_client.get(f"/stations/{station.id}/card-check?fuel=diesel").json

    assert (check["maxAmount"], check["mayStopEarlier"]) == ("150.00", True)
