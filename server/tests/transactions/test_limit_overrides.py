from datetime import timedelta
from decimal import Decimal
from functools import partial

import pytest

from netgallon.cards.models import LimitOverride, LimitOverrideStatus
from netgallon.core.clock import get_utc_now
from netgallon.transactions.authorization import expire_holds
from tests.support.clients import run_concurrently
from tests.support.factories import save_row
from tests.transactions.factories import create_purchase
from tests.transactions.issuer import Pump


@pytest.fixture(autouse=True)
def override(card):
    """An approval of 80 extra dollars."""
    return save_row(
        LimitOverride(
            fleet_id=card.fleet_id,
            card_id=card.id,
            driver_id=card.driver_id,
            amount=Decimal(80),
            note="",
            recorded_status=LimitOverrideStatus.APPROVED,
            expires_at=get_utc_now() + timedelta(hours=24),
        )
    )


def test_override_covers_one_purchase(card, pump):
    create_purchase(card, "300.00")

    assert pump.authorize("p1")["approvedAmount"] == "80.00"
    pump.capture("p1")

    assert pump.authorize("p2")["declineCode"] == "daily_limit"


def test_override_adds_to_the_limit_even_when_spending_is_past_it(card, pump):
    create_purchase(card, "350.00")

    assert pump.authorize()["approvedAmount"] == "80.00"


def test_concurrent_requests_use_the_override_once(card, station):
    create_purchase(card, "300.00")

    decisions = run_concurrently(*(partial(Pump(card, station).authorize, f"p{n}") for n in (1, 2)))

    assert sorted(decision["approvedAmount"] for decision in decisions) == ["0.00", "80.00"]


def test_override_never_exceeds_available_credit(fleet, card, pump):
    fleet.credit_limit = Decimal(330)
    create_purchase(card, "300.00")

    assert pump.authorize()["approvedAmount"] == "30.00"


def test_request_within_the_limits_leaves_the_override_unused(override, pump):
    pump.authorize(amount="50.00")

    assert override.status is LimitOverrideStatus.APPROVED


def test_reversal_makes_the_override_usable_again(card, pump):
    create_purchase(card, "300.00")
    pump.authorize("p1")

    pump.reverse("p1")

    assert pump.authorize("p2")["approvedAmount"] == "80.00"


def test_capture_after_a_reversal_uses_the_override(card, pump):
    create_purchase(card, "300.00")
    pump.authorize("p1")
    pump.reverse("p1")

    pump.capture("p1")

    assert pump.authorize("p2")["declineCode"] == "daily_limit"


def test_override_stays_used_when_a_second_hold_ends_after_the_late_capture(card, pump):
    create_purchase(card, "300.00")
    pump.authorize("p1")
    pump.reverse("p1")
    pump.authorize("p2")
    pump.capture("p1")

    pump.reverse("p2")

    assert pump.authorize("p3")["declineCode"] == "daily_limit"


def test_override_of_an_expired_hold_does_not_outlive_its_24_hours(clock, pump):
    pump.authorize("p1")
    clock.shift(timedelta(hours=24))
    expire_holds()

    assert pump.authorize("p2")["approvedAmount"] == "200.00"
