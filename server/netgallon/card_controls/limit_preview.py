"""Replays a card's recent purchases against proposed limits."""

from collections import defaultdict
from datetime import date, timedelta
from decimal import Decimal

from sqlalchemy import select

from netgallon.accounts.models import Fleet
from netgallon.card_controls.schemas import LimitPreview
from netgallon.cards.models import Card
from netgallon.cards.schemas import CardLimits
from netgallon.core.clock import get_day_start, get_local_date, get_utc_now
from netgallon.core.database import db
from netgallon.transactions.models import Transaction, TransactionKind, TransactionStatus

PREVIEW_DAY_COUNT = 30


def preview_limits(fleet: Fleet, card: Card, limits: CardLimits) -> LimitPreview:
    """Count the purchases that `limits` would have stopped early or blocked by fuel.

    The replay begins with the month in which the window starts, because earlier purchases of that
    month use up its limit. Only the amount that would have been approved counts as spent.
    """
    window_start = get_utc_now() - timedelta(days=PREVIEW_DAY_COUNT)
    first_month = get_local_date(window_start, fleet.time_zone).replace(day=1)
    purchases = db.session.execute(
        select(Transaction.at, Transaction.total, Transaction.fuel)
        .where(
            Transaction.lineage_id == card.lineage_id,
            Transaction.at >= get_day_start(first_month, fleet.time_zone),
            Transaction.kind == TransactionKind.PURCHASE,
            Transaction.status == TransactionStatus.POSTED,
        )
        .order_by(Transaction.at)
    )
    spent_by_day: defaultdict[date, Decimal] = defaultdict(Decimal)
    spent_by_month: defaultdict[date, Decimal] = defaultdict(Decimal)
    shortfalls: list[Decimal] = []
    disallowed_fuel_count = 0
    for at, total, fuel in purchases:
        day = get_local_date(at, fleet.time_zone)
        month = day.replace(day=1)
        approved = min(
            total,
            limits.per_txn_limit,
            limits.daily_limit - spent_by_day[day],
            limits.monthly_limit - spent_by_month[month],
        )
        spent_by_day[day] += approved
        spent_by_month[month] += approved
        if at >= window_start:
            shortfalls.append(total - approved)
            disallowed_fuel_count += fuel not in limits.allowed_fuels
    return LimitPreview(
        day_count=PREVIEW_DAY_COUNT,
        purchase_count=len(shortfalls),
        cut_short_count=sum(shortfall > 0 for shortfall in shortfalls),
        cut_short_amount=sum(shortfalls, Decimal(0)),
        disallowed_fuel_count=disallowed_fuel_count,
    )
