"""Reminds a fleet once before an invoice's due date and once after it."""

from datetime import timedelta

from sqlalchemy import select

from netgallon.accounts.locking import lock_fleet
from netgallon.billing.invoices import IS_UNPAID
from netgallon.billing.models import Invoice, Reminder
from netgallon.billing.notices import send_reminder
from netgallon.core.clock import get_utc_now
from netgallon.core.database import db
from netgallon.core.jobs import isolate_fleet_failure

DUE_SOON_DAYS = 3


def send_due_reminders() -> None:
    # A fleet's date is at most one day ahead of the UTC date.
    latest_due_date = get_utc_now().date() + timedelta(days=DUE_SOON_DAYS + 1)
    candidates = db.session.scalars(
        select(Invoice).where(
            IS_UNPAID,
            Invoice.due_date <= latest_due_date,
            Invoice.last_reminder.is_distinct_from(Reminder.OVERDUE),
        )
    )
    for invoice in candidates.all():
        with isolate_fleet_failure(invoice.fleet_id):
            _send_due_reminder(invoice)


def _send_due_reminder(invoice: Invoice) -> None:
    lock_fleet(invoice.fleet_id)
    db.session.refresh(invoice)
    reminder = _choose_reminder(invoice)
    if reminder is not None and reminder is not invoice.last_reminder:
        invoice.last_reminder = reminder
        send_reminder(invoice, reminder)
    db.session.commit()


def _choose_reminder(invoice: Invoice) -> Reminder | None:
    """Return None while the due date is distant, or pending payments cover the amount owed."""
    if invoice.amount_payable == 0 or invoice.days_until_due > DUE_SOON_DAYS:
        return None
    return Reminder.OVERDUE if invoice.days_until_due < 0 else Reminder.DUE_SOON
