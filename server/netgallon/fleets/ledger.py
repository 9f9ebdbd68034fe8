"""The only code that changes a fleet's balance or credit limit."""

import uuid
from decimal import Decimal

from netgallon.accounts.locking import lock_fleet
from netgallon.accounts.models import Fleet
from netgallon.core.database import db
from netgallon.core.money import format_money
from netgallon.fleets.models import BalanceEntry, BalanceEntryKind
from netgallon.notifications.models import NotificationEvent
from netgallon.notifications.service import NotificationContent, notify_managers

LOW_CREDIT_FRACTION = Decimal("0.10")


def post_balance_entry(
    locked_fleet: Fleet, kind: BalanceEntryKind, amount: Decimal, reference_id: uuid.UUID
) -> None:
    """Add the signed `amount` to the balance, in the caller's transaction."""
    db.session.add(
        BalanceEntry(fleet_id=locked_fleet.id, kind=kind, amount=amount, reference_id=reference_id)
    )
    locked_fleet.balance += amount
    _update_low_credit_state(locked_fleet)


def set_credit_limit(fleet_id: uuid.UUID, credit_limit: Decimal) -> Fleet:
    fleet = lock_fleet(fleet_id)
    fleet.credit_limit = credit_limit
    _update_low_credit_state(fleet)
    db.session.commit()
    return fleet


def is_credit_low(fleet: Fleet) -> bool:
    return fleet.available_credit < fleet.credit_limit * LOW_CREDIT_FRACTION


def _update_low_credit_state(fleet: Fleet) -> None:
    is_low = is_credit_low(fleet)
    if is_low and not fleet.is_low_credit_notified:
        remaining_credit = format_money(max(fleet.available_credit, Decimal(0)))
        content = NotificationContent(
            event=NotificationEvent.LOW_CREDIT,
            title="Credit is running low",
            body=(
                f"{remaining_credit} of your {format_money(fleet.credit_limit)} limit is left. "
                "Make a payment to keep your cards working."
            ),
            path="invoices",
        )
        notify_managers(fleet.id, content)
    fleet.is_low_credit_notified = is_low
