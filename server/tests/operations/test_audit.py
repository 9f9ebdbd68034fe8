import pytest
from sqlalchemy import text

from netgallon.core.database import db
from tests.support.populated_fleet import populate_fleet


@pytest.fixture(autouse=True)
def populated_fleet():
    return populate_fleet()


def run_audit_command(app):
    return app.test_cli_runner().invoke(args=["audit"])


def test_consistent_records_pass(app):
    assert run_audit_command(app).exit_code == 0


@pytest.mark.parametrize(
    ("corruption", "expected_failure"),
    [
        ("UPDATE fleets SET balance = balance + 0.01", "Each balance"),
        ("DELETE FROM balance_entries WHERE kind = 'refund'", "Each posted transaction"),
        ("DELETE FROM transactions WHERE kind = 'refund'", "Each posted transaction"),
        ("UPDATE payments SET status = 'failed'", "Only settled payments"),
        ("UPDATE transactions SET invoice_id = NULL", "Each invoice equals"),
        ("UPDATE invoices SET paid = paid + 1", "Each invoice's paid"),
        ("UPDATE transactions SET at = '2020-01-01' WHERE status = 'pending'", "Each hold"),
        ("DELETE FROM spending_rollups WHERE level = 'day'", "Spending rollups"),
    ],
)
def test_corruption_fails_its_check(app, corruption, expected_failure):
    db.session.execute(text(corruption))
    db.session.commit()

    result = run_audit_command(app)

    assert (result.exit_code, f"FAILED  {expected_failure}" in result.output) == (1, True)
