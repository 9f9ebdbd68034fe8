"""Reads what is left of a fleet's credit and of a card's limits."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal

from sqlalchemy import bindparam, select, true
from sqlalchemy.orm import aliased

from netgallon.accounts.models import Fleet
from netgallon.cards.models import Card, LimitOverride
from netgallon.cards.override_usage import SELECT_USABLE_OVERRIDE
from netgallon.core.database import db
from netgallon.transactions.models import DeclineCode, Transaction
from netgallon.transactions.spending import (
    SELECT_HOLDS,
    SELECT_SPENDING,
    CardSpending,
    build_spending_parameters,
    calculate_remaining_limits,
)

# One statement, because each round trip under the fleet lock delays every waiting authorization.
_holds = SELECT_HOLDS.subquery()
_spending = SELECT_SPENDING.where(Transaction.lineage_id == bindparam("lineage_id")).subquery()
_override = aliased(LimitOverride, SELECT_USABLE_OVERRIDE.subquery())
_SELECT_FIGURES = (
    select(_holds.c.amount, _spending.c.today, _spending.c.month, _override)
    .join_from(_holds, _spending, true())
    .outerjoin(_override, true())
)


@dataclass(frozen=True)
class Allowance:
    # The fleet's available credit, less its holds.
    credit: Decimal
    # The card's tightest limit, what is left of it, and the approval that extends it.
    limit_code: DeclineCode
    limit_amount: Decimal
    override: LimitOverride | None

    @property
    def card_amount(self) -> Decimal:
        return self.limit_amount + (self.override.amount if self.override else 0)

    @property
    def amount(self) -> Decimal:
        return min(self.card_amount, self.credit)


def load_allowance(
    fleet: Fleet, card: Card, now: datetime, *, omits_capped_holds: bool = False
) -> Allowance:
    parameters = build_spending_parameters(
        fleet.time_zone, now, omits_capped_holds=omits_capped_holds
    )
    parameters.update(
        fleet_id=fleet.id, lineage_id=card.lineage_id, driver_id=card.driver_id, now=now
    )
    held_amount, today, month, override = db.session.execute(_SELECT_FIGURES, parameters).one()
    remaining = calculate_remaining_limits(card, CardSpending(today, month))
    # On a tie the limit that lasts longest comes first, because it is the one to wait for.
    limits = [
        (DeclineCode.MONTHLY_LIMIT, remaining.month),
        (DeclineCode.DAILY_LIMIT, remaining.today),
        (DeclineCode.PER_TXN_LIMIT, card.per_txn_limit),
    ]
    limit_code, limit_amount = min(limits, key=lambda limit: limit[1])
    return Allowance(fleet.available_credit - held_amount, limit_code, limit_amount, override)
