"""Sums posted transactions over any time range, reading a bounded number of rows.

A range is split into whole UTC months, days and hours, which are read from the rollups, and the
edges that remain, which are read from the transactions.
"""

import uuid
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from decimal import Decimal
from typing import Any

from sqlalchemy import text

from netgallon.core.database import db
from netgallon.transactions.models import RollupLevel
from netgallon.transactions.queries import TransactionFilter

type Period = tuple[datetime, datetime]

FLEET_LEVELS = (RollupLevel.MONTH, RollupLevel.DAY, RollupLevel.HOUR)
# One card or driver makes few enough purchases in a month to need no shorter bucket.
CARD_LEVELS = (RollupLevel.CARD_MONTH,)
# No bucket is longer than this, and no two consecutive buckets are shorter.
_MAX_BUCKET_DURATIONS = {
    RollupLevel.HOUR: timedelta(hours=1),
    RollupLevel.DAY: timedelta(days=1),
    RollupLevel.MONTH: timedelta(days=31),
    RollupLevel.CARD_MONTH: timedelta(days=31),
}

# A segment with no level is read from the transactions.
_SUMS_TEMPLATE = """
    SELECT {group_column}, sum(purchase_count)::integer, sum(total), sum(gallons),
        sum(discount_total), sum(missed_savings)
    FROM unnest(
        CAST(:period_indexes AS integer[]), CAST(:levels AS text[]),
        CAST(:starts AS timestamptz[]), CAST(:ends AS timestamptz[])
    ) AS segment (period_index, level, starts_at, ends_at),
    LATERAL (
        SELECT driver_id, purchase_count, total, gallons, discount_total, missed_savings
        FROM spending_rollups AS bucket
        WHERE {conditions} AND bucket.level = segment.level
            AND bucket.starts_at >= segment.starts_at AND bucket.starts_at < segment.ends_at
        UNION ALL
        SELECT driver_id, (kind = 'purchase')::integer, total, coalesce(gallons, 0),
            pump_amount - total, missed_savings
        FROM transactions
        WHERE {conditions} AND segment.level IS NULL AND status = 'posted'
            AND at >= segment.starts_at AND at < segment.ends_at
        OFFSET 0  -- Keeps the planner from flattening the subquery into a scan of the history.
    ) AS part
    GROUP BY {group_column}
"""


@dataclass(frozen=True)
class SpendingSums:
    purchase_count: int = 0
    # Purchases minus refunds.
    total: Decimal = Decimal(0)
    gallons: Decimal = Decimal(0)
    discount_total: Decimal = Decimal(0)
    missed_savings: Decimal = Decimal(0)


def sum_spending(selection: TransactionFilter) -> SpendingSums:
    return sum_spending_by_period(selection, [(selection.starts_at, selection.ends_at)])[0]


def sum_spending_by_period(
    selection: TransactionFilter, periods: Sequence[Period]
) -> list[SpendingSums]:
    """Sum each of `periods`, which replace the time range of `selection`, in one query."""
    levels = CARD_LEVELS if selection.card_id or selection.driver_id else FLEET_LEVELS
    sums = _query_sums(selection, periods, levels, group_column="period_index")
    return [sums.get(period_index, SpendingSums()) for period_index in range(len(periods))]


def sum_spending_by_driver(
    fleet_id: uuid.UUID, period: Period
) -> dict[uuid.UUID | None, SpendingSums]:
    """The key None holds the purchases on unassigned cards."""
    return _query_sums(TransactionFilter(fleet_id), [period], CARD_LEVELS, group_column="driver_id")


def _query_sums(
    selection: TransactionFilter,
    periods: Sequence[Period],
    levels: Sequence[RollupLevel],
    group_column: str,
) -> dict[Any, SpendingSums]:
    segments = [
        (period_index, *segment)
        for period_index, (start, end) in enumerate(periods)
        for segment in _split_range(start.astimezone(UTC), end.astimezone(UTC), levels)
    ]
    arrays = {
        name: [segment[index] for segment in segments]
        for index, name in enumerate(("period_indexes", "levels", "starts", "ends"))
    }
    column_values = selection.get_column_values()
    conditions = " AND ".join(f"{name} = :{name}" for name in column_values)
    statement = text(_SUMS_TEMPLATE.format(conditions=conditions, group_column=group_column))
    rows = db.session.execute(statement, arrays | column_values)
    return {group_key: SpendingSums(*values) for group_key, *values in rows}


def _split_range(
    start: datetime, end: datetime, levels: Sequence[RollupLevel]
) -> Iterator[tuple[str | None, datetime, datetime]]:
    """Cover [start, end) with the longest buckets of `levels` that fit."""
    if start >= end:
        return
    if not levels:
        yield None, start, end
        return
    level, *shorter_levels = levels
    inner_start, inner_end = _round_up(start, level), _round_down(end, level)
    if inner_start >= inner_end:
        yield from _split_range(start, end, shorter_levels)
        return
    yield from _split_range(start, inner_start, shorter_levels)
    yield level.value, inner_start, inner_end
    yield from _split_range(inner_end, end, shorter_levels)


def _round_down(instant: datetime, level: RollupLevel) -> datetime:
    hour_start = instant.replace(minute=0, second=0, microsecond=0)
    if level is RollupLevel.HOUR:
        return hour_start
    day_start = hour_start.replace(hour=0)
    return day_start if level is RollupLevel.DAY else day_start.replace(day=1)


def _round_up(instant: datetime, level: RollupLevel) -> datetime:
    bucket_start = _round_down(instant, level)
    if bucket_start == instant:
        return instant
    return _round_down(bucket_start + _MAX_BUCKET_DURATIONS[level], level)
