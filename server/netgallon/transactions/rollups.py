"""Maintains the spending rollups from which every total is read."""

import uuid

from sqlalchemy import delete, text

from netgallon.accounts.locking import lock_fleet
from netgallon.core.database import db
from netgallon.transactions.models import SpendingRollup, Transaction

# Adds the posted transactions that match `condition` to their bucket at every level.
_UPSERT_TEMPLATE = """
    INSERT INTO spending_rollups AS bucket (
        id, fleet_id, level, starts_at, fuel, card_id, driver_id,
        purchase_count, total, gallons, discount_total, missed_savings
    )
    SELECT
        gen_random_uuid(), fleet_id, level, date_trunc(unit, at, 'UTC') AS starts_at, fuel,
        CASE WHEN level = 'card_month' THEN card_id END AS bucket_card_id,
        CASE WHEN level = 'card_month' THEN driver_id END AS bucket_driver_id,
        count(*) FILTER (WHERE kind = 'purchase'), sum(total), coalesce(sum(gallons), 0),
        sum(pump_amount - total), sum(missed_savings)
    FROM transactions, (
        VALUES ('hour', 'hour'), ('day', 'day'), ('month', 'month'), ('card_month', 'month')
    ) AS levels (level, unit)
    WHERE status = 'posted' AND {condition}
    GROUP BY fleet_id, level, starts_at, fuel, bucket_card_id, bucket_driver_id
    ON CONFLICT (fleet_id, level, starts_at, fuel, card_id, driver_id) DO UPDATE SET
        purchase_count = bucket.purchase_count + excluded.purchase_count,
        total = bucket.total + excluded.total,
        gallons = bucket.gallons + excluded.gallons,
        discount_total = bucket.discount_total + excluded.discount_total,
        missed_savings = bucket.missed_savings + excluded.missed_savings
"""
_ADD_TRANSACTION = text(_UPSERT_TEMPLATE.format(condition="id = :transaction_id"))
_ADD_FLEET_TRANSACTIONS = text(_UPSERT_TEMPLATE.format(condition="fleet_id = :fleet_id"))


def add_to_rollups(transaction: Transaction) -> None:
    """Count a newly posted `transaction`. The caller holds the fleet lock and commits."""
    db.session.flush()
    db.session.execute(_ADD_TRANSACTION, {"transaction_id": transaction.id})


def rebuild_rollups(fleet_id: uuid.UUID) -> None:
    """Recompute a fleet's rollups after a bulk load. Its purchases wait until the commit."""
    lock_fleet(fleet_id)
    db.session.execute(delete(SpendingRollup).where(SpendingRollup.fleet_id == fleet_id))
    db.session.execute(_ADD_FLEET_TRANSACTIONS, {"fleet_id": fleet_id})
    db.session.commit()
