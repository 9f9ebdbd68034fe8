"""Scheduled billing jobs. Each works from stored state, so it catches up after downtime."""

from datetime import timedelta

from sqlalchemy import select

from netgallon.accounts.models import Fleet
from netgallon.billing import generation, payments, reminders
from netgallon.core.database import db
from netgallon.core.jobs import isolate_fleet_failure, run_periodically


@run_periodically(timedelta(minutes=15))
def generate_monthly_invoices() -> None:
    for fleet_id in db.session.scalars(select(Fleet.id)).all():
        with isolate_fleet_failure(fleet_id):
            generation.issue_monthly_invoices(db.session.get_one(Fleet, fleet_id))


@run_periodically(timedelta(minutes=15))
def send_due_reminders() -> None:
    reminders.send_due_reminders()


@run_periodically(timedelta(seconds=30))
def reconcile_pending_payments() -> None:
    payments.reconcile_pending_payments()
