from datetime import UTC, datetime, timedelta
from decimal import Decimal
from functools import partial
from unittest.mock import Mock

import pytest
from sqlalchemy import select

from netgallon.cards.models import CardStatus
from netgallon.core.clock import get_utc_now
from netgallon.core.database import db
from netgallon.core.fuels import Fuel
from netgallon.notifications.models import Notification, NotificationEvent
from netgallon.outbox.models import OutboxMessage
from netgallon.transactions import authorization
from netgallon.transactions.models import TransactionStatus
from netgallon.transactions.spending import sum_holds
from netgallon.transactions.tasks import expire_holds
from tests.support.clients import run_concurrently
from tests.support.factories import create_card, create_fleet
from tests.transactions.factories import create_hold, create_purchase, create_refund
from tests.transactions.issuer import Pump, count_transactions, get_purchase


def get_held_amount(fleet):
    return sum_holds(fleet.id, get_utc_now()).amount


def test_nominal_request_is_approved_up_to_the_remaining_daily_limit(fleet, card, pump):
    create_purchase(card, "180.00")

    decision = pump.authorize()

    assert (decision["isApproved"], decision["approvedAmount"]) == (True, "120.00")
    assert get_held_amount(fleet) == 120
    assert fleet.balance == 180


@pytest.mark.parametrize(("requested", "expected"), [("75.00", "75.00"), ("500.00", "200.00")])
def test_maximum_request_gets_the_lesser_of_itself_and_the_allowance(pump, requested, expected):
    assert pump.authorize(amount=requested)["approvedAmount"] == expected


@pytest.mark.parametrize(("spent", "expected_code"), [("299.00", None), ("299.01", "daily_limit")])
def test_less_than_one_dollar_left_is_declined(card, pump, spent, expected_code):
    create_purchase(card, spent)

    assert pump.authorize()["declineCode"] == expected_code


def test_concurrent_requests_on_one_card_share_its_limit(fleet, card, station):
    create_purchase(card, "180.00")
    calls = [partial(Pump(card, station).authorize, f"p{index}") for index in range(2)]

    decisions = run_concurrently(*calls)

    assert sorted(decision["approvedAmount"] for decision in decisions) == ["0.00", "120.00"]
    assert get_held_amount(fleet) == 120


def test_concurrent_requests_on_many_cards_share_the_credit(fleet, station):
    fleet.credit_limit = Decimal(450)
    pumps = [Pump(create_card(fleet), station) for _ in range(8)]

    run_concurrently(*(partial(pump.authorize, f"p{index}") for index, pump in enumerate(pumps)))

    assert get_held_amount(fleet) == 450


def test_concurrent_copies_of_one_request_get_one_answer(fleet, card, station):
    first, second = run_concurrently(Pump(card, station).authorize, Pump(card, station).authorize)

    assert first == second
    assert get_held_amount(fleet) == 200


def test_repeated_decline_notifies_once(card, pump):
    card.status = CardStatus.DISABLED

    assert pump.authorize() == pump.authorize()
    assert len(db.session.scalars(select(Notification)).all()) == 1


def test_monthly_limit_counts_earlier_days_of_the_month_only(card, pump):
    create_purchase(card, "2950.00", at=datetime(2026, 9, 1, 5, tzinfo=UTC))
    create_purchase(card, "900.00", at=datetime(2026, 9, 1, 4, 59, tzinfo=UTC))

    assert pump.authorize()["approvedAmount"] == "50.00"


@pytest.mark.parametrize(
    ("request_time", "expected"),
    [("2026-09-08T04:59Z", "120.00"), ("2026-09-08T05:00Z", "200.00")],
)
def test_daily_limit_follows_the_fleet_time_zone(clock, card, pump, request_time, expected):
    create_purchase(card, "180.00", at=datetime.fromisoformat("2026-09-08T02:23Z"))
    clock.move_to(datetime.fromisoformat(request_time))

    assert pump.authorize()["approvedAmount"] == expected


def test_spending_carries_over_to_a_replacement_card(fleet, card, pump):
    old_card = create_card(fleet, status=CardStatus.REPLACED, lineage_id=card.lineage_id)
    create_purchase(old_card, "250.00")

    assert pump.authorize()["approvedAmount"] == "50.00"


def test_refund_does_not_raise_the_daily_limit(card, pump):
    old_purchase = create_purchase(card, "100.00", at=get_utc_now() - timedelta(days=3))
    create_purchase(card, "250.00")
    create_refund(old_purchase, "100.00")

    assert pump.authorize()["approvedAmount"] == "50.00"


def test_balance_and_holds_of_other_cards_reduce_the_credit(fleet, pump):
    other_card = create_card(fleet)
    create_purchase(other_card, "9800.00")
    create_hold(other_card, "170.00")

    assert pump.authorize()["approvedAmount"] == "30.00"


def test_damaged_card_works_until_its_replacement_is_activated(card, pump):
    card.status = CardStatus.REPLACED

    assert pump.authorize()["isApproved"]


ZERO_LIMITS = {"per_txn_limit": 0, "daily_limit": 0, "monthly_limit": 0}
DISABLED_AT = datetime(2026, 9, 1, tzinfo=UTC)


