import uuid
from decimal import Decimal

from netgallon.cards.models import CardStatus
from netgallon.core.fuels import Fuel
from tests.transactions.factories import create_purchase
from tests.transactions.issuer import count_transactions


def check_card(client, station, fuel="diesel"):
    return client.get(f"/stations/{station.id}/card-check?fuel={fuel}").json


def test_check_gives_the_amount_that_the_pump_then_approves(driver_client, card, station, pump):
    create_purchase(card, "158.00")

    check = check_card(driver_client, station)

    assert (check["isAllowed"], check["maxGallons"]) == (True, 41)
    assert not check["mayStopEarlier"]
    assert check["maxAmount"] == pump.authorize()["approvedAmount"] == "142.00"


def test_check_holds_nothing(driver_client, card, station):
    check_card(driver_client, station)

    assert count_transactions() == 0


def test_low_credit_is_a_warning_beside_the_cards_own_allowance(
    driver_client, fleet, card, station
):
    fleet.credit_limit = Decimal("87.65")

    check = check_card(driver_client, station)

    assert (check["maxAmount"], check["maxGallons"]) == ("200.00", 57)
    assert check["isAllowed"]
    assert check["mayStopEarlier"]


def test_fuel_with_no_price_gives_an_amount_and_no_gallons(driver_client, card, station):
    check = check_card(driver_client, station, "premium")

    assert (check["maxAmount"], check["maxGallons"]) == ("200.00", None)


def test_reached_limit_can_be_overridden(driver_client, card, station):
    create_purchase(card, "300.00")

    check = check_card(driver_client, station)

    assert (check["code"], check["isOverridable"]) == ("daily_limit", True)


def test_disabled_card_is_a_block_with_no_override(driver_client, card, station):
    card.status = CardStatus.DISABLED

    check = check_card(driver_client, station)

    assert (check["code"], check["isOverridable"]) == ("card_disabled", False)


def test_fuel_that_is_not_allowed_is_a_block(driver_client, card, station):
    card.allowed_fuels = [Fuel.REGULAR]

    assert check_card(driver_client, station)["code"] == "fuel_not_allowed"


def test_closed_station_is_a_block_that_the_pump_ignores(driver_client, station, pump):
    station.hours = "Mo-Su 18:00-22:00"

    assert check_card(driver_client, station)["code"] == "station_closed"
    assert pump.authorize()["isApproved"]


def test_user_with_no_card_is_told_so(manager_client, station):
    assert check_card(manager_client, station)["code"] == "no_card"


def test_unknown_station_is_not_found(driver_client):
    assert driver_client.get(f"/stations/{uuid.uuid4()}/card-check?fuel=diesel").status_code == 404
