from datetime import timedelta
from decimal import Decimal

import pytest
from sqlalchemy import func, select, update

from netgallon.core.clock import get_utc_now
from netgallon.core.database import db
from netgallon.notifications.models import Notification, NotificationEvent
from netgallon.stations.models import FuelPrice
from netgallon.transactions.models import TransactionStatus
from netgallon.transactions.spending import sum_holds
from tests.support.clients import run_concurrently
from tests.support.factories import create_card, create_price, create_station, create_user
from tests.transactions.issuer import Pump, count_transactions, get_purchase

# One degree of latitude is 69 miles.
MILE_IN_DEGREES = 1 / 69


def count_low_credit_notifications():
    is_low_credit = Notification.event == NotificationEvent.LOW_CREDIT
    return db.session.scalar(select(func.count()).where(is_low_credit))


def test_capture_bills_the_net_price_rounded_half_up(fleet, pump):
    pump.buy_fuel(gallons="15.000", ppg="3.459", odometer=120_400)

    purchase = get_purchase()
    assert fleet.balance == purchase.total == Decimal("50.99")
    assert (purchase.ppg, purchase.discount) == (Decimal("3.459"), Decimal("0.060"))
    assert (purchase.odometer, purchase.flags) == (120_400, [])
    assert sum_holds(fleet.id, get_utc_now()).count == 0


def test_fuel_with_no_listed_price_gets_no_discount(fleet, pump):
    pump.buy_fuel(fuel="premium")

    assert fleet.balance == Decimal("51.89")


def test_discount_never_makes_a_total_negative(fleet, pump):
    pump.buy_fuel(ppg="0.010")

    assert fleet.balance == 0


@pytest.mark.parametrize("second_event_id", ["first", "second"])
def test_repeated_capture_posts_once(fleet, pump, second_event_id):
    pump.buy_fuel(eventId="first")

    assert pump.capture(eventId=second_event_id).status_code == 204
    assert (fleet.balance, count_transactions()) == (Decimal("50.99"), 1)


def test_concurrent_copies_of_a_capture_post_once(fleet, card, station):
    responses = run_concurrently(Pump(card, station).capture, Pump(card, station).capture)

    assert [response.status_code for response in responses] == [204, 204]
    assert (fleet.balance, count_transactions()) == (Decimal("50.99"), 1)


def test_second_capture_with_other_values_is_refused(fleet, pump):
    pump.buy_fuel()

    assert pump.capture(gallons="40.000").json["code"] == "already_captured"
    assert fleet.balance == Decimal("50.99")


def test_capture_before_its_authorization_leaves_one_transaction_and_no_hold(fleet, pump):
    pump.capture()
    pump.authorize()

    assert get_purchase().status is TransactionStatus.POSTED
    assert count_transactions() == 1
    assert sum_holds(fleet.id, get_utc_now()).count == 0


def test_late_capture_keeps_the_time_of_its_authorization(clock, pump):
    authorized_at = get_utc_now()
    pump.authorize()
    clock.shift(timedelta(hours=30))

    pump.capture()

    assert (get_purchase().at, get_purchase().posted_at) == (authorized_at, get_utc_now())


def test_posted_total_is_not_recomputed_after_a_price_change(fleet, pump):
    pump.buy_fuel()
    db.session.execute(update(FuelPrice).values(discount=Decimal("0.500")))

    assert pump.capture().status_code == 204
    assert (get_purchase().total, fleet.balance) == (Decimal("50.99"), Decimal("50.99"))


def test_purchase_stays_with_its_driver_when_the_card_is_reassigned(fleet, driver, card, pump):
    pump.authorize()
    card.driver = create_user(fleet)

    pump.capture()

    assert (get_purchase().status, get_purchase().driver_id) == ("posted", driver.id)


def test_capture_dated_in_the_future_counts_now(pump):
    pump.capture(occurredAt="2031-01-01T00:00:00Z")

    assert get_purchase().at == get_utc_now()


def test_capture_at_an_unknown_station_is_posted(fleet, pump):
    pump.capture(stationId="never-imported")

    assert get_purchase().station_name == "Unlisted station"
    assert fleet.balance == Decimal("51.89")


