"""Recomputes every stored sum of money from the rows that it summarizes."""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import text

from netgallon.core.clock import get_utc_now
from netgallon.core.database import db
from netgallon.transactions.spending import HOLD_DURATION

HOLD_EXPIRY_GRACE_PERIOD = timedelta(hours=1)

# Each query returns one row, of an id and the values that disagree, per discrepancy.
CHECKS = {
    "Each balance equals the sum of its entries": """
        SELECT id AS fleet_id, balance, entry_sum
        FROM fleets, LATERAL (
            SELECT coalesce(sum(amount), 0) AS entry_sum
            FROM balance_entries WHERE fleet_id = fleets.id
        ) AS entries
        WHERE balance <> entry_sum
    """,
    "Each posted transaction has one entry of its total": """
        SELECT coalesce(posted.id, reference_id) AS transaction_id, total, amount AS entry_amount
        FROM (SELECT * FROM transactions WHERE status = 'posted') AS posted
        FULL JOIN (SELECT * FROM balance_entries WHERE kind IN ('purchase', 'refund')) AS entries
            ON reference_id = posted.id AND entries.fleet_id = posted.fleet_id
        WHERE total IS DISTINCT FROM amount
    """,
    "Only settled payments lower a balance": """
        SELECT coalesce(id, reference_id) AS payment_id, status, amount, entry_sum
        FROM payments FULL JOIN (
            SELECT fleet_id, reference_id, sum(amount) AS entry_sum FROM balance_entries
            WHERE kind IN ('payment', 'payment_return') GROUP BY fleet_id, reference_id
        ) AS entries ON reference_id = id AND entries.fleet_id = payments.fleet_id
        WHERE coalesce(entry_sum, 0) <> CASE WHEN status = 'settled' THEN -amount ELSE 0 END
    """,
    "Each invoice equals the sum of its lines": """
        SELECT id AS invoice_id, amount, line_sum, line_count, actual_line_count
        FROM invoices, LATERAL (
            SELECT coalesce(sum(total), 0) AS line_sum, count(*) AS actual_line_count
            FROM transactions
            WHERE invoice_id = invoices.id AND fleet_id = invoices.fleet_id AND status = 'posted'
        ) AS lines
        WHERE (amount, line_count) <> (line_sum, actual_line_count)
    """,
    "Each invoice's paid and pending amounts equal its payments": """
        SELECT id AS invoice_id, paid, settled_sum, pending, pending_sum
        FROM invoices, LATERAL (
            SELECT
                coalesce(sum(amount) FILTER (WHERE status = 'settled'), 0) AS settled_sum,
                coalesce(sum(amount) FILTER (WHERE status = 'pending'), 0) AS pending_sum
            FROM payments WHERE invoice_id = invoices.id
        ) AS sums
        WHERE (paid, pending) <> (settled_sum, pending_sum)
    """,
    "Each hold has an amount, is unbilled and is not overdue for expiry": """
        SELECT id AS transaction_id, approved_amount, total, invoice_id, at
        FROM transactions
        WHERE status = 'pending' AND (
            coalesce(approved_amount, 0) <= 0 OR total <> 0 OR invoice_id IS NOT NULL
            OR at < :hold_cutoff
        )
    """,
    "Spending rollups equal the posted transactions": """
        SELECT fleet_id, level, transaction_sum, rollup_sum
        FROM (
            SELECT fleet_id, sum(total) AS transaction_sum FROM transactions GROUP BY fleet_id
        ) AS posted
        CROSS JOIN unnest(ARRAY['hour', 'day', 'month', 'card_month']) AS level
        LEFT JOIN (
            SELECT fleet_id, level, sum(total) AS rollup_sum
            FROM spending_rollups GROUP BY fleet_id, level
        ) AS rollups USING (fleet_id, level)
        WHERE transaction_sum <> coalesce(rollup_sum, 0)
    """,
}


@dataclass(frozen=True)
class CheckResult:
    description: str
    discrepancies: list[str]


def run_audit() -> list[CheckResult]:
    """Run every check on one read-only snapshot, so that the audit is valid on a live system."""
    parameters = {"hold_cutoff": get_utc_now() - HOLD_DURATION - HOLD_EXPIRY_GRACE_PERIOD}
    options = {"isolation_level": "REPEATABLE READ", "postgresql_readonly": True}
    results = []
    with db.engine.connect().execution_options(**options) as connection:
        for description, query in CHECKS.items():
            rows = connection.execute(text(query), parameters).mappings()
            lines = [" ".join(f"{name}={value}" for name, value in row.items()) for row in rows]
            results.append(CheckResult(description, lines))
    return results
