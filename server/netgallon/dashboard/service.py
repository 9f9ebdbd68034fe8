"""Collects the figures of a manager's home screen."""

from datetime import date, timedelta
from itertools import pairwise

from netgallon.accounts.models import Fleet, User
from netgallon.billing.invoices import find_next_invoice_due
from netgallon.core.clock import get_day_start, get_local_date, get_utc_now
from netgallon.core.paging import PageQuery
from netgallon.dashboard.schemas import DailySpending, Dashboard
from netgallon.fleets.ledger import is_credit_low
from netgallon.transactions.presentation import build_transaction_item
from netgallon.transactions.queries import TransactionFilter, list_transactions
from netgallon.transactions.review import count_awaiting_review
from netgallon.transactions.spending import sum_holds
from netgallon.transactions.totals import SpendingSums, sum_spending_by_period

CHART_DAY_COUNT = 30
RECENT_TRANSACTION_COUNT = 5


def build_dashboard(manager: User, fleet: Fleet) -> Dashboard:
    now = get_utc_now()
    spending, daily_spending = _sum_recent_spending(fleet, get_local_date(now, fleet.time_zone))
    recent_page = list_transactions(
        TransactionFilter(fleet.id), PageQuery(limit=RECENT_TRANSACTION_COUNT)
    )
    return Dashboard(
        balance=fleet.balance,
        credit_limit=fleet.credit_limit,
        available_credit=fleet.available_credit,
        is_credit_low=is_credit_low(fleet),
        holds=sum_holds(fleet.id, now),
        next_invoice=find_next_invoice_due(fleet),
        spending=spending,
        daily_spending=daily_spending,
        review_count=count_awaiting_review(fleet.id),
        recent_transactions=[build_transaction_item(item, manager) for item in recent_page.items],
    )


def _sum_recent_spending(fleet: Fleet, today: date) -> tuple[SpendingSums, list[DailySpending]]:
    days = [today - timedelta(days=age) for age in reversed(range(CHART_DAY_COUNT))]
    boundaries = [get_day_start(day, fleet.time_zone) for day in [*days, today + timedelta(days=1)]]
    periods = [(boundaries[0], boundaries[-1]), *pairwise(boundaries)]
    overall_sums, *daily_sums = sum_spending_by_period(TransactionFilter(fleet.id), periods)
    return overall_sums, [
        DailySpending(date=day, total=sums.total)
        for day, sums in zip(days, daily_sums, strict=True)
    ]