def test_capture_can_make_available_credit_negative(fleet, pump):
    fleet.credit_limit = Decimal(20)

    pump.buy_fuel()

    assert fleet.available_credit == Decimal("-30.99")


def test_capture_for_an_unknown_card_is_refused(pump):
    assert pump.capture(cardToken="never-issued").status_code == 404


def test_purchase_id_of_another_card_is_refused(fleet, station, pump):
    pump.authorize()

    assert Pump(create_card(fleet), station).capture().json["code"] == "card_mismatch"


@pytest.mark.parametrize(
    "fields",
    [
        {"gallons": "0"},
        {"gallons": "15.0001"},
        {"ppg": "Infinity"},
        {"fuel": "kerosene"},
        {"odometer": -1},
        {"occurredAt": "2026-09-15T12:00:00"},
        {"occurredAt": "0001-01-01T00:00:00Z"},
        {"stationName": "Nul\x00"},
    ],
)
def test_invalid_capture_names_its_field(pump, fields):
    assert pump.capture(**fields).json["fields"].keys() == fields.keys()


def test_largest_valid_capture_is_stored(fleet, pump):
    pump.capture(fuel="premium", gallons="9999", ppg="999")

    assert fleet.balance == 9999 * 999


def test_low_credit_notifies_once_until_credit_recovers(fleet, manager, pump):
    fleet.credit_limit = Decimal(1000)
    counts = []

    for purchase_id, gallons in [("p1", "890"), ("p2", "20"), ("p3", "10")]:
        pump.capture(purchase_id, fuel="premium", gallons=gallons, ppg="1")
        counts.append(count_low_credit_notifications())
    pump.refund("20.00", "p2")
    pump.capture("p4", fuel="premium", gallons="1", ppg="1")

    assert counts == [0, 1, 1]
    assert count_low_credit_notifications() == 2


def test_purchase_records_the_cheapest_current_station_within_five_miles(station, pump):
    def create_neighbor(miles, posted, *, age_hours=0, **overrides):
        neighbor = create_station(lat=station.lat + miles * MILE_IN_DEGREES, **overrides)
        create_price(neighbor, posted, "0", observed_at=get_utc_now() - timedelta(hours=age_hours))
        return neighbor

    expected_station = create_neighbor(4, "3.299")
    create_neighbor(6, "2.999")
    create_neighbor(1, "2.999", accepts=False)
    create_neighbor(1, "2.999", age_hours=49)

    pump.buy_fuel()

    purchase = get_purchase()
    assert purchase.cheaper_station == expected_station
    assert (purchase.listed_ppg, purchase.missed_savings) == (Decimal("3.459"), Decimal("1.50"))


def test_purchase_at_the_cheapest_station_misses_no_savings(pump):
    pump.buy_fuel()

    assert (get_purchase().cheaper_station, get_purchase().missed_savings) == (None, 0)


def test_full_refund_credits_what_was_billed_not_the_pump_amount(fleet, pump):
    pump.buy_fuel()

    assert pump.refund("51.89").status_code == 204
    assert fleet.balance == 0


def test_partial_refunds_add_up_to_the_billed_total(fleet, pump):
    pump.buy_fuel()

    for amount in ["17.30", "17.30", "17.29"]:
        pump.refund(amount)

    assert fleet.balance == 0


def test_repeated_refund_credits_once(fleet, pump):
    pump.buy_fuel()

    pump.refund("10.00", refundId="r1")
    pump.refund("10.00", refundId="r1")

    assert fleet.balance == Decimal("41.16")


def test_refund_above_the_rest_of_the_purchase_is_refused(pump):
    pump.buy_fuel()
    pump.refund("50.00")

    assert pump.refund("1.90").json["reason"] == "At most $1.89 can be refunded."


def test_refund_before_its_capture_succeeds_when_sent_again(fleet, pump):
    assert pump.refund("51.89", eventId="refund").status_code == 409
    pump.buy_fuel()

    assert pump.refund("51.89", eventId="refund").status_code == 204
    assert fleet.balance == 0