@pytest.mark.parametrize(
    ("subject", "changes", "expected_code"),
    [
        ("card", {"status": CardStatus.ORDERED}, "card_not_activated"),
        ("card", {"status": CardStatus.DISABLED}, "card_disabled"),
        ("card", {"status": CardStatus.CANCELLED}, "card_disabled"),
        ("card", {"status": CardStatus.REPLACED, "disabled_at": DISABLED_AT}, "card_disabled"),
        ("driver", {"active": False}, "driver_inactive"),
        ("station", {"accepts": False}, "station_not_accepting"),
        ("card", {"allowed_fuels": [Fuel.REGULAR]}, "fuel_not_allowed"),
        ("fleet", {"allowed_fuels": [Fuel.REGULAR]}, "fuel_not_allowed"),
        ("card", {"per_txn_limit": 0}, "per_txn_limit"),
        ("card", {"per_txn_limit": 0, "daily_limit": 0}, "daily_limit"),
        ("card", ZERO_LIMITS, "monthly_limit"),
        ("fleet", {"credit_limit": 0}, "credit_unavailable"),
    ],
)
def test_decline_is_stored_with_its_code(request, fleet, pump, subject, changes, expected_code):
    for name, value in changes.items():
        setattr(request.getfixturevalue(subject), name, value)

    decision = pump.authorize(fuel="diesel")

    assert (decision["isApproved"], decision["declineCode"]) == (False, expected_code)
    assert "$" not in decision["reason"]
    assert get_purchase().decline_code == expected_code
    assert get_held_amount(fleet) == 0


def test_card_with_no_effective_fuel_is_declined_before_the_fuel_is_known(fleet, card, pump):
    card.allowed_fuels = [Fuel.DIESEL]
    fleet.allowed_fuels = [Fuel.REGULAR]

    assert pump.authorize()["declineCode"] == "fuel_not_allowed"


def test_unknown_station_is_declined_under_the_name_that_the_issuer_gives(pump):
    decision = pump.authorize(stationId="never-imported", stationName="Corner Fuel")

    assert decision["declineCode"] == "station_not_accepting"
    assert get_purchase().station_name == "Corner Fuel"


def test_unknown_card_is_declined(pump):
    assert pump.authorize(cardToken="never-issued")["declineCode"] == "unknown_card"
    assert count_transactions() == 0


def test_limit_decline_notifies_the_driver_and_managers_through_the_outbox(
    manager, driver, card, pump
):
    create_purchase(card, "300.00")

    pump.authorize()

    notifications = {item.user_id: item for item in db.session.scalars(select(Notification))}
    assert {item.event for item in notifications.values()} == {NotificationEvent.TXN_DECLINED}
    assert notifications[manager.id].path == f"transactions/{get_purchase().id}"
    assert notifications[driver.id].path == "my-card"
    assert notifications[driver.id].body == (
        "Your card was declined at Test Fuel. This card has reached its daily limit."
    )
    assert db.session.scalars(select(OutboxMessage)).all()


def test_reversal_releases_the_hold(fleet, pump):
    pump.authorize()

    assert pump.reverse().status_code == 204
    assert get_purchase().status is TransactionStatus.REVERSED
    assert get_held_amount(fleet) == 0


def test_reversal_before_its_authorization_leaves_no_hold(fleet, pump):
    pump.reverse()

    assert pump.authorize()["declineCode"] == "purchase_closed"
    assert get_held_amount(fleet) == 0


def test_reversal_after_the_capture_changes_nothing(fleet, pump):
    pump.buy_fuel()

    pump.reverse()

    assert get_purchase().status is TransactionStatus.POSTED
    assert fleet.balance == Decimal("50.99")


@pytest.mark.parametrize(
    ("age", "expected_status"),
    [(timedelta(hours=23, minutes=59), "pending"), (timedelta(hours=24), "expired")],
)
def test_hold_with_no_capture_expires_after_24_hours(clock, pump, age, expected_status):
    pump.authorize()
    clock.shift(age)

    expire_holds()

    assert get_purchase().status == expected_status


def test_one_fleets_failure_does_not_stop_the_other_expiries(clock, card, monkeypatch):
    holds = [create_hold(card), create_hold(create_card(create_fleet()))]
    clock.shift(timedelta(hours=24))
    monkeypatch.setattr(authorization, "release_override", Mock(side_effect=[RuntimeError, None]))

    expire_holds()

    assert sorted(hold.status for hold in holds) == ["expired", "pending"]


def test_old_hold_stops_counting_even_when_the_job_has_not_run(clock, fleet, pump):
    fleet.credit_limit = Decimal(200)
    pump.authorize("p1")
    clock.shift(timedelta(hours=24))

    assert pump.authorize("p2")["approvedAmount"] == "200.00"


@pytest.mark.parametrize("path", ["authorizations", "captures", "reversals", "refunds"])
def test_webhook_signed_with_another_secret_is_refused(anonymous_client, settings, path):
    response = anonymous_client.post_webhook(
        f"/issuer/{path}", settings.processor_webhook_secret, {}
    )

    assert response.status_code == 401


@pytest.mark.parametrize("amount", ["0", "-5.00", "1.005", "NaN", "1e30", None])
def test_invalid_amount_is_refused(pump, amount):
    assert "amount" in pump.authorize(amount=amount)["fields"]
