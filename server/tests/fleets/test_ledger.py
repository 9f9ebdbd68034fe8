import uuid
from decimal import Decimal

import pytest
from sqlalchemy import func, select
from sqlalchemy.exc import IntegrityError

from netgallon.accounts.locking import lock_fleet
from netgallon.core.database import db
from netgallon.fleets.ledger import post_balance_entry, set_credit_limit
from netgallon.fleets.models import BalanceEntryKind
from netgallon.notifications.models import Notification

pytestmark = pytest.mark.usefixtures("manager")


def post_entry(fleet, amount, reference_id=None):
    kind = BalanceEntryKind.PURCHASE if amount > 0 else BalanceEntryKind.PAYMENT
    post_balance_entry(lock_fleet(fleet.id), kind, Decimal(amount), reference_id or uuid.uuid4())
    db.session.commit()


def move_available_credit(fleet, *percentages):
    for percentage in percentages:
        post_entry(fleet, fleet.available_credit - fleet.credit_limit * percentage / 100)


def count_low_credit_notifications():
    return db.session.scalar(select(func.count()).where(Notification.event == "low_credit"))


def test_falling_credit_notifies_once(fleet):
    move_available_credit(fleet, 11, 9, 8)

    assert count_low_credit_notifications() == 1


def test_exactly_ten_percent_is_not_low(fleet):
    move_available_credit(fleet, 10)

    assert count_low_credit_notifications() == 0


def test_recovery_to_ten_percent_rearms_the_notification(fleet):
    move_available_credit(fleet, 9, 10, 9)

    assert count_low_credit_notifications() == 2


def test_lowering_the_credit_limit_can_notify(fleet):
    post_entry(fleet, 950)

    set_credit_limit(fleet.id, Decimal(1000))

    assert count_low_credit_notifications() == 1


def test_one_cause_cannot_be_posted_twice(fleet):
    reference_id = uuid.uuid4()
    post_entry(fleet, 50, reference_id)

    with pytest.raises(IntegrityError):
        post_entry(fleet, 50, reference_id)
