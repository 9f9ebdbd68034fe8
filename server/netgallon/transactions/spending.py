"""What a card has spent against its limits, and what a fleet has on hold."""

import uuid
from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal

from sqlalchemy import Boolean, and_, bindparam, case, func, literal_column, select

from netgallon.cards.models import Card
from netgallon.core.clock import get_day_start, get_local_date
from netgallon.core.database import db
from netgallon.transactions.models import Transaction, TransactionKind

HOLD_DURATION = timedelta(hours=24)
# A literal, unlike a bound parameter, lets a prepared statement use the partial index.
IS_PENDING = Transaction.status == literal_column("'pending'")

# These statements run under the fleet lock, so they are built once.
_IS_LIVE_HOLD = and_(IS_PENDING, Transaction.at > bindparam("hold_cutoff"))
_SPENT_AMOUNT = case((_IS_LIVE_HOLD, Transaction.approved_amount), else_=Transaction.total)
_IS_TODAY = Transaction.at >= bindparam("day_start")
# Refunds are left out, so that the refund of an old purchase does not raise today's limit.
SELECT_SPENDING = select(
    func.coalesce(func.sum(_SPENT_AMOUNT).filter(_IS_TODAY), 0).label("today"),
    func.coalesce(func.sum(_SPENT_AMOUNT), 0).label("month"),
).where(
    # With both bounds, PostgreSQL estimates few rows and reuses the prepared statement's plan.
    Transaction.at >= bindparam("month_start"),
    Transaction.at < bindparam("month_end"),
    Transaction.kind == TransactionKind.PURCHASE,
    ~and_(
        IS_PENDING, Transaction.is_capped_by_credit, bindparam("omits_capped_holds", type_=Boolean)
    ),
)
SELECT_HOLDS = select(
    func.count().label("count"),
    func.coalesce(func.sum(Transaction.approved_amount), 0).label("amount"),
).where(Transaction.fleet_id == bindparam("fleet_id"), _IS_LIVE_HOLD)
_SELECT_SPENDING_BY_LINEAGE = (
    SELECT_SPENDING.add_columns(Transaction.lineage_id)
    .where(Transaction.lineage_id.in_(bindparam("lineage_ids", expanding=True)))
    .group_by(Transaction.lineage_id)
)


@dataclass(frozen=True)
class CardSpending:
    today: Decimal = Decimal(0)
    month: Decimal = Decimal(0)


@dataclass(frozen=True)
class RemainingLimits:
    today: Decimal
    month: Decimal


@dataclass(frozen=True)
class Holds:
    count: int
    amount: Decimal


def build_spending_parameters(
    time_zone: str, now: datetime, *, omits_capped_holds: bool
) -> dict[str, object]:
    """A sum for a driver needs `omits_capped_holds`, because such a hold reveals the credit."""
    today = get_local_date(now, time_zone)
    month_start = today.replace(day=1)
    next_month_start = (month_start + timedelta(days=31)).replace(day=1)
    return {
        "hold_cutoff": now - HOLD_DURATION,
        "day_start": get_day_start(today, time_zone),
        "month_start": get_day_start(month_start, time_zone),
        "month_end": get_day_start(next_month_start, time_zone),
        "omits_capped_holds": omits_capped_holds,
    }


def sum_card_spending(
    lineage_ids: Collection[uuid.UUID], time_zone: str, now: datetime, *, omits_capped_holds: bool
) -> dict[uuid.UUID, CardSpending]:
    """Sum the purchases and live holds of each card and its replacements."""
    parameters = build_spending_parameters(time_zone, now, omits_capped_holds=omits_capped_holds)
    rows = db.session.execute(
        _SELECT_SPENDING_BY_LINEAGE, parameters | {"lineage_ids": list(lineage_ids)}
    )
    sums = {lineage_id: CardSpending(today, month) for today, month, lineage_id in rows}
    return dict.fromkeys(lineage_ids, CardSpending()) | sums


def calculate_remaining_limits(card: Card, spending: CardSpending) -> RemainingLimits:
    return RemainingLimits(
        today=max(card.daily_limit - spending.today, Decimal(0)),
        month=max(card.monthly_limit - spending.month, Decimal(0)),
    )


def sum_holds(fleet_id: uuid.UUID, now: datetime) -> Holds:
    parameters = {"fleet_id": fleet_id, "hold_cutoff": now - HOLD_DURATION}
    count, amount = db.session.execute(SELECT_HOLDS, parameters).one()
    return Holds(count, amount or Decimal(0))
