"""What a fleet spent, earned in discounts and could have saved, over time and by driver."""

from datetime import date, timedelta
from itertools import pairwise

from sqlalchemy import select

from netgallon.accounts.models import Fleet, User
from netgallon.core.clock import get_day_start
from netgallon.core.database import db
from netgallon.reports.schemas import (
    DriverSavings,
    SavingsInterval,
    SavingsPeriod,
    SavingsQuery,
    SavingsReport,
)
from netgallon.transactions.queries import TransactionFilter
from netgallon.transactions.totals import sum_spending_by_driver, sum_spending_by_period

MAX_DAILY_RANGE_DAYS = 45
MAX_WEEKLY_RANGE_DAYS = 182
MAX_DRIVER_COUNT = 50


def build_savings_report(fleet: Fleet, query: SavingsQuery) -> SavingsReport:
    day_count = (query.end_date - query.start_date).days + 1
    days = [query.start_date + timedelta(days=offset) for offset in range(day_count)]
    interval = _choose_interval(day_count)
    start_dates = [day for day in days if day == days[0] or _starts_period(day, interval)]
    boundaries = [
        get_day_start(day, fleet.time_zone) for day in [*start_dates, days[-1] + timedelta(days=1)]
    ]
    whole_range = (boundaries[0], boundaries[-1])
    totals, *period_totals = sum_spending_by_period(
        TransactionFilter(fleet.id), [whole_range, *pairwise(boundaries)]
    )
    sums_by_driver_id = sum_spending_by_driver(fleet.id, whole_range)
    ranking = sorted(
        sums_by_driver_id.items(), key=lambda item: (-item[1].missed_savings, -item[1].total)
    )[:MAX_DRIVER_COUNT]
    drivers = db.session.scalars(select(User).where(User.id.in_(dict(ranking))))
    drivers_by_id = {driver.id: driver for driver in drivers}
    return SavingsReport(
        totals=totals,
        interval=interval,
        periods=[
            SavingsPeriod(start_date=start_date, totals=sums)
            for start_date, sums in zip(start_dates, period_totals, strict=True)
        ],
        drivers=[
            DriverSavings(driver=drivers_by_id[driver_id] if driver_id else None, totals=sums)
            for driver_id, sums in ranking
        ],
        driver_count=len(sums_by_driver_id),
    )


def _choose_interval(day_count: int) -> SavingsInterval:
    if day_count <= MAX_DAILY_RANGE_DAYS:
        return SavingsInterval.DAY
    return SavingsInterval.WEEK if day_count <= MAX_WEEKLY_RANGE_DAYS else SavingsInterval.MONTH


def _starts_period(day: date, interval: SavingsInterval) -> bool:
    match interval:
        case SavingsInterval.DAY:
            return True
        case SavingsInterval.WEEK:
            return day.weekday() == 0
        case SavingsInterval.MONTH:
            return day.day == 1
